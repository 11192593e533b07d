import { expect, test } from 'vitest';
import { measureUnitDistances } from '../../src/geology/geoUnitQueries.js';
import { formatBox, importMap, startMapServer } from '../geology/maps.js';
import { runInvestigation } from '../support/investigations.js';
import { installStubModel } from '../support/stubModel.js';
import { signInUser } from '../support/users.js';

const server = await startMapServer();

async function importUnit(...geometries: string[]) {
  await importMap(
    server,
    geometries.map((geometry) => ({ geometry })),
  );
  return (await server.pool.query('SELECT id FROM geo_units')).rows[0].id;
}

/** Returns the interpretation prompt of a record whose attached unit ends at latitude 50. */
async function getPrompt(position = {}) {
  const model = installStubModel(server);
  const geoUnitIds = [await importUnit(formatBox(-116, 49, -115, 50))];
  await runInvestigation(await signInUser(server), { ...position, geoUnitIds });
  return model.listPrompts('evidence_interpretation')[0];
}

test.each([
  ['inside the unit', { lat: 50.5, lon: 10.5 }, [formatBox(10, 50, 11, 51)], 0],
  ['at a subnormal position', { lat: 5e-324, lon: 5e-324 }, [formatBox(-1, -1, 1, 1)], 0],
  [
    'to the nearer polygon',
    { lat: 0, lon: 0 },
    [formatBox(3, 0, 4, 1), formatBox(1, 0, 2, 1)],
    111.2,
  ],
  ['from a pole', { lat: -90, lon: 0 }, [formatBox(10, -89, 11, -88)], 111.2],
  ['along latitude 60', { lat: 60, lon: 0 }, [formatBox(1, 59, 2, 61)], 55.6],
  ['across longitude 180', { lat: 0, lon: 179.99 }, [formatBox(-179.99, -1, -179, 1)], 2.2],
])('the distance %s is measured', async (_name, position, geometries, expectedKm) => {
  const unitId = await importUnit(...geometries);

  const distancesKm = await measureUnitDistances(server.pool, position, [unitId]);

  expect(distancesKm.get(unitId)).toBeCloseTo(expectedKm, 1);
});

test('a unit that is no longer loaded has no distance', async () => {
  expect(await measureUnitDistances(server.pool, { lat: 0, lon: 0 }, ['u1'])).toEqual(new Map());
});

test('the model receives the distance of an attached unit', async () => {
  expect(await getPrompt({ lat: 50.0625, lon: -115.2539 })).toContain('"distanceKm":7');
});

test('the model receives no coordinates', async () => {
  expect(await getPrompt({ lat: 50.0625, lon: -115.2539 })).not.toMatch(/50\.06|115\.25/);
});

test('the model receives no distance for a record without a position', async () => {
  expect(await getPrompt()).not.toContain('"distanceKm"');
});
