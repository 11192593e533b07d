import { useRef, useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { FollowUp, Investigation } from '@/src/lib/api/generated/types.gen';
import { getErrorCode } from '@/src/lib/appError';
import {
  canSendFollowUp,
  countRemainingFollowUps,
  FOLLOW_UP_LIMIT,
} from '@/src/lib/investigations/followUps';
import { useRecordActions } from '@/src/lib/queries/recordActions';
import { useIsOnline } from '@/src/lib/queryClient';
import { colors, getTint, radius, spacing } from '@/src/theme';
import { useModelRequest } from '../profile/useConsentGate';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { ErrorNotice } from '../ui/ErrorNotice';
import { Section } from '../ui/Section';
import { FollowUpFailure } from './FollowUpFailure';

interface Props {
  record: Investigation;
  /** Called when a pending question is laid out, and again with its answer or failure. */
  onScrollRequest: (view: View) => void;
}

function Exchange({
  record,
  followUp,
  onScrollRequest,
}: Props & { followUp: FollowUp }): ReactElement {
  const { question, answer, status, failureCode } = followUp;
  const isOnline = useIsOnline();
  const retry = useModelRequest(useRecordActions(record.id).askFollowUp);
  const viewRef = useRef<View>(null);
  const [seenStatus, setSeenStatus] = useState(status === 'pending' ? null : followUp.status);
  const canRetry = isOnline && canSendFollowUp(record) && !retry.isPending;

  function handleLayout(): void {
    if (status === seenStatus || !viewRef.current) return;
    setSeenStatus(status);
    onScrollRequest(viewRef.current);
  }

  return (
    // The key forces a layout event, also for an answer that is as high as the spinner.
    <View key={status} ref={viewRef} onLayout={handleLayout} style={styles.exchange}>
      <View style={styles.question}>
        <AppText selectable>{question}</AppText>
      </View>
      {answer !== null && (
        <Card style={styles.answer}>
          <AppText color="textSecondary" selectable>
            {answer}
          </AppText>
        </Card>
      )}
      {status === 'pending' && (
        <Card style={styles.answer}>
          <ActivityIndicator color={colors.accent} />
          <AppText color="textMuted">Weighing your question…</AppText>
        </Card>
      )}
      {failureCode !== null && (
        <FollowUpFailure
          failureCode={failureCode}
          isRetryOutcomeUnknown={retry.isOutcomeUnknown}
          onRetry={canRetry ? () => retry.sendRequest(question) : undefined}
        />
      )}
      {retry.error && <ErrorNotice errorCode={getErrorCode(retry.error)} />}
      {retry.consentSheet}
    </View>
  );
}

export function FollowUpsSection({ record, onScrollRequest }: Props): ReactElement | null {
  // ReassessButton shows a reassessment until it is answered.
  const followUps = record.followUps.filter(
    ({ kind, status }) => kind !== 'reassessment' || status === 'answered',
  );
  if (followUps.length === 0) return null;
  return (
    <Section
      title="Follow-ups"
      icon="chatbubble-outline"
      color="interpretation"
      caption={`${countRemainingFollowUps(record)} of ${FOLLOW_UP_LIMIT} left`}
    >
      {followUps.map((followUp) => (
        <Exchange
          key={followUp.id}
          record={record}
          followUp={followUp}
          onScrollRequest={onScrollRequest}
        />
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  exchange: { gap: spacing.md },
  question: {
    maxWidth: '86%',
    alignSelf: 'flex-end',
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    borderRadius: radius.md,
    backgroundColor: getTint('accent'),
  },
  answer: { maxWidth: '94%', alignSelf: 'flex-start', flexDirection: 'row' },
});
