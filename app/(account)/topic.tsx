import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { QueryFallback } from '@/src/components/learn/QueryFallback';
import { QuestionListSkeleton, QuestionRow } from '@/src/components/learn/QuestionRow';
import { TopicProgress } from '@/src/components/learn/TopicProgress';
import { ListCard } from '@/src/components/ui/ListCard';
import { RefreshNotice } from '@/src/components/ui/RefreshNotice';
import { Screen } from '@/src/components/ui/Screen';
import { ScreenContent } from '@/src/components/ui/ScreenContent';
import { ScreenHeader } from '@/src/components/ui/ScreenHeader';
import { useRefreshOnFocus } from '@/src/hooks/useRefreshOnFocus';
import { PRACTICE_QUERY_KEY, usePracticeChallenges } from '@/src/lib/queries/challenges';
import { filterByTopic } from '@/src/lib/challenges/practice';

export default function TopicScreen(): ReactElement {
  const { name } = useLocalSearchParams<{ name: string }>();
  const query = usePracticeChallenges();
  const refresh = useRefreshOnFocus(PRACTICE_QUERY_KEY);
  const challenges = filterByTopic(query.data ?? [], name);

  if (challenges.length === 0) {
    return (
      <QueryFallback
        title="Practice"
        emptyTitle="No questions in this topic"
        query={query}
        skeleton={<QuestionListSkeleton />}
      />
    );
  }
  return (
    <Screen>
      <ScreenHeader title={name} />
      <ScreenContent>
        <RefreshNotice {...refresh} />
        <TopicProgress challenges={challenges} />
        <ListCard>
          {challenges.map((challenge) => (
            <QuestionRow key={challenge.id} challenge={challenge} />
          ))}
        </ListCard>
      </ScreenContent>
    </Screen>
  );
}
