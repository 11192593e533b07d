import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import {
  measureDistance,
  RING_DIAMETER,
  type MarkLayout,
  type Point,
} from '@/src/lib/investigations/marks';
import { colors, getCircleStyle, TOUCH_TARGET_SIZE } from '@/src/theme';
import { Touchable } from '../ui/Touchable';
import { NumberBadge } from './NumberBadge';

const LINE_WIDTH = 2;
const RING_RADIUS = RING_DIAMETER / 2;

interface Props {
  mark: MarkLayout;
  /** The scale of a zoomed parent. The mark cancels it, to keep its size on screen. */
  zoomScale?: SharedValue<number>;
  onOpen: (observationNumber: number) => void;
}

export function positionCircle({ x, y }: Point, diameter: number): ViewStyle {
  const radius = diameter / 2;
  const position = { left: x - radius, top: y - radius };
  return { ...getCircleStyle(diameter), ...position, position: 'absolute', borderRadius: radius };
}

/** Joins the edge of the ring to its badge, in the coordinates of the ring. */
function positionLeaderLine({ ringCenter, badgeCenter }: MarkLayout): ViewStyle {
  const angle = Math.atan2(badgeCenter.y - ringCenter.y, badgeCenter.x - ringCenter.x);
  return {
    width: Math.max(0, measureDistance(ringCenter, badgeCenter) - RING_RADIUS),
    transform: [{ rotate: `${angle}rad` }, { translateX: RING_RADIUS }],
  };
}

/** A numbered ring. Its parent must be the frame in which `mark` was laid out. */
export function Mark({ mark, zoomScale, onOpen }: Props): ReactElement {
  const { number, ringCenter, badgeCenter } = mark;
  const ringStyle = useAnimatedStyle(() => ({
    transform: [{ scale: 1 / (zoomScale?.get() ?? 1) }],
  }));
  const badgeStyle = useAnimatedStyle(() => ({
    transform: [
      { scale: 1 / (zoomScale?.get() ?? 1) },
      { translateX: badgeCenter.x - ringCenter.x },
      { translateY: badgeCenter.y - ringCenter.y },
    ],
  }));
  return (
    <>
      <Animated.View style={[positionCircle(ringCenter, RING_DIAMETER), ringStyle]}>
        <View style={[styles.leaderLine, positionLeaderLine(mark)]} />
        <Touchable
          aria-hidden
          tabIndex={-1}
          testID={`mark-ring-${number}`}
          onPress={() => onOpen(number)}
          style={styles.ring}
        />
      </Animated.View>
      <Animated.View
        style={[positionCircle(ringCenter, TOUCH_TARGET_SIZE), styles.aboveRings, badgeStyle]}
      >
        <Touchable
          aria-label={`Mark ${number}`}
          onPress={() => onOpen(number)}
          style={styles.badge}
        >
          <NumberBadge number={number} />
        </Touchable>
      </Animated.View>
    </>
  );
}

const OUTLINE = `0 0 0 1px ${colors.backdrop}`;

const styles = StyleSheet.create({
  badge: getCircleStyle(TOUCH_TARGET_SIZE),
  aboveRings: { zIndex: 1 },
  ring: {
    ...getCircleStyle(RING_DIAMETER),
    borderWidth: LINE_WIDTH,
    borderColor: colors.text,
    boxShadow: `${OUTLINE}, inset ${OUTLINE}`,
  },
  leaderLine: {
    position: 'absolute',
    left: RING_RADIUS,
    top: RING_RADIUS - LINE_WIDTH / 2,
    height: LINE_WIDTH,
    backgroundColor: colors.text,
    boxShadow: OUTLINE,
    transformOrigin: 'left',
    pointerEvents: 'none',
  },
});
