import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/src/theme';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';

interface Props {
  icon: IconName;
  title: string;
  value: number;
  unit?: string;
  caption: string;
  accessibilityLabel: string;
}

/** One figure. Two of these share a row. */
export function StatCard({
  icon,
  title,
  value,
  unit,
  caption,
  accessibilityLabel,
}: Props): ReactElement {
  return (
    <Card accessible aria-label={accessibilityLabel} style={styles.card}>
      <View style={styles.title}>
        <Icon name={icon} size={14} color="accent" />
        <AppText
          variant="overline"
          color="textMuted"
          maxFontSizeMultiplier={1.4}
          style={styles.titleText}
        >
          {title}
        </AppText>
      </View>
      <View style={styles.figure}>
        <AppText variant="monoDisplay">{value}</AppText>
        {unit !== undefined && (
          <AppText variant="mono" color="textMuted">
            {unit}
          </AppText>
        )}
      </View>
      <AppText variant="caption" color="textMuted">
        {caption}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, gap: 2, padding: 14, paddingRight: spacing.xs },
  title: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  titleText: { letterSpacing: 0.4 },
  figure: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
});
