import type { StoreApi } from 'zustand/vanilla';
import type { PhotoStorage } from '@/src/services/photoStorage';
import type { ApiClient } from '../api/client';
import type { Investigation } from '../api/generated/types.gen';
import { uploadImage } from '../api/images';
import { createInvestigation, saveInvestigation, submitInvestigation } from '../api/investigations';
import { AppError, getErrorCode, isRejection, isRetryable, logBackgroundError } from '../appError';
import type { ConsentQueue } from '../consentQueue';
import type { ImageCache } from '../photos/imageCache';
import {
  buildCreateRequest,
  getRun,
  hasUnsentContent,
  isLocked,
  listAnalyzedPhotoIds,
  type Draft,
} from './draft';
import { isDraftCurrent, type DraftStore } from './draftStore';
import { applyRejection, copyDraft, lockDraft, rejectDraft, startUpload } from './draftTransitions';

export interface SenderDependencies {
  api: ApiClient;
  draftStore: DraftStore;
  imageCache: ImageCache;
  photoStorage: PhotoStorage;
  consentQueue: ConsentQueue;
  fieldbookStore: {
    state: Pick<
      StoreApi<{ records: ReadonlyMap<string, Investigation> }>,
      'getState' | 'subscribe'
    >;
    getRevision(): number;
    saveRecords(records: Investigation[], requestRevision: number): Promise<void>;
  };
  sendFindings: (recordId: string) => Promise<void>;
  refreshProfile: () => Promise<void>;
}

type ProgressListener = (fraction: number) => void;

/** Sends the fields and the missing photos. Stops early when the user changes or opens the draft. */
async function uploadDraft(
  { api, draftStore, photoStorage, sendFindings }: SenderDependencies,
  draft: Draft,
  onProgress: ProgressListener,
): Promise<Investigation> {
  // The create request copies the findings that the source has at that moment.
  if (draft.sourceInvestigationId) await sendFindings(draft.sourceInvestigationId);
  const record = await createInvestigation(api, buildCreateRequest(draft));
  if (record.status !== 'uploading') return record;

  for (const [index, { id, draftPath }] of draft.photos.entries()) {
    if (!isDraftCurrent(draftStore.state.getState(), draft)) break;
    if (record.images.some((image) => image.id === id)) continue;
    if (!(await photoStorage.findPhotoUri(draftPath))) {
      throw new AppError('photo_missing', `No file at ${draftPath}.`);
    }
    const formData = new FormData();
    formData.append('id', id);
    await photoStorage.appendUploadPart(formData, draftPath);
    await uploadImage(api, draft.id, formData, (fraction) =>
      onProgress((index + fraction) / draft.photos.length),
    );
  }
  return record;
}

async function storeRecord(
  { imageCache, fieldbookStore }: SenderDependencies,
  draft: Draft,
  record: Investigation,
  requestRevision: number,
): Promise<void> {
  for (const { id, storageKey } of record.images) {
    const photo = draft.photos.find((draftPhoto) => draftPhoto.id === id);
    if (!photo) continue;
    // The server has the photo, so a full disk must not keep the draft, whose deletion frees space.
    await imageCache.storeOriginal(photo.draftPath, storageKey).catch(logBackgroundError);
  }
  await fieldbookStore.saveRecords([record], requestRevision);
}

/** Saves, submits or does both. The draft is deleted last, so an interruption loses nothing. */
async function commitDraft(
  dependencies: SenderDependencies,
  draft: Draft,
  uploadedRecord: Investigation,
  requestRevision: number,
): Promise<void> {
  const { api, draftStore, refreshProfile } = dependencies;
  const run = getRun(draft);
  const photoIds = draft.photos.map(({ id }) => id);
  const request = run && {
    runId: run.id,
    mode: draft.mode,
    imageIds: listAnalyzedPhotoIds(draft, run),
  };
  // A submit alone deletes the photos that it does not analyse.
  const needsSave = request?.imageIds.length !== photoIds.length;
  let record = uploadedRecord;

  try {
    if (needsSave && record.status === 'uploading') {
      record = await saveInvestigation(api, draft.id, { imageIds: photoIds });
    }
    if (request && (record.status === 'uploading' || record.status === 'draft')) {
      record = await submitInvestigation(api, draft.id, request);
    }
  } catch (error) {
    if (!isRejection(error)) throw error;
    const isSaved = record.status === 'draft';
    await draftStore.compareAndSwap(draft, applyRejection(draft, error, isSaved));
    if (isSaved) await storeRecord(dependencies, draft, record, requestRevision);
    if (isRetryable(error)) throw error;
    // The rejection may mean that the cached balance or consent is stale.
    return refreshProfile().catch(logBackgroundError);
  }
  await storeRecord(dependencies, draft, record, requestRevision);
  await draftStore.deleteSentDraft(draft.id);
}

/**
 * A phone backup can restore a draft whose ID has since become `record`, or been deleted (null).
 * The server ignores that ID's content, so a draft with anything unsent is replaced by a copy.
 */
export async function resolveIdConflict(
  draftStore: DraftStore,
  draft: Draft,
  record: Investigation | null,
): Promise<void> {
  if (!isDraftCurrent(draftStore.state.getState(), draft)) return;
  const needsCopy = !isLocked(draft) && (!record || hasUnsentContent(draft, record));
  if (needsCopy) await draftStore.saveDraft(copyDraft(draft));
  await draftStore.deleteSentDraft(draft.id);
}

/**
 * Every step is idempotent, so an attempt always starts from the first. Rejects when the same
 * attempt should be made again.
 */
export async function sendDraft(
  dependencies: SenderDependencies,
  queuedDraft: Draft,
  onProgress: ProgressListener,
): Promise<void> {
  const { consentQueue, draftStore, fieldbookStore } = dependencies;
  const revision = fieldbookStore.getRevision();
  const hasRun = getRun(queuedDraft) !== null;
  let draft = queuedDraft;

  /** Resolves to false when the user has changed or opened the draft meanwhile. */
  function replaceDraft(replacement: Draft): Promise<boolean> {
    const expected = draft;
    draft = replacement;
    return draftStore.compareAndSwap(expected, replacement);
  }

  try {
    if (!(await replaceDraft(startUpload(draft)))) return;
    if (hasRun) await consentQueue.sendPendingDecision();
    const record = await uploadDraft(dependencies, draft, onProgress);
    if (record.status !== 'uploading' && !isLocked(draft) && hasUnsentContent(draft, record)) {
      return await resolveIdConflict(draftStore, draft, record);
    }
    // The user may have withdrawn during the upload.
    if (hasRun) await consentQueue.sendPendingDecision();
    if (!(await replaceDraft(lockDraft(draft)))) return;
    await commitDraft(dependencies, draft, record, revision);
  } catch (error) {
    const errorCode = getErrorCode(error);
    if (errorCode === 'investigation_deleted') await resolveIdConflict(draftStore, draft, null);
    else if (isRetryable(error)) throw error;
    else await replaceDraft(rejectDraft(draft, errorCode));
  }
}
