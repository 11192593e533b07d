import type { ReactElement } from 'react';
import { PracticeSection } from '@/src/components/learn/PracticeSection';
import { TodaySection } from '@/src/components/learn/TodaySection';
import { LoadFailure } from '@/src/components/ui/LoadFailure';
import { Notice } from '@/src/components/ui/Notice';
import { PullToRefresh } from '@/src/components/ui/PullToRefresh';
import { Screen } from '@/src/components/ui/Screen';
import { ScreenContent } from '@/src/components/ui/ScreenContent';
import { TabHeader } from '@/src/components/ui/TabHeader';
import { usePracticeChallenges, useTodayChallenge } from '@/src/hooks/useChallengeQueries';
import { useIsOnline } from '@/src/hooks/useIsOnline';
import { getErrorCode } from '@/src/lib/appError';
import { OFFLINE_MESSAGE } from '@/src/lib/challenges/labels';

export default function LearnScreen(): ReactElement {
  const isOnline = useIsOnline();
  const todayQuery = useTodayChallenge();
  const practiceQuery = usePracticeChallenges();

  function refetchChallenges(): Promise<unknown> {
    return Promise.all([todayQuery.refetch(), practiceQuery.refetch()]);
  }

  return (
    <Screen>
      <TabHeader title="Learn" />
      <ScreenContent refreshControl={<PullToRefresh onRefresh={refetchChallenges} />}>
        {todayQuery.isLoadingError && practiceQuery.isLoadingError ? (
          <LoadFailure
            title={isOnline ? 'Challenges didn’t load' : 'Challenges need a connection'}
            errorCode={getErrorCode(todayQuery.error)}
            onRetry={refetchChallenges}
          />
        ) : (
          <>
            {!isOnline && <Notice tone="offline" message={OFFLINE_MESSAGE} />}
            <TodaySection query={todayQuery} />
            <PracticeSection query={practiceQuery} />
          </>
        )}
      </ScreenContent>
    </Screen>
  );
}
