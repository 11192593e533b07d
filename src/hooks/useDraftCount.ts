import { useStore } from 'zustand';
import { useAccount } from '@/src/context/AccountContext';

export function useDraftCount(): number {
  return useStore(
    useAccount().draftStore.state,
    (state) => state.drafts.size + state.unreadableCount,
  );
}
