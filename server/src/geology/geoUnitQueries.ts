import type { Pool, QueryResultRow } from 'pg';
import { runTransaction } from '../database/pool.js';
import type { GeoUnit, SearchArea } from './schemas.js';
import { computeSearchBoxes } from './searchBoxes.js';

const MAX_UNIT_COUNT = 50;
const WGS84_SPHEROID = 'SPHEROID["WGS 84",6378137,298.257223563]';

/**
 * In square degrees: at most 25 m². Visvalingam-Whyatt ranks a vertex by its neighbours alone, so two
 * units drop nearly the same vertices from a shared boundary, where Douglas-Peucker opens gaps.
 */
const SIMPLIFICATION_AREA = 2e-9;

/** About 1 m. */
const COORDINATE_DECIMALS = 5;

// The nearest point is found in a plane with longitudes scaled by cos(lat), and only that point is
// measured on the spheroid: ST_Distance on whole geography polygons costs more than all the rest.
// MATERIALIZED keeps PostgreSQL from repeating the clip for each use of its result.
const SELECT_GEO_UNITS = `
  WITH clipped AS MATERIALIZED (
    SELECT geo_unit_id, lon, (ST_Dump(ST_ClipByBox2D(geometry, envelope))).geom AS part
    FROM unnest($1::box2d[], $2::float8[]) AS search_box(envelope, lon)
    JOIN geo_unit_polygons ON geometry && envelope::geometry
  ), grouped AS (
    SELECT geo_unit_id, ST_Collect(part) AS parts,
      min(ST_LengthSpheroid(ST_Scale(
        ST_ShortestLine(ST_Scale(part, lon_scale, 1), ST_Point(lon * lon_scale, $3, 4326)),
        1 / lon_scale, 1
      ), '${WGS84_SPHEROID}')) / 1000 AS distance_km
    FROM clipped, cos(radians($3)) AS lon_scale
    WHERE ST_Area(part) > 0
    GROUP BY geo_unit_id
  )
  SELECT id, name, lithology, age_name AS "ageName", age_top_ma AS "ageTop_Ma",
    age_bottom_ma AS "ageBottom_Ma", description, color, source_citation AS "sourceCitation",
    ceil(distance_km * 1000) / 1000 AS "distanceKm",
    ST_AsGeoJSON(
      ST_ForcePolygonCCW(ST_CollectionHomogenize(ST_SimplifyVW(parts, ${SIMPLIFICATION_AREA}))),
      ${COORDINATE_DECIMALS}
    )::json AS geometry
  FROM grouped JOIN geo_units ON id = geo_unit_id
  WHERE distance_km <= $4
  ORDER BY distance_km, ST_Area(parts), id
  LIMIT ${MAX_UNIT_COUNT}`;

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

/** The cost estimates of PostGIS trigger JIT compilation, which takes longer than the query. */
function queryWithoutJit<Row extends QueryResultRow>(
  pool: Pool,
  statement: string,
  values: unknown[],
): Promise<Row[]> {
  return runTransaction(pool, async (transaction) => {
    await transaction.query('SET LOCAL jit = off');
    return (await transaction.query<Row>(statement, values)).rows;
  });
}

/** Returns the units within radiusKm, nearest first; the smaller first where units overlap. */
export function listGeoUnits(pool: Pool, area: SearchArea): Promise<GeoUnit[]> {
  const boxes = computeSearchBoxes(area);
  return queryWithoutJit<GeoUnit>(pool, SELECT_GEO_UNITS, [
    boxes.map(({ west, south, east, north }) => `BOX(${west} ${south},${east} ${north})`),
    boxes.map(({ centerLon }) => centerLon),
    area.lat,
    area.radiusKm,
  ]);
}

/** Returns kilometres by unit ID: 0 inside the unit, and no entry for a unit that is not loaded. */
export async function measureUnitDistances(
  pool: Pool,
  { lat, lon }: { lat: number; lon: number },
  geoUnitIds: string[],
): Promise<Map<string, number>> {
  const lonScale = Math.cos((lat * Math.PI) / 180);
  const values = [lon, lat, lonScale, geoUnitIds];
  const rows = await queryWithoutJit<Pick<GeoUnit, 'id' | 'distanceKm'>>(
    pool,
    SELECT_DISTANCES,
    values,
  );
  return new Map(rows.map(({ id, distanceKm }) => [id, Number(distanceKm.toFixed(3))]));
}
