import type { PurchaseRequest } from './schemas.js';

export type TransactionStatus = 'purchased' | 'refunded';

export interface GooglePurchaseKey {
  productId: string;
  token: string;
}

export interface VerifiedPurchase {
  /** Unique across both stores and their environments. */
  transactionId: string;
  /** The profile ID that the app attached to the purchase. */
  userId: string;
  creditCount: number;
  /** True for a test purchase, which nobody paid for. */
  isSandbox: boolean;
  /** Present for a purchase that must be consumed at Google Play after it is credited. */
  googlePurchaseKey?: GooglePurchaseKey;
}

/** A refund (`status` "refunded") or the reversal of one (`status` "purchased"). */
export interface StatusChange {
  transactionId: string;
  /** Null when the store's notice names no account. */
  userId: string | null;
  status: TransactionStatus;
  /** The part of the price that the store has paid back: 1 for a full refund, 0 for a reversal. */
  refundedFraction: number;
  /** The store's timestamp, not the time of delivery. */
  changedAt: Date;
}

export type StoreEvent = { purchase: VerifiedPurchase } | { statusChange: StatusChange };

/** Every method rejects with a StoreUnavailableError when the store cannot answer. */
export interface PurchaseVerifier {
  /** Rejects with a 4xx HttpError unless the receipt is a completed purchase made by `userId`. */
  verifyReceipt(request: PurchaseRequest, userId: string): Promise<VerifiedPurchase>;
  /** Resolves to the events to apply, in order. */
  verifyAppleNotification(signedPayload: string): Promise<StoreEvent[]>;
  consumeGooglePurchase(purchaseKey: GooglePurchaseKey): Promise<void>;
  listGoogleRefunds(): Promise<StatusChange[]>;
}
