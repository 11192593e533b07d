import sharp from 'sharp';
import { expect, test } from 'vitest';
import { createSolidImage, readColorName, readPixel } from '../support/images.js';
import { createInvestigation, uploadImage } from '../support/investigations.js';
import { startTestServer } from '../support/testServer.js';
import { signInUser } from '../support/users.js';

const user = await signInUser(await startTestServer());

async function storeImage(file: Buffer) {
  const { id } = (await createInvestigation(user).expect(200)).body;
  const image = (await uploadImage(user, id, { file }).expect(200)).body;
  const imagePath = `/images/${image.storageKey}`;
  const full = await user.api.get(imagePath).expect('Content-Type', 'image/jpeg');
  const thumbnail = await user.api.get(`${imagePath}?size=thumbnail`).expect(200);
  return { image, full: full.body, thumbnail: thumbnail.body };
}

/** The quadrants are red, green, blue and yellow, in row-major order. */
function createQuadrantImage() {
  const pixels = Buffer.from([255, 0, 0, 0, 255, 0, 0, 0, 255, 255, 255, 0]);
  const raw = { width: 2, height: 2, channels: 3 } as const;
  return sharp(pixels, { raw }).resize(120, 80, { kernel: 'nearest', fit: 'fill' });
}

function readQuadrantColors(file: Buffer) {
  return Promise.all(
    [0.25, 0.75].flatMap((y) => [0.25, 0.75].map((x) => readColorName(file, x, y))),
  );
}

/** Matches within 5 levels a channel. */
function matchPixel(...values: number[]) {
  return values.map((value) => expect.closeTo(value, -1));
}

test.each([
  [1, 120, ['red', 'green', 'blue', 'yellow']],
  [2, 120, ['green', 'red', 'yellow', 'blue']],
  [3, 120, ['yellow', 'blue', 'green', 'red']],
  [4, 120, ['blue', 'yellow', 'red', 'green']],
  [5, 80, ['red', 'blue', 'green', 'yellow']],
  [6, 80, ['blue', 'red', 'yellow', 'green']],
  [7, 80, ['yellow', 'green', 'blue', 'red']],
  [8, 80, ['green', 'yellow', 'red', 'blue']],
])('stores EXIF orientation %i upright', async (orientation, expectedWidth, expectedColors) => {
  const file = await createQuadrantImage().withMetadata({ orientation }).jpeg().toBuffer();

  const { image, full, thumbnail } = await storeImage(file);

  expect(image.width).toBe(expectedWidth);
  expect(await readQuadrantColors(full)).toEqual(expectedColors);
  expect(await readQuadrantColors(thumbnail)).toEqual(expectedColors);
});

test('stores a 4032×3024 portrait photo as 1536×2048, with a 300×400 thumbnail', async () => {
  const source = createSolidImage(4032, 3024).withMetadata({ orientation: 6 });

  const { image, full, thumbnail } = await storeImage(await source.jpeg().toBuffer());

  expect(image).toMatchObject({ width: 1536, height: 2048 });
  expect(await sharp(full).metadata()).toMatchObject({ width: 1536, height: 2048 });
  expect(await sharp(thumbnail).metadata()).toMatchObject({ width: 300, height: 400 });
});

test.each([
  [200, 150],
  [1, 1],
])('does not upscale a %i×%i image or its thumbnail', async (width, height) => {
  const file = await createSolidImage(width, height).jpeg().toBuffer();

  const { full, thumbnail } = await storeImage(file);

  expect(await sharp(full).metadata()).toMatchObject({ width, height });
  expect(await sharp(thumbnail).metadata()).toMatchObject({ width, height });
});

test('stores an image whose short side is resized to exactly 200 px', async () => {
  const { image } = await storeImage(await createSolidImage(400, 4096).png().toBuffer());

  expect(image).toMatchObject({ width: 200, height: 2048 });
});

test('accepts an image of exactly 64 megapixels', async () => {
  const { image } = await storeImage(await createSolidImage(8000, 8000).jpeg().toBuffer());

  expect(image).toMatchObject({ width: 2048, height: 2048 });
});

test('removes the EXIF, XMP and ICC metadata', async () => {
  async function listMetadata(file: Buffer) {
    const metadata = await sharp(file).metadata();
    return ['exif', 'xmp', 'icc', 'orientation'].filter((name) => name in metadata);
  }
  const file = await createSolidImage(64, 48)
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '50/1 37/1 30/1' } })
    .withXmp('<x:xmpmeta xmlns:x="adobe:ns:meta/"/>')
    .withIccProfile('p3')
    .jpeg()
    .toBuffer();

  const { full, thumbnail } = await storeImage(file);

  expect(await listMetadata(file)).toEqual(['exif', 'xmp', 'icc', 'orientation']);
  expect(await listMetadata(full)).toEqual([]);
  expect(await listMetadata(thumbnail)).toEqual([]);
});

test.each(['srgb', 'b-w', 'rgb16', 'grey16'])(
  'flattens a transparent %s PNG onto white',
  async (colorSpace) => {
    const source = createSolidImage(64, 48, 'black').ensureAlpha(0).toColourspace(colorSpace);

    const { full } = await storeImage(await source.png().toBuffer());

    expect(await readPixel(full)).toEqual([255, 255, 255]);
  },
);

test.each([
  ['b-w', 'jpeg', '#646464', [100, 100, 100]],
  ['grey16', 'png', '#646464', [100, 100, 100]],
  ['rgb16', 'png', '#b4783c', [180, 120, 60]],
] as const)('converts a %s %s to sRGB', async (colorSpace, format, color, expectedPixel) => {
  const source = createSolidImage(64, 48, color).toColourspace(colorSpace);
  const file = await source.toFormat(format).toBuffer();

  const { full } = await storeImage(file);

  expect(await sharp(file).metadata()).toMatchObject({ space: colorSpace });
  expect(await sharp(full).metadata()).toMatchObject({ format: 'jpeg', space: 'srgb' });
  expect(await readPixel(full)).toEqual(matchPixel(...expectedPixel));
});

test('converts a CMYK JPEG to sRGB without inverting it', async () => {
  const file = await createSolidImage(64, 48, 'red').toColourspace('cmyk').jpeg().toBuffer();

  const { full } = await storeImage(file);

  expect(await sharp(file).metadata()).toMatchObject({ space: 'cmyk' });
  expect(await sharp(full).metadata()).toMatchObject({ space: 'srgb' });
  expect(await readColorName(full)).toBe('red');
});

test('converts Display P3 colours to sRGB before dropping the profile', async () => {
  const file = await createSolidImage(64, 48, '#c83c28').withIccProfile('p3').jpeg().toBuffer();

  const { full } = await storeImage(file);

  expect(await readPixel(full)).toEqual(matchPixel(200, 60, 40));
});

test('accepts a progressive JPEG', async () => {
  const { full } = await storeImage(
    await createQuadrantImage().jpeg({ progressive: true }).toBuffer(),
  );

  expect(await readQuadrantColors(full)).toEqual(['red', 'green', 'blue', 'yellow']);
});

test('drops the video that a motion photo appends to its JPEG', async () => {
  const jpeg = await createQuadrantImage().jpeg().toBuffer();

  const { full } = await storeImage(Buffer.concat([jpeg, Buffer.from('ftypmp42')]));

  expect(full.includes('ftypmp42')).toBe(false);
});
