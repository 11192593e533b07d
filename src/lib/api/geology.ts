import type { Coordinates } from '../formatting';
import type { ApiClient } from './client';
import type { GeoUnit } from './generated/types.gen';
import { zListGeoUnitsResponse } from './generated/zod.gen';

export const SEARCH_RADIUS_KM = 10;
/** A lookup returns at most this many units, nearest first. */
export const MAX_UNIT_COUNT = 50;

export function listGeoUnits(
  api: ApiClient,
  { lat, lon }: Coordinates,
  signal: AbortSignal,
): Promise<GeoUnit[]> {
  const params = { lat, lon, radiusKm: SEARCH_RADIUS_KM };
  return api.requestJson(zListGeoUnitsResponse, { url: '/geounits', params, signal });
}
