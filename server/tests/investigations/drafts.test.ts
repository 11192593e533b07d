import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test } from 'vitest';
import { investigationSchema } from '../../src/investigations/schemas.js';
import {
  createInvestigation,
  getInvestigation,
  prepareDraft,
  submitDraft,
} from '../support/investigations.js';
import { listImageFiles } from '../support/serverState.js';
import { startTestServer } from '../support/testServer.js';
import { signInUser, type TestUser } from '../support/users.js';

const server = await startTestServer();

let user: TestUser;
beforeEach(async () => {
  user = await signInUser(server, { creditCount: 1 });
});

test('a create stores the draft as uploading', async () => {
  const fields = {
    note: 'From the scree.',
    lat: 50.625,
    lon: -115.25,
    accuracyMeters: 4.5,
    utcOffsetMinutes: -360,
  };

  const { body } = await createInvestigation(user, fields).expect(200);

  expect(investigationSchema.parse(body)).toMatchObject({
    ...fields,
    status: 'uploading',
    result: null,
  });
});

test('the capture time is returned in UTC', async () => {
  const { body } = await createInvestigation(user, { capturedAt: '2026-07-01T20:30:00-06:00' });

  expect(body.capturedAt).toBe('2026-07-02T02:30:00+00:00');
});

test('a repeated create updates an unsubmitted draft and clears omitted fields', async () => {
  const { id } = await prepareDraft(user, { note: 'From the scree.', lat: 1, lon: 2 });

  const { body } = await createInvestigation(user, { id, title: 'Stop 2', mode: 'deep' });

  expect(body).toMatchObject({ title: 'Stop 2', mode: 'deep', note: null, lat: null, lon: null });
});

test('a repeated create lists the images already stored', async () => {
  const { id, imageIds } = await prepareDraft(user, { mode: 'deep', imageCount: 2 });

  const { body } = await createInvestigation(user, { id, mode: 'deep' });

  expect(body.images.map((image) => image.id)).toEqual(imageIds);
});

test.each([
  [{ lat: 50 }, 'lat and lon must be sent together'],
  [{ lat: 91, lon: 0 }, 'lat: '],
  [{ lat: 0, lon: -181 }, 'lon: '],
  [{ evidenceType: 'mineral' }, 'evidenceType: '],
  [{ capturedAt: 'yesterday' }, 'capturedAt: '],
  [{ capturedAt: '0000-01-01T00:00:00Z' }, 'capturedAt: '],
  [{ capturedAt: '0001-01-01T00:00:00+14:00' }, 'capturedAt: must be in the years 1000 to 9998'],
  [{ capturedAt: '9999-12-31T23:59:59-12:00' }, 'capturedAt: must be in the years 1000 to 9998'],
  [{ utcOffsetMinutes: 2 ** 31 }, 'utcOffsetMinutes: '],
  [{ utcOffsetMinutes: 0.5 }, 'utcOffsetMinutes: '],
  [{ accuracyMeters: 5 }, 'accuracyMeters needs lat and lon'],
  [{ lat: 0, lon: 0, accuracyMeters: -1 }, 'accuracyMeters: '],
  [{ lat: 0, lon: 0, accuracyMeters: 1e300 }, 'accuracyMeters: '],
  [{ title: '   ' }, 'title: '],
  [{ id: '42' }, 'id: '],
])('a create with %j is rejected with the cause', async (fields, expectedMessage) => {
  const response = await createInvestigation(user, fields).expect(400);

  expect(response.body.message).toContain(expectedMessage);
});

test('a submit orders the images as listed and drops the rest', async () => {
  const { id, imageIds } = await prepareDraft(user, { mode: 'deep', imageCount: 7 });

  const { body } = await submitDraft(user, { id, imageIds: [imageIds[6], imageIds[0]] });

  expect(body.images).toMatchObject([
    { id: imageIds[6], order: 1 },
    { id: imageIds[0], order: 2 },
  ]);
});

test('the files of a dropped image are removed', async () => {
  const { id, imageIds } = await prepareDraft(user, { imageCount: 2 });
  const { images } = await getInvestigation(user, id);

  await submitDraft(user, { id, imageIds: [imageIds[0]] }).expect(200);

  await expect.poll(() => listImageFiles(server, images[1].storageKey)).toEqual([]);
});

test('a submit accepts upper-case IDs', async () => {
  const { id, imageIds } = await prepareDraft(user);

  const response = await submitDraft(user, {
    id: id.toUpperCase(),
    imageIds: [imageIds[0].toUpperCase()],
  });

  expect(response.body.status).toBe('processing');
});

test('a submit with a missing image is rejected, and the draft keeps its images', async () => {
  const { id, imageIds } = await prepareDraft(user, { mode: 'deep', imageCount: 2 });

  const response = await submitDraft(user, { id, imageIds: [imageIds[0], randomUUID()] });

  expect(response).toMatchObject({ status: 409, body: { code: 'images_missing' } });
  expect(await getInvestigation(user, id)).toMatchObject({
    status: 'draft',
    images: [{ id: imageIds[0] }, { id: imageIds[1] }],
  });
});

test.each([
  ['quick', 0],
  ['quick', 2],
  ['deep', 7],
])('a %s submit with %i images is rejected', async (mode, imageCount) => {
  const draft = await prepareDraft(user, { mode, imageCount });

  const response = await submitDraft(user, draft).expect(400);

  expect(response.body.message).toMatch(/^imageIds/);
});

test('a submit that lists one image twice is rejected', async () => {
  const { id, imageIds } = await prepareDraft(user, { mode: 'deep' });

  const response = await submitDraft(user, { id, imageIds: [imageIds[0], imageIds[0]] });

  expect(response.body.message).toBe('imageIds: must not contain duplicates');
});

test('a capturedAt with any valid UTC offset is stored in UTC', async () => {
  const { body } = await createInvestigation(user, { capturedAt: '2026-07-01T20:00:00+18:00' });

  expect(body.capturedAt).toBe('2026-07-01T02:00:00+00:00');
});

test.each([
  ['1000-01-01T00:00:00Z', '1000-01-01T00:00:00+00:00'],
  ['9998-12-31T23:59:59.9999999Z', '9998-12-31T23:59:59.999+00:00'],
])('capturedAt %s is stored', async (capturedAt, expectedTime) => {
  expect((await createInvestigation(user, { capturedAt })).body.capturedAt).toBe(expectedTime);
});

test('subnormal numbers are stored', async () => {
  const position = { lat: 5e-324, lon: -5e-324, accuracyMeters: 5e-324 };

  expect((await createInvestigation(user, position)).body).toMatchObject(position);
});
