import type { Coordinates } from '../formatting';
import { requestList, type ApiClient } from './client';
import type { GeoUnit } from './generated/types.gen';
import { zGeoUnit } from './generated/zod.gen';

export const SEARCH_RADIUS_KM = 10;
/** A lookup returns at most this many units, nearest first. */
export const MAX_UNIT_COUNT = 50;

export async function listGeoUnits(
  api: ApiClient,
  { lat, lon }: Coordinates,
  signal: AbortSignal,
): Promise<GeoUnit[]> {
  const params = { lat, lon, radiusKm: SEARCH_RADIUS_KM };
  return (await requestList(api, zGeoUnit, { url: '/geounits', params, signal })).items;
}
