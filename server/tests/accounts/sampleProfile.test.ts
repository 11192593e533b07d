import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, expect, inject, test, vi } from 'vitest';
import { fakeIdentityVerifier } from '../../dev/fakeIdentityVerifier.js';
import { fakePurchaseVerifier } from '../../dev/fakePurchaseVerifier.js';
import { loadSampleMap } from '../../dev/sampleMap.js';
import { loadSampleProfile } from '../../dev/sampleProfile.js';
import { signInUser } from '../../src/accounts/signIn.js';
import { loadStarterChallenges } from '../../src/challenges/starterContent.js';
import { readServerConfig } from '../../src/config.js';
import { selectLedgerEntriesJson } from '../../src/credits/ledgerQueries.js';
import { connectPool } from '../../src/database/pool.js';
import { createFileImageStore } from '../../src/images/imageStore.js';
import { selectVersionsJson } from '../../src/investigations/queries.js';
import { listInvestigations } from '../../src/investigations/records.js';
import { createTestDatabase, silentLogger } from '../support/databases.js';

// No server is started, because the profile is loaded before the server starts.
const database = await createTestDatabase(inject('templateDatabaseName'));
const imageDirectory = await mkdtemp(path.join(tmpdir(), 'handlens-test-'));
const pool = await connectPool(database.url, silentLogger);
const generateOutput = vi.fn();
const dependencies = {
  config: readServerConfig({}),
  pool,
  logger: silentLogger,
  getCurrentTime: () => new Date('2027-01-06T15:00:00'),
  identityVerifier: fakeIdentityVerifier,
  purchaseVerifier: fakePurchaseVerifier,
  visionModel: { modelName: 'configured-model', providerName: 'Example Provider', generateOutput },
  imageStore: await createFileImageStore(imageDirectory),
};

afterAll(async () => {
  await pool.end();
  await database.dropDatabase();
  await rm(imageDirectory, { recursive: true });
});

await loadStarterChallenges(dependencies);
await loadSampleMap(pool);
await loadSampleProfile(dependencies);
const { profile } = await signInUser(dependencies, {
  provider: 'apple',
  identityToken: 'any token',
});

async function listRecords() {
  const versions = JSON.parse(String(await selectVersionsJson(pool, profile.id)));
  const ids = versions.map(({ id }) => id);
  return listInvestigations(pool, profile.id, ids);
}

test('the sample profile has 2 credits, 4 scans and a 3-day streak that ended yesterday', () => {
  expect(profile).toMatchObject({
    creditBalance: 2,
    quickScansRemaining: 4,
    streak: 3,
    lastChallengeDate: '2027-01-05',
  });
});

test('its history is a purchase of 3 credits and one Deep run', async () => {
  const entries = JSON.parse(String(await selectLedgerEntriesJson(pool, profile.id)));

  expect(entries).toMatchObject([
    { reason: 'deep_used', delta: -1 },
    { reason: 'purchase', delta: 3 },
  ]);
});

test('it has four complete investigations and a failed one', async () => {
  const statuses = (await listRecords()).map(({ status }) => status);

  expect(statuses.sort()).toEqual(['complete', 'complete', 'complete', 'complete', 'failed']);
});

test('its Deep Analysis has tags, a map unit, a finding and an answered follow-up', async () => {
  const record = (await listRecords()).find(({ title }) => title === 'Canyon wall, stop 4');

  expect(record).toMatchObject({
    tags: ['ridge traverse', 'palaeocurrents'],
    mapContexts: [{ name: 'Lyons Sandstone', isAddedAfterAnalysis: false }],
    userObservations: [{ verificationStepIndex: 0 }, { verificationStepIndex: null }],
    followUps: [{ status: 'answered' }],
  });
});

test('loading never calls the configured model', () => {
  expect(generateOutput).not.toHaveBeenCalled();
});

test('loading again adds nothing', async () => {
  await loadSampleProfile(dependencies);

  expect(await listRecords()).toHaveLength(5);
});
