import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getCoverPhoto, type FieldbookEntry } from '@/src/lib/fieldbook/entries';
import { EVIDENCE_LABELS, SHORT_MODE_LABELS } from '@/src/lib/investigations/labels';
import { colors, radius, spacing } from '@/src/theme';
import { AppText } from '../ui/AppText';
import { EVIDENCE_ICONS } from '../ui/evidenceIcons';
import { Icon } from '../ui/Icon';
import { Photo } from '../ui/Photo';
import { Skeleton } from '../ui/Skeleton';
import { Touchable } from '../ui/Touchable';
import { EntryBadge, EntrySubtitle } from './EntryStatus';

const THUMBNAIL_SIZE = 64;

interface Props {
  entry: FieldbookEntry;
  timeLabel: string;
}

export function EntryThumbnail({ entry }: Pick<Props, 'entry'>): ReactElement {
  const photo = getCoverPhoto(entry);
  return photo ? (
    // The key keeps a recycled row from showing the previous entry's photo.
    <Photo key={entry.id} photo={photo} variant="thumbnail" style={styles.thumbnail} />
  ) : (
    <View style={styles.thumbnail}>
      <Icon name={EVIDENCE_ICONS[entry.evidenceType]} size={24} color="textMuted" />
    </View>
  );
}

export function EntryRow({ entry, timeLabel }: Props): ReactElement {
  const { id, headline, evidenceType, mode } = entry;
  const details = [EVIDENCE_LABELS[evidenceType], mode && SHORT_MODE_LABELS[mode], timeLabel];
  return (
    <Touchable
      testID="entry-row"
      onPress={() => router.navigate(`/investigation/${id}`)}
      style={styles.row}
    >
      <EntryThumbnail entry={entry} />
      <View style={styles.texts}>
        {/* Never truncated, because titles often differ only at the end. */}
        <AppText variant="subheading">{headline.title}</AppText>
        <EntrySubtitle entry={entry} />
        <View style={styles.statusLine}>
          <AppText variant="caption" color="textMuted">
            {details.filter(Boolean).join(' · ')}
          </AppText>
          <EntryBadge entry={entry} />
        </View>
      </View>
    </Touchable>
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
    alignSelf: 'flex-start',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
    backgroundColor: colors.input,
  },
  texts: { flex: 1 },
  skeletonTexts: { gap: spacing.sm },
  statusLine: {
    minHeight: 24,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
