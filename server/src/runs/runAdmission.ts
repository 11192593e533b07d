import { countRemainingScans, formatIsoWeek } from '../accounts/scanQuota.js';
import type { AnalysisMode } from '../analysis/schemas.js';
import type { Dependencies } from '../dependencies.js';
import { HttpError } from '../http/httpError.js';
import { replaceImageList, requireStoredImages } from '../images/queries.js';
import { refreshInheritedFindings } from '../investigations/inheritance.js';
import { insertAcceptedRequest, revertToDraft } from '../investigations/queries.js';
import type { Investigation } from '../investigations/schemas.js';
import { enqueueJob } from '../jobQueue.js';
import {
  authorizeModelUse,
  reserveModelUse,
  runAdmissionTransaction,
  type Admission,
} from './admission.js';
import { countReservations, markRunProcessing } from './runQueries.js';
import type { SubmitRequest } from './schemas.js';

interface Submission extends SubmitRequest {
  userId: string;
  investigationId: string;
}

async function requireUnreservedBalance(
  { transaction, profile: { id: userId, creditBalance } }: Admission,
  mode: AnalysisMode,
  now: Date,
): Promise<void> {
  const isoWeek = formatIsoWeek(now);
  const balance =
    mode === 'deep' ? creditBalance : await countRemainingScans(transaction, userId, now);
  if (balance < 1) {
    throw mode === 'deep'
      ? new HttpError(402, 'insufficient_credit', 'creditBalance is 0; a Deep run costs 1.')
      : new HttpError(402, 'quota_exhausted', `No Quick Scans remain in ${isoWeek}.`);
  }
  const reservedCount = await countReservations(transaction, { userId, mode, isoWeek, now });
  if (balance - reservedCount < 1) {
    const message = `The balance of ${balance} is reserved by runs in progress.`;
    throw new HttpError(402, 'balance_reserved', message);
  }
}

async function admitRun(
  dependencies: Dependencies,
  admission: Admission,
  { userId, imageIds, mode = admission.investigation.mode, ...run }: Submission,
): Promise<void> {
  const { transaction, investigation } = admission;
  if (!(await insertAcceptedRequest(transaction, investigation.id, 'run', run.runId))) return;
  // Another runId was admitted earlier, such as a Retry on a second phone.
  if (investigation.status === 'processing' || investigation.status === 'complete') return;

  const now = dependencies.getCurrentTime();
  await authorizeModelUse(dependencies, admission);
  if (mode === 'quick' && imageIds.length > 1) {
    const message = `imageIds has ${imageIds.length} items; mode "quick" takes 1.`;
    throw new HttpError(400, 'invalid_request', message);
  }
  await requireStoredImages(transaction, investigation.id, imageIds);
  await requireUnreservedBalance(admission, mode, now);
  const deadlineAt = await reserveModelUse(dependencies, admission, run.runId);

  // Only an unfinished draft can hold photos that the user has since removed.
  if (!investigation.isPermanent) await replaceImageList(transaction, investigation.id, imageIds);
  await refreshInheritedFindings(transaction, userId, investigation);
  await markRunProcessing(transaction, { ...run, imageIds, mode }, formatIsoWeek(now), deadlineAt);
  await enqueueJob(transaction, 'execute_run', { userId, ...run });
}

export async function submitInvestigation(
  dependencies: Dependencies,
  submission: Submission,
): Promise<Investigation> {
  const { userId, investigationId } = submission;
  try {
    return await runAdmissionTransaction(dependencies, userId, investigationId, (admission) =>
      admitRun(dependencies, admission, submission),
    );
  } catch (error) {
    if (error instanceof HttpError) await revertToDraft(dependencies.pool, userId, investigationId);
    throw error;
  }
}
