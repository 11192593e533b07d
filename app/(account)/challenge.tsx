import type { ReactElement } from 'react';
import { ChallengeSkeleton } from '@/src/components/learn/ChallengeSkeleton';
import { DailyChallenge } from '@/src/components/learn/DailyChallenge';
import { QueryFallback } from '@/src/components/learn/QueryFallback';
import { useTodayChallenge } from '@/src/lib/queries/challenges';
import { usePinnedChallenge } from '@/src/hooks/usePinnedChallenge';
import { DAILY_CHALLENGE_TITLE } from '@/src/lib/challenges/labels';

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
