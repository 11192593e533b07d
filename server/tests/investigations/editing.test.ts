import { beforeEach, describe, expect, test } from 'vitest';
import { getInvestigation, runInvestigation } from '../support/investigations.js';
import { createSavedRecord, updateInvestigation } from '../support/recordEdits.js';
import { startTestServer } from '../support/testServer.js';
import { signInUser, type TestUser } from '../support/users.js';

const server = await startTestServer();

const INITIAL_FIELDS = {
  title: 'Stop 1',
  note: 'Dip 30°',
  lat: -41.5,
  lon: 174.25,
  accuracyMeters: 8,
  capturedAt: '2027-01-04T21:00:00+00:00',
  utcOffsetMinutes: 720,
};

let user: TestUser;
let id: string;
beforeEach(async () => {
  user = await signInUser(server);
  ({ id } = await createSavedRecord(user, INITIAL_FIELDS));
});

function sendUpdate(update: object) {
  return updateInvestigation(user, id, update);
}

test.each([
  { title: 'North bank' },
  { determination: 'Garnet schist' },
  { note: 'Dip 35°' },
  { note: null },
  { lat: 50.625, lon: -115.25, accuracyMeters: 3 },
  { lat: -41.5, lon: 174.25 },
  { capturedAt: '2027-01-05T11:30:00+00:00' },
  { utcOffsetMinutes: -420 },
  { utcOffsetMinutes: null },
])('the update %j changes no other field', async (update) => {
  expect((await sendUpdate(update)).body).toMatchObject({ ...INITIAL_FIELDS, ...update });
});

test('null clears the determination', async () => {
  await sendUpdate({ determination: 'Tufa' }).expect(200);

  expect((await sendUpdate({ determination: null })).body.determination).toBeNull();
});

test('a blank note is stored as null', async () => {
  expect((await sendUpdate({ note: ' ' })).body.note).toBeNull();
});

test.each([
  { lat: 50.625, lon: -115.25 },
  { lat: null, lon: null },
])('the position %j clears the accuracy of the previous one', async (position) => {
  expect((await sendUpdate(position)).body).toMatchObject({ ...position, accuracyMeters: null });
});

test.each([
  [{ tags: ['scree'] }, '"tags"'],
  [{ title: null }, 'title: '],
  [{ lat: 50 }, 'lat and lon must be sent together'],
  [{ lat: 50, lon: null }, 'lat and lon must be sent together'],
  [{ lat: null, lon: null, accuracyMeters: 5 }, 'accuracyMeters needs lat and lon'],
  [{ capturedAt: '9999-12-31T23:59:59-12:00' }, 'capturedAt: must be in the years 1000 to 9998'],
  [{ utcOffsetMinutes: 841 }, 'utcOffsetMinutes: '],
])('the update %j is rejected with the cause', async (update, expectedMessage) => {
  const response = await sendUpdate(update).expect(400);

  expect(response.body.message).toContain(expectedMessage);
});

describe.each([
  [{ title: 'Stop 1' }, { title: 'Stop 2' }, { title: 'Stop 3' }],
  [{ note: 'Dip 30°' }, { note: '' }, { note: 'Dip 40°' }],
  [{ determination: null }, { determination: 'Tufa' }, { determination: 'Chalk' }],
  [
    { lat: -41.5, lon: 174.25 },
    { lat: -41.5, lon: 174 },
    { lat: -42, lon: 174.25 },
  ],
  [
    { capturedAt: '2027-01-05T09:00:00+12:00' },
    { capturedAt: '2027-01-05T10:00:00+12:00' },
    { capturedAt: '2027-01-05T11:00:00+12:00' },
  ],
])('after %j is replaced by %j', (expected, firstUpdate, staleUpdate) => {
  let investigation;
  beforeEach(async () => {
    investigation = (await sendUpdate({ ...firstUpdate, expected }).expect(200)).body;
  });

  test('a stale update is a conflict and overwrites nothing', async () => {
    const response = await sendUpdate({ ...staleUpdate, expected });

    expect(response).toMatchObject({ status: 409, body: { code: 'edit_conflict' } });
    expect(await getInvestigation(user, id)).toEqual(investigation);
  });

  test('a repeated update changes nothing', async () => {
    expect((await sendUpdate({ ...firstUpdate, expected })).body).toEqual(investigation);
  });
});

test('updates of different fields do not conflict', async () => {
  await sendUpdate({ title: 'Stop 2', expected: { title: 'Stop 1' } }).expect(200);

  const { body } = await sendUpdate({ note: 'Dip 35°', expected: { note: 'Dip 30°' } });

  expect(body).toMatchObject({ title: 'Stop 2', note: 'Dip 35°' });
});

test('of two simultaneous updates of one field, one is a conflict', async () => {
  const responses = await Promise.all(
    ['Dip 35°', 'Dip 40°'].map((note) => sendUpdate({ note, expected: { note: 'Dip 30°' } })),
  );

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
});

test.each([
  ['Dip 35°', true],
  [null, true],
  ['Dip 30°', false],
])('the note %j gives isNoteChangedAfterAnalysis %s', async (note, expectedFlag) => {
  const investigation = await runInvestigation(user, { note: 'Dip 30°' });

  const { body } = await updateInvestigation(user, investigation.id, { note });

  expect(body.isNoteChangedAfterAnalysis).toBe(expectedFlag);
});
