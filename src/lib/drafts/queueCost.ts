import type { AnalysisMode, Investigation, Profile } from '../api/generated/types.gen';
import { formatCount } from '../formatting';
import { countAvailableRuns } from '../allowance';
import { isQueued, type Draft } from './draft';

const COST_UNITS: Record<AnalysisMode, string> = { quick: 'free scan', deep: 'credit' };

/** Returns a warning if the queued drafts of `mode` cost more than the last known allowance. */
export function describeQueueShortfall(
  drafts: ReadonlyMap<string, Draft>,
  records: ReadonlyMap<string, Investigation>,
  profile: Profile,
  mode: AnalysisMode,
): string | null {
  const queuedCount = [...drafts.values()].filter(
    (draft) => draft.mode === mode && isQueued(draft) && !records.has(draft.id),
  ).length;
  // A run in progress has reserved its cost, which the profile still counts as available.
  const reservedCount = [...records.values()].filter(
    (record) => record.mode === mode && record.status === 'processing',
  ).length;
  const availableCount = Math.max(countAvailableRuns(profile, mode) - reservedCount, 0);
  if (queuedCount <= availableCount) return null;

  const cost = formatCount(queuedCount, COST_UNITS[mode]);
  const remainder = formatCount(queuedCount - availableCount, 'draft');
  return `Your queue needs ${cost} and you have ${availableCount || 'none'} left, so ${remainder} will stay on this phone to submit later.`;
}
