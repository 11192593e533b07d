import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useAccount } from '@/src/context/AccountContext';
import { getErrorCode } from '@/src/lib/appError';
import type { Draft } from '@/src/lib/drafts/draft';
import { unqueueDraft } from '@/src/lib/drafts/draftEdits';
import { openDraftForm } from '@/src/lib/navigation';
import { Button } from '../ui/Button';
import { ErrorNotice } from '../ui/ErrorNotice';
import { TextButton } from '../ui/TextButton';

interface Props {
  draft: Draft;
}

export function QueuedDraftActions({ draft }: Props): ReactElement {
  const { draftStore } = useAccount();
  const unqueue = useMutation({ mutationFn: () => draftStore.updateDraft(draft.id, unqueueDraft) });
  return (
    <>
      {unqueue.error && <ErrorNotice errorCode={getErrorCode(unqueue.error)} />}
      <Button
        label="Edit draft"
        variant="secondary"
        onPress={() => openDraftForm(draft.id, 'edit')}
      />
      <TextButton label="Remove from queue" onPress={unqueue.mutate} />
    </>
  );
}
