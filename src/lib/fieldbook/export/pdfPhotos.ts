import type { EncodedPhoto, Sharing } from '@/src/services/sharing';
import { getErrorCode, logBackgroundError } from '../../appError';
import { formatCount } from '../../formatting';
import type { ImageCache, PhotoReference } from '../../photos/imageCache';
import type { ExportRecord } from './exportRecord';

export const MAX_PDF_PHOTO_COUNT = 200;

const PHOTO_SIDE_PX = 1200;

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

/** The printer holds every photo in memory at once, so a large notebook is compressed more. */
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
  let isServerReachable = true;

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
    const encoded = await sharing
      .encodePhoto(uri, PHOTO_SIDE_PX, quality)
      .catch(logBackgroundError);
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
