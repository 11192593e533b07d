import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import supertest from 'supertest';
import { describe, expect, test } from 'vitest';
import { investigationSchema } from '../../src/investigations/schemas.js';
import { createInvestigation, getInvestigation } from '../support/investigations.js';
import { FIXTURE_DIRECTORY, releasedApi, startReleasedServer } from '../support/releasedServer.js';
import { waitForEmptyJobQueue } from '../support/serverState.js';

const server = await startReleasedServer();
const { account, accountWithJobs } = releasedApi;
const { records, responses } = account;

function resumeSession({ sessionToken }) {
  return { api: supertest.agent(server.url).auth(sessionToken, { type: 'bearer' }) };
}

const user = resumeSession(account);
const userWithJobs = resumeSession(accountWithJobs);

function getRecord(title: string) {
  return getInvestigation(user, records[title].id);
}

async function getBody(url: string) {
  return (await user.api.get(url).expect(200)).body;
}

describe.each(Object.keys(records))('the record "%s"', (title) => {
  test('keeps the value of every released field', async () => {
    expect(await getRecord(title)).toMatchObject({
      ...records[title],
      version: expect.any(Number),
      updatedAt: expect.any(String),
      hazardNotices: expect.arrayContaining(records[title].hazardNotices),
    });
  });

  test('matches the current response schema', async () => {
    const record = await getRecord(title);

    expect(investigationSchema.parse(record)).toEqual(record);
  });

  test.each(['full', 'thumbnail'])('keeps its %s image files', async (size) => {
    for (const { storageKey } of records[title].images) {
      const file = await readFile(new URL(`images/${size}/${storageKey}`, FIXTURE_DIRECTORY));

      expect(await getBody(`/images/${storageKey}?size=${size}`)).toEqual(file);
    }
  });
});

describe('results', () => {
  test('the new fields are empty', async () => {
    const { result } = await getRecord('Unflagged galena');

    expect(result).toMatchObject({
      observationMarks: result.observations.map(() => ({ photoNumber: 1, point: null })),
      isSameSubject: true,
      noteAnswer: null,
      priorFindings: [],
      primary: { description: null, isRareClaim: false },
      alternatives: [{ description: null, isRareClaim: false }],
      verificationTests: Array(4).fill({ outcomes: [], householdMethod: null }),
    });
  });

  test('analyzedImageIds lists the photos in their submitted order', async () => {
    const imageIds = records['Deep with follow-ups'].images.map(({ id }) => id);

    expect(await getRecord('Deep with follow-ups')).toMatchObject({
      analyzedImageIds: imageIds,
      result: { analyzedImageIds: imageIds },
    });
  });

  test('every test name gets its catalogue key', async () => {
    const { result } = await getRecord('Every field test');

    expect(result.verificationTests.map(({ fieldTest }) => fieldTest)).toEqual([
      'hand_lens',
      'grain_size_card',
      'specific_gravity',
      'compass_deflection',
      'wet_surface',
      'fresh_surface',
      'scratch_hardness',
      'streak_plate',
      'dilute_acid',
      'magnet',
      'measure_orientation',
      'check_way_up',
      'trace_contact',
      'measure_core',
      'retake_photo',
      'check_source_document',
      'laboratory_analysis',
      'consult_specialist',
    ]);
  });

  test('a rare claim is flagged on its candidate', async () => {
    expect((await getRecord('Rare claim')).result.primary.isRareClaim).toBe(true);
  });

  test('a hazardous label that the model did not flag gives its notice', async () => {
    const { hazardNotices } = await getRecord('Unflagged galena');

    expect(hazardNotices).toMatchObject([{ hazard: 'possible_toxic_mineral' }]);
  });

  test('a hazardous label disables the unsafe steps without renumbering', async () => {
    expect((await getRecord('Unflagged galena')).result.verificationTests).toMatchObject([
      { name: 'Fresh surface', isDisabled: true },
      { name: 'Hand lens', isDisabled: false },
      { name: 'Scratch hardness', isDisabled: true },
      { name: 'Dilute acid', isDisabled: true },
    ]);
  });

  test('a derived draft inherits the hazard of a label', async () => {
    const sourceInvestigationId = records['Unflagged galena'].id;

    const { body } = await createInvestigation(user, { sourceInvestigationId });

    expect(body.hazardNotices).toMatchObject([{ hazard: 'possible_toxic_mineral' }]);
  });

  test('notes stay under their step of the result', async () => {
    const { result, userObservations } = await getRecord('Quick with notes');

    expect(userObservations).toMatchObject([
      { resultId: null, verificationStepIndex: null },
      { resultId: result.id, verificationStepIndex: 1 },
      { resultId: result.id, verificationStepIndex: 1 },
    ]);
  });

  test('the note counts as analysed', async () => {
    expect((await getRecord('Quick with notes')).isNoteChangedAfterAnalysis).toBe(false);
  });
});

describe('sync', () => {
  test('the version list holds the same records', async () => {
    const releasedIds = responses['/investigations/versions'].map(({ id }) => ({ id }));

    expect(await getBody('/investigations/versions')).toMatchObject(releasedIds);
  });

  test('a migrated record has a higher version, so that phones fetch it again', async () => {
    const { version } = await getRecord('Unflagged galena');

    expect(version).toBeGreaterThan(records['Unflagged galena'].version);
  });

  test('a capture time before year 1 becomes the creation time', async () => {
    const record = await getInvestigation(userWithJobs, accountWithJobs.pendingFollowUpRecordId);

    expect(record.capturedAt).toBe(record.createdAt);
  });

  test('a tombstone still rejects a create', async () => {
    const id = accountWithJobs.deletedRecordId;

    expect((await createInvestigation(userWithJobs, { id })).status).toBe(410);
  });
});

describe('the account', () => {
  test('keeps its profile, balance, quota and streak', async () => {
    expect(await getBody('/account')).toMatchObject({
      id: responses['/account'].id,
      email: 'field@example.com',
      displayName: 'Field Geologist',
      creditBalance: 11,
      quickScansRemaining: 1,
      streak: 2,
      lastChallengeDate: '2027-01-09',
    });
  });

  test.each([
    '/store/history',
    '/geounits?lat=39.7&lon=-105.2',
    '/challenges/today?timeZone=UTC',
    '/challenges/practice',
  ])('GET %s returns what it did', async (url) => {
    expect(await getBody(url)).toMatchObject(responses[url]);
  });

  test('is asked for consent again, because the stored consent names no provider', async () => {
    expect(await getBody('/account')).toMatchObject({ hasAiConsent: false, consentVersion: 0 });
  });

  test('a credited purchase is still a duplicate', async () => {
    const { body } = await user.api
      .post('/store/verify')
      .send({ platform: 'ios', packId: 'credits_10', receipt: 'apple:Production:1001' });

    expect(body).toMatchObject({ code: 'duplicate_purchase', creditsAdded: 10 });
  });

  test('a report gets its account and a copy of the model’s text', async () => {
    const { rows } = await server.pool.query('SELECT * FROM output_reports');

    expect(rows).toMatchObject([
      {
        user_id: responses['/account'].id,
        reason: 'The answer is wrong.',
        results: [{ primary: records['Deep with follow-ups'].result.primary }],
        answers: ['The photos show no aligned fabric.'],
      },
    ]);
  });
});

describe('pending jobs', () => {
  test('a queued run fails with a code that version 1.0 of the app can parse', async () => {
    await waitForEmptyJobQueue(server);

    const record = await getInvestigation(userWithJobs, accountWithJobs.queuedRunRecordId);

    expect(record).toMatchObject({ status: 'failed', failureCode: 'timeout' });
  });

  test('a queued follow-up fails with a code that version 1.0 of the app can parse', async () => {
    await waitForEmptyJobQueue(server);

    const record = await getInvestigation(userWithJobs, accountWithJobs.pendingFollowUpRecordId);

    expect(record.followUps).toMatchObject([{ status: 'failed', failureCode: 'timeout' }]);
  });

  test('the failed run is not charged', async () => {
    await waitForEmptyJobQueue(server);

    expect((await userWithJobs.api.get('/account')).body.creditBalance).toBe(5);
  });

  test('the 2 deleted images of the 20 are removed', async () => {
    await waitForEmptyJobQueue(server);

    expect(await readdir(path.join(server.imageDirectory, 'full'))).toHaveLength(18);
  });
});
