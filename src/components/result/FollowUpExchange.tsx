import { useRef, useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { FollowUp } from '@/src/lib/api/generated/types.gen';
import { FAILURE_TEXTS } from '@/src/lib/investigations/failures';
import { colors, getTint, radius, spacing } from '@/src/theme';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Notice } from '../ui/Notice';

interface Props {
  followUp: FollowUp;
  /** Absent while a retry is not possible. */
  onRetry?: () => void;
  /** Called when a pending follow-up is laid out, and again with its answer or failure. */
  onScrollRequest: (view: View) => void;
}

export function FollowUpExchange({ followUp, onRetry, onScrollRequest }: Props): ReactElement {
  const { question, answer, status, failureCode } = followUp;
  const viewRef = useRef<View>(null);
  const [seenStatus, setSeenStatus] = useState(status === 'pending' ? null : followUp.status);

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
        <Notice
          tone="error"
          message={`${FAILURE_TEXTS[failureCode].title}. This did not use a follow-up.`}
          action={onRetry && { label: 'Retry', onPress: onRetry }}
        />
      )}
    </View>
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
