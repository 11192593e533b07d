import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Challenge } from '@/src/lib/api/generated/types.gen';
import { formatProgress } from '@/src/lib/challenges/labels';
import { countCompleted } from '@/src/lib/challenges/practice';
import { colors, radius, spacing } from '@/src/theme';
import { AppText } from '../ui/AppText';

interface Props {
  challenges: Challenge[];
}

export function TopicProgress({ challenges }: Props): ReactElement {
  const completedPercent = (100 * countCompleted(challenges)) / challenges.length;
  return (
    <View style={styles.progress}>
      <AppText variant="caption" color="textMuted">
        {formatProgress(challenges)}
      </AppText>
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${completedPercent}%` }]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  track: { flex: 1, overflow: 'hidden', borderRadius: radius.pill, backgroundColor: colors.border },
  fill: { height: 4, backgroundColor: colors.accent },
});
