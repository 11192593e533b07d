import type { ReactElement } from 'react';
import { getErrorCode } from '@/src/lib/appError';
import { useLedger } from '@/src/lib/queries/credits';
import { useIsOnline } from '@/src/lib/queryClient';
import { ErrorNotice } from '../ui/ErrorNotice';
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
        <ErrorNotice
          title="Your history didn’t load"
          errorCode={getErrorCode(error)}
          onRetry={refetch}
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
