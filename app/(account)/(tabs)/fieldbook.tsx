import type { FlashListRef } from '@shopify/flash-list';
import { useRef, useState, type ReactElement } from 'react';
import { Badge } from '@/src/components/ui/Badge';
import { EntryList } from '@/src/components/fieldbook/EntryList';
import { FieldbookPlaceholder } from '@/src/components/fieldbook/FieldbookPlaceholder';
import { FilterBar } from '@/src/components/fieldbook/FilterBar';
import { NoMatches } from '@/src/components/fieldbook/NoMatches';
import { QueueCostNotice } from '@/src/components/fieldbook/QueueCostNotice';
import { SearchField } from '@/src/components/fieldbook/SearchField';
import { ServerNotice } from '@/src/components/fieldbook/ServerNotice';
import { StorageNotices } from '@/src/components/fieldbook/StorageNotices';
import { Screen } from '@/src/components/ui/Screen';
import { TabHeader } from '@/src/components/ui/TabHeader';
import { useAccount } from '@/src/context/AccountContext';
import {
  FIELDBOOK_QUERY_KEY,
  useFieldbookEntries,
  useSyncStatus,
} from '@/src/lib/queries/fieldbook';
import { useFieldbookSearch } from '@/src/hooks/useFieldbookSearch';
import { useRefreshOnFocus } from '@/src/hooks/useRefreshOnFocus';
import type { FieldbookEntry } from '@/src/lib/fieldbook/entries';
import { EMPTY_FILTER, type FieldbookFilter } from '@/src/lib/fieldbook/search';
import { useIsOnline } from '@/src/lib/queryClient';
import { refreshAccount } from '@/src/lib/session/account';

export default function FieldbookScreen(): ReactElement {
  const account = useAccount();
  const isOnline = useIsOnline();
  const entries = useFieldbookEntries('capturedAt');
  const { isSyncing, syncErrorCode } = useSyncStatus();
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const matches = useFieldbookSearch(entries, filter);
  const listRef = useRef<FlashListRef<FieldbookEntry>>(null);
  const hasEntries = entries.length > 0;
  const hasControls = hasEntries || isSyncing;
  useRefreshOnFocus(FIELDBOOK_QUERY_KEY);

  function changeFilter(newFilter: FieldbookFilter): void {
    listRef.current?.scrollToTop({ animated: false });
    setFilter(newFilter);
  }

  return (
    <Screen>
      <TabHeader title="Fieldbook">
        {!isOnline && <Badge label="Offline · read-only" icon="cloud-offline-outline" />}
      </TabHeader>
      {hasControls && (
        <SearchField
          query={filter.query}
          onChange={(query) => changeFilter({ ...filter, query })}
        />
      )}
      <EntryList ref={listRef} entries={matches} onRefresh={() => refreshAccount(account)}>
        {hasControls && <FilterBar filter={filter} onChange={changeFilter} />}
        {hasEntries && matches.length === 0 && (
          <NoMatches onClear={() => changeFilter(EMPTY_FILTER)} />
        )}
        {hasEntries && <ServerNotice />}
        <QueueCostNotice mode="quick" />
        <QueueCostNotice mode="deep" />
        <StorageNotices />
        {!hasEntries && (
          <FieldbookPlaceholder
            isSyncing={isSyncing}
            syncErrorCode={syncErrorCode}
            onRetry={() => refreshAccount(account)}
          />
        )}
      </EntryList>
    </Screen>
  );
}
