import { z } from 'zod';
import { idParamsSchema, textSchema, uuidSchema } from '../commonSchemas.js';
import type { Database } from '../database/pool.js';
import { HttpError, NotFoundError } from '../http/httpError.js';
import { defineRoute } from '../http/route.js';
import { rejectStaleEdit } from '../http/staleEdit.js';
import { insertAcceptedRequest } from './queries.js';
import { changeInvestigation } from './records.js';
import { investigationSchema, type Investigation } from './schemas.js';

const MAX_NOTE_COUNT = 100;
export const MAX_OBSERVATION_LENGTH = 2000;

const observationTextSchema = textSchema
  .min(1)
  .max(MAX_OBSERVATION_LENGTH)
  .meta({ id: 'ObservationText' });

const observationParamsSchema = z.object({ id: uuidSchema, observationId: uuidSchema });

const observationRequestSchema = z
  .object({
    id: uuidSchema,
    text: observationTextSchema,
    verificationStepIndex: z
      .int()
      .min(0)
      .optional()
      .meta({ description: 'In the current result.' }),
  })
  .meta({ id: 'ObservationRequest' });
type ObservationRequest = z.infer<typeof observationRequestSchema>;

const observationUpdateSchema = z
  .object({
    text: observationTextSchema,
    expectedText: textSchema.optional().meta({ description: 'The text being replaced.' }),
  })
  .meta({ id: 'ObservationUpdate' });

export async function addObservation(
  transaction: Database,
  { id: investigationId, userObservations, result }: Investigation,
  { id, text, verificationStepIndex: stepIndex }: ObservationRequest,
): Promise<void> {
  const isNew = await insertAcceptedRequest(transaction, investigationId, 'observation', id);
  const isInherited = userObservations.some((observation) => observation.id === id);
  if (!isNew || isInherited) return;

  if (userObservations.length >= MAX_NOTE_COUNT) {
    const message = `An investigation holds at most ${MAX_NOTE_COUNT} observation notes.`;
    throw new HttpError(409, 'note_limit', message);
  }
  const stepCount = result?.verificationSteps.length ?? 0;
  if (stepIndex !== undefined && stepIndex >= stepCount) {
    const message = `verificationStepIndex is ${stepIndex}; the result has ${stepCount} steps.`;
    throw new HttpError(400, 'invalid_request', message);
  }
  await transaction.query(
    `INSERT INTO user_observations (investigation_id, id, text, verification_step_index, result_id)
     VALUES ($1, $2, $3, $4, $5)`,
    [investigationId, id, text, stepIndex, stepIndex === undefined ? null : result?.id],
  );
}

async function updateObservation(
  transaction: Database,
  investigation: Investigation,
  observationId: string,
  { text, expectedText }: z.infer<typeof observationUpdateSchema>,
): Promise<void> {
  const observation = investigation.userObservations.find(({ id }) => id === observationId);
  if (!observation) throw new NotFoundError('Observation', observationId);
  rejectStaleEdit('text', { stored: observation.text, expected: expectedText, updated: text });
  await transaction.query(
    'UPDATE user_observations SET text = $3 WHERE investigation_id = $1 AND id = $2',
    [investigation.id, observationId, text],
  );
}

async function deleteObservation(
  transaction: Database,
  investigationId: string,
  observationId: string,
): Promise<void> {
  await transaction.query('DELETE FROM user_observations WHERE investigation_id = $1 AND id = $2', [
    investigationId,
    observationId,
  ]);
}

export const observationRoutes = [
  defineRoute(
    {
      operationId: 'createObservation',
      summary: 'Add an observation note',
      method: 'post',
      path: '/investigations/:id/observations',
      params: idParamsSchema,
      body: observationRequestSchema,
      response: investigationSchema,
      errors: { 409: '`note_limit`' },
    },
    ({ userId, params, body }, { pool }) =>
      changeInvestigation(pool, userId, params.id, (transaction, investigation) =>
        addObservation(transaction, investigation, body),
      ),
  ),
  defineRoute(
    {
      operationId: 'updateObservation',
      summary: 'Change the text of an observation note',
      method: 'patch',
      path: '/investigations/:id/observations/:observationId',
      params: observationParamsSchema,
      body: observationUpdateSchema,
      response: investigationSchema,
      errors: { 409: '`edit_conflict`' },
    },
    ({ userId, params, body }, { pool }) =>
      changeInvestigation(pool, userId, params.id, (transaction, investigation) =>
        updateObservation(transaction, investigation, params.observationId, body),
      ),
  ),
  defineRoute(
    {
      operationId: 'deleteObservation',
      summary: 'Delete an observation note',
      method: 'delete',
      path: '/investigations/:id/observations/:observationId',
      params: observationParamsSchema,
      response: investigationSchema,
    },
    ({ userId, params }, { pool }) =>
      changeInvestigation(pool, userId, params.id, (transaction) =>
        deleteObservation(transaction, params.id, params.observationId),
      ),
  ),
];
