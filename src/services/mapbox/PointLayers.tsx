import { CircleLayer, ShapeSource } from '@rnmapbox/maps';
import type { ReactElement } from 'react';
import { buildPointFeatures } from '@/src/lib/geology/mapFeatures';
import type { PointSource } from '@/src/lib/geology/mapStyle';

interface Props {
  source: PointSource;
}

/** Also replaces LocationPuck, so that the dot and the unit underfoot come from the same fix. */
export function PointLayers({ source: { id, points, circles } }: Props): ReactElement {
  return (
    <ShapeSource id={id} shape={buildPointFeatures(points)}>
      {circles.map(({ color, radius }, index) => (
        <CircleLayer
          key={color}
          id={`${id}-${index}`}
          style={{ circleColor: color, circleRadius: radius }}
        />
      ))}
    </ShapeSource>
  );
}
