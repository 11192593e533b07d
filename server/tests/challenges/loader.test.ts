import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { beforeEach, describe, expect, test } from 'vitest';
import { loadStarterChallenges } from '../../src/challenges/starterContent.js';
import { startTestServer } from '../support/testServer.js';
import { signInUser } from '../support/users.js';
import { getToday, listPractice } from './fixtures.js';

const server = await startTestServer();
const { pool, dependencies } = server;

beforeEach(async () => {
  await pool.query('TRUNCATE challenge_images, loaded_starter_questions CASCADE');
});

test('26 starter questions load as practice, with opaque image keys', async () => {
  await loadStarterChallenges(dependencies);

  const imageKey = expect.stringMatching(/^[0-9a-f-]{36}\.jpg$/);
  expect(await listPractice(await signInUser(server))).toMatchObject(
    Array(26).fill({ imageKey, imageCredit: 'Illustration' }),
  );
});

test('a second load adds no question and no file', async () => {
  await loadStarterChallenges(dependencies);
  const fileNames = await readdir(path.join(server.imageDirectory, 'full'));

  expect(await loadStarterChallenges(dependencies)).toBe(0);
  expect(await readdir(path.join(server.imageDirectory, 'full'))).toEqual(fileNames);
});

test("a second load keeps an operator's edits and deletions", async () => {
  await loadStarterChallenges(dependencies);
  await pool.query(`DELETE FROM challenges WHERE title <> 'Read this road cut'`);
  await pool.query(`UPDATE challenges SET title = 'Edited'`);

  await loadStarterChallenges(dependencies);

  expect((await pool.query('SELECT title FROM challenges')).rows).toEqual([{ title: 'Edited' }]);
});

test('simultaneous loads add each question once', async () => {
  await Promise.all([loadStarterChallenges(dependencies), loadStarterChallenges(dependencies)]);

  expect((await pool.query('SELECT FROM challenges')).rowCount).toBe(56);
});

test('a question whose image could not be saved is added by the next load', async () => {
  const saveImage = () => Promise.reject(new Error('disk full'));
  const imageStore = { ...dependencies.imageStore, saveImage };
  await expect(loadStarterChallenges({ pool, imageStore })).rejects.toThrow('disk full');

  expect(await loadStarterChallenges(dependencies)).toBe(56);
});

describe('the starter rotation', () => {
  async function listDailyChallenges(dayCount: number) {
    await loadStarterChallenges(dependencies);
    const challenges = [];
    for (let day = 1; day <= dayCount; day += 1) {
      dependencies.getCurrentTime = () => new Date(Date.UTC(2027, 0, day));
      challenges.push(await getToday(await signInUser(server)));
    }
    return challenges;
  }

  test('repeats no question in 30 days', async () => {
    const challenges = await listDailyChallenges(30);

    expect(new Set(challenges.map(({ imageKey }) => imageKey)).size).toBe(30);
  });

  test('changes topic every day', async () => {
    const topics = (await listDailyChallenges(31)).map(({ topic }) => topic);

    expect(topics.filter((topic, index) => topic === topics[index - 1])).toEqual([]);
  });
});
