import sharp from 'sharp';
import { beforeEach, expect, test } from 'vitest';
import { sampleJpeg } from '../support/images.js';
import {
  getInvestigation,
  prepareDraft,
  runFollowUp,
  submitDraft,
  uploadImage,
  waitForRun,
} from '../support/investigations.js';
import { installStubModel } from '../support/stubModel.js';
import { startTestServer } from '../support/testServer.js';
import { getProfile, signInUser, withdrawConsent, type TestUser } from '../support/users.js';

const server = await startTestServer();

let user: TestUser;
let savedRecord;
let photoIds: string[];

// A saved Quick record whose three photos differ in width.
beforeEach(async () => {
  user = await signInUser(server, { creditCount: 1 });
  const { id } = await prepareDraft(user, { imageCount: 0 });
  photoIds = [];
  for (const width of [301, 302, 303]) {
    const file = await sharp(sampleJpeg).resize(width, 300).toBuffer();
    photoIds.push((await uploadImage(user, id, { file }).expect(200)).body.id);
  }
  const request = user.api.post(`/investigations/${id}/save`).send({ imageIds: photoIds });
  savedRecord = (await request.expect(200)).body;
});

async function analyzeSavedRecord(imageIds: string[], mode?: string) {
  await submitDraft(user, { id: savedRecord.id, imageIds, mode }).expect(200);
  return waitForRun(user, savedRecord.id);
}

function listImageWidths({ images }) {
  return Promise.all(images.map(async (image) => (await sharp(image).metadata()).width));
}

test('a Quick Scan of one photo keeps every saved photo, in order', async () => {
  expect(await analyzeSavedRecord([photoIds[1]])).toMatchObject({
    images: savedRecord.images,
    result: { analyzedImageIds: [photoIds[1]] },
  });
});

test('the mode of the submit is charged', async () => {
  await analyzeSavedRecord(photoIds, 'deep');

  expect(await getProfile(user)).toMatchObject({ creditBalance: 0, quickScansRemaining: 5 });
});

test('a run and its follow-up receive the chosen photos, in the chosen order', async () => {
  const model = installStubModel(server);

  await analyzeSavedRecord([photoIds[2], photoIds[0]], 'deep');
  await runFollowUp(user, savedRecord.id);

  expect(await Promise.all(model.requests.map(listImageWidths))).toEqual(Array(3).fill([303, 301]));
});

test('Retry keeps the mode of the failed run and every saved photo', async () => {
  installStubModel(server, { evidence_observations: [{ isGeological: false }] });
  const { analyzedImageIds } = await analyzeSavedRecord([photoIds[1]], 'deep');

  expect(await analyzeSavedRecord(analyzedImageIds)).toMatchObject({
    status: 'complete',
    mode: 'deep',
    images: savedRecord.images,
  });
});

test('a rejected submit leaves the saved record unchanged', async () => {
  await withdrawConsent(user);

  await submitDraft(user, { id: savedRecord.id, imageIds: photoIds, mode: 'deep' }).expect(403);

  expect(await getInvestigation(user, savedRecord.id)).toEqual(savedRecord);
});
