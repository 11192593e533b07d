import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { STAGE_LABELS } from '@/src/lib/challenges/labels';
import { colors, radius } from '@/src/theme';
import { AppText } from './AppText';

export const STAGES = ['observation', 'interpretation', 'verification'] as const;

interface Props {
  currentStageIndex: number;
}

export function StageProgress({ currentStageIndex }: Props): ReactElement {
  const labels = STAGES.map((stage) => STAGE_LABELS[stage]);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={`Step ${currentStageIndex + 1} of ${STAGES.length}: ${labels[currentStageIndex]}`}
      style={styles.stages}
    >
      {STAGES.map((stage, index) => {
        const isReached = index <= currentStageIndex;
        return (
          <View key={stage} style={styles.stage}>
            <View style={[styles.bar, { backgroundColor: colors[isReached ? stage : 'border'] }]} />
            <AppText
              variant="caption"
              color={isReached ? stage : 'textMuted'}
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {labels[index]}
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
