import { useEffect, useRef, type ReactElement } from 'react';
import type { ScrollView } from 'react-native';
import { usePurchases } from '@/src/hooks/usePurchases';
import { useRefreshOnFocus } from '@/src/hooks/useRefreshOnFocus';
import { PROFILE_QUERY_KEY } from '@/src/lib/queries/profile';
import { Notice } from '../ui/Notice';
import { RefreshNotice } from '../ui/RefreshNotice';
import { ScreenContent } from '../ui/ScreenContent';
import { CreditBalance } from './CreditBalance';
import { PackList } from './PackList';
import { PurchaseHistory } from './PurchaseHistory';

/** Scrolls to the top when the notices change, so that an outcome is never out of view. */
export function StoreContent(): ReactElement {
  const { notices, busyPackId, isRestoring, buyPack, restorePurchases } = usePurchases();
  const profileRefresh = useRefreshOnFocus(PROFILE_QUERY_KEY);
  const scrollViewRef = useRef<ScrollView>(null);
  const noticesKey = notices.map(({ message }) => message).join();

  useEffect(() => {
    if (noticesKey) scrollViewRef.current?.scrollTo({ y: 0 });
  }, [noticesKey]);

  return (
    <ScreenContent ref={scrollViewRef}>
      <CreditBalance />
      <RefreshNotice {...profileRefresh} />
      {notices.map((notice) => (
        <Notice key={notice.message} {...notice} />
      ))}
      <PackList busyPackId={busyPackId} onBuy={buyPack} />
      <PurchaseHistory isRestoring={isRestoring} onRestore={restorePurchases} />
    </ScreenContent>
  );
}
