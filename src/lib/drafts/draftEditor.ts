import { createStore, type StoreApi } from 'zustand/vanilla';
import { getErrorCode, logBackgroundError } from '../appError';
import { hasContent, isSubmittable, type Draft } from './draft';
import { queueDraft, unqueueDraft } from './draftEdits';
import type { DraftStore } from './draftStore';

export interface DraftEditorState {
  /** What the form shows. It is ahead of the stored draft while a write is pending or failed. */
  draft: Draft;
  saveErrorCode: string | null;
}

/** Each promise resolves to whether the write succeeded; a failure sets `saveErrorCode`. */
export interface DraftEditor {
  state: StoreApi<DraftEditorState>;
  /** Marks the draft as open. Returns a function that closes it, after which edits are ignored. */
  openEditor(): () => void;
  /** Stores the edit at once, so that the form survives the end of the process. */
  editDraft(applyEdit: (draft: Draft) => Draft): void;
  saveDraft(): Promise<boolean>;
  submitDraft(): Promise<boolean>;
  discardDraft(): Promise<boolean>;
}

export function createDraftEditor(draftStore: DraftStore, initialDraft: Draft): DraftEditor {
  const state = createStore<DraftEditorState>(() => ({ draft: initialDraft, saveErrorCode: null }));
  let isClosed = false;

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

  function saveDraft(): Promise<boolean> {
    const { draft } = state.getState();
    return trackWrite(
      hasContent(draft) ? draftStore.saveDraft(draft) : draftStore.discardDraft(draft.id),
    );
  }

  function closeEditor(): void {
    isClosed = true;
    if (draftStore.state.getState().openDraftId !== initialDraft.id) return;
    draftStore.setOpenDraft(null).catch(logBackgroundError);
  }

  /** Ignores edits from the start of `write`, so that a late position cannot overwrite it. */
  async function closeAfterWrite(write: Promise<void>): Promise<boolean> {
    isClosed = true;
    const isWritten = await trackWrite(write);
    if (isWritten) closeEditor();
    else isClosed = false;
    return isWritten;
  }

  return {
    state,
    saveDraft,
    openEditor() {
      isClosed = false;
      void trackWrite(draftStore.setOpenDraft(initialDraft.id));
      return closeEditor;
    },
    editDraft(applyEdit) {
      if (isClosed) return;
      const { draft } = state.getState();
      const editedDraft = applyEdit(draft);
      // Another mode has another cost, which needs a new tap on Submit.
      const canStayQueued = editedDraft.mode === draft.mode && isSubmittable(editedDraft);
      state.setState({ draft: canStayQueued ? editedDraft : unqueueDraft(editedDraft) });
      void saveDraft();
    },
    submitDraft: () => closeAfterWrite(draftStore.saveDraft(queueDraft(state.getState().draft))),
    discardDraft: () => closeAfterWrite(draftStore.discardDraft(initialDraft.id)),
  };
}
