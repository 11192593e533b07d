import { createHash } from 'node:crypto';
import sharp from 'sharp';

const GRAIN_SIZES_PX = [1, 2, 4, 8, 16, 32, 64];

/** Returns deterministic greyscale noise whose cells are `grainSizePx` wide. */
function createGrainLayer(width: number, height: number, grainSizePx: number) {
  const raw = {
    width: Math.ceil(width / grainSizePx),
    height: Math.ceil(height / grainSizePx),
    channels: 1,
  } as const;
  const noise = createHash('shake128', { outputLength: raw.width * raw.height })
    .update(String(grainSizePx))
    .digest();
  return sharp(noise, { raw }).resize(width, height, { kernel: 'nearest' }).raw().toBuffer();
}

/** Returns a rock-like JPEG that, like a real photo, has detail at every scale. */
export async function createRockPhoto(width = 2048, height = 1536) {
  const sums = new Uint16Array(width * height * 3);
  for (const grainSizePx of GRAIN_SIZES_PX) {
    const layer = await createGrainLayer(width, height, grainSizePx);
    layer.forEach((value, index) => (sums[index] = (sums[index] ?? 0) + value));
  }
  const pixels = new Uint8Array(sums.map((sum) => 80 + sum / 16));
  return sharp(pixels, { raw: { width, height, channels: 3 } })
    .tint('tan')
    .jpeg({ quality: 90 })
    .toBuffer();
}
