import type { Pool } from 'pg';
import { lockProfile } from '../accounts/profileQueries.js';
import type { Database } from '../database/pool.js';
import { NotFoundError } from '../http/httpError.js';
import { runRecordWrite } from './records.js';

/** Leaves a tombstone for an unknown ID too, because its create may still be in flight. */
export async function deleteInvestigation(
  pool: Pool,
  userId: string,
  investigationId: string,
): Promise<void> {
  const key = [userId, investigationId];
  const { rowCount } = await runRecordWrite(pool, userId, async (transaction) => {
    await lockProfile(transaction, userId);
    await transaction.query(
      'INSERT INTO investigation_tombstones (user_id, id) VALUES ($1, $2) ON CONFLICT DO NOTHING',
      key,
    );
    return transaction.query('DELETE FROM investigations WHERE user_id = $1 AND id = $2', key);
  });
  if (rowCount === 0) throw new NotFoundError('Investigation', investigationId);
}

export async function hasTombstone(
  database: Database,
  userId: string,
  investigationId: string,
): Promise<boolean> {
  const { rows } = await database.query(
    'SELECT FROM investigation_tombstones WHERE user_id = $1 AND id = $2',
    [userId, investigationId],
  );
  return rows.length > 0;
}
