import { useState, type ReactElement } from 'react';
import { ChallengeSkeleton } from '@/src/components/learn/ChallengeSkeleton';
import { DailyChallenge } from '@/src/components/learn/DailyChallenge';
import { QueryFallback } from '@/src/components/learn/QueryFallback';
import { useTodayChallenge } from '@/src/lib/queries/challenges';
import type { TodayChallenge } from '@/src/lib/api/generated/types.gen';
import { DAILY_CHALLENGE_TITLE } from '@/src/lib/challenges/labels';

/** Follows updates to the first challenge that loads, and ignores its replacement at midnight. */
function usePinnedChallenge(latestChallenge: TodayChallenge | null): TodayChallenge | null {
  const [pinnedChallenge, setPinnedChallenge] = useState(latestChallenge);
  const isUpdate = !pinnedChallenge || latestChallenge?.id === pinnedChallenge.id;
  if (isUpdate && latestChallenge !== pinnedChallenge) setPinnedChallenge(latestChallenge);
  return pinnedChallenge;
}

export default function ChallengeScreen(): ReactElement {
  const query = useTodayChallenge();
  const challenge = usePinnedChallenge(query.data ?? null);

  if (challenge) return <DailyChallenge challenge={challenge} />;
  return (
    <QueryFallback
      title={DAILY_CHALLENGE_TITLE}
      emptyTitle="No challenge today"
      query={query}
      skeleton={<ChallengeSkeleton />}
    />
  );
}
