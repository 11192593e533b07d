import type { Pool } from 'pg';
import { lockProfile } from '../accounts/profileQueries.js';
import type { Hazard } from '../analysis/schemas.js';
import type { Database } from '../database/pool.js';
import { NotFoundError } from '../http/httpError.js';
import { isPermanentRecord } from './queries.js';
import { listHazards, listInvestigations, runRecordWrite } from './records.js';

/** Leaves a tombstone for an unknown ID too, because its create may still be in flight. */
export async function deleteInvestigation(
  pool: Pool,
  userId: string,
  investigationId: string,
  { isDraftOnly }: { isDraftOnly: boolean },
): Promise<void> {
  const key = [userId, investigationId];
  const { rowCount } = await runRecordWrite(pool, userId, async (transaction) => {
    await lockProfile(transaction, userId);
    if (isDraftOnly && (await isPermanentRecord(transaction, userId, investigationId))) {
      throw new NotFoundError('Draft', investigationId);
    }
    const investigations = await listInvestigations(transaction, userId, [investigationId]);
    await transaction.query(
      `INSERT INTO investigation_tombstones (user_id, id, hazards) VALUES ($1, $2, $3)
       ON CONFLICT DO NOTHING`,
      [...key, investigations.flatMap(listHazards)],
    );
    return transaction.query('DELETE FROM investigations WHERE user_id = $1 AND id = $2', key);
  });
  if (rowCount === 0) throw new NotFoundError('Investigation', investigationId);
}

export async function findTombstone(
  database: Database,
  userId: string,
  investigationId: string,
): Promise<{ hazards: Hazard[] } | undefined> {
  const { rows } = await database.query<{ hazards: Hazard[] }>(
    'SELECT hazards FROM investigation_tombstones WHERE user_id = $1 AND id = $2',
    [userId, investigationId],
  );
  return rows[0];
}
