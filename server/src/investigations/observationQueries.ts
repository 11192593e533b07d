import type { Database } from '../database/pool.js';
import { NotFoundError } from '../http/httpError.js';
import type { ObservationRequest } from './schemas.js';

export async function countVerificationSteps(
  database: Database,
  investigationId: string,
): Promise<number> {
  const { rows } = await database.query<{ stepCount: number }>(
    `SELECT jsonb_array_length(content -> 'verificationSteps') AS "stepCount"
     FROM analysis_results WHERE investigation_id = $1`,
    [investigationId],
  );
  return rows[0]?.stepCount ?? 0;
}

export async function insertObservation(
  transaction: Database,
  investigationId: string,
  { id, text, verificationStepIndex }: ObservationRequest,
): Promise<void> {
  await transaction.query(
    `INSERT INTO user_observations (investigation_id, id, text, verification_step_index)
     VALUES ($1, $2, $3, $4)`,
    [investigationId, id, text, verificationStepIndex],
  );
}

export async function updateObservation(
  transaction: Database,
  investigationId: string,
  observationId: string,
  text: string,
): Promise<void> {
  const { rowCount } = await transaction.query(
    'UPDATE user_observations SET text = $3 WHERE investigation_id = $1 AND id = $2',
    [investigationId, observationId, text],
  );
  if (rowCount === 0) throw new NotFoundError('Observation', observationId);
}

export async function deleteObservation(
  transaction: Database,
  investigationId: string,
  observationId: string,
): Promise<void> {
  await transaction.query('DELETE FROM user_observations WHERE investigation_id = $1 AND id = $2', [
    investigationId,
    observationId,
  ]);
}
