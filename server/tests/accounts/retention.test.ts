import { expect, test } from 'vitest';
import { deleteExpiredRows } from '../../src/jobs/maintenance.js';
import { getInvestigation, prepareDraft, runInvestigation } from '../support/investigations.js';
import { listImageFiles, setServerTime } from '../support/serverState.js';
import { installStubModel } from '../support/stubModel.js';
import { startTestServer } from '../support/testServer.js';
import { signInUser } from '../support/users.js';

const DAY_MS = 24 * 60 * 60 * 1000;

const server = await startTestServer();

function runRetentionAfterDays(dayCount: number) {
  return deleteExpiredRows(server.pool, new Date(Date.now() + dayCount * DAY_MS));
}

test.each([
  [6.9, 200],
  [7.1, 404],
])('after %d days, an unsubmitted draft gives %i', async (dayCount, expectedStatus) => {
  const user = await signInUser(server);
  const { id } = await prepareDraft(user);

  await runRetentionAfterDays(dayCount);

  expect((await user.api.get(`/investigations/${id}`)).status).toBe(expectedStatus);
});

test('the files of an expired draft are removed', async () => {
  const user = await signInUser(server);
  const { images } = await getInvestigation(user, (await prepareDraft(user)).id);

  await runRetentionAfterDays(8);

  await expect.poll(() => listImageFiles(server, images[0].storageKey)).toEqual([]);
});

test('complete and failed investigations are kept', async () => {
  installStubModel(server, { evidence_observations: [{ isGeological: false }] });
  const user = await signInUser(server);
  await runInvestigation(user);
  await runInvestigation(user);

  await runRetentionAfterDays(60);

  expect((await user.api.get('/investigations/versions')).body).toHaveLength(2);
});

test.each([
  [89, 1],
  [91, 0],
])('after %i days without use, %i session rows remain', async (dayCount, expectedRowCount) => {
  const user = await signInUser(server);

  await runRetentionAfterDays(dayCount);

  const { rowCount } = await server.pool.query('SELECT FROM sessions WHERE user_id = $1', [
    user.id,
  ]);
  expect(rowCount).toBe(expectedRowCount);
});

test.each([
  ['2027-01-03T23:59:59Z', 1],
  ['2027-01-04T00:00:00Z', 0],
])('at %s, %i hashes remain of an account deleted in 2026-W53', async (time, expectedRowCount) => {
  setServerTime(server, '2026-12-30T12:00:00Z');
  const user = await signInUser(server, { name: 'deleted' });
  await runInvestigation(user);
  await user.api.delete('/account').expect(200);

  await deleteExpiredRows(server.pool, new Date(time));

  const { rowCount } = await server.pool.query('SELECT FROM deleted_account_scan_usage');
  expect(rowCount).toBe(expectedRowCount);
});

test('expired rate-limit counters, which hold IP addresses, are removed', async () => {
  await signInUser(server);

  await runRetentionAfterDays(1);

  expect((await server.pool.query('SELECT key FROM rate_limits')).rows).toEqual([]);
});
