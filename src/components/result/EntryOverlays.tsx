import { useState, type ReactElement } from 'react';
import { useEntryActions } from '@/src/hooks/useEntryActions';
import { useRecordActions } from '@/src/lib/queries/recordActions';
import { zReportReason, zTitle } from '@/src/lib/api/generated/zod.gen';
import type { FieldbookEntry } from '@/src/lib/fieldbook/entries';
import { navigateBack } from '@/src/lib/navigation';
import { Button } from '../ui/Button';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { ListCard } from '../ui/ListCard';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { Sheet } from '../ui/Sheet';
import { TextEntryDialog } from '../ui/TextEntryDialog';
import { ReadOnlyNotice } from './ReadOnlyNotice';

const DELETION_TEXTS = {
  draft: {
    label: 'Delete draft',
    title: 'Delete this draft?',
    message:
      'Its photos and note are on this phone only, and will be erased. This can’t be undone.',
  },
  record: {
    label: 'Delete investigation',
    title: 'Delete this investigation?',
    message: 'Its photos, result and notes will be erased. This can’t be undone.',
  },
};

export type EntryOverlay = 'menu' | 'rename' | 'report' | 'delete';

interface Props {
  entry: FieldbookEntry;
  overlay: EntryOverlay | null;
  onChange: (overlay: EntryOverlay | null) => void;
}

/** The entry's menu and its dialogs. They stay mounted when a draft becomes a record. */
export function EntryOverlays({ entry, overlay, onChange }: Props): ReactElement {
  const { canEdit, renameEntry, deleteEntry } = useEntryActions(entry);
  const { reportOutput } = useRecordActions(entry.id);
  const [isReportSent, setIsReportSent] = useState(false);
  const deletionTexts = DELETION_TEXTS[entry.kind];

  function closeOverlay(): void {
    onChange(null);
  }

  return (
    <>
      {overlay === 'menu' && (
        <Sheet title={entry.title} onClose={closeOverlay}>
          {entry.kind === 'record' && <ReadOnlyNotice />}
          <ListCard>
            <ListRow
              icon="create-outline"
              label="Rename"
              isDisabled={!canEdit}
              onPress={() => onChange('rename')}
            />
            {entry.kind === 'record' && entry.record.result && (
              <ListRow
                icon="flag-outline"
                label="Report this answer"
                isDisabled={!canEdit}
                onPress={() => onChange('report')}
              />
            )}
            <ListRow
              icon="trash-outline"
              label={deletionTexts.label}
              isDestructive
              isDisabled={!canEdit}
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
          initialText={entry.title}
          onSave={renameEntry}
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
          title={deletionTexts.title}
          message={deletionTexts.message}
          confirmLabel="Delete"
          onConfirm={() => deleteEntry(navigateBack)}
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
