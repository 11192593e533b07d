import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDraftStatus, useDraftWithRun } from '@/src/hooks/useDrafts';
import type { Investigation } from '@/src/lib/api/generated/types.gen';
import type { Draft } from '@/src/lib/drafts/draft';
import type { FieldbookEntry } from '@/src/lib/fieldbook/entries';
import { formatCount } from '@/src/lib/formatting';
import { spacing } from '@/src/theme';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { ConfidenceMeter } from '../ui/ConfidenceMeter';
import { DraftBadge } from './DraftBadge';

interface Props {
  entry: FieldbookEntry;
}

function describeUnnamedRecord({ status, pendingObservations, note }: Investigation): string {
  // Not "No credit was used": a retry whose response was lost may have been charged since.
  if (status === 'failed') return 'The analysis didn’t finish';
  if (status === 'processing')
    return pendingObservations ? 'Weighing the evidence' : 'Looking closely';
  return note?.trim().split('\n')[0] || 'Not analysed';
}

function DraftSummary({ draft }: { draft: Draft }): string {
  return useDraftStatus(draft).summary;
}

/** The line beneath an entry's headline: its name and whose it is, or else what is happening to it. */
export function EntrySubtitle({ entry }: Props): ReactElement {
  const { summary, headline } = entry;
  const name = summary && summary.name !== headline.title ? summary.name : null;
  // The "Yours" badge already says whose name it is.
  const hasCaption = name === null || summary?.state !== 'determined';
  return (
    <View style={styles.subtitle}>
      {name !== null && (
        <AppText variant="captionStrong" numberOfLines={2}>
          {name}
        </AppText>
      )}
      {hasCaption && (
        <AppText variant="caption" color="textSecondary" numberOfLines={2}>
          {entry.kind === 'draft' ? (
            <DraftSummary draft={entry.draft} />
          ) : (
            (summary?.caption ?? describeUnnamedRecord(entry.record))
          )}
        </AppText>
      )}
    </View>
  );
}

function DraftStatusBadge({ draft }: { draft: Draft }): ReactElement {
  return <DraftBadge kind={useDraftStatus(draft).kind} />;
}

export function EntryBadge({
  entry,
  isOverPhoto,
}: Props & { isOverPhoto?: boolean }): ReactElement {
  const draftWithRun = useDraftWithRun(entry.id);
  if (entry.kind === 'draft') return <DraftStatusBadge draft={entry.draft} />;
  const { record, summary } = entry;
  if (record.status === 'draft' && draftWithRun) return <DraftStatusBadge draft={draftWithRun} />;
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
    <View style={isOverPhoto && styles.paddedMeter}>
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
  subtitle: { maxWidth: '100%', flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  paddedMeter: { paddingHorizontal: 10, paddingVertical: 3 },
});
