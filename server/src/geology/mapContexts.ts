import type { Database } from '../database/pool.js';
import { HttpError } from '../http/httpError.js';
import { MAX_MAP_CONTEXT_COUNT } from '../investigations/schemas.js';
import { insertMapContexts, listAttachedGeoUnitIds } from '../investigations/mapContextQueries.js';

/** Checks after the insert, so that a repeated request always succeeds. A rejection rolls it back. */
export async function attachGeoUnit(
  transaction: Database,
  investigationId: string,
  geoUnitId: string,
): Promise<void> {
  await insertMapContexts(transaction, investigationId, [geoUnitId]);
  const attachedIds = await listAttachedGeoUnitIds(transaction, investigationId);
  if (!attachedIds.includes(geoUnitId)) {
    throw new HttpError(404, 'geo_unit_not_found', `GeoUnit ${geoUnitId} was not found.`);
  }
  if (attachedIds.length > MAX_MAP_CONTEXT_COUNT) {
    const message = `An investigation holds at most ${MAX_MAP_CONTEXT_COUNT} map units.`;
    throw new HttpError(409, 'map_context_limit', message);
  }
}
