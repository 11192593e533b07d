import type { ReactElement } from 'react';
import { getErrorCode } from '@/src/lib/appError';
import { useLedger } from '@/src/lib/queries/credits';
import { useIsOnline } from '@/src/lib/queryClient';
import { EmptyState } from '../ui/EmptyState';
import { ErrorNotice } from '../ui/ErrorNotice';
import { ListCard } from '../ui/ListCard';
import { Notice } from '../ui/Notice';
import { Section } from '../ui/Section';
import { TextButton } from '../ui/TextButton';
import { LedgerRow, LedgerRowSkeleton } from './LedgerRow';

interface Props {
  isRestoring: boolean;
  onRestore: () => void;
}

export function PurchaseHistory({ isRestoring, onRestore }: Props): ReactElement {
  const isOnline = useIsOnline();
  const ledger = useLedger();
  const { data: entries, error, isPending } = ledger;
  return (
    <Section
      title="Purchase history"
      action={{
        label: isRestoring ? 'Restoring…' : 'Restore',
        isDisabled: isRestoring || !isOnline,
        onPress: onRestore,
      }}
    >
      {!isOnline && !entries && (
        <Notice tone="offline" message="Your history will load when you’re back online." />
      )}
      {isOnline && error && (
        <ErrorNotice
          title="Your history didn’t load"
          errorCode={getErrorCode(error)}
          onRetry={ledger.isFetchNextPageError ? ledger.fetchNextPage : ledger.refetch}
        />
      )}
      {isOnline && isPending && (
        <ListCard>
          <LedgerRowSkeleton />
        </ListCard>
      )}
      {entries?.length === 0 && (
        <EmptyState
          icon="receipt-outline"
          color="textMuted"
          title="No history yet"
          message="Packs you buy and credits you use will be listed here."
        />
      )}
      {entries && entries.length > 0 && (
        <ListCard>
          {entries.map((entry) => (
            <LedgerRow key={entry.id} entry={entry} />
          ))}
          {ledger.isFetchingNextPage && <LedgerRowSkeleton />}
          {isOnline && ledger.hasNextPage && !ledger.isFetchingNextPage && (
            <TextButton label="Show older entries" onPress={ledger.fetchNextPage} />
          )}
        </ListCard>
      )}
    </Section>
  );
}
