import { randomBytes } from 'node:crypto';
import { pino } from 'pino';
import { DEFAULT_DATABASE_URL, replaceDatabaseName } from '../../dev/databaseSetup.js';
import { connectPool } from '../../src/database/pool.js';

const SERVER_URL = process.env.DATABASE_URL || DEFAULT_DATABASE_URL;

export const silentLogger = pino({ level: 'silent' });

async function runAdminStatement(statement: string) {
  const pool = await connectPool(replaceDatabaseName(SERVER_URL, 'postgres'), silentLogger);
  try {
    await pool.query(statement);
  } finally {
    await pool.end();
  }
}

export async function createTestDatabase(templateName: string) {
  const name = `handlens_test_${randomBytes(6).toString('hex')}`;
  await runAdminStatement(`CREATE DATABASE ${name} TEMPLATE ${templateName}`);
  return {
    name,
    url: replaceDatabaseName(SERVER_URL, name),
    dropDatabase: () => runAdminStatement(`DROP DATABASE ${name} WITH (FORCE)`),
  };
}
