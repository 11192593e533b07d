import type { Database } from '../database/pool.js';
import { HttpError } from '../http/httpError.js';
import { insertAcceptedRequest } from './acceptedRequestQueries.js';
import { countVerificationSteps, insertObservation } from './observationQueries.js';
import type { ObservationRequest } from './schemas.js';

export async function addObservation(
  transaction: Database,
  investigationId: string,
  observation: ObservationRequest,
): Promise<void> {
  const { id, verificationStepIndex: stepIndex } = observation;
  const isNew = await insertAcceptedRequest(transaction, investigationId, 'observation', id);
  if (!isNew) return;

  if (stepIndex !== undefined) {
    const stepCount = await countVerificationSteps(transaction, investigationId);
    if (stepIndex >= stepCount) {
      const message = `verificationStepIndex is ${stepIndex}; the result has ${stepCount} steps.`;
      throw new HttpError(400, 'invalid_request', message);
    }
  }
  await insertObservation(transaction, investigationId, observation);
}
