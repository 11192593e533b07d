import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import {
  ResumableZoom,
  useTransformationState,
  type ResumableZoomRefType,
} from 'react-native-zoom-toolkit';
import type { EvidenceImage } from '@/src/lib/api/generated/types.gen';
import {
  fitPhoto,
  getCoveringCenter,
  layOutMarks,
  measureFeatureDiameter,
  projectPoint,
  type MarkedObservation,
  type Point,
  type Size,
} from '@/src/lib/investigations/marks';
import { colors } from '@/src/theme';
import { Photo } from '../ui/Photo';
import { Mark, positionCircle } from './Mark';

const MAX_SCALE = 8;
const MIN_SWIPE_DISTANCE = 60;
/** On screen, once the zoom has reached the feature. */
const SPOTLIGHT_DIAMETER = 190;
/** The spotlight shows more than a crop, because a point is approximate. */
const SPOTLIGHT_TO_CROP_RATIO = 1.4;
const SPOTLIGHT_LINE_WIDTH = 3;

interface Props {
  image: EvidenceImage;
  viewport: Size;
  /** The height that controls cover. The unzoomed photo stays below it. */
  topInset: number;
  observations: MarkedObservation[];
  /** The point to zoom to and spotlight. Null shows the whole photo with all its marks. */
  focusPoint: Point | null;
  areMarksVisible: boolean;
  onOpenObservation: (observationNumber: number) => void;
  onSwipe: (offset: -1 | 1) => void;
}

/** Marks are children of the zoomed view, so no gesture can move them off their features. */
export function ZoomableMarkedPhoto({
  image,
  viewport,
  topInset,
  observations,
  focusPoint,
  areMarksVisible,
  onOpenObservation,
  onSwipe,
}: Props): ReactElement {
  const zoomRef = useRef<ResumableZoomRefType>(null);
  const { onUpdate, state } = useTransformationState('common');
  const [measuredHeight, setMeasuredHeight] = useState(0);

  const frame = { width: viewport.width, height: viewport.height - topInset };
  const photoRect = fitPhoto(image, frame);
  const focus = focusPoint && projectPoint(focusPoint, photoRect);
  const featureDiameter = SPOTLIGHT_TO_CROP_RATIO * measureFeatureDiameter(photoRect);
  const scale = focus ? Math.min(MAX_SCALE, SPOTLIGHT_DIAMETER / featureDiameter) : 1;
  const viewSize = { width: frame.width / scale, height: frame.height / scale };
  const center = focus && getCoveringCenter(focus, photoRect, viewSize);
  const translateX = center ? (viewport.width / 2 - center.x) * scale : 0;
  const translateY = center
    ? (viewport.height / 2 - topInset - center.y) * scale + topInset / 2
    : 0;
  const shadeWidth = Math.hypot(frame.width, frame.height);

  // ResumableZoom clamps a transform to its measured size, so the zoom waits for that measurement.
  useAnimatedReaction(
    () => Math.min(state.childSize.height.get(), state.containerSize.height.get()),
    (height) => scheduleOnRN(setMeasuredHeight, height),
  );
  useEffect(() => {
    zoomRef.current?.setTransformState({ scale, translateX, translateY });
  }, [scale, translateX, translateY, measuredHeight]);

  // ResumableZoom's own `onSwipe` ignores any drag that is slower than a flick.
  function handlePanEnd({ translationX }: { translationX: number }): void {
    if (state.scale.get() === 1 && Math.abs(translationX) >= MIN_SWIPE_DISTANCE)
      onSwipe(translationX < 0 ? 1 : -1);
  }

  return (
    <ResumableZoom ref={zoomRef} maxScale={MAX_SCALE} onUpdate={onUpdate} onPanEnd={handlePanEnd}>
      <View style={[frame, { marginTop: topInset }]}>
        <Photo photo={image} variant="zoomable" style={frame} />
        {areMarksVisible && focus && (
          <>
            <View
              style={[
                styles.shade,
                positionCircle(focus, featureDiameter + 2 * shadeWidth),
                { borderWidth: shadeWidth },
              ]}
            />
            <View
              testID="spotlight"
              style={[
                styles.spotlight,
                positionCircle(focus, SPOTLIGHT_DIAMETER + SPOTLIGHT_LINE_WIDTH),
                { transform: [{ scale: featureDiameter / SPOTLIGHT_DIAMETER }] },
              ]}
            />
          </>
        )}
        {areMarksVisible &&
          !focus &&
          layOutMarks(observations, image, frame).map((mark) => (
            <Mark
              key={mark.number}
              mark={mark}
              zoomScale={state.scale}
              onOpen={onOpenObservation}
            />
          ))}
      </View>
    </ResumableZoom>
  );
}

const styles = StyleSheet.create({
  // Without `overflow`, iOS would draw this large border into a bitmap.
  shade: { overflow: 'hidden', borderColor: colors.page, opacity: 0.55 },
  spotlight: { borderWidth: SPOTLIGHT_LINE_WIDTH, borderColor: colors.text },
});
