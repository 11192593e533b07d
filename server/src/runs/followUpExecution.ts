import { answerFollowUp, reassessEvidence } from '../analysis/pipeline.js';
import type { Hazard } from '../analysis/schemas.js';
import type { Database } from '../database/pool.js';
import type { Dependencies } from '../dependencies.js';
import type { JobPayloads } from '../jobQueue.js';
import { executeModelJob, type ModelJobInput, type StoreOutput } from './execution.js';
import {
  findFollowUpDeadline,
  markFollowUpAnswered,
  markFollowUpFailed,
  type FollowUpKey,
} from './followUpQueries.js';
import { addHazards, insertResult } from './runQueries.js';

async function requestFollowUp(
  pool: Database,
  key: FollowUpKey,
  { model, investigation, evidence, signal }: ModelJobInput,
): Promise<StoreOutput> {
  const { result, followUps } = investigation;
  const followUp = followUps.find(({ id }) => id === key.followUpId);
  if (!result || !followUp)
    throw new Error(`Follow-up ${key.followUpId} or its result is missing.`);

  const listener = { onHazards: (hazards: Hazard[]) => addHazards(pool, investigation, hazards) };
  if (followUp.kind === 'question') {
    const { question } = followUp;
    const answer = await answerFollowUp(model, evidence, { result, question }, signal, listener);
    return (transaction) => markFollowUpAnswered(transaction, key, answer);
  }

  const newResult = await reassessEvidence(model, evidence, result, signal, listener);
  return async (transaction) => {
    await insertResult(transaction, investigation, newResult);
    await markFollowUpAnswered(transaction, key, `Best fit: ${newResult.primary.label}.`);
  };
}

export function executeFollowUp(
  dependencies: Dependencies,
  { userId, ...key }: JobPayloads['answer_follow_up'],
): Promise<void> {
  return executeModelJob(dependencies, {
    userId,
    investigationId: key.investigationId,
    requestId: key.followUpId,
    findDeadline: (database) => findFollowUpDeadline(database, key),
    requestOutput: (input) => requestFollowUp(dependencies.pool, key, input),
    markFailed: (transaction, failureCode) => markFollowUpFailed(transaction, key, failureCode),
  });
}
