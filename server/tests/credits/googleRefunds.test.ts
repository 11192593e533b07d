import { expect, test } from 'vitest';
import { syncGoogleRefunds } from '../../src/credits/storeNotifications.js';
import { createStoreVerifier } from '../../src/credits/stores/storeVerifier.js';
import { enqueueJob } from '../../src/jobQueue.js';
import { startTestServer } from '../support/testServer.js';
import { getProfile, signInUser } from '../support/users.js';
import { sendPurchaseToken, startGooglePlayMock } from './support/googlePlayMock.js';
import { getLedger, getStatusAndCode } from './support/store.js';

const googlePlay = await startGooglePlayMock();
const server = await startTestServer({
  purchaseVerifier: createStoreVerifier({ google: googlePlay.config }),
});

async function buyPack(user, fields = {}) {
  const token = googlePlay.addPurchase(user, fields);
  await sendPurchaseToken(user, token).expect(200);
  return token;
}

test('the worker schedules the refund job', async () => {
  const statement = 'SELECT identifier FROM graphile_worker._private_known_crontabs';

  await expect
    .poll(async () => (await server.pool.query(statement)).rows)
    .toEqual([{ identifier: 'sync_google_refunds' }]);
});

test('the refund job debits the whole quantity of a voided purchase', async () => {
  const user = await signInUser(server, { creditCount: 1 });
  googlePlay.voidPurchase(await buyPack(user, { quantity: 2 }));

  await enqueueJob(server.pool, 'sync_google_refunds', {});

  await expect.poll(async () => (await getProfile(user)).creditBalance).toBe(1);
});

test('five voided purchases on three pages are all debited', async () => {
  const user = await signInUser(server, { creditCount: 1 });
  for (let index = 0; index < 5; index++) googlePlay.voidPurchase(await buyPack(user));

  await syncGoogleRefunds(server.dependencies);

  expect((await getProfile(user)).creditBalance).toBe(1);
});

test('a voided purchase that is read again adds no second row', async () => {
  const user = await signInUser(server);
  googlePlay.voidPurchase(await buyPack(user));
  await syncGoogleRefunds(server.dependencies);

  await syncGoogleRefunds(server.dependencies);

  expect(await getLedger(user)).toEqual([
    ['purchase', 10],
    ['refund', -10],
  ]);
});

test('a purchase that was voided before verification is not credited', async () => {
  const user = await signInUser(server);
  const token = googlePlay.addPurchase(user);
  googlePlay.voidPurchase(token);
  await syncGoogleRefunds(server.dependencies);

  expect(getStatusAndCode(await sendPurchaseToken(user, token))).toEqual([
    422,
    'purchase_refunded',
  ]);
});

test("a deleted account's voided purchase does not block the next one", async () => {
  const [deletedUser, user] = [await signInUser(server), await signInUser(server)];
  googlePlay.voidPurchase(await buyPack(deletedUser));
  googlePlay.voidPurchase(await buyPack(user));
  await deletedUser.api.delete('/account').expect(200);

  await syncGoogleRefunds(server.dependencies);

  expect((await getProfile(user)).creditBalance).toBe(0);
});

test('a response without voidedPurchases lists no refunds', async () => {
  expect(await server.dependencies.purchaseVerifier.listGoogleRefunds()).toEqual([]);
});

test('a server without Google Play lists no refunds', async () => {
  expect(await createStoreVerifier({}).listGoogleRefunds()).toEqual([]);
});

test('a failed read rejects, so that the job is retried', async () => {
  googlePlay.failNextRequest('listVoided', 503);

  await expect(syncGoogleRefunds(server.dependencies)).rejects.toThrow(
    'request failed (503 backendError)',
  );
});
