import { useEffect, useRef, type ReactElement } from 'react';
import type { ScrollView } from 'react-native';
import { useStore } from 'zustand';
import { useAccount } from '@/src/context/AccountContext';
import { useAnnouncement } from '@/src/hooks/useAnnouncement';
import { useRefreshOnFocus } from '@/src/hooks/useRefreshOnFocus';
import { playHaptic } from '@/src/lib/haptics';
import { listPurchaseNotices } from '@/src/lib/purchases/purchaseNotices';
import { PURCHASE_SYNC_KEY } from '@/src/lib/purchases/purchaseQueue';
import { getBusyPackId } from '@/src/lib/purchases/purchaseState';
import { useLedger, useRestore } from '@/src/lib/queries/credits';
import { PROFILE_QUERY_KEY } from '@/src/lib/queries/profile';
import { Notice } from '../ui/Notice';
import { RefreshNotice } from '../ui/RefreshNotice';
import { ScreenContent } from '../ui/ScreenContent';
import { CreditBalance } from './CreditBalance';
import { PackList } from './PackList';
import { PurchaseHistory } from './PurchaseHistory';

/** Scrolls to the top when the notices change. They count as seen when it unmounts. */
export function StoreContent(): ReactElement {
  const { purchaseQueue, retryScheduler } = useAccount();
  const state = useStore(purchaseQueue.state);
  const syncFailure = useStore(
    retryScheduler.attempts,
    (attempts) => attempts[PURCHASE_SYNC_KEY]?.failure,
  );
  const profileRefresh = useRefreshOnFocus(PROFILE_QUERY_KEY);
  const ledger = useLedger();
  const restore = useRestore();
  const scrollViewRef = useRef<ScrollView>(null);

  // Each part of a failed Restore is retried by itself, and the error lasts while one still fails.
  const isRestoreIncomplete =
    syncFailure !== undefined || profileRefresh.hasFailed || ledger.isError;
  const notices = listPurchaseNotices(state, {
    isSuccess: restore.isSuccess,
    error: isRestoreIncomplete ? restore.error : null,
  });
  const noticesKey = notices.map(({ message }) => message).join();

  // Notice announces a success or an error itself.
  useAnnouncement(notices.find(({ tone }) => tone === 'info' || tone === 'warning')?.message);
  useEffect(() => purchaseQueue.clearOutcome, [purchaseQueue]);
  useEffect(() => {
    if (state.addedCreditCount > 0) playHaptic('success');
  }, [state.addedCreditCount]);
  useEffect(() => {
    if (noticesKey) scrollViewRef.current?.scrollTo({ y: 0 });
  }, [noticesKey]);

  function buyPack(packId: string): void {
    restore.reset();
    void purchaseQueue.buyPack(packId);
  }

  function restorePurchases(): void {
    purchaseQueue.clearOutcome();
    restore.mutate();
  }

  return (
    <ScreenContent ref={scrollViewRef}>
      <CreditBalance />
      <RefreshNotice {...profileRefresh} />
      {notices.map((notice) => (
        <Notice key={notice.message} {...notice} />
      ))}
      <PackList busyPackId={getBusyPackId(state)} onBuy={buyPack} />
      <PurchaseHistory isRestoring={restore.isPending} onRestore={restorePurchases} />
    </ScreenContent>
  );
}
