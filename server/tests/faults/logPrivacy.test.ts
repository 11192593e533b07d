import { randomUUID } from 'node:crypto';
import supertest from 'supertest';
import { beforeEach, expect, test } from 'vitest';
import { createInvestigation, runInvestigation } from '../support/investigations.js';
import { connectUser, createTestDeployment } from '../support/testDeployment.js';
import { sendAgreement } from '../support/users.js';

const PRIVATE_FIELDS = {
  title: 'private title',
  note: 'private note',
  lat: 50.62517,
  lon: -115.25391,
};

let deployment, server, user;

beforeEach(async () => {
  deployment = await createTestDeployment();
  server = await deployment.startProcess();
  const { body } = await supertest(server.url)
    .post('/auth/session')
    .send({ provider: 'apple', identityToken: 'private token', authorizationCode: 'private code' })
    .expect(200, /field@example\.com/);
  user = connectUser(body, server);
  await sendAgreement(user, body.profile).expect(200);
});

/** Stops the server and returns the private values in its log, which must hold `expectedText`. */
async function findLoggedPrivateValues(expectedText: string) {
  await server.stopProcess('SIGTERM');
  expect(server.getOutput()).toContain(expectedText);
  const privateValues = [
    'private ',
    'field@example.com',
    '50.62517',
    '115.25391',
    user.sessionToken,
  ];
  return privateValues.filter((value) => server.getOutput().includes(value));
}

test('successful requests and runs log no private value', async () => {
  await runInvestigation(user, PRIVATE_FIELDS);
  await user.api.get('/geounits?lat=50.62517&lon=-115.25391&radiusKm=10');

  expect(await findLoggedPrivateValues('"path":"/geounits"')).toEqual([]);
});

test('rejected requests log no private value', async () => {
  await createInvestigation(user, { ...PRIVATE_FIELDS, mode: 'private mode' }).expect(400);
  await user.api.post('/investigations').type('json').send('{"note": private note').expect(400);
  await user.api.get(`/investigations/${randomUUID()}?token=${user.sessionToken}`).expect(404);

  expect(await findLoggedPrivateValues('"statusCode":400')).toEqual([]);
});

test.each([
  ['attaches the row', 'note IS NULL', '23514'],
  ['quotes a value', 'note::integer > 0', '22P02'],
  ['quotes a geometry', "ST_IsValid(('POINT(' || lon || ' ' || lat || ',')::geometry)", 'XX000'],
])('a database error that %s logs no private value', async (_name, condition, expectedCode) => {
  await deployment.pool.query(`ALTER TABLE investigations ADD CHECK (${condition})`);

  await createInvestigation(user, PRIVATE_FIELDS).expect(500);

  expect(await findLoggedPrivateValues(`"code":"${expectedCode}"`)).toEqual([]);
});

test('a failed model request logs no private value', async () => {
  const { model } = deployment;
  model.waitBeforeResponse = async () => {
    if (model.requestCount > 1) throw new Error('Cannot process: private note');
  };

  await runInvestigation(user, PRIVATE_FIELDS);

  expect(await findLoggedPrivateValues('"failureCode":"model_unavailable"')).toEqual([]);
});
