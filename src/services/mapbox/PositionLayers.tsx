import { CircleLayer, ShapeSource } from '@rnmapbox/maps';
import type { ReactElement } from 'react';
import type { Coordinates } from '@/src/lib/formatting';
import { buildPositionFeatures } from '@/src/lib/geology/mapFeatures';
import { MAP_STYLE } from '@/src/lib/geology/mapStyle';

const { positionHalo, positionDot } = MAP_STYLE;

interface Props {
  position: Coordinates | null;
}

/** Used instead of LocationPuck, so that the dot and the unit underfoot come from the same fix. */
export function PositionLayers({ position }: Props): ReactElement {
  return (
    <ShapeSource id="position" shape={buildPositionFeatures(position)}>
      <CircleLayer
        id="position-halo"
        style={{
          circleColor: positionHalo.color,
          circleRadius: positionHalo.radius,
          circleOpacity: positionHalo.opacity,
        }}
      />
      <CircleLayer
        id="position-dot"
        style={{
          circleColor: positionDot.color,
          circleRadius: positionDot.radius,
          circleStrokeColor: positionDot.strokeColor,
          circleStrokeWidth: positionDot.strokeWidth,
        }}
      />
    </ShapeSource>
  );
}
