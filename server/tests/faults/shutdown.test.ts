import { expect, test } from 'vitest';
import { prepareDraft, submitDraft, waitForRun } from '../support/investigations.js';
import { startPartialRequest } from '../support/partialRequest.js';
import { connectUser, createTestDeployment } from '../support/testDeployment.js';
import { signInUser } from '../support/users.js';

const SIGN_IN_BODY = JSON.stringify({ provider: 'apple', identityToken: 'user:ada' });

function startSignIn(server) {
  return startPartialRequest(`${server.url}/auth/session`, { 'Content-Type': 'application/json' });
}

async function startDrain(server) {
  server.stopProcess('SIGTERM');
  await server.waitForOutput(/server draining/);
}

test('SIGTERM lets a run in progress complete', async () => {
  const { pool, startProcess, startSuspendedRun } = await createTestDeployment();
  const server = await startProcess();
  const { resumeResponses } = await startSuspendedRun(await signInUser(server));

  await startDrain(server);
  resumeResponses();

  expect(await server.exitCode).toBe(0);
  expect((await pool.query('SELECT status FROM investigations')).rows).toEqual([
    { status: 'complete' },
  ]);
});

test('a run that is still queued at SIGTERM completes on the next process', async () => {
  const { startProcess, startSuspendedRun } = await createTestDeployment();
  const server = await startProcess({ WORKER_CONCURRENCY: '1' });
  const user = await signInUser(server);
  const { resumeResponses } = await startSuspendedRun(await signInUser(server));
  const queuedDraft = await prepareDraft(user);
  await submitDraft(user, queuedDraft).expect(200);

  await startDrain(server);
  resumeResponses();
  const record = await waitForRun(connectUser(user, await startProcess()), queuedDraft.id);

  expect(record.status).toBe('complete');
});

test('SIGTERM answers a request in progress, then closes its keep-alive connection', async () => {
  const server = await (await createTestDeployment()).startProcess();
  const { request, outcome } = await startSignIn(server);

  await startDrain(server);
  request.end(SIGN_IN_BODY);

  expect(await outcome).toMatchObject({ status: 200 });
  expect(await server.exitCode).toBe(0);
});

test('SIGTERM closes an idle keep-alive connection', async () => {
  const server = await (await createTestDeployment()).startProcess();
  const { request, outcome } = await startSignIn(server);
  request.end(SIGN_IN_BODY);
  await outcome;

  expect(await server.stopProcess('SIGTERM')).toBe(0);
});

test('a stalled request is closed ANALYSIS_TIMEOUT_MS after SIGTERM', async () => {
  const server = await (await createTestDeployment()).startProcess({ ANALYSIS_TIMEOUT_MS: '200' });
  const { outcome } = await startSignIn(server);

  expect(await server.stopProcess('SIGTERM')).toBe(0);
  expect(await outcome).toEqual({ errorCode: 'ECONNRESET' });
});

test('a draining server refuses new connections', async () => {
  const server = await (await createTestDeployment()).startProcess();
  await startSignIn(server);

  await startDrain(server);

  await expect(fetch(`${server.url}/health`)).rejects.toMatchObject({
    cause: { code: 'ECONNREFUSED' },
  });
});

test('a second signal ends a draining server', async () => {
  const server = await (await createTestDeployment()).startProcess();
  await startSignIn(server);
  await startDrain(server);

  expect(await server.stopProcess('SIGTERM')).toBeNull();
});
