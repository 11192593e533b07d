import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius } from '@/src/theme';
import { AppText } from './AppText';

const STAGES = [
  { label: 'Observation', color: 'observation' },
  { label: 'Interpretation', color: 'interpretation' },
  { label: 'Verification', color: 'verification' },
] as const;

interface Props {
  currentStageIndex: number;
}

export function StageProgress({ currentStageIndex }: Props): ReactElement {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={`Step ${currentStageIndex + 1} of ${STAGES.length}: ${STAGES[currentStageIndex]?.label}`}
      style={styles.stages}
    >
      {STAGES.map(({ label, color }, index) => {
        const isReached = index <= currentStageIndex;
        return (
          <View key={label} style={styles.stage}>
            <View style={[styles.bar, { backgroundColor: colors[isReached ? color : 'border'] }]} />
            <AppText
              variant="caption"
              color={isReached ? color : 'textMuted'}
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {label}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  stages: { flexDirection: 'row', gap: 6 },
  stage: { flex: 1, gap: 6 },
  bar: { height: 4, borderRadius: radius.pill },
});
