import type { Pool } from 'pg';
import { lockProfile } from '../accounts/profileQueries.js';
import { runTransaction } from '../database/transaction.js';
import { deleteInvestigationRow, insertTombstone, lockInvestigation } from './queries.js';

export function deleteInvestigation(
  pool: Pool,
  userId: string,
  investigationId: string,
): Promise<void> {
  return runTransaction(pool, async (transaction) => {
    await lockProfile(transaction, userId);
    const { isPermanent } = await lockInvestigation(transaction, userId, investigationId);
    if (isPermanent) await insertTombstone(transaction, userId, investigationId);
    await deleteInvestigationRow(transaction, investigationId);
  });
}
