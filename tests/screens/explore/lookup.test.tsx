import { act, screen } from '@testing-library/react-native';
import { createErrorResponse, hangRequest, throwNetworkError } from '../../support/fakeApi';
import { buildGeoUnit, buildRing, DAKOTA_GROUP } from '../../support/geoUnits';
import { advanceTime, pressButton } from '../../support/renderApp';
import {
  getMapProps,
  listDrawnUnitIds,
  panMap,
  renderExplore,
  revisitExplore,
} from '../../support/renderExplore';

const STATUS_PATTERN =
  /^(Loading map|No mapped units|Map data unavailable|The map units didn’t|Too many)/;

function renderWithResponse(handler: () => unknown) {
  return renderExplore({ configure: ({ api }) => api.setHandler('GET /geounits', handler) });
}

test('one request draws the units within 10 km and names the unit underfoot', async () => {
  const { api } = await renderExplore();

  expect(api.listRequests('GET /geounits')).toMatchObject([
    { query: { lat: 39.67, lon: -105.2, radiusKm: 10 } },
  ]);
  expect(listDrawnUnitIds()).toEqual(['dakota-group', 'morrison-formation']);
  expect(screen.getByLabelText('Mapped where you stand: Morrison Formation')).toBeOnTheScreen();
});

test.each([
  ['a pending request', hangRequest, 'Loading map units…'],
  ['an empty response', () => [], 'No mapped units here'],
  ['an unreachable server', throwNetworkError, 'Map data unavailable offline'],
  ['a server error', () => createErrorResponse(500, 'internal_error'), 'The map units didn’t load'],
  [
    'a rate limit',
    () => createErrorResponse(429, 'rate_limited', 60),
    'Too many areas in a short time',
  ],
])('%s shows its own status and no other', async (_description, handler, expectedStatus) => {
  await renderWithResponse(handler);

  expect(screen.getByText(STATUS_PATTERN)).toHaveTextContent(expectedStatus);
});

test('Retry loads the units after a server error', async () => {
  const { api } = await renderWithResponse(() => createErrorResponse(500, 'internal_error'));
  api.setHandler('GET /geounits', () => [DAKOTA_GROUP]);

  await pressButton('Retry');

  expect(await screen.findByText('1 unit within 10 km')).toBeOnTheScreen();
});

test('Retry after a pan also reloads the unit underfoot', async () => {
  const { api } = await renderWithResponse(() => createErrorResponse(503, 'internal_error', 600));
  await panMap(39.7, -105.1);
  api.restoreRoute('GET /geounits');

  await pressButton('Retry');

  expect(
    await screen.findByLabelText('Mapped where you stand: Morrison Formation'),
  ).toBeOnTheScreen();
});

test('a rate-limited lookup is repeated once, after Retry-After', async () => {
  const { api } = await renderWithResponse(() => createErrorResponse(429, 'rate_limited', 60));
  api.restoreRoute('GET /geounits');

  await advanceTime(61_000);

  expect(screen.getByText('2 units within 10 km')).toBeOnTheScreen();
  expect(api.listRequests('GET /geounits')).toHaveLength(2);
});

test('"No mapped units here" is replaced on focus once a map has been imported', async () => {
  const { serverData } = await renderExplore({ units: [] });
  serverData.geoUnits = [DAKOTA_GROUP];

  await revisitExplore();

  expect(screen.queryByText('No mapped units here')).toBeNull();
  expect(listDrawnUnitIds()).toEqual(['dakota-group']);
});

test.each([
  [49, '49 units within 10 km'],
  [50, 'The nearest 50 units'],
])('a response of %d units is labelled "%s"', async (length, expectedLabel) => {
  await renderExplore({
    units: Array.from({ length }, (_, index) => buildGeoUnit({ name: `Unit ${index}` })),
  });

  expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
});

describe('6.7 km north of the edge of the map', () => {
  const units = [buildGeoUnit({ rings: [buildRing(-105.3, 39.5, -105.1, 39.61)] })];

  test('the card gives the distance and direction of the nearest unit', async () => {
    await renderExplore({ units });

    expect(screen.getByText('Nothing is mapped where you stand')).toBeOnTheScreen();
    expect(screen.getByText('Nearest unit · 6.7 km south')).toBeOnTheScreen();
  });

  test('the card selects that unit and moves the camera to it', async () => {
    await renderExplore({ units });

    await pressButton(/Nothing is mapped where you stand/);

    expect(getMapProps()).toMatchObject({
      selectedUnitId: 'morrison-formation',
      cameraTarget: { center: { lat: 39.61, lon: expect.closeTo(-105.2, 5) } },
    });
  });
});

test('the units load by themselves when the connection returns', async () => {
  const { setOnline } = await renderExplore({ configure: (context) => context.setOnline(false) });
  expect(screen.getByText('Map data unavailable offline')).toBeOnTheScreen();

  act(() => setOnline(true));

  expect(await screen.findByText('2 units within 10 km')).toBeOnTheScreen();
});

test('a pan requests only the area where it ends, with a wrapped longitude', async () => {
  const { api } = await renderExplore();

  act(() => getMapProps().onViewportChange({ center: { lat: -16.8, lon: 179.9 }, zoom: 12 }));
  await advanceTime(100);
  await panMap(-16.8, 180.1);

  expect(api.listRequests('GET /geounits').map(({ query }) => query.lon)).toEqual([-105.2, -179.9]);
});

test.each([
  ['is loading', hangRequest, '2 units within 10 km'],
  ['is unreachable', throwNetworkError, '2 units loaded earlier'],
])('the drawn units stay while the next area %s', async (_description, handler, expectedLabel) => {
  const { api } = await renderExplore();
  api.setHandler('GET /geounits', handler);

  await panMap(39.7, -105.1);

  expect(listDrawnUnitIds()).toEqual(['dakota-group', 'morrison-formation']);
  expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
});

test('a late response for an earlier area is ignored', async () => {
  const { api } = await renderExplore();
  const staleUnits = [buildGeoUnit({ name: 'Stale unit' })];
  api.setHandler(
    'GET /geounits',
    () => new Promise((resolve) => setTimeout(resolve, 5000, staleUnits)),
  );
  await panMap(40, -105);
  api.setHandler('GET /geounits', () => [buildGeoUnit({ name: 'Current unit' })]);
  await panMap(41, -105);

  await advanceTime(5000);

  expect(listDrawnUnitIds()).toEqual(['current-unit']);
});

test('the unit underfoot stays the same after a pan to another area', async () => {
  const { api } = await renderExplore();
  api.setHandler('GET /geounits', () => [DAKOTA_GROUP]);

  await panMap(39.65, -105.11);

  expect(screen.getByLabelText('Mapped where you stand: Morrison Formation')).toBeOnTheScreen();
});

test('a map that is zoomed far out sends no request', async () => {
  const { api } = await renderExplore();

  await panMap(20, -40, 3);

  expect(screen.getByText('Zoom in to see map units')).toBeOnTheScreen();
  expect(api.listRequests('GET /geounits')).toHaveLength(1);
});
