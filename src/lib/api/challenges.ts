import { z } from 'zod';
import { getErrorCode } from '../appError';
import type { ApiClient } from './client';
import type {
  AttemptResult,
  Challenge,
  ChallengeAnswers,
  TodayChallenge,
} from './generated/types.gen';
import { zAttemptResult, zChallenge, zTodayChallenge } from './generated/zod.gen';

function getTimeZone(): string {
  return Intl.DateTimeFormat().resolvedOptions().timeZone;
}

/** Resolves to null when the server has no challenge to offer. */
export async function getTodayChallenge(api: ApiClient): Promise<TodayChallenge | null> {
  const params = { timeZone: getTimeZone() };
  try {
    return await api.requestJson(zTodayChallenge, { url: '/challenges/today', params });
  } catch (error) {
    if (getErrorCode(error) === 'no_challenge') return null;
    throw error;
  }
}

export function listPracticeChallenges(api: ApiClient): Promise<Challenge[]> {
  return api.requestJson(z.array(zChallenge), { url: '/challenges/practice' });
}

export function submitAttempt(
  api: ApiClient,
  challengeId: string,
  answers: ChallengeAnswers,
): Promise<AttemptResult> {
  return api.requestJson(zAttemptResult, {
    method: 'POST',
    url: `/challenges/${challengeId}/attempts`,
    data: { answers, timeZone: getTimeZone() },
  });
}
