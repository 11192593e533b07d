import sharp from 'sharp';

/** Returns a sharp pipeline over random noise, which measures as in focus. */
export function createNoiseImage(width = 320, height = 240) {
  const noise = { type: 'gaussian', mean: 128, sigma: 40 } as const;
  return sharp({ create: { width, height, channels: 3, background: 'grey', noise } });
}

export const sampleJpeg = await createNoiseImage().jpeg().toBuffer();
