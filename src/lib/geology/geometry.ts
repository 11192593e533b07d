import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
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

/** Shoelace formula, in square degrees. Holes count, so a polygon exceeds any that it encloses. */
function computeExteriorArea({ rings: [exterior = []] }: UnitPolygon): number {
  const doubledArea = exterior.reduce((sum, [lon, lat], index) => {
    const [previousLon, previousLat] = exterior[index - 1] ?? [lon, lat];
    return sum + (lon - previousLon) * (lat + previousLat);
  }, 0);
  return Math.abs(doubledArea) / 2;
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
  const position = [wrapLongitude(point.lon), point.lat];
  return listPolygonsLargestFirst(units)
    .reverse()
    .find(({ rings }) => booleanPointInPolygon(position, { type: 'Polygon', coordinates: rings }))
    ?.unit;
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
