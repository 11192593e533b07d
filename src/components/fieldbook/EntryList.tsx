import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { memo, useLayoutEffect, useRef, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useBottomInset } from '@/src/hooks/useBottomInset';
import { useLocalDate } from '@/src/lib/challenges/localDate';
import { getDayHeading } from '@/src/lib/fieldbook/days';
import type { FieldbookEntry } from '@/src/lib/fieldbook/entries';
import { formatCaptureClock, formatShortCaptureTime } from '@/src/lib/investigations/captureTime';
import { spacing } from '@/src/theme';
import { AppText } from '../ui/AppText';
import { PullToRefresh } from '../ui/PullToRefresh';
import { EntryRow } from './EntryRow';

/** FlashList's default would keep a new first entry out of view, above the anchored row. */
const NO_SCROLL_ANCHORING = { disabled: true };

interface Props {
  entries: FieldbookEntry[];
  /** True when `entries` are in order of relevance instead of grouped by day. */
  isRanked: boolean;
  onRefresh: () => Promise<void>;
  ref: Ref<FlashListRef<FieldbookEntry>>;
  /** Shown above the entries, and scrolled with them. */
  children: ReactNode;
}

interface ItemProps {
  entry: FieldbookEntry;
  heading: string | null;
  timeLabel: string;
}

/**
 * A layout event can arrive after its cell has moved or unmounted. FlashList's handler then looks up
 * an index that it no longer has and throws "not enough layouts", so only the current one is called.
 */
function ListCell({ onLayout, ...viewProps }: ViewProps): ReactElement {
  const handlerRef = useRef(onLayout);
  useLayoutEffect(() => {
    handlerRef.current = onLayout;
    return () => {
      handlerRef.current = undefined;
    };
  }, [onLayout]);
  return (
    <View {...viewProps} testID="list-cell" onLayout={(event) => handlerRef.current?.(event)} />
  );
}

const ListItem = memo(function ListItem({ entry, heading, timeLabel }: ItemProps): ReactElement {
  return (
    <View style={styles.item}>
      {heading !== null && (
        <AppText role="heading" variant="overline" color="textMuted" style={styles.heading}>
          {heading}
        </AppText>
      )}
      <EntryRow entry={entry} timeLabel={timeLabel} />
    </View>
  );
});

export function EntryList({ entries, isRanked, onRefresh, ref, children }: Props): ReactElement {
  const paddingBottom = useBottomInset() + spacing.xs;
  const today = useLocalDate();
  return (
    <FlashList
      ref={ref}
      testID="entry-list"
      data={entries}
      keyExtractor={({ id }) => id}
      getItemType={({ kind }) => kind}
      renderItem={({ item, index }) =>
        isRanked ? (
          <ListItem
            entry={item}
            heading={index === 0 ? `${entries.length} found` : null}
            timeLabel={formatShortCaptureTime(item)}
          />
        ) : (
          <ListItem
            entry={item}
            heading={getDayHeading(item, entries[index - 1], today)}
            timeLabel={formatCaptureClock(item)}
          />
        )
      }
      CellRendererComponent={ListCell}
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
  heading: { paddingTop: spacing.xs },
});
