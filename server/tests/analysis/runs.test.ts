import { expect, test } from 'vitest';
import { investigationSchema } from '../../src/investigations/schemas.js';
import { runInvestigation } from '../support/investigations.js';
import { startTestServer } from '../support/testServer.js';
import { getProfile, signInUser } from '../support/users.js';

const server = await startTestServer();

test.each(['rock', 'outcrop', 'core', 'structure', 'map', 'field_note'])(
  'a Quick Scan of a %s completes',
  async (evidenceType) => {
    const investigation = await runInvestigation(await signInUser(server), { evidenceType });

    expect(investigation.status).toBe('complete');
  },
);

test('a complete investigation matches the published schema', async () => {
  const investigation = await runInvestigation(await signInUser(server));

  expect(investigationSchema.parse(investigation)).toEqual(investigation);
});

test('a Quick Scan uses one of the five weekly scans', async () => {
  const user = await signInUser(server);

  await runInvestigation(user);

  expect((await getProfile(user)).quickScansRemaining).toBe(4);
});

test('a Deep Analysis uses one credit and no scan', async () => {
  const user = await signInUser(server, { creditCount: 2 });

  await runInvestigation(user, { mode: 'deep', imageCount: 3 });

  expect(await getProfile(user)).toMatchObject({ creditBalance: 1, quickScansRemaining: 5 });
});
