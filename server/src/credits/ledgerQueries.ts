import type { Database } from '../database/pool.js';

/** The apply_ledger_entry trigger updates profiles.credit_balance. */
export async function insertDeepRunCharge(transaction: Database, userId: string): Promise<void> {
  await transaction.query(
    "INSERT INTO credit_ledger (user_id, delta, reason) VALUES ($1, -1, 'deep_used')",
    [userId],
  );
}
