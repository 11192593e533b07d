import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test } from 'vitest';
import {
  addObservation,
  createInvestigation,
  getInvestigation,
  prepareDraft,
  runFollowUp,
  runInvestigation,
  submitDraft,
  submitFollowUp,
  uploadImage,
  waitForFollowUp,
  waitForRun,
} from '../support/investigations.js';
import { waitForEmptyJobQueue } from '../support/serverState.js';
import { installStubModel } from '../support/stubModel.js';
import { startTestServer } from '../support/testServer.js';
import { getProfile, signInUser, type TestUser } from '../support/users.js';

const server = await startTestServer();

let user: TestUser;
beforeEach(async () => {
  user = await signInUser(server, { creditCount: 3 });
});

function repeatSimultaneously(sendRequest) {
  return Promise.all(Array.from({ length: 5 }, () => sendRequest().expect(200)));
}

test('a repeated create changes nothing', async () => {
  const id = randomUUID();

  await repeatSimultaneously(() => createInvestigation(user, { id }));

  expect((await getInvestigation(user, id)).version).toBe(1);
});

test('a create after the submit changes nothing', async () => {
  const investigation = await runInvestigation(user);

  const { body } = await createInvestigation(user, { id: investigation.id, title: 'Changed' });

  expect(body).toEqual(investigation);
});

test('a repeated upload stores one image', async () => {
  const { id } = await prepareDraft(user, { imageCount: 0 });
  const imageId = randomUUID();

  await repeatSimultaneously(() => uploadImage(user, id, { id: imageId }));

  expect(await getInvestigation(user, id)).toMatchObject({ version: 2, images: [{ id: imageId }] });
});

test.each([
  ['one runId', randomUUID()],
  ['different runIds', undefined],
])('simultaneous submits with %s run and charge once', async (_description, runId) => {
  const model = installStubModel(server);
  const draft = await prepareDraft(user, { mode: 'deep' });

  await repeatSimultaneously(() => submitDraft(user, draft, runId));
  await waitForEmptyJobQueue(server);

  expect(model.requests).toHaveLength(2);
  expect((await getProfile(user)).creditBalance).toBe(2);
});

test('a new runId on a complete investigation changes nothing', async () => {
  const draft = await prepareDraft(user);
  await submitDraft(user, draft).expect(200);
  const investigation = await waitForRun(user, draft.id);

  expect((await submitDraft(user, draft)).body).toEqual(investigation);
});

test('the runId of an earlier failed run starts nothing', async () => {
  installStubModel(server, {
    evidence_observations: [{ isGeological: false }, { isGeological: false }],
  });
  const draft = await prepareDraft(user);
  const firstRunId = randomUUID();
  await submitDraft(user, draft, firstRunId).expect(200);
  await waitForRun(user, draft.id);
  await submitDraft(user, draft).expect(200);
  const investigation = await waitForRun(user, draft.id);

  expect((await submitDraft(user, draft, firstRunId)).body).toEqual(investigation);
});

test('a repeated observation does not undo a later edit', async () => {
  const { id } = await runInvestigation(user);
  const observation = { id: randomUUID(), text: 'First text.' };
  await addObservation(user, id, observation).expect(200);
  const { body: investigation } = await user.api
    .patch(`/investigations/${id}/observations/${observation.id}`)
    .send({ text: 'Edited text.' });

  expect((await addObservation(user, id, observation)).body).toEqual(investigation);
});

test('a repeated observation does not undo its deletion', async () => {
  const { id } = await runInvestigation(user);
  const observation = { id: randomUUID() };
  await addObservation(user, id, observation).expect(200);
  await user.api.delete(`/investigations/${id}/observations/${observation.id}`).expect(200);

  expect((await addObservation(user, id, observation)).body.userObservations).toEqual([]);
});

test('a repeated follow-up is answered once', async () => {
  const { id } = await runInvestigation(user, { mode: 'deep' });
  const model = installStubModel(server);
  const followUpId = randomUUID();

  await repeatSimultaneously(() => submitFollowUp(user, id, { id: followUpId }));

  expect((await waitForFollowUp(user, id)).followUps).toMatchObject([{ status: 'answered' }]);
  expect(model.requests).toHaveLength(1);
});

test('repeating a failed follow-up changes nothing', async () => {
  installStubModel(server, { follow_up_answer: ['not JSON', 'not JSON'] });
  const { id } = await runInvestigation(user, { mode: 'deep' });
  const followUp = { id: randomUUID() };
  const investigation = await runFollowUp(user, id, followUp);

  expect((await submitFollowUp(user, id, followUp)).body).toEqual(investigation);
});

test('repeating a failed follow-up that was asked again changes nothing', async () => {
  installStubModel(server, { follow_up_answer: ['not JSON', 'not JSON'] });
  const { id } = await runInvestigation(user, { mode: 'deep' });
  const failedFollowUp = { id: randomUUID(), question: 'Gneiss?' };
  await runFollowUp(user, id, failedFollowUp);
  const investigation = await runFollowUp(user, id, { question: 'Gneiss?' });

  expect((await submitFollowUp(user, id, failedFollowUp)).body).toEqual(investigation);
});

test('a repeated rename changes nothing', async () => {
  const url = `/investigations/${(await runInvestigation(user)).id}`;
  const { body: investigation } = await user.api.patch(url).send({ title: 'Stop 2' });

  expect((await user.api.patch(url).send({ title: 'Stop 2' })).body).toEqual(investigation);
});
