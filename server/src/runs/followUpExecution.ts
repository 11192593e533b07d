import type { Dependencies } from '../dependencies.js';
import { getInvestigation } from '../investigations/records.js';
import type { Investigation } from '../investigations/schemas.js';
import type { JobPayloads } from '../jobQueue.js';
import { getFailureCode } from '../analysis/analysisError.js';
import { addRetries } from '../model/retries.js';
import { createDeadlineSignal } from './deadlines.js';
import { loadEvidence } from './evidenceImages.js';
import {
  findPendingFollowUp,
  markFollowUpAnswered,
  markFollowUpFailed,
} from './followUpQueries.js';
import { answerFollowUp } from '../analysis/pipeline.js';

async function requestAnswer(
  dependencies: Dependencies,
  investigation: Investigation,
  question: string,
  signal: AbortSignal,
): Promise<string> {
  if (!investigation.result) throw new Error(`Investigation ${investigation.id} has no result.`);
  const model = addRetries(dependencies.visionModel, dependencies.config.analysisTimeoutMs);
  const evidence = await loadEvidence(dependencies, investigation);
  return answerFollowUp(model, evidence, { result: investigation.result, question }, signal);
}

export async function executeFollowUp(
  dependencies: Dependencies,
  { userId, ...key }: JobPayloads['answer_follow_up'],
): Promise<void> {
  const { pool, logger, getCurrentTime } = dependencies;
  const followUp = await findPendingFollowUp(pool, key);
  if (!followUp) return;

  const signal = createDeadlineSignal(followUp.deadlineAt, getCurrentTime());
  try {
    const investigation = await getInvestigation(pool, userId, key.investigationId);
    const answer = await requestAnswer(dependencies, investigation, followUp.question, signal);
    await markFollowUpAnswered(pool, key, answer, getCurrentTime());
  } catch (error) {
    const failureCode = getFailureCode(error, signal);
    logger.warn({ error, failureCode, ...key }, 'follow-up failed');
    await markFollowUpFailed(pool, key, failureCode);
  }
}
