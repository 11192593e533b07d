import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useAccount } from '@/src/context/AccountContext';
import { useProfile } from '@/src/lib/queries/profile';
import type { AnalysisMode } from '@/src/lib/api/generated/types.gen';
import { describeQueueShortfall } from '@/src/lib/drafts/queueCost';
import { useIsOnline } from '@/src/lib/queryClient';
import { Notice } from '../ui/Notice';

const STORE_ACTION = { label: 'Go to Store', onPress: () => router.navigate('/store') };

interface Props {
  mode: AnalysisMode;
}

export function QueueCostNotice({ mode }: Props): ReactElement | null {
  const { draftStore, fieldbookStore } = useAccount();
  const drafts = useStore(draftStore.state, (state) => state.drafts);
  const records = useStore(fieldbookStore.state, (state) => state.records);
  const profile = useProfile();
  const isOnline = useIsOnline();
  const message = describeQueueShortfall(drafts, records, profile, mode);
  if (message === null) return null;
  return (
    <Notice
      tone="warning"
      message={message}
      action={mode === 'deep' && isOnline ? STORE_ACTION : undefined}
    />
  );
}
