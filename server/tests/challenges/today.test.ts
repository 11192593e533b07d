import { beforeEach, expect, test } from 'vitest';
import { todayChallengeSchema } from '../../src/challenges/schemas.js';
import { signInUser } from '../support/users.js';
import { completeToday, getToday, startChallengeServer, submitAttempt } from './fixtures.js';

const server = await startChallengeServer();

beforeEach(() => server.setCurrentTime('2027-01-09T12:00:00Z'));

test('the scheduled challenge is returned without its answers', async () => {
  await server.insertChallenge({ isInDailyPool: true });
  const id = await server.insertChallenge({ date: '2027-01-09', title: 'A road cut' });

  expect(await getToday(await signInUser(server))).toEqual({
    id,
    date: '2027-01-09',
    topic: 'Igneous',
    title: 'A road cut',
    imageKey: server.imageKey,
    imageCredit: 'Photo: A. Rivera',
    imageWidth: 320,
    imageHeight: 240,
    steps: [
      { stage: 'observation', prompt: 'Which observation?', options: ['A', 'B', 'C'] },
      { stage: 'interpretation', prompt: 'Which interpretation?', options: ['A', 'B', 'C'] },
      { stage: 'verification', prompt: 'Which verification?', options: ['A', 'B', 'C'] },
    ],
    attempt: null,
    isReview: false,
    streak: 0,
    completedDates: [],
  });
});

test('a completed challenge includes its attempt', async () => {
  await server.insertChallenge({ isInDailyPool: true });
  const user = await signInUser(server);
  const { streak, ...attempt } = await completeToday(user);

  expect(await getToday(user)).toMatchObject({ attempt, streak });
});

test('a completed challenge matches the published schema', async () => {
  await server.insertChallenge({ isInDailyPool: true });
  const user = await signInUser(server);
  await completeToday(user);

  const today = await getToday(user);

  expect(todayChallengeSchema.parse(today)).toEqual(today);
});

test("another user's attempt is not included", async () => {
  await server.insertChallenge({ isInDailyPool: true });
  await completeToday(await signInUser(server));

  const today = await getToday(await signInUser(server));

  expect(today).toMatchObject({ attempt: null, completedDates: [] });
});

test.each([
  ['GMT+05:30', '2027-01-09T18:29:00Z', '2027-01-09'],
  ['GMT+05:30', '2027-01-09T18:30:00Z', '2027-01-10'],
  ['GMT-03:30', '2027-01-10T03:29:00Z', '2027-01-09'],
  ['UTC+8', '2027-01-09T16:00:00Z', '2027-01-10'],
  ['+0545', '2027-01-09T18:15:00Z', '2027-01-10'],
])('timeZone "%s" at %s gets the challenge of %s', async (timeZone, time, expectedDate) => {
  await server.insertChallenge({ isInDailyPool: true });
  server.setCurrentTime(time);

  expect((await getToday(await signInUser(server), timeZone)).date).toBe(expectedDate);
});

test.each(['', 'Mars/Olympus'])(
  'the unknown timeZone "%s" is read by its offset',
  async (timeZone) => {
    await server.insertChallenge({ isInDailyPool: true });
    const user = await signInUser(server);

    const { body } = await user.api
      .get('/challenges/today')
      .query({ timeZone, utcOffsetMinutes: 780 });

    expect(body.date).toBe('2027-01-10');
  },
);

test('an unknown timeZone without an offset is read as UTC', async () => {
  await server.insertChallenge({ isInDailyPool: true });

  expect((await getToday(await signInUser(server), 'Mars/Olympus')).date).toBe('2027-01-09');
});

test('an attempt from an unknown timeZone counts toward the streak', async () => {
  const id = await server.insertChallenge({ date: '2027-01-10' });
  const zone = { timeZone: 'Mars/Olympus', utcOffsetMinutes: 780 };

  expect((await submitAttempt(await signInUser(server), id, zone)).streak).toBe(1);
});
