import { createStore, type StoreApi } from 'zustand/vanilla';
import { z } from 'zod';
import type { PhotoStorage } from '@/src/services/photoStorage';
import { zEvidenceType } from '../api/generated/zod.gen';
import { AppError, logBackgroundError, throwStorageError } from '../appError';
import { deleteValue, readValue, readValues, writeValue } from '../keyValueStorage';
import { createWriteLock } from '../writeLock';
import { createEmptyDraft, draftSchema, isLocked, type Draft } from './draft';
import { storedDraftSchema } from './draftMigration';
import { deleteUnreferencedPhotos, indexPhoto } from './draftPhotoIndex';

const formDefaultsSchema = z.object({ evidenceType: zEvidenceType, addsLocation: z.boolean() });
type FormDefaults = z.infer<typeof formDefaultsSchema>;
const INITIAL_FORM_DEFAULTS: FormDefaults = { evidenceType: 'rock', addsLocation: false };

/** Replaces a discarded draft, in one write, until the server has deleted its copy. */
const tombstoneSchema = z.object({ discardedId: z.string() });

interface DraftState {
  /** Changes only after the write has succeeded, so it never shows an unsaved draft as saved. */
  drafts: ReadonlyMap<string, Draft>;
  /**
   * The form's working copy, of a new draft or of one in `drafts`, which the queue then skips. The
   * form reopens on it after a restart.
   */
  openDraft: Draft | null;
  /** Discarded drafts of which the server may still hold a copy. */
  discardedIds: string[];
  formDefaults: FormDefaults;
  unreadableCount: number;
}

export interface DraftStore {
  state: StoreApi<DraftState>;
  /** Returns an empty draft of the last evidence type. It is not stored. */
  createDraft(): Draft;
  saveFormDefaults(change: Partial<FormDefaults>): void;
  /** Copies the image at `sourceUri` to permanent storage, and returns its draftPath. */
  storePhoto(draftId: string, photoId: string, sourceUri: string): Promise<string>;

  /** The user's changes. These five reject with "draft_locked" for a locked or sent draft. */
  openDraft(draft: Draft): Promise<void>;
  saveOpenDraft(draft: Draft): Promise<void>;
  saveDraft(draft: Draft): Promise<void>;
  updateDraft(draftId: string, applyEdit: (draft: Draft) => Draft): Promise<void>;
  discardDraft(draftId: string): Promise<void>;
  /** Deletes the working copy, and the photos that only it had. */
  closeOpenDraft(): Promise<void>;

  /** Resolves to false, changing nothing, if `expected` has been replaced or is open. */
  compareAndSwap(expected: Draft, replacement: Draft): Promise<boolean>;
  /** Deletes a draft or a tombstone for which nothing is left to send. */
  deleteSentDraft(draftId: string): Promise<void>;
  closeWrites(): Promise<void>;
}

function listPhotoPaths({ drafts, openDraft }: DraftState): Set<string> {
  const photos = [...drafts.values(), openDraft].flatMap((draft) => draft?.photos ?? []);
  return new Set(photos.map(({ draftPath }) => draftPath));
}

/** True when `draft` is the stored version and the user cannot be editing it. */
export function isDraftCurrent({ drafts, openDraft }: DraftState, draft: Draft): boolean {
  return drafts.get(draft.id) === draft && openDraft?.id !== draft.id;
}

export async function loadDraftStore(
  userId: string,
  photoStorage: PhotoStorage,
): Promise<DraftStore> {
  const directory = `${userId}/drafts`;
  const openDraftKey = `${userId}/open-draft`;
  const formDefaultsKey = `${userId}/form-defaults`;
  const { runWrite, closeWrites } = createWriteLock();
  const sentIds = new Set<string>();

  const { values, unreadableKeys } = await readValues(
    directory,
    storedDraftSchema.or(tombstoneSchema),
  );
  const storedDrafts = new Map(
    values.flatMap((value) => ('id' in value ? [[value.id, value]] : [])),
  );
  // Version 1 stored the ID of the open draft.
  const openDraftSchema = draftSchema.or(z.string().transform((id) => storedDrafts.get(id)));
  const initialState: DraftState = {
    drafts: storedDrafts,
    openDraft: (await readValue(openDraftKey, openDraftSchema)) ?? null,
    discardedIds: values.flatMap((value) => ('discardedId' in value ? value.discardedId : [])),
    formDefaults: (await readValue(formDefaultsKey, formDefaultsSchema)) ?? INITIAL_FORM_DEFAULTS,
    unreadableCount: unreadableKeys.length,
  };
  const state = createStore(() => initialState);

  const referencedPaths = listPhotoPaths(initialState);
  await deleteUnreferencedPhotos(
    userId,
    photoStorage,
    ({ draftId, draftPath }) => unreadableKeys.includes(draftId) || referencedPaths.has(draftPath),
  ).catch(logBackgroundError);

  /** Also deletes the files that lose their last reference. The next launch retries a failure. */
  async function changeState(change: Partial<DraftState>): Promise<void> {
    const previousPaths = listPhotoPaths(state.getState());
    state.setState(change);
    const paths = listPhotoPaths(state.getState());
    for (const path of previousPaths) {
      if (paths.has(path)) continue;
      await photoStorage.deletePhoto(path).catch(throwStorageError).catch(logBackgroundError);
    }
  }

  function runUserWrite(
    draftId: string,
    operation: (storedDraft: Draft | undefined) => Promise<void>,
  ): Promise<void> {
    return runWrite(() => {
      const storedDraft = state.getState().drafts.get(draftId);
      if (sentIds.has(draftId) || (storedDraft && isLocked(storedDraft))) {
        throw new AppError('draft_locked', `Draft ${draftId} has been sent.`);
      }
      return operation(storedDraft);
    });
  }

  async function writeDraft(draft: Draft): Promise<void> {
    await writeValue(`${directory}/${draft.id}`, draft);
    await changeState({ drafts: new Map(state.getState().drafts).set(draft.id, draft) });
  }

  async function deleteDraft(draftId: string, needsTombstone: boolean): Promise<void> {
    const key = `${directory}/${draftId}`;
    await (needsTombstone ? writeValue(key, { discardedId: draftId }) : deleteValue(key));
    const drafts = new Map(state.getState().drafts);
    drafts.delete(draftId);
    const otherIds = state.getState().discardedIds.filter((id) => id !== draftId);
    await changeState({ drafts, discardedIds: needsTombstone ? [...otherIds, draftId] : otherIds });
  }

  return {
    state,
    createDraft: () => createEmptyDraft(state.getState().formDefaults.evidenceType),
    saveFormDefaults(change) {
      const formDefaults = { ...state.getState().formDefaults, ...change };
      state.setState({ formDefaults });
      runWrite(() => writeValue(formDefaultsKey, formDefaults)).catch(logBackgroundError);
    },
    storePhoto: (draftId, photoId, sourceUri) =>
      runWrite(async () => {
        const draftPath = `${directory}/${photoId}.jpg`;
        await indexPhoto(userId, { photoId, draftId, draftPath }).catch(logBackgroundError);
        await photoStorage.copyPhoto(sourceUri, draftPath).catch(throwStorageError);
        return draftPath;
      }),
    openDraft: (draft) =>
      runUserWrite(draft.id, (storedDraft) => changeState({ openDraft: storedDraft ?? draft })),
    saveOpenDraft: (draft) =>
      runUserWrite(draft.id, () =>
        writeValue(openDraftKey, draft).finally(() => changeState({ openDraft: draft })),
      ),
    saveDraft: (draft) => runUserWrite(draft.id, () => writeDraft(draft)),
    updateDraft: (draftId, applyEdit) =>
      runUserWrite(draftId, (storedDraft) => {
        if (!storedDraft) throw new AppError('not_found', `Draft ${draftId} is not stored.`);
        return writeDraft(applyEdit(storedDraft));
      }),
    discardDraft: (draftId) =>
      runUserWrite(draftId, (draft) => deleteDraft(draftId, draft?.hasStartedUpload ?? true)),
    closeOpenDraft: () =>
      runWrite(() => deleteValue(openDraftKey).finally(() => changeState({ openDraft: null }))),
    compareAndSwap: (expected, replacement) =>
      runWrite(async () => {
        if (!isDraftCurrent(state.getState(), expected)) return false;
        if (replacement !== expected) await writeDraft(replacement);
        return true;
      }),
    deleteSentDraft: (draftId) =>
      runWrite(() => {
        sentIds.add(draftId);
        return deleteDraft(draftId, false);
      }),
    closeWrites,
  };
}
