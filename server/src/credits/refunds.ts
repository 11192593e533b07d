import type { Pool } from 'pg';
import { lockProfile } from '../accounts/profileQueries.js';
import { runTransaction } from '../database/transaction.js';
import { countDebitedCredits, insertRefundEntry } from './ledgerQueries.js';
import type { StatusChange } from './purchaseVerifier.js';
import { lockStoreTransaction, upsertTransactionStatus } from './storeTransactionQueries.js';

/**
 * Applies a refund or its reversal, unless one with the same or a later `changedAt` was applied.
 * The status of an uncredited transaction is stored too, so that a refund blocks its receipt.
 */
export function applyStatusChange(pool: Pool, change: StatusChange): Promise<void> {
  const { transactionId, status, refundedFraction, changedAt } = change;
  return runTransaction(pool, async (transaction) => {
    const stored = await lockStoreTransaction(transaction, transactionId);
    if (stored?.statusChangedAt && stored.statusChangedAt >= changedAt) return;

    const userId = stored?.userId ?? change.userId;
    const profile = userId ? await lockProfile(transaction, userId) : undefined;
    await upsertTransactionStatus(transaction, change);
    if (!profile || !stored?.firstResult || stored.status === status) return;

    const refundedCount = Math.round(stored.firstResult.creditsAdded * refundedFraction);
    const delta =
      status === 'refunded'
        ? -Math.min(refundedCount, profile.creditBalance)
        : await countDebitedCredits(transaction, transactionId);
    await insertRefundEntry(transaction, { userId: profile.id, delta, transactionId });
  });
}
