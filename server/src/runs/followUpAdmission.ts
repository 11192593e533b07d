import type { Dependencies } from '../dependencies.js';
import { HttpError } from '../http/httpError.js';
import { insertAcceptedRequest } from '../investigations/queries.js';
import { getInvestigation } from '../investigations/records.js';
import type { Investigation } from '../investigations/schemas.js';
import { enqueueJob } from '../jobQueue.js';
import { authorizeModelUse, reserveModelUse, runAdmissionTransaction } from './admission.js';
import { insertFollowUp, type NewFollowUp } from './followUpQueries.js';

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
  followUp: NewFollowUp,
): Promise<Investigation> {
  const followUpId = followUp.id;
  return runAdmissionTransaction(dependencies, userId, investigationId, async (admission) => {
    const { transaction } = admission;
    if (!(await insertAcceptedRequest(transaction, investigationId, 'follow_up', followUpId)))
      return;

    requireFollowUpAllowed(await getInvestigation(transaction, userId, investigationId));
    await authorizeModelUse(dependencies, admission);
    const deadlineAt = await reserveModelUse(dependencies, admission, followUpId);
    await insertFollowUp(transaction, investigationId, followUp, deadlineAt);
    await enqueueJob(transaction, 'answer_follow_up', { userId, investigationId, followUpId });
  });
}
