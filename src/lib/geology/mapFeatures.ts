import type { FeatureCollection, Point, Polygon } from 'geojson';
import type { GeoUnit } from '../api/generated/types.gen';
import type { Coordinates } from '../formatting';
import { listPolygonsLargestFirst } from './geometry';
import { getUnitColor } from './unitColors';

const UNSELECTED_BRIGHTNESS = 0.68;

export type UnitFeatures = FeatureCollection<
  Polygon,
  { unitId: string; color: string; dimmedColor: string }
>;

/** Fills are dimmed rather than translucent, so that overlapping units do not mix colours. */
function dimColor(hexColor: string): string {
  return hexColor.replace(/[\da-f]{2}/gi, (channel) =>
    Math.round(parseInt(channel, 16) * UNSELECTED_BRIGHTNESS)
      .toString(16)
      .padStart(2, '0'),
  );
}

export function buildUnitFeatures(units: GeoUnit[]): UnitFeatures {
  return {
    type: 'FeatureCollection',
    features: listPolygonsLargestFirst(units).map(({ unit, rings }) => {
      const color = getUnitColor(unit);
      return {
        type: 'Feature',
        properties: { unitId: unit.id, color, dimmedColor: dimColor(color) },
        geometry: { type: 'Polygon', coordinates: rings },
      };
    }),
  };
}

export function buildPointFeatures(points: Coordinates[]): FeatureCollection<Point> {
  return {
    type: 'FeatureCollection',
    features: points.map(({ lat, lon }) => ({
      type: 'Feature',
      properties: {},
      geometry: { type: 'Point', coordinates: [lon, lat] },
    })),
  };
}
