import { expect, test } from 'vitest';
import { applyStatusChange } from '../../src/credits/storeNotifications.js';
import { runInvestigation } from '../support/investigations.js';
import { waitForEmptyJobQueue } from '../support/serverState.js';
import { startTestServer } from '../support/testServer.js';
import { getProfile, signInUser } from '../support/users.js';
import { sendReceipt } from './support/store.js';

const server = await startTestServer();

function insertCharges(user, rowCount: number) {
  return server.pool.query(
    `INSERT INTO credit_ledger (user_id, delta, reason)
     SELECT $1, -1, 'deep_used' FROM generate_series(1, $2)`,
    [user.id, rowCount],
  );
}

test('the database rejects a second credit row for a transaction', async () => {
  const user = await signInUser(server);
  await sendReceipt(user, { receipt: 'credited' }).expect(200);

  const insertion = server.pool.query(
    `INSERT INTO credit_ledger (user_id, delta, reason, store_transaction_id)
     VALUES ($1, 10, 'purchase', 'credited')`,
    [user.id],
  );

  await expect(insertion).rejects.toThrow('credit_ledger_store_transaction_id_key');
});

test.each(['purchase', 'deep_used', 'refund'])(
  'the database rejects a %s row that adds credits without a transaction',
  async (reason) => {
    const user = await signInUser(server);

    const insertion = server.pool.query(
      'INSERT INTO credit_ledger (user_id, delta, reason) VALUES ($1, 10, $2)',
      [user.id, reason],
    );

    await expect(insertion).rejects.toThrow('violates check constraint');
  },
);

test('one statement that inserts several rows moves the balance by their sum', async () => {
  const user = await signInUser(server, { creditCount: 3 });

  await insertCharges(user, 2);

  expect((await getProfile(user)).creditBalance).toBe(1);
});

test('the database rejects rows that would make the balance negative', async () => {
  const user = await signInUser(server, { creditCount: 3 });

  await expect(insertCharges(user, 4)).rejects.toThrow('profiles_credit_balance_check');
});

test('of 10 concurrent charges that take no lock, a balance of 3 accepts 3', async () => {
  const user = await signInUser(server, { creditCount: 3 });

  const results = await Promise.allSettled(
    Array.from({ length: 10 }, () => insertCharges(user, 1)),
  );

  expect(results.filter(({ status }) => status === 'fulfilled')).toHaveLength(3);
});

test.each([
  'UPDATE profiles SET credit_balance = 99',
  'UPDATE profiles SET credit_balance = 0',
  "INSERT INTO profiles (auth_subject, credit_balance) VALUES ('apple:console', 99)",
])('the database rejects a balance that is not the sum of the ledger: %s', async (statement) => {
  await signInUser(server, { creditCount: 3 });

  await expect(server.pool.query(statement)).rejects.toThrow('differs from the ledger sum');
});

test.each([
  'UPDATE credit_ledger SET delta = 99',
  'DELETE FROM credit_ledger',
  'TRUNCATE credit_ledger',
  'TRUNCATE store_transactions CASCADE',
])('the database rejects a change to existing ledger rows: %s', async (statement) => {
  await signInUser(server, { creditCount: 3 });

  await expect(server.pool.query(statement)).rejects.toThrow('credit_ledger is append-only');
});

test('the database rejects the deletion of a credited transaction', async () => {
  await signInUser(server, { creditCount: 3 });

  await expect(server.pool.query('DELETE FROM store_transactions')).rejects.toThrow('foreign key');
});

test('deleting an account erases its purchases, uses and refunds', async () => {
  const user = await signInUser(server);
  await sendReceipt(user, { receipt: 'erased' }).expect(200);
  await runInvestigation(user, { mode: 'deep' });
  await applyStatusChange(server.pool, {
    transactionId: 'erased',
    userId: user.id,
    status: 'refunded',
    refundedFraction: 1,
    changedAt: new Date(),
  });

  await user.api.delete('/account').expect(200);
  await waitForEmptyJobQueue(server);

  const { rows } = await server.pool.query(
    `SELECT user_id FROM credit_ledger WHERE user_id = $1
     UNION ALL SELECT user_id FROM store_transactions WHERE id = 'erased'`,
    [user.id],
  );
  expect(rows).toEqual([]);
});
