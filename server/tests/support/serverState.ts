import { readdir } from 'node:fs/promises';
import { expect } from 'vitest';
import type { TestServer } from './testServer.js';

/** Stops the clock for later requests and jobs. The maintenance timers keep their own. */
export function setServerTime(server: TestServer, time: string | number) {
  server.dependencies.getCurrentTime = () => new Date(time);
}

export async function countJobs(server: TestServer) {
  return (await server.pool.query('SELECT FROM graphile_worker.jobs')).rowCount;
}

export async function waitForEmptyJobQueue(server: TestServer) {
  await expect.poll(() => countJobs(server)).toBe(0);
}

export async function listImageFiles(server: TestServer, storageKey: string) {
  const filePaths = await readdir(server.imageDirectory, { recursive: true });
  return filePaths.filter((filePath) => filePath.endsWith(storageKey));
}

export async function insertMapContext(server: TestServer, investigationId: string, name: string) {
  await server.pool.query(
    `INSERT INTO map_contexts (investigation_id, geo_unit_id, name, source_citation)
     VALUES ($1, $2, $2, 'Test survey')`,
    [investigationId, name],
  );
}
