import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ComponentProps, ReactElement } from 'react';
import { useAccount } from '@/src/context/AccountContext';
import type { Investigation } from '@/src/lib/api/generated/types.gen';
import { getErrorCode } from '@/src/lib/appError';
import { findOrdnanceNotice, openDeepDraft } from '@/src/lib/drafts/deepDraft';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ErrorNotice } from '../ui/ErrorNotice';
import { Section } from '../ui/Section';

interface Props {
  record: Investigation;
}

type ButtonProps = Props & Pick<ComponentProps<typeof Button>, 'label' | 'icon' | 'variant'>;

/** Opens the form on a Deep draft that inherits from the Quick Scan `record`. */
export function DeepAnalysisButton({ record, ...buttonProps }: ButtonProps): ReactElement {
  const { draftStore, imageCache } = useAccount();
  const { mutate, isPending, error } = useMutation({
    mutationFn: () => openDeepDraft(draftStore, imageCache, record),
    onSuccess: () => router.navigate('/capture'),
  });
  return (
    <>
      {error && <ErrorNotice errorCode={getErrorCode(error)} />}
      <Button {...buttonProps} isBusy={isPending} onPress={mutate} />
    </>
  );
}

export function DeepAnalysisOffer({ record }: Props): ReactElement {
  return (
    <Section title="Go further" icon="layers-outline" color="interpretation">
      <Card>
        <AppText color="textSecondary">
          {findOrdnanceNotice(record)
            ? 'Have it read again with your notes, and ask follow-ups. It costs 1 credit.'
            : 'Compare up to six photos, have your tests weighed, and ask follow-ups. It costs 1 credit.'}
        </AppText>
        <DeepAnalysisButton record={record} label="Run a Deep Analysis" variant="secondary" />
      </Card>
    </Section>
  );
}
