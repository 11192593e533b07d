import { expect, test } from 'vitest';
import { createInvestigation, prepareDraft, runInvestigation } from '../support/investigations.js';
import { startTestServer } from '../support/testServer.js';
import { signInUser } from '../support/users.js';

const server = await startTestServer();

test('a replayed create does not bring back a record that was submitted and deleted', async () => {
  const user = await signInUser(server);
  const { id } = await runInvestigation(user);
  await user.api.delete(`/investigations/${id}`).expect(204);

  const { status, body } = await createInvestigation(user, { id });

  expect([status, body.code]).toEqual([410, 'investigation_deleted']);
  expect((await user.api.get(`/investigations/${id}`)).status).toBe(404);
});

test('an investigation that was deleted before its submit can be created again', async () => {
  const user = await signInUser(server);
  const { id } = await prepareDraft(user);
  await user.api.delete(`/investigations/${id}`).expect(204);

  expect((await createInvestigation(user, { id })).status).toBe(200);
});
