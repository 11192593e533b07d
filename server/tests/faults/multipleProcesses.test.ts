import { expect, test } from 'vitest';
import { prepareDraft, prepareDrafts, submitDraft, waitForRun } from '../support/investigations.js';
import { connectUser, createTestDeployment } from '../support/testDeployment.js';
import { getProfile, signInUser } from '../support/users.js';

/** Returns one account's clients for two processes that share a database. */
async function startTwoProcesses(creditCount: number) {
  const { startProcess, model } = await createTestDeployment();
  const servers = await Promise.all([startProcess(), startProcess()]);
  const user = await signInUser(servers[0], { creditCount });
  return { model, user, clients: servers.map((server) => connectUser(user, server)) };
}

test.each([
  ['quick', 5, { quickScansRemaining: 0, creditBalance: 1 }],
  ['deep', 1, { quickScansRemaining: 5, creditBalance: 0 }],
])(
  '20 %s submits across two processes complete exactly %i',
  async (mode, expectedCount, expectedProfile) => {
    const { user, clients } = await startTwoProcesses(1);
    const drafts = await prepareDrafts(user, 20, { mode });

    const outcomes = await Promise.all(
      drafts.map(async (draft, index) => {
        const { ok, status } = await submitDraft(clients[index % 2], draft);
        return ok ? (await waitForRun(user, draft.id)).status : status;
      }),
    );

    expect(outcomes.filter((outcome) => outcome !== 402)).toEqual(
      Array(expectedCount).fill('complete'),
    );
    expect(await getProfile(user)).toMatchObject(expectedProfile);
  },
);

test('one draft submitted to two processes at once runs once and is charged once', async () => {
  const { user, clients, model } = await startTwoProcesses(3);
  const draft = await prepareDraft(user, { mode: 'deep' });

  await Promise.all(
    [...clients, ...clients].map((client) => submitDraft(client, draft).expect(200)),
  );

  expect(await waitForRun(user, draft.id)).toMatchObject({ status: 'complete' });
  expect(await getProfile(user)).toMatchObject({ creditBalance: 2 });
  expect(model.requestCount).toBe(2);
});

/** Kills a process during a Deep run, and waits until another process has ended that run. */
async function killProcessDuringRun() {
  const { pool, startProcess, startSuspendedRun } = await createTestDeployment();
  const killedServer = await startProcess();
  const initialUser = await signInUser(killedServer, { creditCount: 1 });
  const { draft, resumeResponses } = await startSuspendedRun(initialUser, { mode: 'deep' });

  await killedServer.stopProcess('SIGKILL');
  resumeResponses();
  await pool.query('UPDATE investigations SET run_deadline_at = $1', [new Date()]);

  const user = connectUser(initialUser, await startProcess());
  return { user, draft, record: await waitForRun(user, draft.id) };
}

test('a run whose process is killed fails uncharged', async () => {
  const { user, record } = await killProcessDuringRun();

  expect(record).toMatchObject({ status: 'failed', failureCode: 'timeout' });
  expect(await getProfile(user)).toMatchObject({ creditBalance: 1 });
});

test('Retry completes a run whose process was killed', async () => {
  const { user, draft } = await killProcessDuringRun();

  await submitDraft(user, draft).expect(200);

  expect(await waitForRun(user, draft.id)).toMatchObject({ status: 'complete' });
  expect(await getProfile(user)).toMatchObject({ creditBalance: 0 });
});

test('two processes together admit only WORKER_CONCURRENCY waiting runs', async () => {
  const { startProcess, startSuspendedRun } = await createTestDeployment();
  const variables = { WORKER_CONCURRENCY: '1' };
  const servers = await Promise.all([startProcess(variables), startProcess(variables)]);
  for (const server of servers) await startSuspendedRun(await signInUser(server));
  const users = await Promise.all(
    Array.from({ length: 10 }, (_value, index) => signInUser(servers[index % 2])),
  );
  const drafts = await Promise.all(users.map((user) => prepareDraft(user)));

  const responses = await Promise.all(users.map((user, index) => submitDraft(user, drafts[index])));

  expect(responses.map(({ status }) => status).sort()).toEqual([200, ...Array(9).fill(503)]);
});
