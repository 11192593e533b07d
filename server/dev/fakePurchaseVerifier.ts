import { getCreditPack } from '../src/credits/packs.js';
import type { PurchaseVerifier } from '../src/credits/purchaseVerifier.js';

/** Accepts any receipt, as its own transaction ID. It reports no refunds. */
export const fakePurchaseVerifier: PurchaseVerifier = {
  verifyReceipt({ packId, receipt }, userId) {
    const { creditCount } = getCreditPack(packId);
    return Promise.resolve({ transactionId: receipt, userId, creditCount, isSandbox: false });
  },
  verifyAppleNotification: () => Promise.resolve([]),
  consumeGooglePurchase: () => Promise.resolve(),
  listGoogleRefunds: () => Promise.resolve([]),
};
