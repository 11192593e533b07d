import type { ReactElement } from 'react';
import { EmptyState } from '@/src/components/ui/EmptyState';
import { AllowanceCards } from '@/src/components/home/AllowanceCards';
import { HomeHeader } from '@/src/components/home/HomeHeader';
import { RecentInvestigations } from '@/src/components/home/RecentInvestigations';
import { HomeChallenge } from '@/src/components/learn/HomeChallenge';
import { LoadFailure } from '@/src/components/ui/LoadFailure';
import { NewInvestigationButton } from '@/src/components/ui/NewInvestigationButton';
import { PullToRefresh } from '@/src/components/ui/PullToRefresh';
import { Screen } from '@/src/components/ui/Screen';
import { ScreenContent } from '@/src/components/ui/ScreenContent';
import { useAccount } from '@/src/context/AccountContext';
import { useFieldbookEntries } from '@/src/hooks/useFieldbookEntries';
import { TODAY_QUERY_KEY } from '@/src/lib/challenges/challengeCache';
import { refreshAccount } from '@/src/lib/session/backgroundTasks';

export default function HomeScreen(): ReactElement {
  const account = useAccount();
  const { entries, isSyncing, syncErrorCode } = useFieldbookEntries('createdAt');
  const hasNoEntries = entries.length === 0 && !isSyncing;

  function refreshHome(): Promise<unknown> {
    return Promise.all([
      refreshAccount(account),
      account.queryClient.invalidateQueries({ queryKey: TODAY_QUERY_KEY }),
    ]);
  }

  return (
    <Screen>
      <HomeHeader />
      <ScreenContent refreshControl={<PullToRefresh onRefresh={refreshHome} />}>
        <AllowanceCards />
        {hasNoEntries && syncErrorCode === null ? (
          <EmptyState
            title="No investigations yet — start one"
            message="Photograph a rock, an outcrop or a core. Put a coin or a ruler beside it for scale."
          >
            <NewInvestigationButton />
          </EmptyState>
        ) : (
          <NewInvestigationButton />
        )}
        <HomeChallenge size={hasNoEntries ? 'regular' : 'compact'} />
        {hasNoEntries && syncErrorCode !== null && (
          <LoadFailure
            title="Your Fieldbook didn’t load"
            errorCode={syncErrorCode}
            onRetry={() => refreshAccount(account)}
          />
        )}
        {!hasNoEntries && <RecentInvestigations entries={entries} />}
      </ScreenContent>
    </Screen>
  );
}
