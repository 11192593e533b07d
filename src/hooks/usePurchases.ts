import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useAccount } from '@/src/context/AccountContext';
import { playHaptic } from '@/src/lib/haptics';
import { listPurchaseNotices, type PurchaseNotice } from '@/src/lib/purchases/purchaseNotices';
import { getBusyPackId } from '@/src/lib/purchases/purchaseState';
import { useAnnouncement } from './useAnnouncement';
import { useRestore } from '../lib/queries/credits';

interface Purchases {
  notices: PurchaseNotice[];
  busyPackId: string | undefined;
  isRestoring: boolean;
  buyPack: (packId: string) => void;
  restorePurchases: () => void;
}

/** Follows the purchase queue. Its outcome counts as seen when the caller unmounts. */
export function usePurchases(): Purchases {
  const { purchaseQueue } = useAccount();
  const state = useStore(purchaseQueue.state);
  const restore = useRestore();
  const notices = listPurchaseNotices(state, restore);
  // Notice announces a success or an error itself.
  useAnnouncement(notices.find(({ tone }) => tone === 'info' || tone === 'warning')?.message);

  useEffect(() => purchaseQueue.clearOutcome, [purchaseQueue]);

  useEffect(() => {
    if (state.addedCreditCount > 0) playHaptic('success');
  }, [state.addedCreditCount]);

  return {
    notices,
    busyPackId: getBusyPackId(state),
    isRestoring: restore.isPending,
    buyPack(packId) {
      restore.reset();
      void purchaseQueue.buyPack(packId);
    },
    restorePurchases: restore.mutate,
  };
}
