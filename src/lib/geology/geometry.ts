import type { GeoPosition, GeoUnit } from '../api/generated/types.gen';
import type { Coordinates } from '../formatting';
import { findMinimum } from './findMinimum';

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

function sumOverEdges(
  ring: Ring,
  computeTerm: (start: GeoPosition, end: GeoPosition) => number,
): number {
  return ring.reduce((sum, end, index) => sum + computeTerm(ring[index - 1] ?? end, end), 0);
}

/** Shoelace formula, in square degrees. Holes count, so a polygon exceeds any that it encloses. */
function computeExteriorArea({ rings: [exterior = []] }: UnitPolygon): number {
  return Math.abs(sumOverEdges(exterior, ([x1, y1], [x2, y2]) => (x2 - x1) * (y1 + y2))) / 2;
}

/** Even-odd rule: a ray from a point in a hole crosses the rings an even number of times. */
function containsPoint({ rings }: UnitPolygon, point: Coordinates): boolean {
  const { lat } = point;
  const lon = wrapLongitude(point.lon);
  function countCrossing([x1, y1]: GeoPosition, [x2, y2]: GeoPosition): number {
    const spansLatitude = y1 > lat !== y2 > lat;
    return spansLatitude && lon < x1 + ((lat - y1) / (y2 - y1)) * (x2 - x1) ? 1 : 0;
  }
  return rings.reduce((count, ring) => count + sumOverEdges(ring, countCrossing), 0) % 2 === 1;
}

function listPolygons(unit: GeoUnit): UnitPolygon[] {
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
  return listPolygonsLargestFirst(units)
    .reverse()
    .find((polygon) => containsPoint(polygon, point))?.unit;
}

/** Returns `origin` if the unit contains it, or else the unit's nearest vertex. */
export function findNearestPoint(unit: GeoUnit, origin: Coordinates): Coordinates {
  if (findUnitAt([unit], origin)) return origin;
  const lonScale = Math.cos((origin.lat * Math.PI) / 180);
  const vertex = findMinimum(
    listPolygons(unit).flatMap(({ rings }) => rings.flat()),
    ([lon, lat]) => Math.hypot(wrapLongitude(lon - origin.lon) * lonScale, lat - origin.lat),
  );
  return vertex ? { lon: vertex[0], lat: vertex[1] } : origin;
}
