import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import {
  createInvestigation,
  getInvestigation,
  prepareDraft,
  runInvestigation,
  uploadImage,
} from '../support/investigations.js';
import { createSavedRecord } from '../support/recordEdits.js';
import { listImageFiles } from '../support/serverState.js';
import { startTestServer } from '../support/testServer.js';
import { signInUser, type TestUser } from '../support/users.js';

const server = await startTestServer();

const DELETED = { status: 410, body: { code: 'investigation_deleted' } };

let user: TestUser;
beforeEach(async () => {
  user = await signInUser(server);
});

describe.each([
  ['a submitted record', runInvestigation],
  ['a saved record', createSavedRecord],
  ['an unfinished draft', prepareDraft],
])('after the deletion of %s', (_description, createRecord) => {
  let id: string;
  let storageKey: string;
  beforeEach(async () => {
    ({ id } = await createRecord(user, { imageCount: 1 }));
    [{ storageKey }] = (await getInvestigation(user, id)).images;
    await user.api.delete(`/investigations/${id}`).expect(204);
  });

  test('it and its image give 404', async () => {
    expect((await user.api.get(`/investigations/${id}`)).status).toBe(404);
    expect((await user.api.get(`/images/${storageKey}`)).status).toBe(404);
  });

  test('the image files are removed', async () => {
    await expect.poll(() => listImageFiles(server, storageKey)).toEqual([]);
  });

  test('a replayed create does not restore it', async () => {
    expect(await createInvestigation(user, { id })).toMatchObject(DELETED);
    expect((await user.api.get(`/investigations/${id}`)).status).toBe(404);
  });

  test('a delayed upload gives 404', async () => {
    expect((await uploadImage(user, id)).status).toBe(404);
  });

  test('a repeated deletion gives 404', async () => {
    expect((await user.api.delete(`/investigations/${id}`)).status).toBe(404);
  });
});

describe('a deletion with isDraftOnly', () => {
  test.each([
    ['a submitted record', runInvestigation],
    ['a saved record', createSavedRecord],
  ])('keeps %s', async (_description, createRecord) => {
    const { id } = await createRecord(user);

    await user.api.delete(`/investigations/${id}?isDraftOnly=true`).expect(404);

    expect((await user.api.get(`/investigations/${id}`)).status).toBe(200);
  });

  test('deletes an unfinished draft', async () => {
    const { id } = await prepareDraft(user);

    await user.api.delete(`/investigations/${id}?isDraftOnly=true`).expect(204);

    expect((await user.api.get(`/investigations/${id}`)).status).toBe(404);
  });
});

test('a create that arrives after its deletion is rejected', async () => {
  const id = randomUUID();
  await user.api.delete(`/investigations/${id}`).expect(404);

  expect(await createInvestigation(user, { id })).toMatchObject(DELETED);
});

test('another user’s tombstone does not block a create', async () => {
  const id = randomUUID();
  await (await signInUser(server)).api.delete(`/investigations/${id}`).expect(404);

  expect((await createInvestigation(user, { id })).status).toBe(200);
});
