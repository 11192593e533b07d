import { act, screen, within } from '@testing-library/react-native';
import { buildDraft, buildRecord } from '../../support/builders';
import { pressButton } from '../../support/renderApp';
import {
  getMapProps,
  panMap,
  renderExplore,
  revisitExplore,
  tapMap,
} from '../../support/renderExplore';

const POSITION = { lat: 39.65, lon: -105.2, accuracyMeters: 6 };
const location = { lat: 39.66, lon: -105.2, accuracyMeters: 6, photoId: null };

function getStopCard() {
  return within(screen.getByTestId('stop-card'));
}

async function selectStop(records = [buildRecord(POSITION)]) {
  const context = await renderExplore({ records });
  await tapMap(POSITION.lat, POSITION.lon);
  return context;
}

test('only records with a position are drawn', async () => {
  await renderExplore({ records: [buildRecord(POSITION), buildRecord({ lat: null, lon: null })] });

  expect(getMapProps().stopPositions).toMatchObject([POSITION]);
});

test('a queued stop is drawn, and an unfinished draft is not', async () => {
  await renderExplore({
    drafts: [
      buildDraft({ location, status: { kind: 'queued', run: null } }),
      buildDraft({ location: { ...location, lat: 1 } }),
    ],
    configure: ({ setOnline }) => setOnline(false),
  });

  expect(getMapProps().stopPositions).toMatchObject([{ lat: 39.66, lon: -105.2 }]);
});

test('a tap highlights the stop instead of the unit under it', async () => {
  await selectStop();

  expect(getMapProps()).toMatchObject({ selectedStopPosition: POSITION, selectedUnitId: null });
});

test('the card shows the time as it was captured', async () => {
  await selectStop([
    buildRecord({ ...POSITION, capturedAt: '2027-01-04T21:00:00.000Z', utcOffsetMinutes: 720 }),
  ]);

  expect(getStopCard().getByText(/5 Jan, 09:00/)).toBeOnTheScreen();
});

test('the card opens its record', async () => {
  await selectStop();

  await pressButton(/Quarry block/);

  expect(await screen.findByRole('heading', { name: 'Observations' })).toBeOnTheScreen();
});

test('every stop at one position is reachable, newest first', async () => {
  await selectStop([
    buildRecord({ ...POSITION, title: 'Lower bed', capturedAt: '2027-01-05T09:00:00.000Z' }),
    buildRecord({ ...POSITION, title: 'Upper bed', capturedAt: '2027-01-05T09:10:00.000Z' }),
  ]);
  expect(screen.getByTestId('stop-card')).toHaveTextContent(/1 of 2 here.*Upper bed/);

  await pressButton('Next stop');

  expect(screen.getByTestId('stop-card')).toHaveTextContent(/2 of 2 here.*Lower bed/);
});

test.each([
  [12, POSITION],
  [14, null],
])('at zoom %d, a tap 220 m from a stop selects %j', async (zoom, expectedPosition) => {
  await renderExplore({ records: [buildRecord(POSITION)] });
  await panMap(39.65, -105.2, zoom);

  await tapMap(39.652, -105.2);

  expect(getMapProps().selectedStopPosition).toEqual(expectedPosition);
});

test('a stop that is tapped on the world map is zoomed in on', async () => {
  await renderExplore({ records: [buildRecord(POSITION)] });
  await panMap(25, -30, 1);

  await tapMap(40, -105);

  expect(getMapProps().cameraTarget).toMatchObject({ center: POSITION, zoom: 12 });
});

test('a tap elsewhere closes the card without opening a unit', async () => {
  await selectStop();

  await tapMap(39.65, -105.15);

  expect(getMapProps()).toMatchObject({ selectedStopPosition: null, selectedUnitId: null });
  expect(screen.getByText('Mapped where you stand')).toBeOnTheScreen();
});

test('the card of a record that another phone deleted closes on focus', async () => {
  const { serverData } = await selectStop();
  serverData.records = [];

  await revisitExplore();

  expect(screen.queryByTestId('stop-card')).toBeNull();
});

test('the scale bar changes during a zoom gesture', async () => {
  await renderExplore();

  act(() => getMapProps().onViewportChange({ center: POSITION, zoom: 13 }));

  expect(screen.getByLabelText('Scale bar, 500 m')).toBeOnTheScreen();
});

test('the world map has no scale bar', async () => {
  await renderExplore();

  await panMap(25, -30, 1);

  expect(screen.queryByLabelText(/^Scale bar/)).toBeNull();
});
