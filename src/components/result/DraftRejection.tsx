import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useAccount } from '@/src/context/AccountContext';
import { useProfile } from '@/src/lib/queries/profile';
import { getErrorCode, type AppErrorCode } from '@/src/lib/appError';
import type { Draft } from '@/src/lib/drafts/draft';
import { queueDraft } from '@/src/lib/drafts/draftEdits';
import { getRejectionRecovery } from '@/src/lib/drafts/rejectionRecovery';
import { openDraftForm } from '@/src/lib/navigation';
import { Button } from '../ui/Button';
import { ConsentSheet } from '../profile/ConsentSheet';
import { EmptyState } from '../ui/EmptyState';
import { ErrorNotice } from '../ui/ErrorNotice';
import { TextButton } from '../ui/TextButton';

const REJECTED_HEADING = {
  icon: 'alert-circle-outline',
  color: 'error',
  title: 'This was not sent',
} as const;
const READY_HEADING = { icon: 'cloud-upload-outline', title: 'Ready to submit' } as const;

interface Props {
  draft: Draft;
  refusalCode: AppErrorCode;
}

export function DraftRejection({ draft, refusalCode }: Props): ReactElement {
  const { draftStore } = useAccount();
  const { message, action, actionLabel } = getRejectionRecovery(draft, refusalCode, useProfile());
  const [isAskingConsent, setIsAskingConsent] = useState(false);
  const submit = useMutation({
    mutationFn: () => draftStore.updateDraft(draft.id, queueDraft),
    onError: closeConsentSheet,
  });
  const actionHandlers = {
    submit: () => submit.mutate(),
    store: () => router.navigate('/store'),
    consent: () => setIsAskingConsent(true),
    edit: () => openDraftForm(draft.id, 'edit'),
  };

  function closeConsentSheet(): void {
    setIsAskingConsent(false);
  }

  return (
    <EmptyState {...(action === 'submit' ? READY_HEADING : REJECTED_HEADING)} message={message}>
      {submit.error && <ErrorNotice errorCode={getErrorCode(submit.error)} />}
      <Button label={actionLabel} isBusy={submit.isPending} onPress={actionHandlers[action]} />
      {action !== 'edit' && <TextButton label="Edit draft" onPress={actionHandlers.edit} />}
      {isAskingConsent && (
        <ConsentSheet
          onConsent={actionHandlers.submit}
          declineLabel="Keep draft"
          onDecline={closeConsentSheet}
          onClose={closeConsentSheet}
        />
      )}
    </EmptyState>
  );
}
