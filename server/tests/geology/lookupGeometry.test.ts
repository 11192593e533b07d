import { expect, test } from 'vitest';
import { signInUser } from '../support/users.js';
import {
  computeBounds,
  formatBox,
  formatRing,
  importMap,
  listDistances,
  listUnits,
  startMapServer,
} from './maps.js';

const server = await startMapServer();
const user = await signInUser(server);

const INTRUSION_RING = formatRing(-0.001, -0.001, 0.001, 0.001);
const INTRUSION_MAP = [
  { name: 'Gneiss', geometry: `POLYGON(${formatRing(-1, -1, 1, 1)},${INTRUSION_RING})` },
  { name: 'Granite', geometry: `POLYGON(${INTRUSION_RING})` },
];

/** One unit west and two east of a sinuous contact with a vertex about every metre. */
function buildDetailedMap() {
  const contact = Array.from({ length: 20_001 }, (_, index) => {
    const lat = (index - 10_000) / 100_000;
    return `${0.002 * Math.sin(400 * lat) + 0.0002 * Math.sin(3100 * lat)} ${lat}`;
  });
  return [
    { name: 'West', geometry: `POLYGON((-1 -1,${contact},-1 1,-1 -1))` },
    { name: 'Southeast', geometry: `POLYGON((1 -1,${contact.slice(0, 10_001)},1 0,1 -1))` },
    { name: 'Northeast', geometry: `POLYGON((1 0,${contact.slice(10_000)},1 1,1 0))` },
  ];
}

test('a point just inside a hole belongs to the unit that fills it', async () => {
  await importMap(server, INTRUSION_MAP);

  expect(await listDistances(user, { lon: 0.00098 })).toEqual([
    ['Granite', 0],
    ['Gneiss', 0.003],
  ]);
});

test('a hole survives clipping and simplification', async () => {
  await importMap(server, INTRUSION_MAP);

  const [, gneiss] = await listUnits(user);

  expect(gneiss.geometry.coordinates.map(computeBounds)).toEqual([
    [-0.09044, -0.09044, 0.09044, 0.09044],
    [-0.001, -0.001, 0.001, 0.001],
  ]);
});

test('rings wind as GeoJSON requires', async () => {
  await importMap(server, INTRUSION_MAP);

  const [, gneiss] = await listUnits(user);

  const { rows } = await server.pool.query(
    'SELECT ST_IsPolygonCCW(ST_GeomFromGeoJSON($1::text)) AS "isCounterclockwise"',
    [gneiss.geometry],
  );
  expect(rows).toEqual([{ isCounterclockwise: true }]);
});

test('a unit whose hole contains the whole search area is omitted', async () => {
  const geometry = `POLYGON(${formatRing(-2, -2, 2, 2)},${formatRing(-1, -1, 1, 1)})`;
  await importMap(server, [{ geometry }]);

  expect(await listUnits(user)).toEqual([]);
});

test('a multipart unit is one MultiPolygon of its parts in range', async () => {
  const parts = [formatRing(0.03, 0, 0.04, 0.01), formatRing(5, 5, 6, 6)];
  await importMap(server, [
    { geometry: `MULTIPOLYGON((${parts[0]}),(${parts[1]}))` },
    { geometry: formatBox(0.01, 0, 0.02, 0.01) },
  ]);

  const units = await listUnits(user);

  expect(units).toMatchObject([{ distanceKm: 1.114, geometry: { type: 'MultiPolygon' } }]);
  expect(units[0].geometry.coordinates.flat().map(computeBounds).sort()).toEqual([
    [0.01, 0, 0.02, 0.01],
    [0.03, 0, 0.04, 0.01],
  ]);
});

test('a unit 3 m wide is not simplified away', async () => {
  await importMap(server, [{ geometry: formatBox(0, 0, 0.00003, 0.00003) }]);

  const [{ geometry }] = await listUnits(user);

  expect(geometry.coordinates.map(computeBounds)).toEqual([[0, 0, 0.00003, 0.00003]]);
});

test('a contact of 20,000 vertices is simplified to under 1,000', async () => {
  await importMap(server, buildDetailedMap());

  const [west] = await listUnits(user, { lon: -0.01 });

  expect(west.geometry.coordinates[0].length).toBeLessThan(1000);
});

test('simplification leaves no gap 2 m wide between neighbours', async () => {
  await importMap(server, buildDetailedMap());

  const geometries = (await listUnits(user)).map(({ geometry }) => geometry);

  const { rows } = await server.pool.query(
    `SELECT ST_Area(ST_Buffer(
       ST_Difference(
         ST_MakeEnvelope(-0.09, -0.09, 0.09, 0.09, 4326), ST_Union(ST_GeomFromGeoJSON(geojson))
       ),
       -0.000009
     )) AS "gapArea"
     FROM unnest($1::text[]) geojson`,
    [geometries],
  );
  expect(rows).toEqual([{ gapArea: 0 }]);
});
