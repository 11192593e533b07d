import { beforeEach, expect, test } from 'vitest';
import { getProfile, signInUser } from '../support/users.js';
import { completeToday, getToday, startChallengeServer, submitAttempt } from './fixtures.js';

const server = await startChallengeServer();

beforeEach(async () => {
  await server.insertChallenge({ isInDailyPool: true });
  server.setCurrentTime('2027-01-09T12:00:00Z');
});

async function signInWithStreak(streak: number, lastChallengeDate: string) {
  const user = await signInUser(server);
  await server.pool.query(
    'UPDATE profiles SET streak = $2, last_challenge_date = $3 WHERE id = $1',
    [user.id, streak, lastChallengeDate],
  );
  return user;
}

test("a streak of 3 becomes 4 when yesterday's challenge was done", async () => {
  const user = await signInWithStreak(3, '2027-01-08');

  expect((await completeToday(user)).streak).toBe(4);
  expect(await getProfile(user)).toMatchObject({ streak: 4, lastChallengeDate: '2027-01-09' });
});

test('the first daily challenge starts a streak of 1', async () => {
  expect((await completeToday(await signInUser(server))).streak).toBe(1);
});

test('a score of 0 counts toward the streak', async () => {
  const user = await signInWithStreak(3, '2027-01-08');

  const result = await submitAttempt(user, (await getToday(user)).id, { answers: [2, 2, 0] });

  expect(result).toMatchObject({ score: 0, streak: 4 });
});

test("the streak is shown while today's challenge is still open", async () => {
  expect((await getToday(await signInWithStreak(3, '2027-01-08'))).streak).toBe(3);
});

test('the streak is shown as 0 after a missed day', async () => {
  expect((await getToday(await signInWithStreak(3, '2027-01-07'))).streak).toBe(0);
});

test('the streak restarts at 1 after a missed day', async () => {
  expect((await completeToday(await signInWithStreak(3, '2027-01-07'))).streak).toBe(1);
});

test.each([
  ['2027-01-09T22:15:00-05:00', 'America/Bogota', '2027-01-08', '2027-01-09'],
  ['2027-01-09T22:15:00+13:00', 'Pacific/Auckland', '2027-01-08', '2027-01-09'],
  ['2027-01-09T07:00:00+13:00', 'Pacific/Auckland', '2027-01-08', '2027-01-09'],
  ['2027-01-09T23:59:59+05:45', 'Asia/Kathmandu', '2027-01-08', '2027-01-09'],
  ['2027-01-01T00:00:00+05:45', 'Asia/Kathmandu', '2026-12-31', '2027-01-01'],
  // The start of the day after a 23-hour day, and the end of a 25-hour day.
  ['2027-03-15T00:15:00-04:00', 'America/New_York', '2027-03-14', '2027-03-15'],
  ['2027-11-07T23:45:00-05:00', 'America/New_York', '2027-11-06', '2027-11-07'],
])('an attempt at %s in %s counts for the local date', async (time, timeZone, lastDate, date) => {
  server.setCurrentTime(time);
  const user = await signInWithStreak(3, lastDate);

  await completeToday(user, timeZone);

  expect(await getProfile(user)).toMatchObject({ streak: 4, lastChallengeDate: date });
});

test("yesterday's challenge counts until an hour after local midnight", async () => {
  const user = await signInWithStreak(3, '2027-01-08');
  const { id } = await getToday(user, 'America/Bogota');
  server.setCurrentTime('2027-01-10T00:59:59-05:00');

  const result = await submitAttempt(user, id, { timeZone: 'America/Bogota' });

  expect(result).toMatchObject({ isLate: false, streak: 4 });
});

test("an attempt in the grace period leaves the new day's challenge open", async () => {
  const user = await signInWithStreak(3, '2027-01-08');
  const { id } = await getToday(user);
  server.setCurrentTime('2027-01-10T00:10:00Z');
  await submitAttempt(user, id);

  expect((await completeToday(user)).streak).toBe(5);
});

test('an attempt after the grace period is scored but does not count', async () => {
  const user = await signInWithStreak(3, '2027-01-08');
  const { id } = await getToday(user);
  server.setCurrentTime('2027-01-10T01:00:00Z');

  expect(await submitAttempt(user, id)).toMatchObject({ score: 3, isLate: true, streak: 0 });
  expect((await getToday(user)).completedDates).toEqual([]);
});

test('a date before lastChallengeDate leaves the streak unchanged', async () => {
  const user = await signInWithStreak(3, '2027-01-10');

  await completeToday(user, 'Pacific/Honolulu');

  expect(await getProfile(user)).toMatchObject({ streak: 3, lastChallengeDate: '2027-01-10' });
});

test('a repeated daily attempt returns the first one', async () => {
  const user = await signInWithStreak(3, '2027-01-08');
  const { id } = await getToday(user);
  await submitAttempt(user, id, { answers: [0, 0, 0] });

  expect(await submitAttempt(user, id)).toMatchObject({ answers: [0, 0, 0], score: 1, streak: 4 });
});

test('a repeat from a time zone where the date has not begun returns the first attempt', async () => {
  const user = await signInUser(server);
  const firstResult = await completeToday(user, 'Pacific/Auckland');

  const result = await submitAttempt(user, firstResult.challengeId, {
    timeZone: 'Pacific/Honolulu',
  });

  expect(result).toEqual(firstResult);
});

test('simultaneous daily attempts count once and return the same result', async () => {
  const user = await signInWithStreak(3, '2027-01-08');
  const { id } = await getToday(user);
  const answerLists = [0, 1, 2].flatMap((first) => [0, 1, 2].map((second) => [first, second, 0]));

  const results = await Promise.all(
    answerLists.map((answers) => submitAttempt(user, id, { answers })),
  );

  expect(results).toEqual(Array(9).fill({ ...results[0], streak: 4 }));
});

test('a practice attempt leaves the streak unchanged', async () => {
  const user = await signInWithStreak(3, '2027-01-08');

  expect((await submitAttempt(user, await server.insertChallenge())).streak).toBe(3);
  expect(await getProfile(user)).toMatchObject({ streak: 3, lastChallengeDate: '2027-01-08' });
});

test('completedDates lists the completed dates since Monday', async () => {
  const user = await signInUser(server);
  for (const date of ['2027-01-03', '2027-01-04', '2027-01-06', '2027-01-10']) {
    server.setCurrentTime(`${date}T22:15:00-05:00`);
    await completeToday(user, 'America/Bogota');
  }

  const { completedDates } = await getToday(user, 'America/Bogota');

  expect(completedDates).toEqual(['2027-01-04', '2027-01-06', '2027-01-10']);
});
