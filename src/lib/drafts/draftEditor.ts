import { createStore, type StoreApi } from 'zustand/vanilla';
import { getErrorCode, logBackgroundError, type AppErrorCode } from '../appError';
import { getCaptureTime, hasContent, type Draft } from './draft';
import { setTime } from './draftEdits';
import type { DraftStore } from './draftStore';
import { keepDraft } from './draftTransitions';

interface DraftEditorState {
  /** What the form shows. It is ahead of the store while a write is pending or has failed. */
  draft: Draft;
  saveErrorCode: AppErrorCode | null;
}

export interface DraftEditor {
  state: StoreApi<DraftEditorState>;
  /** The draft that is being edited, which only `saveDraft` changes. Undefined for a new one. */
  storedDraft: Draft | undefined;
  /** Returns a function for the form's unmounting, which keeps any unsaved changes. */
  openEditor(): () => void;
  /** A closed editor ignores edits, such as a position that arrives late. */
  isOpen(): boolean;
  hasChanges(): boolean;
  /** Stores the working copy at once, so that the form survives the end of the process. */
  editDraft(applyEdit: (draft: Draft) => Draft): void;
  /**
   * Stores the draft with the status that `applyTransition` gives it, and closes the editor.
   * Resolves to false for a repeated call, and for a failure, which sets `saveErrorCode`.
   */
  saveDraft(applyTransition: (draft: Draft, storedDraft?: Draft) => Draft): Promise<boolean>;
  /** Discards the changes that have not been saved. */
  closeEditor(): Promise<void>;
}

/** Edits the store's open draft, or a new one when there is none. */
export function createDraftEditor(draftStore: DraftStore): DraftEditor {
  const initialDraft = draftStore.state.getState().openDraft ?? draftStore.createDraft();
  const storedDraft = draftStore.state.getState().drafts.get(initialDraft.id);
  const state = createStore<DraftEditorState>(() => ({ draft: initialDraft, saveErrorCode: null }));
  let isOpen = true;

  async function trackWrite(write: Promise<void>): Promise<boolean> {
    const saveErrorCode = await write.then(() => null, getErrorCode);
    state.setState({ saveErrorCode });
    return saveErrorCode === null;
  }

  const editor: DraftEditor = {
    state,
    storedDraft,
    openEditor() {
      isOpen = true;
      void trackWrite(draftStore.saveOpenDraft(state.getState().draft));
      return () => {
        if (isOpen) void (editor.hasChanges() ? editor.saveDraft(keepDraft) : editor.closeEditor());
      };
    },
    isOpen: () => isOpen,
    hasChanges() {
      const { draft } = state.getState();
      return storedDraft
        ? JSON.stringify(draft) !== JSON.stringify(storedDraft)
        : hasContent(draft);
    },
    editDraft(applyEdit) {
      if (!isOpen) return;
      const draft = applyEdit(state.getState().draft);
      state.setState({ draft });
      void trackWrite(draftStore.saveOpenDraft(draft));
    },
    async saveDraft(applyTransition) {
      if (!isOpen) return false;
      isOpen = false;
      const { draft } = state.getState();
      const datedDraft = draft.time ? draft : setTime(draft, getCaptureTime(draft));
      const isSaved = await trackWrite(
        draftStore.saveDraft(applyTransition(datedDraft, storedDraft)),
      );
      if (isSaved) await editor.closeEditor();
      else isOpen = true;
      return isSaved;
    },
    closeEditor() {
      isOpen = false;
      return draftStore.closeOpenDraft().catch(logBackgroundError);
    },
  };
  return editor;
}
