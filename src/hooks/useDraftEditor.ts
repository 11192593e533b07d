import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useAccount } from '@/src/context/AccountContext';
import { createEmptyDraft } from '@/src/lib/drafts/draft';
import {
  createDraftEditor,
  type DraftEditor,
  type DraftEditorState,
} from '@/src/lib/drafts/draftEditor';
import { chooseDefaultMode } from '@/src/lib/allowance';
import { useProfile } from '../lib/queries/profile';

/** Edits the stored draft `draftId`, or a new one when there is none. */
export function useDraftEditor(draftId?: string): DraftEditorState & { editor: DraftEditor } {
  const { draftStore } = useAccount();
  const profile = useProfile();
  const [editor] = useState(() => {
    const storedDraft = draftId ? draftStore.state.getState().drafts.get(draftId) : undefined;
    return createDraftEditor(
      draftStore,
      storedDraft ?? createEmptyDraft(chooseDefaultMode(profile)),
    );
  });

  useEffect(() => editor.openEditor(), [editor]);

  return { ...useStore(editor.state), editor };
}
