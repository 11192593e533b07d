import AsyncStorage from '@react-native-async-storage/async-storage';
import { createMapAreaStore } from '@/src/lib/geology/mapAreaStore';
import { NOW, USER_ID } from '../../support/builders';
import { buildGeoUnit, buildRing } from '../../support/geoUnits';

function buildArea(lat: number, units = [buildGeoUnit()]) {
  return { center: { lat, lon: 0 }, loadedAt: NOW, units };
}

async function saveAreas(latitudes: number[]) {
  const store = createMapAreaStore(USER_ID);
  await Promise.all(latitudes.map((lat) => store.saveArea(buildArea(lat))));
}

function findArea(lat: number) {
  return createMapAreaStore(USER_ID).findArea({ lat, lon: 0 });
}

test('an area is read back with its text, parts and holes', async () => {
  const coordinates = [
    [buildRing(-115.25001, 50.62499, -115.1, 50.7), buildRing(-115.2, 50.65, -115.19, 50.66)],
    [buildRing(179.99999, -16.8, 180, -16.7)],
  ];
  const area = buildArea(0, [buildGeoUnit({ geometry: { type: 'MultiPolygon', coordinates } })]);

  await createMapAreaStore(USER_ID).saveArea(area);

  expect(await findArea(0)).toEqual(area);
});

test.each([
  [0.04, 0],
  [0.06, 0.1],
  [0.27, 0.1],
  [0.29, undefined],
])('from latitude %d, the nearest area in view is at %s', async (lat, expectedLat) => {
  await saveAreas([0, 0.1]);

  expect((await findArea(lat))?.center.lat).toBe(expectedLat);
});

test('an eleventh area evicts the least recently loaded', async () => {
  await saveAreas([1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 1, 11]);

  expect(await findArea(1)).not.toBeNull();
  expect(await findArea(2)).toBeNull();
  expect(await AsyncStorage.getAllKeys()).toHaveLength(11);
});

test('twenty short pans do not evict another area', async () => {
  await saveAreas([1, ...Array.from({ length: 20 }, (_, index) => 2 + index / 200)]);

  expect(await findArea(1)).not.toBeNull();
});

test('an area over the size limit keeps its nearest units', async () => {
  const units = ['Near', 'Middle', 'Far'].map((name) =>
    buildGeoUnit({ name, description: '岩'.repeat(240_000) }),
  );

  await createMapAreaStore(USER_ID).saveArea(buildArea(0, units));

  expect((await findArea(0))?.units.map(({ name }) => name)).toEqual(['Near', 'Middle']);
});
