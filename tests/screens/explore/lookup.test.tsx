import { act, screen } from '@testing-library/react-native';
import { createErrorResponse, hangRequest, throwNetworkError } from '../../support/fakeApi';
import { buildGeoUnit, DAKOTA_GROUP } from '../../support/geoUnits';
import { advanceTime, pressButton } from '../../support/renderApp';
import { getMapProps, listDrawnUnitIds, panMap, renderExplore } from '../../support/renderExplore';

const STATUS_PATTERN = /^(Loading map|No mapped units|Map data unavailable|The map units didn’t)/;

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
