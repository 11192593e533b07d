import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors, getCircleStyle, TOUCH_TARGET_SIZE, type ColorName } from '@/src/theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: 'filled' | 'accent' | 'plain';
  color?: ColorName;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'filled',
  color = variant === 'accent' ? 'onAccent' : 'text',
  isDisabled,
}: Props): ReactElement {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, variant !== 'plain' && styles[variant], isDisabled && styles.disabled]}
    >
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: getCircleStyle(TOUCH_TARGET_SIZE),
  filled: { backgroundColor: colors.control, borderWidth: 1, borderColor: colors.borderStrong },
  accent: { backgroundColor: colors.accent },
  disabled: { opacity: 0.4 },
});
