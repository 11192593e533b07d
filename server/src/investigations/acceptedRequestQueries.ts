import type { Database } from '../database/pool.js';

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
