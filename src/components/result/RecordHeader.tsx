import { useState, type ReactElement } from 'react';
import type { Investigation } from '@/src/lib/api/generated/types.gen';
import { zReportReason, zTitle } from '@/src/lib/api/generated/zod.gen';
import { formatShortCaptureTime } from '@/src/lib/investigations/captureTime';
import { EVIDENCE_LABELS, SHORT_MODE_LABELS } from '@/src/lib/investigations/labels';
import type { RecordSummary } from '@/src/lib/investigations/summary';
import { getHeadline, isGeneratedTitle } from '@/src/lib/investigations/titles';
import { navigateBack } from '@/src/lib/navigation';
import { useRecordActions } from '@/src/lib/queries/recordActions';
import { useIsOnline } from '@/src/lib/queryClient';
import { ShareSheet } from '../export/ShareSheet';
import { Button } from '../ui/Button';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { DetailHeader } from '../ui/DetailHeader';
import { IconButton } from '../ui/IconButton';
import { ListCard } from '../ui/ListCard';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { Sheet } from '../ui/Sheet';
import { TextEntryDialog } from '../ui/TextEntryDialog';
import { ReadOnlyNotice } from './ReadOnlyNotice';

type HeaderOverlay = 'share' | 'menu' | 'rename' | 'report' | 'reportSent' | 'delete';

interface Props {
  record: Investigation;
  summary: RecordSummary | null;
}

/** Omits the evidence type and time when `title` is generated from them. */
function formatSubtitle(record: Investigation, title: string): string {
  const modeLabel = record.status === 'draft' ? 'Saved' : SHORT_MODE_LABELS[record.mode];
  if (isGeneratedTitle(title)) return modeLabel;
  // No-break spaces move the time to the second line as a whole.
  const time = formatShortCaptureTime(record).replaceAll(' ', '\u00A0');
  return `${EVIDENCE_LABELS[record.evidenceType]} · ${modeLabel} · ${time}`;
}

/** The record's title, with the share sheet, the menu and the menu's dialogs. */
export function RecordHeader({ record, summary }: Props): ReactElement {
  const { updateText, reportOutput, deleteRecord } = useRecordActions(record.id);
  const isOnline = useIsOnline();
  const [overlay, setOverlay] = useState<HeaderOverlay | null>(null);
  const { title } = getHeadline(record.title, summary);

  /** Leaves open an overlay that has replaced the current one. */
  function closeOverlay(): void {
    setOverlay((latest) => (latest === overlay ? null : latest));
  }

  return (
    <>
      <DetailHeader
        title={title}
        subtitle={formatSubtitle(record, title)}
        onRename={isOnline ? () => setOverlay('rename') : undefined}
      >
        <IconButton icon="share-outline" label="Share" onPress={() => setOverlay('share')} />
        <IconButton
          icon="ellipsis-horizontal"
          label="More actions"
          onPress={() => setOverlay('menu')}
        />
      </DetailHeader>
      {overlay === 'share' && <ShareSheet record={record} onClose={closeOverlay} />}
      {overlay === 'menu' && (
        <Sheet title={title} onClose={closeOverlay}>
          <ReadOnlyNotice />
          <ListCard>
            <ListRow
              icon="create-outline"
              label="Rename"
              isDisabled={!isOnline}
              onPress={() => setOverlay('rename')}
            />
            {record.result && (
              <ListRow
                icon="flag-outline"
                label="Report this answer"
                isDisabled={!isOnline}
                onPress={() => setOverlay('report')}
              />
            )}
            <ListRow
              icon="trash-outline"
              label="Delete investigation"
              isDestructive
              isDisabled={!isOnline}
              onPress={() => setOverlay('delete')}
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
          onSave={(text, expectedText) => updateText('title', text, expectedText)}
          onClose={closeOverlay}
        />
      )}
      {overlay === 'report' && (
        <TextEntryDialog
          isMultiline
          title="Report this answer"
          message="The Handlens team can then read this investigation and its follow-ups. The report keeps the AI model’s text until you delete your account, even if you delete the investigation."
          label="What is wrong or offensive?"
          saveLabel="Send report"
          schema={zReportReason}
          onSave={(reason) => reportOutput(reason).then(() => setOverlay('reportSent'))}
          onClose={closeOverlay}
        />
      )}
      {overlay === 'reportSent' && (
        <Sheet title="Report sent" onClose={closeOverlay}>
          <Notice tone="success" message="Thank you. Reports help us find bad answers." />
          <Button label="Done" variant="secondary" onPress={closeOverlay} />
        </Sheet>
      )}
      {overlay === 'delete' && (
        <ConfirmDialog
          title="Delete this investigation?"
          message="Its photos, result and notes will be erased. This can’t be undone. If you reported its answer, the report keeps the AI model’s text until you delete your account."
          confirmLabel="Delete"
          onConfirm={() => deleteRecord(navigateBack)}
          onClose={closeOverlay}
        />
      )}
    </>
  );
}
