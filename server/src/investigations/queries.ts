import type { AnalysisMode } from '../analysis/schemas.js';
import type { Database } from '../database/pool.js';
import { NotFoundError } from '../http/httpError.js';
import type {
  InvestigationDraft,
  InvestigationStatus,
  InvestigationUpdate,
  InvestigationVersion,
} from './schemas.js';

const IS_PERMANENT = '(run_id IS NOT NULL OR saved_at IS NOT NULL)';

export interface LockedInvestigation {
  id: string;
  mode: AnalysisMode;
  status: InvestigationStatus;
  /** True once it has been submitted or saved; until then it is an unfinished draft. */
  isPermanent: boolean;
}

/** Checks ownership and takes the lock that every write to the record or its children needs. */
export async function lockInvestigation(
  transaction: Database,
  userId: string,
  investigationId: string,
): Promise<LockedInvestigation> {
  const { rows } = await transaction.query<LockedInvestigation>(
    `SELECT id, mode, status, ${IS_PERMANENT} AS "isPermanent"
     FROM investigations WHERE id = $1 AND user_id = $2 FOR UPDATE`,
    [investigationId, userId],
  );
  if (!rows[0]) throw new NotFoundError('Investigation', investigationId);
  return rows[0];
}

/** Returns false, changing nothing, when the ID is submitted or belongs to another user. */
export async function upsertDraft(
  database: Database,
  userId: string,
  draft: InvestigationDraft,
): Promise<boolean> {
  const { id, title, evidenceType, mode, note, lat, lon } = draft;
  // Parsed here, because PostgreSQL rejects a UTC offset of 16 hours or more.
  const capturedAt = draft.capturedAt && new Date(draft.capturedAt);
  const { rowCount } = await database.query(
    `INSERT INTO investigations AS stored
       (id, user_id, title, evidence_type, mode, status, note, lat, lon, captured_at)
     VALUES ($1, $2, $3, $4, $5, 'uploading', nullif($6, ''), $7, $8, coalesce($9, now()))
     ON CONFLICT (id) DO UPDATE SET
       title = excluded.title, evidence_type = excluded.evidence_type, mode = excluded.mode,
       status = excluded.status, note = excluded.note, lat = excluded.lat, lon = excluded.lon,
       captured_at = coalesce($9, stored.captured_at)
     WHERE stored.user_id = excluded.user_id AND stored.run_id IS NULL`,
    [id, userId, title, evidenceType, mode, note, lat, lon, capturedAt],
  );
  return rowCount === 1;
}

export async function revertToDraft(
  database: Database,
  userId: string,
  investigationId: string,
): Promise<void> {
  await database.query(
    `UPDATE investigations SET status = 'draft'
     WHERE id = $1 AND user_id = $2 AND status = 'uploading'`,
    [investigationId, userId],
  );
}

export async function updateInvestigation(
  transaction: Database,
  investigationId: string,
  update: InvestigationUpdate,
): Promise<void> {
  await transaction.query(
    'UPDATE investigations SET title = coalesce($2, title), tags = coalesce($3, tags) WHERE id = $1',
    [investigationId, update.title, update.tags],
  );
}

export async function deleteInvestigationRow(
  transaction: Database,
  investigationId: string,
): Promise<void> {
  await transaction.query('DELETE FROM investigations WHERE id = $1', [investigationId]);
}

export async function insertTombstone(
  transaction: Database,
  userId: string,
  investigationId: string,
): Promise<void> {
  await transaction.query('INSERT INTO investigation_tombstones (user_id, id) VALUES ($1, $2)', [
    userId,
    investigationId,
  ]);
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

export async function deleteStaleDrafts(database: Database, now: Date): Promise<void> {
  await database.query(
    `DELETE FROM investigations
     WHERE run_id IS NULL AND updated_at < $1::timestamptz - interval '7 days'`,
    [now],
  );
}

export async function listVersions(
  database: Database,
  userId: string,
): Promise<InvestigationVersion[]> {
  const { rows } = await database.query<InvestigationVersion>(
    `SELECT id, version, to_json(updated_at) AS "updatedAt" FROM investigations
     WHERE user_id = $1 AND ${IS_PERMANENT} ORDER BY captured_at DESC, id`,
    [userId],
  );
  return rows;
}

export async function insertReport(
  transaction: Database,
  investigationId: string,
  reason: string,
): Promise<void> {
  await transaction.query(
    'INSERT INTO output_reports (investigation_id, reason) VALUES ($1, $2) ON CONFLICT DO NOTHING',
    [investigationId, reason],
  );
}
