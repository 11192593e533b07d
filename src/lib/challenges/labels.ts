import type { Challenge, ChallengeAttempt, ChallengeStage } from '../api/generated/types.gen';
import { getErrorCode } from '../appError';
import { describeError } from '../errorMessages';
import { countCompleted } from './practice';

export const DAILY_CHALLENGE_TITLE = 'Today’s challenge';
export const OFFLINE_MESSAGE = 'You’re offline. Checking answers needs a connection.';

export const STAGE_LABELS: Record<ChallengeStage, string> = {
  observation: 'Observation',
  interpretation: 'Interpretation',
  verification: 'Verification',
};

export function formatStreak(streak: number): string {
  return streak === 0 ? 'Start a streak' : `${streak}-day streak`;
}

export function formatScore({ score, steps }: ChallengeAttempt): string {
  return `Scored ${score} of ${steps.length}`;
}

export function getScoreCaption({ score, steps }: ChallengeAttempt): string {
  if (score === steps.length) return 'Full marks';
  if (score === steps.length - 1) return 'Good eye';
  return score === 0 ? 'See why below' : 'A start';
}

export function formatProgress(challenges: Challenge[]): string {
  return `${countCompleted(challenges)} of ${challenges.length} done`;
}

export function describeSubmitError(error: unknown): string {
  if (getErrorCode(error) === 'not_found')
    return 'This question is no longer available. Close it and choose another in Learn.';
  if (getErrorCode(error) === 'challenge_changed') return describeError(error);
  return `Your answers are still here. ${describeError(error)}`;
}
