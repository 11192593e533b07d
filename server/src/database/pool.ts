import pg, { type Pool, type QueryResult, type QueryResultRow } from 'pg';
import type { Logger } from 'pino';
import { ConfigurationError } from '../config.js';

const POOL_SIZE = 12;
/** Also bounds the wait for a free connection, so a short value would fail runs in a burst. */
const CONNECTION_TIMEOUT_MS = 30_000;
const AUTHORIZATION_ERROR_CLASS = '28';

/** A pool, or a client inside a transaction. */
export type Database = Pick<pg.ClientBase, 'query'>;

function describeConnectionError(error: unknown, databaseUrl: string): string {
  const { host, username } = new URL(databaseUrl);
  if (!(error instanceof pg.DatabaseError)) {
    // A host name with several addresses fails with an AggregateError, which has no message.
    const cause: unknown = error instanceof AggregateError ? error.errors[0] : error;
    return `Cannot connect to PostgreSQL at ${host} (${String(cause)}): start it, or set DATABASE_URL to its address.`;
  }
  if (error.code?.startsWith(AUTHORIZATION_ERROR_CLASS)) {
    return `PostgreSQL at ${host} rejected user "${username}": set DATABASE_URL with a valid user and password.`;
  }
  return `PostgreSQL at ${host} refused the connection (${error.message}): check DATABASE_URL.`;
}

/** Opens a pool and checks that the server at `databaseUrl` answers. */
export async function connectPool(databaseUrl: string, logger: Logger): Promise<pg.Pool> {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: POOL_SIZE,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    // Timestamps inside JSON built by SQL are formatted in the session's time zone.
    options: '-c TimeZone=UTC',
  });

  // An 'error' event with no listener would end the process when a connection drops.
  function logConnectionError(error: Error): void {
    logger.warn({ error }, 'database connection lost');
  }
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));

  try {
    await pool.query('SELECT 1');
  } catch (error) {
    await pool.end();
    throw new ConfigurationError(describeConnectionError(error, databaseUrl), { cause: error });
  }
  return pool;
}

/** Commits when `operation` resolves and rolls back when it rejects. */
export async function runTransaction<Result>(
  pool: Pool,
  operation: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  let rollbackError: Error | undefined;
  try {
    await client.query('BEGIN');
    const result = await operation(client);
    await client.query('COMMIT');
    return result;
  } catch (error) {
    await client.query('ROLLBACK').catch((cause: Error) => (rollbackError = cause));
    throw error;
  } finally {
    // Releasing with an error closes the connection, which also rolls back.
    client.release(rollbackError);
  }
}

/** Returns the row of a statement that always yields exactly one. */
export function getSingleRow<Row extends QueryResultRow>({ rows }: QueryResult<Row>): Row {
  const [row] = rows;
  if (!row || rows.length > 1) throw new Error(`Expected 1 row, received ${rows.length}.`);
  return row;
}
