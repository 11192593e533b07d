import type { Pool } from 'pg';
import { findLabelHazards } from '../analysis/rules/hazardDetection.js';
import { applyHazards, listHazardNotices } from '../analysis/rules/hazards.js';
import type { AnalysisResult, Hazard } from '../analysis/schemas.js';
import { runTransaction, type Database } from '../database/pool.js';
import { NotFoundError } from '../http/httpError.js';
import { consumeRateLimit, createConcurrencyLimit, type RateLimit } from '../http/rateLimits.js';
import { lockInvestigation } from './queries.js';
import { selectInvestigationRows, type InvestigationRow } from './recordQueries.js';
import type { Investigation } from './schemas.js';

/** Bounds the tombstones and request IDs, which no other limit counts. */
const WRITE_LIMIT: RateLimit = { name: 'record_write', maxCount: 20_000, windowSeconds: 3600 };

function buildInvestigation({ storedHazards, results, ...row }: InvestigationRow): Investigation {
  // Checked at every read, so that a name added to the list also covers the stored results.
  const candidates = results.flatMap(({ primary, alternatives }) => [primary, ...alternatives]);
  const hazards = [...storedHazards, ...findLabelHazards(candidates.map(({ label }) => label))];
  const [result = null, ...previousResults] = results.map((stored) =>
    applyHazards(stored, hazards),
  );
  return {
    ...row,
    result,
    previousResults,
    hazardNotices: listHazardNotices(hazards),
    followUpCount: row.followUps.filter(({ status }) => status === 'answered').length,
  };
}

/** Omits IDs that do not exist or belong to another user. */
export async function listInvestigations(
  database: Database,
  userId: string,
  investigationIds: string[],
): Promise<Investigation[]> {
  const rows = await selectInvestigationRows(database, userId, investigationIds);
  return rows.map(buildInvestigation);
}

export async function getInvestigation(
  database: Database,
  userId: string,
  investigationId: string,
): Promise<Investigation> {
  const [investigation] = await listInvestigations(database, userId, [investigationId]);
  if (!investigation) throw new NotFoundError('Investigation', investigationId);
  return investigation;
}

export function listHazards({ hazardNotices }: Investigation): Hazard[] {
  return hazardNotices.map(({ hazard }) => hazard);
}

export function findResult(
  { result, previousResults }: Investigation,
  resultId: string,
): AnalysisResult | undefined {
  return result?.id === resultId ? result : previousResults.find(({ id }) => id === resultId);
}

/** An account's writes wait here, because waiting for a row lock would hold a connection. */
const queueWrite = createConcurrencyLimit({
  maxActiveCount: 1,
  maxWaitingCount: 100,
  errorCode: 'rate_limited',
});

/** Runs `operation` in a transaction, and counts it against the write limit of `userId`. */
export function runRecordWrite<Result>(
  pool: Pool,
  userId: string,
  operation: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  return queueWrite(userId, async () => {
    await consumeRateLimit(pool, WRITE_LIMIT, userId);
    return runTransaction(pool, operation);
  });
}

/** Runs `applyChange` on a locked investigation that `userId` owns, and returns the new record. */
export function changeInvestigation(
  pool: Pool,
  userId: string,
  investigationId: string,
  applyChange: (transaction: Database, stored: Investigation) => Promise<void>,
): Promise<Investigation> {
  return runRecordWrite(pool, userId, async (transaction) => {
    await lockInvestigation(transaction, userId, investigationId);
    await applyChange(transaction, await getInvestigation(transaction, userId, investigationId));
    return getInvestigation(transaction, userId, investigationId);
  });
}
