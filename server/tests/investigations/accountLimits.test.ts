import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { addObservation, createInvestigation, prepareDraft } from '../support/investigations.js';
import { createSavedRecord, saveDraft } from '../support/recordEdits.js';
import { insertRecords } from '../support/serverState.js';
import { startTestServer } from '../support/testServer.js';
import { signInUser, type TestUser } from '../support/users.js';

const server = await startTestServer();

let user: TestUser;
beforeEach(async () => {
  user = await signInUser(server);
});

describe('with 500 unfinished drafts', () => {
  let draft;
  beforeEach(async () => {
    await insertRecords(server, user.id, 499, null);
    draft = await prepareDraft(user, { imageCount: 0 });
  });

  test('another draft is rejected and not stored', async () => {
    const id = randomUUID();

    expect(await createInvestigation(user, { id })).toMatchObject({
      status: 409,
      body: { code: 'draft_limit' },
    });
    expect((await user.api.get(`/investigations/${id}`)).status).toBe(404);
  });

  test('a repeated create is accepted', async () => {
    expect((await createInvestigation(user, { id: draft.id })).status).toBe(200);
  });

  test('saving one allows another', async () => {
    await saveDraft(user, draft).expect(200);

    expect((await createInvestigation(user)).status).toBe(200);
  });

  test('another account can create a draft', async () => {
    expect((await createInvestigation(await signInUser(server))).status).toBe(200);
  });
});

test('an account holds 25,000 records', async () => {
  await insertRecords(server, user.id, 24_999, new Date());
  await createSavedRecord(user);

  expect(await createInvestigation(user)).toMatchObject({
    status: 409,
    body: { code: 'record_limit' },
  });
});

test.each([
  ['a create', () => createInvestigation(user)],
  ['an edit', (id) => addObservation(user, id)],
  ['a deletion', () => user.api.delete(`/investigations/${randomUUID()}`)],
])('%s is rejected after 20,000 writes in an hour', async (_description, sendRequest) => {
  const { id } = await createSavedRecord(user);
  await server.pool.query('UPDATE rate_limits SET points = 19999 WHERE key = $1', [
    `record_write:${user.id}`,
  ]);
  await addObservation(user, id).expect(200);

  expect(await sendRequest(id)).toMatchObject({ status: 429, body: { code: 'rate_limited' } });
});
