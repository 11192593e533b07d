import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useAccount } from '@/src/context/AccountContext';
import { getRun, type Draft } from '@/src/lib/drafts/draft';
import { getDraftStatus, type DraftStatus } from '@/src/lib/drafts/draftStatus';
import { getSendAttempt } from '@/src/lib/drafts/uploadQueue';
import { useIsOnline } from '@/src/lib/queryClient';

export function useDraftStatus(draft: Draft): DraftStatus {
  const isOnline = useIsOnline();
  return useStore(
    useAccount().retryScheduler.attempts,
    useShallow((attempts) => getDraftStatus(draft, getSendAttempt(draft, attempts), isOnline)),
  );
}

/** Returns the draft that has a run queued for `investigationId`, which may already be saved. */
export function useDraftWithRun(investigationId: string): Draft | undefined {
  const draft = useStore(useAccount().draftStore.state, ({ drafts }) =>
    drafts.get(investigationId),
  );
  return draft && getRun(draft) ? draft : undefined;
}

export function useDraftCount(): number {
  return useStore(
    useAccount().draftStore.state,
    (state) => state.drafts.size + state.unreadableCount,
  );
}
