import type { Coordinates } from '../formatting';
import { computeLongitudeScale, METERS_PER_DEGREE } from './geometry';

/** The width of the world at zoom 0, in points, in Mapbox and MapLibre. */
const WORLD_WIDTH = 512;
const MAX_SCALE_BAR_WIDTH = 96;

export interface MapViewport {
  center: Coordinates;
  zoom: number;
}

/** The scale of the Web Mercator projection at the centre of the viewport. */
export function computeMetersPerPoint({ center, zoom }: MapViewport): number {
  return (360 * METERS_PER_DEGREE * computeLongitudeScale(center)) / (WORLD_WIDTH * 2 ** zoom);
}

/** Returns the longest bar that fits and stands for 1, 2 or 5 times a power of ten metres. */
export function computeScaleBar(viewport: MapViewport): { meters: number; width: number } {
  const metersPerPoint = computeMetersPerPoint(viewport);
  const maxMeters = MAX_SCALE_BAR_WIDTH * metersPerPoint;
  const magnitude = 10 ** Math.floor(Math.log10(maxMeters));
  const meters = magnitude * ([5, 2].find((factor) => factor * magnitude <= maxMeters) ?? 1);
  return { meters, width: meters / metersPerPoint };
}

/** Returns "250 m" or "6.7 km", to two significant digits. */
export function formatDistance(meters: number): string {
  const roundedMeters = Number(meters.toPrecision(2));
  return roundedMeters < 1000 ? `${roundedMeters} m` : `${roundedMeters / 1000} km`;
}
