import { router } from 'expo-router';
import type { ReactElement } from 'react';
import type { FieldbookEntry } from '@/src/lib/fieldbook/entries';
import { formatRelativeDate } from '@/src/lib/formatting';
import { EntryRow, EntryRowSkeleton } from '../fieldbook/EntryRow';
import { QueueCostNotice } from '../fieldbook/QueueCostNotice';
import { ServerNotice } from '../fieldbook/ServerNotice';
import { Section } from '../ui/Section';

const RECENT_COUNT = 3;

interface Props {
  /** Newest first. Skeletons are shown while it is empty. */
  entries: FieldbookEntry[];
}

export function RecentInvestigations({ entries }: Props): ReactElement {
  return (
    <Section
      title="Recent"
      action={{ label: 'See all', onPress: () => router.navigate('/fieldbook') }}
    >
      <ServerNotice />
      <QueueCostNotice mode="quick" />
      <QueueCostNotice mode="deep" />
      {entries.length === 0 &&
        Array.from({ length: RECENT_COUNT }, (_, index) => <EntryRowSkeleton key={index} />)}
      {entries.slice(0, RECENT_COUNT).map((entry) => (
        <EntryRow key={entry.id} entry={entry} timeLabel={formatRelativeDate(entry.capturedAt)} />
      ))}
    </Section>
  );
}
