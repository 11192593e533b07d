import { z } from 'zod';
import { lockProfile } from '../accounts/profileQueries.js';
import { idParamsSchema, textSchema } from '../commonSchemas.js';
import { getSingleRow, type Database } from '../database/pool.js';
import { HttpError } from '../http/httpError.js';
import { defineRoute } from '../http/route.js';
import { lockInvestigation } from './queries.js';
import { runRecordWrite } from './records.js';

const MAX_REPORT_COUNT = 500;

/**
 * Copies the model's text, which outlives the investigation, and none of the user's findings or
 * questions. A repeated `reason` refreshes the copy, which may lack the latest answer.
 */
async function upsertReport(
  transaction: Database,
  userId: string,
  investigationId: string,
  reason: string,
): Promise<void> {
  await transaction.query(
    `INSERT INTO output_reports (user_id, investigation_id, reason, results, answers)
     VALUES ($1, $2, $3,
       to_jsonb(ARRAY(
         SELECT content - 'priorFindings' FROM analysis_results
         WHERE investigation_id = $2 ORDER BY revision
       )),
       ARRAY(
         SELECT answer FROM follow_ups
         WHERE investigation_id = $2 AND answer IS NOT NULL ORDER BY created_at
       ))
     ON CONFLICT (user_id, investigation_id, reason) DO UPDATE
     SET results = excluded.results, answers = excluded.answers, created_at = now()`,
    [userId, investigationId, reason],
  );
}

async function countReports(database: Database, userId: string): Promise<number> {
  const statement = 'SELECT count(*)::integer FROM output_reports WHERE user_id = $1';
  return getSingleRow(await database.query<{ count: number }>(statement, [userId])).count;
}

export const reportRoute = defineRoute(
  {
    operationId: 'createReport',
    summary: 'Flag wrong or offensive model output for the operator',
    method: 'post',
    path: '/investigations/:id/reports',
    params: idParamsSchema,
    body: z.object({ reason: textSchema.min(1).max(500).meta({ id: 'ReportReason' }) }),
    errors: { 409: '`report_limit`' },
  },
  ({ userId, params, body }, { pool }) =>
    runRecordWrite(pool, userId, async (transaction) => {
      await lockProfile(transaction, userId);
      await lockInvestigation(transaction, userId, params.id);
      await upsertReport(transaction, userId, params.id, body.reason);
      // Counted after the write, so that a repeat succeeds at the limit. A rejection rolls it back.
      if ((await countReports(transaction, userId)) > MAX_REPORT_COUNT) {
        const message = `An account holds at most ${MAX_REPORT_COUNT} reports.`;
        throw new HttpError(409, 'report_limit', message);
      }
    }),
);
