import type { ReactElement } from 'react';
import type { Investigation } from '@/src/lib/api/generated/types.gen';
import { getErrorCode } from '@/src/lib/appError';
import { canSendFollowUp, countRemainingFollowUps } from '@/src/lib/investigations/followUps';
import { useRecordActions } from '@/src/lib/queries/recordActions';
import { useIsOnline } from '@/src/lib/queryClient';
import { useModelRequest } from '../profile/useConsentGate';
import { Button } from '../ui/Button';
import { ErrorNotice } from '../ui/ErrorNotice';
import { FollowUpFailure } from './FollowUpFailure';

interface Props {
  record: Investigation;
  variant: 'primary' | 'secondary';
}

/** Starts a reassessment, and shows its progress or failure. */
export function ReassessButton({ record, variant }: Props): ReactElement {
  const isOnline = useIsOnline();
  const { sendRequest, isPending, error, isOutcomeUnknown, consentSheet } = useModelRequest(
    useRecordActions(record.id).requestReassessment,
  );
  const lastAttempt = record.followUps.findLast(({ kind }) => kind === 'reassessment');
  const isRunning = isPending || lastAttempt?.status === 'pending';
  const costLabel = countRemainingFollowUps(record) > 0 ? '1 follow-up' : 'no follow-ups left';
  return (
    <>
      {lastAttempt?.failureCode && (
        <FollowUpFailure
          failureCode={lastAttempt.failureCode}
          isRetryOutcomeUnknown={isOutcomeUnknown}
        />
      )}
      {error && !isRunning && <ErrorNotice errorCode={getErrorCode(error)} />}
      <Button
        variant={variant}
        icon="refresh"
        label={isRunning ? 'Reassessing…' : `Reassess · ${costLabel}`}
        haptic="medium"
        isBusy={isRunning}
        isDisabled={!isOnline || !canSendFollowUp(record)}
        onPress={sendRequest}
      />
      {consentSheet}
    </>
  );
}
