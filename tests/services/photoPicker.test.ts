import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { systemPhotoPicker } from '@/src/services/photoPicker';

jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(async () => ({ granted: true })),
  launchCameraAsync: jest.fn(async () => ({ canceled: true, assets: null })),
  launchImageLibraryAsync: jest.fn(async () => ({ canceled: true, assets: null })),
  getPendingResultAsync: jest.fn(async () => null),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));

const nativePicker = jest.mocked(ImagePicker);

const HEIC_ASSET = {
  uri: 'file:///cache/1.jpeg',
  width: 4032,
  height: 3024,
  fileName: 'IMG_1.HEIC',
  mimeType: 'image/heic',
  fileSize: 2_000_000,
  exif: { Orientation: 6 },
};

describe('picking', () => {
  test('a library photo has the type, size and EXIF data of the original', async () => {
    nativePicker.launchImageLibraryAsync.mockResolvedValueOnce({
      canceled: false,
      assets: [HEIC_ASSET],
    });

    expect(await systemPhotoPicker.pickPhotos(6)).toEqual([
      {
        uri: 'file:///cache/1.jpeg',
        fileName: 'IMG_1.HEIC',
        format: 'heic',
        byteCount: 2_000_000,
        width: 4032,
        height: 3024,
        exif: { Orientation: 6 },
      },
    ]);
  });

  test('a missing type and size are read from the file', async () => {
    const file = new File(Paths.cache, 'scan.PNG');
    file.write('12345');
    const assets = [{ uri: file.uri, width: 0, height: 0 }];
    nativePicker.launchImageLibraryAsync.mockResolvedValueOnce({ canceled: false, assets });

    expect(await systemPhotoPicker.pickPhotos(1)).toMatchObject([{ format: 'png', byteCount: 5 }]);
  });

  test('the library is asked for originals, up to the limit', async () => {
    await systemPhotoPicker.pickPhotos(4);

    expect(nativePicker.launchImageLibraryAsync.mock.calls).toMatchObject([
      [{ quality: 1, exif: true, allowsMultipleSelection: true, selectionLimit: 4 }],
    ]);
  });

  test('the camera compresses its photo, to stay under the size limit', async () => {
    await systemPhotoPicker.takePhoto();

    expect(nativePicker.launchCameraAsync.mock.calls).toMatchObject([[{ quality: 0.85 }]]);
  });

  test('cancelling gives no photos', async () => {
    expect(await systemPhotoPicker.takePhoto()).toEqual([]);
  });

  test('a denied permission rejects with camera_denied', async () => {
    nativePicker.requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: false });

    await expect(systemPhotoPicker.takePhoto()).rejects.toMatchObject({ code: 'camera_denied' });
  });
});

describe('pending photos', () => {
  test('there are none after a normal launch', async () => {
    expect(await systemPhotoPicker.getPendingPhotos()).toEqual([]);
  });

  test('a photo delivered after the process ended is returned', async () => {
    nativePicker.getPendingResultAsync.mockResolvedValueOnce({
      canceled: false,
      assets: [HEIC_ASSET],
    });

    expect(await systemPhotoPicker.getPendingPhotos()).toMatchObject([{ fileName: 'IMG_1.HEIC' }]);
  });

  test('a pending error rejects with invalid_image', async () => {
    nativePicker.getPendingResultAsync.mockResolvedValueOnce({ code: 'E', message: 'Unreadable.' });

    await expect(systemPhotoPicker.getPendingPhotos()).rejects.toMatchObject({
      code: 'invalid_image',
    });
  });
});

describe('converting', () => {
  /** Simulates the native decoder. The URI of a saved image names its size and format. */
  function setDecodedSize(width: number, height: number) {
    let scale = 1;
    jest.mocked(ImageManipulator.manipulate).mockReturnValue({
      release: jest.fn(),
      resize(size) {
        scale = size.width ? size.width / width : size.height / height;
      },
      async renderAsync() {
        const size = { width: Math.round(width * scale), height: Math.round(height * scale) };
        return {
          ...size,
          release: jest.fn(),
          saveAsync: async ({ format }) => ({ uri: `${size.width}x${size.height}.${format}` }),
        };
      },
    });
  }

  test.each([
    [3024, 4032, '1536x2048.jpeg'],
    [4032, 3024, '2048x1536.jpeg'],
    [3000, 3000, '2048x2048.jpeg'],
    [640, 512, '640x512.jpeg'],
  ])('an image that decodes to %i×%i becomes %s', async (width, height, expectedUri) => {
    setDecodedSize(width, height);

    expect(await systemPhotoPicker.convertToJpeg(HEIC_ASSET.uri, 2048)).toEqual({
      uri: expectedUri,
    });
  });

  test('a PNG is resized in the same way', async () => {
    setDecodedSize(4096, 1024);

    expect(await systemPhotoPicker.convertToPng('file:///map.png', 2048)).toEqual({
      uri: '2048x512.png',
    });
  });
});

describe('clearing the cache', () => {
  function createFile(...path: ConstructorParameters<typeof File>) {
    const file = new File(...path);
    file.parentDirectory.create({ intermediates: true, idempotent: true });
    file.write('photo');
    return file;
  }

  test.each(['ImagePicker', 'ImageManipulator'])(
    'an unreported file in %s is deleted',
    async (directoryName) => {
      const file = createFile(Paths.cache, directoryName, '1.jpg');

      await systemPhotoPicker.clearCache([]);

      expect(file.exists).toBe(false);
    },
  );

  test('a picked file in the root of the cache is deleted', async () => {
    const file = createFile(Paths.cache, '1.jpg');

    await systemPhotoPicker.clearCache([file.uri]);

    expect(file.exists).toBe(false);
  });

  test('a picked file outside the cache is kept', async () => {
    const file = createFile(Paths.document, '1.jpg');

    await systemPhotoPicker.clearCache([file.uri]);

    expect(file.exists).toBe(true);
  });
});
