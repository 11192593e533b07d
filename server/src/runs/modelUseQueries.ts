import { getSingleRow, type Database } from '../database/pool.js';

const SUBJECT_HASH = "sha256(convert_to($1, 'UTF8'))";
const UNCHARGED_WINDOW = "interval '24 hours'";

export interface ModelUseKey {
  investigationId: string;
  /** The ID of the run or follow-up. */
  requestId: string;
}

interface ModelUseCounts {
  /** Of all accounts. */
  waitingCount: number;
  inProgressCount: number;
  unchargedCount: number;
  /** Until the oldest uncharged use stops counting. */
  unchargedResetSeconds: number | null;
}

/** Serializes the admissions of all processes until commit. Take it after every row lock. */
export async function lockModelUses(transaction: Database): Promise<void> {
  await transaction.query("SELECT pg_advisory_xact_lock(hashtext('model_uses'))");
}

/** A use past its deadline is not in progress, even if a killed process never ended it. */
export async function countModelUses(
  transaction: Database,
  authSubject: string,
  now: Date,
): Promise<ModelUseCounts> {
  return getSingleRow(
    await transaction.query<ModelUseCounts>(
      `SELECT * FROM (
         SELECT count(*) FILTER (WHERE status = 'waiting')::integer AS "waitingCount",
           count(*) FILTER (WHERE auth_subject_hash = ${SUBJECT_HASH})::integer AS "inProgressCount"
         FROM model_uses WHERE status <> 'uncharged' AND deadline_at > $2
       ) in_progress, (
         SELECT count(*)::integer AS "unchargedCount",
           ceil(extract(epoch FROM min(deadline_at) + ${UNCHARGED_WINDOW} - $2))::integer
             AS "unchargedResetSeconds"
         FROM model_uses
         WHERE status = 'uncharged' AND auth_subject_hash = ${SUBJECT_HASH}
           AND deadline_at + ${UNCHARGED_WINDOW} > $2
       ) uncharged`,
      [authSubject, now],
    ),
  );
}

export async function insertModelUse(
  transaction: Database,
  authSubject: string,
  { investigationId, requestId }: ModelUseKey,
  deadlineAt: Date,
): Promise<void> {
  await transaction.query(
    `INSERT INTO model_uses (auth_subject_hash, investigation_id, request_id, deadline_at)
     VALUES (${SUBJECT_HASH}, $2, $3, $4)`,
    [authSubject, investigationId, requestId, deadlineAt],
  );
}

export async function markModelUseRunning(database: Database, use: ModelUseKey): Promise<void> {
  await database.query(
    "UPDATE model_uses SET status = 'running' WHERE investigation_id = $1 AND request_id = $2",
    [use.investigationId, use.requestId],
  );
}

export async function markModelUseUncharged(database: Database, use: ModelUseKey): Promise<void> {
  await database.query(
    `UPDATE model_uses SET status = 'uncharged', investigation_id = NULL, request_id = NULL
     WHERE investigation_id = $1 AND request_id = $2`,
    [use.investigationId, use.requestId],
  );
}

export async function deleteModelUse(database: Database, use: ModelUseKey): Promise<void> {
  await database.query('DELETE FROM model_uses WHERE investigation_id = $1 AND request_id = $2', [
    use.investigationId,
    use.requestId,
  ]);
}

export async function deleteExpiredModelUses(database: Database, now: Date): Promise<void> {
  await database.query(`DELETE FROM model_uses WHERE deadline_at + ${UNCHARGED_WINDOW} <= $1`, [
    now,
  ]);
}
