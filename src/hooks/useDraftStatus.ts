import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useAccount } from '@/src/context/AccountContext';
import type { Draft } from '@/src/lib/drafts/draft';
import { getDraftStatus, getSendAttempt, type DraftStatus } from '@/src/lib/drafts/draftStatus';
import { useIsOnline } from '@/src/lib/queryClient';

export function useDraftStatus(draft: Draft): DraftStatus {
  const isOnline = useIsOnline();
  return useStore(
    useAccount().retryScheduler.attempts,
    useShallow((attempts) => getDraftStatus(draft, getSendAttempt(draft, attempts), isOnline)),
  );
}
