import { ProfileDeletedError } from '../accounts/sessions.js';
import type { Dependencies } from '../dependencies.js';
import { creditPurchase } from './purchases.js';
import type { StoreEvent } from './purchaseVerifier.js';
import { applyStatusChange } from './refunds.js';

async function applyEvent({ pool, logger }: Dependencies, event: StoreEvent): Promise<void> {
  try {
    if ('statusChange' in event) {
      await applyStatusChange(pool, event.statusChange);
    } else {
      const outcome = await creditPurchase(pool, event.purchase);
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
  const events = await dependencies.purchaseVerifier.verifyAppleNotification(signedPayload);
  for (const event of events) await applyEvent(dependencies, event);
}

export async function syncGoogleRefunds(dependencies: Dependencies): Promise<void> {
  for (const statusChange of await dependencies.purchaseVerifier.listGoogleRefunds()) {
    await applyEvent(dependencies, { statusChange });
  }
}
