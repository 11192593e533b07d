import type { Pool } from 'pg';
import { disableUnsafeTests, listHazardNotices } from '../analysis/rules/hazards.js';
import type { Database } from '../database/pool.js';
import { runTransaction } from '../database/transaction.js';
import { NotFoundError } from '../http/httpError.js';
import { lockInvestigation } from './queries.js';
import { selectInvestigationRows, type InvestigationRow } from './recordQueries.js';
import type { Investigation } from './schemas.js';

function buildInvestigation({ hazards, results, ...row }: InvestigationRow): Investigation {
  const [result = null, ...previousResults] = results.map((stored) =>
    disableUnsafeTests(stored, hazards),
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

/** Runs `applyChange` on a locked investigation that `userId` owns, and returns the new record. */
export function changeInvestigation(
  pool: Pool,
  userId: string,
  investigationId: string,
  applyChange: (transaction: Database) => Promise<void>,
): Promise<Investigation> {
  return runTransaction(pool, async (transaction) => {
    await lockInvestigation(transaction, userId, investigationId);
    await applyChange(transaction);
    return getInvestigation(transaction, userId, investigationId);
  });
}
