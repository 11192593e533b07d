import { createHash } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { deleteProfile } from '../../src/accounts/profileQueries.js';
import { runTransaction } from '../../src/database/pool.js';
import {
  addObservation,
  createInvestigation,
  getInvestigation,
  prepareDraft,
  runFollowUp,
  runInvestigation,
  submitDraft,
} from '../support/investigations.js';
import {
  insertMapContext,
  listImageFiles,
  setServerTime,
  waitForEmptyJobQueue,
} from '../support/serverState.js';
import { installPausedModel } from '../support/stubModel.js';
import { startTestServer } from '../support/testServer.js';
import { getProfile, signInUser } from '../support/users.js';

const ACCOUNT_DELETED = { status: 401, body: { code: 'account_deleted' } };

const server = await startTestServer();

/** Reads the table list from the catalog, so that a new table is covered without an edit here. */
async function countRowsByTable() {
  await waitForEmptyJobQueue(server);
  // The sign-in counter belongs to an IP address, not to an account.
  await server.pool.query("DELETE FROM rate_limits WHERE key LIKE 'sign_in:%'");
  const tables = await server.pool.query(
    "SELECT tablename FROM pg_tables WHERE schemaname = 'public'",
  );
  const rowCounts = {};
  for (const { tablename } of tables.rows) {
    rowCounts[tablename] = (await server.pool.query(`SELECT FROM ${tablename}`)).rowCount;
  }
  return rowCounts;
}

async function countBlockedQueries() {
  const { rowCount } = await server.pool.query(
    "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'",
  );
  return rowCount;
}

test('deletion leaves no row but its detached session', async () => {
  const initialRowCounts = await countRowsByTable();
  const user = await signInUser(server, { creditCount: 2 });
  const { id } = await runInvestigation(user, { mode: 'deep', imageCount: 2 });
  await runFollowUp(user, id);
  await addObservation(user, id).expect(200);
  await insertMapContext(server, id, 'Rundle Group');
  await user.api.post(`/investigations/${id}/reports`).send({ reason: 'Wrong.' }).expect(204);
  await prepareDraft(user);

  await user.api.delete('/account').expect(200);

  expect(await countRowsByTable()).toEqual({
    ...initialRowCounts,
    sessions: initialRowCounts.sessions + 1,
  });
});

test('a run in progress leaves only its uncharged use after the deletion', async () => {
  const initialRowCounts = await countRowsByTable();
  const model = installPausedModel(server);
  const user = await signInUser(server);
  await submitDraft(user, await prepareDraft(user)).expect(200);
  await model.waitForRequest();

  await user.api.delete('/account').expect(200);
  await model.resumeModel();

  expect(await countRowsByTable()).toEqual({
    ...initialRowCounts,
    sessions: initialRowCounts.sessions + 1,
    model_uses: 1,
  });
});

test('a create that is authenticated just before the deletion commits gets 401', async () => {
  const user = await signInUser(server);

  const { pendingStatus } = await runTransaction(server.pool, async (transaction) => {
    await deleteProfile(transaction, user.id);
    const pendingStatus = createInvestigation(user).then(({ status }) => status);
    await expect.poll(countBlockedQueries).toBe(1);
    return { pendingStatus };
  });

  expect(await pendingStatus).toBe(401);
});

test('deletion removes the image files', async () => {
  const user = await signInUser(server);
  const [{ storageKey }] = (await runInvestigation(user)).images;
  expect(await listImageFiles(server, storageKey)).toHaveLength(2);

  await user.api.delete('/account').expect(200);

  await expect.poll(() => listImageFiles(server, storageKey)).toEqual([]);
});

test('every session of a deleted account gets 401 account_deleted', async () => {
  const phone = await signInUser(server, { name: 'two-devices' });
  const tablet = await signInUser(server, { name: 'two-devices' });

  await phone.api.delete('/account').expect(200);

  expect(await tablet.api.get('/investigations/versions')).toMatchObject(ACCOUNT_DELETED);
});

test('an old session gets account_deleted after the same person signs up again', async () => {
  const oldUser = await signInUser(server, { name: 'again' });
  await oldUser.api.delete('/account').expect(200);

  await signInUser(server, { name: 'again' });

  expect(await oldUser.api.get('/account')).toMatchObject(ACCOUNT_DELETED);
});

test('a profile that the operator deletes in SQL gives its sessions account_deleted', async () => {
  const user = await signInUser(server);

  await server.pool.query('DELETE FROM profiles WHERE id = $1', [user.id]);

  expect(await user.api.get('/account')).toMatchObject(ACCOUNT_DELETED);
});

describe('while the erase_account job is blocked', () => {
  async function deleteWithBlockedJob(name: string, checkState: (user) => Promise<void>) {
    const user = await signInUser(server, { name });
    const { id } = await runInvestigation(user);
    await runTransaction(server.pool, async (transaction) => {
      await transaction.query('SELECT FROM investigations WHERE id = $1 FOR UPDATE', [id]);
      await user.api.delete('/account').expect(200);
      await expect.poll(countBlockedQueries).toBe(1);
      await checkState(user);
    });
  }

  test('the user is already signed out', () =>
    deleteWithBlockedJob('signed-out', async (user) => {
      expect(await user.api.get('/account')).toMatchObject(ACCOUNT_DELETED);
    }));

  test('signing up again gives an empty account', () =>
    deleteWithBlockedJob('early', async () => {
      const newUser = await signInUser(server, { name: 'early' });

      expect((await newUser.api.get('/investigations/versions')).body).toEqual([]);
    }));
});

test('deletion leaves another account unchanged', async () => {
  const otherUser = await signInUser(server);
  const investigation = await runInvestigation(otherUser);
  const user = await signInUser(server);

  await user.api.delete('/account').expect(200);

  expect(await getInvestigation(otherUser, investigation.id)).toEqual(investigation);
});

test('only a hash of the subject stays, with the scan count of the current week', async () => {
  setServerTime(server, '2025-03-05T12:00:00Z');
  const user = await signInUser(server, { name: 'hashed' });
  await runInvestigation(user);
  setServerTime(server, '2025-03-12T12:00:00Z');
  await runInvestigation(user);

  await user.api.delete('/account').expect(200);

  const { rows } = await server.pool.query(
    "SELECT * FROM deleted_account_scan_usage WHERE iso_week LIKE '2025-%'",
  );
  const subjectHash = createHash('sha256').update('apple:user:hashed').digest();
  expect(rows).toEqual([{ auth_subject_hash: subjectHash, iso_week: '2025-W11', quick_used: 1 }]);
});

test('signing up again in the same week gives no new scans, however often', async () => {
  setServerTime(server, '2027-03-03T12:00:00Z');
  for (let deletionCount = 0; deletionCount < 2; deletionCount++) {
    const user = await signInUser(server, { name: 'same-week' });
    await runInvestigation(user);
    await user.api.delete('/account').expect(200);
  }

  const profile = await getProfile(await signInUser(server, { name: 'same-week' }));

  expect(profile.quickScansRemaining).toBe(3);
});

test('signing up again in the next week gives five scans and no old credits', async () => {
  setServerTime(server, '2027-03-07T23:00:00Z');
  const user = await signInUser(server, { name: 'next-week', creditCount: 3 });
  await runInvestigation(user);
  await user.api.delete('/account').expect(200);

  setServerTime(server, '2027-03-08T00:00:00Z');
  const profile = await getProfile(await signInUser(server, { name: 'next-week' }));

  expect(profile).toMatchObject({ quickScansRemaining: 5, creditBalance: 0 });
});
