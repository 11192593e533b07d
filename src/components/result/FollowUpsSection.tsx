import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import type { View } from 'react-native';
import { useRecordActions } from '@/src/lib/queries/recordActions';
import type { Investigation } from '@/src/lib/api/generated/types.gen';
import { getErrorCode } from '@/src/lib/appError';
import {
  countRemainingFollowUps,
  FOLLOW_UP_LIMIT,
  hasPendingFollowUp,
} from '@/src/lib/investigations/followUps';
import { useIsOnline } from '@/src/lib/queryClient';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { ErrorNotice } from '../ui/ErrorNotice';
import { Section } from '../ui/Section';
import { FollowUpExchange } from './FollowUpExchange';

interface Props {
  record: Investigation;
  onScrollRequest: (view: View) => void;
}

export function FollowUpsSection({ record, onScrollRequest }: Props): ReactElement {
  const retry = useMutation({ mutationFn: useRecordActions(record.id).askFollowUp });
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
      {record.followUps.map((followUp) => (
        <FollowUpExchange
          key={followUp.id}
          followUp={followUp}
          onRetry={canRetry ? () => retry.mutate(followUp.question) : undefined}
          onScrollRequest={onScrollRequest}
        />
      ))}
      {retry.error && <ErrorNotice errorCode={getErrorCode(retry.error)} />}
    </Section>
  );
}
