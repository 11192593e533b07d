import type { Database } from '../database/pool.js';
import { HttpError } from '../http/httpError.js';
import { countVerificationSteps, insertObservation } from './observationQueries.js';
import type { ObservationRequest } from './schemas.js';

export async function addObservation(
  transaction: Database,
  investigationId: string,
  observation: ObservationRequest,
): Promise<void> {
  const stepIndex = observation.verificationStepIndex;
  if (stepIndex !== undefined) {
    const stepCount = await countVerificationSteps(transaction, investigationId);
    if (stepIndex >= stepCount) {
      const message = `verificationStepIndex is ${stepIndex}; the result has ${stepCount} steps.`;
      throw new HttpError(400, 'invalid_request', message);
    }
  }
  await insertObservation(transaction, investigationId, observation);
}
