import supertest from 'supertest';
import { expect, test } from 'vitest';
import { ledgerEntrySchema } from '../../src/credits/schemas.js';
import { prepareDraft, runInvestigation, submitDraft } from '../support/investigations.js';
import { startTestServer } from '../support/testServer.js';
import { getProfile, signInUser } from '../support/users.js';
import { getLedger, getStatusAndCode, sendReceipt } from './support/store.js';

const server = await startTestServer();

function insertEmptyRefunds(user, entryCount: number) {
  return server.pool.query(
    `INSERT INTO credit_ledger (user_id, delta, reason)
     SELECT $1, 0, 'refund' FROM generate_series(1, $2)`,
    [user.id, entryCount],
  );
}

test('the packs hold 3, 10 and 30 credits', async () => {
  const user = await signInUser(server);

  const { body } = await user.api.get('/store/packs').expect(200);

  expect(body).toEqual([
    { id: 'credits_3', creditCount: 3 },
    { id: 'credits_10', creditCount: 10 },
    { id: 'credits_30', creditCount: 30 },
  ]);
});

test.each([
  ['get', '/store/packs'],
  ['get', '/store/history'],
  ['post', '/store/verify'],
])('%s %s needs a session', async (method, path) => {
  expect(getStatusAndCode(await supertest(server.url)[method](path))).toEqual([
    401,
    'unauthorized',
  ]);
});

test('a purchase adds its credits to the balance', async () => {
  const user = await signInUser(server, { creditCount: 2 });

  const { body } = await sendReceipt(user, { packId: 'credits_3' }).expect(200);

  expect(body).toEqual({ creditsAdded: 3, creditBalance: 5 });
  expect((await getProfile(user)).creditBalance).toBe(5);
});

test('a Deep run that was rejected for lack of credit is admitted after a purchase', async () => {
  const user = await signInUser(server);
  const draft = await prepareDraft(user, { mode: 'deep' });
  await submitDraft(user, draft).expect(402);

  await sendReceipt(user).expect(200);

  expect((await submitDraft(user, draft)).body.status).toBe('processing');
});

test('a repeated receipt gets 409 with the first response, although the balance has changed', async () => {
  const user = await signInUser(server);
  await sendReceipt(user, { packId: 'credits_3', receipt: 'repeated' }).expect(200);
  await sendReceipt(user, { packId: 'credits_10' }).expect(200);

  const { body } = await sendReceipt(user, { packId: 'credits_3', receipt: 'repeated' }).expect(
    409,
  );

  expect(body).toMatchObject({ code: 'duplicate_purchase', creditsAdded: 3, creditBalance: 3 });
  expect((await getProfile(user)).creditBalance).toBe(13);
});

test('the same receipt sent 20 times at once is credited once', async () => {
  const user = await signInUser(server);

  const responses = await Promise.all(
    Array.from({ length: 20 }, () => sendReceipt(user, { receipt: 'concurrent' })),
  );

  expect(responses.map(({ status }) => status).sort()).toEqual([200, ...Array(19).fill(409)]);
  expect(await getLedger(user)).toEqual([['purchase', 10]]);
});

test('different receipts sent at once each report the balance that they produced', async () => {
  const user = await signInUser(server);

  const responses = await Promise.all(Array.from({ length: 5 }, () => sendReceipt(user)));

  expect(responses.map(({ body }) => body.creditBalance).sort()).toEqual([10, 20, 30, 40, 50]);
});

test('a transaction that was credited to another account gets 403', async () => {
  await sendReceipt(await signInUser(server), { receipt: 'shared' }).expect(200);

  const response = await sendReceipt(await signInUser(server), { receipt: 'shared' });

  expect(getStatusAndCode(response)).toEqual([403, 'account_mismatch']);
});

test.each([
  ['an unknown platform', { platform: 'web' }],
  ['no packId', { packId: undefined }],
  ['an empty receipt', { receipt: ' ' }],
  ['a NUL character in its receipt', { receipt: 'a\0b' }],
  ['a receipt of 20,001 characters', { receipt: 'a'.repeat(20_001) }],
])('a request with %s gets 400', async (_description, fields) => {
  const response = await sendReceipt(await signInUser(server), fields);

  expect(getStatusAndCode(response)).toEqual([400, 'invalid_request']);
});

test('the history lists purchases and uses, newest first', async () => {
  const user = await signInUser(server);
  await sendReceipt(user, { receipt: 'history' }).expect(200);
  await runInvestigation(user, { mode: 'deep' });

  const { body } = await user.api.get('/store/history').expect(200);

  expect(ledgerEntrySchema.array().parse(body)).toMatchObject([
    { reason: 'deep_used', delta: -1, storeTransactionId: null },
    { reason: 'purchase', delta: 10, storeTransactionId: 'history' },
  ]);
});

test('the history omits the rows of other accounts', async () => {
  await signInUser(server, { creditCount: 3 });

  expect(await getLedger(await signInUser(server))).toEqual([]);
});

test.each([
  ['', 52],
  ['?page=1', 50],
  ['?page=2', 2],
  ['?page=3', 0],
])('/store/history%s returns %i of 52 entries', async (queryString, expectedCount) => {
  const user = await signInUser(server);
  await insertEmptyRefunds(user, 52);

  expect((await user.api.get(`/store/history${queryString}`)).body).toHaveLength(expectedCount);
});

test('the last page of the history ends with the oldest entry', async () => {
  const user = await signInUser(server, { creditCount: 3 });
  await insertEmptyRefunds(user, 50);

  expect((await user.api.get('/store/history?page=2')).body).toMatchObject([{ delta: 3 }]);
});

test.each(['0', '1.5', 'first', '1e30'])('history page "%s" is rejected', async (page) => {
  const user = await signInUser(server);

  const response = await user.api.get('/store/history').query({ page });

  expect(getStatusAndCode(response)).toEqual([400, 'invalid_request']);
});
