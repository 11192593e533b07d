import type { PurchaseRequest } from '@/src/lib/api/generated/types.gen';

export interface PackPrice {
  packId: string;
  /** Formatted by the store, in the user's currency and locale. */
  displayPrice: string;
  /** In major units of `currency`. Null when the store gives no numeric price. */
  amount: number | null;
  /** An ISO 4217 code. */
  currency: string;
}

export interface StorePurchase extends PurchaseRequest {
  /** The same in every report of one purchase. */
  transactionId: string;
  /** False while the payment is pending. */
  isPaid: boolean;
}

/** "deferred": the purchase needs approval, as with Ask to Buy. */
export type CheckoutOutcome = 'completed' | 'deferred' | 'cancelled';

/** The app store's billing. Every rejection is an AppError. */
export interface Billing {
  /** Omits the packs that the store does not sell. */
  listPacks(packIds: string[]): Promise<PackPrice[]>;
  /** Resolves when the payment sheet closes. The purchase arrives through watchPurchases. */
  buy(packId: string, userId: string): Promise<CheckoutOutcome>;
  /** Lists the unfinished purchases, which the store keeps across launches. */
  restore(): Promise<StorePurchase[]>;
  /** Removes the purchase from the store permanently: call it only once no credit is owed for it. */
  finishPurchase(transactionId: string): Promise<void>;
  /** Reports each new or updated purchase. Returns a function that unsubscribes. */
  watchPurchases(listener: (purchase: StorePurchase) => void): () => void;
}
