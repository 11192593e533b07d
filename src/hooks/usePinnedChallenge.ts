import { useState } from 'react';
import type { TodayChallenge } from '@/src/lib/api/generated/types.gen';

/** Follows updates to the first challenge that loads, and ignores its replacement at midnight. */
export function usePinnedChallenge(latestChallenge: TodayChallenge | null): TodayChallenge | null {
  const [pinnedChallenge, setPinnedChallenge] = useState(latestChallenge);
  const isUpdate = !pinnedChallenge || latestChallenge?.id === pinnedChallenge.id;
  if (isUpdate && latestChallenge !== pinnedChallenge) setPinnedChallenge(latestChallenge);
  return pinnedChallenge;
}
