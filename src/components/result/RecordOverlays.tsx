import { useState, type ReactElement } from 'react';
import { useIsOnline } from '@/src/hooks/useIsOnline';
import { useRecordActions } from '@/src/hooks/useRecordActions';
import type { Investigation } from '@/src/lib/api/generated/types.gen';
import { zReportReason, zTitle } from '@/src/lib/api/generated/zod.gen';
import { navigateBack } from '@/src/lib/navigation';
import { Button } from '../Button';
import { ConfirmDialog } from '../ConfirmDialog';
import { ListCard } from '../ListCard';
import { ListRow } from '../ListRow';
import { Notice } from '../Notice';
import { Sheet } from '../Sheet';
import { TextEntryDialog } from '../TextEntryDialog';
import { ReadOnlyNotice } from './ReadOnlyNotice';

export type RecordOverlay = 'menu' | 'rename' | 'report' | 'delete' | null;

interface Props {
  record: Investigation;
  overlay: RecordOverlay;
  onChange: (overlay: RecordOverlay) => void;
}

/** The record's menu, and the dialogs that it opens. */
export function RecordOverlays({ record, overlay, onChange }: Props): ReactElement {
  const { updateRecord, reportOutput, deleteRecord } = useRecordActions(record);
  const isOnline = useIsOnline();
  const [isReportSent, setIsReportSent] = useState(false);

  function closeOverlay(): void {
    onChange(null);
  }

  return (
    <>
      {overlay === 'menu' && (
        <Sheet title={record.title} onClose={closeOverlay}>
          <ReadOnlyNotice />
          <ListCard>
            <ListRow
              icon="create-outline"
              label="Rename"
              isDisabled={!isOnline}
              onPress={() => onChange('rename')}
            />
            {record.result && (
              <ListRow
                icon="flag-outline"
                label="Report this answer"
                isDisabled={!isOnline}
                onPress={() => onChange('report')}
              />
            )}
            <ListRow
              icon="trash-outline"
              label="Delete investigation"
              isDestructive
              isDisabled={!isOnline}
              onPress={() => onChange('delete')}
            />
          </ListCard>
        </Sheet>
      )}
      {overlay === 'rename' && (
        <TextEntryDialog
          title="Rename"
          label="Title"
          schema={zTitle}
          initialText={record.title}
          onSave={(title) => updateRecord({ title })}
          onClose={closeOverlay}
        />
      )}
      {overlay === 'report' && (
        <TextEntryDialog
          isMultiline
          title="Report this answer"
          message="The Handlens team can then read this investigation and its follow-ups."
          label="What is wrong or offensive?"
          saveLabel="Send report"
          schema={zReportReason}
          onSave={(reason) => reportOutput(reason).then(() => setIsReportSent(true))}
          onClose={closeOverlay}
        />
      )}
      {overlay === 'delete' && (
        <ConfirmDialog
          title="Delete this investigation?"
          message="Its photos, result and notes will be erased. This can’t be undone."
          confirmLabel="Delete"
          onConfirm={() => deleteRecord(navigateBack)}
          onClose={closeOverlay}
        />
      )}
      {isReportSent && (
        <Sheet title="Report sent" onClose={() => setIsReportSent(false)}>
          <Notice tone="success" message="Thank you. Reports help us find bad answers." />
          <Button label="Done" variant="secondary" onPress={() => setIsReportSent(false)} />
        </Sheet>
      )}
    </>
  );
}
