import type { ReactElement } from 'react';
import { isLocked, type Draft } from '@/src/lib/drafts/draft';
import type { DraftStatus } from '@/src/lib/drafts/draftStatus';
import { describeErrorCode } from '@/src/lib/errorMessages';
import { openDraftForm } from '@/src/lib/navigation';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { QueueCostNotice } from '../fieldbook/QueueCostNotice';
import { ServerNotice } from '../fieldbook/ServerNotice';
import { DraftRejection } from './DraftRejection';
import { QueuedDraftActions } from './QueuedDraftActions';
import { UploadProgress } from './UploadProgress';

interface Props {
  draft: Draft;
  status: DraftStatus;
}

export function DraftStatusCard({ draft, status }: Props): ReactElement {
  if (draft.refusalCode) return <DraftRejection draft={draft} refusalCode={draft.refusalCode} />;
  if (status.kind === 'uploading') {
    return (
      <UploadProgress draft={draft}>
        {!isLocked(draft) && <QueuedDraftActions draft={draft} />}
      </UploadProgress>
    );
  }
  if (isLocked(draft)) {
    return (
      <>
        <ServerNotice />
        <EmptyState
          icon="time-outline"
          color="warning"
          title={status.summary}
          message={describeErrorCode('draft_locked')}
        />
      </>
    );
  }
  if (status.kind === 'queued') {
    return (
      <>
        <ServerNotice />
        <QueueCostNotice mode={draft.mode} />
        <EmptyState
          icon="time-outline"
          color="warning"
          title={status.summary}
          message="It will be sent by itself while Handlens is open. Until then it is on this phone only."
        >
          <QueuedDraftActions draft={draft} />
        </EmptyState>
      </>
    );
  }
  return (
    <EmptyState
      icon="document-text-outline"
      title={status.summary}
      message="This draft is on this phone only, until you submit it."
    >
      <Button label="Edit and submit" onPress={() => openDraftForm(draft.id, 'edit')} />
    </EmptyState>
  );
}
