import { randomUUID } from 'expo-crypto';
import type { PhotoPicker, PickedPhoto } from '@/src/services/photoPicker';
import { AppError } from '../appError';
import { readExifPosition, readExifTime } from '../photos/exif';
import type { DraftPhoto } from './draft';
import type { DraftStore } from './draftStore';

const MAX_FILE_BYTES = 15 * 1024 * 1024;
const MAX_SIDE_PX = 2048;
const SUPPORTED_FORMATS = ['jpeg', 'jpg', 'png', 'heic', 'heif'];

function validatePhoto({ format, byteCount }: PickedPhoto): void {
  if (!SUPPORTED_FORMATS.includes(format)) {
    throw new AppError('unsupported_image_format', `format "${format}" is not supported.`);
  }
  if (byteCount > MAX_FILE_BYTES) {
    throw new AppError('image_too_large', `byteCount ${byteCount} exceeds ${MAX_FILE_BYTES}.`);
  }
}

/** Checks, resizes and stores a picked photo. Its time and position come from the original. */
export async function importPhoto(
  photoPicker: PhotoPicker,
  draftStore: DraftStore,
  draftId: string,
  photo: PickedPhoto,
): Promise<DraftPhoto> {
  validatePhoto(photo);
  const jpegUri = await photoPicker
    .convertToJpeg(photo.uri, MAX_SIDE_PX)
    .catch((cause: unknown) => {
      throw new AppError('conversion_failed', `Cannot convert ${photo.uri} to JPEG.`, { cause });
    });
  const id = randomUUID();
  return {
    id,
    draftPath: await draftStore.storePhoto(draftId, id, jpegUri),
    capturedAt: readExifTime(photo.exif) ?? new Date().toISOString(),
    position: readExifPosition(photo.exif),
  };
}
