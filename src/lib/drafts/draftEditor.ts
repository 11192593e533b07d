import { createStore, type StoreApi } from 'zustand/vanilla';
import {
  getErrorCode,
  logBackgroundError,
  throwStorageError,
  type AppErrorCode,
} from '../appError';
import { hasContent, isSubmittable, type Draft } from './draft';
import { queueDraft, unqueueDraft } from './draftEdits';
import type { DraftStore } from './draftStore';

export interface DraftEditorState {
  /** What the form shows. It is ahead of the stored draft while a write is pending or failed. */
  draft: Draft;
  saveErrorCode: AppErrorCode | null;
}

export interface DraftEditor {
  state: StoreApi<DraftEditorState>;
  /** Marks the draft as open. Returns a function that closes it, after which edits are ignored. */
  openEditor(): () => void;
  isOpen(): boolean;
  /** Stores the edit at once, so that the form survives the end of the process. */
  editDraft(applyEdit: (draft: Draft) => Draft): void;
  /**
   * These three resolve to whether the call closed the editor. It is false for a repeated call, and
   * for a failed save or submit, which sets `saveErrorCode`.
   */
  saveDraft(): Promise<boolean>;
  submitDraft(): Promise<boolean>;
  discardDraft(): Promise<boolean>;
}

export function createDraftEditor(draftStore: DraftStore, initialDraft: Draft): DraftEditor {
  const state = createStore<DraftEditorState>(() => ({ draft: initialDraft, saveErrorCode: null }));
  let isOpen = true;

  async function trackWrite(write: Promise<void>): Promise<boolean> {
    try {
      await write;
      state.setState({ saveErrorCode: null });
      return true;
    } catch (error) {
      state.setState({ saveErrorCode: getErrorCode(error) });
      return false;
    }
  }

  /** A draft that cannot be deleted stays listed in the Fieldbook, and does not block the form. */
  function deleteDraft(): Promise<void> {
    return draftStore
      .discardDraft(initialDraft.id)
      .catch(throwStorageError)
      .catch(logBackgroundError);
  }

  function closeEditor(): void {
    isOpen = false;
    if (!hasContent(state.getState().draft)) void deleteDraft();
    if (draftStore.state.getState().openDraftId !== initialDraft.id) return;
    draftStore.setOpenDraft(null).catch(logBackgroundError);
  }

  /** Ignores edits from the start of the write, so that a late position cannot overwrite it. */
  async function closeAfterSaving(draft: Draft): Promise<boolean> {
    if (!isOpen) return false;
    isOpen = false;
    const isSaved = await trackWrite(draftStore.saveDraft(draft));
    if (isSaved) closeEditor();
    else isOpen = true;
    return isSaved;
  }

  return {
    state,
    isOpen: () => isOpen,
    openEditor() {
      isOpen = true;
      void trackWrite(draftStore.setOpenDraft(initialDraft.id));
      return closeEditor;
    },
    editDraft(applyEdit) {
      if (!isOpen) return;
      const { draft } = state.getState();
      const editedDraft = applyEdit(draft);
      // Another mode has another cost, which needs a new tap on Submit.
      const canStayQueued = editedDraft.mode === draft.mode && isSubmittable(editedDraft);
      state.setState({ draft: canStayQueued ? editedDraft : unqueueDraft(editedDraft) });
      void trackWrite(draftStore.saveDraft(state.getState().draft));
    },
    saveDraft: () => closeAfterSaving(state.getState().draft),
    submitDraft: () => closeAfterSaving(queueDraft(state.getState().draft)),
    async discardDraft() {
      if (!isOpen) return false;
      isOpen = false;
      await deleteDraft();
      closeEditor();
      return true;
    },
  };
}
