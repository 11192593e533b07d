import { afterAll, expect, test } from 'vitest';
import { migrateDatabase } from '../../src/database/migrate.js';
import { connectPool } from '../../src/database/pool.js';
import { listGeoUnits } from '../../src/geology/geoUnitQueries.js';
import { createTestDatabase, silentLogger } from '../support/databases.js';
import { restoreDump } from '../support/releasedServer.js';

const database = await createTestDatabase('template0');
await restoreDump(database.url);
const pool = await connectPool(database.url, silentLogger);
afterAll(async () => {
  await pool.end();
  await database.dropDatabase();
});

await pool.query(`
  INSERT INTO geo_units (id, source_citation, name, lithology, age_name, description) VALUES
    ('a', 'Placeholders', 'Shale', 'N/A', 'no data', '<Null>'),
    ('b', 'Placeholders', 'unknown', 'granite', 'Devonian', NULL),
    ('c', 'Placeholders', 'no data', NULL, 'no data', NULL);
  UPDATE geo_units SET age_top_ma = 0, age_bottom_ma = 0 WHERE id IN ('b', 'c');
  INSERT INTO geo_unit_polygons
    SELECT id, ST_MakeEnvelope(40, 40, 42, 42, 4326) FROM unnest(ARRAY['a', 'b', 'c']) AS id;
  INSERT INTO map_contexts
      (investigation_id, geo_unit_id, source_citation, name, lithology, age_name, description,
        age_top_ma, age_bottom_ma)
    SELECT (SELECT id FROM investigations LIMIT 1),
      id, source_citation, name, lithology, age_name, description, age_top_ma, age_bottom_ma
    FROM geo_units WHERE source_citation = 'Placeholders'`);
await migrateDatabase(pool, silentLogger);

test('stored units lose their placeholders, and one with nothing else leaves the map', async () => {
  expect(await listGeoUnits(pool, { lat: 41, lon: 41, radiusKm: 1 })).toMatchObject([
    { id: 'a', name: 'Shale', lithology: null, ageName: null, description: null },
    {
      id: 'b',
      name: 'Unnamed unit',
      lithology: 'granite',
      ageName: 'Devonian',
      ageTop_Ma: null,
      ageBottom_Ma: null,
    },
  ]);
});

test('stored attachments lose their placeholders, and all are kept', async () => {
  const { rows } = await pool.query(
    "SELECT * FROM map_contexts WHERE source_citation = 'Placeholders' ORDER BY geo_unit_id",
  );

  expect(rows).toMatchObject([
    { name: 'Shale', lithology: null, age_name: null, description: null },
    {
      name: 'Unnamed unit',
      lithology: 'granite',
      age_name: 'Devonian',
      age_top_ma: null,
      age_bottom_ma: null,
    },
    { name: 'Unnamed unit', age_name: null },
  ]);
});
