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

/** Joins the edge of the ring to its badge. */
function positionLeaderLine({ ringCenter, badgeCenter }: MarkLayout): ViewStyle {
  const angle = Math.atan2(badgeCenter.y - ringCenter.y, badgeCenter.x - ringCenter.x);
  return {
    left: ringCenter.x,
    top: ringCenter.y - LINE_WIDTH / 2,
    width: Math.max(0, measureDistance(ringCenter, badgeCenter) - RING_DIAMETER / 2),
    transform: [{ rotate: `${angle}rad` }, { translateX: RING_DIAMETER / 2 }],
  };
}

/** A numbered ring. It fills the frame in which `mark` was laid out. */
export function Mark({ mark, zoomScale, onOpen }: Props): ReactElement {
  const { number, ringCenter, badgeCenter } = mark;
  const inverseZoom = useAnimatedStyle(() => ({
    transform: [{ scale: 1 / (zoomScale?.get() ?? 1) }],
  }));
  const origin = { transformOrigin: [ringCenter.x, ringCenter.y, 0] };
  return (
    <>
      <Animated.View style={[styles.layer, origin, inverseZoom]}>
        <View style={[styles.leaderLine, positionLeaderLine(mark)]} />
        <Touchable
          aria-hidden
          testID={`mark-ring-${number}`}
          onPress={() => onOpen(number)}
          style={[styles.ring, positionCircle(ringCenter, RING_DIAMETER)]}
        />
      </Animated.View>
      <Animated.View style={[styles.layer, styles.aboveRings, origin, inverseZoom]}>
        <Touchable
          aria-label={`Mark ${number}`}
          onPress={() => onOpen(number)}
          style={positionCircle(badgeCenter, TOUCH_TARGET_SIZE)}
        >
          <NumberBadge number={number} />
        </Touchable>
      </Animated.View>
    </>
  );
}

const OUTLINE = `0 0 0 1px ${colors.backdrop}`;

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  aboveRings: { zIndex: 1 },
  ring: {
    borderWidth: LINE_WIDTH,
    borderColor: colors.text,
    boxShadow: `${OUTLINE}, inset ${OUTLINE}`,
  },
  leaderLine: {
    position: 'absolute',
    height: LINE_WIDTH,
    backgroundColor: colors.text,
    boxShadow: OUTLINE,
    transformOrigin: 'left',
  },
});
