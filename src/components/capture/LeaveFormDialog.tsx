import type { ReactElement } from 'react';
import { isQueued, type Draft } from '@/src/lib/drafts/draft';
import { keepDraft } from '@/src/lib/drafts/draftTransitions';
import { describeQueuedRequest } from '@/src/lib/drafts/draftStatus';
import { useProfile } from '@/src/lib/queries/profile';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { Notice } from '../ui/Notice';

interface Props {
  draft: Draft;
  /** Undefined for a new draft. */
  storedDraft: Draft | undefined;
  isImporting: boolean;
  onKeep: () => void;
  onDiscard: () => void;
  onClose: () => void;
}

function describeOutcome(
  draft: Draft,
  storedDraft: Draft | undefined,
  hasAiConsent: boolean,
): string {
  if (!storedDraft || !isQueued(storedDraft)) {
    return 'A draft waits on this phone until you save or submit it.';
  }
  const request = describeQueuedRequest(storedDraft, hasAiConsent);
  return isQueued(keepDraft(draft, storedDraft))
    ? `Either way it stays queued. ${request}`
    : `With these changes it leaves the queue, and waits as a draft. Without them it stays queued. ${request}`;
}

export function LeaveFormDialog({
  draft,
  storedDraft,
  isImporting,
  onKeep,
  onDiscard,
  onClose,
}: Props): ReactElement {
  const { hasAiConsent } = useProfile();
  return (
    <Dialog
      title={storedDraft ? 'Keep your changes?' : 'Keep this as a draft?'}
      message={describeOutcome(draft, storedDraft, hasAiConsent)}
      onClose={onClose}
    >
      {isImporting && (
        <Notice
          tone="warning"
          message="A photo is still being added. It is left out if you go now."
        />
      )}
      <Button label={storedDraft ? 'Keep changes' : 'Keep draft'} onPress={onKeep} />
      <Button
        label={storedDraft ? 'Discard changes' : 'Discard'}
        variant="destructive"
        onPress={onDiscard}
      />
      <Button label="Continue editing" variant="secondary" onPress={onClose} />
    </Dialog>
  );
}
