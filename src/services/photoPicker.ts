import { Directory, File, Paths } from 'expo-file-system';
import {
  ImageManipulator,
  SaveFormat,
  type ImageResult,
  type SaveOptions,
} from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { AppError } from '@/src/lib/appError';

const JPEG_QUALITY = 0.85;

/** Where the picker and the resizer write, under the app's cache directory. */
const CACHE_DIRECTORY_NAMES = ['ImagePicker', 'ImageManipulator'];

/** `quality: 1` makes the picker return the original file, with its real size and type. */
const PICKER_OPTIONS: ImagePicker.ImagePickerOptions = {
  mediaTypes: ['images'],
  quality: 1,
  exif: true,
};

/** At quality 1, the camera's photo of a coarse rock can exceed the file size limit. */
const CAMERA_OPTIONS = { ...PICKER_OPTIONS, quality: JPEG_QUALITY };

export interface PickedPhoto {
  uri: string;
  fileName: string | null;
  /** A MIME subtype or a file extension, in lower case. */
  format: string;
  byteCount: number;
  /** In pixels, and 0 when unknown. The two are swapped for some rotated photos. */
  width: number;
  height: number;
  exif: Record<string, unknown>;
}

export interface PhotoPicker {
  /** These three resolve to an empty list when there is no photo, as after a cancellation. */
  takePhoto(): Promise<PickedPhoto[]>;
  pickPhotos(selectionLimit: number): Promise<PickedPhoto[]>;
  /** Returns what the camera or library delivered after Android had ended the app. */
  getPendingPhotos(): Promise<PickedPhoto[]>;
  readBytes(uri: string): Promise<ArrayBuffer>;
  /** Both return a temporary upright image, which is never upscaled. */
  convertToJpeg(uri: string, maxSidePx: number): Promise<ImageResult>;
  convertToPng(uri: string, maxSidePx: number): Promise<ImageResult>;
  /** Deletes the copies that picking and converting left, which can hold GPS tags. */
  clearCache(pickedUris: string[]): Promise<void>;
}

function listPickedPhotos({ assets }: ImagePicker.ImagePickerResult): PickedPhoto[] {
  return (assets ?? []).map(({ uri, fileName, mimeType, fileSize, width, height, exif }) => ({
    uri,
    fileName: fileName ?? null,
    format: (mimeType ?? uri).replace(/^.*[./]/, '').toLowerCase(),
    byteCount: fileSize ?? new File(uri).size,
    width,
    height,
    exif: exif ?? {},
  }));
}

export async function resizeImage(
  uri: string,
  maxSidePx: number,
  options: SaveOptions,
): Promise<ImageResult> {
  const context = ImageManipulator.manipulate(uri);
  // The picker's dimensions can ignore the EXIF orientation; the decoded image is upright.
  const original = await context.renderAsync();
  const { width, height } = original;
  if (Math.max(width, height) > maxSidePx) {
    context.resize(width >= height ? { width: maxSidePx } : { height: maxSidePx });
  }
  const resized = await context.renderAsync();
  const output = await resized.saveAsync(options);
  for (const nativeObject of [original, resized, context]) nativeObject.release();
  return output;
}

export const systemPhotoPicker: PhotoPicker = {
  async takePhoto() {
    const { granted } = await ImagePicker.requestCameraPermissionsAsync();
    if (!granted) throw new AppError('camera_denied', 'The camera permission is not granted.');
    return listPickedPhotos(await ImagePicker.launchCameraAsync(CAMERA_OPTIONS));
  },

  async pickPhotos(selectionLimit) {
    return listPickedPhotos(
      await ImagePicker.launchImageLibraryAsync({
        ...PICKER_OPTIONS,
        allowsMultipleSelection: selectionLimit > 1,
        orderedSelection: true,
        selectionLimit,
      }),
    );
  },

  async getPendingPhotos() {
    const result = await ImagePicker.getPendingResultAsync();
    if (result && 'code' in result) throw new AppError('invalid_image', result.message);
    return result ? listPickedPhotos(result) : [];
  },

  // Expo's fetch reads file: URIs. Android decodes no percent-escapes; picker paths have none.
  readBytes: async (uri) => (await fetch(uri)).arrayBuffer(),
  convertToJpeg: (uri, maxSidePx) =>
    resizeImage(uri, maxSidePx, { format: SaveFormat.JPEG, compress: JPEG_QUALITY }),
  convertToPng: (uri, maxSidePx) => resizeImage(uri, maxSidePx, { format: SaveFormat.PNG }),

  async clearCache(pickedUris) {
    // Android's camera leaves a second copy, which it does not report, so whole directories go.
    const directories = CACHE_DIRECTORY_NAMES.map((name) => new Directory(Paths.cache, name));
    // iOS can write to the root of the cache. Any other URI may be the user's own file.
    const cachedUris = pickedUris.filter((uri) => uri.startsWith(Paths.cache.uri));
    for (const path of [...directories, ...cachedUris.map((uri) => new File(uri))]) {
      if (path.exists) path.delete();
    }
  },
};
