import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useRecordActions } from '@/src/lib/queries/recordActions';
import type { FailureCode, Investigation } from '@/src/lib/api/generated/types.gen';
import { getErrorCode } from '@/src/lib/appError';
import { FAILURE_TEXTS } from '@/src/lib/investigations/failures';
import { NO_CHARGE_LABELS } from '@/src/lib/investigations/labels';
import { useIsOnline } from '@/src/lib/queryClient';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { ErrorNotice } from '../ui/ErrorNotice';

interface Props {
  record: Investigation;
  failureCode: FailureCode;
}

export function RunFailure({ record, failureCode }: Props): ReactElement {
  const { startRun } = useRecordActions(record.id);
  const { mutate, isPending, error } = useMutation({
    mutationFn: () => startRun({ imageIds: record.analyzedImageIds }),
  });
  const isOnline = useIsOnline();
  const { title, advice } = FAILURE_TEXTS[failureCode];
  // Advice to take a new photo would send the user back toward the hazard.
  const isAdviceUnsafe = failureCode === 'unusable_evidence' && record.hazardNotices.length > 0;
  const outcome = `${NO_CHARGE_LABELS[record.mode]}, and everything you added is saved.`;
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
        onPress={mutate}
      />
      {failureCode === 'unusable_evidence' && !isAdviceUnsafe && (
        <Button
          label="Take a new photo"
          icon="camera-outline"
          variant="secondary"
          onPress={() => router.navigate('/capture')}
        />
      )}
    </EmptyState>
  );
}
