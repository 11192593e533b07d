import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useAccount } from '@/src/context/AccountContext';
import {
  grantConsent,
  sendPendingConsent,
  updateProfile,
  useProfile,
} from '@/src/lib/queries/profile';
import { getErrorCode } from '@/src/lib/appError';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ErrorNotice } from '../ui/ErrorNotice';

export function ConsentCard(): ReactElement {
  const account = useAccount();
  const { hasAiConsent } = useProfile();
  const { mutate, isPending, error } = useMutation({
    mutationFn: () =>
      hasAiConsent
        ? updateProfile(account, { hasAiConsent: false })
        : grantConsent(account).then(() => sendPendingConsent(account)),
  });
  return (
    <Card>
      <AppText color="textSecondary">
        {hasAiConsent
          ? 'You have agreed to this. If you withdraw, nothing more is sent to the model, and your Fieldbook stays as it is.'
          : 'You have not agreed to this, so nothing is sent to the model. We will ask before your next analysis.'}
      </AppText>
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
