import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { sampleJpeg } from './images.js';
import type { TestUser } from './users.js';

export function createInvestigation(user: TestUser, fields = {}) {
  return user.api
    .post('/investigations')
    .send({ id: randomUUID(), title: 'Stop 1', evidenceType: 'rock', mode: 'quick', ...fields });
}

export function uploadImage(
  user: TestUser,
  investigationId: string,
  { id = String(randomUUID()), file = sampleJpeg } = {},
) {
  return user.api
    .post(`/investigations/${investigationId}/images`)
    .field('id', id)
    .attach('file', file, 'photo.jpg');
}

/** Creates an investigation with `imageCount` images, ready to submit. */
export async function prepareDraft(user: TestUser, { imageCount = 1, ...fields } = {}) {
  const { id } = (await createInvestigation(user, fields).expect(200)).body;
  const imageIds = [];
  for (let index = 0; index < imageCount; index++) {
    imageIds.push((await uploadImage(user, id).expect(200)).body.id);
  }
  return { id, imageIds };
}

/** One at a time, because an account's simultaneous uploads are limited. */
export async function prepareDrafts(user: TestUser, draftCount: number, fields = {}) {
  const drafts = [];
  while (drafts.length < draftCount) drafts.push(await prepareDraft(user, fields));
  return drafts;
}

export function submitDraft(user: TestUser, { id, imageIds, mode }, runId = randomUUID()) {
  return user.api.post(`/investigations/${id}/submit`).send({ runId, imageIds, mode });
}

export async function getInvestigation(user: TestUser, investigationId: string) {
  return (await user.api.get(`/investigations/${investigationId}`).expect(200)).body;
}

/** Returns the investigation once its run has completed or failed. */
export async function waitForRun(user: TestUser, investigationId: string) {
  await expect
    .poll(async () => (await getInvestigation(user, investigationId)).status)
    .not.toBe('processing');
  return getInvestigation(user, investigationId);
}

export async function runInvestigation(user: TestUser, fields = {}) {
  const draft = await prepareDraft(user, fields);
  await submitDraft(user, draft).expect(200);
  return waitForRun(user, draft.id);
}

export function addObservation(user: TestUser, investigationId: string, fields = {}) {
  return user.api
    .post(`/investigations/${investigationId}/observations`)
    .send({ id: randomUUID(), text: 'Heavy for its size.', ...fields });
}

export function submitFollowUp(user: TestUser, investigationId: string, fields = {}) {
  return user.api
    .post(`/investigations/${investigationId}/followups`)
    .send({ id: randomUUID(), question: 'Could it be gneiss?', ...fields });
}

export function submitReassessment(user: TestUser, investigationId: string, id = randomUUID()) {
  return user.api.post(`/investigations/${investigationId}/reassessments`).send({ id });
}

/** Returns the investigation once no follow-up is pending. */
export async function waitForFollowUp(user: TestUser, investigationId: string) {
  await expect
    .poll(async () => (await getInvestigation(user, investigationId)).followUps)
    .not.toContainEqual(expect.objectContaining({ status: 'pending' }));
  return getInvestigation(user, investigationId);
}

export async function runFollowUp(user: TestUser, investigationId: string, fields = {}) {
  await submitFollowUp(user, investigationId, fields).expect(200);
  return waitForFollowUp(user, investigationId);
}
