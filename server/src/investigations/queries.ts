import type { AnalysisMode } from '../analysis/schemas.js';
import { getSingleRow, type Database } from '../database/pool.js';
import { NotFoundError } from '../http/httpError.js';
import type { InvestigationDraft, InvestigationStatus, InvestigationVersion } from './schemas.js';

const IS_PERMANENT = '(run_id IS NOT NULL OR saved_at IS NOT NULL)';

export interface LockedInvestigation {
  id: string;
  mode: AnalysisMode;
  status: InvestigationStatus;
  /** True once it has been submitted or saved; until then it is an unfinished draft. */
  isPermanent: boolean;
  sourceId: string | null;
}

/** Checks ownership and takes the lock that every write to the record or its children needs. */
export async function lockInvestigation(
  transaction: Database,
  userId: string,
  investigationId: string,
): Promise<LockedInvestigation> {
  const { rows } = await transaction.query<LockedInvestigation>(
    `SELECT id, mode, status, ${IS_PERMANENT} AS "isPermanent", source_investigation_id AS "sourceId"
     FROM investigations WHERE id = $1 AND user_id = $2 FOR UPDATE`,
    [investigationId, userId],
  );
  if (!rows[0]) throw new NotFoundError('Investigation', investigationId);
  return rows[0];
}

export async function isPermanentRecord(
  database: Database,
  userId: string,
  investigationId: string,
): Promise<boolean> {
  const { rows } = await database.query(
    `SELECT FROM investigations WHERE id = $1 AND user_id = $2 AND ${IS_PERMANENT}`,
    [investigationId, userId],
  );
  return rows.length > 0;
}

/** Returns false, changing nothing, when the ID is permanent or belongs to another user. */
export async function upsertDraft(
  database: Database,
  userId: string,
  draft: InvestigationDraft,
): Promise<boolean> {
  const { rowCount } = await database.query(
    `INSERT INTO investigations AS stored (id, user_id, status, title, evidence_type, mode, note,
       lat, lon, accuracy_meters, captured_at, utc_offset_minutes, source_investigation_id)
     VALUES ($1, $2, 'uploading', $3, $4, $5, nullif($6, ''),
       $7, $8, $9, coalesce($10, now()), $11, $12)
     ON CONFLICT (id) DO UPDATE SET
       status = excluded.status, title = excluded.title, evidence_type = excluded.evidence_type,
       mode = excluded.mode, note = excluded.note, lat = excluded.lat, lon = excluded.lon,
       accuracy_meters = excluded.accuracy_meters, captured_at = coalesce($10, stored.captured_at),
       utc_offset_minutes = excluded.utc_offset_minutes,
       source_investigation_id = excluded.source_investigation_id
     WHERE stored.user_id = excluded.user_id AND stored.run_id IS NULL AND stored.saved_at IS NULL`,
    [
      draft.id,
      userId,
      draft.title,
      draft.evidenceType,
      draft.mode,
      draft.note,
      draft.lat,
      draft.lon,
      draft.accuracyMeters,
      draft.capturedAt,
      draft.utcOffsetMinutes,
      draft.sourceInvestigationId,
    ],
  );
  return rowCount === 1;
}

export async function countInvestigations(
  database: Database,
  userId: string,
): Promise<{ totalCount: number; draftCount: number }> {
  return getSingleRow(
    await database.query<{ totalCount: number; draftCount: number }>(
      `SELECT count(*)::integer AS "totalCount",
         count(*) FILTER (WHERE NOT ${IS_PERMANENT})::integer AS "draftCount"
       FROM investigations WHERE user_id = $1`,
      [userId],
    ),
  );
}

/** Returns false, changing nothing, when the investigation is already permanent. */
export async function markSaved(transaction: Database, investigationId: string): Promise<boolean> {
  const { rowCount } = await transaction.query(
    `UPDATE investigations SET status = 'draft', saved_at = now()
     WHERE id = $1 AND NOT ${IS_PERMANENT}`,
    [investigationId],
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

export async function deleteStaleDrafts(database: Database, now: Date): Promise<void> {
  await database.query(
    `DELETE FROM investigations
     WHERE NOT ${IS_PERMANENT} AND updated_at < $1::timestamptz - interval '7 days'`,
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

/** Returns false if `requestId` is a replay. A rejection rolls the row back, so it can be retried. */
export async function insertAcceptedRequest(
  transaction: Database,
  investigationId: string,
  kind: 'run' | 'observation' | 'follow_up',
  requestId: string,
): Promise<boolean> {
  const { rowCount } = await transaction.query(
    `INSERT INTO accepted_requests (investigation_id, kind, id) VALUES ($1, $2, $3)
     ON CONFLICT DO NOTHING`,
    [investigationId, kind, requestId],
  );
  return rowCount === 1;
}
