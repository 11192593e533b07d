import { expect, test } from 'vitest';
import { signInUser } from '../support/users.js';
import { listPractice, startChallengeServer, submitAttempt, VALID_STEPS } from './fixtures.js';

const server = await startChallengeServer();

test.each([
  [{ stage: 'verification' }, '"stage" is "verification"; expected "interpretation"'],
  [{ stage: undefined }, '"stage" is missing; expected "interpretation"'],
  [{ prompt: ' ' }, '"prompt" must be a non-blank string'],
  [{ explanation: undefined }, '"explanation" must be a non-blank string'],
  [{ options: 'A, B' }, '"options" must be an array'],
  [{ options: ['A'] }, '"options" has length 1; expected 2 to 6'],
  [{ options: [...'ABCDEFG'] }, '"options" has length 7; expected 2 to 6'],
  [{ options: ['A', 2] }, '"options" must contain only non-blank strings'],
  [{ options: ['A', ''] }, '"options" must contain only non-blank strings'],
  [{ options: ['A', 'A'] }, '"options" contains a duplicate'],
  [{ correctIndex: 3 }, '"correctIndex" is 3; expected an integer from 0 to 2'],
  [{ correctIndex: -1 }, '"correctIndex" is -1; expected an integer from 0 to 2'],
  [{ correctIndex: 0.5 }, '"correctIndex" is 0.5; expected an integer from 0 to 2'],
  [{ correctIndex: '1' }, '"correctIndex" is "1"; expected an integer from 0 to 2'],
  [{ correctIndex: undefined }, '"correctIndex" is missing; expected an integer from 0 to 2'],
])('a step with %o is rejected', async (fields, expectedMessage) => {
  const steps = [VALID_STEPS[0], { ...VALID_STEPS[1], ...fields }, VALID_STEPS[2]];

  await expect(server.insertChallenge({ steps })).rejects.toThrow(
    `Challenge "A quarry", step 2: ${expectedMessage}`,
  );
});

test.each([
  ['two steps', { steps: VALID_STEPS.slice(0, 2) }, 'steps has length 2; expected 3'],
  ['an object as steps', { steps: {} }, 'steps must be a JSON array'],
  ['an unknown image', { imageKey: 'granite.jpg' }, 'image_key_names_a_stored_image'],
  ['a blank title', { title: ' ' }, 'title_has_1_to_80_characters'],
  ['a long topic', { topic: 'x'.repeat(41) }, 'topic_has_1_to_40_characters'],
])('a row with %s is rejected', async (_description, columns, expectedMessage) => {
  await expect(server.insertChallenge(columns)).rejects.toThrow(expectedMessage);
});

test('an update is validated like an insert', async () => {
  await server.insertChallenge();

  await expect(server.pool.query('UPDATE challenges SET steps = steps - 0')).rejects.toThrow(
    'steps has length 2; expected 3',
  );
});

test('a second challenge on one date is rejected', async () => {
  await server.insertChallenge({ date: '2027-01-09' });

  await expect(server.insertChallenge({ date: '2027-01-09' })).rejects.toThrow(
    'one_challenge_per_date',
  );
});

test('changing the date of an attempted challenge is rejected', async () => {
  await submitAttempt(await signInUser(server), await server.insertChallenge());

  await expect(server.pool.query(`UPDATE challenges SET date = '2027-01-09'`)).rejects.toThrow(
    'Challenge "A quarry" has attempts, so its date cannot change',
  );
});

test('spaces around a topic are removed', async () => {
  await server.insertChallenge({ topic: ' Igneous ' });

  expect(await listPractice(await signInUser(server))).toMatchObject([{ topic: 'Igneous' }]);
});
