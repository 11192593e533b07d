import { randomBytes } from 'node:crypto';
import { tmpdir } from 'node:os';
import path from 'node:path';

// Workers inherit the variable from the runner, so that all of them use one database.
export const DATABASE_NAME =
  (process.env.E2E_DATABASE_NAME ??= `handlens_e2e_${randomBytes(4).toString('hex')}`);

function buildDatabaseUrl(databaseName: string) {
  const url = new URL(process.env.DATABASE_URL || 'postgres://postgres:postgres@localhost:5432');
  url.pathname = databaseName;
  return url.href;
}

export const ADMIN_DATABASE_URL = buildDatabaseUrl('postgres');
export const DATABASE_URL = buildDatabaseUrl(DATABASE_NAME);
export const IMAGE_DIRECTORY = path.join(tmpdir(), DATABASE_NAME);

export const API_PORT = Number(process.env.E2E_PORT || 3900);
export const PREVIEW_PORT = API_PORT + 1;
export const API_URL = `http://127.0.0.1:${API_PORT}`;
export const PREVIEW_URL = `http://127.0.0.1:${PREVIEW_PORT}`;
