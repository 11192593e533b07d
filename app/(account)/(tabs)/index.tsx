import type { ReactElement } from 'react';
import { FieldbookNotices } from '@/src/components/fieldbook/FieldbookNotices';
import { ServerNotice } from '@/src/components/fieldbook/ServerNotice';
import { AllowancePills } from '@/src/components/home/AllowancePills';
import { HomeHeader } from '@/src/components/home/HomeHeader';
import { RecentInvestigations } from '@/src/components/home/RecentInvestigations';
import { HomeChallenge } from '@/src/components/learn/HomeChallenge';
import { EmptyState } from '@/src/components/ui/EmptyState';
import { LoadFailure } from '@/src/components/ui/LoadFailure';
import { NewInvestigationButton } from '@/src/components/ui/NewInvestigationButton';
import { PullToRefresh } from '@/src/components/ui/PullToRefresh';
import { Screen } from '@/src/components/ui/Screen';
import { ScreenContent } from '@/src/components/ui/ScreenContent';
import { useAccount } from '@/src/context/AccountContext';
import { useRefreshOnFocus } from '@/src/hooks/useRefreshOnFocus';
import { TODAY_QUERY_KEY } from '@/src/lib/queries/challenges';
import {
  FIELDBOOK_QUERY_KEY,
  useFieldbookEntries,
  useSyncStatus,
} from '@/src/lib/queries/fieldbook';
import { PROFILE_QUERY_KEY } from '@/src/lib/queries/profile';
import { refreshAccount } from '@/src/lib/session/account';

export default function HomeScreen(): ReactElement {
  const account = useAccount();
  const entries = useFieldbookEntries('createdAt');
  const { isSyncing, syncErrorCode } = useSyncStatus();
  const { refresh, hasFailed } = useRefreshOnFocus(
    PROFILE_QUERY_KEY,
    FIELDBOOK_QUERY_KEY,
    TODAY_QUERY_KEY,
  );
  const hasNoEntries = entries.length === 0 && !isSyncing;

  function refreshHome(): Promise<unknown> {
    return Promise.all([refreshAccount(account), refresh()]);
  }

  return (
    <Screen>
      <HomeHeader />
      <ScreenContent refreshControl={<PullToRefresh onRefresh={refreshHome} />}>
        <AllowancePills />
        {!hasNoEntries && <ServerNotice hasOtherFailure={hasFailed} />}
        <FieldbookNotices />
        {!hasNoEntries && <RecentInvestigations entries={entries} />}
        {hasNoEntries && syncErrorCode === null && (
          <EmptyState
            title="No investigations yet — start one"
            message="Photograph a rock, an outcrop or a core. Put a coin or a ruler beside it for scale."
          >
            <NewInvestigationButton />
          </EmptyState>
        )}
        {hasNoEntries && syncErrorCode !== null && (
          <LoadFailure
            title="Your Fieldbook didn’t load"
            errorCode={syncErrorCode}
            onRetry={() => refreshAccount(account)}
          />
        )}
        <HomeChallenge size={hasNoEntries ? 'regular' : 'compact'} />
      </ScreenContent>
    </Screen>
  );
}
