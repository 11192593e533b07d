import { randomUUID } from 'expo-crypto';
import type { ImageResult } from 'expo-image-manipulator';
import type { PhotoPicker, PickedPhoto } from '@/src/services/photoPicker';
import { AppError, getErrorCode, logBackgroundError, type AppErrorCode } from '../appError';
import { createPhoneTime } from '../investigations/captureTime';
import { readExifPosition, readExifTime } from '../photos/exif';
import { hasPngTransparency } from '../photos/png';
import { MAX_PHOTO_COUNT } from './draft';
import type { DraftEditor } from './draftEditor';
import { addPhoto } from './draftEdits';
import type { DraftStore } from './draftStore';

const MAX_FILE_BYTES = 15 * 1024 * 1024;
const MAX_SIDE_PX = 2048;
const MIN_RESIZED_SIDE_PX = 200;
const SUPPORTED_FORMATS = ['jpeg', 'jpg', 'png', 'heic', 'heif'];

/** "pending": what the camera or the library delivered after Android had ended the app. */
export type PhotoSource = 'camera' | 'library' | 'pending';

interface ImportDependencies {
  photoPicker: PhotoPicker;
  draftStore: DraftStore;
  editor: DraftEditor;
}

export interface PhotoImportError {
  fileName: string | null;
  errorCode: AppErrorCode;
}

function countFreePhotoSlots(editor: DraftEditor): number {
  return MAX_PHOTO_COUNT - editor.state.getState().draft.photos.length;
}

function validatePhoto({ format, byteCount, width, height }: PickedPhoto): void {
  if (!SUPPORTED_FORMATS.includes(format)) {
    throw new AppError('unsupported_image_format', `format "${format}" is not supported.`);
  }
  if (byteCount > MAX_FILE_BYTES) {
    throw new AppError('image_too_large', `byteCount ${byteCount} exceeds ${MAX_FILE_BYTES}.`);
  }
  const scale = MAX_SIDE_PX / Math.max(width, height);
  if (scale < 1 && Math.min(width, height) * scale < MIN_RESIZED_SIDE_PX) {
    throw new AppError('image_too_narrow', `${width}×${height} px is too narrow to resize.`);
  }
}

/**
 * Android's JPEG encoder turns transparent pixels black, which erases black linework. A PNG with
 * transparency therefore stays a PNG, and the server flattens it on white.
 */
async function resizePhoto(
  photoPicker: PhotoPicker,
  { uri, format }: PickedPhoto,
): Promise<ImageResult> {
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
  source: PhotoSource,
): Promise<void> {
  if (countFreePhotoSlots(editor) < 1) {
    throw new AppError('too_many_photos', `The draft has ${MAX_PHOTO_COUNT} photos.`);
  }
  validatePhoto(pickedPhoto);
  const { uri, width, height } = await resizePhoto(photoPicker, pickedPhoto);
  // A file stored for a closed form would belong to no draft.
  if (!editor.isOpen()) return;
  const id = randomUUID();
  const addedAt = new Date().toISOString();
  const photo = {
    id,
    draftPath: await draftStore.storePhoto(editor.state.getState().draft.id, id, uri),
    width,
    height,
    addedAt,
    time: source === 'camera' ? createPhoneTime(addedAt) : readExifTime(pickedPhoto.exif),
    position: readExifPosition(pickedPhoto.exif),
  };
  editor.editDraft((draft) => addPhoto(draft, photo));
}

function selectPhotos(
  { photoPicker, editor }: ImportDependencies,
  source: PhotoSource,
): Promise<PickedPhoto[]> {
  if (source === 'camera') return photoPicker.takePhoto();
  if (source === 'library') return photoPicker.pickPhotos(countFreePhotoSlots(editor));
  return photoPicker.getPendingPhotos();
}

/** Checks, resizes and adds each photo. Returns an error for each one that was not added. */
export async function importPhotos(
  dependencies: ImportDependencies,
  source: PhotoSource,
): Promise<PhotoImportError[]> {
  const { photoPicker, draftStore, editor } = dependencies;
  const errors: PhotoImportError[] = [];
  const pickedPhotos = await selectPhotos(dependencies, source).catch((error: unknown) => {
    errors.push({ fileName: null, errorCode: getErrorCode(error) });
    return [];
  });
  for (const pickedPhoto of pickedPhotos) {
    await importPhoto(dependencies, pickedPhoto, source).catch((error: unknown) => {
      errors.push({ fileName: pickedPhoto.fileName, errorCode: getErrorCode(error) });
    });
  }

  // A form that was opened since may be using the cache. Its next import clears it.
  if (editor.isOpen() || !draftStore.state.getState().openDraft) {
    await photoPicker.clearCache(pickedPhotos.map(({ uri }) => uri)).catch(logBackgroundError);
  }
  return errors;
}
