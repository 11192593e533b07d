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

/** Returns the area in square degrees of each stored polygon that is valid. */
async function listValidAreas() {
  const { rows } = await server.pool.query(
    'SELECT ST_Area(geometry) AS area FROM geo_unit_polygons WHERE ST_IsValid(geometry) ORDER BY 1',
  );
  return rows.map(({ area }) => area);
}

test('a polygon in UTM is reprojected to longitude and latitude', async () => {
  const geometry = `SRID=32613;${formatBox(500_000, 4_400_000, 501_000, 4_401_000)}`;
  await importMap(server, [{ geometry }]);

  const [unit] = await listUnits(user, { lat: 39.755, lon: -104.995 });

  expect(computeBounds(unit.geometry.coordinates[0])).toEqual([
    -105, 39.74991, -104.98833, 39.75892,
  ]);
});

test.each([
  ['3D coordinates', 'POLYGON ZM((0 0 9 1,2 0 8 2,2 2 7 3,0 0 9 1))', [2]],
  [
    'a nested collection',
    `GEOMETRYCOLLECTION(POINT(0 0),LINESTRING(0 0,1 1),GEOMETRYCOLLECTION(${formatBox(0, 0, 2, 2)}))`,
    [4],
  ],
  [
    'a curved surface',
    'MULTISURFACE(CURVEPOLYGON(CIRCULARSTRING(-1 0,1 0,-1 0)))',
    [expect.closeTo(3.14)],
  ],
  ['a triangulated surface', 'TIN Z(((0 0 1,2 0 1,2 2 1,0 0 1)))', [2]],
  ['a self-intersecting ring', 'POLYGON((0 0,2 2,2 0,0 2,0 0))', [1, 1]],
  ['a ring with a spike', 'POLYGON((0 0,2 0,5 0,2 0,2 2,0 2,0 0))', [4]],
  [
    'a hole outside its shell',
    `POLYGON(${formatRing(0, 0, 2, 2)},${formatRing(3, 3, 4, 4)})`,
    [1, 4],
  ],
  [
    'a hole that crosses its shell',
    `POLYGON(${formatRing(0, 0, 2, 2)},${formatRing(1, 1, 3, 3)})`,
    [3],
  ],
  ['an unclosed ring', '{"type":"Polygon","coordinates":[[[0,0],[2,0],[2,2],[0,2]]]}', [4]],
  ['a polar cap from -180 to 180', formatBox(-180, -90, 180, -89), [360]],
])('%s is stored as valid polygons', async (_description, geometry, expectedAreas) => {
  await importMap(server, [{ geometry }]);

  expect(await listValidAreas()).toEqual(expectedAreas);
});

test.each([
  ['jumps from 179 to -179', formatBox(179, -1, -179, 1)],
  ['continues past 180', formatBox(179, -1, 181, 1)],
  ['continues past -180', formatBox(-181, -1, -179, 1)],
  ['crosses 180 in UTM', `SRID=32660;${formatBox(722_600, -110_700, 945_400, 110_700)}`],
])('a polygon that %s is split at 180', async (_description, geometry) => {
  await importMap(server, [{ geometry }]);

  expect(await listValidAreas()).toEqual([expect.closeTo(2, 1), expect.closeTo(2, 1)]);
  expect(await listDistances(user, { lon: 179.5 })).toEqual([['Shale', 0]]);
  expect(await listDistances(user, { lon: -179.5 })).toEqual([['Shale', 0]]);
});

test('longitudes from 0 to 360 are wrapped', async () => {
  await importMap(server, [{ geometry: formatBox(254, -1, 256, 1) }]);

  expect(await listDistances(user, { lon: -105 })).toEqual([['Shale', 0]]);
});

test.each([
  [null, 'geometry has no polygon with an area'],
  ['POLYGON EMPTY', 'geometry has no polygon with an area'],
  ['LINESTRING(0 0,1 1)', 'geometry has no polygon with an area'],
  ['POLYGON((0 0,1 1,2 2,0 0))', 'geometry has no polygon with an area'],
  [formatBox(500_000, 4_400_000, 501_000, 4_401_000), 'geometry is not in longitude and latitude'],
  [formatBox(39, -106, 40, -105), 'geometry is not in longitude and latitude'],
  [`SRID=3031;${formatBox(-1000, -1000, 1000, 1000)}`, 'geometry crosses both longitude 0 and 180'],
  [`SRID=123456;${formatBox(0, 0, 1, 1)}`, 'Cannot find SRID (123456)'],
])('the geometry %s is rejected with its row number', async (geometry, expectedCause) => {
  await expect(importMap(server, [{}, { name: 'Basalt', geometry }])).rejects.toThrow(
    `geo_unit_import row 2 ('Basalt'): ${expectedCause}`,
  );
});
