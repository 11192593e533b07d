import { getSingleRow, type Database } from '../database/pool.js';
import type { VerifiedPurchase } from './purchaseVerifier.js';
import { LEDGER_PAGE_SIZE, type LedgerEntry } from './schemas.js';

// After each insert, the apply_ledger_entries trigger updates profiles.credit_balance.

export async function insertDeepRunCharge(transaction: Database, userId: string): Promise<void> {
  await transaction.query(
    "INSERT INTO credit_ledger (user_id, delta, reason) VALUES ($1, -1, 'deep_used')",
    [userId],
  );
}

export async function insertPurchaseEntry(
  transaction: Database,
  purchase: VerifiedPurchase,
): Promise<void> {
  await transaction.query(
    `INSERT INTO credit_ledger (user_id, delta, reason, store_transaction_id)
     VALUES ($1, $2, 'purchase', $3)`,
    [purchase.userId, purchase.creditCount, purchase.transactionId],
  );
}

export async function insertRefundEntry(
  transaction: Database,
  entry: { userId: string; delta: number; transactionId: string },
): Promise<void> {
  await transaction.query(
    `INSERT INTO credit_ledger (user_id, delta, reason, refunded_transaction_id)
     VALUES ($1, $2, 'refund', $3)`,
    [entry.userId, entry.delta, entry.transactionId],
  );
}

/** Counts the credits that refunds of `transactionId` debited and no reversal has restored. */
export async function countDebitedCredits(
  database: Database,
  transactionId: string,
): Promise<number> {
  const result = await database.query<{ count: number }>(
    `SELECT -coalesce(sum(delta), 0)::integer AS count
     FROM credit_ledger WHERE refunded_transaction_id = $1`,
    [transactionId],
  );
  return getSingleRow(result).count;
}

/** Returns every entry when `page` is undefined. */
export async function listLedgerEntries(
  database: Database,
  userId: string,
  page: number | undefined,
): Promise<LedgerEntry[]> {
  const [limit, offset] = page ? [LEDGER_PAGE_SIZE, (page - 1) * LEDGER_PAGE_SIZE] : [null, 0];
  const { rows } = await database.query<LedgerEntry>(
    `SELECT id, user_id AS "userId", delta, reason, store_transaction_id AS "storeTransactionId",
       to_json(created_at) AS "createdAt"
     FROM credit_ledger WHERE user_id = $1 ORDER BY created_at DESC, id LIMIT $2 OFFSET $3`,
    [userId, limit, offset],
  );
  return rows;
}
