import type { ReactElement } from 'react';
import { useIsOnline } from '@/src/lib/queryClient';
import { Notice } from '../ui/Notice';

export function ReadOnlyNotice(): ReactElement | null {
  if (useIsOnline()) return null;
  return (
    <Notice
      tone="offline"
      message="You’re offline. You can read this and record tests. Other edits need a connection."
    />
  );
}
