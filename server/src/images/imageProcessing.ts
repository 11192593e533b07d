import pLimit from 'p-limit';
import sharp, { type OutputInfo, type Sharp } from 'sharp';
import { HttpError } from '../http/httpError.js';
import { detectBlur } from './blur.js';
import type { ImageFiles } from './imageStore.js';

const JPEG_SIGNATURE = 'ffd8ff';
const PNG_SIGNATURE = '89504e470d0a1a0a';
const MAX_INPUT_PIXELS = 64_000_000;
const LARGE_INPUT_PIXELS = 16_000_000;
const MAX_SIDE_PX = 2048;
const MIN_RESIZED_SIDE_PX = 200;
/** The threshold of detectBlur is fitted to this size. */
const THUMBNAIL_SIDE_PX = 400;
const FIT_INSIDE = { fit: 'inside', withoutEnlargement: true } as const;
/** Bounds the decoded pixels in memory, and the backlog in the thread pool that file I/O shares. */
const limitAllImages = pLimit(3);
/** Decoding a progressive JPEG or an interlaced PNG takes up to 8 bytes for each input pixel. */
const limitLargeImages = pLimit(1);

// No image is processed twice, and the cache would keep each progressive JPEG's decoder in memory.
sharp.cache(false);

interface ProcessedImage {
  files: ImageFiles;
  width: number;
  height: number;
  isBlurred: boolean;
}

interface Bitmap {
  data: Buffer;
  info: OutputInfo;
}

function throwInvalidImage(error: Error): never {
  throw new HttpError(400, 'invalid_image', `file cannot be decoded: ${error.message}`);
}

/** Checked before sharp reads `file`, so that no upload reaches its SVG, TIFF or HEIF parser. */
function validateSignature(file: Buffer): void {
  if (file.length === 0) throw new HttpError(400, 'invalid_image', 'file is empty.');
  const signature = file.toString('hex', 0, 8);
  if (!signature.startsWith(JPEG_SIGNATURE) && signature !== PNG_SIGNATURE) {
    throw new HttpError(415, 'unsupported_image_format', 'file is not a JPEG or PNG image.');
  }
}

function validateDimensions(width: number, height: number): void {
  if (width * height > MAX_INPUT_PIXELS) {
    const message = `file is ${width}×${height} px; the limit is 64 megapixels.`;
    throw new HttpError(413, 'image_too_large', message);
  }
  // A scale of exactly 1 is an image that the phone has already resized.
  const scale = MAX_SIDE_PX / Math.max(width, height);
  if (scale <= 1 && Math.round(Math.min(width, height) * scale) < MIN_RESIZED_SIDE_PX) {
    const message = `file is ${width}×${height} px; at ${MAX_SIDE_PX} px its short side is under ${MIN_RESIZED_SIDE_PX} px. Crop it first.`;
    throw new HttpError(422, 'image_too_narrow', message);
  }
}

function resizeToBitmap(image: Sharp, maxSidePx: number): Promise<Bitmap> {
  return image.resize(maxSidePx, maxSidePx, FIT_INSIDE).raw().toBuffer({ resolveWithObject: true });
}

function openBitmap({ data, info: { width, height, channels } }: Bitmap): Sharp {
  return sharp(data, { raw: { width, height, channels } });
}

function decodeImage(file: Buffer): Promise<Bitmap> {
  // Many cameras write JPEGs that raise decoder warnings, which the default failOn would reject.
  const image = sharp(file, { autoOrient: true, failOn: 'error' }).flatten({ background: 'white' });
  return resizeToBitmap(image, MAX_SIDE_PX).catch(throwInvalidImage);
}

async function createThumbnail(source: Bitmap): Promise<{ jpeg: Buffer; isBlurred: boolean }> {
  const bitmap = await resizeToBitmap(openBitmap(source), THUMBNAIL_SIDE_PX);
  return {
    jpeg: await openBitmap(bitmap).jpeg({ quality: 75 }).toBuffer(),
    isBlurred: await detectBlur(openBitmap(bitmap)),
  };
}

async function reencodeImage(file: Buffer): Promise<ProcessedImage> {
  const bitmap = await decodeImage(file);
  const [full, { jpeg: thumbnail, isBlurred }] = await Promise.all([
    // Optimized Huffman tables would double the encoding time to save a few percent of the bytes.
    openBitmap(bitmap).jpeg({ quality: 85, optimiseCoding: false }).toBuffer(),
    createThumbnail(bitmap),
  ]);
  const { width, height } = bitmap.info;
  return { files: { full, thumbnail }, width, height, isBlurred };
}

/** Re-encodes `file` as an upright JPEG without metadata. It is decoded once for all outputs. */
export async function processImage(file: Buffer): Promise<ProcessedImage> {
  validateSignature(file);
  // Reads only the header, so that a huge image is rejected before any decoding.
  const { width, height } = await sharp(file, { limitInputPixels: false })
    .metadata()
    .catch(throwInvalidImage);
  validateDimensions(width, height);

  if (width * height <= LARGE_INPUT_PIXELS) return limitAllImages(reencodeImage, file);
  return limitLargeImages(() => limitAllImages(reencodeImage, file));
}
