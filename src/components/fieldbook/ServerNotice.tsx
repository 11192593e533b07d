import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useAccount } from '@/src/context/AccountContext';
import { getErrorCode } from '@/src/lib/appError';
import { getSendAttempt } from '@/src/lib/drafts/uploadQueue';
import { useSyncStatus } from '@/src/lib/queries/fieldbook';
import { refreshAccount } from '@/src/lib/session/account';
import { RefreshNotice } from '../ui/RefreshNotice';

interface Props {
  /** True when another query of the screen could not refresh. */
  hasOtherFailure?: boolean;
}

/** Shown when the latest sync, poll or upload got no usable response. */
export function ServerNotice({ hasOtherFailure = false }: Props): ReactElement {
  const account = useAccount();
  const { syncErrorCode } = useSyncStatus();
  const drafts = useStore(account.draftStore.state, (state) => state.drafts);
  const hasUploadFailed = useStore(account.retryScheduler.attempts, (attempts) =>
    [...drafts.values()].some(
      (draft) => getErrorCode(getSendAttempt(draft, attempts).failure?.error) === 'unreachable',
    ),
  );
  return (
    <RefreshNotice
      hasFailed={syncErrorCode !== null || hasUploadFailed || hasOtherFailure}
      refresh={() => refreshAccount(account)}
    />
  );
}
