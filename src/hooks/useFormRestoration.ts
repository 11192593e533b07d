import { useEffect } from 'react';
import { useAccount } from '@/src/context/AccountContext';
import { openDraftForm } from '@/src/lib/navigation';

/** Reopens the form if it was open when the system ended the app, as Android does for the camera. */
export function useFormRestoration(): void {
  const { draftStore } = useAccount();
  useEffect(() => {
    const { openDraftId } = draftStore.state.getState();
    if (openDraftId) openDraftForm(openDraftId, 'new');
  }, [draftStore]);
}
