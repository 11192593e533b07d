import { Geist_400Regular } from '@expo-google-fonts/geist/400Regular';
import { Asset } from 'expo-asset';
import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import nativePrint from 'expo-print/build/ExponentPrint';
import nativeSharing from 'expo-sharing/build/SharingNativeModule';
import { Share } from 'react-native';
import { createPhoneSharing } from '@/src/services/sharing';

jest.mock('expo-image-manipulator', () => ({
  ...jest.requireActual('expo-image-manipulator'),
  ImageManipulator: { manipulate: jest.fn() },
}));

const HOUR_MS = 3_600_000;
const PAGE = { width: 595, height: 842, margin: 42 };
const JPEG_BYTES = Uint8Array.of(0xff, 0xd8, 0xff);
const PNG_BYTES = Uint8Array.of(0x89, 0x50, 0x4e, 0x47);

function writeCacheFile(name: string, content: string | Uint8Array) {
  const file = new File(Paths.cache, name);
  file.write(content);
  return file;
}

function getSharedFile() {
  return new File(nativeSharing.shareAsync.mock.lastCall[0]);
}

async function shareCsv(sharing = createPhoneSharing()) {
  await sharing.shareFile('Fieldbook.csv', 'id\r\n1', 'text/csv');
  return getSharedFile();
}

/** Simulates the native encoder, which saves each image to a file in the cache directory. */
function mockImageEncoder() {
  const saveAsync = jest.fn(async () => ({
    uri: writeCacheFile('resized.jpg', 'jpeg').uri,
    width: 1200,
    height: 900,
  }));
  const image = { width: 2048, height: 1536, release: jest.fn(), saveAsync };
  const context = { release: jest.fn(), resize: jest.fn(), renderAsync: async () => image };
  ImageManipulator.manipulate.mockReturnValue(context);
  return { resize: context.resize, saveAsync };
}

function encodePhoto(bytes: Uint8Array) {
  return createPhoneSharing().encodePhoto(writeCacheFile('photo.jpg', bytes).uri, 1200, 0.7);
}

beforeEach(() => {
  jest.useFakeTimers();
  const directory = new Directory(Paths.cache, 'exports');
  if (directory.exists) directory.delete();
  nativePrint.printToFileAsync.mockImplementation(async ({ html }) => ({
    uri: writeCacheFile('printed.pdf', `PDF of ${html}`).uri,
    numberOfPages: 1,
  }));
});

afterEach(() => jest.clearAllTimers());

describe('a PDF', () => {
  test('is printed with the page size and margins, ignoring the system text size', async () => {
    await createPhoneSharing().sharePdf('Stop 6.pdf', '<p>Stop</p>', PAGE);

    expect(nativePrint.printToFileAsync).toHaveBeenCalledWith({
      html: '<p>Stop</p>',
      width: 595,
      height: 842,
      margins: { top: 42, right: 42, bottom: 42, left: 42 },
      textZoom: 100,
    });
  });

  test('is rejected when its HTML exceeds 15.5 MB in UTF-8', async () => {
    const html = 'é'.repeat(7_750_001);

    await expect(createPhoneSharing().sharePdf('Fieldbook.pdf', html, PAGE)).rejects.toMatchObject({
      code: 'pdf_too_large',
    });
  });

  test('is shared under its file name', async () => {
    await createPhoneSharing().sharePdf('Stop 6.pdf', '<p>Stop</p>', PAGE);

    expect(nativeSharing.shareAsync).toHaveBeenCalledWith(
      expect.stringMatching(/^file:.*\/Stop%206\.pdf$/),
      { mimeType: 'application/pdf' },
    );
    expect(await getSharedFile().text()).toBe('PDF of <p>Stop</p>');
  });

  test('leaves no second copy where it was printed', async () => {
    await createPhoneSharing().sharePdf('Stop 6.pdf', '<p>Stop</p>', PAGE);

    expect(new File(Paths.cache, 'printed.pdf').exists).toBe(false);
  });
});

describe('a shared file', () => {
  test('is still readable after the share sheet has closed', async () => {
    const file = await shareCsv();

    await jest.advanceTimersByTimeAsync(HOUR_MS - 1);

    expect(await file.text()).toBe('id\r\n1');
  });

  test('is not overwritten by a later one of the same name', async () => {
    const sharing = createPhoneSharing();
    const firstFile = await shareCsv(sharing);
    await jest.advanceTimersByTimeAsync(1000);

    await sharing.shareFile('Fieldbook.csv', 'id\r\n2', 'text/csv');

    expect(await firstFile.text()).toBe('id\r\n1');
  });

  test('is deleted after an hour', async () => {
    const file = await shareCsv();

    await jest.advanceTimersByTimeAsync(HOUR_MS);

    expect(file.exists).toBe(false);
  });

  test('is deleted at launch if it expired while the app was closed', async () => {
    const file = await shareCsv();
    jest.clearAllTimers();
    jest.setSystemTime(Date.now() + 24 * HOUR_MS);

    createPhoneSharing();
    await jest.advanceTimersByTimeAsync(0);

    expect(file.exists).toBe(false);
  });

  test('is deleted at once by deleteFiles', async () => {
    const sharing = createPhoneSharing();
    const file = await shareCsv(sharing);

    await sharing.deleteFiles();

    expect(file.exists).toBe(false);
  });

  test('that cannot be written rejects with storage_failed', async () => {
    jest.spyOn(File.prototype, 'write').mockImplementationOnce(() => {
      throw new Error('ENOSPC');
    });

    await expect(shareCsv()).rejects.toMatchObject({ code: 'storage_failed' });
  });
});

test('a photo is encoded at the requested size and quality', async () => {
  const { resize, saveAsync } = mockImageEncoder();

  const photo = await encodePhoto(JPEG_BYTES);

  expect(resize).toHaveBeenCalledWith({ width: 1200 });
  expect(saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.7 });
  expect(photo).toEqual({ base64: 'anBlZw==', format: 'jpeg', width: 1200, height: 900 });
});

test('a PNG stays a PNG, whatever its file name', async () => {
  const { saveAsync } = mockImageEncoder();

  await encodePhoto(PNG_BYTES);

  expect(saveAsync).toHaveBeenCalledWith({ format: 'png', compress: 0.7 });
});

test('encoding a photo leaves no temporary file', async () => {
  mockImageEncoder();

  await encodePhoto(JPEG_BYTES);

  expect(new File(Paths.cache, 'resized.jpg').exists).toBe(false);
});

test('a font is read from the local copy of its asset', async () => {
  const localUri = writeCacheFile('Geist.ttf', 'font').uri;
  jest
    .spyOn(Asset, 'fromModule')
    .mockReturnValueOnce({ downloadAsync: async () => ({ localUri }) });

  expect(await createPhoneSharing().encodeFont(Geist_400Regular)).toBe('Zm9udA==');
});

test('text is shared as a message', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValueOnce({ action: 'dismissedAction' });

  await createPhoneSharing().shareText('Granite');

  expect(share).toHaveBeenCalledWith({ message: 'Granite' });
});
