import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { expect, test } from 'vitest';
import { createNoiseImage, createSolidImage, sampleJpeg } from '../support/images.js';
import { createInvestigation, getInvestigation, uploadImage } from '../support/investigations.js';
import { startTestServer } from '../support/testServer.js';
import { signInUser } from '../support/users.js';

const server = await startTestServer();
const user = await signInUser(server);

async function uploadFile(file: Buffer) {
  const { id } = (await createInvestigation(user).expect(200)).body;
  const { status, body } = await uploadImage(user, id, { file });
  return { status, ...body };
}

test.each(['webp', 'gif', 'tiff', 'avif'] as const)('rejects the %s format', async (format) => {
  const file = await createNoiseImage(32, 32).toFormat(format).toBuffer();

  expect(await uploadFile(file)).toMatchObject({ status: 415, code: 'unsupported_image_format' });
});

test.each([
  ['an SVG', '<svg xmlns="http://www.w3.org/2000/svg" width="8" height="8"/>'],
  ['a text file', 'Stop 1: grey limestone'],
])('rejects %s that is named photo.jpg', async (_name, content) => {
  expect(await uploadFile(Buffer.from(content))).toEqual({
    status: 415,
    code: 'unsupported_image_format',
    message: 'file is not a JPEG or PNG image.',
  });
});

test('rejects an empty file', async () => {
  expect(await uploadFile(Buffer.alloc(0))).toEqual({
    status: 400,
    code: 'invalid_image',
    message: 'file is empty.',
  });
});

test.each([
  ['JPEG', createNoiseImage().jpeg()],
  ['progressive JPEG', createNoiseImage().jpeg({ progressive: true })],
  ['JPEG that needs resizing', createNoiseImage(4200, 420).jpeg()],
  ['rotated JPEG', createNoiseImage().withMetadata({ orientation: 6 }).jpeg()],
  ['PNG', createNoiseImage().png()],
])('rejects a truncated %s', async (_name, source) => {
  const file = await source.toBuffer();

  const response = await uploadFile(file.subarray(0, file.length * 0.9));

  expect(response).toMatchObject({ status: 400, code: 'invalid_image' });
});

test('rejects a JPEG that ends inside its header', async () => {
  const response = await uploadFile(sampleJpeg.subarray(0, 20));

  expect(response).toMatchObject({ status: 400, code: 'invalid_image' });
});

test('accepts a file of exactly 15 MB', async () => {
  const response = await uploadFile(Buffer.concat([sampleJpeg], 15_728_640));

  expect(response).toMatchObject({ status: 200, width: 320 });
});

test('rejects a file of 15 MB and 1 byte', async () => {
  const response = await uploadFile(Buffer.concat([sampleJpeg], 15_728_641));

  expect(response).toMatchObject({ status: 413, code: 'image_too_large' });
});

test.each([
  [8001, 8000],
  [60_000, 60_000],
])('rejects a header that declares %i×%i px', async (width, height) => {
  const file = Buffer.from(sampleJpeg);
  const frameHeaderOffset = file.indexOf('ffc0', 0, 'hex');
  file.writeUInt16BE(height, frameHeaderOffset + 5);
  file.writeUInt16BE(width, frameHeaderOffset + 7);

  expect(await uploadFile(file)).toEqual({
    status: 413,
    code: 'image_too_large',
    message: `file is ${width}×${height} px; the limit is 64 megapixels.`,
  });
});

test.each([
  [800, 30_000],
  [20_000, 2],
  [199, 2048],
])('rejects a %i×%i px image as too narrow', async (width, height) => {
  const file = await createSolidImage(width, height).jpeg().toBuffer();

  expect(await uploadFile(file)).toMatchObject({ status: 422, code: 'image_too_narrow' });
});

test('stores no row and no file for a rejected upload', async () => {
  const { id } = (await createInvestigation(user).expect(200)).body;
  const directory = path.join(server.imageDirectory, 'full');
  const initialFileNames = await readdir(directory);

  await uploadImage(user, id, { file: sampleJpeg.subarray(0, 5000) }).expect(400);

  expect((await getInvestigation(user, id)).images).toEqual([]);
  expect(await readdir(directory)).toEqual(initialFileNames);
});
