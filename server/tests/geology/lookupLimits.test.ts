import { expect, test } from 'vitest';
import { runTransaction } from '../../src/database/pool.js';
import { signInUser } from '../support/users.js';
import { startMapServer } from './maps.js';

const server = await startMapServer();

async function requestLookup(user) {
  return user.api.get('/geounits?lat=0&lon=0');
}

/** Runs `operation` while a table lock blocks those of 36 lookups that the server accepted. */
async function runDuringLookupBurst(user, operation = async () => {}) {
  const { responses, result } = await runTransaction(server.pool, async (transaction) => {
    await transaction.query('LOCK TABLE geo_unit_polygons');
    let responseCount = 0;
    const responses = Array.from({ length: 36 }, () =>
      requestLookup(user).finally(() => (responseCount += 1)),
    );
    await expect.poll(() => responseCount, { timeout: 20_000 }).toBe(26);
    return { responses, result: await operation() };
  });
  return { responses: await Promise.all(responses), result };
}

test('of 36 concurrent lookups, 10 succeed and the rest get 429', async () => {
  const { responses } = await runDuringLookupBurst(await signInUser(server));

  expect(responses.filter(({ status }) => status === 200)).toHaveLength(10);
  expect(responses.filter(({ body }) => body.code === 'rate_limited')).toHaveLength(26);
});

test('blocked lookups leave database connections for another account', async () => {
  const otherUser = await signInUser(server);

  const { result } = await runDuringLookupBurst(await signInUser(server), () =>
    otherUser.api.get('/account'),
  );

  expect(result.status).toBe(200);
});

test('the 3,601st lookup in an hour gets 429 with Retry-After', async () => {
  const user = await signInUser(server);
  await requestLookup(user);
  await server.pool.query("UPDATE rate_limits SET points = 3599 WHERE key LIKE 'map_lookup:%'");
  expect((await requestLookup(user)).status).toBe(200);

  expect(await requestLookup(user)).toMatchObject({
    status: 429,
    body: { code: 'rate_limited' },
    headers: { 'retry-after': expect.stringMatching(/^3\d{3}$/) },
  });
});
