import { useStore } from 'zustand';
import { useAccount } from '@/src/context/AccountContext';
import { countAvailableRuns, formatLocalResetTime } from '@/src/lib/allowance';
import type { AnalysisMode, Profile } from '@/src/lib/api/generated/types.gen';
import { countRuns } from '@/src/lib/drafts/queueCost';
import { useProfile } from '@/src/lib/queries/profile';

interface Allowance {
  count: number;
  /** What the analysis needs. Null unless `count` is 0. */
  hint: string | null;
}

function describeNeed(profile: Profile, mode: AnalysisMode): string {
  if (countAvailableRuns(profile, mode) > 0) {
    return `Queued or running analyses will use your last ${mode === 'deep' ? 'credit' : 'free scan'}.`;
  }
  return mode === 'deep'
    ? 'A Deep Analysis needs 1 credit.'
    : `Free scans return ${formatLocalResetTime(profile)}, your time.`;
}

/** Returns the runs left after every queued and running one, except the draft `investigationId`. */
export function useAllowance(mode: AnalysisMode, investigationId?: string): Allowance {
  const { draftStore, fieldbookStore } = useAccount();
  const drafts = useStore(draftStore.state, (state) => state.drafts);
  const records = useStore(fieldbookStore.state, (state) => state.records);
  const profile = useProfile();
  const otherDrafts = [...drafts.values()].filter(({ id }) => id !== investigationId);
  const { queuedCount, availableCount } = countRuns(otherDrafts, records, profile, mode);
  const count = Math.max(availableCount - queuedCount, 0);
  return { count, hint: count === 0 ? describeNeed(profile, mode) : null };
}
