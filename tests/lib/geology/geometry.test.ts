import { findCompassDirection, findNearestPoint, findUnitAt } from '@/src/lib/geology/geometry';
import { buildUnitFeatures } from '@/src/lib/geology/mapFeatures';
import { buildGeoUnit, buildRing } from '../../support/geoUnits';

const gneiss = buildGeoUnit({ name: 'Gneiss', rings: [buildRing(0, 0, 10, 10)] });
const granite = buildGeoUnit({ name: 'Granite', rings: [buildRing(4, 4, 6, 6)] });
const multipartGranite = buildGeoUnit({
  name: 'Granite',
  geometry: {
    type: 'MultiPolygon',
    coordinates: [[buildRing(20, 0, 50, 30)], [buildRing(4, 4, 6, 6)]],
  },
});

describe('findUnitAt', () => {
  const holedGneiss = buildGeoUnit({
    name: 'Gneiss',
    rings: [buildRing(0, 0, 10, 10), buildRing(4, 4, 6, 6)],
  });

  test.each([
    ['west of the hole', 5, 2, 'Gneiss'],
    ['level with an edge of the hole', 4, 2, 'Gneiss'],
    ['in the hole', 5, 5, undefined],
    ['outside the exterior ring', 5, -1, undefined],
  ])('classifies a point %s', (_description, lat, lon, expectedName) => {
    expect(findUnitAt([holedGneiss], { lat, lon })?.name).toBe(expectedName);
  });

  test('follows a slanted edge instead of the bounding box', () => {
    const triangle = buildGeoUnit({
      rings: [
        [
          [0, 0],
          [10, 0],
          [0, 10],
          [0, 0],
        ],
      ],
    });
    expect(findUnitAt([triangle], { lat: 7, lon: 2.9 })).toBe(triangle);
    expect(findUnitAt([triangle], { lat: 7, lon: 3.1 })).toBeUndefined();
  });

  test('selects the smaller of two overlapping units, in either order', () => {
    expect(findUnitAt([gneiss, granite], { lat: 5, lon: 5 })).toBe(granite);
    expect(findUnitAt([granite, gneiss], { lat: 5, lon: 5 })).toBe(granite);
  });

  test('compares the part at the point, not the whole multipart unit', () => {
    expect(findUnitAt([gneiss, multipartGranite], { lat: 5, lon: 5 })).toBe(multipartGranite);
  });

  test('wraps a longitude beyond 180', () => {
    const unit = buildGeoUnit({ rings: [buildRing(-180, 0, -179, 1)] });
    expect(findUnitAt([unit], { lat: 0.5, lon: 180.5 })).toBe(unit);
  });
});

describe('findNearestPoint', () => {
  test('keeps an origin inside the unit', () => {
    expect(findNearestPoint(gneiss, { lat: 1, lon: 2 })).toEqual({ lat: 1, lon: 2 });
  });

  test('returns a vertex of the nearest part', () => {
    expect(findNearestPoint(multipartGranite, { lat: 3, lon: 8 })).toEqual({ lat: 4, lon: 6 });
  });

  test('returns a point between the vertices of a long edge', () => {
    expect(findNearestPoint(gneiss, { lat: 11, lon: 5 })).toEqual({ lat: 10, lon: 5 });
  });

  test('measures across longitude 180', () => {
    const unit = buildGeoUnit({ rings: [buildRing(-180, 0, -179, 1)] });
    expect(findNearestPoint(unit, { lat: 0, lon: 179.9 })).toEqual({ lat: 0, lon: -180 });
  });
});

test.each([
  [60.1, 0, 'north'],
  [59.9, 0, 'south'],
  [59.9, -0.01, 'south'],
  [60, -0.1, 'west'],
  [60.1, 0.3, 'north-east'],
])('from latitude 60, longitude 0, the point %d, %d lies %s', (lat, lon, expectedDirection) => {
  expect(findCompassDirection({ lat: 60, lon: 0 }, { lat, lon })).toBe(expectedDirection);
});

describe('buildUnitFeatures', () => {
  test('draws smaller polygons last', () => {
    const { features } = buildUnitFeatures([multipartGranite, gneiss]);
    expect(features.map(({ properties }) => properties.unitId)).toEqual([
      'granite',
      'gneiss',
      'granite',
    ]);
  });

  test('dims each colour channel', () => {
    const [feature] = buildUnitFeatures([buildGeoUnit({ color: '#ff0A64' })]).features;
    expect(feature.properties).toMatchObject({ color: '#ff0A64', dimmedColor: '#ad0744' });
  });
});
