import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test } from 'vitest';
import {
  addObservation,
  getInvestigation,
  prepareDraft,
  runInvestigation,
  submitFollowUp,
  waitForFollowUp,
} from '../support/investigations.js';
import { addTag, setFinding } from '../support/recordEdits.js';
import { insertMapContext } from '../support/serverState.js';
import { startTestServer } from '../support/testServer.js';
import { signInUser, type TestUser } from '../support/users.js';

const server = await startTestServer();
const observationId = randomUUID();

let user: TestUser;
beforeEach(async () => {
  user = await signInUser(server, { creditCount: 1 });
});

function requestVersions() {
  return user.api.get('/investigations/versions');
}

test('the version list holds submitted investigations, newest capture first', async () => {
  const newer = await runInvestigation(user, { capturedAt: '2026-07-02T10:00:00Z' });
  const older = await runInvestigation(user, { capturedAt: '2026-07-01T10:00:00Z' });
  await prepareDraft(user);

  expect((await requestVersions()).body).toEqual([
    { id: newer.id, version: newer.version, updatedAt: newer.updatedAt },
    { id: older.id, version: older.version, updatedAt: older.updatedAt },
  ]);
});

test.each([
  ['a rename', (id) => user.api.patch(`/investigations/${id}`).send({ title: 'Stop 2' })],
  ['a new tag', (id) => addTag(user, id, 'scree')],
  [
    'a finding',
    async (id) => setFinding(user, await getInvestigation(user, id), 0, { kind: 'unclear' }),
  ],
  ['a new note', (id) => addObservation(user, id)],
  [
    'an edited note',
    (id) =>
      user.api
        .patch(`/investigations/${id}/observations/${observationId}`)
        .send({ text: 'Edited.' }),
  ],
  [
    'a deleted note',
    (id) => user.api.delete(`/investigations/${id}/observations/${observationId}`),
  ],
  ['a follow-up', (id) => submitFollowUp(user, id)],
  ['a map unit', (id) => insertMapContext(server, id, 'Rundle Group')],
])('%s increments the version', async (_description, applyChange) => {
  const { id } = await runInvestigation(user, { mode: 'deep' });
  const { version } = (await addObservation(user, id, { id: observationId })).body;

  await applyChange(id);

  expect((await getInvestigation(user, id)).version).toBeGreaterThan(version);
});

test('the answer to a follow-up increments the version', async () => {
  const { id } = await runInvestigation(user, { mode: 'deep' });
  const { version } = (await submitFollowUp(user, id)).body;

  expect((await waitForFollowUp(user, id)).version).toBeGreaterThan(version);
});

test('an unchanged version list gives 304', async () => {
  await runInvestigation(user);
  const { etag } = (await requestVersions()).headers;

  expect((await requestVersions().set('If-None-Match', etag)).status).toBe(304);
});

test('a deletion invalidates the ETag of the version list', async () => {
  const { id } = await runInvestigation(user);
  const { etag } = (await requestVersions()).headers;

  await user.api.delete(`/investigations/${id}`).expect(204);

  expect(await requestVersions().set('If-None-Match', etag)).toMatchObject({
    status: 200,
    body: [],
  });
});

test('a batch of 50 IDs returns the known records in full', async () => {
  const investigation = await runInvestigation(user);
  const ids = [investigation.id, ...Array.from({ length: 49 }, () => randomUUID())];

  expect((await user.api.get(`/investigations?ids=${ids.join()}`)).body).toEqual([investigation]);
});

test('a batch of 51 IDs is rejected', async () => {
  const ids = Array.from({ length: 51 }, () => randomUUID());

  const response = await user.api.get(`/investigations?ids=${ids.join()}`).expect(400);

  expect(response.body.message).toMatch(/^ids: .*50/);
});
