import type { ReactElement } from 'react';
import { Button } from '../Button';
import { Dialog } from '../Dialog';
import { ErrorNotice } from '../ErrorNotice';

interface Props {
  saveErrorCode: string | null;
  onKeepDraft: () => void;
  onDiscard: () => void;
  onClose: () => void;
}

export function LeaveFormDialog({
  saveErrorCode,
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
      <Button label="Keep draft" onPress={onKeepDraft} />
      <Button label="Discard" variant="destructive" onPress={onDiscard} />
      <Button label="Continue editing" variant="secondary" onPress={onClose} />
    </Dialog>
  );
}
