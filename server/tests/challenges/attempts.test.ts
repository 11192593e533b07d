import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { attemptResultSchema } from '../../src/challenges/schemas.js';
import { waitForEmptyJobQueue } from '../support/serverState.js';
import { signInUser } from '../support/users.js';
import {
  listPractice,
  postAttempt,
  startChallengeServer,
  submitAttempt,
  VALID_STEPS,
} from './fixtures.js';

const server = await startChallengeServer();

test.each([
  { answers: [0, 1, 2], score: 3 },
  { answers: [0, 1, 0], score: 2 },
  { answers: [2, 1, 0], score: 1 },
  { answers: [1, 2, 0], score: 0 },
])('answers $answers score $score', async ({ answers, score }) => {
  const id = await server.insertChallenge();

  expect((await submitAttempt(await signInUser(server), id, { answers })).score).toBe(score);
});

test('the result has the correct index and explanation of each step', async () => {
  const result = await submitAttempt(await signInUser(server), await server.insertChallenge());

  expect(result.steps).toMatchObject([
    { correctIndex: 0, explanation: 'About the observation.' },
    { correctIndex: 1, explanation: 'About the interpretation.' },
    { correctIndex: 2, explanation: 'About the verification.' },
  ]);
});

test('the result matches the published schema', async () => {
  const result = await submitAttempt(await signInUser(server), await server.insertChallenge());

  expect(attemptResultSchema.parse(result)).toEqual(result);
});

test.each([[[0, 1]], [[0, 1, 2, 0]], [[0, -1, 2]], [[0, 1.5, 2]], [[0, 3, 2]]])(
  'answers %j are rejected',
  async (answers) => {
    const id = await server.insertChallenge();

    const { body } = await postAttempt(await signInUser(server), id, { answers }).expect(400);

    expect(body.message).toMatch(/^answers/);
  },
);

test('an unknown challenge answers 404', async () => {
  expect((await postAttempt(await signInUser(server), randomUUID())).status).toBe(404);
});

test('a challenge whose local date has not begun answers 404', async () => {
  server.setCurrentTime('2027-01-09T23:59:59-05:00');
  const id = await server.insertChallenge({ date: '2027-01-10' });

  const response = await postAttempt(await signInUser(server), id, { timeZone: 'America/Bogota' });

  expect(response.status).toBe(404);
});

test('the practice list contains no answer before an attempt', async () => {
  await server.insertChallenge();

  const [challenge] = await listPractice(await signInUser(server));

  expect(JSON.stringify(challenge)).not.toMatch(/correctIndex|explanation/);
});

test('the practice list is grouped by topic, in insertion order', async () => {
  await server.insertChallenge({ topic: 'Structures', title: 'C' });
  await server.insertChallenge({ topic: 'Igneous', title: 'B' });
  await server.insertChallenge({ topic: 'Structures', title: 'A' });

  const challenges = await listPractice(await signInUser(server));

  expect(challenges).toMatchObject([{ title: 'C' }, { title: 'A' }, { title: 'B' }]);
});

test('a repeated practice attempt replaces the earlier one', async () => {
  const id = await server.insertChallenge();
  const user = await signInUser(server);
  await submitAttempt(user, id);

  await submitAttempt(user, id, { answers: [0, 0, 0] });

  expect(await listPractice(user)).toMatchObject([{ attempt: { answers: [0, 0, 0], score: 1 } }]);
});

test('editing a question changes no finished attempt', async () => {
  const user = await signInUser(server);
  await submitAttempt(user, await server.insertChallenge());

  await server.pool.query(
    `UPDATE challenges SET steps = jsonb_set(steps, '{0,correctIndex}', '2')`,
  );

  expect(await listPractice(user)).toMatchObject([{ attempt: { score: 3, steps: VALID_STEPS } }]);
});

test("deleting an account deletes only that user's attempts", async () => {
  const id = await server.insertChallenge();
  const [user, otherUser] = [await signInUser(server), await signInUser(server)];
  await submitAttempt(user, id);
  await submitAttempt(otherUser, id);

  await user.api.delete('/account').expect(200);
  await waitForEmptyJobQueue(server);

  const { rows } = await server.pool.query('SELECT user_id FROM challenge_attempts');
  expect(rows).toEqual([{ user_id: otherUser.id }]);
});

describe('a question that the operator edits while it is open', () => {
  const shownOptions = Array(3).fill(['A', 'B', 'C']);

  function insertEditedChallenge(firstStep: object) {
    return server.insertChallenge({
      steps: VALID_STEPS.with(0, { ...VALID_STEPS[0], ...firstStep }),
    });
  }

  test('is scored by the shown text when its options were reordered', async () => {
    const id = await insertEditedChallenge({ options: ['C', 'B', 'A'], correctIndex: 2 });

    const result = await submitAttempt(await signInUser(server), id, { shownOptions });

    expect(result).toMatchObject({ answers: [2, 1, 2], score: 3 });
  });

  test('gets 409 challenge_changed when an option was replaced', async () => {
    const id = await insertEditedChallenge({ options: ['A', 'B', 'D'] });

    const response = await postAttempt(await signInUser(server), id, { shownOptions });

    expect(response).toMatchObject({ status: 409, body: { code: 'challenge_changed' } });
  });
});
