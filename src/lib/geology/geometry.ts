import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import type { GeoPosition, GeoUnit } from '../api/generated/types.gen';
import type { Coordinates } from '../formatting';
import { findMinimum } from './findMinimum';

/** Along the equator of WGS 84. */
export const METERS_PER_DEGREE = 111_319.5;
const COMPASS_DIRECTIONS = [
  'north',
  'north-east',
  'east',
  'south-east',
  'south',
  'south-west',
  'west',
  'north-west',
];

/** In metres, on a plane at an origin. Accurate over the extent of a lookup. */
interface Offset {
  east: number;
  north: number;
}

type Ring = GeoPosition[];

interface UnitPolygon {
  unit: GeoUnit;
  /** The exterior ring, then the holes. */
  rings: Ring[];
}

/** Returns the equivalent longitude from -180 to 180. */
export function wrapLongitude(lon: number): number {
  return lon - 360 * Math.round(lon / 360);
}

/** The length of a degree of longitude, relative to one of latitude. */
export function computeLongitudeScale({ lat }: Coordinates): number {
  return Math.cos((lat * Math.PI) / 180);
}

function computeOffset(origin: Coordinates, point: Coordinates): Offset {
  return {
    east: wrapLongitude(point.lon - origin.lon) * computeLongitudeScale(origin) * METERS_PER_DEGREE,
    north: (point.lat - origin.lat) * METERS_PER_DEGREE,
  };
}

export function computeDistanceMeters(origin: Coordinates, point: Coordinates): number {
  const { east, north } = computeOffset(origin, point);
  return Math.hypot(east, north);
}

export function findCompassDirection(origin: Coordinates, point: Coordinates): string | undefined {
  const { east, north } = computeOffset(origin, point);
  return COMPASS_DIRECTIONS.at(Math.round(Math.atan2(east, north) / (Math.PI / 4)));
}

/** Shoelace formula, in square degrees. Holes count, so a polygon exceeds any that it encloses. */
function computeExteriorArea({ rings: [exterior = []] }: UnitPolygon): number {
  const doubledArea = exterior.reduce((sum, [lon, lat], index) => {
    const [previousLon, previousLat] = exterior[index - 1] ?? [lon, lat];
    return sum + (lon - previousLon) * (lat + previousLat);
  }, 0);
  return Math.abs(doubledArea) / 2;
}

export function listPolygons(unit: GeoUnit): UnitPolygon[] {
  const { type, coordinates } = unit.geometry;
  return (type === 'Polygon' ? [coordinates] : coordinates).map((rings) => ({ unit, rings }));
}

/** The drawing order, in which the polygon on top is the one that findUnitAt selects. */
export function listPolygonsLargestFirst(units: GeoUnit[]): UnitPolygon[] {
  return units
    .flatMap(listPolygons)
    .map((polygon) => ({ polygon, area: computeExteriorArea(polygon) }))
    .sort((first, second) => second.area - first.area)
    .map(({ polygon }) => polygon);
}

/** Returns the unit of the smallest polygon that contains `point`. */
export function findUnitAt(units: GeoUnit[], point: Coordinates): GeoUnit | undefined {
  const position = [wrapLongitude(point.lon), point.lat];
  return listPolygonsLargestFirst(units)
    .reverse()
    .find(({ rings }) => booleanPointInPolygon(position, { type: 'Polygon', coordinates: rings }))
    ?.unit;
}

function projectOntoEdge(origin: Coordinates, start: Coordinates, end: Coordinates): Coordinates {
  const startOffset = computeOffset(origin, start);
  const endOffset = computeOffset(origin, end);
  const east = endOffset.east - startOffset.east;
  const north = endOffset.north - startOffset.north;
  const dotProduct = -startOffset.east * east - startOffset.north * north;
  if (dotProduct <= 0) return start;
  const fraction = Math.min(dotProduct / (east ** 2 + north ** 2), 1);
  return {
    lat: start.lat + fraction * (end.lat - start.lat),
    lon: start.lon + fraction * (end.lon - start.lon),
  };
}

/** Returns `origin` if the unit contains it, or else the nearest point of the unit's boundary. */
export function findNearestPoint(unit: GeoUnit, origin: Coordinates): Coordinates {
  if (findUnitAt([unit], origin)) return origin;
  const edgePoints = listPolygons(unit)
    .flatMap(({ rings }) => rings)
    .map((ring) => ring.map(([lon, lat]) => ({ lat, lon })))
    .flatMap((ring) =>
      ring.map((end, index) => projectOntoEdge(origin, ring[index - 1] ?? end, end)),
    );
  return findMinimum(edgePoints, (point) => computeDistanceMeters(origin, point)) ?? origin;
}
