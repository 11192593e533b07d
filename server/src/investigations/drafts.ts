import type { Pool } from 'pg';
import { lockProfile } from '../accounts/profileQueries.js';
import type { Database } from '../database/pool.js';
import { HttpError } from '../http/httpError.js';
import { listImages, replaceImageList, requireStoredImages } from '../images/queries.js';
import { MAX_DRAFT_IMAGE_COUNT, MAX_IMAGE_COUNT } from '../images/schemas.js';
import { findTombstone } from './deletion.js';
import { inheritFromSource } from './inheritance.js';
import { replaceMapContexts } from './mapContexts.js';
import { countInvestigations, markSaved, upsertDraft } from './queries.js';
import { getInvestigation, runRecordWrite } from './records.js';
import type { Investigation, InvestigationDraft } from './schemas.js';

const MAX_DRAFT_COUNT = 500;
const MAX_RECORD_COUNT = 25_000;

/** Counts after the write, so that a repeat succeeds at a limit. A rejection rolls it back. */
async function requireCountsWithinLimits(transaction: Database, userId: string): Promise<void> {
  const { totalCount, draftCount } = await countInvestigations(transaction, userId);
  if (totalCount > MAX_RECORD_COUNT) {
    const message = `An account holds at most ${MAX_RECORD_COUNT} investigations.`;
    throw new HttpError(409, 'record_limit', message);
  }
  if (draftCount > MAX_DRAFT_COUNT) {
    const message = `An account holds at most ${MAX_DRAFT_COUNT} unfinished drafts.`;
    throw new HttpError(409, 'draft_limit', message);
  }
}

/**
 * Replaced photos accumulate on a draft until it is submitted or saved. Once they leave no room for
 * a full set, all are dropped: the phone uploads those that the response to its create omits.
 */
async function deleteAccumulatedImages(transaction: Database, draftId: string): Promise<void> {
  const images = await listImages(transaction, draftId);
  if (images.length + MAX_IMAGE_COUNT > MAX_DRAFT_IMAGE_COUNT) {
    await replaceImageList(transaction, draftId, []);
  }
}

/** Creates or replaces an unfinished draft. A submitted or saved record is returned unchanged. */
export function storeDraft(
  pool: Pool,
  userId: string,
  draft: InvestigationDraft,
): Promise<Investigation> {
  return runRecordWrite(pool, userId, async (transaction) => {
    // The lock orders this write with deletions, and with the other creates that are counted.
    await lockProfile(transaction, userId);
    if (await findTombstone(transaction, userId, draft.id)) {
      throw new HttpError(410, 'investigation_deleted', `Investigation ${draft.id} was deleted.`);
    }
    const isWritten = await upsertDraft(transaction, userId, draft);
    if (!isWritten) return getInvestigation(transaction, userId, draft.id);

    await requireCountsWithinLimits(transaction, userId);
    await deleteAccumulatedImages(transaction, draft.id);
    await replaceMapContexts(transaction, draft.id, draft.geoUnitIds ?? []);
    if (draft.sourceInvestigationId) {
      await inheritFromSource(transaction, userId, draft.id, draft.sourceInvestigationId);
    }
    return getInvestigation(transaction, userId, draft.id);
  });
}

/** Makes an unfinished draft permanent without an analysis. Any other record is left unchanged. */
export async function saveInvestigation(
  transaction: Database,
  investigationId: string,
  imageIds: string[],
): Promise<void> {
  const isMarked = await markSaved(transaction, investigationId);
  if (!isMarked) return;
  await requireStoredImages(transaction, investigationId, imageIds);
  await replaceImageList(transaction, investigationId, imageIds);
}
