import type { ReactElement } from 'react';
import { PracticeSection } from '@/src/components/learn/PracticeSection';
import { TodaySection } from '@/src/components/learn/TodaySection';
import { LoadFailure } from '@/src/components/ui/LoadFailure';
import { Notice } from '@/src/components/ui/Notice';
import { PullToRefresh } from '@/src/components/ui/PullToRefresh';
import { RefreshNotice } from '@/src/components/ui/RefreshNotice';
import { Screen } from '@/src/components/ui/Screen';
import { ScreenContent } from '@/src/components/ui/ScreenContent';
import { TabHeader } from '@/src/components/ui/TabHeader';
import { useRefreshOnFocus } from '@/src/hooks/useRefreshOnFocus';
import {
  PRACTICE_QUERY_KEY,
  TODAY_QUERY_KEY,
  usePracticeChallenges,
  useTodayChallenge,
} from '@/src/lib/queries/challenges';
import { getErrorCode } from '@/src/lib/appError';
import { OFFLINE_MESSAGE } from '@/src/lib/challenges/labels';
import { useIsOnline } from '@/src/lib/queryClient';

export default function LearnScreen(): ReactElement {
  const isOnline = useIsOnline();
  const todayQuery = useTodayChallenge();
  const practiceQuery = usePracticeChallenges();
  const { hasFailed, refresh } = useRefreshOnFocus(TODAY_QUERY_KEY, PRACTICE_QUERY_KEY);

  return (
    <Screen>
      <TabHeader title="Learn" />
      <ScreenContent refreshControl={<PullToRefresh onRefresh={refresh} />}>
        {todayQuery.isLoadingError && practiceQuery.isLoadingError ? (
          <LoadFailure
            title={isOnline ? 'Challenges didn’t load' : 'Challenges need a connection'}
            errorCode={getErrorCode(todayQuery.error)}
            onRetry={refresh}
          />
        ) : (
          <>
            {!isOnline && <Notice tone="offline" message={OFFLINE_MESSAGE} />}
            <RefreshNotice hasFailed={hasFailed} refresh={refresh} />
            <TodaySection query={todayQuery} />
            <PracticeSection query={practiceQuery} />
          </>
        )}
      </ScreenContent>
    </Screen>
  );
}
