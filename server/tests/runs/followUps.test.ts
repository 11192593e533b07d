import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test, vi } from 'vitest';
import {
  prepareDraft,
  runFollowUp,
  runInvestigation,
  submitFollowUp,
} from '../support/investigations.js';
import { installPausedModel, installStubModel } from '../support/stubModel.js';
import { startTestServer } from '../support/testServer.js';
import { getProfile, signInUser, type TestUser } from '../support/users.js';

const server = await startTestServer();

let user: TestUser;
let id: string;
let result;
beforeEach(async () => {
  user = await signInUser(server, { creditCount: 2 });
  ({ id, result } = await runInvestigation(user, { mode: 'deep' }));
});

async function runFollowUps(followUpCount: number) {
  for (let index = 0; index < followUpCount; index++) {
    await runFollowUp(user, id, { question: `Question ${index}?` });
  }
}

test('a new follow-up is pending', async () => {
  const { body } = await submitFollowUp(user, id);

  expect(body).toMatchObject({
    followUpCount: 0,
    followUps: [{ status: 'pending', answer: null }],
  });
});

test('an answer is stored beside the unchanged result', async () => {
  installStubModel(server, { follow_up_answer: [{ answer: 'No banding is visible.' }] });

  expect(await runFollowUp(user, id, { question: 'Gneiss?' })).toMatchObject({
    result,
    followUpCount: 1,
    followUps: [{ question: 'Gneiss?', answer: 'No banding is visible.', status: 'answered' }],
  });
});

test('a follow-up is free', async () => {
  await runFollowUp(user, id);

  expect(await getProfile(user)).toMatchObject({ creditBalance: 1, quickScansRemaining: 5 });
});

test('the sixth follow-up is rejected', async () => {
  await runFollowUps(5);

  expect(await submitFollowUp(user, id)).toMatchObject({
    status: 409,
    body: { code: 'follow_up_limit' },
  });
});

test('repeating the fifth follow-up is not rejected', async () => {
  await runFollowUps(4);
  const followUp = { id: randomUUID() };
  await runFollowUp(user, id, followUp);

  expect(await submitFollowUp(user, id, followUp)).toMatchObject({
    status: 200,
    body: { followUpCount: 5 },
  });
});

test('of three simultaneous follow-ups, one is accepted', async () => {
  installPausedModel(server, 'follow_up_answer');

  const responses = await Promise.all(Array.from({ length: 3 }, () => submitFollowUp(user, id)));

  const rejections = responses.filter(({ status }) => status === 409);
  expect(rejections.map(({ body }) => body.code)).toEqual([
    'follow_up_pending',
    'follow_up_pending',
  ]);
});

test('a failed follow-up keeps its question and does not count toward five', async () => {
  installStubModel(server, { follow_up_answer: ['not JSON', 'not JSON'] });
  await runFollowUps(5);

  const { followUps, followUpCount } = await runFollowUp(user, id);

  expect(followUps[0]).toMatchObject({
    question: 'Question 0?',
    status: 'failed',
    failureCode: 'invalid_output',
  });
  expect(followUpCount).toBe(5);
});

test('asking a failed question again replaces the failed follow-up', async () => {
  installStubModel(server, { follow_up_answer: ['not JSON', 'not JSON'] });
  await runFollowUp(user, id, { question: 'Gneiss?' });

  const { followUps } = await runFollowUp(user, id, { question: 'Gneiss?' });

  expect(followUps).toMatchObject([{ question: 'Gneiss?', status: 'answered' }]);
});

test.each(['It would sell for $400.', 'It is safe to handle.'])(
  'the answer "%s" is requested again',
  async (answer) => {
    installStubModel(server, {
      follow_up_answer: [{ answer }, { answer: 'A photo cannot tell.' }],
    });

    const { followUps } = await runFollowUp(user, id);

    expect(followUps[0].answer).toBe('A photo cannot tell.');
  },
);

test.each([
  ['a Quick Scan', () => runInvestigation(user)],
  ['an unsubmitted Deep draft', () => prepareDraft(user, { mode: 'deep' })],
])('%s takes no follow-up', async (_description, prepareInvestigation) => {
  const response = await submitFollowUp(user, (await prepareInvestigation()).id);

  expect(response).toMatchObject({ status: 409, body: { code: 'follow_up_unavailable' } });
});

test('deleting the investigation during a follow-up ends its job without an error', async () => {
  const logError = vi.spyOn(server.dependencies.logger, 'error');
  const model = installPausedModel(server, 'follow_up_answer');
  await submitFollowUp(user, id).expect(200);
  await model.waitForRequest();

  await user.api.delete(`/investigations/${id}`).expect(204);
  await model.resumeModel();

  expect(logError).not.toHaveBeenCalled();
});
