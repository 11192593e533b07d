import { useMutation } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback, useState, type ReactElement } from 'react';
import { useAccount } from '@/src/context/AccountContext';
import { getErrorCode, logBackgroundError } from '@/src/lib/appError';
import { ERRORS } from '@/src/lib/errorMessages';
import { refreshProfile, useProfile } from '@/src/lib/queries/profile';
import { ConsentSheet } from './ConsentSheet';

interface ConsentGate {
  /** Calls `action` at once if the user has consented, and otherwise after they agree. */
  requireConsent: (action: () => void) => void;
  /** Opens the sheet if `error` is the server's demand for consent, and then calls `retry`. */
  recoverConsent: (error: unknown, retry: () => void) => Promise<void>;
  /** The caller renders it. */
  consentSheet: ReactElement | null;
}

function isConsentError(error: unknown): boolean {
  return ERRORS[getErrorCode(error)].action === 'consent';
}

/** `declineAction` replaces the sheet's "Not now" button. */
export function useConsentGate(declineAction?: {
  label: string;
  onPress: () => void;
}): ConsentGate {
  const account = useAccount();
  const { hasAiConsent } = useProfile();
  const [blocked, setBlocked] = useState<{ action: () => void } | null>(null);

  function closeSheet(nextAction?: () => void): void {
    setBlocked(null);
    nextAction?.();
  }

  return {
    requireConsent: (action) => (hasAiConsent ? action() : setBlocked({ action })),
    async recoverConsent(error, retry) {
      if (!isConsentError(error)) return;
      // The sheet must name the current provider.
      await refreshProfile(account).catch(logBackgroundError);
      setBlocked({ action: retry });
    },
    consentSheet: blocked && (
      <ConsentSheet
        declineLabel={declineAction?.label ?? 'Not now'}
        onDecline={() => closeSheet(declineAction?.onPress)}
        onConsent={() => closeSheet(blocked.action)}
        onClose={() => closeSheet()}
      />
    ),
  };
}

interface ModelRequest<Variables> {
  send: (variables: Variables) => void;
  isPending: boolean;
  /** Never a consent error: that opens `consentSheet`, which the caller renders. */
  error: Error | null;
  consentSheet: ReactElement | null;
}

/** Wraps a request that calls the model, so that missing consent is asked for, not reported. */
export function useModelRequest<Variables = void>(
  mutationFn: (variables: Variables) => Promise<unknown>,
): ModelRequest<Variables> {
  const { requireConsent, recoverConsent, consentSheet } = useConsentGate();
  const { mutate, reset, isPending, error } = useMutation({
    mutationFn,
    onError: (failure, variables): Promise<void> =>
      recoverConsent(failure, () => mutate(variables)),
  });
  // Another screen, such as the Store, can remove the cause of an error.
  useFocusEffect(useCallback(() => reset, [reset]));
  return {
    send: (variables) => requireConsent(() => mutate(variables)),
    isPending,
    error: isConsentError(error) ? null : error,
    consentSheet,
  };
}
