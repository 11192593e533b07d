import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { Fragment, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useIsOnline } from '@/src/hooks/useIsOnline';
import { useRecordActions } from '@/src/hooks/useRecordActions';
import type { Investigation } from '@/src/lib/api/generated/types.gen';
import { getErrorCode } from '@/src/lib/appError';
import { FAILURE_TEXTS } from '@/src/lib/investigations/failures';
import {
  countRemainingFollowUps,
  FOLLOW_UP_LIMIT,
  hasPendingFollowUp,
} from '@/src/lib/investigations/followUps';
import { colors, getTint, radius, spacing } from '@/src/theme';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { ErrorNotice } from '../ErrorNotice';
import { Notice } from '../Notice';
import { Section } from '../Section';

interface Props {
  record: Investigation;
}

export function FollowUpsSection({ record }: Props): ReactElement {
  const retry = useMutation({ mutationFn: useRecordActions(record).askFollowUp });
  const isOnline = useIsOnline();
  const remainingCount = countRemainingFollowUps(record);
  const canRetry =
    isOnline && remainingCount > 0 && !hasPendingFollowUp(record) && !retry.isPending;

  return (
    <Section
      title="Follow-ups"
      icon="chatbubble-outline"
      color="interpretation"
      caption={`${remainingCount} of ${FOLLOW_UP_LIMIT} left`}
    >
      {record.followUps.length === 0 && (
        <Card>
          <AppText color="textSecondary">
            Ask about this result, or say what a test showed. Follow-ups are free.
          </AppText>
        </Card>
      )}
      {record.followUps.map(({ id, question, answer, status, failureCode }) => (
        <Fragment key={id}>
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
              action={
                canRetry
                  ? { label: 'Retry', onPress: () => retry.mutate({ id: randomUUID(), question }) }
                  : undefined
              }
            />
          )}
        </Fragment>
      ))}
      {retry.error && <ErrorNotice errorCode={getErrorCode(retry.error)} />}
    </Section>
  );
}

const styles = StyleSheet.create({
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
