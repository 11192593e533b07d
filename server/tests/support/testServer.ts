import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, beforeEach, inject } from 'vitest';
import { fakeIdentityVerifier } from '../../dev/fakeIdentityVerifier.js';
import { fakePurchaseVerifier } from '../../dev/fakePurchaseVerifier.js';
import { createFakeVisionModel } from '../../dev/fakeVisionModel.js';
import { createApp } from '../../src/app.js';
import { readServerConfig } from '../../src/config.js';
import { connectPool } from '../../src/database/pool.js';
import type { Dependencies } from '../../src/dependencies.js';
import { createFileImageStore } from '../../src/images/imageStore.js';
import { startServer } from '../../src/server.js';
import { createTestDatabase, silentLogger } from './databases.js';

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/**
 * Starts the real server on its own database, for one test file. A test can replace a property of
 * `dependencies`, such as visionModel or getCurrentTime; it is restored before the next test.
 */
export async function startTestServer(overrides: Partial<Dependencies> = {}) {
  const database = await createTestDatabase(inject('templateDatabaseName'));
  const imageDirectory = await mkdtemp(path.join(tmpdir(), 'handlens-test-'));
  const initialDependencies: Dependencies = {
    config: readServerConfig({ PORT: '0' }),
    pool: await connectPool(database.url, silentLogger),
    logger: silentLogger,
    getCurrentTime: () => new Date(),
    identityVerifier: fakeIdentityVerifier,
    purchaseVerifier: fakePurchaseVerifier,
    visionModel: createFakeVisionModel(0),
    imageStore: await createFileImageStore(imageDirectory),
    ...overrides,
  };
  const dependencies = { ...initialDependencies };
  const { port, stopServer } = await startServer(createApp(dependencies), dependencies);

  beforeEach(() => {
    Object.assign(dependencies, initialDependencies);
  });
  afterAll(async () => {
    await stopServer();
    await database.dropDatabase();
    await rm(imageDirectory, { recursive: true });
  });

  return {
    url: `http://127.0.0.1:${port}`,
    databaseUrl: database.url,
    pool: dependencies.pool,
    imageDirectory,
    dependencies,
  };
}
