import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { runTransaction } from '../../src/database/pool.js';
import { startTestServer } from '../support/testServer.js';
import { signInUser } from '../support/users.js';

const server = await startTestServer();

test.each([
  ['version lists', '/investigations/versions'],
  ['batches', `/investigations?ids=${randomUUID()}`],
])('of 36 concurrent %s, 20 succeed and the rest get 429', async (_description, path) => {
  const user = await signInUser(server);
  const statuses: number[] = [];

  const requests = await runTransaction(server.pool, async (transaction) => {
    await transaction.query('LOCK TABLE investigations');
    const startedRequests = Array.from({ length: 36 }, () =>
      user.api.get(path).then(({ status }) => statuses.push(status)),
    );
    await expect.poll(() => statuses.length, { timeout: 20_000 }).toBe(16);
    return startedRequests;
  });
  await Promise.all(requests);

  expect(statuses).toEqual([...Array(16).fill(429), ...Array(20).fill(200)]);
});
