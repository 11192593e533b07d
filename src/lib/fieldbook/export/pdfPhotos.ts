import type { EncodedPhoto, Sharing } from '@/src/services/sharing';
import { getErrorCode, logBackgroundError } from '../../appError';
import { formatCount } from '../../formatting';
import type { ImageCache, PhotoReference } from '../../photos/imageCache';
import type { ExportRecord } from './exportRecord';

export const MAX_PDF_PHOTO_COUNT = 200;

const PHOTO_SIDE_PX = 1200;
/** Of all photos in Base64. The rest of the 15.5 MB that `sharePdf` accepts is for fonts and text. */
const MAX_TOTAL_LENGTH = 12_000_000;

interface PdfPhoto extends EncodedPhoto {
  isPreview: boolean;
}

/** Keyed by photo ID. A photo that cannot be found or decoded has no entry. */
export type PdfPhotos = ReadonlyMap<string, PdfPhoto>;

interface EncodeOptions {
  imageCache: ImageCache;
  sharing: Sharing;
  signal: AbortSignal;
  onProgress: (photoIndex: number) => void;
}

/** A large notebook is compressed more, so that its photos keep more pixels. */
function getJpegQuality(photoCount: number): number {
  return photoCount <= MAX_PDF_PHOTO_COUNT / 2 ? 0.7 : 0.4;
}

/** Encodes one photo at a time, which bounds memory, and stops early when `signal` aborts. */
export async function encodePdfPhotos(
  photos: ExportRecord['photos'],
  { imageCache, sharing, signal, onProgress }: EncodeOptions,
): Promise<PdfPhotos> {
  const encodedPhotos = new Map<string, PdfPhoto>();
  const quality = getJpegQuality(photos.length);
  const maxLength = MAX_TOTAL_LENGTH / photos.length;
  let isServerReachable = true;

  async function encodeWithinLimit(uri: string, sidePx: number): Promise<EncodedPhoto> {
    const encoded = await sharing.encodePhoto(uri, sidePx, quality);
    const areaFraction = maxLength / encoded.base64.length;
    if (areaFraction >= 1) return encoded;
    return encodeWithinLimit(uri, Math.floor(0.95 * sidePx * Math.sqrt(areaFraction)));
  }

  async function findFullSizeUri(photo: PhotoReference): Promise<string | null> {
    if (!isServerReachable) return imageCache.findPhotoUri(photo, 'full');
    try {
      return await imageCache.getPhotoUri(photo, 'full');
    } catch (error) {
      logBackgroundError(error);
      // Each further download would wait for its own timeout.
      isServerReachable = getErrorCode(error) !== 'unreachable';
      return null;
    }
  }

  for (const [index, photo] of photos.entries()) {
    if (signal.aborted) break;
    onProgress(index);
    const fullSizeUri = await findFullSizeUri(photo);
    const uri = fullSizeUri ?? (await imageCache.findPhotoUri(photo, 'thumbnail'));
    if (uri === null) continue;
    const encoded = await encodeWithinLimit(uri, PHOTO_SIDE_PX).catch(logBackgroundError);
    if (encoded) encodedPhotos.set(photo.id, { ...encoded, isPreview: fullSizeUri === null });
  }
  return encodedPhotos;
}

/** Returns null when every one of `photos` was encoded from its full-size copy. */
export function describePhotoShortfall(
  photos: ExportRecord['photos'],
  encodedPhotos: PdfPhotos,
): string | null {
  const previewCount = photos.filter(({ id }) => encodedPhotos.get(id)?.isPreview).length;
  const missingCount = photos.filter(({ id }) => !encodedPhotos.has(id)).length;
  const sentences = [
    previewCount > 0 &&
      `This phone has only a small preview of ${formatCount(previewCount, 'photo')}.`,
    missingCount > 0 && `${formatCount(missingCount, 'photo')} will be missing.`,
  ];
  return sentences.filter(Boolean).join(' ') || null;
}
