import { useState } from 'react';
import { useSessionStore } from '@/src/context/SessionContext';
import type { CredentialRequest } from '@/src/services/identity';

interface SignIn {
  status: 'idle' | 'pending' | 'failed';
  startSignIn: (requestCredential: CredentialRequest) => Promise<void>;
}

/** The status is "pending" only for the request to the server, which times out after 15 s. */
export function useSignIn(): SignIn {
  const sessionStore = useSessionStore();
  const [status, setStatus] = useState<SignIn['status']>('idle');

  async function startSignIn(requestCredential: CredentialRequest): Promise<void> {
    setStatus('idle');
    try {
      const credential = await requestCredential();
      if (!credential) return;
      setStatus('pending');
      await sessionStore.signIn(credential);
    } catch (error) {
      console.info(`Sign-in failed: ${String(error)}`);
      setStatus('failed');
    }
  }

  return { status, startSignIn };
}
