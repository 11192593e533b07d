import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useAccount } from '@/src/context/AccountContext';
import { getErrorCode } from '@/src/lib/appError';
import { isLocked, type Draft } from '@/src/lib/drafts/draft';
import { unqueueDraft } from '@/src/lib/drafts/draftEdits';
import type { DraftStatus } from '@/src/lib/drafts/draftStatus';
import { describeErrorCode } from '@/src/lib/errorMessages';
import { NO_CHARGE_LABELS } from '@/src/lib/investigations/labels';
import { openDraftForm } from '@/src/lib/navigation';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { ErrorNotice } from '../ErrorNotice';
import { Notice } from '../Notice';
import { TextButton } from '../TextButton';
import { UploadProgress } from './UploadProgress';

interface Props {
  draft: Draft;
  status: DraftStatus;
}

export function DraftStatusCard({ draft, status }: Props): ReactElement {
  const { draftStore } = useAccount();
  const unqueue = useMutation({ mutationFn: () => draftStore.updateDraft(draft.id, unqueueDraft) });

  function openForm(): void {
    openDraftForm(draft.id, 'edit');
  }

  switch (status.kind) {
    case 'uploading':
      return <UploadProgress photoCount={draft.photos.length} />;
    case 'draft':
      return (
        <EmptyState
          icon="document-text-outline"
          title={status.summary}
          message="This draft is on this phone only, until you submit it."
        >
          <Button label="Edit and submit" onPress={openForm} />
        </EmptyState>
      );
    case 'refused':
      return (
        <EmptyState
          icon="alert-circle-outline"
          color="error"
          title="This was not sent"
          message={`${status.summary} ${NO_CHARGE_LABELS[draft.mode]}, and your draft is saved.`}
        >
          <Button label="Edit and submit" onPress={openForm} />
        </EmptyState>
      );
    case 'queued':
      return (
        <EmptyState
          icon="time-outline"
          color="warning"
          title={status.summary}
          message="It will be sent by itself while Handlens is open. Until then it is on this phone only."
        >
          {unqueue.error && <ErrorNotice errorCode={getErrorCode(unqueue.error)} />}
          {isLocked(draft) ? (
            <Notice tone="info" message={describeErrorCode('draft_locked')} />
          ) : (
            <>
              <Button label="Edit draft" variant="secondary" onPress={openForm} />
              <TextButton label="Remove from queue" onPress={unqueue.mutate} />
            </>
          )}
        </EmptyState>
      );
  }
}
