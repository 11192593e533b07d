import type { TestProject } from 'vitest/node';
import { migrateDatabase } from '../../src/database/migrate.js';
import { connectPool } from '../../src/database/pool.js';
import { createTestDatabase, silentLogger } from './databases.js';

declare module 'vitest' {
  interface ProvidedContext {
    templateDatabaseName: string;
  }
}

/** Migrates one template database, which each test file clones. */
export default async function createTemplateDatabase(project: TestProject) {
  const template = await createTestDatabase('template0');
  const pool = await connectPool(template.url, silentLogger);
  try {
    await migrateDatabase(pool, silentLogger);
  } finally {
    await pool.end();
  }
  project.provide('templateDatabaseName', template.name);
  return template.dropDatabase;
}
