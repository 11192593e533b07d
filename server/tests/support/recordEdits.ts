import { prepareDraft } from './investigations.js';
import type { TestUser } from './users.js';

export function saveDraft(user: TestUser, { id, imageIds }) {
  return user.api.post(`/investigations/${id}/save`).send({ imageIds });
}

export async function createSavedRecord(user: TestUser, fields = {}) {
  const draft = await prepareDraft(user, { imageCount: 0, ...fields });
  return (await saveDraft(user, draft).expect(200)).body;
}

export function updateInvestigation(user: TestUser, investigationId: string, update: object) {
  return user.api.patch(`/investigations/${investigationId}`).send(update);
}

export function addTag(user: TestUser, investigationId: string, tag: string) {
  return user.api.post(`/investigations/${investigationId}/tags`).send({ tag });
}

export function buildFindingPath({ id, result }, stepIndex: number | string) {
  return `/investigations/${id}/results/${result.id}/findings/${stepIndex}`;
}

export function setFinding(user: TestUser, investigation, stepIndex: number, finding: object) {
  return user.api.put(buildFindingPath(investigation, stepIndex)).send(finding);
}

export function sendReport(user: TestUser, investigationId: string, reason = 'Wrong.') {
  return user.api.post(`/investigations/${investigationId}/reports`).send({ reason });
}
