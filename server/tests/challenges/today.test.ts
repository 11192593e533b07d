import { beforeEach, expect, test } from 'vitest';
import { todayChallengeSchema } from '../../src/challenges/schemas.js';
import { signInUser } from '../support/users.js';
import {
  completeToday,
  getToday,
  listPractice,
  startChallengeServer,
  submitAttempt,
} from './fixtures.js';

const server = await startChallengeServer();

beforeEach(() => server.setCurrentTime('2027-01-09T12:00:00Z'));

test('the scheduled challenge is returned without its answers', async () => {
  await server.insertChallenge();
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
    streak: 0,
    completedDates: [],
  });
});

test('a completed challenge includes its attempt', async () => {
  await server.insertChallenge();
  const user = await signInUser(server);
  const { streak, ...attempt } = await completeToday(user);

  expect(await getToday(user)).toMatchObject({ attempt, streak });
});

test('a completed challenge matches the published schema', async () => {
  await server.insertChallenge();
  const user = await signInUser(server);
  await completeToday(user);

  const today = await getToday(user);

  expect(todayChallengeSchema.parse(today)).toEqual(today);
});

test("another user's attempt is not included", async () => {
  await server.insertChallenge();
  await completeToday(await signInUser(server));

  const today = await getToday(await signInUser(server));

  expect(today).toMatchObject({ attempt: null, completedDates: [] });
});

test('dates with nothing scheduled use every practice question before repeating one', async () => {
  for (const title of ['A', 'B', 'C']) await server.insertChallenge({ title });
  const user = await signInUser(server);

  const titles = [];
  for (const day of [10, 11, 12, 13, 14, 15]) {
    server.setCurrentTime(`2027-01-${day}T12:00:00Z`);
    titles.push((await getToday(user)).title);
  }

  expect(titles.slice(0, 3).sort()).toEqual(['A', 'B', 'C']);
  expect(titles.slice(3)).toEqual(titles.slice(0, 3));
});

test('simultaneous requests on a date with nothing scheduled get the same challenge', async () => {
  for (const title of ['A', 'B', 'C']) await server.insertChallenge({ title });
  const user = await signInUser(server);

  const challenges = await Promise.all(Array.from({ length: 8 }, () => getToday(user)));

  expect(new Set(challenges.map(({ id }) => id)).size).toBe(1);
});

test('a question that was practised is unanswered as a daily challenge', async () => {
  const user = await signInUser(server);
  await submitAttempt(user, await server.insertChallenge());

  expect((await getToday(user)).attempt).toBeNull();
});

test('a question that was copied to a date stays in the practice list', async () => {
  const id = await server.insertChallenge();
  const user = await signInUser(server);
  await completeToday(user);

  expect(await listPractice(user)).toMatchObject([{ id, date: null, attempt: null }]);
});

test('a server without questions answers 404 no_challenge', async () => {
  const user = await signInUser(server);

  const { body } = await user.api.get('/challenges/today?timeZone=UTC').expect(404);

  expect(body.code).toBe('no_challenge');
});

test.each(['', 'Mars/Olympus'])('timeZone "%s" is rejected', async (timeZone) => {
  const user = await signInUser(server);

  const { body } = await user.api.get('/challenges/today').query({ timeZone }).expect(400);

  expect(body.message).toBe('timeZone: expected an IANA time zone, such as "America/Bogota"');
});
