import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useAccount } from '@/src/context/AccountContext';
import { getErrorCode } from '@/src/lib/appError';
import { grantConsent } from '@/src/lib/queries/profile';
import { AiDisclosure } from './AiDisclosure';
import { Button } from '../ui/Button';
import { ErrorNotice } from '../ui/ErrorNotice';
import { Sheet } from '../ui/Sheet';

interface Props {
  declineLabel: string;
  onConsent: () => void;
  onDecline: () => void;
  onClose: () => void;
}

export function ConsentSheet({ declineLabel, onConsent, onDecline, onClose }: Props): ReactElement {
  const account = useAccount();
  const { mutate, isPending, error } = useMutation({
    mutationFn: () => grantConsent(account),
    onSuccess: onConsent,
  });
  return (
    <Sheet title="Before the AI model sees this" onClose={onClose}>
      <AiDisclosure />
      {error && <ErrorNotice errorCode={getErrorCode(error)} />}
      <Button label="Agree and submit" haptic="medium" isBusy={isPending} onPress={mutate} />
      <Button label={declineLabel} variant="secondary" onPress={onDecline} />
    </Sheet>
  );
}
