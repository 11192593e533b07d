import type { ReactElement } from 'react';
import { useIsOnline } from '@/src/lib/queryClient';
import { Notice } from '../ui/Notice';

interface Props {
  hasTests?: boolean;
}

export function ReadOnlyNotice({ hasTests }: Props): ReactElement | null {
  if (useIsOnline()) return null;
  return (
    <Notice
      tone="offline"
      message={
        hasTests
          ? 'You’re offline. You can record tests, but other edits need a connection.'
          : 'You’re offline. Edits need a connection.'
      }
    />
  );
}
