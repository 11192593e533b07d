import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { estimateSpan, formatAge, formatAgeRange, type UnitAge } from '@/src/lib/geology/ages';
import { spacing } from '@/src/theme';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { TimeBar } from './TimeBar';

interface Props {
  unit: UnitAge;
}

export function AgeCard({ unit }: Props): ReactElement {
  const ageRange = formatAgeRange(unit);
  const span = estimateSpan(unit);
  return (
    <Card accessible style={styles.card}>
      {ageRange ? (
        <View style={styles.header}>
          <AppText variant="subheading">{unit.ageName ?? 'Age'}</AppText>
          <AppText variant="mono">{ageRange}</AppText>
        </View>
      ) : (
        <View>
          <AppText variant="subheading">{formatAge(unit)}</AppText>
          <AppText variant="caption" color="textMuted">
            This map gives no age in years.
          </AppText>
        </View>
      )}
      {span && <TimeBar span={span} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.md },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
