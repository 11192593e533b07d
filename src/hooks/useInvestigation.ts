import { useStore } from 'zustand';
import { useAccount } from '@/src/context/AccountContext';
import type { Investigation } from '@/src/lib/api/generated/types.gen';
import type { Draft } from '@/src/lib/drafts/draft';

export function useInvestigation(id: string): { record?: Investigation; draft?: Draft } {
  const { draftStore, fieldbookStore } = useAccount();
  const record = useStore(fieldbookStore.state, ({ records }) => records.get(id));
  const draft = useStore(draftStore.state, ({ drafts }) => drafts.get(id));
  return { record, draft };
}
