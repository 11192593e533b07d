import sharp, { type OutputInfo } from 'sharp';
import { HttpError } from '../http/httpError.js';
import { detectBlur } from './blur.js';
import type { ImageFiles } from './imageStore.js';

const MAX_INPUT_PIXELS = 64_000_000;
const MAX_SIDE_PX = 2048;
const THUMBNAIL_SIDE_PX = 400;
const FIT_INSIDE = { fit: 'inside', withoutEnlargement: true } as const;

export interface ProcessedImage {
  files: ImageFiles;
  width: number;
  height: number;
  isBlurred: boolean;
}

function throwInvalidImage(error: Error): never {
  throw new HttpError(400, 'invalid_image', `file cannot be decoded: ${error.message}`);
}

/** Reads only the header, so that an unacceptable file is refused before any decoding. */
async function validateHeader(file: Buffer): Promise<void> {
  const { format, width, height } = await sharp(file, { limitInputPixels: false })
    .metadata()
    .catch(throwInvalidImage);
  if (format !== 'jpeg' && format !== 'png') {
    const message = `file has format "${format}"; expected JPEG or PNG.`;
    throw new HttpError(415, 'unsupported_image_format', message);
  }
  if (width * height > MAX_INPUT_PIXELS) {
    const message = `file is ${width}×${height} px; the limit is 64 megapixels.`;
    throw new HttpError(413, 'image_too_large', message);
  }
}

function decodePixels(file: Buffer): Promise<{ data: Buffer; info: OutputInfo }> {
  // Many cameras write JPEGs that raise decoder warnings, which the default failOn would refuse.
  return sharp(file, { autoOrient: true, failOn: 'error' })
    .resize(MAX_SIDE_PX, MAX_SIDE_PX, FIT_INSIDE)
    .flatten({ background: 'white' })
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(throwInvalidImage);
}

/** Re-encodes `file` as an upright JPEG without metadata. It is decoded once for all outputs. */
export async function processImage(file: Buffer): Promise<ProcessedImage> {
  if (file.length === 0) throw new HttpError(400, 'invalid_image', 'file is empty.');
  await validateHeader(file);
  const { data, info } = await decodePixels(file);
  const raw = { width: info.width, height: info.height, channels: info.channels };

  const [full, thumbnail, isBlurred] = await Promise.all([
    sharp(data, { raw }).jpeg({ quality: 85 }).toBuffer(),
    sharp(data, { raw })
      .resize(THUMBNAIL_SIDE_PX, THUMBNAIL_SIDE_PX, FIT_INSIDE)
      .jpeg({ quality: 75 })
      .toBuffer(),
    detectBlur(sharp(data, { raw })),
  ]);
  return { files: { full, thumbnail }, width: raw.width, height: raw.height, isBlurred };
}
