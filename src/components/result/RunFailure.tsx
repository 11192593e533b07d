import { router } from 'expo-router';
import type { ReactElement } from 'react';
import type { FailureCode, Investigation } from '@/src/lib/api/generated/types.gen';
import { getErrorCode } from '@/src/lib/appError';
import { FAILURE_TEXTS } from '@/src/lib/investigations/failures';
import { NO_CHARGE_LABELS } from '@/src/lib/investigations/labels';
import { useSyncStatus } from '@/src/lib/queries/fieldbook';
import { useRecordActions } from '@/src/lib/queries/recordActions';
import { useIsOnline } from '@/src/lib/queryClient';
import { useModelRequest } from '../profile/useConsentGate';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { ErrorNotice } from '../ui/ErrorNotice';

/** False while a retry may have been accepted without the phone having seen its outcome. */
export function useIsKnownUncharged(isRetryOutcomeUnknown: boolean): boolean {
  return useSyncStatus().syncErrorCode === null && !isRetryOutcomeUnknown;
}

interface Props {
  record: Investigation;
  failureCode: FailureCode;
}

export function RunFailure({ record, failureCode }: Props): ReactElement {
  const { startRun } = useRecordActions(record.id);
  const { sendRequest, isPending, error, isOutcomeUnknown, consentSheet } = useModelRequest(() =>
    startRun({ imageIds: record.analyzedImageIds }),
  );
  const isUncharged = useIsKnownUncharged(isOutcomeUnknown);
  const isOnline = useIsOnline();
  const { title, advice } = FAILURE_TEXTS[failureCode];
  // Advice to take a new photo would send the user back toward the hazard.
  const isAdviceUnsafe = failureCode === 'unusable_evidence' && record.hazardNotices.length > 0;
  const outcome = isUncharged
    ? `${NO_CHARGE_LABELS[record.mode]}, and everything you added is saved.`
    : 'Everything you added is saved.';
  return (
    <EmptyState
      icon={failureCode === 'timeout' ? 'hourglass-outline' : 'alert-circle-outline'}
      color="error"
      title={title}
      message={isAdviceUnsafe ? outcome : `${outcome} ${advice}`}
    >
      {error && <ErrorNotice errorCode={getErrorCode(error)} />}
      <Button
        label="Retry"
        icon="refresh"
        haptic="medium"
        isDisabled={!isOnline}
        isBusy={isPending}
        onPress={sendRequest}
      />
      {failureCode === 'unusable_evidence' && !isAdviceUnsafe && (
        <Button
          label="Take a new photo"
          icon="camera-outline"
          variant="secondary"
          onPress={() => router.navigate('/capture')}
        />
      )}
      {consentSheet}
    </EmptyState>
  );
}
