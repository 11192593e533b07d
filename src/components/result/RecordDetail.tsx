import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Investigation } from '@/src/lib/api/generated/types.gen';
import { layOutMarks, listImages, listMarkedObservations } from '@/src/lib/investigations/marks';
import { summarizeRecord } from '@/src/lib/investigations/summary';
import { useRecordActions } from '@/src/lib/queries/recordActions';
import { useIsOnline } from '@/src/lib/queryClient';
import { spacing } from '@/src/theme';
import { DeepAnalysisOffer } from '../capture/DeepAnalysisOffer';
import { SavedRecordCard } from '../capture/SavedRecordCard';
import { MapContextSection } from '../explore/MapContextSection';
import { ServerNotice } from '../fieldbook/ServerNotice';
import { AppText } from '../ui/AppText';
import { Disclaimer } from '../ui/Disclaimer';
import { Notice } from '../ui/Notice';
import { PhotoPager } from '../ui/PhotoPager';
import { StageProgress } from '../ui/StageProgress';
import { CandidateSections, PendingInterpretation } from './CandidateSections';
import { ComparisonSection } from './ComparisonSection';
import { DeterminationSection } from './DeterminationSection';
import { FollowUpComposer } from './FollowUpComposer';
import { FollowUpsSection } from './FollowUpsSection';
import { LimitationsSection } from './LimitationsSection';
import { Mark } from './Mark';
import { NextAction } from './NextAction';
import { NotesSection } from './NotesSection';
import { ObservationsSection } from './ObservationsSection';
import { PreviousResultsSection, PriorFindingsSection } from './HistorySections';
import { ReadOnlyNotice } from './ReadOnlyNotice';
import { RecordHeader } from './RecordHeader';
import { RecordLayout, type RecordLayoutHandle } from './RecordLayout';
import { RecordOverlay, type Overlay } from './RecordOverlay';
import { RunFailure } from './RunFailure';
import { Summary, useAnswerFeedback } from './Summary';
import { VerificationSection } from './VerificationSection';

interface Props {
  record: Investigation;
}

export function RecordDetail({ record }: Props): ReactElement {
  const { result, status, failureCode } = record;
  const isOnline = useIsOnline();
  const { deleteMapContext } = useRecordActions(record.id);
  const layoutRef = useRef<RecordLayoutHandle>(null);
  const [overlay, setOverlay] = useState<Overlay | null>(null);
  const summary = summarizeRecord(record);
  const images = listImages(record);
  const observations = listMarkedObservations(record);
  const isRunning = status === 'processing';
  const isDeep = record.mode === 'deep';
  const acceptsFollowUps = result !== null && isDeep;

  useAnswerFeedback(summary);
  useEffect(() => layoutRef.current?.scrollToTop(), [result?.id]);

  function openObservation(number: number): void {
    setOverlay({ kind: 'observation', number });
  }

  function openPhoto(photoIndex: number): void {
    setOverlay({ kind: 'photo', number: photoIndex + 1 });
  }

  return (
    <RecordLayout
      ref={layoutRef}
      header={<RecordHeader record={record} summary={summary} />}
      top={
        <>
          <PhotoPager
            photos={images}
            onOpen={openPhoto}
            renderOverlay={(image, frame) =>
              layOutMarks(observations, image, frame).map((mark) => (
                <Mark key={mark.number} mark={mark} onOpen={openObservation} />
              ))
            }
          />
          <View style={styles.overview}>
            {record.hazardNotices.map(({ title, message }) => (
              <Notice key={title} tone="hazard" title={title} message={message} />
            ))}
            {summary && (
              <Summary summary={summary} findings={record.findings}>
                <NextAction
                  record={record}
                  summary={summary}
                  onOpen={setOverlay}
                  onShowTests={() => layoutRef.current?.scrollToStage('verification')}
                />
              </Summary>
            )}
            <ReadOnlyNotice hasTests={result !== null} />
            <ServerNotice />
            {isRunning && <StageProgress currentStageIndex={observations.length > 0 ? 1 : 0} />}
            {failureCode !== null && <RunFailure record={record} failureCode={failureCode} />}
            {status === 'draft' && <SavedRecordCard record={record} />}
          </View>
        </>
      }
      hasStageBar={result !== null}
      observationStage={
        (result || isRunning) && (
          <ObservationsSection
            observations={observations}
            isCondensed={isDeep}
            onOpen={openObservation}
          />
        )
      }
      interpretationStage={
        result ? (
          <>
            <CandidateSections
              key={result.id}
              result={result}
              observations={observations}
              isCondensed={isDeep}
              onOpenObservation={openObservation}
            />
            <LimitationsSection limitations={result.limitations} isCondensed={isDeep} />
          </>
        ) : (
          isRunning && <PendingInterpretation hasStarted={observations.length > 0} />
        )
      }
      footer={acceptsFollowUps && <FollowUpComposer record={record} />}
    >
      {result && <VerificationSection record={record} result={result} onOpen={setOverlay} />}
      <PriorFindingsSection record={record} onOpen={setOverlay} />
      {!isRunning && (
        <DeterminationSection
          record={record}
          onEdit={() => setOverlay({ kind: 'determination' })}
        />
      )}
      {result && <ComparisonSection result={result} images={images} onOpen={openPhoto} />}
      <PreviousResultsSection record={record} />
      <MapContextSection
        attachments={record.mapContexts}
        canRemove={isOnline}
        onRemove={deleteMapContext}
      />
      {!isRunning && (
        <NotesSection record={record} onEditNote={(note) => setOverlay({ kind: 'note', note })} />
      )}
      {acceptsFollowUps && (
        <FollowUpsSection
          record={record}
          onScrollRequest={(view) => layoutRef.current?.scrollToView(view)}
        />
      )}
      {result && !isDeep && <DeepAnalysisOffer record={record} />}
      <View style={styles.footnotes}>
        <Disclaimer />
        {result && (
          <AppText variant="footnote" color="textMuted" isCentered>
            Saved to Fieldbook · AI model: {result.modelName}
          </AppText>
        )}
      </View>
      {overlay && <RecordOverlay record={record} overlay={overlay} onChange={setOverlay} />}
    </RecordLayout>
  );
}

const styles = StyleSheet.create({
  overview: {
    gap: spacing.md,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
    paddingHorizontal: spacing.lg,
  },
  footnotes: { gap: spacing.xs, paddingTop: spacing.sm },
});
