import { countAvailableRuns } from '../allowance';
import type { AnalysisMode, Investigation, Profile } from '../api/generated/types.gen';
import { formatCount } from '../formatting';
import { getRun, type Draft } from './draft';

const COST_UNITS: Record<AnalysisMode, string> = { quick: 'free scan', deep: 'credit' };

/** Counts the queued runs of `mode`, and those that the allowance covers. */
export function countRuns(
  drafts: Draft[],
  records: ReadonlyMap<string, Investigation>,
  profile: Profile,
  mode: AnalysisMode,
): { queuedCount: number; availableCount: number } {
  const queuedCount = drafts.filter((draft) => {
    const isSubmitted = (records.get(draft.id)?.status ?? 'draft') !== 'draft';
    return draft.mode === mode && getRun(draft) && !isSubmitted;
  }).length;
  // A run in progress has reserved its cost, which the profile still counts as available.
  const reservedCount = [...records.values()].filter(
    (record) => record.mode === mode && record.status === 'processing',
  ).length;
  return {
    queuedCount,
    availableCount: Math.max(countAvailableRuns(profile, mode) - reservedCount, 0),
  };
}

/** Returns a warning if the queued drafts of `mode` cost more than the last known allowance. */
export function describeQueueShortfall(
  drafts: ReadonlyMap<string, Draft>,
  records: ReadonlyMap<string, Investigation>,
  profile: Profile,
  mode: AnalysisMode,
): string | null {
  const { queuedCount, availableCount } = countRuns([...drafts.values()], records, profile, mode);
  if (!profile.hasAiConsent || queuedCount <= availableCount) return null;

  const cost = formatCount(queuedCount, COST_UNITS[mode]);
  const remainder = formatCount(queuedCount - availableCount, 'stop');
  return `Your queue needs ${cost} and you have ${availableCount || 'none'} left, so ${remainder} will be saved without an analysis.`;
}
