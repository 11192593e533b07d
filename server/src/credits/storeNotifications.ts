import { ProfileDeletedError } from '../accounts/profileQueries.js';
import type { Dependencies } from '../dependencies.js';
import { creditPurchase } from './purchases.js';
import type { StoreNotification } from './purchaseVerifier.js';
import { applyStatusChange } from './refunds.js';

async function applyNotification(
  { pool, logger }: Dependencies,
  { statusChange, purchase }: StoreNotification,
): Promise<void> {
  try {
    if (statusChange) await applyStatusChange(pool, statusChange);
    if (purchase) {
      const outcome = await creditPurchase(pool, purchase);
      logger.info({ outcome: outcome.kind }, 'purchase notification processed');
    }
  } catch (error) {
    if (!(error instanceof ProfileDeletedError)) throw error;
    logger.info('store notification for a deleted account ignored');
  }
}

export async function handleAppleNotification(
  dependencies: Dependencies,
  signedPayload: string,
): Promise<void> {
  const notification = await dependencies.purchaseVerifier.verifyAppleNotification(signedPayload);
  await applyNotification(dependencies, notification);
}

export async function syncGoogleRefunds(dependencies: Dependencies): Promise<void> {
  for (const statusChange of await dependencies.purchaseVerifier.listGoogleRefunds()) {
    await applyNotification(dependencies, { statusChange });
  }
}
