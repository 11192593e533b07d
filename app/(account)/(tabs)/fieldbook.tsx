import type { FlashListRef } from '@shopify/flash-list';
import { usePathname } from 'expo-router';
import { useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ExportSheet } from '@/src/components/export/ExportSheet';
import { EntryList } from '@/src/components/fieldbook/EntryList';
import { FieldbookNotices } from '@/src/components/fieldbook/FieldbookNotices';
import { FieldbookPlaceholder } from '@/src/components/fieldbook/FieldbookPlaceholder';
import { FilterBar } from '@/src/components/fieldbook/FilterBar';
import { SearchField } from '@/src/components/fieldbook/SearchField';
import { ServerNotice } from '@/src/components/fieldbook/ServerNotice';
import { Badge } from '@/src/components/ui/Badge';
import { Button } from '@/src/components/ui/Button';
import { EmptyState } from '@/src/components/ui/EmptyState';
import { Screen } from '@/src/components/ui/Screen';
import { TabHeader } from '@/src/components/ui/TabHeader';
import { useAccount } from '@/src/context/AccountContext';
import {
  FIELDBOOK_QUERY_KEY,
  useFieldbookEntries,
  useSyncStatus,
} from '@/src/lib/queries/fieldbook';
import { useRefreshOnFocus } from '@/src/hooks/useRefreshOnFocus';
import type { FieldbookEntry } from '@/src/lib/fieldbook/entries';
import {
  buildSearchIndex,
  EMPTY_FILTER,
  searchEntries,
  type FieldbookFilter,
} from '@/src/lib/fieldbook/search';
import { useIsOnline } from '@/src/lib/queryClient';
import { refreshAccount } from '@/src/lib/session/account';

export default function FieldbookScreen(): ReactElement {
  const account = useAccount();
  const isOnline = useIsOnline();
  const entries = useFieldbookEntries('capturedAt');
  const { isSyncing, syncErrorCode, isIncomplete } = useSyncStatus();
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const [isExportOpen, setIsExportOpen] = useState(false);
  const searchIndex = useMemo(() => buildSearchIndex(entries), [entries]);
  const matches = useMemo(() => searchEntries(searchIndex, filter), [searchIndex, filter]);
  const listRef = useRef<FlashListRef<FieldbookEntry>>(null);
  const hasEntries = entries.length > 0;
  const hasControls = hasEntries || isSyncing;
  useRefreshOnFocus(FIELDBOOK_QUERY_KEY);

  // Home's "See all" must open the whole list.
  const isHomeOpen = usePathname() === '/';
  if (isHomeOpen && filter !== EMPTY_FILTER) setFilter(EMPTY_FILTER);

  function changeFilter(newFilter: FieldbookFilter): void {
    listRef.current?.scrollToTop({ animated: false });
    setFilter(newFilter);
  }

  return (
    <Screen>
      <TabHeader title="Fieldbook">
        {hasEntries && (
          <Button
            label="Export"
            accessibilityLabel="Export the Fieldbook"
            icon="share-outline"
            variant="secondary"
            isCompact
            isDisabled={matches.length === 0}
            onPress={() => setIsExportOpen(true)}
            style={styles.exportButton}
          />
        )}
      </TabHeader>
      {hasControls && (
        <SearchField
          query={filter.query}
          onChange={(query) => changeFilter({ ...filter, query })}
        />
      )}
      <EntryList
        ref={listRef}
        entries={matches}
        isRanked={filter.query.trim() !== ''}
        onRefresh={() => refreshAccount(account)}
      >
        {hasControls && <FilterBar filter={filter} onChange={changeFilter} />}
        {!isOnline && (
          <View style={styles.offlineBadge}>
            <Badge label="Offline · this phone’s copy" icon="cloud-offline-outline" />
          </View>
        )}
        {hasEntries && matches.length === 0 && (
          <EmptyState
            icon="search"
            color="textMuted"
            title="No matches"
            message="Try fewer words or another filter. Search looks in names, titles, notes, #tags, findings and map units."
          >
            <Button
              label="Show everything"
              variant="secondary"
              onPress={() => changeFilter(EMPTY_FILTER)}
            />
          </EmptyState>
        )}
        {hasEntries && <ServerNotice />}
        <FieldbookNotices />
        {!hasEntries && (
          <FieldbookPlaceholder
            isSyncing={isSyncing}
            syncErrorCode={syncErrorCode}
            onRetry={() => refreshAccount(account)}
          />
        )}
      </EntryList>
      {isExportOpen && (
        <ExportSheet
          entries={matches}
          isIncomplete={isIncomplete}
          onClose={() => setIsExportOpen(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  exportButton: { marginVertical: -2 },
  offlineBadge: { alignSelf: 'flex-start' },
});
