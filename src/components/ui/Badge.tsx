import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, getTint, radius, spacing, type ColorName } from '@/src/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface Props {
  label: string;
  color?: ColorName;
  icon?: IconName;
  /** Over a photo the label is white on dark glass, and only the icon is coloured. */
  isOverPhoto?: boolean;
}

export function Badge({ label, color = 'textMuted', icon, isOverPhoto }: Props): ReactElement {
  return (
    <View style={[styles.badge, { backgroundColor: isOverPhoto ? colors.glass : getTint(color) }]}>
      {icon && <Icon name={icon} size={14} color={color} />}
      <AppText
        variant="footnoteStrong"
        color={isOverPhoto ? 'text' : color}
        maxFontSizeMultiplier={1.4}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
  },
});
