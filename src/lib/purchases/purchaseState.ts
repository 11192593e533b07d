import type { StorePurchase } from '@/src/services/billing';
import { getErrorCode, isRetryable, type AppErrorCode } from '../appError';

/**
 * - pending: not paid yet.
 * - verifying: paid, and the first verification has not ended.
 * - unverified: paid, and the last verification failed with a retryable error.
 * - rejected: the server rejected the receipt.
 * - credited: in the server's ledger, but still unfinished in the store.
 */
type PurchaseStatus = 'pending' | 'verifying' | 'unverified' | 'rejected' | 'credited' | 'finished';

export interface TrackedPurchase extends StorePurchase {
  status: PurchaseStatus;
  /** The error code of the last failed verification. */
  errorCode?: AppErrorCode;
}

type Checkout =
  | { status: 'open' | 'deferred'; packId: string }
  | { status: 'failed'; packId: string; errorCode: AppErrorCode };

export interface PurchaseState {
  /** The last payment sheet. Null once it is cancelled or has produced a paid purchase. */
  checkout: Checkout | null;
  /** Keyed by transactionId. A finished purchase stays, so that a repeated report is ignored. */
  purchases: ReadonlyMap<string, TrackedPurchase>;
  /** Credits added since the user last left the Store or opened a checkout. */
  addedCreditCount: number;
  /** True while the retry scheduler has a sync to send. */
  isSyncDue: boolean;
}

export function getFailureStatus(error: unknown): PurchaseStatus {
  if (getErrorCode(error) === 'purchase_pending') return 'pending';
  return isRetryable(error) ? 'unverified' : 'rejected';
}

export function setPurchase(state: PurchaseState, purchase: TrackedPurchase): PurchaseState {
  return { ...state, purchases: new Map(state.purchases).set(purchase.transactionId, purchase) };
}

/** Adds a purchase that the store reported, unless it is already tracked as paid. */
export function trackPurchase(state: PurchaseState, purchase: StorePurchase): PurchaseState {
  if (state.purchases.get(purchase.transactionId)?.isPaid) return state;
  if (!purchase.isPaid) return setPurchase(state, { ...purchase, status: 'pending' });
  const checkout = state.checkout?.packId === purchase.packId ? null : state.checkout;
  return setPurchase({ ...state, checkout }, { ...purchase, status: 'verifying' });
}

/**
 * Applies the store's list of unfinished purchases. An unlisted purchase counts as finished,
 * unless it awaits the server's response: the server consumes a Google purchase itself, possibly
 * after a response that was lost.
 */
export function reconcilePurchases(
  state: PurchaseState,
  unfinishedPurchases: StorePurchase[],
): PurchaseState {
  const listedIds = new Set(unfinishedPurchases.map(({ transactionId }) => transactionId));
  let nextState = unfinishedPurchases.reduce(trackPurchase, state);
  for (const purchase of state.purchases.values()) {
    const isSettled = purchase.status === 'credited' || purchase.status === 'rejected';
    if (!listedIds.has(purchase.transactionId) && (isSettled || !purchase.isPaid)) {
      nextState = setPurchase(nextState, { ...purchase, status: 'finished' });
    }
  }
  return nextState;
}

/** Returns the pack whose payment sheet is open, or whose first verification is running. */
export function getBusyPackId({ checkout, purchases }: PurchaseState): string | undefined {
  if (checkout?.status === 'open') return checkout.packId;
  return [...purchases.values()].find(({ status }) => status === 'verifying')?.packId;
}
