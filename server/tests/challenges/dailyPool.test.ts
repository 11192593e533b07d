import { beforeEach, describe, expect, test } from 'vitest';
import { signInUser } from '../support/users.js';
import {
  completeToday,
  getToday,
  listPractice,
  postAttempt,
  startChallengeServer,
  submitAttempt,
} from './fixtures.js';

const server = await startChallengeServer();

beforeEach(() => server.setCurrentTime('2027-01-09T12:00:00Z'));

function insertPoolQuestion(title = 'A') {
  return server.insertChallenge({ title, isInDailyPool: true });
}

describe('a date with nothing scheduled', () => {
  test('uses every question of the pool before repeating one', async () => {
    for (const title of ['A', 'B', 'C']) await insertPoolQuestion(title);
    const user = await signInUser(server);

    const titles = [];
    for (const day of [10, 11, 12, 13, 14, 15]) {
      server.setCurrentTime(`2027-01-${day}T12:00:00Z`);
      titles.push((await getToday(user)).title);
    }

    expect(titles).toEqual(['A', 'B', 'C', 'A', 'B', 'C']);
  });

  test('gives simultaneous requests the same challenge', async () => {
    for (const title of ['A', 'B', 'C']) await insertPoolQuestion(title);
    const user = await signInUser(server);

    const challenges = await Promise.all(Array.from({ length: 8 }, () => getToday(user)));

    expect(new Set(challenges.map(({ id }) => id)).size).toBe(1);
  });

  test('gets 404 no_challenge when only practice questions exist', async () => {
    await server.insertChallenge();
    const user = await signInUser(server);

    const { body } = await user.api.get('/challenges/today?timeZone=UTC').expect(404);

    expect(body.code).toBe('no_challenge');
  });
});

describe('a question of the pool', () => {
  test('is not listed as practice, and neither is its dated copy', async () => {
    await insertPoolQuestion();
    const user = await signInUser(server);
    await getToday(user);

    expect(await listPractice(user)).toEqual([]);
  });

  test('takes no attempt under its own ID', async () => {
    const id = await insertPoolQuestion();

    expect((await postAttempt(await signInUser(server), id)).status).toBe(404);
  });

  test('cannot have a date', async () => {
    await expect(
      server.insertChallenge({ date: '2027-01-09', isInDailyPool: true }),
    ).rejects.toThrow('daily_pool_question_has_no_date');
  });
});

describe('isReview', () => {
  test('is true when the rotation returns to a question that the user attempted', async () => {
    await insertPoolQuestion();
    const user = await signInUser(server);
    await completeToday(user);

    server.setCurrentTime('2027-01-10T12:00:00Z');

    expect((await getToday(user)).isReview).toBe(true);
  });

  test('is true for a scheduled copy of a question that the user practised', async () => {
    const user = await signInUser(server);
    await submitAttempt(user, await server.insertChallenge());
    await server.insertChallenge({ date: '2027-01-09' });

    expect(await getToday(user)).toMatchObject({ isReview: true, attempt: null });
  });

  test('is false when only another user attempted the question', async () => {
    await insertPoolQuestion();
    await completeToday(await signInUser(server));

    server.setCurrentTime('2027-01-10T12:00:00Z');

    expect((await getToday(await signInUser(server))).isReview).toBe(false);
  });

  test('stays false after the first attempt on the same date', async () => {
    await insertPoolQuestion();
    const user = await signInUser(server);
    await completeToday(user);

    expect((await getToday(user)).isReview).toBe(false);
  });
});
