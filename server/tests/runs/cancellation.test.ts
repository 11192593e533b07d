import { beforeEach, describe, expect, test } from 'vitest';
import { createChatCompletionsModel } from '../../src/model/chatCompletionsModel.js';
import {
  respondWithChoice,
  respondWithOutput,
  respondWithStatus,
  startChatCompletionsMock,
} from '../support/chatCompletionsMock.js';
import {
  prepareDraft,
  runFollowUp,
  runInvestigation,
  submitDraft,
  submitFollowUp,
  submitReassessment,
} from '../support/investigations.js';
import { waitForEmptyJobQueue } from '../support/serverState.js';
import { startTestServer } from '../support/testServer.js';
import { getProfile, signInUser, withdrawConsent, type TestUser } from '../support/users.js';

const mock = await startChatCompletionsMock();
const server = await startTestServer({ visionModel: createChatCompletionsModel(mock.modelConfig) });

let user: TestUser;
beforeEach(async () => {
  user = await signInUser(server, { creditCount: 1 });
});

/** Runs `cancelRun` while the model holds the next request. */
function cancelDuringRequest(cancelRun, sendResponse = respondWithOutput()) {
  mock.enqueueResponses(async (...parameters) => {
    await cancelRun();
    sendResponse(...parameters);
  });
}

describe.each([
  ['the record is deleted', (id) => user.api.delete(`/investigations/${id}`).expect(204)],
  ['the account is deleted', () => user.api.delete('/account').expect(200)],
  ['consent is withdrawn', () => withdrawConsent(user)],
])('once %s', (_description, cancelRun) => {
  test.each([
    ['interpretation request', respondWithOutput()],
    ['retry of a 503', respondWithStatus(503)],
    ['retry of invalid output', respondWithChoice({ message: { content: 'Granite.' } })],
  ])('a run sends no %s', async (_name, sendResponse) => {
    const draft = await prepareDraft(user);
    cancelDuringRequest(() => cancelRun(draft.id), sendResponse);

    await submitDraft(user, draft).expect(200);
    await waitForEmptyJobQueue(server);

    expect(mock.requests).toHaveLength(1);
  });

  test.each([
    ['a follow-up', submitFollowUp],
    ['a reassessment', submitReassessment],
  ])('%s sends no retry', async (_name, sendRequest) => {
    const { id } = await runInvestigation(user, { mode: 'deep' });
    cancelDuringRequest(() => cancelRun(id), respondWithStatus(503));

    await sendRequest(user, id).expect(200);
    await waitForEmptyJobQueue(server);

    expect(mock.requests).toHaveLength(3);
  });
});

test.each([
  ['observation', []],
  ['interpretation', [respondWithOutput()]],
])('a withdrawal during the %s fails the run uncharged', async (_stage, earlierResponses) => {
  mock.enqueueResponses(...earlierResponses);
  cancelDuringRequest(() => withdrawConsent(user));

  const investigation = await runInvestigation(user, { mode: 'deep' });

  expect(investigation).toMatchObject({ failureCode: 'consent_withdrawn', result: null });
  expect((await getProfile(user)).creditBalance).toBe(1);
});

test('a withdrawal during a follow-up fails it uncounted', async () => {
  const { id } = await runInvestigation(user, { mode: 'deep' });
  cancelDuringRequest(() => withdrawConsent(user));

  expect(await runFollowUp(user, id)).toMatchObject({
    followUpCount: 0,
    followUps: [{ failureCode: 'consent_withdrawn' }],
  });
});
