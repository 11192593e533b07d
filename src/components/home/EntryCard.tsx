import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getCoverPhoto, type FieldbookEntry } from '@/src/lib/fieldbook/entries';
import { shortenTitle } from '@/src/lib/investigations/titles';
import { colors, radius, spacing } from '@/src/theme';
import { EntryBadge, EntrySubtitle } from '../fieldbook/EntryStatus';
import { AppText } from '../ui/AppText';
import { EVIDENCE_ICONS } from '../ui/evidenceIcons';
import { Icon } from '../ui/Icon';
import { Photo } from '../ui/Photo';
import { Skeleton } from '../ui/Skeleton';
import { Touchable } from '../ui/Touchable';

const LARGE_CARD_HEIGHT = 220;

/** `maxTitleLength` is about two lines. */
const SIZES = {
  large: { titleVariant: 'title', maxTitleLength: 50 },
  small: { titleVariant: 'subheading', maxTitleLength: 34 },
} as const;

interface Props {
  entry: FieldbookEntry;
  size: keyof typeof SIZES;
}

export function EntryCard({ entry, size }: Props): ReactElement {
  const { titleVariant, maxTitleLength } = SIZES[size];
  const { id, headline, summary, evidenceType } = entry;
  const photo = getCoverPhoto(entry);
  const nextStep = size === 'large' && summary?.reading?.nextStep;
  return (
    <Touchable
      testID="entry-row"
      onPress={() => router.navigate(`/investigation/${id}`)}
      style={[styles.card, size === 'small' ? styles.small : photo && styles.large]}
    >
      {photo ? (
        <Photo photo={photo} variant="cover" style={StyleSheet.absoluteFill} />
      ) : (
        <Image
          source={require('@/assets/images/contours.png')}
          alt=""
          style={StyleSheet.absoluteFill}
        />
      )}
      <View style={styles.header}>
        <View style={styles.badge}>
          <EntryBadge entry={entry} isOverPhoto />
        </View>
        {!photo && <Icon name={EVIDENCE_ICONS[evidenceType]} size={24} color="accent" />}
      </View>
      <LinearGradient colors={['transparent', colors.backdrop]} style={styles.gradient} />
      <LinearGradient colors={[colors.backdrop, colors.sheet]} style={styles.texts}>
        <AppText variant={titleVariant} aria-label={headline.title}>
          {shortenTitle(headline.title, maxTitleLength)}
        </AppText>
        <View style={styles.subtitleLine}>
          <EntrySubtitle entry={entry} />
          {nextStep && (
            <AppText variant="caption" color="verification">
              Next: {nextStep.name.toLowerCase()}
            </AppText>
          )}
        </View>
      </LinearGradient>
    </Touchable>
  );
}

export function EntryCardSkeleton(): ReactElement {
  return <Skeleton height={LARGE_CARD_HEIGHT} borderRadius={radius.lg} />;
}

const styles = StyleSheet.create({
  card: {
    minHeight: 140,
    overflow: 'hidden',
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.control,
  },
  large: { minHeight: LARGE_CARD_HEIGHT },
  small: { flex: 1 },
  header: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    padding: 10,
    paddingBottom: spacing.lg,
  },
  badge: { borderRadius: radius.pill, backgroundColor: colors.sheet },
  gradient: { height: 32, marginTop: 'auto' },
  texts: { paddingLeft: 14, paddingRight: 6, paddingBottom: spacing.md },
  subtitleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingRight: spacing.sm,
  },
});
