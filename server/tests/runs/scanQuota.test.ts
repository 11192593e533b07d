import { expect, test } from 'vitest';
import { formatIsoWeek, getQuotaResetTime } from '../../src/accounts/scanQuota.js';
import { prepareDraft, runInvestigation, submitDraft } from '../support/investigations.js';
import { setServerTime } from '../support/serverState.js';
import { installPausedModel } from '../support/stubModel.js';
import { startTestServer } from '../support/testServer.js';
import { getProfile, signInUser } from '../support/users.js';

const server = await startTestServer();

test.each([
  ['2027-01-01T12:00:00Z', '2026-W53', '2027-01-04T00:00:00.000Z'],
  ['2027-01-03T23:59:59.999Z', '2026-W53', '2027-01-04T00:00:00.000Z'],
  ['2027-01-04T00:00:00Z', '2027-W01', '2027-01-11T00:00:00.000Z'],
  ['2027-01-04T09:00:00+13:00', '2026-W53', '2027-01-04T00:00:00.000Z'],
  ['2024-12-30T00:00:00Z', '2025-W01', '2025-01-06T00:00:00.000Z'],
])('%s is in %s, which resets at %s', (time, expectedWeek, expectedResetTime) => {
  expect(formatIsoWeek(new Date(time))).toBe(expectedWeek);
  expect(getQuotaResetTime(new Date(time)).toISOString()).toBe(expectedResetTime);
});

test('formatIsoWeek agrees with PostgreSQL on every day of a 28-year calendar cycle', async () => {
  const { rows } = await server.pool.query(
    `SELECT time, to_char(time, 'IYYY-"W"IW') AS week
     FROM generate_series(timestamptz '2024-01-01Z', '2052-01-01Z', '1 day') AS time`,
  );

  expect(rows.filter(({ time, week }) => formatIsoWeek(time) !== week)).toEqual([]);
});

test.each([
  ['2027-01-03T23:59:59Z', 4, '2027-01-04T00:00:00.000Z'],
  ['2027-01-04T00:00:00Z', 5, '2027-01-11T00:00:00.000Z'],
])(
  'at %s, a scan on 31 December leaves %i',
  async (time, quickScansRemaining, quickScansResetAt) => {
    setServerTime(server, '2026-12-31T12:00:00Z');
    const user = await signInUser(server);
    await runInvestigation(user);

    setServerTime(server, time);

    expect(await getProfile(user)).toMatchObject({ quickScansRemaining, quickScansResetAt });
  },
);

test('a scan that completes after midnight counts in the week of its admission', async () => {
  const model = installPausedModel(server);
  setServerTime(server, '2027-01-03T23:59:50Z');
  const user = await signInUser(server);
  await submitDraft(user, await prepareDraft(user)).expect(200);

  setServerTime(server, '2027-01-04T00:00:10Z');
  await model.resumeModel();

  const { rows } = await server.pool.query(
    'SELECT iso_week, quick_used FROM scan_usage WHERE user_id = $1',
    [user.id],
  );
  expect(rows).toEqual([{ iso_week: '2026-W53', quick_used: 1 }]);
});

test('runs admitted last week reserve none of this week’s scans', async () => {
  installPausedModel(server);
  setServerTime(server, '2027-01-03T23:59:50Z');
  const user = await signInUser(server);
  for (let runCount = 0; runCount < 5; runCount++) {
    await submitDraft(user, await prepareDraft(user)).expect(200);
  }

  setServerTime(server, '2027-01-04T00:00:10Z');

  expect((await submitDraft(user, await prepareDraft(user))).status).toBe(200);
});
