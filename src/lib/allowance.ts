import dayjs from 'dayjs';
import type { AnalysisMode, Profile } from './api/generated/types.gen';

/** Returns the runs that the last known profile pays for. The weekly reset applies offline too. */
export function countAvailableRuns(profile: Profile, mode: AnalysisMode): number {
  if (mode === 'deep') return profile.creditBalance;
  const hasReset = Date.now() >= Date.parse(profile.quickScansResetAt);
  return hasReset ? profile.quickScanLimit : profile.quickScansRemaining;
}

/** Returns "Mon 11 Jan". The date is the UTC one, because the quota is counted in UTC. */
export function formatResetDate(profile: Profile): string {
  const utcDate = new Date(profile.quickScansResetAt).toISOString().slice(0, 10);
  return dayjs(utcDate).format('ddd D MMM');
}

/** Returns "Mon 13:00", in the phone's time zone. */
export function formatLocalResetTime(profile: Profile): string {
  return dayjs(profile.quickScansResetAt).format('ddd HH:mm');
}
