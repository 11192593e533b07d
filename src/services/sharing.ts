import { Asset } from 'expo-asset';
import { Directory, File, Paths } from 'expo-file-system';
import { SaveFormat } from 'expo-image-manipulator';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { AppError, logBackgroundError, throwStorageError } from '@/src/lib/appError';
import { resizeImage } from './photoPicker';

/** Android reports a share as finished while the receiving app may still be reading the file. */
const FILE_RETENTION_MS = 60 * 60 * 1000;

/** Android loads the HTML as a Base64 data URL, and silently drops one that exceeds 20 MiB. */
const MAX_HTML_BYTES = 15_500_000;

const PNG_FIRST_BYTE = 0x89;

export interface EncodedPhoto {
  /** The image file, without metadata. */
  base64: string;
  format: SaveFormat;
  width: number;
  height: number;
}

/** In points, 72 to the inch. */
export interface PageLayout {
  width: number;
  height: number;
  margin: number;
}

/** The printer's web view cannot read the app's files, so photos and fonts are embedded. */
export interface Sharing {
  encodePhoto(uri: string, maxSidePx: number, quality: number): Promise<EncodedPhoto>;
  /** Returns a bundled font in Base64. */
  encodeFont(assetModule: number): Promise<string>;
  /** Rejects with "pdf_too_large" when `html` exceeds MAX_HTML_BYTES. */
  sharePdf(fileName: string, html: string, page: PageLayout): Promise<void>;
  shareFile(fileName: string, text: string, mimeType: string): Promise<void>;
  shareText(text: string): Promise<void>;
  /** Deletes the shared files that have not expired yet. */
  deleteFiles(): Promise<void>;
}

/**
 * A stored photo is a PNG only if it has transparency, which a JPEG encoder turns black. Its file
 * name does not give its format.
 */
export function detectPhotoFormat(bytes: Uint8Array): SaveFormat {
  return bytes[0] === PNG_FIRST_BYTE ? SaveFormat.PNG : SaveFormat.JPEG;
}

/** Each shared file is deleted after FILE_RETENTION_MS, also if the app restarts meanwhile. */
export function createPhoneSharing(): Sharing {
  /** Holds one directory for each share, named by its creation time. */
  const rootDirectory = new Directory(Paths.cache, 'exports');

  async function deletePath(path: Directory | File): Promise<void> {
    if (path.exists) path.delete();
  }

  function scheduleDeletion(directory: Directory | File): void {
    const delayMs = Number(directory.name) + FILE_RETENTION_MS - Date.now();
    setTimeout(() => deletePath(directory).catch(logBackgroundError), Math.max(delayMs, 0));
  }

  async function createFile(fileName: string, writeFile: (file: File) => unknown): Promise<File> {
    const directory = new Directory(rootDirectory, String(Date.now()));
    directory.create({ intermediates: true, idempotent: true });
    scheduleDeletion(directory);
    const file = new File(directory, fileName);
    await writeFile(file);
    return file;
  }

  if (rootDirectory.exists) rootDirectory.list().forEach(scheduleDeletion);

  return {
    async encodePhoto(uri, maxSidePx, quality) {
      const format = detectPhotoFormat(await new File(uri).bytes());
      const image = await resizeImage(uri, maxSidePx, { format, compress: quality });
      const file = new File(image.uri);
      const base64 = await file.base64().finally(() => file.delete());
      return { base64, format, width: image.width, height: image.height };
    },
    async encodeFont(assetModule) {
      const { localUri, uri } = await Asset.fromModule(assetModule).downloadAsync();
      return new File(localUri ?? uri).base64();
    },
    async sharePdf(fileName, html, { width, height, margin }) {
      const byteCount = new TextEncoder().encode(html).length;
      if (byteCount > MAX_HTML_BYTES) {
        throw new AppError('pdf_too_large', `html has ${byteCount} bytes, over ${MAX_HTML_BYTES}.`);
      }
      const pdf = await printToFileAsync({
        html,
        width,
        height,
        // Only iOS reads `margins`; Android reads the @page rule of `html`.
        margins: { top: margin, right: margin, bottom: margin, left: margin },
        // Android would otherwise apply the system's text size.
        textZoom: 100,
      });
      const { uri } = await createFile(fileName, (file) => new File(pdf.uri).move(file));
      await shareAsync(uri, { mimeType: 'application/pdf' });
    },
    async shareFile(fileName, text, mimeType) {
      const { uri } = await createFile(fileName, (file) => file.write(text)).catch(
        throwStorageError,
      );
      await shareAsync(uri, { mimeType });
    },
    async shareText(text) {
      await Share.share({ message: text });
    },
    deleteFiles: () => deletePath(rootDirectory),
  };
}
