import type { Pool } from 'pg';
import { runTransaction, type Database } from '../src/database/pool.js';
import {
  buildBeltOutline,
  buildExtentOutline,
  buildStockOutline,
  buildValleyOutline,
  type Offset,
} from './sampleMapShapes.js';
import { ALLUVIUM, BASEMENT, BELTS, INTRUSION, type SampleUnit } from './sampleMapUnits.js';

const SOURCE_CITATION = 'Handlens sample map of Morrison, Colorado (schematic, not surveyed)';
const CENTER = { lat: 39.67, lon: -105.2 };
const KM_PER_DEGREE = { lat: 111.03, lon: 85.8 };

interface Layer {
  unit: SampleUnit;
  outline: Offset[];
}

/** Oldest first: each layer covers the earlier ones. */
function buildLayers(): Layer[] {
  return [
    { unit: BASEMENT, outline: buildExtentOutline() },
    { unit: INTRUSION, outline: buildStockOutline([-4.1, -1.6], 0.55) },
    { unit: INTRUSION, outline: buildStockOutline([-13, -7], 2.6) },
    ...BELTS.map((unit) => ({ unit, outline: buildBeltOutline(unit.baseKm) })),
    { unit: ALLUVIUM, outline: buildValleyOutline([-8, 1.7]) },
    { unit: ALLUVIUM, outline: buildValleyOutline([-15, 12]) },
  ];
}

function formatPolygon(outline: Offset[]): string {
  const ring = outline.map(([eastKm, northKm]) => [
    CENTER.lon + eastKm / KM_PER_DEGREE.lon,
    CENTER.lat + northKm / KM_PER_DEGREE.lat,
  ]);
  return JSON.stringify({ type: 'Polygon', coordinates: [[...ring, ring[0]]] });
}

/** Subtracts the layer from those already staged, so that units meet without overlap. */
async function stageLayer(transaction: Database, { unit, outline }: Layer): Promise<void> {
  const polygon = formatPolygon(outline);
  await transaction.query(
    'UPDATE geo_unit_import SET geometry = ST_Difference(geometry, ST_GeomFromGeoJSON($1))',
    [polygon],
  );
  const { name, lithology, ageName, ageRangeMa, description, color } = unit;
  await transaction.query(
    `INSERT INTO geo_unit_import
       (name, lithology, age_name, age_top_ma, age_bottom_ma, description, color, geometry)
     VALUES ($1, $2, $3, $4, $5, $6, $7, ST_GeomFromGeoJSON($8))`,
    [name, lithology, ageName, ...ageRangeMa, description, color, polygon],
  );
}

/** Loads the schematic map, or reloads it with the same unit IDs. */
export function loadSampleMap(pool: Pool): Promise<void> {
  return runTransaction(pool, async (transaction) => {
    // Rows that a developer has staged are moved out for this import, then restored.
    await transaction.query(`
      LOCK TABLE geo_unit_import;
      CREATE TEMPORARY TABLE staged_rows ON COMMIT DROP AS TABLE geo_unit_import;
      TRUNCATE geo_unit_import`);
    for (const layer of buildLayers()) await stageLayer(transaction, layer);
    await transaction.query('CALL import_geo_units($1)', [SOURCE_CITATION]);
    await transaction.query(`
      INSERT INTO geo_unit_import TABLE staged_rows;
      SELECT setval('geo_unit_import_id_seq', max(id)) FROM staged_rows`);
  });
}
