import type { ReactElement } from 'react';
import { useIsOnline } from '@/src/hooks/useIsOnline';
import { useLedger } from '@/src/hooks/useStoreQueries';
import { describeError } from '@/src/lib/errorMessages';
import { ListCard } from '../ui/ListCard';
import { Notice } from '../ui/Notice';
import { Section } from '../ui/Section';
import { LedgerList } from './LedgerList';
import { LedgerRowSkeleton } from './LedgerRow';

interface Props {
  isRestoring: boolean;
  onRestore: () => void;
}

export function PurchaseHistory({ isRestoring, onRestore }: Props): ReactElement {
  const isOnline = useIsOnline();
  const { data: entries, error, isPending, refetch } = useLedger();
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
        <Notice
          tone="error"
          title="Your history didn’t load"
          message={describeError(error)}
          action={{ label: 'Retry', onPress: refetch }}
        />
      )}
      {isOnline && isPending && (
        <ListCard>
          <LedgerRowSkeleton />
        </ListCard>
      )}
      {entries && <LedgerList entries={entries} />}
    </Section>
  );
}
