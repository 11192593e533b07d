import type { Pool } from 'pg';
import { runTransaction } from '../database/transaction.js';

// As in the lookup, the nearest point is found in a plane with longitudes scaled by $3, and only
// that point is measured on the globe. The position is repeated at ±360° for units across 180°.
const SELECT_DISTANCES = `
  SELECT geo_unit_id AS id, min(ST_DistanceSphere(position, ST_Scale(
    ST_ClosestPoint(ST_Scale(geometry, $3, 1), ST_Scale(positions, $3, 1)), 1 / $3, 1
  ))) / 1000 AS "distanceKm"
  FROM geo_unit_polygons, ST_Point($1, $2, 4326) AS position,
    ST_Collect(ARRAY[position, ST_Point($1 - 360, $2, 4326), ST_Point($1 + 360, $2, 4326)]) AS positions
  WHERE geo_unit_id = ANY($4)
  GROUP BY geo_unit_id`;

/** Returns kilometres by unit ID: 0 inside the unit, and no entry for a unit that is not loaded. */
export function measureUnitDistances(
  pool: Pool,
  { lat, lon }: { lat: number; lon: number },
  geoUnitIds: string[],
): Promise<Map<string, number>> {
  const lonScale = Math.cos((lat * Math.PI) / 180);
  return runTransaction(pool, async (transaction) => {
    // The cost estimates of PostGIS trigger JIT compilation, which takes longer than the query.
    await transaction.query('SET LOCAL jit = off');
    const { rows } = await transaction.query<{ id: string; distanceKm: number }>(SELECT_DISTANCES, [
      lon,
      lat,
      lonScale,
      geoUnitIds,
    ]);
    return new Map(rows.map(({ id, distanceKm }) => [id, Number(distanceKm.toFixed(3))]));
  });
}
