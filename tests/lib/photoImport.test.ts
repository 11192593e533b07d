import { createDraftEditor } from '@/src/lib/drafts/draftEditor';
import { loadDraftStore } from '@/src/lib/drafts/draftStore';
import { importPhotos } from '@/src/lib/drafts/photoImport';
import { buildPickedPhoto, USER_ID } from '../support/builders';
import { createFakeServices } from '../support/fakeServices';

const PNG_SIGNATURE = [0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a];
const COLOR_TYPES = { grey: 0, rgb: 2, palette: 3, greyAlpha: 4, rgba: 6 };

function encodeAscii(text: string) {
  return [...text].map((character) => character.charCodeAt(0));
}

function buildChunk(type: string, data: number[]) {
  return [0, 0, 0, data.length, ...encodeAscii(type), ...data, 0, 0, 0, 0];
}

function buildPng(colorType: number, extraChunk: number[] = []) {
  const header = buildChunk('IHDR', [0, 0, 0, 1, 0, 0, 0, 1, 8, colorType, 0, 0, 0]);
  return [...PNG_SIGNATURE, ...header, ...extraChunk, ...buildChunk('IEND', [])];
}

async function importPhoto(fields: Parameters<typeof buildPickedPhoto>[0], bytes: number[] = []) {
  const { photoStorage, photoPicker } = createFakeServices();
  const draftStore = await loadDraftStore(USER_ID, photoStorage);
  const editor = createDraftEditor(draftStore);
  photoPicker.readBytes.mockResolvedValue(Uint8Array.from(bytes).buffer);
  photoPicker.pickPhotos.mockResolvedValue([buildPickedPhoto(fields)]);
  const errors = await importPhotos({ draftStore, editor, photoPicker }, 'library');
  return { errors, photoPicker, storedUri: photoStorage.copyPhoto.mock.lastCall?.[0] };
}

function importPng(bytes: number[]) {
  return importPhoto({ format: 'png', fileName: 'map.png' }, bytes);
}

test.each([
  ['RGBA', buildPng(COLOR_TYPES.rgba)],
  ['grey with alpha', buildPng(COLOR_TYPES.greyAlpha)],
  ['a palette with tRNS', buildPng(COLOR_TYPES.palette, buildChunk('tRNS', [0]))],
])('a transparent PNG (%s) stays a PNG', async (_description, bytes) => {
  expect((await importPng(bytes)).storedUri).toBe('file:///cache/resized.png');
});

test.each([
  ['RGB', buildPng(COLOR_TYPES.rgb)],
  ['a palette', buildPng(COLOR_TYPES.palette)],
  ['"tRNS" as pixel data', buildPng(COLOR_TYPES.grey, buildChunk('IDAT', encodeAscii('tRNS')))],
])('an opaque PNG (%s) becomes a JPEG', async (_description, bytes) => {
  expect((await importPng(bytes)).storedUri).toBe('file:///cache/resized.jpg');
});

test('a truncated PNG is reported as an error', async () => {
  expect((await importPng(PNG_SIGNATURE)).errors).toEqual([
    { fileName: 'map.png', errorCode: 'conversion_failed' },
  ]);
});

test.each([
  [800, 30_000, ['image_too_narrow']],
  [4096, 398, ['image_too_narrow']],
  [4096, 400, []],
  [150, 2048, []],
  [0, 0, []],
])('an image of %i×%i px gives the errors %j', async (width, height, expectedCodes) => {
  const { errors } = await importPhoto({ width, height });

  expect(errors.map(({ errorCode }) => errorCode)).toEqual(expectedCodes);
});

test.each([
  ['succeeds', 'jpeg'],
  ['fails', 'gif'],
])('the cached copies are deleted when the import %s', async (_outcome, format) => {
  const { photoPicker } = await importPhoto({ format });

  expect(photoPicker.clearCache.mock.calls).toEqual([[['file:///picker/photo.jpg']]]);
});
