import { useMutation } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback, useState, type ReactElement } from 'react';
import { useAccount } from '@/src/context/AccountContext';
import { getErrorCode, isRejection, logBackgroundError } from '@/src/lib/appError';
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
  const [pendingAction, setPendingAction] = useState<{ action: () => void } | null>(null);

  function closeSheet(nextAction?: () => void): void {
    setPendingAction(null);
    nextAction?.();
  }

  return {
    requireConsent: (action) => (hasAiConsent ? action() : setPendingAction({ action })),
    async recoverConsent(error, retry) {
      if (!isConsentError(error)) return;
      // The sheet must name the current provider.
      await refreshProfile(account).catch(logBackgroundError);
      setPendingAction({ action: retry });
    },
    consentSheet: pendingAction && (
      <ConsentSheet
        declineLabel={declineAction?.label ?? 'Not now'}
        onDecline={() => closeSheet(declineAction?.onPress)}
        onConsent={() => closeSheet(pendingAction.action)}
        onClose={() => closeSheet()}
      />
    ),
  };
}

interface ModelRequest<Variables> {
  sendRequest: (variables: Variables) => void;
  clearError: () => void;
  isPending: boolean;
  /** Never a consent error: that opens `consentSheet`, which the caller renders. */
  error: Error | null;
  /** True while the request may have been accepted without the phone having seen that. */
  isOutcomeUnknown: boolean;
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
    sendRequest: (variables) => requireConsent(() => mutate(variables)),
    clearError: reset,
    isPending,
    error: isConsentError(error) ? null : error,
    isOutcomeUnknown: isPending || (error !== null && !isRejection(error)),
    consentSheet,
  };
}
