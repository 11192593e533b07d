import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, expect, inject, test, vi } from 'vitest';
import { fakeIdentityVerifier } from '../../dev/fakeIdentityVerifier.js';
import { fakePurchaseVerifier } from '../../dev/fakePurchaseVerifier.js';
import { SAMPLE_INVESTIGATIONS } from '../../dev/sampleInvestigations.js';
import { loadSampleMap } from '../../dev/sampleMap.js';
import { loadSampleProfile } from '../../dev/sampleProfile.js';
import { signInUser } from '../../src/accounts/signIn.js';
import { loadStarterChallenges } from '../../src/challenges/starterContent.js';
import { readServerConfig } from '../../src/config.js';
import { listLedgerEntries } from '../../src/credits/ledgerQueries.js';
import { connectPool } from '../../src/database/pool.js';
import { createFileImageStore } from '../../src/images/imageStore.js';
import { listVersions } from '../../src/investigations/queries.js';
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
  const versions = await listVersions(pool, profile.id);
  const ids = versions.map(({ id }) => id);
  return listInvestigations(pool, profile.id, ids);
}

test('the sample profile has 8 credits, 4 scans and a 3-day streak that ended yesterday', () => {
  expect(profile).toMatchObject({
    creditBalance: 8,
    quickScansRemaining: 4,
    streak: 3,
    lastChallengeDate: '2027-01-05',
  });
});

test('its history is a purchase of 10 credits and two Deep runs', async () => {
  const entries = await listLedgerEntries(pool, profile.id, 1);

  expect(entries).toMatchObject([
    { reason: 'deep_used', delta: -1 },
    { reason: 'deep_used', delta: -1 },
    { reason: 'purchase', delta: 10 },
  ]);
});

async function getRecord(title: string) {
  return (await listRecords()).find((record) => record.title === title);
}

test.each(SAMPLE_INVESTIGATIONS.filter(({ analysis }) => analysis))(
  '$draft.title keeps each observation with its mark',
  async ({ draft, analysis }) => {
    const observations =
      draft.mode === 'quick' ? analysis.observations.slice(0, 5) : analysis.observations;

    const { result } = await getRecord(draft.title);

    expect(observations).toMatchObject(result.observationMarks);
  },
);

test.each([
  ['a failed run', 'Slabs below the ridge', { status: 'failed', failureCode: 'model_unavailable' }],
  [
    'a saved-only stop',
    'Contact above the car park',
    { savedAt: expect.any(String), result: null },
  ],
  ['a hazard', 'Road cut, km 12', { hazardNotices: [{ hazard: 'unstable_face' }] }],
  ['a determination', 'Canyon wall, stop 4', { determination: 'River-channel sandstone' }],
  ['an answered follow-up', 'Canyon wall, stop 4', { followUps: [{ status: 'answered' }] }],
  ['tags', 'Canyon wall, stop 4', { tags: ['ridge traverse', 'palaeocurrents'] }],
  [
    'a map unit',
    'Canyon wall, stop 4',
    { mapContexts: [{ name: 'Lyons Sandstone', isAddedAfterAnalysis: false }] },
  ],
  [
    'findings',
    'Veined block',
    { findings: [{ text: 'The steel cuts a groove' }, { text: 'No fizz, even as powder' }] },
  ],
  [
    'a reassessment',
    'Spotted pebble',
    {
      result: { primary: { label: 'Oolitic chert' } },
      previousResults: [{ primary: { label: 'Oolitic limestone' } }],
    },
  ],
])('it has %s in %j', async (_description, title, expectedFields) => {
  expect(await getRecord(title)).toMatchObject(expectedFields);
});

test('loading never calls the configured model', () => {
  expect(generateOutput).not.toHaveBeenCalled();
});

test('loading again adds nothing', async () => {
  await loadSampleProfile(dependencies);

  expect(await listRecords()).toHaveLength(8);
});
