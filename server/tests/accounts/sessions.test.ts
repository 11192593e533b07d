import { createHash, randomUUID } from 'node:crypto';
import supertest from 'supertest';
import { expect, test } from 'vitest';
import { routes } from '../../src/routes.js';
import { setServerTime } from '../support/serverState.js';
import { startTestServer } from '../support/testServer.js';
import { signInUser } from '../support/users.js';

const PUBLIC_ROUTES = ['get /health', 'post /auth/session', 'post /store/notifications/apple'];

const server = await startTestServer();
const protectedRoutes = routes
  .map(({ contract }) => [contract.method, contract.path])
  .filter((route) => !PUBLIC_ROUTES.includes(route.join(' ')));

test.each(protectedRoutes)('%s %s needs a session token', async (method, path) => {
  const response = await supertest(server.url)[method](path.replace(/:\w+/g, randomUUID()));

  expect(response).toMatchObject({ status: 401, body: { code: 'unauthorized' } });
});

test('an unknown session token is rejected', async () => {
  const response = await supertest(server.url).get('/account').auth('unknown', { type: 'bearer' });

  expect(response.status).toBe(401);
});

test('a session token is stored as its SHA-256 hash', async () => {
  const user = await signInUser(server);

  const { rows } = await server.pool.query('SELECT token_hash FROM sessions WHERE user_id = $1', [
    user.id,
  ]);

  expect(rows).toEqual([{ token_hash: createHash('sha256').update(user.sessionToken).digest() }]);
});

test('signing out revokes that session only', async () => {
  const phone = await signInUser(server, { name: 'two-devices' });
  const tablet = await signInUser(server, { name: 'two-devices' });

  await phone.api.delete('/auth/session').expect(204);

  expect((await phone.api.get('/account')).status).toBe(401);
  expect((await tablet.api.get('/account')).status).toBe(200);
});

test.each([
  ['2027-03-31T23:59:59Z', 200],
  ['2027-04-01T00:00:00Z', 401],
])('at %s, a session last used on 1 January gets %i', async (time, expectedStatus) => {
  setServerTime(server, '2027-01-01T00:00:00Z');
  const user = await signInUser(server);

  setServerTime(server, time);

  expect((await user.api.get('/account')).status).toBe(expectedStatus);
});

test('using a session restarts its 90 days', async () => {
  setServerTime(server, '2027-01-01T00:00:00Z');
  const user = await signInUser(server);
  setServerTime(server, '2027-03-01T00:00:00Z');
  await user.api.get('/account').expect(200);

  setServerTime(server, '2027-05-29T00:00:00Z');

  expect((await user.api.get('/account')).status).toBe(200);
});
