import type { ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { playHaptic, type HapticEffect } from '@/src/lib/haptics';

const DOUBLE_TAP_INTERVAL_MS = 400;
const DOUBLE_TAP_RADIUS = 24;

/** Shared by all controls, because the first tap can replace the control under the finger. */
let lastTap = { x: 0, y: 0, time: -Infinity };

/**
 * Returns false for the second tap of a double tap. The time is the touch's own, which a slow render
 * does not delay. A press by a screen reader or a keyboard has no position, and always counts.
 */
function registerTap(event?: GestureResponderEvent): boolean {
  if (!event?.nativeEvent.pageX) return true;
  const { pageX: x, pageY: y, timestamp: time = event.timeStamp } = event.nativeEvent;
  const isSecondTap =
    Math.abs(time - lastTap.time) < DOUBLE_TAP_INTERVAL_MS &&
    Math.hypot(x - lastTap.x, y - lastTap.y) < DOUBLE_TAP_RADIUS;
  if (!isSecondTap) lastTap = { x, y, time };
  return !isSecondTap;
}

interface Props extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => void;
  haptic?: HapticEffect;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: it has a role, dims, gives haptic feedback and ignores a double tap. */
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
      onPress={(event) => {
        if (!registerTap(event)) return;
        playHaptic(haptic);
        onPress();
      }}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
});
