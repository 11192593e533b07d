import { Asset } from 'expo-asset';
import { PDF_FONT_ASSETS } from '@/src/lib/fieldbook/export/exporter';
import { resizeImage } from '@/src/services/photoPicker';
import { detectPhotoFormat, type Sharing } from '@/src/services/sharing';

const PRINT_FRAME_ID = 'print-frame';

async function fetchBytes(uri: string): Promise<Uint8Array> {
  const response = await fetch(uri);
  return new Uint8Array(await response.arrayBuffer());
}

async function fetchBase64(uri: string): Promise<string> {
  const bytes = await fetchBytes(uri);
  return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
}

/** Fetched at startup, so that a PDF can be made offline as it can from a phone's bundled fonts. */
const fonts = new Map(
  Object.values(PDF_FONT_ASSETS).map((asset) => [asset, fetchBase64(Asset.fromModule(asset).uri)]),
);

async function downloadFile(fileName: string, text: string, mimeType: string): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}

async function removePrintFrame(): Promise<void> {
  document.getElementById(PRINT_FRAME_ID)?.remove();
}

/** Downloads text and files, and opens the print dialog for a PDF. */
export const browserSharing: Sharing = {
  async encodePhoto(uri, maxSidePx, quality) {
    const format = detectPhotoFormat(await fetchBytes(uri));
    const image = await resizeImage(uri, maxSidePx, { format, compress: quality });
    return {
      base64: await fetchBase64(image.uri),
      format,
      width: image.width,
      height: image.height,
    };
  },
  encodeFont: async (assetModule) => fonts.get(assetModule) ?? '',
  async sharePdf(_fileName, html) {
    await removePrintFrame();
    const frame = document.createElement('iframe');
    frame.id = PRINT_FRAME_ID;
    frame.style.cssText = 'position: fixed; visibility: hidden';
    frame.srcdoc = html;
    await new Promise((resolve) => {
      frame.onload = resolve;
      document.body.append(frame);
    });
    frame.contentWindow?.print();
  },
  shareFile: downloadFile,
  shareText: (text) => downloadFile('Handlens.txt', text, 'text/plain'),
  deleteFiles: removePrintFrame,
};
