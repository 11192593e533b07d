import { readdir } from 'node:fs/promises';
import { expect } from 'vitest';
import type { TestServer } from './testServer.js';

/** Stops the clock for later requests, jobs and maintenance timers. */
export function setServerTime(server: TestServer, time: string | number) {
  server.dependencies.getCurrentTime = () => new Date(time);
}

/** Omits the file deletions that uploads schedule an hour ahead. */
export async function countJobs(server: TestServer) {
  const { rowCount } = await server.pool.query(
    "SELECT FROM graphile_worker.jobs WHERE task_identifier <> 'delete_image' OR key IS NULL",
  );
  return rowCount;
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

/** Inserts unfinished drafts when `savedAt` is null. */
export function insertRecords(
  server: TestServer,
  userId: string,
  recordCount: number,
  savedAt: Date | null,
) {
  return server.pool.query(
    `INSERT INTO investigations
       (id, user_id, title, evidence_type, mode, status, captured_at, saved_at)
     SELECT gen_random_uuid(), $1, 'Stop', 'rock', 'quick', 'draft', now(), $3
     FROM generate_series(1, $2)`,
    [userId, recordCount, savedAt],
  );
}
