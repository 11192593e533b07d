import sharp, { type Sharp } from 'sharp';
import { expect, test } from 'vitest';
import { processImage } from '../../src/images/imageProcessing.js';
import { createSolidImage } from '../support/images.js';
import { createRockPhoto } from '../support/photos.js';

const MOTION_LENGTH_PX = 15;

const photo = await createRockPhoto(1024, 768);

async function isBlurred(image: Sharp) {
  return (await processImage(await image.jpeg({ quality: 90 }).toBuffer())).isBlurred;
}

function createMotionKernel(isOnPath: (x: number, y: number) => boolean) {
  const indexes = [...Array(MOTION_LENGTH_PX).keys()];
  const kernel = indexes.flatMap((y) => indexes.map((x) => Number(isOnPath(x, y))));
  return { width: MOTION_LENGTH_PX, height: MOTION_LENGTH_PX, kernel };
}

test('does not flag a photo that is in focus', async () => {
  expect(await isBlurred(sharp(photo))).toBe(false);
});

test('does not flag an underexposed photo', async () => {
  expect(await isBlurred(sharp(photo).linear(0.3, 0))).toBe(false);
});

test('does not flag slight lens softness', async () => {
  expect(await isBlurred(sharp(photo).blur(1))).toBe(false);
});

test('does not flag a specimen in focus against a defocused background', async () => {
  const input = await sharp(photo).extract({ left: 0, top: 0, width: 400, height: 300 }).toBuffer();
  const background = await sharp(photo).blur(12).toBuffer();

  expect(await isBlurred(sharp(background).composite([{ input }]))).toBe(false);
});

test('flags a defocused photo', async () => {
  expect(await isBlurred(sharp(photo).blur(3))).toBe(true);
});

test.each([
  ['horizontal', (_x, y) => y === 7],
  ['vertical', (x) => x === 7],
  ['diagonal', (x, y) => x === y],
  ['antidiagonal', (x, y) => x + y === 14],
])('flags %s motion blur', async (_direction, isOnPath) => {
  expect(await isBlurred(sharp(photo).convolve(createMotionKernel(isOnPath)))).toBe(true);
});

test('flags an image with no detail', async () => {
  expect(await isBlurred(createSolidImage(800, 600))).toBe(true);
});
