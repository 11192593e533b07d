import type { Pool } from 'pg';
import { lockProfile } from '../accounts/profileQueries.js';
import { AccountDeletedError } from '../accounts/sessions.js';
import { runTransaction } from '../database/pool.js';
import type { Dependencies } from '../dependencies.js';
import { countDebitedCredits, insertRefundEntry } from './ledgerQueries.js';
import { creditPurchase } from './purchases.js';
import type { StatusChange, StoreEvent } from './purchaseVerifier.js';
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

async function applyEvent({ pool, logger }: Dependencies, event: StoreEvent): Promise<void> {
  try {
    if ('statusChange' in event) {
      await applyStatusChange(pool, event.statusChange);
    } else {
      const outcome = await creditPurchase(pool, event.purchase);
      logger.info({ outcome: outcome.kind }, 'purchase notification processed');
    }
  } catch (error) {
    if (!(error instanceof AccountDeletedError)) throw error;
    logger.info('store notification for a deleted account ignored');
  }
}

export async function handleAppleNotification(
  dependencies: Dependencies,
  signedPayload: string,
): Promise<void> {
  const events = await dependencies.purchaseVerifier.verifyAppleNotification(signedPayload);
  for (const event of events) await applyEvent(dependencies, event);
}

export async function syncGoogleRefunds(dependencies: Dependencies): Promise<void> {
  for (const statusChange of await dependencies.purchaseVerifier.listGoogleRefunds()) {
    await applyEvent(dependencies, { statusChange });
  }
}
