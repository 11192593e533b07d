import { beforeEach, expect, test } from 'vitest';
import { loadSampleMap } from '../../dev/sampleMap.js';
import { geoUnitSchema } from '../../src/geology/schemas.js';
import { signInUser } from '../support/users.js';
import { importMap, listNames, listUnits, stageRows, startMapServer } from './maps.js';

const MORRISON = { lat: 39.67, lon: -105.2 };

const server = await startMapServer();
const user = await signInUser(server);

beforeEach(() => loadSampleMap(server.pool));

test('the centre lies in the Morrison Formation, from a source marked schematic', async () => {
  const [unit] = await listUnits(user, MORRISON);

  expect(unit).toMatchObject({
    name: 'Morrison Formation',
    distanceKm: 0,
    sourceCitation: expect.stringContaining('schematic'),
  });
});

test('the 13 units around the centre match the published schema', async () => {
  const units = await listUnits(user, MORRISON);

  expect(geoUnitSchema.array().length(13).parse(units)).toEqual(units);
});

test('loading again keeps the unit IDs', async () => {
  const expectedIds = (await listUnits(user, MORRISON)).map(({ id }) => id);

  await loadSampleMap(server.pool);

  expect((await listUnits(user, MORRISON)).map(({ id }) => id)).toEqual(expectedIds);
});

test('loading keeps the rows staged for another map', async () => {
  await stageRows(server, [{ name: 'Basalt' }]);

  await loadSampleMap(server.pool);

  expect(await listUnits(user)).toEqual([]);
  await importMap(server, [{ name: 'Chalk' }]);
  expect(listNames(await listUnits(user)).sort()).toEqual(['Basalt', 'Chalk']);
});
