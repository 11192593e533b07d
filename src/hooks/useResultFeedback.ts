import { useEffect, useState } from 'react';
import type { Investigation } from '@/src/lib/api/generated/types.gen';
import { playHaptic } from '@/src/lib/haptics';
import { useAnnouncement } from './useAnnouncement';

/** Signals a result that arrives while its screen is open. */
export function useResultFeedback({ status }: Investigation): void {
  const [initialStatus] = useState(status);
  const hasJustCompleted = status === 'complete' && initialStatus !== 'complete';

  useEffect(() => {
    if (hasJustCompleted) playHaptic('success');
  }, [hasJustCompleted]);
  useAnnouncement(hasJustCompleted ? 'Your result is ready.' : undefined);
}
