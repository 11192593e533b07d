import { router } from 'expo-router';
import { useState } from 'react';
import { hasContent } from '@/src/lib/drafts/draft';
import type { DraftEditor } from '@/src/lib/drafts/draftEditor';
import { useNavigateBack } from './useNavigateBack';
import { useProfile } from '../lib/queries/profile';

interface FormExit {
  overlay: 'consent' | 'leave' | null;
  closeOverlay: () => void;
  /** These two open an overlay instead, when they need the user's consent or confirmation. */
  requestSubmit: () => void;
  requestLeave: () => void;
  submitAndLeave: () => Promise<void>;
  saveAndLeave: () => Promise<void>;
  /** For an edit, this discards only the changes that could not be stored. */
  discardAndLeave: () => Promise<void>;
}

/** Returns the actions that close the investigation form. */
export function useFormExit(
  editor: DraftEditor,
  { isEdit, isImporting }: { isEdit: boolean; isImporting: boolean },
): FormExit {
  const navigateBack = useNavigateBack();
  const { hasAiConsent } = useProfile();
  const [overlay, setOverlay] = useState<FormExit['overlay']>(null);

  async function submitAndLeave(): Promise<void> {
    setOverlay(null);
    if (!(await editor.submitDraft())) return;
    if (isEdit) navigateBack();
    else router.replace(`/investigation/${editor.state.getState().draft.id}`);
  }

  return {
    overlay,
    closeOverlay: () => setOverlay(null),
    requestSubmit: hasAiConsent ? submitAndLeave : () => setOverlay('consent'),
    requestLeave() {
      const { draft, saveErrorCode } = editor.state.getState();
      const needsConfirmation = isEdit ? saveErrorCode !== null : hasContent(draft);
      if (needsConfirmation || isImporting) setOverlay('leave');
      else navigateBack();
    },
    submitAndLeave,
    async saveAndLeave() {
      setOverlay(null);
      if (await editor.saveDraft()) navigateBack();
    },
    async discardAndLeave() {
      setOverlay(null);
      if (isEdit || (await editor.discardDraft())) navigateBack();
    },
  };
}
