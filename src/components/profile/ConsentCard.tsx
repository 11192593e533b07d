import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useAccount } from '@/src/context/AccountContext';
import { getErrorCode } from '@/src/lib/appError';
import { buildAgreement, useProfile } from '@/src/lib/queries/profile';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ErrorNotice } from '../ui/ErrorNotice';

export function ConsentCard(): ReactElement {
  const { consentQueue } = useAccount();
  const profile = useProfile();
  const { hasAiConsent, modelProviderName } = profile;
  const { pendingDecision } = useStore(consentQueue.state);
  const { mutate, isPending, error } = useMutation({
    mutationFn: () =>
      consentQueue.queueDecision(hasAiConsent ? { hasAiConsent: false } : buildAgreement(profile)),
  });

  function describeConsent(): string {
    if (hasAiConsent) {
      return `You have agreed to analysis by ${modelProviderName}. If you withdraw, nothing more is sent to the model, and your Fieldbook stays as it is.`;
    }
    if (pendingDecision?.hasAiConsent === false) {
      return 'You have withdrawn, so this phone sends nothing to the model. Your other phones, and any analysis in progress, stop as soon as this one reaches Handlens.';
    }
    return 'You have not agreed to this, so nothing is sent to the model. We will ask before your next analysis.';
  }

  return (
    <Card>
      <AppText color="textSecondary">{describeConsent()}</AppText>
      {error && <ErrorNotice errorCode={getErrorCode(error)} />}
      <Button
        label={hasAiConsent ? 'Withdraw consent' : 'Agree to AI analysis'}
        variant={hasAiConsent ? 'secondary' : 'primary'}
        isBusy={isPending}
        onPress={mutate}
      />
    </Card>
  );
}
