import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import type { HapticEffect } from '@/src/lib/haptics';
import { colors, getTint, radius, spacing, TOUCH_TARGET_SIZE, type ColorName } from '@/src/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type Variant = 'primary' | 'secondary' | 'verification' | 'destructive';

const LABEL_COLORS: Record<Variant, ColorName> = {
  primary: 'onAccent',
  secondary: 'text',
  verification: 'verification',
  destructive: 'error',
};

interface Props {
  label: string;
  onPress: () => void;
  variant?: Variant;
  icon?: IconName;
  isCompact?: boolean;
  isDisabled?: boolean;
  isBusy?: boolean;
  haptic?: HapticEffect;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact,
  isDisabled,
  isBusy,
  haptic,
  accessibilityLabel = label,
  style,
}: Props): ReactElement {
  const labelColor = isDisabled ? 'textMuted' : LABEL_COLORS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      haptic={haptic}
      onPress={onPress}
      style={[
        styles.button,
        styles[isDisabled ? 'disabled' : variant],
        isCompact && styles.compact,
        style,
      ]}
    >
      {isBusy && <ActivityIndicator color={colors[labelColor]} />}
      {icon && !isBusy && <Icon name={icon} size={isCompact ? 18 : 20} color={labelColor} />}
      <AppText variant={isCompact ? 'bodyStrong' : 'subheading'} color={labelColor} isCentered>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.md,
    borderWidth: 1,
  },
  compact: { minHeight: TOUCH_TARGET_SIZE, borderRadius: radius.pill },
  primary: { backgroundColor: colors.accent, borderColor: colors.accent },
  secondary: { backgroundColor: colors.control, borderColor: colors.borderStrong },
  disabled: { backgroundColor: colors.control, borderColor: colors.border },
  verification: {
    backgroundColor: getTint('verification'),
    borderColor: colors.verificationBorder,
  },
  destructive: { backgroundColor: getTint('error'), borderColor: getTint('error') },
});
