import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useAnnouncement } from '@/src/hooks/useAnnouncement';
import { SEARCH_RADIUS_KM } from '@/src/lib/api/geology';
import { formatDate } from '@/src/lib/formatting';
import type { LookupStatus, NearbyUnits } from '@/src/lib/queries/geoUnits';
import { spacing, type ColorName } from '@/src/theme';
import { AppText } from '../ui/AppText';
import { GlassPanel } from '../ui/GlassPanel';
import { Icon, type IconName } from '../ui/Icon';
import { TextButton } from '../ui/TextButton';

/** On a narrower screen, the icon would make both lines of text wrap. */
const MIN_WIDTH_FOR_ICON = 360;

interface ErrorContent {
  icon: IconName;
  color: ColorName;
  title: string;
  message: string;
}

const ERROR_CONTENT: Partial<Record<LookupStatus, ErrorContent>> = {
  empty: {
    icon: 'map-outline',
    color: 'accent',
    title: 'No mapped units here',
    message: `Handlens has no survey map within ${SEARCH_RADIUS_KM} km. Try another area.`,
  },
  offline: {
    icon: 'cloud-offline-outline',
    color: 'textMuted',
    title: 'Map data unavailable offline',
    message: 'You can still capture evidence.',
  },
  rate_limited: {
    icon: 'time-outline',
    color: 'textMuted',
    title: 'Too many areas in a short time',
    message: 'The map will load again by itself, within the hour.',
  },
  failed: {
    icon: 'alert-circle-outline',
    color: 'error',
    title: 'The map units didn’t load',
    message: 'Something went wrong on our side.',
  },
};

interface Props {
  nearby: NearbyUnits;
}

export function LookupErrorCard({ nearby }: Props): ReactElement | null {
  const { status, units, loadedAt, retryLookups } = nearby;
  const { width } = useWindowDimensions();
  const content = ERROR_CONTENT[status];
  useAnnouncement(useIsFocused() ? content?.title : undefined);

  if (!content) return null;
  return (
    <GlassPanel style={styles.card}>
      {width >= MIN_WIDTH_FOR_ICON && <Icon name={content.icon} color={content.color} />}
      <View style={styles.texts}>
        <AppText role="heading" variant="bodyStrong" maxFontSizeMultiplier={1.4}>
          {content.title}
        </AppText>
        <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={1.4}>
          {loadedAt && units.length > 0
            ? `Showing what you loaded on ${formatDate(loadedAt)}`
            : content.message}
        </AppText>
      </View>
      {status !== 'empty' && <TextButton label="Retry" onPress={retryLookups} />}
    </GlassPanel>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1, gap: 2 },
});
