import { useStore } from 'zustand';
import { useAccount } from '@/src/context/AccountContext';
import { getSendErrorCode } from '@/src/lib/drafts/draftStatus';
import { useIsOnline } from './useIsOnline';

/** True when the phone has a network, but the last sync or upload got no usable answer. */
export function useIsServerFailing(): boolean {
  const { draftStore, fieldbookSync, uploadQueue } = useAccount();
  const isOnline = useIsOnline();
  const drafts = useStore(draftStore.state, (state) => state.drafts);
  const hasSyncFailed = useStore(fieldbookSync.state, ({ errorCode }) => errorCode !== null);
  const hasUploadFailed = useStore(uploadQueue.state, (upload) =>
    [...drafts.values()].some((draft) => getSendErrorCode(draft, upload) === 'unreachable'),
  );
  return isOnline && (hasSyncFailed || hasUploadFailed);
}
