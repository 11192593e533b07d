import type { Database } from '../database/pool.js';
import type { ChallengeRow } from './queries.js';

export async function insertChallengeImage(
  database: Database,
  image: { storageKey: string; credit: string; width: number; height: number },
): Promise<void> {
  await database.query(
    'INSERT INTO challenge_images (storage_key, credit, width, height) VALUES ($1, $2, $3, $4)',
    [image.storageKey, image.credit, image.width, image.height],
  );
}

export async function insertQuestion(
  database: Database,
  question: Pick<ChallengeRow, 'topic' | 'title' | 'imageKey' | 'steps'> & {
    isInDailyPool: boolean;
  },
): Promise<void> {
  const { topic, title, imageKey, steps, isInDailyPool } = question;
  await database.query(
    `INSERT INTO challenges (topic, title, image_key, steps, is_in_daily_pool)
     VALUES ($1, $2, $3, $4, $5)`,
    [topic, title, imageKey, JSON.stringify(steps), isInDailyPool],
  );
}

/** Returns false if the question was already marked. */
export async function markQuestionLoaded(
  transaction: Database,
  imageFileName: string,
): Promise<boolean> {
  const { rowCount } = await transaction.query(
    'INSERT INTO loaded_starter_questions (image_file_name) VALUES ($1) ON CONFLICT DO NOTHING',
    [imageFileName],
  );
  return rowCount === 1;
}
