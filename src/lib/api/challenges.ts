import dayjs from 'dayjs';
import { getErrorCode } from '../appError';
import { requestList, type ApiClient } from './client';
import type { AttemptResult, Challenge, TodayChallenge } from './generated/types.gen';
import { zAttemptResult, zChallenge, zTodayChallenge } from './generated/zod.gen';

/** The offset serves a server that does not know the zone's name. */
function getLocalZone(): { timeZone: string; utcOffsetMinutes: number } {
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  return { timeZone, utcOffsetMinutes: dayjs().utcOffset() };
}

/** Resolves to null when the server has no challenge to offer. */
export async function getTodayChallenge(api: ApiClient): Promise<TodayChallenge | null> {
  const params = getLocalZone();
  try {
    return await api.requestJson(zTodayChallenge, { url: '/challenges/today', params });
  } catch (error) {
    if (getErrorCode(error) === 'no_challenge') return null;
    throw error;
  }
}

export async function listPracticeChallenges(api: ApiClient): Promise<Challenge[]> {
  return (await requestList(api, zChallenge, { url: '/challenges/practice' })).items;
}

export function submitAttempt(
  api: ApiClient,
  { id, steps }: Challenge,
  chosenOptions: string[],
): Promise<AttemptResult> {
  const shownOptions = steps.map(({ options }) => options);
  const answers = chosenOptions.map((option, index) => shownOptions[index]?.indexOf(option));
  return api.requestJson(zAttemptResult, {
    method: 'POST',
    url: `/challenges/${id}/attempts`,
    data: { answers, shownOptions, ...getLocalZone() },
  });
}
