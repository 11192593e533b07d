import { getSingleRow, type Database } from '../database/pool.js';
import type { StatusChange, TransactionStatus, VerifiedPurchase } from './purchaseVerifier.js';
import type { PurchaseResult } from './schemas.js';

interface StoreTransaction {
  userId: string | null;
  status: TransactionStatus;
  statusChangedAt: Date | null;
  /** Null until the purchase is credited. */
  firstResult: PurchaseResult | null;
}

/**
 * Serializes the work on `transactionId` and returns its row. The lock is advisory because the row
 * may not exist yet. Lock order is always store transaction, then profile.
 */
export async function lockStoreTransaction(
  transaction: Database,
  transactionId: string,
): Promise<StoreTransaction | undefined> {
  await transaction.query('SELECT pg_advisory_xact_lock(hashtextextended($1, 0))', [transactionId]);
  const { rows } = await transaction.query<StoreTransaction>(
    `SELECT user_id AS "userId", status, status_changed_at AS "statusChangedAt",
       CASE WHEN credits_added IS NOT NULL
         THEN json_build_object('creditsAdded', credits_added, 'creditBalance', credit_balance)
       END AS "firstResult"
     FROM store_transactions WHERE id = $1`,
    [transactionId],
  );
  return rows[0];
}

export async function upsertCreditedTransaction(
  transaction: Database,
  { transactionId, userId, isSandbox }: VerifiedPurchase,
  { creditsAdded, creditBalance }: PurchaseResult,
): Promise<void> {
  await transaction.query(
    `INSERT INTO store_transactions (id, user_id, status, is_sandbox, credits_added, credit_balance)
     VALUES ($1, $2, 'purchased', $3, $4, $5)
     ON CONFLICT (id) DO UPDATE SET is_sandbox = $3, credits_added = $4, credit_balance = $5`,
    [transactionId, userId, isSandbox, creditsAdded, creditBalance],
  );
}

export async function upsertTransactionStatus(
  transaction: Database,
  { transactionId, userId, status, changedAt }: StatusChange,
): Promise<void> {
  await transaction.query(
    `INSERT INTO store_transactions (id, user_id, status, status_changed_at) VALUES ($1, $2, $3, $4)
     ON CONFLICT (id) DO UPDATE SET status = $3, status_changed_at = $4`,
    [transactionId, userId, status, changedAt],
  );
}

/** Includes refunded purchases, whose credits may have been spent before the refund. */
export async function countSandboxCredits(database: Database, userId: string): Promise<number> {
  const result = await database.query<{ count: number }>(
    `SELECT coalesce(sum(credits_added), 0)::integer AS count
     FROM store_transactions WHERE user_id = $1 AND is_sandbox`,
    [userId],
  );
  return getSingleRow(result).count;
}
