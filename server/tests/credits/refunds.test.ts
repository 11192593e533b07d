import { expect, test } from 'vitest';
import { createStoreVerifier } from '../../src/credits/stores/storeVerifier.js';
import { runInvestigation } from '../support/investigations.js';
import { startTestServer } from '../support/testServer.js';
import { getProfile, signInUser } from '../support/users.js';
import {
  appStoreConfig,
  buildTransaction,
  deliverNotification,
  sendTransaction,
} from './support/appStore.js';
import { getLedger, getStatusAndCode } from './support/store.js';

const server = await startTestServer({
  purchaseVerifier: createStoreVerifier({ apple: appStoreConfig }),
});

/** Signs in an account that bought 3 credits and spent `spentCount` of them. */
async function prepareBuyer(spentCount = 0) {
  const user = await signInUser(server);
  const transaction = buildTransaction(user, { productId: 'credits_3' });
  await sendTransaction(user, transaction);
  for (let index = 0; index < spentCount; index++) await runInvestigation(user, { mode: 'deep' });
  return { user, transaction };
}

async function getRefundDeltas(user) {
  const ledger = await getLedger(user);
  return ledger.filter(([reason]) => reason === 'refund').map(([, delta]) => delta);
}

test.each([
  [0, -3],
  [2, -1],
  [3, 0],
])('with %i of 3 credits spent, a refund adds a row of %i', async (spentCount, expectedDelta) => {
  const { user, transaction } = await prepareBuyer(spentCount);

  await deliverNotification(server, 'REFUND', transaction);

  expect(await getRefundDeltas(user)).toEqual([expectedDelta]);
  expect((await getProfile(user)).creditBalance).toBe(0);
});

test.each([
  [100_000, -3],
  [66_667, -2],
  [33_333, -1],
  [10_000, 0],
])(
  'a revocationPercentage of %i debits %i of 3 credits',
  async (revocationPercentage, expectedDelta) => {
    const { user, transaction } = await prepareBuyer();

    await deliverNotification(server, 'REFUND', { ...transaction, revocationPercentage });

    expect(await getRefundDeltas(user)).toEqual([expectedDelta]);
  },
);

test('the reversal of a partial refund restores only what it debited', async () => {
  const { user, transaction } = await prepareBuyer();
  await deliverNotification(server, 'REFUND', { ...transaction, revocationPercentage: 33_333 });

  await deliverNotification(server, 'REFUND_REVERSED', transaction, 2);

  expect((await getProfile(user)).creditBalance).toBe(3);
});

test('a partial refund before the receipt credits the part that stays paid', async () => {
  const user = await signInUser(server);

  await deliverNotification(
    server,
    'REFUND',
    buildTransaction(user, { revocationPercentage: 30_000 }),
  );

  expect((await getProfile(user)).creditBalance).toBe(7);
});

test('a refund debits no more than its own purchase added', async () => {
  const { user, transaction } = await prepareBuyer();
  await sendTransaction(user, buildTransaction(user));

  await deliverNotification(server, 'REFUND', transaction);

  expect((await getProfile(user)).creditBalance).toBe(10);
});

test('the same refund sent 20 times at once adds one row', async () => {
  const { user, transaction } = await prepareBuyer();

  await Promise.all(
    Array.from({ length: 20 }, () => deliverNotification(server, 'REFUND', transaction)),
  );

  expect(await getRefundDeltas(user)).toEqual([-3]);
});

test('a second notice of a refund that debited nothing leaves later credits alone', async () => {
  const { user, transaction } = await prepareBuyer(3);
  await deliverNotification(server, 'REFUND', transaction, 1);
  await sendTransaction(user, buildTransaction(user));

  await deliverNotification(server, 'REFUND', transaction, 2);

  expect((await getProfile(user)).creditBalance).toBe(10);
});

test('a refunded receipt is not credited a second time', async () => {
  const { user, transaction } = await prepareBuyer();
  await deliverNotification(server, 'REFUND', transaction);

  const response = await sendTransaction(user, transaction);

  expect(getStatusAndCode(response)).toEqual([409, 'duplicate_purchase']);
  expect((await getProfile(user)).creditBalance).toBe(0);
});

test('a refund that arrives first blocks the receipt that was signed before it', async () => {
  const user = await signInUser(server);
  const transaction = buildTransaction(user);
  await deliverNotification(server, 'REFUND', transaction);

  const response = await sendTransaction(user, transaction);

  expect(getStatusAndCode(response)).toEqual([422, 'purchase_refunded']);
});

test('a refund that arrives first blocks ONE_TIME_CHARGE', async () => {
  const user = await signInUser(server);
  const transaction = buildTransaction(user);
  await deliverNotification(server, 'REFUND', transaction, 2);

  await deliverNotification(server, 'ONE_TIME_CHARGE', transaction, 1);

  expect(await getLedger(user)).toEqual([]);
});

test('a reversal restores only what the refund debited', async () => {
  const { user, transaction } = await prepareBuyer(1);
  await deliverNotification(server, 'REFUND', transaction, 1);

  await deliverNotification(server, 'REFUND_REVERSED', transaction, 2);

  expect(await getRefundDeltas(user)).toEqual([-2, 2]);
});

test('a reversal credits a purchase that its refund had blocked', async () => {
  const user = await signInUser(server);
  const transaction = buildTransaction(user);
  await deliverNotification(server, 'REFUND', transaction, 1);

  await deliverNotification(server, 'REFUND_REVERSED', transaction, 2);

  expect(await getLedger(user)).toEqual([['purchase', 10]]);
});

test.each([
  [
    [1, 2, 2],
    [-3, 3],
  ],
  [
    [1, 2, 1],
    [-3, 3],
  ],
  [[2, 1], []],
  [
    [1, 2, 3],
    [-3, 3, -3],
  ],
  [[1, 3, 2], [-3]],
  [[3, 2, 1], [-3]],
])(
  'refund 1, reversal 2 and refund 3, delivered as %j, add the rows %j',
  async (sequenceNumbers, expectedDeltas) => {
    const { user, transaction } = await prepareBuyer();

    for (const sequenceNumber of sequenceNumbers) {
      const notificationType = sequenceNumber === 2 ? 'REFUND_REVERSED' : 'REFUND';
      await deliverNotification(server, notificationType, transaction, sequenceNumber);
    }

    expect(await getRefundDeltas(user)).toEqual(expectedDeltas);
  },
);

test('a refund that empties the balance during a run fails the run uncharged', async () => {
  const { user, transaction } = await prepareBuyer();
  const { visionModel } = server.dependencies;
  server.dependencies.visionModel = {
    ...visionModel,
    async generateOutput(request, signal) {
      await deliverNotification(server, 'REFUND', transaction);
      return visionModel.generateOutput(request, signal);
    },
  };

  const investigation = await runInvestigation(user, { mode: 'deep' });

  expect(investigation).toMatchObject({
    status: 'failed',
    failureCode: 'insufficient_credit',
    result: null,
  });
  expect(await getLedger(user)).toEqual([
    ['purchase', 3],
    ['refund', -3],
  ]);
});
