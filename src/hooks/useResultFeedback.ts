import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import type { Investigation } from '@/src/lib/api/generated/types.gen';
import { playHaptic } from '@/src/lib/haptics';

/** Signals a result that arrives while its screen is open. */
export function useResultFeedback({ status }: Investigation): void {
  const [initialStatus] = useState(status);
  const hasJustCompleted = status === 'complete' && initialStatus !== 'complete';

  useEffect(() => {
    if (!hasJustCompleted) return;
    playHaptic('success');
    AccessibilityInfo.announceForAccessibility('Your result is ready.');
  }, [hasJustCompleted]);
}
