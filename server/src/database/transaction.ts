import type { Pool } from 'pg';
import type { Database } from './pool.js';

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
