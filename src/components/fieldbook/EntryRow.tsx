import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDraftStatus } from '@/src/hooks/useDraftStatus';
import type { Investigation } from '@/src/lib/api/generated/types.gen';
import type { Draft } from '@/src/lib/drafts/draft';
import type { FieldbookEntry } from '@/src/lib/fieldbook/entries';
import {
  EVIDENCE_LABELS,
  NO_CHARGE_LABELS,
  SHORT_MODE_LABELS,
} from '@/src/lib/investigations/labels';
import { colors, radius, spacing } from '@/src/theme';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { ConfidenceMeter } from '../ui/ConfidenceMeter';
import { EVIDENCE_ICONS } from '../ui/evidenceIcons';
import { Icon } from '../ui/Icon';
import { Photo } from '../ui/Photo';
import { Skeleton } from '../ui/Skeleton';
import { Touchable } from '../ui/Touchable';
import { DraftBadge } from './DraftBadge';

const THUMBNAIL_SIZE = 64;

interface Props {
  entry: FieldbookEntry;
  timeLabel: string;
}

function RowLayout({
  entry,
  timeLabel,
  summary,
  children,
}: Props & { summary: string; children: ReactNode }): ReactElement {
  const [photo] = entry.photos;
  return (
    <Touchable
      testID="entry-row"
      onPress={() => router.navigate(`/investigation/${entry.id}`)}
      style={styles.row}
    >
      {photo ? (
        // The key keeps a recycled row from showing the previous entry's photo.
        <Photo key={entry.id} photo={photo} variant="thumbnail" style={styles.thumbnail} />
      ) : (
        <View style={styles.thumbnail}>
          <Icon name={EVIDENCE_ICONS[entry.evidenceType]} size={24} color="textMuted" />
        </View>
      )}
      <View style={styles.texts}>
        <AppText variant="subheading" numberOfLines={1}>
          {entry.title}
        </AppText>
        <View style={styles.summaryLine}>
          <AppText variant="caption" color="textSecondary" numberOfLines={2}>
            {summary}
          </AppText>
          <View style={styles.status}>{children}</View>
        </View>
        <AppText variant="caption" color="textMuted" numberOfLines={1}>
          {EVIDENCE_LABELS[entry.evidenceType]} · {SHORT_MODE_LABELS[entry.mode]} · {timeLabel}
        </AppText>
      </View>
    </Touchable>
  );
}

function DraftRow({ draft, ...props }: Props & { draft: Draft }): ReactElement {
  const { kind, summary } = useDraftStatus(draft);
  return (
    <RowLayout {...props} summary={summary}>
      <DraftBadge kind={kind} />
    </RowLayout>
  );
}

function RecordRow({ record, ...props }: Props & { record: Investigation }): ReactElement {
  if (record.result) {
    const { label, confidence } = record.result.primary;
    return (
      <RowLayout {...props} summary={label}>
        <ConfidenceMeter confidence={confidence} />
      </RowLayout>
    );
  }
  if (record.status === 'failed') {
    return (
      <RowLayout {...props} summary={NO_CHARGE_LABELS[record.mode]}>
        <Badge label="Failed" color="error" icon="alert-circle-outline" />
      </RowLayout>
    );
  }
  const summary = record.pendingObservations ? 'Weighing the evidence' : 'Looking closely';
  return (
    <RowLayout {...props} summary={summary}>
      <Badge label="Analysing" color="observation" icon="eye-outline" />
    </RowLayout>
  );
}

export function EntryRow(props: Props): ReactElement {
  const { entry } = props;
  return entry.kind === 'draft' ? (
    <DraftRow {...props} draft={entry.draft} />
  ) : (
    <RecordRow {...props} record={entry.record} />
  );
}

export function EntryRowSkeleton(): ReactElement {
  return (
    <View style={styles.row}>
      <Skeleton width={THUMBNAIL_SIZE} height={THUMBNAIL_SIZE} borderRadius={radius.md} />
      <View style={[styles.texts, styles.skeletonTexts]}>
        <Skeleton width="60%" height={16} />
        <Skeleton width="80%" height={10} />
        <Skeleton width="45%" height={10} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
    backgroundColor: colors.input,
  },
  texts: { flex: 1, gap: 2 },
  skeletonTexts: { gap: spacing.sm },
  summaryLine: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  status: { marginVertical: -3 },
});
