import { useRef, useState, type ReactElement } from 'react';
import { useRecordActions } from '@/src/lib/queries/recordActions';
import { useResultFeedback } from '@/src/hooks/useResultFeedback';
import type { RecordEntry } from '@/src/lib/fieldbook/entries';
import { formatDateTime } from '@/src/lib/formatting';
import { useIsOnline } from '@/src/lib/queryClient';
import { ServerNotice } from '../fieldbook/ServerNotice';
import { IconButton } from '../ui/IconButton';
import { Notice } from '../ui/Notice';
import { DeepAnalysisOffer } from '../capture/DeepAnalysisOffer';
import { DetailLayout, type DetailLayoutHandle } from './DetailLayout';
import type { EntryOverlay } from './EntryOverlays';
import { EntryTitle } from './EntryTitle';
import { FollowUpComposer } from './FollowUpComposer';
import { FollowUpsSection } from './FollowUpsSection';
import { MapContextSection } from '../explore/MapContextSection';
import { NotesSection } from './NotesSection';
import { ObservationDialog, type EditedObservation } from './ObservationDialog';
import { ReadOnlyNotice } from './ReadOnlyNotice';
import { ResultSections } from './ResultSections';
import { RunFailure } from './RunFailure';
import { RunProgress } from './RunProgress';
import { ShareButton } from './ShareButton';
import { StatusLine } from './StatusLine';

interface Props {
  entry: RecordEntry;
  onOpenOverlay: (overlay: EntryOverlay) => void;
}

export function RecordDetail({ entry, onOpenOverlay }: Props): ReactElement {
  const { record } = entry;
  const { result, failureCode } = record;
  const isOnline = useIsOnline();
  const { deleteMapContext } = useRecordActions(record.id);
  const layoutRef = useRef<DetailLayoutHandle>(null);
  const [editedObservation, setEditedObservation] = useState<EditedObservation | null>(null);
  const acceptsFollowUps = result !== null && record.mode === 'deep';
  useResultFeedback(record);

  return (
    <DetailLayout
      entry={entry}
      ref={layoutRef}
      headerActions={
        <>
          <ShareButton record={record} />
          <IconButton
            icon="ellipsis-horizontal"
            label="More actions"
            onPress={() => onOpenOverlay('menu')}
          />
        </>
      }
      heading={
        <>
          <EntryTitle entry={entry} canRename={isOnline} onRename={() => onOpenOverlay('rename')} />
          {result && (
            <>
              <StatusLine
                icon="checkmark-circle"
                color="success"
                text={`Saved to Fieldbook · ${formatDateTime(record.capturedAt)}`}
              />
              <StatusLine
                icon="sparkles-outline"
                color="textMuted"
                text={`AI model: ${result.modelName}`}
              />
            </>
          )}
        </>
      }
      footer={acceptsFollowUps && <FollowUpComposer record={record} />}
    >
      {record.hazardNotices.map(({ title, message }) => (
        <Notice key={title} tone="warning" title={title} message={message} />
      ))}
      <ReadOnlyNotice />
      <ServerNotice />
      {record.status === 'processing' && <RunProgress record={record} />}
      {failureCode !== null && <RunFailure record={record} failureCode={failureCode} />}
      {result && (
        <ResultSections record={record} result={result} onEditObservation={setEditedObservation} />
      )}
      <MapContextSection
        attachments={record.mapContexts}
        canRemove={isOnline}
        onRemove={deleteMapContext}
      />
      {record.status !== 'processing' && (
        <NotesSection record={record} onEditObservation={setEditedObservation} />
      )}
      {acceptsFollowUps && (
        <FollowUpsSection
          record={record}
          onScrollRequest={(view) => layoutRef.current?.scrollToView(view)}
        />
      )}
      {result && record.mode === 'quick' && <DeepAnalysisOffer record={record} />}
      {editedObservation && (
        <ObservationDialog
          record={record}
          observation={editedObservation}
          onClose={() => setEditedObservation(null)}
        />
      )}
    </DetailLayout>
  );
}
