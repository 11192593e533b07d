import { cp, mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import pg from 'pg';
import { afterAll } from 'vitest';
import { migrateDatabase } from '../../src/database/migrate.js';
import { connectPool } from '../../src/database/pool.js';
import { createFileImageStore } from '../../src/images/imageStore.js';
import { createTestDatabase, silentLogger } from './databases.js';
import { startTestServer } from './testServer.js';

/** What the server of version 1.0 stored, and what its API returned for that. Never edit it. */
export const FIXTURE_DIRECTORY = new URL('../../../tests/fixtures/serverV1/', import.meta.url);

function readFixture(fileName: string) {
  return readFile(new URL(fileName, FIXTURE_DIRECTORY), 'utf8');
}

export const releasedApi = JSON.parse(await readFixture('api.json'));

/** Uses a connection of its own, because the dump changes the settings of its session. */
export async function restoreDump(databaseUrl: string) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  await client.query(await readFixture('database.sql'));
  await client.end();
}

/** Restores and migrates the fixture, and starts the server with its clock at the time of the dump. */
export async function startReleasedServer() {
  const database = await createTestDatabase('template0');
  const imageDirectory = await mkdtemp(path.join(tmpdir(), 'handlens-test-'));
  afterAll(async () => {
    await database.dropDatabase();
    await rm(imageDirectory, { recursive: true });
  });
  await restoreDump(database.url);
  await cp(new URL('images', FIXTURE_DIRECTORY), imageDirectory, { recursive: true });

  const pool = await connectPool(database.url, silentLogger);
  await migrateDatabase(pool, silentLogger);
  const server = await startTestServer({
    pool,
    imageStore: await createFileImageStore(imageDirectory),
    getCurrentTime: () => new Date(releasedApi.dumpedAt),
  });
  return { ...server, databaseUrl: database.url, imageDirectory };
}
