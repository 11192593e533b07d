import { randomUUID } from 'node:crypto';
import { expect, onTestFinished, test, vi } from 'vitest';
import { readServerConfig } from '../../src/config.js';
import { runTransaction } from '../../src/database/pool.js';
import { lockInvestigation } from '../../src/investigations/queries.js';
import {
  prepareDraft,
  runInvestigation,
  submitDraft,
  submitFollowUp,
  submitReassessment,
  waitForRun,
} from '../support/investigations.js';
import { listImageFiles, setServerTime, waitForEmptyJobQueue } from '../support/serverState.js';
import { installPausedModel } from '../support/stubModel.js';
import { startTestServer } from '../support/testServer.js';
import { signInUser } from '../support/users.js';

const MODEL_BUSY = { status: 503, headers: { 'retry-after': '5' }, body: { code: 'model_busy' } };

const server = await startTestServer({
  config: readServerConfig({ PORT: '0', WORKER_CONCURRENCY: '2' }),
});

/** Returns a new account's draft, and a function that submits it with a constant runId. */
async function prepareSubmission() {
  const user = await signInUser(server);
  const draft = await prepareDraft(user);
  const runId = randomUUID();
  return { user, draft, sendSubmit: () => submitDraft(user, draft, runId) };
}

function prepareSubmissions(length: number) {
  return Promise.all(Array.from({ length }, prepareSubmission));
}

async function submitRuns(runCount: number) {
  const submissions = await prepareSubmissions(runCount);
  for (const { sendSubmit } of submissions) await sendSubmit().expect(200);
  return submissions;
}

async function occupyWorkers() {
  const model = installPausedModel(server);
  await submitRuns(2);
  await expect.poll(() => model.listPrompts('evidence_interpretation')).toHaveLength(2);
  return model;
}

test('of 10 simultaneous submits, only WORKER_CONCURRENCY wait for a worker', async () => {
  await occupyWorkers();
  const submissions = await prepareSubmissions(10);

  const responses = await Promise.all(submissions.map(({ sendSubmit }) => sendSubmit()));

  expect(responses.filter(({ ok }) => !ok)).toMatchObject(Array(8).fill(MODEL_BUSY));
});

test('a repeated runId is answered while the queue is full', async () => {
  await occupyWorkers();
  const [{ sendSubmit }] = await submitRuns(2);

  expect(await sendSubmit()).toMatchObject({ status: 200, body: { status: 'processing' } });
});

test('a runId that got model_busy starts a run once the queue is empty', async () => {
  const model = await occupyWorkers();
  await submitRuns(2);
  const { user, draft, sendSubmit } = await prepareSubmission();
  await sendSubmit().expect(503);
  await model.resumeModel();

  await sendSubmit().expect(200);

  expect((await waitForRun(user, draft.id)).status).toBe('complete');
});

test.each([
  ['a follow-up', submitFollowUp],
  ['a reassessment', submitReassessment],
])('%s gets model_busy while the queue is full', async (_name, sendRequest) => {
  const user = await signInUser(server, { creditCount: 1 });
  const { id } = await runInvestigation(user, { mode: 'deep' });
  await occupyWorkers();
  await submitRuns(2);

  expect(await sendRequest(user, id)).toMatchObject(MODEL_BUSY);
});

test('runs past their deadline do not fill the queue', async () => {
  await occupyWorkers();
  await submitRuns(2);
  const { sendSubmit } = await prepareSubmission();

  setServerTime(server, Date.now() + 120_000);

  expect((await sendSubmit()).status).toBe(200);
});

test('one account gets at most half the workers', async () => {
  installPausedModel(server);
  const [{ user }] = await submitRuns(1);

  expect(await submitDraft(user, await prepareDraft(user))).toMatchObject(MODEL_BUSY);
});

test("a deleted record's request counts against its account until it returns", async () => {
  const model = installPausedModel(server);
  const [{ user, draft }] = await submitRuns(1);
  await model.waitForRequest();

  await user.api.delete(`/investigations/${draft.id}`).expect(204);

  expect(await submitDraft(user, await prepareDraft(user))).toMatchObject(MODEL_BUSY);
});

test.each([
  ['submits', ({ sendSubmit }) => sendSubmit()],
  ['edits', ({ user, draft }) => user.api.patch(`/investigations/${draft.id}`).send({ note: 'A' })],
])(
  '%s that wait for one row lock leave connections for other accounts',
  async (_name, sendRequest) => {
    const submission = await prepareSubmission();
    let responses;

    const otherRun = await runTransaction(server.pool, async (transaction) => {
      await lockInvestigation(transaction, submission.user.id, submission.draft.id);
      responses = Promise.all(Array.from({ length: 20 }, () => sendRequest(submission)));
      return runInvestigation(await signInUser(server));
    });
    await responses;
    await waitForEmptyJobQueue(server);

    expect(otherRun.status).toBe('complete');
  },
);

test('a run completes while image deletions occupy every background worker', async () => {
  let resumeDeletions;
  const resumption = new Promise((resolve) => (resumeDeletions = resolve));
  onTestFinished(() => resumeDeletions());
  const deleteImage = vi.fn(() => resumption);
  server.dependencies.imageStore = { ...server.dependencies.imageStore, deleteImage };
  await server.pool.query(
    `SELECT graphile_worker.add_job('delete_image', json_build_object('storageKey', $1::text))
     FROM generate_series(1, 20)`,
    [`${randomUUID()}.jpg`],
  );
  await expect.poll(() => deleteImage).toHaveBeenCalledTimes(4);

  expect((await runInvestigation(await signInUser(server))).status).toBe('complete');
});

test('an image is deleted while runs occupy every model worker', async () => {
  const user = await signInUser(server);
  const { id, images } = await runInvestigation(user);
  await occupyWorkers();

  await user.api.delete(`/investigations/${id}`).expect(204);

  await expect.poll(() => listImageFiles(server, images[0].storageKey)).toEqual([]);
});
