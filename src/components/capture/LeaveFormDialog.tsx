import type { ReactElement } from 'react';
import type { AppErrorCode } from '@/src/lib/appError';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { ErrorNotice } from '../ui/ErrorNotice';
import { Notice } from '../ui/Notice';

interface Props {
  saveErrorCode: AppErrorCode | null;
  isImporting: boolean;
  onKeepDraft: () => void;
  onDiscard: () => void;
  onClose: () => void;
}

export function LeaveFormDialog({
  saveErrorCode,
  isImporting,
  onKeepDraft,
  onDiscard,
  onClose,
}: Props): ReactElement {
  return (
    <Dialog
      title="Keep this as a draft?"
      message="A draft stays on this phone until you submit it."
      onClose={onClose}
    >
      {saveErrorCode !== null && <ErrorNotice errorCode={saveErrorCode} />}
      {isImporting && (
        <Notice
          tone="warning"
          message="A photo is still being added. It is left out if you go now."
        />
      )}
      <Button label="Keep draft" onPress={onKeepDraft} />
      <Button label="Discard" variant="destructive" onPress={onDiscard} />
      <Button label="Continue editing" variant="secondary" onPress={onClose} />
    </Dialog>
  );
}
