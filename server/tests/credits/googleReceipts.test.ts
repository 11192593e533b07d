import { afterEach, expect, test } from 'vitest';
import { createStoreVerifier } from '../../src/credits/stores/storeVerifier.js';
import { waitForEmptyJobQueue } from '../support/serverState.js';
import { startTestServer } from '../support/testServer.js';
import { signInUser } from '../support/users.js';
import { sendPurchaseToken, startGooglePlayMock } from './support/googlePlayMock.js';
import { getLedger, getStatusAndCode, sendReceipt } from './support/store.js';

const googlePlay = await startGooglePlayMock();
const purchaseVerifier = createStoreVerifier({ google: googlePlay.config });
const server = await startTestServer({ purchaseVerifier });

// A consume job left over from one test would receive the failure injected for the next.
afterEach(() => waitForEmptyJobQueue(server));

async function preparePurchase(fields = {}) {
  const user = await signInUser(server);
  return { user, token: googlePlay.addPurchase(user, fields) };
}

test.each([
  ['no quantity', {}, 10],
  ['a quantity above 1', { quantity: 4 }, 40],
  ['a productId that differs from packId', { productId: 'credits_3' }, 3],
  ['the test purchaseType', { purchaseType: 0 }, 10],
])(
  'a purchase with %s is credited as Google reports it',
  async (_description, fields, creditsAdded) => {
    const { user, token } = await preparePurchase(fields);

    const { body } = await sendPurchaseToken(user, token);

    expect(body).toEqual({ creditsAdded, creditBalance: creditsAdded });
  },
);

test.each([
  ['is pending', { purchaseState: 2 }, [402, 'purchase_pending']],
  ['was refunded', { purchaseState: 1 }, [422, 'purchase_refunded']],
  ['is of an unknown product', { productId: 'credits_1000' }, [422, 'unknown_product']],
  ['names no account', { obfuscatedExternalAccountId: undefined }, [422, 'invalid_receipt']],
  ['is a test of 210 credits', { purchaseType: 0, quantity: 21 }, [422, 'sandbox_limit']],
])('a purchase that %s is rejected', async (_description, fields, expectedError) => {
  const { user, token } = await preparePurchase(fields);

  expect(getStatusAndCode(await sendPurchaseToken(user, token))).toEqual(expectedError);
  expect(await getLedger(user)).toEqual([]);
});

test.each([
  ['credits_30', 'invalid_receipt'],
  ['credits_1000', 'unknown_product'],
])('a token of credits_10 sent as %s is rejected', async (packId, expectedCode) => {
  const { user, token } = await preparePurchase();

  expect(getStatusAndCode(await sendPurchaseToken(user, token, packId))).toEqual([
    422,
    expectedCode,
  ]);
});

test.each(['x', '?', '#', '/'])('a token with "%s" appended is rejected', async (suffix) => {
  const { user, token } = await preparePurchase();

  const response = await sendPurchaseToken(user, token + suffix);

  expect(getStatusAndCode(response)).toEqual([422, 'invalid_receipt']);
});

test('a token of another app is rejected', async () => {
  server.dependencies.purchaseVerifier = createStoreVerifier({
    google: { ...googlePlay.config, packageName: 'com.example.other' },
  });
  const { user, token } = await preparePurchase();

  expect(getStatusAndCode(await sendPurchaseToken(user, token))).toEqual([422, 'invalid_receipt']);
});

test("another account's token gets 403", async () => {
  const { token } = await preparePurchase();

  const response = await sendPurchaseToken(await signInUser(server), token);

  expect(getStatusAndCode(response)).toEqual([403, 'account_mismatch']);
});

test('a pending purchase is credited once it is paid', async () => {
  const { user, token } = await preparePurchase({ purchaseState: 2 });
  await sendPurchaseToken(user, token).expect(402);
  googlePlay.getPurchase(token).purchaseState = 0;

  const { body } = await sendPurchaseToken(user, token);

  expect(body).toEqual({ creditsAdded: 10, creditBalance: 10 });
});

test.each([401, 403, 429, 500, 503, 'disconnect', 'html', 'applicationNotFound'])(
  'the Google Play failure %s gives 503, and the token is credited on the next attempt',
  async (failure) => {
    const { user, token } = await preparePurchase();
    googlePlay.failNextRequest('get', failure);

    expect(getStatusAndCode(await sendPurchaseToken(user, token))).toEqual([
      503,
      'store_unavailable',
    ]);
    expect((await sendPurchaseToken(user, token)).status).toBe(200);
  },
);

test('a revoked service account key gives 503, not an invalid receipt', async () => {
  const { user, token } = await preparePurchase();
  googlePlay.failNextRequest('token', 400);

  expect(getStatusAndCode(await sendPurchaseToken(user, token))).toEqual([
    503,
    'store_unavailable',
  ]);
});

test('the message of a connection failure, which is logged, omits the token', async () => {
  const { user, token } = await preparePurchase();
  googlePlay.failNextRequest('get', 'disconnect');

  const { body } = await sendPurchaseToken(user, token);

  expect(body.message).toBe(
    'The store is unavailable: the Google Play request failed (ECONNRESET).',
  );
});

test("the message of a 503, which is logged, has Google's reason", async () => {
  const { user, token } = await preparePurchase();
  googlePlay.failNextRequest('get', 'applicationNotFound');

  const { body } = await sendPurchaseToken(user, token);

  expect(body.message).toBe(
    'The store is unavailable: the Google Play request failed (404 applicationNotFound).',
  );
});

test('an iOS receipt gives 503 while the App Store is not configured', async () => {
  const response = await sendReceipt(await signInUser(server), { platform: 'ios' });

  expect(getStatusAndCode(response)).toEqual([503, 'store_unavailable']);
});

test('a token that the server has consumed still gets 409', async () => {
  const { user, token } = await preparePurchase();
  await sendPurchaseToken(user, token).expect(200);
  await expect.poll(() => googlePlay.getPurchase(token).consumptionState).toBe(1);

  expect(getStatusAndCode(await sendPurchaseToken(user, token))).toEqual([
    409,
    'duplicate_purchase',
  ]);
});

test('a consume request that fails is retried', async () => {
  const { user, token } = await preparePurchase();
  googlePlay.failNextRequest('consume', 503);

  await sendPurchaseToken(user, token).expect(200);

  await expect.poll(() => googlePlay.getPurchase(token).consumptionState).toBe(1);
});

test('consuming a purchase that the app has already consumed succeeds', async () => {
  const { token } = await preparePurchase({ consumptionState: 1 });

  const consumption = purchaseVerifier.consumeGooglePurchase({ productId: 'credits_10', token });

  await expect(consumption).resolves.toBeUndefined();
});
