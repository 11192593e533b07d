import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useProfile } from '@/src/lib/queries/profile';
import { formatCount } from '@/src/lib/formatting';
import { countAvailableRuns, formatResetDate } from '@/src/lib/allowance';
import { spacing } from '@/src/theme';
import { StatCard } from '../ui/StatCard';

export function AllowanceCards(): ReactElement {
  const profile = useProfile();
  const scanCount = countAvailableRuns(profile, 'quick');
  return (
    <View style={styles.cards}>
      <StatCard
        icon="flash"
        title="Quick Scans"
        value={scanCount}
        unit={`/ ${profile.quickScanLimit}`}
        caption={scanCount > 0 ? 'Free this week' : `Resets ${formatResetDate(profile)}`}
        accessibilityLabel={`${formatCount(scanCount, 'free Quick Scan')} left this week`}
      />
      <StatCard
        icon="layers"
        title="Deep credits"
        value={profile.creditBalance}
        caption={profile.creditBalance > 0 ? 'Get more' : 'Get credits'}
        accessibilityLabel={`${formatCount(profile.creditBalance, 'Deep Analysis credit')}. Open the Store`}
        onPress={() => router.navigate('/store')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { flexDirection: 'row', gap: spacing.md },
});
