import type { Database } from '../database/pool.js';
import type { FailureCode } from '../analysis/schemas.js';
import type { Investigation } from '../investigations/schemas.js';

export type NewFollowUp = Pick<Investigation['followUps'][number], 'id' | 'kind' | 'question'>;

export interface FollowUpKey {
  investigationId: string;
  followUpId: string;
}

/** Asking a failed question again replaces the failed follow-up. */
export async function insertFollowUp(
  transaction: Database,
  investigationId: string,
  { id, kind, question }: NewFollowUp,
  deadlineAt: Date,
): Promise<void> {
  await transaction.query(
    `DELETE FROM follow_ups
     WHERE investigation_id = $1 AND status = 'failed' AND kind = $2 AND question = $3`,
    [investigationId, kind, question],
  );
  await transaction.query(
    `INSERT INTO follow_ups (investigation_id, id, kind, question, deadline_at)
     VALUES ($1, $2, $3, $4, $5)`,
    [investigationId, id, kind, question, deadlineAt],
  );
}

export async function findFollowUpDeadline(
  database: Database,
  followUp: FollowUpKey,
): Promise<Date | undefined> {
  const { rows } = await database.query<{ deadlineAt: Date }>(
    `SELECT deadline_at AS "deadlineAt" FROM follow_ups
     WHERE investigation_id = $1 AND id = $2 AND status = 'pending'`,
    [followUp.investigationId, followUp.followUpId],
  );
  return rows[0]?.deadlineAt;
}

export async function markFollowUpAnswered(
  transaction: Database,
  followUp: FollowUpKey,
  answer: string,
): Promise<void> {
  await transaction.query(
    "UPDATE follow_ups SET status = 'answered', answer = $3 WHERE investigation_id = $1 AND id = $2",
    [followUp.investigationId, followUp.followUpId, answer],
  );
}

/** Locks the investigation before its follow-up, in the same order as every other write. */
export async function markFollowUpFailed(
  database: Database,
  followUp: FollowUpKey,
  failureCode: FailureCode,
): Promise<void> {
  await database.query(
    `UPDATE follow_ups SET status = 'failed', failure_code = $3
     WHERE investigation_id = (SELECT id FROM investigations WHERE id = $1 FOR UPDATE)
       AND id = $2 AND status = 'pending'`,
    [followUp.investigationId, followUp.followUpId, failureCode],
  );
}

/** A follow-up whose investigation is locked is left for the next call. */
export async function failExpiredFollowUps(database: Database, now: Date): Promise<void> {
  await database.query(
    `WITH locked AS (
       SELECT investigations.id
       FROM investigations JOIN follow_ups ON investigation_id = investigations.id
       WHERE follow_ups.status = 'pending' AND deadline_at <= $1
       FOR UPDATE OF investigations SKIP LOCKED
     )
     UPDATE follow_ups SET status = 'failed', failure_code = 'timeout'
     WHERE investigation_id IN (SELECT id FROM locked) AND status = 'pending' AND deadline_at <= $1`,
    [now],
  );
}
