import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useAccount } from '@/src/context/AccountContext';
import type { Draft } from '@/src/lib/drafts/draft';
import { getDraftStatus, type DraftStatus } from '@/src/lib/drafts/draftStatus';
import { useIsOnline } from './useIsOnline';

export function useDraftStatus(draft: Draft): DraftStatus {
  const isOnline = useIsOnline();
  return useStore(
    useAccount().uploadQueue.state,
    useShallow((upload) => getDraftStatus(draft, upload, isOnline)),
  );
}
