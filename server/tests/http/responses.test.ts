import supertest from 'supertest';
import { expect, test } from 'vitest';
import { createApp } from '../../src/app.js';
import { readServerConfig } from '../../src/config.js';
import { runInvestigation } from '../support/investigations.js';
import { startTestServer } from '../support/testServer.js';
import { signInUser } from '../support/users.js';

const server = await startTestServer();
const user = await signInUser(server);

test.each([
  ['/unknown', 404, 'not_found'],
  ['/images/..%2F..%2Fpackage.json', 404, 'not_found'],
  ['/images/%E0%A4%A', 400, 'invalid_request'],
  ['/images/a%00b', 400, 'invalid_request'],
])('GET %s gets a JSON %i', async (path, expectedStatus, expectedCode) => {
  const { body } = await user.api.get(path).expect(expectedStatus);

  expect(body).toEqual({ code: expectedCode, message: expect.any(String) });
});

test('compresses a record and forbids caching it', async () => {
  const { id } = await runInvestigation(user);

  const { headers } = await user.api.get(`/investigations/${id}`).set('Accept-Encoding', 'gzip');

  expect(headers).toMatchObject({ 'content-encoding': 'gzip', 'cache-control': 'no-store' });
});

test.each([
  ['0', []],
  ['1', ['sign_in:192.0.2.2']],
])('TRUSTED_PROXY_COUNT=%s limits the forwarded addresses %j', async (count, expectedKeys) => {
  await server.pool.query('DELETE FROM rate_limits');
  const config = readServerConfig({ TRUSTED_PROXY_COUNT: count });

  await supertest(createApp({ ...server.dependencies, config }))
    .post('/auth/session')
    .set('X-Forwarded-For', '192.0.2.1, 192.0.2.2')
    .send({ provider: 'apple', identityToken: 'user:ada' })
    .expect(200);

  const { rows } = await server.pool.query(
    "SELECT key FROM rate_limits WHERE key LIKE '%192.0.2.%'",
  );
  expect(rows.map(({ key }) => key)).toEqual(expectedKeys);
});
