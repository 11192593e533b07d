import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useStore } from 'zustand';
import { useAccount } from '@/src/context/AccountContext';
import { playHaptic } from '@/src/lib/haptics';
import { listPurchaseNotices, type PurchaseNotice } from '@/src/lib/store/purchaseNotices';
import { getBusyPackId } from '@/src/lib/store/purchaseState';

interface Purchases {
  notices: PurchaseNotice[];
  busyPackId: string | undefined;
  buyPack: (packId: string) => void;
}

/** Follows the purchase queue. Its outcome counts as seen when the caller unmounts. */
export function usePurchases(): Purchases {
  const { purchaseQueue } = useAccount();
  const state = useStore(purchaseQueue.state);
  const notices = listPurchaseNotices(state);
  // Notice announces a success or an error itself.
  const progressMessage = notices.find(
    ({ tone }) => tone === 'info' || tone === 'warning',
  )?.message;

  useEffect(() => purchaseQueue.clearOutcome, [purchaseQueue]);

  useEffect(() => {
    if (state.addedCreditCount > 0) playHaptic('success');
  }, [state.addedCreditCount]);

  useEffect(() => {
    if (progressMessage) AccessibilityInfo.announceForAccessibility(progressMessage);
  }, [progressMessage]);

  return {
    notices,
    busyPackId: getBusyPackId(state),
    buyPack: purchaseQueue.buyPack,
  };
}
