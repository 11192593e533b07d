import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, getTint, radius, spacing } from '@/src/theme';
import { AppText } from '../ui/AppText';

interface Props {
  label: string | number;
  color: 'observation' | 'verification';
  isSelected?: boolean;
}

/** The number of an observation, or the letter of a verification step. */
export function ItemMarker({ label, color, isSelected }: Props): ReactElement {
  return (
    <View style={[styles.marker, { backgroundColor: isSelected ? colors[color] : getTint(color) }]}>
      <AppText variant="mono" color={isSelected ? 'onAccent' : color}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  marker: {
    minWidth: 22,
    minHeight: 22,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.sm,
  },
});
