import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Billing } from '@/src/services/billing';
import type { ApiClient } from '../api/client';
import { verifyPurchase } from '../api/store';
import { getErrorCode, logBackgroundError, type AppErrorCode } from '../appError';
import type { RetryScheduler } from '../retryScheduler';
import {
  clearOutcomes,
  getBusyPackId,
  getFailureStatus,
  reconcilePurchases,
  trackPurchase,
  updatePurchase,
  type PurchaseState,
  type TrackedPurchase,
} from './purchaseState';

export const PURCHASE_SYNC_KEY = 'purchases';

/** No account can ever be credited for these. Left unfinished, they would block their pack. */
const FINAL_ERROR_CODES: AppErrorCode[] = ['purchase_refunded', 'sandbox_limit'];

interface PurchaseDependencies {
  userId: string;
  api: ApiClient;
  billing: Billing;
  retryScheduler: RetryScheduler;
  refreshCredits: () => Promise<void>;
}

export interface PurchaseQueue {
  state: StoreApi<PurchaseState>;
  /** Sends purchases as the store reports them. Returns a function that unsubscribes. */
  watchPurchases(): () => void;
  /** Opens the store's payment sheet. Never rejects: `state` holds the outcome. */
  buyPack(packId: string): Promise<void>;
  /** Queues a check of the store's unfinished purchases. */
  scheduleSync(): void;
  /** Sends every unfinished purchase now. A retryable failure schedules a retry, and rejects. */
  syncPurchases(): Promise<void>;
  /** Call it once the user has seen the notices. */
  clearOutcome(): void;
}

/** The queue persists nothing: the app store keeps each purchase until it is finished. */
export function createPurchaseQueue({
  userId,
  api,
  billing,
  retryScheduler,
  refreshCredits,
}: PurchaseDependencies): PurchaseQueue {
  const state = createStore<PurchaseState>(() => ({
    checkout: null,
    purchases: new Map(),
    addedCreditCount: 0,
    isSyncDue: false,
  }));
  const sync = { key: PURCHASE_SYNC_KEY, sendWrite: settleAllPurchases };
  const sendNow = retryScheduler.addQueue(state, () => (state.getState().isSyncDue ? [sync] : []));

  /** Resolves to the error code if the server rejects the receipt. */
  async function creditPurchase(purchase: TrackedPurchase): Promise<AppErrorCode | null> {
    const { transactionId } = purchase;
    try {
      const { creditsAdded } = await verifyPurchase(api, purchase);
      // Success is shown only with the new balance, which is what enables Deep Analysis.
      await refreshCredits();
      state.setState((current) => ({
        ...updatePurchase(current, transactionId, { status: 'credited' }),
        addedCreditCount: current.addedCreditCount + creditsAdded,
      }));
      return null;
    } catch (error) {
      const failure = { status: getFailureStatus(error), errorCode: getErrorCode(error) };
      state.setState((current) => updatePurchase(current, transactionId, failure));
      if (failure.status === 'rejected') return failure.errorCode;
      throw error;
    }
  }

  async function settlePurchase(purchase: TrackedPurchase): Promise<void> {
    const { isPaid, status, transactionId } = purchase;
    if (!isPaid || status === 'finished' || status === 'voided') return;
    const errorCode = status === 'credited' ? null : await creditPurchase(purchase);
    if (errorCode && !FINAL_ERROR_CODES.includes(errorCode)) return;
    await billing.finishPurchase(transactionId);
    state.setState((current) =>
      updatePurchase(current, transactionId, { status: errorCode ? 'voided' : 'finished' }),
    );
  }

  async function loadUnfinishedPurchases(): Promise<void> {
    const unfinishedPurchases = await billing.restore();
    state.setState((current) => reconcilePurchases(current, unfinishedPurchases));
  }

  /** One failure does not block the other purchases. */
  async function settleAllPurchases(): Promise<void> {
    state.setState({ isSyncDue: false });
    const errors: unknown[] = [];
    await loadUnfinishedPurchases().catch((error: unknown) => errors.push(error));
    for (const purchase of state.getState().purchases.values()) {
      await settlePurchase(purchase).catch((error: unknown) => errors.push(error));
    }
    if (errors.length === 0) return;
    state.setState({ isSyncDue: true });
    throw errors[0];
  }

  function syncInBackground(): void {
    sendNow(sync).catch(logBackgroundError);
  }

  return {
    state,
    scheduleSync: () => state.setState({ isSyncDue: true }),
    syncPurchases: () => sendNow(sync),
    watchPurchases: () =>
      billing.watchPurchases((purchase) => {
        state.setState((current) => trackPurchase(current, purchase));
        syncInBackground();
      }),
    async buyPack(packId) {
      if (getBusyPackId(state.getState())) return;
      state.setState({ ...clearOutcomes(state.getState()), checkout: { status: 'open', packId } });
      try {
        const outcome = await billing.buy(packId, userId);
        state.setState({ checkout: outcome === 'deferred' ? { status: outcome, packId } : null });
      } catch (error) {
        state.setState({ checkout: { status: 'failed', packId, errorCode: getErrorCode(error) } });
      }
      // When the pack already has an unfinished purchase, the store reports no new one.
      if (!getBusyPackId(state.getState())) syncInBackground();
    },
    clearOutcome: () => state.setState(clearOutcomes),
  };
}
