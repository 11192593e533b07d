import type { SearchArea } from './schemas.js';

/** The smallest radius of curvature of WGS 84, so that a box never falls short of radiusKm. */
const MIN_EARTH_RADIUS_KM = 6335;
const RADIANS_PER_DEGREE = Math.PI / 180;

interface SearchBox {
  west: number;
  south: number;
  east: number;
  north: number;
  /** The search longitude, offset by 360 for the box on the other side of longitude 180. */
  centerLon: number;
}

/** Returns the bounding box of the search circle, split in two where it crosses longitude 180. */
export function computeSearchBoxes({ lat, lon, radiusKm }: SearchArea): SearchBox[] {
  const angularRadius = radiusKm / MIN_EARTH_RADIUS_KM;
  const halfHeight = angularRadius / RADIANS_PER_DEGREE;
  const containsPole = Math.abs(lat) + halfHeight >= 90;
  const halfWidth = containsPole
    ? 180
    : Math.asin(Math.sin(angularRadius) / Math.cos(lat * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE;

  return [lon - 360, lon, lon + 360]
    .map((centerLon) => ({
      west: Math.max(centerLon - halfWidth, -180),
      south: lat - halfHeight,
      east: Math.min(centerLon + halfWidth, 180),
      north: lat + halfHeight,
      centerLon,
    }))
    .filter(({ west, east }) => west < east);
}
