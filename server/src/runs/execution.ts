import { hasModelConsent } from '../accounts/consent.js';
import { lockProfile, selectProfile } from '../accounts/profileQueries.js';
import { AccountDeletedError } from '../accounts/sessions.js';
import { AnalysisError, getFailureCode } from '../analysis/analysisError.js';
import type { Evidence } from '../analysis/evidence.js';
import type { FailureCode } from '../analysis/schemas.js';
import { runTransaction, type Database } from '../database/pool.js';
import type { Dependencies } from '../dependencies.js';
import { NotFoundError } from '../http/httpError.js';
import { lockInvestigation } from '../investigations/queries.js';
import { getInvestigation } from '../investigations/records.js';
import type { Investigation } from '../investigations/schemas.js';
import { addRetries } from '../model/retries.js';
import { TransientModelError, type VisionModel } from '../model/visionModel.js';
import { loadEvidence } from './evidence.js';
import {
  deleteModelUse,
  markModelUseRunning,
  markModelUseUncharged,
  type ModelUseKey,
} from './modelUseQueries.js';

/** The service causes these, so they never count as uncharged uses. */
const SERVICE_FAULTS: FailureCode[] = ['model_unavailable', 'timeout', 'internal_error'];

export interface ModelJobInput {
  model: VisionModel;
  investigation: Investigation;
  evidence: Evidence;
  signal: AbortSignal;
}

/** Runs in the completion transaction, with the profile and the record locked. */
export type StoreOutput = (transaction: Database) => Promise<void>;

/** What differs between a run, a follow-up question and a reassessment. */
interface ModelJob extends ModelUseKey {
  userId: string;
  /** Returns undefined once the run or follow-up has ended or its record is deleted. */
  findDeadline: (database: Database) => Promise<Date | undefined>;
  requestOutput: (input: ModelJobInput) => Promise<StoreOutput>;
  markFailed: (transaction: Database, failureCode: FailureCode) => Promise<void>;
}

interface Execution extends ModelJob {
  deadlineAt: Date;
  signal: AbortSignal;
  /** The requests that the model answered. */
  responseCount: number;
}

/** Throws after the deadline, a deletion of the record or account, or a withdrawal of consent. */
async function requireActiveJob(
  { visionModel, getCurrentTime }: Dependencies,
  database: Database,
  job: Execution,
): Promise<void> {
  if (getCurrentTime() >= job.deadlineAt) throw new AnalysisError('timeout', 'deadlineAt passed.');
  if (!hasModelConsent(await selectProfile(database, job.userId), visionModel.providerName)) {
    throw new AnalysisError('consent_withdrawn', 'The profile no longer has consent.');
  }
  if (!(await job.findDeadline(database))) throw new NotFoundError('Request', job.requestId);
}

/** The check is inside the retries, so it precedes every request. */
function createGuardedModel(dependencies: Dependencies, job: Execution): VisionModel {
  const { pool, logger, visionModel, getCurrentTime } = dependencies;
  const generateOutput: VisionModel['generateOutput'] = async (request, signal) => {
    await requireActiveJob(dependencies, pool, job);
    try {
      const output = await visionModel.generateOutput(request, signal);
      job.responseCount += 1;
      return output;
    } catch (error) {
      logger.warn({ error, requestId: job.requestId }, 'model request failed');
      if (!(error instanceof TransientModelError)) job.responseCount += 1;
      throw error;
    }
  };
  const timeoutMs = job.deadlineAt.getTime() - getCurrentTime().getTime();
  return addRetries({ ...visionModel, generateOutput }, timeoutMs);
}

/** Commits the status, the output and any charge together, or none of them. */
function completeJob(
  dependencies: Dependencies,
  job: Execution,
  storeOutput: StoreOutput,
): Promise<void> {
  return runTransaction(dependencies.pool, async (transaction) => {
    await lockProfile(transaction, job.userId);
    await lockInvestigation(transaction, job.userId, job.investigationId);
    await requireActiveJob(dependencies, transaction, job);
    await storeOutput(transaction);
    await deleteModelUse(transaction, job);
  });
}

function failJob({ pool, logger }: Dependencies, job: Execution, error: unknown): Promise<void> {
  const { investigationId, requestId } = job;
  const isDeleted = error instanceof NotFoundError || error instanceof AccountDeletedError;
  const failureCode = isDeleted ? undefined : getFailureCode(error, job.signal);
  const isServiceFault = failureCode !== undefined && SERVICE_FAULTS.includes(failureCode);
  logger[isServiceFault ? 'error' : 'warn'](
    { error, failureCode, investigationId, requestId },
    isDeleted ? 'run cancelled' : 'run failed',
  );

  return runTransaction(pool, async (transaction) => {
    if (failureCode) await job.markFailed(transaction, failureCode);
    if (isServiceFault || job.responseCount === 0) await deleteModelUse(transaction, job);
    else await markModelUseUncharged(transaction, job);
  });
}

export async function executeModelJob(dependencies: Dependencies, job: ModelJob): Promise<void> {
  const { pool, getCurrentTime } = dependencies;
  const deadlineAt = await job.findDeadline(pool);
  if (!deadlineAt) return deleteModelUse(pool, job);
  await markModelUseRunning(pool, job);

  const signal = AbortSignal.timeout(
    Math.max(0, deadlineAt.getTime() - getCurrentTime().getTime()),
  );
  const execution = { ...job, deadlineAt, signal, responseCount: 0 };
  try {
    const investigation = await getInvestigation(pool, job.userId, job.investigationId);
    const evidence = await loadEvidence(dependencies, investigation);
    const model = createGuardedModel(dependencies, execution);
    const storeOutput = await job.requestOutput({ model, investigation, evidence, signal });
    await completeJob(dependencies, execution, storeOutput);
  } catch (error) {
    await failJob(dependencies, execution, error);
  }
}
