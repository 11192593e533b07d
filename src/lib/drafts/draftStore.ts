import { createStore, type StoreApi } from 'zustand/vanilla';
import { z } from 'zod';
import type { PhotoStorage } from '@/src/services/photoStorage';
import { AppError, logBackgroundError, throwStorageError } from '../appError';
import { deleteValue, readValue, readValues, writeValue } from '../keyValueStorage';
import { createWriteLock } from '../writeLock';
import { draftSchema, isLocked, type Draft } from './draft';
import { deleteUnreferencedPhotos, indexPhoto } from './draftPhotoIndex';

interface DraftState {
  /** Changes only after the write has succeeded, so it never shows an unsaved draft as saved. */
  drafts: ReadonlyMap<string, Draft>;
  /** The draft in the form. The queue skips it, and the form reopens on it after a restart. */
  openDraftId: string | null;
  unreadableCount: number;
}

export interface DraftStore {
  state: StoreApi<DraftState>;
  /** Copies the image at `sourceUri` into the draft's directory, and returns its draftPath. */
  storePhoto(draftId: string, photoId: string, sourceUri: string): Promise<string>;
  setOpenDraft(draftId: string | null): Promise<void>;
  /** The user's changes. Each rejects with "draft_locked" while a submit is unanswered. */
  saveDraft(draft: Draft): Promise<void>;
  updateDraft(draftId: string, applyEdit: (draft: Draft) => Draft): Promise<void>;
  discardDraft(draftId: string): Promise<void>;
  /** For the queue. Resolves to false, changing nothing, if `expected` was edited or is open. */
  compareAndSwap(expected: Draft, replacement: Draft): Promise<boolean>;
  /** Later changes to `draftId` reject with "draft_locked". */
  deleteSubmittedDraft(draftId: string): Promise<void>;
  closeWrites(): Promise<void>;
}

export async function loadDraftStore(
  userId: string,
  photoStorage: PhotoStorage,
): Promise<DraftStore> {
  const directory = `${userId}/drafts`;
  const openDraftKey = `${userId}/open-draft`;
  const { runWrite, closeWrites } = createWriteLock();
  const submittedIds = new Set<string>();

  const { values, unreadableKeys } = await readValues(directory, draftSchema);
  const openDraftId = (await readValue(openDraftKey, z.string())) ?? null;
  const state = createStore<DraftState>(() => ({
    drafts: new Map(values.map((draft) => [draft.id, draft])),
    openDraftId,
    unreadableCount: unreadableKeys.length,
  }));

  await deleteUnreferencedPhotos(
    userId,
    photoStorage,
    ({ draftId, photoId }) =>
      unreadableKeys.includes(draftId) ||
      values.some(({ photos }) => photos.some(({ id }) => id === photoId)),
  ).catch(logBackgroundError);

  function requireUnlocked(draftId: string): void {
    const draft = state.getState().drafts.get(draftId);
    if (submittedIds.has(draftId) || (draft && isLocked(draft))) {
      throw new AppError('draft_locked', `Draft ${draftId} has been submitted.`);
    }
  }

  async function writeDraft(draft: Draft): Promise<void> {
    const { drafts } = state.getState();
    await writeValue(`${directory}/${draft.id}`, draft);
    state.setState({ drafts: new Map(drafts).set(draft.id, draft) });

    for (const { id, draftPath } of drafts.get(draft.id)?.photos ?? []) {
      if (draft.photos.some((photo) => photo.id === id)) continue;
      await photoStorage.deletePhoto(draftPath).catch(throwStorageError).catch(logBackgroundError);
    }
  }

  async function deleteDraft(draftId: string): Promise<void> {
    await deleteValue(`${directory}/${draftId}`);
    const drafts = new Map(state.getState().drafts);
    drafts.delete(draftId);
    state.setState({ drafts });
    // Files that cannot be deleted now are deleted at the next launch.
    await photoStorage
      .deleteDirectory(`${directory}/${draftId}`)
      .catch(throwStorageError)
      .catch(logBackgroundError);
  }

  return {
    state,
    storePhoto: (draftId, photoId, sourceUri) =>
      runWrite(async () => {
        const draftPath = `${directory}/${draftId}/${photoId}.jpg`;
        await indexPhoto(userId, { photoId, draftId, draftPath }).catch(logBackgroundError);
        await photoStorage.copyPhoto(sourceUri, draftPath).catch(throwStorageError);
        return draftPath;
      }),
    setOpenDraft: (draftId) =>
      runWrite(() => {
        state.setState({ openDraftId: draftId });
        return draftId ? writeValue(openDraftKey, draftId) : deleteValue(openDraftKey);
      }),
    saveDraft: (draft) =>
      runWrite(() => {
        requireUnlocked(draft.id);
        return writeDraft(draft);
      }),
    updateDraft: (draftId, applyEdit) =>
      runWrite(() => {
        requireUnlocked(draftId);
        const draft = state.getState().drafts.get(draftId);
        if (!draft) throw new AppError('draft_locked', `Draft ${draftId} is no longer stored.`);
        return writeDraft(applyEdit(draft));
      }),
    discardDraft: (draftId) =>
      runWrite(() => {
        requireUnlocked(draftId);
        return deleteDraft(draftId);
      }),
    compareAndSwap: (expected, replacement) =>
      runWrite(async () => {
        if (!isDraftCurrent(state.getState(), expected)) return false;
        await writeDraft(replacement);
        return true;
      }),
    deleteSubmittedDraft: (draftId) =>
      runWrite(() => {
        submittedIds.add(draftId);
        return deleteDraft(draftId);
      }),
    closeWrites,
  };
}

/** True when `draft` is the stored version and the user cannot be editing it. */
export function isDraftCurrent({ drafts, openDraftId }: DraftState, draft: Draft): boolean {
  return drafts.get(draft.id) === draft && (openDraftId !== draft.id || isLocked(draft));
}
