import { beforeEach, expect, test } from 'vitest';
import {
  getInvestigation,
  prepareDraft,
  runInvestigation,
  submitDraft,
  submitFollowUp,
  waitForFollowUp,
  waitForRun,
} from '../support/investigations.js';
import { countJobs } from '../support/serverState.js';
import { installPausedModel, installStubModel } from '../support/stubModel.js';
import { startTestServer } from '../support/testServer.js';
import { getProfile, signInUser, type TestUser } from '../support/users.js';

const START_TIME = '2027-03-03T12:00:00Z';
const DEADLINE = '2027-03-03T12:02:00Z';
const TIMED_OUT = { status: 'failed', failureCode: 'timeout' };

let currentTime = START_TIME;
const server = await startTestServer({ getCurrentTime: () => new Date(currentTime) });

let user: TestUser;
beforeEach(async () => {
  currentTime = START_TIME;
  user = await signInUser(server, { creditCount: 2 });
});

async function startPausedRun() {
  const model = installPausedModel(server);
  const draft = await prepareDraft(user, { mode: 'deep' });
  await submitDraft(user, draft).expect(200);
  await model.waitForRequest();
  return { model, draft };
}

async function startPausedFollowUp() {
  const model = installPausedModel(server, 'follow_up_answer');
  const { id } = await runInvestigation(user, { mode: 'deep' });
  await submitFollowUp(user, id).expect(200);
  await model.waitForRequest();
  return { model, id };
}

test('a response just before 120 s completes the run', async () => {
  const { model, draft } = await startPausedRun();

  currentTime = '2027-03-03T12:01:59.999Z';
  await model.resumeModel();

  expect((await getInvestigation(user, draft.id)).status).toBe('complete');
});

test('a run whose job never returns fails at its deadline', async () => {
  const { draft } = await startPausedRun();

  currentTime = DEADLINE;

  expect(await waitForRun(user, draft.id)).toMatchObject({
    ...TIMED_OUT,
    pendingObservations: null,
  });
});

test('a response at the deadline is discarded and not charged', async () => {
  const { model, draft } = await startPausedRun();

  currentTime = DEADLINE;
  await model.resumeModel();

  expect(await getInvestigation(user, draft.id)).toMatchObject({ ...TIMED_OUT, result: null });
  expect((await getProfile(user)).creditBalance).toBe(2);
});

test('a late response leaves the result and charge of the Retry unchanged', async () => {
  const { model, draft } = await startPausedRun();
  currentTime = DEADLINE;
  await waitForRun(user, draft.id);
  installStubModel(server);
  await submitDraft(user, draft).expect(200);
  const investigation = await waitForRun(user, draft.id);

  await model.resumeModel();

  expect(await getInvestigation(user, draft.id)).toEqual({ ...investigation, status: 'complete' });
  expect((await getProfile(user)).creditBalance).toBe(1);
});

test('a late response does not end a Retry that is in progress', async () => {
  const { model, draft } = await startPausedRun();
  currentTime = DEADLINE;
  await waitForRun(user, draft.id);
  const retryModel = installPausedModel(server);
  await submitDraft(user, draft).expect(200);
  await retryModel.waitForRequest();

  const firstJobResumed = model.resumeModel();
  await expect.poll(() => countJobs(server)).toBe(1);

  expect((await getInvestigation(user, draft.id)).status).toBe('processing');
  await Promise.all([firstJobResumed, retryModel.resumeModel()]);
});

test('a follow-up whose job never returns fails at its deadline', async () => {
  const { id } = await startPausedFollowUp();

  currentTime = DEADLINE;

  expect((await waitForFollowUp(user, id)).followUps).toMatchObject([TIMED_OUT]);
});

test('an answer at the deadline is discarded and not counted', async () => {
  const { model, id } = await startPausedFollowUp();

  currentTime = DEADLINE;
  await model.resumeModel();

  expect(await waitForFollowUp(user, id)).toMatchObject({
    followUpCount: 0,
    followUps: [{ ...TIMED_OUT, answer: null }],
  });
});
