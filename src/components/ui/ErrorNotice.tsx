import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useServices } from '@/src/context/ServicesContext';
import { describeErrorCode } from '@/src/lib/errorMessages';
import { Notice } from './Notice';

interface Props {
  errorCode: string;
  title?: string;
}

/** Explains an error code, with a link to where the user can resolve it. */
export function ErrorNotice({ errorCode, title }: Props): ReactElement {
  const settingsAction = { label: 'Open Settings', onPress: useServices().openSettings };
  const recoveryActions: Record<string, typeof settingsAction> = {
    camera_denied: settingsAction,
    location_denied: settingsAction,
    insufficient_credit: { label: 'Go to Store', onPress: () => router.navigate('/store') },
    consent_required: { label: 'Privacy and AI', onPress: () => router.navigate('/privacy') },
  };
  return (
    <Notice
      tone="error"
      title={title}
      message={describeErrorCode(errorCode)}
      action={recoveryActions[errorCode]}
    />
  );
}
