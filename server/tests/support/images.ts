import sharp, { type Color } from 'sharp';

/** Returns a sharp pipeline over random noise, which measures as in focus. */
export function createNoiseImage(width = 320, height = 240) {
  const noise = { type: 'gaussian', mean: 128, sigma: 40 } as const;
  return sharp({ create: { width, height, channels: 3, background: 'grey', noise } });
}

export const sampleJpeg = await createNoiseImage().jpeg().toBuffer();

export function createSolidImage(width: number, height: number, background: Color = 'grey') {
  return sharp({ create: { width, height, channels: 3, background } });
}

const COLOR_NAMES = ['black', 'blue', 'green', 'cyan', 'red', 'magenta', 'yellow', 'white'];

/** Returns the RGB values at a position given as fractions of the width and height. */
export async function readPixel(file: Buffer, xFraction = 0.5, yFraction = 0.5) {
  const { data, info } = await sharp(file).raw().toBuffer({ resolveWithObject: true });
  const index =
    Math.floor(info.height * yFraction) * info.width + Math.floor(info.width * xFraction);
  return [...data.subarray(index * 3, index * 3 + 3)];
}

/** Names the nearest corner of the RGB cube, which is insensitive to JPEG's rounding. */
export async function readColorName(file: Buffer, xFraction = 0.5, yFraction = 0.5) {
  const pixel = await readPixel(file, xFraction, yFraction);
  return COLOR_NAMES[pixel.reduce((index, value) => index * 2 + Number(value > 127), 0)];
}
