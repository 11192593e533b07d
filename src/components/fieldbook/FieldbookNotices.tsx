import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useAccount } from '@/src/context/AccountContext';
import { formatCount } from '@/src/lib/formatting';
import { useSyncStatus } from '@/src/lib/queries/fieldbook';
import { Notice } from '../ui/Notice';
import { QueueCostNotice } from './QueueCostNotice';

/** Says where the phone's copy of the Fieldbook or its queue needs attention. */
export function FieldbookNotices(): ReactElement {
  const { draftStore, fieldbookStore } = useAccount();
  const unreadableCount = useStore(draftStore.state, (state) => state.unreadableCount);
  const hasFailedWrite = useStore(fieldbookStore.state, (state) => state.hasFailedWrite);
  const { missingCount, syncErrorCode } = useSyncStatus();
  return (
    <>
      <QueueCostNotice mode="quick" />
      <QueueCostNotice mode="deep" />
      {missingCount > 0 && (
        <Notice
          tone="warning"
          title={`${formatCount(missingCount, 'record')} missing from this phone`}
          message={`Everything is safe in your account. ${syncErrorCode ? 'Loading carries on when Handlens can be reached.' : 'Update Handlens to see it all.'}`}
        />
      )}
      {unreadableCount > 0 && (
        <Notice
          tone="warning"
          message={`${formatCount(unreadableCount, 'draft')} can’t be opened. Nothing has been deleted: keep Handlens installed and look for an update.`}
        />
      )}
      {hasFailedWrite && (
        <Notice
          tone="warning"
          message="Your latest changes are in your account, but not on this phone. Free up some storage to read them offline."
        />
      )}
    </>
  );
}
