import { selectProfile } from '../accounts/profileQueries.js';
import type { Database } from '../database/pool.js';
import type { Dependencies } from '../dependencies.js';
import { HttpError } from '../http/httpError.js';
import { hasAttemptedQuestion, listCompletedDates } from './attemptQueries.js';
import { getLocalDate } from './localDates.js';
import {
  copyPoolQuestion,
  findDailyChallenge,
  selectPracticeChallenges,
  type ChallengeRow,
} from './queries.js';
import type { Challenge, LocalZone, TodayChallenge } from './schemas.js';
import { getStreakOnDate } from './streak.js';

function removeAnswers(challenge: ChallengeRow): Challenge {
  const steps = challenge.steps.map(({ stage, prompt, options }) => ({ stage, prompt, options }));
  return { ...challenge, steps };
}

async function findOrCreateDailyChallenge(
  database: Database,
  userId: string,
  date: string,
): Promise<ChallengeRow> {
  const scheduledChallenge = await findDailyChallenge(database, userId, date);
  if (scheduledChallenge) return scheduledChallenge;

  await copyPoolQuestion(database, date);
  const copiedChallenge = await findDailyChallenge(database, userId, date);
  if (copiedChallenge) return copiedChallenge;

  const message = `No challenge is scheduled for ${date}, and the daily pool is empty.`;
  throw new HttpError(404, 'no_challenge', message);
}

export async function getTodayChallenge(
  { pool, getCurrentTime }: Dependencies,
  userId: string,
  zone: LocalZone,
): Promise<TodayChallenge> {
  const date = getLocalDate(getCurrentTime(), zone);
  const challenge = await findOrCreateDailyChallenge(pool, userId, date);
  return {
    ...removeAnswers(challenge),
    date,
    isReview: await hasAttemptedQuestion(pool, userId, challenge.id),
    streak: getStreakOnDate(await selectProfile(pool, userId), date),
    completedDates: await listCompletedDates(pool, userId, date),
  };
}

export async function listPracticeChallenges(
  database: Database,
  userId: string,
): Promise<Challenge[]> {
  return (await selectPracticeChallenges(database, userId)).map(removeAnswers);
}
