import { useRef, useState, type ReactElement } from 'react';
import { useIsOnline } from '@/src/hooks/useIsOnline';
import { useRecordActions } from '@/src/hooks/useRecordActions';
import { useResultFeedback } from '@/src/hooks/useResultFeedback';
import type { Investigation } from '@/src/lib/api/generated/types.gen';
import { createRecordEntry } from '@/src/lib/fieldbook/entries';
import { formatDateTime } from '@/src/lib/formatting';
import { IconButton } from '../IconButton';
import { Notice } from '../Notice';
import { DeepAnalysisOffer } from './DeepAnalysisOffer';
import { DetailLayout, type DetailLayoutHandle } from './DetailLayout';
import { EntryTitle } from './EntryTitle';
import { FollowUpComposer } from './FollowUpComposer';
import { FollowUpsSection } from './FollowUpsSection';
import { MapContextSection } from './MapContextSection';
import { NotesSection } from './NotesSection';
import { ReadOnlyNotice } from './ReadOnlyNotice';
import { RecordOverlays, type RecordOverlay } from './RecordOverlays';
import { ResultSections } from './ResultSections';
import { RunFailure } from './RunFailure';
import { RunProgress } from './RunProgress';
import { ShareButton } from './ShareButton';
import { StatusLine } from './StatusLine';

interface Props {
  record: Investigation;
}

export function RecordDetail({ record }: Props): ReactElement {
  const { result, failureCode } = record;
  const entry = createRecordEntry(record);
  const isOnline = useIsOnline();
  const { deleteMapContext } = useRecordActions(record);
  const layoutRef = useRef<DetailLayoutHandle>(null);
  const [overlay, setOverlay] = useState<RecordOverlay>(null);
  const acceptsFollowUps = result !== null && record.mode === 'deep';
  useResultFeedback(record);

  return (
    <>
      <DetailLayout
        entry={entry}
        ref={layoutRef}
        headerActions={
          <>
            {result && <ShareButton record={record} result={result} />}
            <IconButton
              icon="ellipsis-horizontal"
              label="More actions"
              onPress={() => setOverlay('menu')}
            />
          </>
        }
        heading={
          <>
            <EntryTitle entry={entry} canRename={isOnline} onRename={() => setOverlay('rename')} />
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
        {record.hazardNotices.map(({ hazard, title, message }) => (
          <Notice key={hazard} tone="warning" title={title} message={message} />
        ))}
        <ReadOnlyNotice />
        {record.status === 'processing' && <RunProgress record={record} />}
        {failureCode !== null && <RunFailure record={record} failureCode={failureCode} />}
        {result && <ResultSections record={record} result={result} />}
        <MapContextSection
          attachments={record.mapContexts}
          canRemove={isOnline}
          onRemove={deleteMapContext}
        />
        {record.status !== 'processing' && <NotesSection record={record} />}
        {acceptsFollowUps && (
          <FollowUpsSection
            record={record}
            onScrollRequest={(view) => layoutRef.current?.scrollToView(view)}
          />
        )}
        {result && record.mode === 'quick' && <DeepAnalysisOffer record={record} />}
      </DetailLayout>
      <RecordOverlays record={record} overlay={overlay} onChange={setOverlay} />
    </>
  );
}
