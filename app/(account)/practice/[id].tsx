import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ChallengeSkeleton } from '@/src/components/learn/ChallengeSkeleton';
import { PracticeChallenge } from '@/src/components/learn/PracticeChallenge';
import { QueryFallback } from '@/src/components/learn/QueryFallback';
import { usePracticeChallenges } from '@/src/lib/queries/challenges';

export default function PracticeScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = usePracticeChallenges();
  const allChallenges = query.data ?? [];
  const challenge = allChallenges.find((candidate) => candidate.id === id);

  if (challenge)
    return <PracticeChallenge key={id} challenge={challenge} allChallenges={allChallenges} />;
  return (
    <QueryFallback
      title="Practice"
      emptyTitle="This question is no longer available"
      query={query}
      skeleton={<ChallengeSkeleton />}
    />
  );
}
