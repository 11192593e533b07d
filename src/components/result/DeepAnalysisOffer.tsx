import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useAccount } from '@/src/context/AccountContext';
import type { Investigation } from '@/src/lib/api/generated/types.gen';
import { getErrorCode } from '@/src/lib/appError';
import { createDeepDraft } from '@/src/lib/drafts/deepDraft';
import { openDraftForm } from '@/src/lib/navigation';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ErrorNotice } from '../ui/ErrorNotice';
import { Section } from '../ui/Section';

interface Props {
  record: Investigation;
}

export function DeepAnalysisOffer({ record }: Props): ReactElement {
  const { draftStore, imageCache } = useAccount();
  const { mutate, isPending, error } = useMutation({
    mutationFn: () => createDeepDraft(draftStore, imageCache, record),
    onSuccess: (draftId) => openDraftForm(draftId, 'new'),
  });
  return (
    <Section title="Go further" icon="layers-outline" color="interpretation">
      <Card>
        <AppText color="textSecondary">
          Add up to five more photos, have them compared, and ask follow-ups. It costs 1 credit.
        </AppText>
        {error && <ErrorNotice errorCode={getErrorCode(error)} />}
        <Button
          label="Run a Deep Analysis"
          variant="secondary"
          isBusy={isPending}
          onPress={mutate}
        />
      </Card>
    </Section>
  );
}
