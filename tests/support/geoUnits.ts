import { randomUUID } from 'node:crypto';
import type { GeoPosition, GeoUnit, MapContext } from '@/src/lib/api/generated/types.gen';
import { NOW } from './builders';

export function buildRing(west: number, south: number, east: number, north: number): GeoPosition[] {
  return [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ];
}

/** By default, a unit around the position of the fake location service. */
export function buildGeoUnit({
  name = 'Morrison Formation',
  rings = [buildRing(-105.21, 39.6, -105.19, 39.7)],
  ...fields
}: Partial<GeoUnit> & { rings?: GeoPosition[][] } = {}): GeoUnit {
  return {
    id: name.toLowerCase().replaceAll(' ', '-'),
    name,
    lithology: 'sandstone, mudstone',
    ageName: 'Late Jurassic',
    ageTop_Ma: 145,
    ageBottom_Ma: 152,
    description: 'Floodplain mudstone with channel sandstone.',
    color: null,
    sourceCitation: 'Example Survey 2020',
    distanceKm: 0,
    geometry: { type: 'Polygon', coordinates: rings },
    ...fields,
  };
}

/** Adjoins the default unit to the east. */
export const DAKOTA_GROUP = buildGeoUnit({
  name: 'Dakota Group',
  ageName: 'Early Cretaceous',
  ageTop_Ma: 100.5,
  ageBottom_Ma: 113,
  color: '#7db45b',
  rings: [buildRing(-105.19, 39.6, -105.1, 39.7)],
});

export function buildMapContext({ id, geometry, distanceKm, ...summary }: GeoUnit): MapContext {
  return {
    ...summary,
    id: randomUUID(),
    investigationId: randomUUID(),
    geoUnitId: id,
    capturedAt: NOW,
    isAddedAfterAnalysis: true,
  };
}
