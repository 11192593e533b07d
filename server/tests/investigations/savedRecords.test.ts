import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test } from 'vitest';
import { deleteExpiredRows } from '../../src/jobs/maintenance.js';
import {
  addObservation,
  createInvestigation,
  getInvestigation,
  prepareDraft,
  runInvestigation,
  submitDraft,
  uploadImage,
  waitForRun,
} from '../support/investigations.js';
import { createSavedRecord, saveDraft } from '../support/recordEdits.js';
import { startTestServer } from '../support/testServer.js';
import { signInUser, type TestUser } from '../support/users.js';

const server = await startTestServer();

let user: TestUser;
beforeEach(async () => {
  user = await signInUser(server);
});

test.each([0, 6])('a Quick draft with %i images is saved with status draft', async (imageCount) => {
  const record = await createSavedRecord(user, { imageCount });

  expect(record).toMatchObject({ status: 'draft', savedAt: expect.any(String), result: null });
  expect(record.images).toHaveLength(imageCount);
});

test('saving needs no consent', async () => {
  const otherUser = await signInUser(server, { hasAiConsent: false });

  expect((await saveDraft(otherUser, await prepareDraft(otherUser))).status).toBe(200);
});

test('saving uses no scan', async () => {
  await createSavedRecord(user, { imageCount: 1 });

  expect((await user.api.get('/account')).body.quickScansRemaining).toBe(5);
});

test('a draft that was rejected for lack of credit can be saved', async () => {
  const draft = await prepareDraft(user, { mode: 'deep' });
  await submitDraft(user, draft).expect(402);

  expect((await saveDraft(user, draft)).body.savedAt).toEqual(expect.any(String));
});

test('a save orders the images as listed and drops the rest', async () => {
  const { id, imageIds } = await prepareDraft(user, { imageCount: 3 });

  const { body } = await saveDraft(user, { id, imageIds: [imageIds[2], imageIds[0]] });

  expect(body.images).toMatchObject([
    { id: imageIds[2], order: 1 },
    { id: imageIds[0], order: 2 },
  ]);
});

test('a save with a missing image is rejected and changes nothing', async () => {
  const { id } = await prepareDraft(user);
  const draft = await getInvestigation(user, id);

  const response = await saveDraft(user, { id, imageIds: [randomUUID()] });

  expect(response).toMatchObject({ status: 409, body: { code: 'images_missing' } });
  expect(await getInvestigation(user, id)).toEqual(draft);
});

test('a save with 7 images is rejected', async () => {
  const response = await saveDraft(user, await prepareDraft(user, { imageCount: 7 })).expect(400);

  expect(response.body.message).toMatch(/^imageIds: .*6/);
});

test('a saved record is in the version list', async () => {
  const { id, version, updatedAt } = await createSavedRecord(user);

  expect((await user.api.get('/investigations/versions')).body).toEqual([
    { id, version, updatedAt },
  ]);
});

test.each([
  ['create', (id) => createInvestigation(user, { id, title: 'Changed' })],
  ['save with other images', (id) => saveDraft(user, { id, imageIds: [] })],
])('a repeated %s changes nothing', async (_description, sendRequest) => {
  const record = await createSavedRecord(user, { imageCount: 1 });

  expect((await sendRequest(record.id)).body).toEqual(record);
});

test('a save changes nothing in a submitted record', async () => {
  const record = await runInvestigation(user);

  expect((await saveDraft(user, { id: record.id, imageIds: [] })).body).toEqual(record);
});

test('a saved record accepts no new image', async () => {
  const { id } = await createSavedRecord(user);

  expect(await uploadImage(user, id)).toMatchObject({
    status: 409,
    body: { code: 'already_submitted' },
  });
});

test('a saved record accepts a repeated upload', async () => {
  const { id, images } = await createSavedRecord(user, { imageCount: 1 });

  expect((await uploadImage(user, id, { id: images[0].id })).body).toEqual(images[0]);
});

test('a saved record accepts a note', async () => {
  const { id } = await createSavedRecord(user);

  expect((await addObservation(user, id)).body.userObservations).toHaveLength(1);
});

test('the clean-up of drafts keeps a saved record', async () => {
  const record = await createSavedRecord(user, { imageCount: 1 });

  await deleteExpiredRows(server.pool, new Date(Date.now() + 60 * 86_400_000));

  expect(await getInvestigation(user, record.id)).toEqual(record);
});

test('a Quick Scan of one saved image keeps the others', async () => {
  const { id, images } = await createSavedRecord(user, { imageCount: 3 });

  await submitDraft(user, { id, imageIds: [images[1].id] }).expect(200);

  expect(await waitForRun(user, id)).toMatchObject({
    images,
    result: { analyzedImageIds: [images[1].id] },
  });
});
