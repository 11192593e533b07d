import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { describeError } from '@/src/lib/errorMessages';
import { useOffers } from '@/src/lib/queries/credits';
import { useIsOnline } from '@/src/lib/queryClient';
import { spacing } from '@/src/theme';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Notice } from '../ui/Notice';
import { PackCard, PackCardSkeleton } from './PackCard';

const OFFLINE_TEXTS = {
  title: 'You’re offline',
  message: 'Connect to the internet to buy credits.',
};

interface Props {
  busyPackId: string | undefined;
  onBuy: (packId: string) => void;
}

export function PackList({ busyPackId, onBuy }: Props): ReactElement {
  const isOnline = useIsOnline();
  const { data: offers, error, refetch } = useOffers();

  if (offers) {
    return (
      <View style={styles.list}>
        {!isOnline && <Notice tone="offline" {...OFFLINE_TEXTS} />}
        {offers.map((offer) => (
          <PackCard
            key={offer.packId}
            offer={offer}
            isBusy={busyPackId === offer.packId}
            isDisabled={!isOnline || busyPackId !== undefined}
            onBuy={() => onBuy(offer.packId)}
          />
        ))}
      </View>
    );
  }
  if (!isOnline) {
    return <EmptyState icon="cloud-offline-outline" color="textMuted" {...OFFLINE_TEXTS} />;
  }
  if (error) {
    return (
      <EmptyState
        icon="storefront-outline"
        color="textMuted"
        title="Packs are unavailable"
        message={describeError(error)}
      >
        <Button label="Retry" icon="refresh" variant="secondary" onPress={() => refetch()} />
      </EmptyState>
    );
  }
  return (
    <View accessible aria-label="Loading packs" aria-busy style={styles.list}>
      <PackCardSkeleton />
      <PackCardSkeleton />
      <PackCardSkeleton />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
});
