import { useState, type ReactElement } from 'react';
import { ChallengeSkeleton } from '@/src/components/learn/ChallengeSkeleton';
import { DailyChallenge } from '@/src/components/learn/DailyChallenge';
import { QueryFallback } from '@/src/components/learn/QueryFallback';
import { useTodayChallenge } from '@/src/hooks/useChallengeQueries';
import { DAILY_CHALLENGE_TITLE } from '@/src/lib/challenges/labels';

export default function ChallengeScreen(): ReactElement {
  const query = useTodayChallenge();
  const latest = query.data;
  // The query changes challenge at midnight. This screen follows only the one that it opened with.
  const [challenge, setChallenge] = useState(latest);
  if (latest !== challenge && (!challenge || latest?.id === challenge.id)) setChallenge(latest);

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
