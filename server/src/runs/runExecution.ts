import { selectProfile } from '../accounts/profileQueries.js';
import { incrementScanUsage } from '../accounts/scanQuota.js';
import { AnalysisError } from '../analysis/analysisError.js';
import { analyzeEvidence } from '../analysis/pipeline.js';
import { insertDeepRunCharge } from '../credits/ledgerQueries.js';
import type { Database } from '../database/pool.js';
import type { Dependencies } from '../dependencies.js';
import type { Investigation } from '../investigations/schemas.js';
import type { JobPayloads } from '../jobQueue.js';
import { executeModelJob, type ModelJobInput, type StoreOutput } from './execution.js';
import {
  addHazards,
  findRunDeadline,
  insertResult,
  markRunComplete,
  markRunFailed,
  publishObservations,
  type RunKey,
} from './runQueries.js';

async function chargeRun(
  transaction: Database,
  { userId, mode }: Investigation,
  isoWeek: string,
): Promise<void> {
  if (mode === 'quick') return incrementScanUsage(transaction, userId, isoWeek);
  const { creditBalance } = await selectProfile(transaction, userId);
  if (creditBalance < 1) {
    throw new AnalysisError('insufficient_credit', 'A refund emptied creditBalance in the run.');
  }
  await insertDeepRunCharge(transaction, userId);
}

async function requestAnalysis(
  pool: Database,
  run: RunKey,
  { model, investigation, evidence, signal }: ModelJobInput,
): Promise<StoreOutput> {
  const result = await analyzeEvidence(model, evidence, signal, {
    onHazards: (hazards) => addHazards(pool, investigation, hazards),
    onObservations: (observed) => publishObservations(pool, run, observed),
  });
  return async (transaction) => {
    const isoWeek = await markRunComplete(transaction, run);
    await insertResult(transaction, investigation, result);
    await chargeRun(transaction, investigation, isoWeek);
  };
}

export function executeRun(
  dependencies: Dependencies,
  { userId, ...run }: JobPayloads['execute_run'],
): Promise<void> {
  return executeModelJob(dependencies, {
    userId,
    investigationId: run.investigationId,
    requestId: run.runId,
    findDeadline: (database) => findRunDeadline(database, run),
    requestOutput: (input) => requestAnalysis(dependencies.pool, run, input),
    markFailed: (transaction, failureCode) => markRunFailed(transaction, run, failureCode),
  });
}
