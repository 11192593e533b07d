import type { ReactElement } from 'react';
import { StyleSheet, View, type TextStyle, type ViewStyle } from 'react-native';
import { computeBarExtent, PRECAMBRIAN_PERCENT } from '@/src/lib/geology/timeBar';
import { PHANEROZOIC_PERIODS, PRECAMBRIAN, type AgeSpan } from '@/src/lib/geology/timeScale';
import { colors, spacing } from '@/src/theme';
import { AppText } from '../ui/AppText';

interface Props {
  span: AgeSpan;
}

function getExtentStyle(span: AgeSpan): ViewStyle {
  const { leftPercent, widthPercent } = computeBarExtent(span);
  return {
    position: 'absolute',
    height: '100%',
    left: `${leftPercent}%`,
    width: `${widthPercent}%`,
  };
}

function renderLabel(label: string, style?: TextStyle): ReactElement {
  return (
    <AppText variant="mono" color="textMuted" maxFontSizeMultiplier={1.3} style={style}>
      {label}
    </AppText>
  );
}

/** Hidden from screen readers: the text beside it gives the same range. */
export function TimeBar({ span }: Props): ReactElement {
  return (
    <View aria-hidden testID="time-bar" style={styles.container}>
      <View style={styles.bar}>
        {[PRECAMBRIAN, ...PHANEROZOIC_PERIODS].map((interval) => (
          <View key={interval.name} style={getExtentStyle(interval)}>
            <View style={[styles.segment, { backgroundColor: interval.color }]} />
          </View>
        ))}
        <View style={styles.scaleBreak} />
        <View style={getExtentStyle(span)}>
          <View style={styles.markerOutline}>
            <View style={styles.marker} />
          </View>
        </View>
      </View>
      <View style={styles.labels}>
        {renderLabel(`${PRECAMBRIAN.bottomMa}`, styles.precambrianLabel)}
        {renderLabel(`${Math.round(PRECAMBRIAN.topMa)} Ma`, styles.phanerozoicLabel)}
        {renderLabel('Today')}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  bar: { height: 12 },
  segment: { flex: 1, marginRight: 1, borderRadius: 2 },
  scaleBreak: {
    left: `${PRECAMBRIAN_PERCENT / 3}%`,
    width: 7,
    height: '100%',
    borderLeftWidth: 2,
    borderRightWidth: 2,
    borderColor: colors.input,
    transform: [{ rotate: '20deg' }, { scaleY: 1.3 }],
  },
  markerOutline: {
    position: 'absolute',
    inset: -5,
    borderRadius: 6,
    borderWidth: 1,
    borderColor: colors.page,
  },
  marker: { flex: 1, borderRadius: 5, borderWidth: 2, borderColor: colors.text },
  labels: { flexDirection: 'row' },
  precambrianLabel: { width: `${PRECAMBRIAN_PERCENT}%` },
  phanerozoicLabel: { flex: 1 },
});
