import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test } from 'vitest';
import { sendReceipt } from '../credits/support/store.js';
import { requestSession } from '../support/identityProviderMock.js';
import {
  prepareDraft,
  runInvestigation,
  submitDraft,
  submitFollowUp,
  uploadImage,
  waitForRun,
} from '../support/investigations.js';
import { installStubModel } from '../support/stubModel.js';
import { startTestServer } from '../support/testServer.js';
import { signInUser } from '../support/users.js';

const RATE_LIMITED = { status: 429, body: { code: 'rate_limited' } };

const server = await startTestServer();

beforeEach(() => server.pool.query('DELETE FROM rate_limits'));

/** Overwrites the counters that earlier requests of this test created. */
function setRequestCount(limitName: string, requestCount: number) {
  return server.pool.query('UPDATE rate_limits SET points = $2 WHERE starts_with(key, $1)', [
    limitName,
    requestCount,
  ]);
}

/** Returns a user with one complete Deep investigation and `useCount` model uses in this hour. */
async function prepareModelUses(useCount: number) {
  const user = await signInUser(server, { creditCount: 1 });
  const investigation = await runInvestigation(user, { mode: 'deep' });
  await setRequestCount('model_use', useCount);
  return { user, investigation };
}

test('a failed run counts as the 60th model use, and the 61st is rejected', async () => {
  const { user } = await prepareModelUses(59);
  installStubModel(server, { evidence_observations: [{ isGeological: false }] });
  await runInvestigation(user);

  expect(await submitDraft(user, await prepareDraft(user))).toMatchObject(RATE_LIMITED);
});

test('follow-ups share the limit with runs', async () => {
  const { user, investigation } = await prepareModelUses(60);

  expect(await submitFollowUp(user, investigation.id)).toMatchObject(RATE_LIMITED);
});

test('Retry-After gives the seconds left in the hour', async () => {
  const { user, investigation } = await prepareModelUses(60);

  const response = await submitFollowUp(user, investigation.id);

  expect(Number(response.headers['retry-after'])).toBeGreaterThan(3500);
  expect(Number(response.headers['retry-after'])).toBeLessThanOrEqual(3600);
});

test('the model can be used again after the hour', async () => {
  const { user } = await prepareModelUses(60);

  await server.pool.query('UPDATE rate_limits SET expire = expire - 3600001');

  expect((await runInvestigation(user)).status).toBe('complete');
});

test('one user’s limit does not affect another', async () => {
  await prepareModelUses(60);

  expect((await runInvestigation(await signInUser(server))).status).toBe('complete');
});

test('a rejected submit is not a model use', async () => {
  const { user } = await prepareModelUses(59);
  await submitDraft(user, await prepareDraft(user, { mode: 'deep' })).expect(402);

  expect((await runInvestigation(user)).status).toBe('complete');
});

test('a repeated submit is not a model use', async () => {
  const { user } = await prepareModelUses(59);
  const draft = await prepareDraft(user);
  const runId = randomUUID();
  await submitDraft(user, draft, runId).expect(200);
  await waitForRun(user, draft.id);

  expect((await submitDraft(user, draft, runId)).status).toBe(200);
});

test('one address can sign in 2,000 times an hour', async () => {
  await signInUser(server);
  await setRequestCount('sign_in', 1999);
  await signInUser(server);

  const response = await requestSession(server, { provider: 'apple', identityToken: 'user:late' });

  expect(response).toMatchObject(RATE_LIMITED);
});

test('a user can upload 1,000 images an hour', async () => {
  const user = await signInUser(server);
  const { id } = await prepareDraft(user);
  await setRequestCount('upload', 999);
  await uploadImage(user, id).expect(200);

  expect(await uploadImage(user, id)).toMatchObject(RATE_LIMITED);
});

test('a user can send 600 receipts an hour', async () => {
  const user = await signInUser(server);
  await sendReceipt(user).expect(200);
  await setRequestCount('purchase_verification', 599);
  await sendReceipt(user).expect(200);

  expect(await sendReceipt(user)).toMatchObject(RATE_LIMITED);
});
