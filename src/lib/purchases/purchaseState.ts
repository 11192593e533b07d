import type { StorePurchase } from '@/src/services/billing';
import { getErrorCode, isRetryable, type AppErrorCode } from '../appError';

/**
 * - pending: not paid yet.
 * - verifying: paid, and the first verification has not ended.
 * - unverified: paid, and the last verification failed with a retryable error.
 * - rejected: the server rejected the receipt.
 * - voided: rejected for good and finished, with a notice that the user has not seen yet.
 * - credited: in the server's ledger, but still unfinished in the store.
 */
type PurchaseStatus =
  'pending' | 'verifying' | 'unverified' | 'rejected' | 'voided' | 'credited' | 'finished';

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

function setPurchase(state: PurchaseState, purchase: TrackedPurchase): PurchaseState {
  return { ...state, purchases: new Map(state.purchases).set(purchase.transactionId, purchase) };
}

export function updatePurchase(
  state: PurchaseState,
  transactionId: string,
  change: Partial<TrackedPurchase>,
): PurchaseState {
  const purchase = state.purchases.get(transactionId);
  return purchase ? setPurchase(state, { ...purchase, ...change }) : state;
}

/** Adds a purchase that the store reported. A paid one keeps its status, and takes the new receipt. */
export function trackPurchase(state: PurchaseState, purchase: StorePurchase): PurchaseState {
  const { transactionId, receipt } = purchase;
  if (state.purchases.get(transactionId)?.isPaid) {
    return updatePurchase(state, transactionId, { receipt });
  }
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
      nextState = updatePurchase(nextState, purchase.transactionId, { status: 'finished' });
    }
  }
  return nextState;
}

/** Removes the notices of what has ended: a success, a failed checkout and voided purchases. */
export function clearOutcomes(state: PurchaseState): PurchaseState {
  const checkout = state.checkout?.status === 'failed' ? null : state.checkout;
  let nextState: PurchaseState = { ...state, checkout, addedCreditCount: 0 };
  for (const { transactionId, status } of state.purchases.values()) {
    if (status === 'voided') {
      nextState = updatePurchase(nextState, transactionId, { status: 'finished' });
    }
  }
  return nextState;
}

/** Returns the pack whose payment sheet is open, or whose first verification is running. */
export function getBusyPackId({ checkout, purchases }: PurchaseState): string | undefined {
  if (checkout?.status === 'open') return checkout.packId;
  return [...purchases.values()].find(({ status }) => status === 'verifying')?.packId;
}
