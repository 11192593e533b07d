import { createHash, randomUUID } from 'node:crypto';
import { beforeEach, expect, test } from 'vitest';
import { deleteExpiredRows } from '../../src/jobs/maintenance.js';
import { ModelError, TransientModelError } from '../../src/model/visionModel.js';
import {
  prepareDraft,
  runFollowUp,
  runInvestigation,
  submitDraft,
} from '../support/investigations.js';
import { setServerTime, waitForEmptyJobQueue } from '../support/serverState.js';
import { installModel, installPausedModel, installStubModel } from '../support/stubModel.js';
import { startTestServer } from '../support/testServer.js';
import { signInUser, withdrawConsent, type TestUser } from '../support/users.js';

const START_TIME = '2027-03-03T12:00:00Z';
const LIMIT_REACHED = { status: 429, body: { code: 'uncharged_run_limit' } };

const server = await startTestServer({ getCurrentTime: () => new Date(START_TIME) });

let name: string;
let subjectHash: Buffer;
let user: TestUser;

// Each test starts one uncharged use below the limit of 20.
beforeEach(async () => {
  await waitForEmptyJobQueue(server);
  name = randomUUID();
  subjectHash = createHash('sha256').update(`apple:user:${name}`).digest();
  user = await signInUser(server, { name, creditCount: 1 });
  await server.pool.query(
    `INSERT INTO model_uses (auth_subject_hash, status, deadline_at)
     SELECT $1, 'uncharged', '2027-03-03T11:00:00Z' FROM generate_series(1, 19)`,
    [subjectHash],
  );
});

async function submitNewDraft(sender = user) {
  return submitDraft(sender, await prepareDraft(sender));
}

function runUnusablePhoto() {
  installStubModel(server, { evidence_observations: [{ isGeological: false }] });
  return runInvestigation(user);
}

/** Calls `interruptRun` once the run has published its observations. */
async function runUntilInterrupted(interruptRun) {
  const model = installPausedModel(server);
  const { body } = await submitNewDraft();
  await model.waitForRequest();
  await interruptRun(body.id);
  await model.resumeModel();
}

function runWithModel(generateOutput) {
  installModel(server, { generateOutput });
  return runInvestigation(user);
}

async function listStoredUses() {
  const query = 'SELECT * FROM model_uses WHERE auth_subject_hash = $1 ORDER BY id';
  return (await server.pool.query(query, [subjectHash])).rows;
}

test.each([
  ['an unusable photo', runUnusablePhoto],
  [
    'a record deleted after its observations',
    () => runUntilInterrupted((id) => user.api.delete(`/investigations/${id}`)),
  ],
  [
    'a follow-up with invalid output',
    async () => {
      installStubModel(server, { follow_up_answer: ['not JSON', 'not JSON'] });
      await runFollowUp(user, (await runInvestigation(user, { mode: 'deep' })).id);
    },
  ],
])('%s counts toward the limit', async (_description, useModel) => {
  await useModel();

  expect(await submitNewDraft()).toMatchObject(LIMIT_REACHED);
});

test.each([
  ['consent is withdrawn', () => withdrawConsent(user)],
  ['the account is deleted', () => user.api.delete('/account')],
])('a run during which %s still counts after a new sign-in', async (_description, interruptRun) => {
  await runUntilInterrupted(interruptRun);

  expect(await submitNewDraft(await signInUser(server, { name }))).toMatchObject(LIMIT_REACHED);
});

test.each([
  ['a charged run', () => runInvestigation(user)],
  [
    'an answered follow-up',
    async () => runFollowUp(user, (await runInvestigation(user, { mode: 'deep' })).id),
  ],
  [
    'a model outage',
    () => runWithModel(() => Promise.reject(new ModelError('model_unavailable', 'HTTP 401'))),
  ],
  ['a timeout', () => runUntilInterrupted(() => setServerTime(server, '2027-03-03T12:02:00Z'))],
  [
    'a withdrawal during a model outage',
    () =>
      runWithModel(async () => {
        await withdrawConsent(user);
        throw new TransientModelError('HTTP 503', 503);
      }),
  ],
])('%s does not count toward the limit', async (_description, useModel) => {
  await useModel();

  expect(await listStoredUses()).toHaveLength(19);
});

test('a run in progress reserves the last uncharged use', async () => {
  installPausedModel(server);
  await submitNewDraft();

  expect((await submitNewDraft()).body.code).toBe('model_busy');
});

test('Retry-After gives the seconds until the oldest use is 24 hours old', async () => {
  await runUnusablePhoto();

  expect((await submitNewDraft()).headers['retry-after']).toBe('82800');
});

test('a use stops counting after 24 hours', async () => {
  await runUnusablePhoto();

  setServerTime(server, '2027-03-04T11:00:00Z');

  expect((await submitNewDraft()).status).toBe(200);
});

test("one account's limit does not affect another", async () => {
  await runUnusablePhoto();

  expect((await submitNewDraft(await signInUser(server))).status).toBe(200);
});

test('an uncharged use keeps only the subject hash and its time', async () => {
  await runUnusablePhoto();

  expect((await listStoredUses()).at(-1)).toEqual({
    id: expect.any(String),
    auth_subject_hash: subjectHash,
    status: 'uncharged',
    investigation_id: null,
    request_id: null,
    deadline_at: new Date('2027-03-03T12:02:00Z'),
  });
});

test('retention deletes only the uses that are 24 hours old', async () => {
  await runUnusablePhoto();

  await deleteExpiredRows(server.pool, new Date('2027-03-04T11:00:00Z'));

  expect(await listStoredUses()).toHaveLength(1);
});
