import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { FieldbookEntry } from '@/src/lib/fieldbook/entries';
import { spacing } from '@/src/theme';
import { Section } from '../ui/Section';
import { EntryCard, EntryCardSkeleton } from './EntryCard';

const RECENT_COUNT = 3;

interface Props {
  /** Newest first. A skeleton is shown while it is empty. */
  entries: FieldbookEntry[];
}

export function RecentInvestigations({ entries }: Props): ReactElement {
  const [latestEntry, ...earlierEntries] = entries.slice(0, RECENT_COUNT);
  return (
    <Section
      title="Recent"
      action={{ label: 'See all', onPress: () => router.navigate('/fieldbook') }}
    >
      {latestEntry ? (
        <EntryCard key={latestEntry.id} entry={latestEntry} size="large" />
      ) : (
        <EntryCardSkeleton />
      )}
      {earlierEntries.length > 0 && (
        <View style={styles.row}>
          {earlierEntries.map((entry) => (
            <EntryCard key={entry.id} entry={entry} size="small" />
          ))}
        </View>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
});
