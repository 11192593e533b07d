import { expect, test } from 'vitest';
import { runTransaction } from '../../src/database/pool.js';
import { startDatabaseProxy } from '../support/databaseProxy.js';
import { runInvestigation, waitForRun } from '../support/investigations.js';
import { createTestDeployment } from '../support/testDeployment.js';
import { getProfile, signInUser, type TestUser } from '../support/users.js';

async function waitUntilHealthy(user: TestUser) {
  await expect.poll(async () => (await user.api.get('/health')).status).toBe(200);
}

async function startProxiedProcess() {
  const deployment = await createTestDeployment();
  const proxy = await startDatabaseProxy(deployment.environment.DATABASE_URL);
  const server = await deployment.startProcess({ DATABASE_URL: proxy.url });
  return { ...deployment, proxy, server, user: await signInUser(server) };
}

test('runs complete after PostgreSQL terminates every connection', async () => {
  const { pool, startProcess, startSuspendedRun } = await createTestDeployment();
  const user = await signInUser(await startProcess());
  const { draft, resumeResponses } = await startSuspendedRun(user);

  await pool.query(
    `SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity
     WHERE datname = current_database() AND pid <> pg_backend_pid()`,
  );
  await waitUntilHealthy(user);
  resumeResponses();

  expect(await waitForRun(user, draft.id)).toMatchObject({ status: 'complete' });
  expect(await runInvestigation(user)).toMatchObject({ status: 'complete' });
});

test('requests get a 500, never a 401, during an outage and succeed after it', async () => {
  const { proxy, user } = await startProxiedProcess();

  proxy.startOutage();
  await user.api.get('/health').expect(500);
  await user.api.get('/account').expect(500);
  proxy.endOutage();

  await waitUntilHealthy(user);
  expect(await getProfile(user)).toMatchObject({ id: user.id });
});

test('a job that fails during an outage does not end the server or its worker', async () => {
  const { proxy, server, user, startSuspendedRun } = await startProxiedProcess();
  const { resumeResponses } = await startSuspendedRun(user);

  proxy.startOutage();
  resumeResponses();
  await server.waitForOutput(/unhandled rejection/);
  proxy.endOutage();

  await waitUntilHealthy(user);
  expect(await runInvestigation(user)).toMatchObject({ status: 'complete' });
  expect(await getProfile(user)).toMatchObject({ quickScansRemaining: 4 });
});

test('SIGTERM ends the server during an outage', async () => {
  const { proxy, server } = await startProxiedProcess();
  proxy.startOutage();
  await server.waitForOutput(/maintenance failed/);

  expect(await server.stopProcess('SIGTERM')).toBe(0);
});

test('a transaction whose connection drops rejects with the original error', async () => {
  const { pool } = await createTestDeployment();

  const result = runTransaction(pool, (transaction) =>
    transaction.query('SELECT pg_terminate_backend(pg_backend_pid())'),
  );

  await expect(result).rejects.toMatchObject({ code: '57P01' });
});
