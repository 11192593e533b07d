import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { addObservation, runInvestigation } from '../support/investigations.js';
import { startTestServer } from '../support/testServer.js';
import { signInUser, type TestUser } from '../support/users.js';

const server = await startTestServer();

let user: TestUser;
let investigation;
let url: string;
beforeEach(async () => {
  user = await signInUser(server);
  investigation = await runInvestigation(user);
  url = `/investigations/${investigation.id}`;
});

test('notes are listed oldest first, and their wording is not checked', async () => {
  await addObservation(user, investigation.id, { text: 'Probably granite.' });

  const { body } = await addObservation(user, investigation.id, { text: 'Heavy.' });

  expect(body.userObservations).toMatchObject([
    { text: 'Probably granite.', verificationStepIndex: null },
    { text: 'Heavy.', verificationStepIndex: null },
  ]);
});

test('an edit keeps the verification step', async () => {
  const id = randomUUID();
  await addObservation(user, investigation.id, { id, verificationStepIndex: 1 });

  const { body } = await user.api.patch(`${url}/observations/${id}`).send({ text: 'No scratch.' });

  expect(body.userObservations).toMatchObject([{ text: 'No scratch.', verificationStepIndex: 1 }]);
});

test('a verification step that the result lacks is rejected', async () => {
  const response = await addObservation(user, investigation.id, {
    verificationStepIndex: 3,
  }).expect(400);

  expect(response.body.message).toBe('verificationStepIndex is 3; the result has 3 steps.');
});

test('deleting a note keeps the others', async () => {
  const id = randomUUID();
  await addObservation(user, investigation.id, { id });
  await addObservation(user, investigation.id, { text: 'Kept.' });

  const { body } = await user.api.delete(`${url}/observations/${id}`);

  expect(body.userObservations).toMatchObject([{ text: 'Kept.' }]);
});

test('deleting a missing note changes nothing', async () => {
  expect((await user.api.delete(`${url}/observations/${randomUUID()}`)).body).toEqual(
    investigation,
  );
});

test('editing a missing note gives 404', async () => {
  const response = await user.api
    .patch(`${url}/observations/${randomUUID()}`)
    .send({ text: 'Edited.' });

  expect(response.status).toBe(404);
});

test('a note under a step records the ID of its result', async () => {
  const { body } = await addObservation(user, investigation.id, { verificationStepIndex: 0 });

  expect(body.userObservations).toMatchObject([{ resultId: investigation.result.id }]);
});

describe('after another phone has edited a note', () => {
  const id = randomUUID();

  function editNote(text: string) {
    return user.api.patch(`${url}/observations/${id}`).send({ text, expectedText: 'Dip 30°' });
  }

  beforeEach(async () => {
    await addObservation(user, investigation.id, { id, text: 'Dip 30°' });
    await editNote('Dip 35°').expect(200);
  });

  test('a stale edit is a conflict and overwrites nothing', async () => {
    expect(await editNote('Dip 40°')).toMatchObject({
      status: 409,
      body: { code: 'edit_conflict' },
    });
    expect((await user.api.get(url)).body.userObservations).toMatchObject([{ text: 'Dip 35°' }]);
  });

  test('the same edit is accepted', async () => {
    expect((await editNote('Dip 35°')).status).toBe(200);
  });
});

describe('with 100 notes', () => {
  const id = randomUUID();

  beforeEach(async () => {
    await server.pool.query(
      `INSERT INTO user_observations (investigation_id, id, text)
       SELECT $1, gen_random_uuid(), 'Heavy.' FROM generate_series(1, 99)`,
      [investigation.id],
    );
    await addObservation(user, investigation.id, { id }).expect(200);
  });

  test('another note is rejected', async () => {
    expect(await addObservation(user, investigation.id)).toMatchObject({
      status: 409,
      body: { code: 'note_limit' },
    });
  });

  test('a repeated request is accepted', async () => {
    expect((await addObservation(user, investigation.id, { id })).status).toBe(200);
  });
});
