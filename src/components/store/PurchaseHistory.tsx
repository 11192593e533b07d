import type { ReactElement } from 'react';
import { useIsOnline } from '@/src/hooks/useIsOnline';
import { useLedger, useRestore } from '@/src/hooks/useStoreQueries';
import { getErrorCode } from '@/src/lib/appError';
import { describeError } from '@/src/lib/errorMessages';
import { describeStoreError } from '@/src/lib/store/purchaseNotices';
import { ListCard } from '../ListCard';
import { Notice } from '../Notice';
import { Section } from '../Section';
import { LedgerList } from './LedgerList';
import { LedgerRowSkeleton } from './LedgerRow';

export function PurchaseHistory(): ReactElement {
  const isOnline = useIsOnline();
  const ledger = useLedger();
  const restore = useRestore();

  function renderNotice(): ReactElement | null {
    if (!isOnline) {
      if (ledger.data) return null;
      return <Notice tone="offline" message="Your history will load when you’re back online." />;
    }
    if (ledger.error) {
      return (
        <Notice
          tone="error"
          title="Your history could not be loaded"
          message={describeError(ledger.error)}
          action={{ label: 'Retry', onPress: () => ledger.refetch() }}
        />
      );
    }
    if (restore.error) {
      const message = describeStoreError(getErrorCode(restore.error));
      return <Notice tone="error" title="Restore didn’t finish" message={message} />;
    }
    if (!restore.isSuccess) return null;
    return <Notice tone="success" message="Your balance and history are up to date." />;
  }

  return (
    <Section
      title="Purchase history"
      action={{
        label: restore.isPending ? 'Restoring…' : 'Restore',
        isDisabled: restore.isPending || !isOnline,
        onPress: restore.mutate,
      }}
    >
      {renderNotice()}
      {ledger.data && <LedgerList entries={ledger.data} />}
      {ledger.isPending && isOnline && (
        <ListCard>
          <LedgerRowSkeleton />
        </ListCard>
      )}
    </Section>
  );
}
