import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import supertest from 'supertest';
import { expect, inject, onTestFinished, vi } from 'vitest';
import { connectPool } from '../../src/database/pool.js';
import { startCannedModelServer } from './cannedModelServer.js';
import { createTestDatabase, silentLogger } from './databases.js';
import { prepareDraft, submitDraft } from './investigations.js';
import { startServerProcess } from './serverProcess.js';
import type { TestUser } from './users.js';

// A test starts up to two processes, which is slow on a busy machine.
vi.setConfig({ testTimeout: 90_000 });

/** Creates a database, an image directory and a mock model that one test's processes share. */
export async function createTestDeployment() {
  const database = await createTestDatabase(inject('templateDatabaseName'));
  const pool = await connectPool(database.url, silentLogger);
  const model = await startCannedModelServer();
  const environment = {
    DATABASE_URL: database.url,
    IMAGE_DIRECTORY: await mkdtemp(path.join(tmpdir(), 'handlens-test-')),
    ...model.environment,
  };
  // These hooks run in reverse order, so the processes end first.
  onTestFinished(async () => {
    model.stopServer();
    await pool.end();
    await database.dropDatabase();
    await rm(environment.IMAGE_DIRECTORY, { recursive: true });
  });

  async function startProcess(variables = {}) {
    const server = await startServerProcess({ ...environment, ...variables });
    onTestFinished(async () => void (await server.stopProcess('SIGKILL')));
    return { ...server, pool };
  }

  /** Submits a run and returns while it waits for the model's first response. */
  async function startSuspendedRun(user: TestUser, fields = {}) {
    const resumeResponses = model.suspendResponses();
    const expectedCount = model.requestCount + 1;
    const draft = await prepareDraft(user, fields);
    await submitDraft(user, draft).expect(200);
    await expect.poll(() => model.requestCount).toBe(expectedCount);
    return { draft, resumeResponses };
  }

  return { environment, pool, model, startProcess, startSuspendedRun };
}

/** Returns `user` with the same session, sending its requests to `server`. */
export function connectUser(user: TestUser, server: { url: string }): TestUser {
  return { ...user, api: supertest.agent(server.url).auth(user.sessionToken, { type: 'bearer' }) };
}
