import supertest from 'supertest';
import { expect, test } from 'vitest';
import { signInUser } from '../support/users.js';
import { formatBox, importMap, listDistances, listUnits, startMapServer } from './maps.js';

const server = await startMapServer();
const user = await signInUser(server);

test('a unit is returned with its text, ages, colour and source', async () => {
  await importMap(server, [
    {
      name: 'Morrison Formation',
      lithology: 'sandstone, mudstone',
      age_name: 'Late Jurassic',
      age_top_ma: 145,
      age_bottom_ma: 152,
      description: 'Floodplain deposits.',
      color: '#b3e3ee',
    },
  ]);

  expect(await listUnits(user)).toEqual([
    {
      id: expect.any(String),
      name: 'Morrison Formation',
      lithology: 'sandstone, mudstone',
      ageName: 'Late Jurassic',
      ageTop_Ma: 145,
      ageBottom_Ma: 152,
      description: 'Floodplain deposits.',
      color: '#b3e3ee',
      sourceCitation: 'Survey A',
      distanceKm: 0,
      geometry: { type: 'Polygon', coordinates: [expect.any(Array)] },
    },
  ]);
});

test('an unmapped area gives an empty list', async () => {
  await importMap(server, [{}]);

  expect(await listUnits(user, { lat: 40, lon: 40 })).toEqual([]);
});

test('units are ordered by distance to their edge, not to their centre', async () => {
  await importMap(server, [
    { name: 'Small', geometry: formatBox(0.02, -0.001, 0.021, 0.001) },
    { name: 'Large', geometry: formatBox(-5, -5, -0.01, 5) },
    { name: 'Underfoot', geometry: formatBox(-0.01, -0.001, 0.01, 5) },
  ]);

  expect(await listDistances(user)).toEqual([
    ['Underfoot', 0],
    ['Large', 1.114],
    ['Small', 2.227],
  ]);
});

test('a unit 10 cm away is not reported as underfoot', async () => {
  await importMap(server, [{ geometry: formatBox(0.000001, -1, 1, 1) }]);

  expect(await listDistances(user)).toEqual([['Shale', 0.001]]);
});

test('the smaller of two overlapping units comes first', async () => {
  await importMap(server, [{ name: 'Regional', geometry: formatBox(-1, -1, 1, 1) }], 'Survey B');
  await importMap(server, [{ name: 'Local' }]);

  expect(await listDistances(user)).toEqual([
    ['Local', 0],
    ['Regional', 0],
  ]);
});

test.each([
  ['north at the equator', 0, formatBox(-1, 0.09034, 1, 1), formatBox(-1, 0.09053, 1, 1)],
  ['east at the equator', 0, formatBox(0.08974, -1, 1, 1), formatBox(0.08992, -1, 1, 1)],
  ['east at latitude 70', 70, formatBox(0.2616, 69, 1, 71), formatBox(0.26213, 69, 1, 71)],
  ['diagonally', 0, formatBox(0.06367, 0.06367, 1, 1), formatBox(0.0638, 0.0638, 1, 1)],
])('9.99 km is in range and 10.01 km is not, %s', async (_direction, lat, inside, outside) => {
  await importMap(server, [
    { name: 'Inside', geometry: inside },
    { name: 'Outside', geometry: outside },
  ]);

  expect(await listDistances(user, { lat })).toEqual([['Inside', expect.closeTo(9.99, 2)]]);
});

test('radiusKm narrows the search', async () => {
  await importMap(server, [{}, { name: 'Distant', geometry: formatBox(0.02, -1, 1, 1) }]);

  expect(await listDistances(user, { radiusKm: 2 })).toEqual([['Shale', 0]]);
});

test('only the 50 nearest of 60 units are returned', async () => {
  const rows = Array.from({ length: 60 }, (_, index) => ({
    name: `Unit ${index + 1}`,
    geometry: formatBox(index / 1000, -1, (index + 1) / 1000, 1),
  }));
  await importMap(server, rows.reverse());

  const units = await listUnits(user);

  expect(units).toHaveLength(50);
  expect([units[0].name, units[49].name]).toEqual(['Unit 1', 'Unit 50']);
});

test('the 50-unit limit does not count polygons', async () => {
  const rows = Array.from({ length: 60 }, (_, index) => ({
    geometry: formatBox(index / 1000, -1, (index + 0.5) / 1000, 1),
  }));
  await importMap(server, [...rows, { name: 'Distant', geometry: formatBox(0.08, -1, 1, 1) }]);

  const [shale, distant] = await listUnits(user);

  expect(shale.geometry.coordinates).toHaveLength(60);
  expect(distant.name).toBe('Distant');
});

test.each([
  [179.99, formatBox(-179.98, -1, -179, 1), 3.34],
  [-179.99, formatBox(179, -1, 179.98, 1), 3.34],
  [180, formatBox(-180, -1, -179, 1), 0],
  [-180, formatBox(179, -1, 180, 1), 0],
])('a search at longitude %d reaches across 180', async (lon, geometry, expectedDistanceKm) => {
  await importMap(server, [{ geometry }]);

  expect(await listDistances(user, { lon })).toEqual([['Shale', expectedDistanceKm]]);
});

test.each([
  [90, formatBox(100, 89, 110, 89.95)],
  [-90, formatBox(100, -89.95, 110, -89)],
])('a search at latitude %d covers every longitude', async (lat, geometry) => {
  await importMap(server, [{ geometry }]);

  expect(await listDistances(user, { lat })).toEqual([['Shale', 5.585]]);
});

test.each([{ lat: 5e-324 }, { lon: -5e-324 }, { lat: 1e-160, lon: 1e-160 }, { radiusKm: 0.001 }])(
  'the near-zero parameters %o find the unit at the origin',
  async (query) => {
    await importMap(server, [{}]);

    expect(await listDistances(user, query)).toEqual([['Shale', 0]]);
  },
);

test.each([
  ['lon=0', 'lat'],
  ['lat=0', 'lon'],
  ['lat=&lon=0', 'lat'],
  ['lat=0&lon=%20', 'lon'],
  ['lat=north&lon=0', 'lat'],
  ['lat=1&lat=2&lon=0', 'lat'],
  ['lat=90.1&lon=0', 'lat'],
  ['lat=0&lon=-180.1', 'lon'],
  ['lat=1e400&lon=0', 'lat'],
  ['lat=0&lon=0&radiusKm=0', 'radiusKm'],
  ['lat=0&lon=0&radiusKm=5e-324', 'radiusKm'],
  ['lat=0&lon=0&radiusKm=10.1', 'radiusKm'],
])('the query "%s" gets 400 naming %s', async (query, parameterName) => {
  const { body } = await user.api.get(`/geounits?${query}`).expect(400);

  expect(body.message).toMatch(new RegExp(`^${parameterName}: `));
});

test('a lookup without a session gets 401', async () => {
  const response = await supertest(server.url).get('/geounits?lat=0&lon=0');

  expect(response.status).toBe(401);
});
