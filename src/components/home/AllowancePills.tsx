import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { countAvailableRuns, formatLocalResetTime, formatResetDate } from '@/src/lib/allowance';
import { formatCount } from '@/src/lib/formatting';
import { useProfile } from '@/src/lib/queries/profile';
import { colors, radius, spacing, TOUCH_TARGET_SIZE } from '@/src/theme';
import { useAllowance } from '../capture/useAllowance';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

export function AllowancePills(): ReactElement {
  const profile = useProfile();
  const scanCount = useAllowance('quick').count;
  const creditCount = useAllowance('deep').count;
  const hasUnchargedRuns =
    scanCount < countAvailableRuns(profile, 'quick') || creditCount < profile.creditBalance;
  return (
    <View style={styles.pills}>
      <View
        accessible
        aria-label={`${formatCount(scanCount, 'free Quick Scan')} left this week`}
        style={styles.pill}
      >
        <Icon name="flash" size={16} color={scanCount > 0 ? 'accent' : 'textMuted'} />
        <AppText variant="captionStrong">{formatCount(scanCount, 'free scan')} left</AppText>
      </View>
      <Touchable
        aria-label={`${formatCount(creditCount, 'Deep Analysis credit')}. Open the Store`}
        onPress={() => router.navigate('/store')}
        style={[styles.pill, styles.button]}
      >
        <Icon name="layers" size={16} color="accent" />
        <AppText variant="captionStrong">{formatCount(creditCount, 'Deep credit')}</AppText>
        <Icon name="add" size={16} color="accent" />
      </Touchable>
      {hasUnchargedRuns && (
        <AppText variant="caption" color="textMuted" style={styles.caption}>
          Left after your queued and running analyses
        </AppText>
      )}
      {scanCount === 0 && (
        <AppText variant="caption" color="textMuted" style={styles.caption}>
          Resets {formatResetDate(profile)} ({formatLocalResetTime(profile)}, your time)
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  pill: {
    minHeight: TOUCH_TARGET_SIZE,
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.input,
  },
  button: { borderColor: colors.borderStrong },
  caption: { width: '100%' },
});
