import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useServices } from '@/src/context/ServicesContext';
import type { AppErrorCode } from '@/src/lib/appError';
import { ERRORS, type RecoveryAction } from '@/src/lib/errorMessages';
import { Notice, type NoticeAction } from './Notice';

interface Props {
  errorCode: AppErrorCode;
  title?: string;
  /** Offered when repeating can help. Omit it when the control that failed is still in view. */
  onRetry?: () => void;
}

/** Shows an error's text with its recovery action. */
export function ErrorNotice({ errorCode, title, onRetry }: Props): ReactElement {
  const { message, action } = ERRORS[errorCode];
  const actions: Record<RecoveryAction, NoticeAction | undefined> = {
    retry: onRetry && { label: 'Retry', onPress: onRetry },
    settings: { label: 'Open Settings', onPress: useServices().openSettings },
    store: { label: 'Go to Store', onPress: () => router.navigate('/store') },
    consent: { label: 'Privacy and AI', onPress: () => router.navigate('/privacy') },
    none: undefined,
  };
  return <Notice tone="error" title={title} message={message} action={actions[action]} />;
}
