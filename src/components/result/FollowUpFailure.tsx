import type { ReactElement } from 'react';
import type { FailureCode } from '@/src/lib/api/generated/types.gen';
import { FAILURE_TEXTS } from '@/src/lib/investigations/failures';
import { Notice } from '../ui/Notice';
import { useIsKnownUncharged } from './RunFailure';

interface Props {
  failureCode: FailureCode;
  isRetryOutcomeUnknown: boolean;
  /** Absent while a retry is not possible, or has its own button. */
  onRetry?: () => void;
}

/** Why a question or a reassessment got no answer. */
export function FollowUpFailure({
  failureCode,
  isRetryOutcomeUnknown,
  onRetry,
}: Props): ReactElement {
  const { title } = FAILURE_TEXTS[failureCode];
  const isUncharged = useIsKnownUncharged(isRetryOutcomeUnknown);
  return (
    <Notice
      tone="error"
      message={isUncharged ? `${title}. This did not use a follow-up.` : `${title}.`}
      action={onRetry && { label: 'Retry', onPress: onRetry }}
    />
  );
}
