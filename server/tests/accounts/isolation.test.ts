import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test } from 'vitest';
import {
  addObservation,
  createInvestigation,
  getInvestigation,
  prepareDraft,
  runInvestigation,
  submitDraft,
  submitFollowUp,
  submitReassessment,
  uploadImage,
} from '../support/investigations.js';
import {
  addTag,
  buildFindingPath,
  saveDraft,
  sendReport,
  setFinding,
} from '../support/recordEdits.js';
import { startTestServer } from '../support/testServer.js';
import { signInUser, type TestUser } from '../support/users.js';

const server = await startTestServer();
const observationId = randomUUID();

let owner: TestUser;
let otherUser: TestUser;
let id: string;
let url: string;
let images;
let investigation;
beforeEach(async () => {
  owner = await signInUser(server, { creditCount: 1 });
  otherUser = await signInUser(server, { creditCount: 1 });
  ({ id, images } = await runInvestigation(owner, { mode: 'deep' }));
  investigation = (await addObservation(owner, id, { id: observationId })).body;
  url = `/investigations/${id}`;
});

const requestsByOperationId = {
  createInvestigation: () => createInvestigation(otherUser, { id }),
  getInvestigation: () => otherUser.api.get(url),
  updateInvestigation: () => otherUser.api.patch(url).send({ title: 'Changed' }),
  saveInvestigation: () => saveDraft(otherUser, { id, imageIds: [] }),
  addTag: () => addTag(otherUser, id, 'scree'),
  removeTag: () => otherUser.api.delete(`${url}/tags?tag=scree`),
  setFinding: () => setFinding(otherUser, investigation, 0, { kind: 'unclear' }),
  deleteFinding: () => otherUser.api.delete(buildFindingPath(investigation, 0)),
  deleteInvestigation: () => otherUser.api.delete(url),
  uploadImage: () => uploadImage(otherUser, id, { id: images[0].id }),
  submitInvestigation: () => submitDraft(otherUser, { id, imageIds: [images[0].id] }),
  createFollowUp: () => submitFollowUp(otherUser, id),
  createReassessment: () => submitReassessment(otherUser, id),
  createReport: () => sendReport(otherUser, id),
  createObservation: () => addObservation(otherUser, id),
  updateObservation: () =>
    otherUser.api.patch(`${url}/observations/${observationId}`).send({ text: 'Changed' }),
  deleteObservation: () => otherUser.api.delete(`${url}/observations/${observationId}`),
  getImage: () => otherUser.api.get(`/images/${images[0].storageKey}`),
};

test.each(Object.entries(requestsByOperationId))(
  '%s gives 404 for another user’s record and changes nothing',
  async (_operationId, sendRequest) => {
    const response = await sendRequest().expect(404);

    expect(response.body.message).toMatch(/^(Investigation|Image) /);
    expect(await getInvestigation(owner, id)).toEqual(investigation);
  },
);

test('another user’s thumbnail gives 404', async () => {
  const response = await otherUser.api.get(`/images/${images[0].storageKey}?size=thumbnail`);

  expect(response.status).toBe(404);
});

test('the batch omits another user’s record', async () => {
  expect((await otherUser.api.get(`/investigations?ids=${id}`)).body).toEqual([]);
});

test('the version list omits another user’s record', async () => {
  expect((await otherUser.api.get('/investigations/versions')).body).toEqual([]);
});

test('a create or submit leaves another user’s draft unchanged', async () => {
  const draft = await prepareDraft(owner);
  const storedDraft = await getInvestigation(owner, draft.id);

  await createInvestigation(otherUser, { id: draft.id, title: 'Changed' }).expect(404);
  await submitDraft(otherUser, draft).expect(404);

  expect(await getInvestigation(owner, draft.id)).toEqual(storedDraft);
});

test('a submit cannot list another user’s image', async () => {
  const draft = await prepareDraft(otherUser);

  const response = await submitDraft(otherUser, { id: draft.id, imageIds: [images[0].id] });

  expect(response).toMatchObject({ status: 409, body: { code: 'images_missing' } });
});

test('another user’s observation cannot be reached through one’s own investigation', async () => {
  const draft = await prepareDraft(otherUser);
  const observationUrl = `/investigations/${draft.id}/observations/${observationId}`;

  await otherUser.api.patch(observationUrl).send({ text: 'Changed' });
  await otherUser.api.delete(observationUrl);

  expect(await getInvestigation(owner, id)).toEqual(investigation);
});
