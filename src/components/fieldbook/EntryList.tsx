import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { memo, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { useBottomInset } from '@/src/hooks/useBottomInset';
import { useLocalDate } from '@/src/lib/challenges/localDate';
import { getDayHeading } from '@/src/lib/fieldbook/dayGroups';
import type { FieldbookEntry } from '@/src/lib/fieldbook/entries';
import { formatTime } from '@/src/lib/formatting';
import { spacing } from '@/src/theme';
import { AppText } from '../ui/AppText';
import { PullToRefresh } from '../ui/PullToRefresh';
import { EntryRow } from './EntryRow';

/** FlashList's default would keep a new first entry out of view, above the anchored row. */
const NO_SCROLL_ANCHORING = { disabled: true };

interface Props {
  /** Newest first by capture time. */
  entries: FieldbookEntry[];
  onRefresh: () => Promise<void>;
  ref: Ref<FlashListRef<FieldbookEntry>>;
  /** Shown above the entries, and scrolled with them. */
  children: ReactNode;
}

interface ItemProps {
  entry: FieldbookEntry;
  dayHeading: string | null;
}

const ListItem = memo(function ListItem({ entry, dayHeading }: ItemProps): ReactElement {
  return (
    <View style={styles.item}>
      {dayHeading !== null && (
        <AppText role="heading" variant="overline" color="textMuted" style={styles.dayHeading}>
          {dayHeading}
        </AppText>
      )}
      <EntryRow entry={entry} timeLabel={formatTime(entry.capturedAt)} />
    </View>
  );
});

export function EntryList({ entries, onRefresh, ref, children }: Props): ReactElement {
  const paddingBottom = useBottomInset() + spacing.xs;
  const today = useLocalDate();
  return (
    <FlashList
      ref={ref}
      testID="entry-list"
      data={entries}
      keyExtractor={({ id }) => id}
      getItemType={({ kind }) => kind}
      renderItem={({ item, index }) => (
        <ListItem entry={item} dayHeading={getDayHeading(item, entries[index - 1], today)} />
      )}
      ListHeaderComponent={<View style={styles.item}>{children}</View>}
      refreshControl={<PullToRefresh onRefresh={onRefresh} />}
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingBottom }}
    />
  );
}

const styles = StyleSheet.create({
  item: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  dayHeading: { paddingTop: spacing.xs },
});
