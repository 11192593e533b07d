import { getSingleRow, type Database } from '../database/pool.js';
import type { ChallengeAttempt } from './schemas.js';
import type { StreakState } from './streak.js';

export const ATTEMPT_COLUMNS = `id, user_id AS "userId", challenge_id AS "challengeId", answers,
  score, steps, is_late AS "isLate", to_json(created_at) AS "createdAt"`;

/** Replaces the user's earlier attempt at the same challenge. */
export async function upsertAttempt(
  transaction: Database,
  attempt: Omit<ChallengeAttempt, 'id'>,
): Promise<ChallengeAttempt> {
  const { userId, challengeId, answers, score, steps, isLate, createdAt } = attempt;
  return getSingleRow(
    await transaction.query<ChallengeAttempt>(
      `INSERT INTO challenge_attempts
         (user_id, challenge_id, answers, score, steps, is_late, created_at)
       VALUES ($1, $2, $3, $4, $5, $6, $7)
       ON CONFLICT (user_id, challenge_id) DO UPDATE SET answers = excluded.answers,
         score = excluded.score, steps = excluded.steps, created_at = excluded.created_at
       RETURNING ${ATTEMPT_COLUMNS}`,
      [userId, challengeId, answers, score, JSON.stringify(steps), isLate, createdAt],
    ),
  );
}

export async function updateStreak(
  transaction: Database,
  userId: string,
  { streak, lastChallengeDate }: StreakState,
): Promise<void> {
  await transaction.query(
    'UPDATE profiles SET streak = $2, last_challenge_date = $3 WHERE id = $1',
    [userId, streak, lastChallengeDate],
  );
}

/** Lists the dates in the ISO week of `date` whose challenge the user completed in time. */
export async function listCompletedDates(
  database: Database,
  userId: string,
  date: string,
): Promise<string[]> {
  const { rows } = await database.query<{ completedDate: string }>(
    `SELECT to_json(date) AS "completedDate"
     FROM challenge_attempts JOIN challenges ON challenges.id = challenge_id
     WHERE user_id = $1 AND NOT is_late AND date_trunc('week', date) = date_trunc('week', $2::date)
     ORDER BY date`,
    [userId, date],
  );
  return rows.map((row) => row.completedDate);
}

/** True when the user has attempted another copy of the question, on any date or as practice. */
export async function hasAttemptedQuestion(
  database: Database,
  userId: string,
  challengeId: string,
): Promise<boolean> {
  const { rows } = await database.query(
    `SELECT FROM challenge_attempts
     JOIN challenges attempted ON attempted.id = challenge_id
     JOIN challenges shown ON attempted.source_id = shown.source_id
       OR (attempted.image_key, attempted.title) = (shown.image_key, shown.title)
     WHERE user_id = $1 AND shown.id = $2 AND attempted.id <> $2
     LIMIT 1`,
    [userId, challengeId],
  );
  return rows.length > 0;
}
