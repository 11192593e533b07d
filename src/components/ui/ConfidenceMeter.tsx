import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Confidence } from '@/src/lib/api/generated/types.gen';
import { CONFIDENCE_LABELS } from '@/src/lib/investigations/labels';
import { colors } from '@/src/theme';
import { AppText } from './AppText';

const BAR_HEIGHTS = [7, 10, 14];
const FILLED_BAR_COUNTS: Record<Confidence, number> = { low: 1, medium: 2, high: 3 };

interface Props {
  confidence: Confidence;
  hasFullLabel?: boolean;
}

export function ConfidenceMeter({ confidence, hasFullLabel }: Props): ReactElement {
  const fullLabel = `${CONFIDENCE_LABELS[confidence]} confidence`;
  return (
    <View accessible aria-label={fullLabel} style={styles.meter}>
      <View style={styles.bars}>
        {BAR_HEIGHTS.map((height, index) => (
          <View
            key={height}
            style={[styles.bar, { height }, index < FILLED_BAR_COUNTS[confidence] && styles.filled]}
          />
        ))}
      </View>
      <AppText variant="captionStrong" color="interpretation" maxFontSizeMultiplier={1.4}>
        {hasFullLabel ? fullLabel : CONFIDENCE_LABELS[confidence]}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: 2 },
  bar: { width: 4, borderRadius: 2, backgroundColor: colors.borderStrong },
  filled: { backgroundColor: colors.interpretation },
});
