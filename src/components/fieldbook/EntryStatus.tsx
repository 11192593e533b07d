import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDraftStatus } from '@/src/hooks/useDraftStatus';
import type { Draft } from '@/src/lib/drafts/draft';
import type { FieldbookEntry, RecordEntry } from '@/src/lib/fieldbook/entries';
import { formatCount } from '@/src/lib/formatting';
import { NO_CHARGE_LABELS } from '@/src/lib/investigations/labels';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { ConfidenceMeter } from '../ui/ConfidenceMeter';
import { DraftBadge } from './DraftBadge';

interface Props {
  entry: FieldbookEntry;
}

function describeRecord({ record, headline, note }: RecordEntry): string {
  if (headline.subtitle !== null) return headline.subtitle;
  if (record.status === 'failed') return NO_CHARGE_LABELS[record.mode];
  if (record.status === 'processing') {
    return record.pendingObservations ? 'Weighing the evidence' : 'Looking closely';
  }
  return note?.trim().split('\n')[0] || 'Not analysed';
}

function DraftSummary({ draft }: { draft: Draft }): string {
  return useDraftStatus(draft).summary;
}

/** The line beneath an entry's headline: whose name it has, or else what is happening to it. */
export function EntrySubtitle({ entry }: Props): ReactElement {
  return (
    <AppText variant="caption" color="textSecondary" numberOfLines={2}>
      {entry.kind === 'draft' ? <DraftSummary draft={entry.draft} /> : describeRecord(entry)}
    </AppText>
  );
}

function DraftStatusBadge({ draft }: { draft: Draft }): ReactElement {
  return <DraftBadge kind={useDraftStatus(draft).kind} />;
}

export function EntryBadge({ entry }: Props): ReactElement {
  if (entry.kind === 'draft') return <DraftStatusBadge draft={entry.draft} />;
  const { record, summary } = entry;
  if (record.status === 'failed') {
    return <Badge label="Failed" color="error" icon="alert-circle-outline" />;
  }
  if (record.status === 'processing') {
    return <Badge label="Analysing" color="observation" icon="eye-outline" />;
  }
  if (summary?.state === 'determined') {
    return <Badge label="Yours" color="text" icon="person-outline" />;
  }
  if (!summary?.reading) return <Badge label="Saved" />;
  const { state, confidence, testCount } = summary.reading;
  return confidence ? (
    <View style={styles.meter}>
      <ConfidenceMeter confidence={confidence} />
    </View>
  ) : (
    <Badge
      label={formatCount(testCount, 'test')}
      color={state === 'favored' ? 'verification' : 'textSecondary'}
      icon="flask-outline"
    />
  );
}

const styles = StyleSheet.create({
  meter: { paddingHorizontal: 10, paddingVertical: 3 },
});
