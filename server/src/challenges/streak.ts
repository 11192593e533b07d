import { getLocalDate, getPreviousDate } from './localDates.js';
import type { LocalZone } from './schemas.js';

const GRACE_PERIOD_MS = 60 * 60 * 1000;

export interface StreakState {
  streak: number;
  lastChallengeDate: string | null;
}

/** The stored streak changes only with an attempt, so a lapse is derived when it is read. */
export function getStreakOnDate({ streak, lastChallengeDate }: StreakState, date: string): number {
  const isActive = lastChallengeDate !== null && lastChallengeDate >= getPreviousDate(date);
  return isActive ? streak : 0;
}

export function advanceStreak(state: StreakState, challengeDate: string): StreakState {
  if (state.lastChallengeDate !== null && challengeDate <= state.lastChallengeDate) return state;
  return { streak: getStreakOnDate(state, challengeDate) + 1, lastChallengeDate: challengeDate };
}

/** A daily challenge counts on its date and for GRACE_PERIOD_MS after the following midnight. */
export function isPastDeadline(challengeDate: string, now: Date, zone: LocalZone): boolean {
  return challengeDate < getLocalDate(new Date(now.getTime() - GRACE_PERIOD_MS), zone);
}
