import type { ReactElement } from 'react';
import type { AppErrorCode } from '@/src/lib/appError';
import { describeErrorCode } from '@/src/lib/errorMessages';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface Props {
  title: string;
  errorCode: AppErrorCode;
  onRetry: () => void;
}

export function LoadFailure({ title, errorCode, onRetry }: Props): ReactElement {
  const isOffline = errorCode === 'unreachable';
  return (
    <EmptyState
      icon={isOffline ? 'cloud-offline-outline' : 'alert-circle-outline'}
      color={isOffline ? 'textMuted' : 'error'}
      title={title}
      message={describeErrorCode(errorCode)}
    >
      <Button label="Retry" icon="refresh" variant="secondary" onPress={onRetry} />
    </EmptyState>
  );
}
