import type { Pool } from 'pg';
import { lockProfile } from '../accounts/profileQueries.js';
import { runTransaction } from '../database/transaction.js';
import { replaceMapContexts } from '../geology/mapContextQueries.js';
import { upsertDraft } from './queries.js';
import { getInvestigation } from './records.js';
import type { Investigation, InvestigationDraft } from './schemas.js';

/** Creates or updates an unsubmitted investigation. A submitted one is returned unchanged. */
export function saveDraft(
  pool: Pool,
  userId: string,
  draft: InvestigationDraft,
): Promise<Investigation> {
  return runTransaction(pool, async (transaction) => {
    // Without the lock, a concurrent account deletion would fail the insert's foreign key.
    await lockProfile(transaction, userId);
    const isWritten = await upsertDraft(transaction, userId, draft);
    if (isWritten) await replaceMapContexts(transaction, draft.id, draft.geoUnitIds ?? []);
    return getInvestigation(transaction, userId, draft.id);
  });
}
