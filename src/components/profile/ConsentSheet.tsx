import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAccount } from '@/src/context/AccountContext';
import { getErrorCode } from '@/src/lib/appError';
import { buildAgreement, useProfile } from '@/src/lib/queries/profile';
import { spacing } from '@/src/theme';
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
  const { consentQueue } = useAccount();
  const profile = useProfile();
  const { mutate, isPending, error } = useMutation({
    mutationFn: () => consentQueue.queueDecision(buildAgreement(profile)),
    onSuccess: onConsent,
  });
  return (
    <Sheet title="Before the AI model sees this" onClose={onClose}>
      <View style={styles.disclosure}>
        <AiDisclosure />
      </View>
      {error && <ErrorNotice errorCode={getErrorCode(error)} />}
      <Button label="Agree and submit" haptic="medium" isBusy={isPending} onPress={mutate} />
      <Button label={declineLabel} variant="secondary" onPress={onDecline} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  disclosure: { gap: spacing.md, paddingBottom: spacing.sm },
});
