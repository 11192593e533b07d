import type { ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { playHaptic, type HapticEffect } from '@/src/lib/haptics';

interface Props extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => void;
  haptic?: HapticEffect;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: it has a role, dims while pressed and gives haptic feedback. */
export function Touchable({
  onPress,
  haptic = 'light',
  style,
  ...pressableProps
}: Props): ReactElement {
  return (
    <Pressable
      role="button"
      {...pressableProps}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      onPress={() => {
        playHaptic(haptic);
        onPress();
      }}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
});
