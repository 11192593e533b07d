import { randomUUID } from 'expo-crypto';
import type { PhotoPicker, PickedPhoto } from '@/src/services/photoPicker';
import { AppError, getErrorCode, type AppErrorCode } from '../appError';
import { readExifPosition, readExifTime } from '../photos/exif';
import { hasPngTransparency } from '../photos/png';
import { PHOTO_LIMITS } from './draft';
import type { DraftEditor } from './draftEditor';
import { addPhoto } from './draftEdits';
import type { DraftStore } from './draftStore';

const MAX_FILE_BYTES = 15 * 1024 * 1024;
const MAX_SIDE_PX = 2048;
const SUPPORTED_FORMATS = ['jpeg', 'jpg', 'png', 'heic', 'heif'];

interface ImportDependencies {
  photoPicker: PhotoPicker;
  draftStore: DraftStore;
  editor: DraftEditor;
}

export interface PhotoImportError {
  fileName: string | null;
  errorCode: AppErrorCode;
}

export function countFreePhotoSlots(editor: DraftEditor): number {
  return PHOTO_LIMITS.deep - editor.state.getState().draft.photos.length;
}

function validatePhoto({ format, byteCount }: PickedPhoto): void {
  if (!SUPPORTED_FORMATS.includes(format)) {
    throw new AppError('unsupported_image_format', `format "${format}" is not supported.`);
  }
  if (byteCount > MAX_FILE_BYTES) {
    throw new AppError('image_too_large', `byteCount ${byteCount} exceeds ${MAX_FILE_BYTES}.`);
  }
}

/**
 * Android's JPEG encoder turns transparent pixels black, which erases black linework. A PNG with
 * transparency therefore stays a PNG, and the server flattens it on white.
 */
async function resizePhoto(
  photoPicker: PhotoPicker,
  { uri, format }: PickedPhoto,
): Promise<string> {
  try {
    return format === 'png' && hasPngTransparency(await photoPicker.readBytes(uri))
      ? await photoPicker.convertToPng(uri, MAX_SIDE_PX)
      : await photoPicker.convertToJpeg(uri, MAX_SIDE_PX);
  } catch (cause) {
    throw new AppError('conversion_failed', `Cannot convert ${uri}.`, { cause });
  }
}

/** The photo's time and position come from the original, since resizing drops its EXIF data. */
async function importPhoto(
  { photoPicker, draftStore, editor }: ImportDependencies,
  pickedPhoto: PickedPhoto,
): Promise<void> {
  if (countFreePhotoSlots(editor) < 1) {
    throw new AppError('too_many_photos', `The draft has ${PHOTO_LIMITS.deep} photos.`);
  }
  validatePhoto(pickedPhoto);
  const resizedUri = await resizePhoto(photoPicker, pickedPhoto);
  // A file stored for a closed form would belong to no draft.
  if (!editor.isOpen()) return;
  const id = randomUUID();
  const photo = {
    id,
    draftPath: await draftStore.storePhoto(editor.state.getState().draft.id, id, resizedUri),
    capturedAt: readExifTime(pickedPhoto.exif) ?? new Date().toISOString(),
    position: readExifPosition(pickedPhoto.exif),
  };
  editor.editDraft((draft) => addPhoto(draft, photo));
}

/** Checks, resizes and adds each photo. Returns an error for each one that was not added. */
export async function importPhotos(
  dependencies: ImportDependencies,
  pickedPhotos: PickedPhoto[],
): Promise<PhotoImportError[]> {
  const errors: PhotoImportError[] = [];
  for (const pickedPhoto of pickedPhotos) {
    await importPhoto(dependencies, pickedPhoto).catch((error: unknown) => {
      errors.push({ fileName: pickedPhoto.fileName, errorCode: getErrorCode(error) });
    });
  }
  return errors;
}
