import { lockProfile } from '../accounts/profileQueries.js';
import { runTransaction } from '../database/transaction.js';
import type { Dependencies } from '../dependencies.js';
import { HttpError } from '../http/httpError.js';
import { insertAcceptedRequest } from '../investigations/acceptedRequestQueries.js';
import { lockInvestigation } from '../investigations/queries.js';
import { getInvestigation } from '../investigations/records.js';
import type { Investigation } from '../investigations/schemas.js';
import { enqueueJob } from '../jobQueue.js';
import { computeDeadline } from './deadlines.js';
import { insertFollowUp, type NewFollowUp } from './followUpQueries.js';
import { authorizeModelUse } from './modelAccess.js';

const FOLLOW_UP_LIMIT = 5;

function requireFollowUpAllowed({ mode, status, followUps, followUpCount }: Investigation): void {
  if (mode !== 'deep' || status !== 'complete') {
    const message = `Follow-ups need a complete Deep run; mode is "${mode}", status "${status}".`;
    throw new HttpError(409, 'follow_up_unavailable', message);
  }
  if (followUpCount >= FOLLOW_UP_LIMIT) {
    throw new HttpError(409, 'follow_up_limit', `followUpCount has reached ${FOLLOW_UP_LIMIT}.`);
  }
  if (followUps.some((followUp) => followUp.status === 'pending')) {
    throw new HttpError(409, 'follow_up_pending', 'Another follow-up has status "pending".');
  }
}

export function submitFollowUp(
  dependencies: Dependencies,
  userId: string,
  investigationId: string,
  request: NewFollowUp,
): Promise<Investigation> {
  return runTransaction(dependencies.pool, async (transaction) => {
    const profile = await lockProfile(transaction, userId);
    await lockInvestigation(transaction, userId, investigationId);
    const investigation = await getInvestigation(transaction, userId, investigationId);
    const followUpId = request.id;
    const isNew = await insertAcceptedRequest(
      transaction,
      investigationId,
      'follow_up',
      followUpId,
    );
    if (!isNew) return investigation;

    requireFollowUpAllowed(investigation);
    await authorizeModelUse(transaction, profile);
    await insertFollowUp(transaction, investigationId, request, computeDeadline(dependencies));
    await enqueueJob(transaction, 'answer_follow_up', { userId, investigationId, followUpId });
    return getInvestigation(transaction, userId, investigationId);
  });
}
