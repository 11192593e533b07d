import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { runMigrations as migrateJobQueue } from 'graphile-worker';
import { runner as runSqlMigrations } from 'node-pg-migrate';
import pg from 'pg';
import type { Logger } from 'pino';
import { ConfigurationError } from '../config.js';
import { createWorkerLogger } from '../logger.js';

const MIGRATION_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));
const MIGRATION_TABLE = 'schema_migrations';
const UNDEFINED_TABLE_CODE = '42P01';

async function enablePostgis(pool: pg.Pool): Promise<void> {
  try {
    await pool.query('CREATE EXTENSION IF NOT EXISTS postgis');
  } catch (error) {
    if (!(error instanceof pg.DatabaseError)) throw error;
    throw new ConfigurationError(
      `Cannot enable PostGIS (${error.message}): install it on the database server, and run "CREATE EXTENSION postgis" in this database as a superuser.`,
      { cause: error },
    );
  }
}

export async function migrateDatabase(pool: pg.Pool, logger: Logger): Promise<void> {
  await enablePostgis(pool);
  await migrateJobQueue({ pgPool: pool, logger: createWorkerLogger(logger) });

  const client = await pool.connect();
  try {
    const migrations = await runSqlMigrations({
      dbClient: client,
      dir: MIGRATION_DIRECTORY,
      direction: 'up',
      migrationsTable: MIGRATION_TABLE,
      singleTransaction: true,
      log: (message) => logger.debug(message),
    });
    logger.info({ appliedCount: migrations.length }, 'database migrated');
  } finally {
    client.release();
  }
}

async function listAppliedMigrations(pool: pg.Pool): Promise<string[]> {
  try {
    const { rows } = await pool.query<{ name: string }>(`SELECT name FROM ${MIGRATION_TABLE}`);
    return rows.map(({ name }) => name);
  } catch (error) {
    if (error instanceof pg.DatabaseError && error.code === UNDEFINED_TABLE_CODE) return [];
    throw error;
  }
}

export async function requireMigratedDatabase(pool: pg.Pool): Promise<void> {
  const appliedNames = await listAppliedMigrations(pool);
  const missingMigration = (await readdir(MIGRATION_DIRECTORY))
    .map((fileName) => path.parse(fileName))
    .find(({ name, ext }) => ext === '.sql' && !appliedNames.includes(name));
  if (missingMigration) {
    throw new ConfigurationError(
      `The database lacks migration ${missingMigration.name}: run "npm run migrate".`,
    );
  }
}
