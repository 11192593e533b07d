import { readdir, readFile } from 'node:fs/promises';
import { z } from 'zod';
import { runTransaction } from '../database/pool.js';
import { storeChallengeImage, type ContentStorage } from './contentStorage.js';
import { explainedStepSchema } from './schemas.js';

const CONTENT_DIRECTORY = new URL('../../content/', import.meta.url);
const ILLUSTRATION_DIRECTORY = new URL('illustrations/', CONTENT_DIRECTORY);
const POOL_NAMES = ['practice', 'daily'] as const;
const ILLUSTRATION_CREDIT = 'Illustration';

const starterQuestionSchema = z.object({
  imageFileName: z.string(),
  topic: z.string(),
  title: z.string(),
  steps: z.array(explainedStepSchema),
});
type StarterQuestion = z.infer<typeof starterQuestionSchema> & { isInDailyPool: boolean };

/** Returns the questions in display order: by file name, then by index in the file. */
export async function readStarterQuestions(
  poolName: (typeof POOL_NAMES)[number],
): Promise<StarterQuestion[]> {
  const directory = new URL(`${poolName}/`, CONTENT_DIRECTORY);
  const questions = [];
  const fileNames = (await readdir(directory)).filter((name) => name.endsWith('.json'));
  for (const fileName of fileNames.sort()) {
    const json = await readFile(new URL(fileName, directory), 'utf8');
    questions.push(...z.array(starterQuestionSchema).parse(JSON.parse(json)));
  }
  return questions.map((question) => ({ ...question, isInDailyPool: poolName === 'daily' }));
}

/** Returns false if the question was loaded before. */
function loadQuestion(
  { pool, imageStore }: ContentStorage,
  { imageFileName, topic, title, steps, isInDailyPool }: StarterQuestion,
): Promise<boolean> {
  return runTransaction(pool, async (transaction) => {
    const { rowCount } = await transaction.query(
      'INSERT INTO loaded_starter_questions (image_file_name) VALUES ($1) ON CONFLICT DO NOTHING',
      [imageFileName],
    );
    if (rowCount === 0) return false;

    const imageKey = await storeChallengeImage(transaction, imageStore, {
      file: await readFile(new URL(imageFileName, ILLUSTRATION_DIRECTORY)),
      credit: ILLUSTRATION_CREDIT,
    });
    await transaction.query(
      `INSERT INTO challenges (topic, title, image_key, steps, is_in_daily_pool)
       VALUES ($1, $2, $3, $4, $5)`,
      [topic, title, imageKey, JSON.stringify(steps), isInDailyPool],
    );
    return true;
  });
}

/**
 * Adds each starter question to a database at most once, so an operator's edits and deletions
 * persist. Returns the number of questions added.
 */
export async function loadStarterChallenges(storage: ContentStorage): Promise<number> {
  const questionsByPool = await Promise.all(POOL_NAMES.map(readStarterQuestions));
  let addedCount = 0;
  for (const question of questionsByPool.flat()) {
    if (await loadQuestion(storage, question)) addedCount += 1;
  }
  return addedCount;
}
