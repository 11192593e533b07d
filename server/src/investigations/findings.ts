import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import type { VerificationTest } from '../analysis/schemas.js';
import { textSchema, uuidSchema } from '../commonSchemas.js';
import type { Database } from '../database/pool.js';
import { HttpError, NotFoundError } from '../http/httpError.js';
import { defineRoute } from '../http/route.js';
import { isStaleEdit } from '../http/staleEdit.js';
import { addObservation } from './observations.js';
import { changeInvestigation, findResult } from './records.js';
import { investigationSchema, type Investigation } from './schemas.js';

const FINDING_PATH = '/investigations/:id/results/:resultId/findings/:stepIndex';

const findingParamsSchema = z.object({
  id: uuidSchema,
  resultId: uuidSchema,
  stepIndex: z.coerce.number().int().min(0).max(99),
});

const findingQuerySchema = z.object({
  expectedText: textSchema.optional().meta({
    description: 'The typed finding being replaced, or empty. A different one is kept as a note.',
  }),
});

const findingRequestSchema = z
  .discriminatedUnion('kind', [
    z.object({ kind: z.literal('outcome'), outcomeIndex: z.int().min(0) }),
    z.object({
      kind: z.literal('other'),
      text: textSchema.min(1).max(500).meta({ id: 'FindingText' }),
    }),
    z.object({ kind: z.literal('unclear') }),
  ])
  .meta({ id: 'FindingRequest' });
export type FindingRequest = z.infer<typeof findingRequestSchema>;

interface StepKey {
  resultId: string;
  stepIndex: number;
}

function getFindingText(request: FindingRequest, { outcomes }: VerificationTest): string | null {
  if (request.kind === 'unclear') return null;
  if (request.kind === 'other') return request.text;
  const outcome = outcomes[request.outcomeIndex];
  if (!outcome) {
    const message = `outcomeIndex is ${request.outcomeIndex}; the step has ${outcomes.length} outcomes.`;
    throw new HttpError(400, 'invalid_request', message);
  }
  return outcome.text;
}

/** A queued finding has no screen on which to show a conflict, so both texts are kept. */
async function preserveUnseenText(
  transaction: Database,
  investigation: Investigation,
  { resultId, stepIndex }: StepKey,
  { expectedText, updatedText }: { expectedText?: string; updatedText?: string },
): Promise<void> {
  const stored = investigation.findings.find(
    (finding) => finding.resultId === resultId && finding.stepIndex === stepIndex,
  );
  if (stored?.kind !== 'other') return;
  if (!isStaleEdit({ stored: stored.text, expected: expectedText, updated: updatedText })) return;
  const note = { id: randomUUID(), text: `${stored.testName}: ${stored.text}` };
  await addObservation(transaction, investigation, note);
}

/** Accepts a superseded result and a disabled step: the finding may have been recorded offline. */
export async function setFinding(
  transaction: Database,
  investigation: Investigation,
  { resultId, stepIndex }: StepKey,
  request: FindingRequest,
): Promise<void> {
  const result = findResult(investigation, resultId);
  const test = result?.verificationTests[stepIndex];
  if (!test) throw new NotFoundError('Step', `${stepIndex} of result ${resultId}`);

  await transaction.query(
    `INSERT INTO findings
       (investigation_id, result_id, step_index, test_name, instruction, kind, outcome_index, text)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
     ON CONFLICT (investigation_id, result_id, step_index) DO UPDATE
     SET kind = excluded.kind, outcome_index = excluded.outcome_index, text = excluded.text`,
    [
      investigation.id,
      resultId,
      stepIndex,
      test.name,
      result.verificationSteps[stepIndex],
      request.kind,
      request.kind === 'outcome' ? request.outcomeIndex : null,
      getFindingText(request, test),
    ],
  );
}

async function deleteFinding(
  transaction: Database,
  investigationId: string,
  { resultId, stepIndex }: StepKey,
): Promise<void> {
  await transaction.query(
    'DELETE FROM findings WHERE investigation_id = $1 AND result_id = $2 AND step_index = $3',
    [investigationId, resultId, stepIndex],
  );
}

export const findingRoutes = [
  defineRoute(
    {
      operationId: 'setFinding',
      summary: 'Record or change the finding of a verification step',
      method: 'put',
      path: FINDING_PATH,
      params: findingParamsSchema,
      query: findingQuerySchema,
      body: findingRequestSchema,
      response: investigationSchema,
      errors: { 409: '`note_limit`' },
    },
    ({ userId, params: { id, ...step }, query, body }, { pool }) =>
      changeInvestigation(pool, userId, id, async (transaction, investigation) => {
        const updatedText = body.kind === 'other' ? body.text : undefined;
        await preserveUnseenText(transaction, investigation, step, { ...query, updatedText });
        await setFinding(transaction, investigation, step, body);
      }),
  ),
  defineRoute(
    {
      operationId: 'deleteFinding',
      summary: 'Clear the finding of a verification step',
      method: 'delete',
      path: FINDING_PATH,
      params: findingParamsSchema,
      query: findingQuerySchema,
      response: investigationSchema,
      errors: { 409: '`note_limit`' },
    },
    ({ userId, params: { id, ...step }, query }, { pool }) =>
      changeInvestigation(pool, userId, id, async (transaction, investigation) => {
        await preserveUnseenText(transaction, investigation, step, query);
        await deleteFinding(transaction, id, step);
      }),
  ),
];
