import { lockProfile } from '../accounts/profileQueries.js';
import { insertDeepRunCharge } from '../credits/ledgerQueries.js';
import { incrementScanUsage } from '../accounts/scanUsageQueries.js';
import { runTransaction } from '../database/transaction.js';
import type { Dependencies } from '../dependencies.js';
import { getInvestigation } from '../investigations/records.js';
import type { Investigation } from '../investigations/schemas.js';
import type { JobPayloads } from '../jobQueue.js';
import { AnalysisError, getFailureCode } from '../analysis/analysisError.js';
import { addRetries } from '../model/retries.js';
import { createDeadlineSignal } from './deadlines.js';
import { loadEvidence } from './evidenceImages.js';
import { analyzeEvidence } from '../analysis/pipeline.js';
import {
  findRunDeadline,
  insertResult,
  markRunComplete,
  markRunFailed,
  publishHazards,
  publishObservations,
  type RunKey,
} from './runQueries.js';
import type { ResultContent } from '../analysis/schemas.js';

async function analyzeInvestigation(
  dependencies: Dependencies,
  run: RunKey,
  investigation: Investigation,
  signal: AbortSignal,
): Promise<ResultContent> {
  const { pool, visionModel } = dependencies;
  const evidence = await loadEvidence(dependencies, investigation);
  return analyzeEvidence(
    addRetries(visionModel, dependencies.config.analysisTimeoutMs),
    evidence,
    signal,
    {
      onHazards: (hazards) => publishHazards(pool, run, hazards),
      async onObservations({ observations }) {
        // Stopping here keeps the notes of a deleted investigation from reaching the model.
        const isActive = await publishObservations(pool, run, observations);
        if (!isActive)
          throw new AnalysisError('timeout', 'The run ended before its interpretation.');
      },
    },
  );
}

/** Commits the status, the result and the charge together, or none of them. */
function completeRun(
  { pool, getCurrentTime }: Dependencies,
  run: RunKey,
  { userId, mode, note, mapContexts }: Investigation,
  result: ResultContent,
): Promise<void> {
  return runTransaction(pool, async (transaction) => {
    const { creditBalance } = await lockProfile(transaction, userId);
    const isoWeek = await markRunComplete(transaction, run, getCurrentTime());
    if (!isoWeek) throw new AnalysisError('timeout', 'The run ended before its result arrived.');
    if (mode === 'deep' && creditBalance < 1) {
      throw new AnalysisError('insufficient_credit', 'A refund emptied creditBalance in the run.');
    }

    const geoUnitIds = mapContexts.map(({ geoUnitId }) => geoUnitId);
    await insertResult(transaction, run.investigationId, result, { note, geoUnitIds });
    if (mode === 'deep') await insertDeepRunCharge(transaction, userId);
    else await incrementScanUsage(transaction, userId, isoWeek);
  });
}

export async function executeRun(
  dependencies: Dependencies,
  { userId, ...run }: JobPayloads['execute_run'],
): Promise<void> {
  const { pool, logger, getCurrentTime } = dependencies;
  const deadlineAt = await findRunDeadline(pool, run);
  if (!deadlineAt) return;

  const signal = createDeadlineSignal(deadlineAt, getCurrentTime());
  try {
    const investigation = await getInvestigation(pool, userId, run.investigationId);
    const result = await analyzeInvestigation(dependencies, run, investigation, signal);
    await completeRun(dependencies, run, investigation, result);
  } catch (error) {
    const failureCode = getFailureCode(error, signal);
    logger.warn({ error, failureCode, ...run }, 'run failed');
    await markRunFailed(pool, run, failureCode);
  }
}
