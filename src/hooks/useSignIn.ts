import { useRef, useState } from 'react';
import { useSessionStore } from '@/src/lib/session/SessionContext';
import type { CredentialRequest } from '@/src/services/identity';

interface SignIn {
  status: 'idle' | 'pending' | 'failed';
  startSignIn: (requestCredential: CredentialRequest) => Promise<void>;
}

/** The status is "pending" only for the request to the server, which times out after 15 s. */
export function useSignIn(): SignIn {
  const sessionStore = useSessionStore();
  const [status, setStatus] = useState<SignIn['status']>('idle');
  // The button stays on screen until the platform's prompt appears, so it can be tapped again.
  const isRunningRef = useRef(false);

  async function startSignIn(requestCredential: CredentialRequest): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setStatus('idle');
    try {
      const credential = await requestCredential();
      if (!credential) return;
      setStatus('pending');
      await sessionStore.signIn(credential);
    } catch (error) {
      console.info(`Sign-in failed: ${String(error)}`);
      setStatus('failed');
    } finally {
      isRunningRef.current = false;
    }
  }

  return { status, startSignIn };
}
