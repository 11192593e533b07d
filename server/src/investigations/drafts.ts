import type { Pool } from 'pg';
import { lockProfile } from '../accounts/profileQueries.js';
import { runTransaction } from '../database/transaction.js';
import { replaceMapContexts } from './mapContextQueries.js';
import { HttpError } from '../http/httpError.js';
import { hasTombstone, upsertDraft } from './queries.js';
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
    if (await hasTombstone(transaction, userId, draft.id)) {
      const message = `Investigation ${draft.id} was submitted and then deleted.`;
      throw new HttpError(410, 'investigation_deleted', message);
    }
    const isWritten = await upsertDraft(transaction, userId, draft);
    if (isWritten) await replaceMapContexts(transaction, draft.id, draft.geoUnitIds ?? []);
    return getInvestigation(transaction, userId, draft.id);
  });
}
