import type { Database } from '../database/pool.js';
import { ATTEMPT_COLUMNS } from './attemptQueries.js';
import type { Challenge, ExplainedStep } from './schemas.js';

/** Contains the answers: pass it through removeAnswers before it reaches a client. */
export interface ChallengeRow extends Challenge {
  steps: ExplainedStep[];
}

/**
 * $1 is the ID of the user whose attempt is included. A question of the daily pool is served only
 * as a dated copy.
 */
const SELECT_CHALLENGES = `
  SELECT id, to_json(date) AS date, topic, title, image_key AS "imageKey", credit AS "imageCredit",
    width AS "imageWidth", height AS "imageHeight", steps,
    (SELECT to_json(attempt) FROM (
       SELECT ${ATTEMPT_COLUMNS} FROM challenge_attempts
       WHERE user_id = $1 AND challenge_id = challenges.id
     ) attempt) AS attempt
  FROM challenges JOIN challenge_images ON storage_key = image_key
  WHERE NOT is_in_daily_pool`;

export async function findChallenge(
  database: Database,
  userId: string,
  challengeId: string,
): Promise<ChallengeRow | undefined> {
  const statement = `${SELECT_CHALLENGES} AND id = $2`;
  return (await database.query<ChallengeRow>(statement, [userId, challengeId])).rows[0];
}

export async function findDailyChallenge(
  database: Database,
  userId: string,
  date: string,
): Promise<ChallengeRow | undefined> {
  const statement = `${SELECT_CHALLENGES} AND date = $2`;
  return (await database.query<ChallengeRow>(statement, [userId, date])).rows[0];
}

/** Groups the questions by topic. A topic is positioned by its first question. */
export async function selectPracticeChallenges(
  database: Database,
  userId: string,
): Promise<ChallengeRow[]> {
  const { rows } = await database.query<ChallengeRow>(
    `${SELECT_CHALLENGES} AND date IS NULL
     ORDER BY min(sort_order) OVER (PARTITION BY topic), topic, sort_order, id`,
    [userId],
  );
  return rows;
}

/** Copies the daily pool's least recently used question to `date`, unless `date` has a challenge. */
export async function copyPoolQuestion(database: Database, date: string): Promise<void> {
  // Unused questions are ordered by their relative position in their topic, which spreads each
  // topic evenly over the rotation.
  await database.query(
    `INSERT INTO challenges (date, topic, title, image_key, steps, source_id)
     SELECT $1, topic, title, image_key, steps, id FROM challenges question WHERE is_in_daily_pool
     WINDOW same_topic AS (PARTITION BY topic)
     ORDER BY (SELECT max(date) FROM challenges WHERE source_id = question.id) NULLS FIRST,
       (row_number() OVER (same_topic ORDER BY sort_order) - 0.5) / count(*) OVER same_topic, topic
     LIMIT 1
     ON CONFLICT (date) DO NOTHING`,
    [date],
  );
}
