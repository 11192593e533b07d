import { router } from 'expo-router';
import { useEffect } from 'react';
import { useAccount } from '@/src/context/AccountContext';

/** Reopens the form if it was open when the system ended the app, as Android does for the camera. */
export function useFormRestoration(): void {
  const { draftStore } = useAccount();
  useEffect(() => {
    if (draftStore.state.getState().openDraft) router.navigate('/capture');
  }, [draftStore]);
}
