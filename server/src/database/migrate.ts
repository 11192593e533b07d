import { fileURLToPath } from 'node:url';
import { runMigrations as migrateJobQueue } from 'graphile-worker';
import { runner as runSqlMigrations } from 'node-pg-migrate';
import pg from 'pg';
import type { Logger } from 'pino';
import { ConfigurationError } from '../config.js';
import { createWorkerLogger } from '../jobs/workerLogger.js';

const MIGRATION_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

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
      migrationsTable: 'schema_migrations',
      singleTransaction: true,
      log: (message) => logger.debug(message),
    });
    logger.info({ appliedCount: migrations.length }, 'database migrated');
  } finally {
    client.release();
  }
}
