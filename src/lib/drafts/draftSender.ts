import type { PhotoStorage } from '@/src/services/photoStorage';
import type { ApiClient } from '../api/client';
import type { Investigation } from '../api/generated/types.gen';
import { uploadImage } from '../api/images';
import { createInvestigation, submitInvestigation } from '../api/investigations';
import { AppError, getErrorCode, isRejection, isRetryable, logBackgroundError } from '../appError';
import type { ImageCache } from '../photos/imageCache';
import { buildCreateRequest, type Draft, type QueuedDraft } from './draft';
import { isDraftCurrent, type DraftStore } from './draftStore';

export interface SenderDependencies {
  api: ApiClient;
  draftStore: DraftStore;
  imageCache: ImageCache;
  photoStorage: PhotoStorage;
  saveRecord: (record: Investigation) => Promise<void>;
  sendPendingConsent: () => Promise<void>;
  refreshProfile: () => Promise<void>;
}

type ProgressListener = (fraction: number) => void;

/** Stops early when the user edits, unqueues or deletes the draft. */
async function uploadMissingPhotos(
  { api, draftStore, photoStorage }: SenderDependencies,
  draft: Draft,
  storedImageIds: string[],
  onProgress: ProgressListener,
): Promise<void> {
  for (const [index, { id, draftPath }] of draft.photos.entries()) {
    if (!isDraftCurrent(draftStore.state.getState(), draft)) return;
    if (storedImageIds.includes(id)) continue;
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
}

/** The draft is deleted last, so that an interruption at any step loses nothing. */
async function replaceDraftWithRecord(
  { draftStore, imageCache, saveRecord }: SenderDependencies,
  draft: Draft,
  record: Investigation,
): Promise<void> {
  for (const { id, storageKey } of record.images) {
    const photo = draft.photos.find((draftPhoto) => draftPhoto.id === id);
    if (!photo) continue;
    // The server has the photo, so a full disk must not keep the draft, whose deletion frees space.
    await imageCache.storeDraftPhoto(photo.draftPath, storageKey).catch(logBackgroundError);
  }
  await saveRecord(record);
  await draftStore.deleteSubmittedDraft(draft.id);
}

/**
 * Creates, uploads and submits. Every step is idempotent, so an attempt always starts from the
 * first. A permanent failure unqueues the draft; a rejection means that it should be retried.
 */
export async function sendDraft(
  dependencies: SenderDependencies,
  queuedDraft: QueuedDraft,
  onProgress: ProgressListener,
): Promise<void> {
  const { api, draftStore, sendPendingConsent, refreshProfile } = dependencies;
  const { runId } = queuedDraft.queueEntry;
  const lockedDraft = { ...queuedDraft, queueEntry: { runId, isSubmitUnanswered: true } };
  let draft = queuedDraft;

  try {
    await sendPendingConsent();
    let record = await createInvestigation(api, buildCreateRequest(draft));
    if (record.status === 'uploading') {
      const storedImageIds = record.images.map(({ id }) => id);
      await uploadMissingPhotos(dependencies, draft, storedImageIds, onProgress);
      if (!(await draftStore.compareAndSwap(draft, lockedDraft))) return;
      draft = lockedDraft;
      const imageIds = draft.photos.map(({ id }) => id);
      record = await submitInvestigation(api, draft.id, { runId, imageIds });
    }
    await replaceDraftWithRecord(dependencies, draft, record);
  } catch (error) {
    if (getErrorCode(error) === 'investigation_deleted') {
      await draftStore.deleteSubmittedDraft(draft.id);
      return;
    }
    if (!isRetryable(error)) {
      const refusalCode = getErrorCode(error);
      await draftStore.compareAndSwap(draft, { ...draft, queueEntry: null, refusalCode });
      // The rejection may mean that the cached balance or consent is stale.
      refreshProfile().catch(logBackgroundError);
      return;
    }
    if (isRejection(error) && draft === lockedDraft) {
      const queueEntry = { runId, isSubmitUnanswered: false };
      await draftStore.compareAndSwap(draft, { ...draft, queueEntry });
    }
    throw error;
  }
}
