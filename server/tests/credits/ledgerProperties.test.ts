import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createStoreVerifier } from '../../src/credits/stores/storeVerifier.js';
import { prepareDraft, submitDraft, waitForRun } from '../support/investigations.js';
import { startTestServer } from '../support/testServer.js';
import { getProfile, signInUser } from '../support/users.js';
import {
  appStoreConfig,
  buildTransaction,
  deliverNotification,
  sendTransaction,
} from './support/appStore.js';
import { getLedger } from './support/store.js';

const PROPERTY_OPTIONS = { seed: 20_270_109, numRuns: 20 };
const TEST_TIMEOUT_MS = 300_000;
const TRANSACTION_COUNT = 2;
const BATCH_SIZE = 5;

const server = await startTestServer({
  purchaseVerifier: createStoreVerifier({ apple: appStoreConfig }),
});

const operationArbitrary = fc.record({
  // "run" is listed three times, so that balances often reach 0.
  kind: fc.constantFrom(
    'receipt',
    'ONE_TIME_CHARGE',
    'REFUND',
    'REFUND_REVERSED',
    'run',
    'run',
    'run',
  ),
  transactionIndex: fc.nat(TRANSACTION_COUNT - 1),
  deliveryDelay: fc.nat(5),
});

/** A notification was signed `deliveryDelay` operations before it is delivered. */
const operationsArbitrary = fc
  .array(operationArbitrary, { minLength: 10, maxLength: 30, size: 'max' })
  .map((operations) =>
    operations.map(({ deliveryDelay, ...operation }, index) => ({
      ...operation,
      sequenceNumber: index - deliveryDelay,
    })),
  );

async function prepareAccount() {
  const user = await signInUser(server);
  const transactions = Array.from({ length: TRANSACTION_COUNT }, () =>
    buildTransaction(user, { productId: 'credits_3' }),
  );
  return { user, transactions, completedRunCount: 0 };
}

async function executeDeepRun(account) {
  const draft = await prepareDraft(account.user, { mode: 'deep' });
  const { status } = await submitDraft(account.user, draft);
  expect([200, 402]).toContain(status);
  if ((await waitForRun(account.user, draft.id)).status === 'complete') account.completedRunCount++;
}

async function executeOperation(account, { kind, transactionIndex, sequenceNumber }) {
  const transaction = account.transactions[transactionIndex];
  if (kind === 'run') return executeDeepRun(account);
  if (kind !== 'receipt') return deliverNotification(server, kind, transaction, sequenceNumber);
  expect([200, 409, 422]).toContain((await sendTransaction(account.user, transaction)).status);
}

/** The reference model: the balance after `operations`, applied one at a time. */
function computeExpectedBalance(operations) {
  let balance = 0;
  const states = Array.from({ length: TRANSACTION_COUNT }, () => ({
    isCredited: false,
    isRefunded: false,
    debitedCount: 0,
    sequenceNumber: -Infinity,
  }));
  for (const { kind, transactionIndex, sequenceNumber } of operations) {
    const state = states[transactionIndex];
    const isLatest = sequenceNumber > state.sequenceNumber;
    if (kind === 'run' && balance > 0) balance--;
    if (kind === 'REFUND' && isLatest) {
      if (state.isCredited && !state.isRefunded) {
        state.debitedCount = Math.min(3, balance);
        balance -= state.debitedCount;
      }
      Object.assign(state, { isRefunded: true, sequenceNumber });
    }
    if (kind === 'REFUND_REVERSED' && isLatest) {
      balance += state.debitedCount;
      Object.assign(state, { isRefunded: false, debitedCount: 0, sequenceNumber });
    }
    if (kind !== 'run' && kind !== 'REFUND' && !state.isCredited && !state.isRefunded) {
      balance += 3;
      state.isCredited = true;
    }
  }
  return balance;
}

async function expectLedgerInvariants({ user, completedRunCount }) {
  const ledger = await getLedger(user);
  let runningBalance = 0;
  for (const [, delta] of ledger) {
    runningBalance += delta;
    expect(runningBalance).toBeGreaterThanOrEqual(0);
  }
  expect((await getProfile(user)).creditBalance).toBe(runningBalance);
  expect(ledger.filter(([reason]) => reason === 'deep_used')).toHaveLength(completedRunCount);

  const { rows } = await server.pool.query(
    `SELECT count(store_transaction_id)::integer AS "creditRowCount", sum(delta)::integer AS "netDelta"
     FROM credit_ledger WHERE user_id = $1 AND reason <> 'deep_used'
     GROUP BY coalesce(store_transaction_id, refunded_transaction_id)`,
    [user.id],
  );
  for (const { creditRowCount, netDelta } of rows) {
    expect(creditRowCount).toBe(1);
    expect([0, 1, 2, 3]).toContain(netDelta);
  }
}

test(
  'any sequence of purchases, runs and refunds gives the balance of the model',
  { timeout: TEST_TIMEOUT_MS },
  async () => {
    const property = fc.asyncProperty(operationsArbitrary, async (operations) => {
      const account = await prepareAccount();
      for (const [index, operation] of operations.entries()) {
        await executeOperation(account, operation);

        const expectedBalance = computeExpectedBalance(operations.slice(0, index + 1));
        expect((await getProfile(account.user)).creditBalance).toBe(expectedBalance);
      }
    });

    await fc.assert(property, PROPERTY_OPTIONS);
  },
);

test(
  'concurrent purchases, runs and refunds keep the invariants of the ledger',
  { timeout: TEST_TIMEOUT_MS },
  async () => {
    const property = fc.asyncProperty(operationsArbitrary, async (operations) => {
      const account = await prepareAccount();
      for (let index = 0; index < operations.length; index += BATCH_SIZE) {
        const batch = operations.slice(index, index + BATCH_SIZE);
        await Promise.all(batch.map((operation) => executeOperation(account, operation)));
        await expectLedgerInvariants(account);
      }
    });

    await fc.assert(property, PROPERTY_OPTIONS);
  },
);
