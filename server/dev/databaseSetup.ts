import pg from 'pg';
import type { Logger } from 'pino';
import { connectPool } from '../src/database/pool.js';

export const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/handlens_dev';

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

export async function createDatabaseIfAbsent(databaseUrl: string, logger: Logger): Promise<void> {
  const databaseName = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
  const pool = await connectPool(replaceDatabaseName(databaseUrl, 'postgres'), logger);
  try {
    const { rows } = await pool.query('SELECT FROM pg_database WHERE datname = $1', [databaseName]);
    if (rows.length === 0) await pool.query(`CREATE DATABASE ${pg.escapeIdentifier(databaseName)}`);
  } finally {
    await pool.end();
  }
}
