import { readdir, readFile } from 'node:fs/promises';
import { z } from 'zod';
import { runTransaction } from '../database/transaction.js';
import { insertPracticeChallenge, markQuestionLoaded } from './contentQueries.js';
import { storeChallengeImage, type ContentStorage } from './contentStorage.js';
import { explainedStepSchema } from './schemas.js';

const QUESTION_DIRECTORY = new URL('../../content/questions/', import.meta.url);
const ILLUSTRATION_DIRECTORY = new URL('../../content/illustrations/', import.meta.url);
const ILLUSTRATION_CREDIT = 'Illustration';

const starterQuestionSchema = z.object({
  imageFileName: z.string(),
  topic: z.string(),
  title: z.string(),
  steps: z.array(explainedStepSchema),
});
type StarterQuestion = z.infer<typeof starterQuestionSchema>;

/** Returns the questions in display order: by file name, then by index in the file. */
export async function readStarterQuestions(): Promise<StarterQuestion[]> {
  const questions: StarterQuestion[] = [];
  const fileNames = (await readdir(QUESTION_DIRECTORY)).filter((name) => name.endsWith('.json'));
  for (const fileName of fileNames.sort()) {
    const json = await readFile(new URL(fileName, QUESTION_DIRECTORY), 'utf8');
    questions.push(...z.array(starterQuestionSchema).parse(JSON.parse(json)));
  }
  return questions;
}

/** Returns false if `question` was loaded before. */
function loadQuestion(
  { pool, imageStore }: ContentStorage,
  question: StarterQuestion,
): Promise<boolean> {
  return runTransaction(pool, async (transaction) => {
    const isNew = await markQuestionLoaded(transaction, question.imageFileName);
    if (!isNew) return false;

    const imageKey = await storeChallengeImage(transaction, imageStore, {
      file: await readFile(new URL(question.imageFileName, ILLUSTRATION_DIRECTORY)),
      credit: ILLUSTRATION_CREDIT,
    });
    await insertPracticeChallenge(transaction, { ...question, imageKey });
    return true;
  });
}

/**
 * Adds each starter question to a database at most once, so an operator's edits and deletions
 * persist. Returns the number of questions added.
 */
export async function loadStarterChallenges(storage: ContentStorage): Promise<number> {
  let addedCount = 0;
  for (const question of await readStarterQuestions()) {
    if (await loadQuestion(storage, question)) addedCount += 1;
  }
  return addedCount;
}
