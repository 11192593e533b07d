import { useEffect, useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useBottomInset } from '@/src/hooks/useBottomInset';
import { usePurchases } from '@/src/hooks/usePurchases';
import { spacing } from '@/src/theme';
import { Notice } from '../Notice';
import { CreditBalance } from './CreditBalance';
import { PackList } from './PackList';
import { PurchaseHistory } from './PurchaseHistory';

/** Scrolls to the top when the notices change, so that an outcome is never out of view. */
export function StoreContent(): ReactElement {
  const { notices, busyPackId, isRestoring, buyPack, restorePurchases } = usePurchases();
  const paddingBottom = useBottomInset() + spacing.lg;
  const scrollViewRef = useRef<ScrollView>(null);
  const noticesKey = notices.map(({ message }) => message).join();

  useEffect(() => {
    if (noticesKey) scrollViewRef.current?.scrollTo({ y: 0 });
  }, [noticesKey]);

  return (
    <ScrollView ref={scrollViewRef} contentContainerStyle={[styles.content, { paddingBottom }]}>
      <CreditBalance />
      {notices.map((notice) => (
        <Notice key={notice.message} {...notice} />
      ))}
      <PackList busyPackId={busyPackId} onBuy={buyPack} />
      <PurchaseHistory isRestoring={isRestoring} onRestore={restorePurchases} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
});
