import { act, fireEvent, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { buildDraft, buildRecord } from '../../support/builders';
import { createErrorResponse, loseResponse } from '../../support/fakeApi';
import { updateServerRecord } from '../../support/fakeInvestigations';
import { createTapEvent, doublePressButton } from '../../support/flows';
import { buildMapContext, DAKOTA_GROUP } from '../../support/geoUnits';
import { advanceTime, pressButton } from '../../support/renderApp';
import { flushQueries, renderExplore, revisitExplore, tapMap } from '../../support/renderExplore';
import type { TestOptions } from '../../support/testContext';

const ATTACH_ROUTE = 'POST /investigations/:id/map-contexts';

async function openPicker(options?: TestOptions) {
  const context = await renderExplore(options);
  await tapMap(39.65, -105.15);
  await pressButton('Attach to investigation');
  await flushQueries();
  return context;
}

async function openFormWithLocation() {
  const context = await renderExplore();
  await pressButton('Capture evidence');
  await pressButton('Add current location');
  await flushQueries();
  return context;
}

test('a unit attached to a saved investigation shows on its record', async () => {
  const record = buildRecord();
  const { api } = await openPicker({ records: [record] });

  await pressButton(/^Quarry block/);
  await pressButton('View investigation');

  expect(api.listRequests(ATTACH_ROUTE)).toMatchObject([
    { params: { id: record.id }, body: { geoUnitId: 'dakota-group' } },
  ]);
  expect(await screen.findByText('Added after the analysis')).toBeOnTheScreen();
});

test('the unit sheet scrolls to the notice of an attachment', async () => {
  await openPicker({ records: [buildRecord()] });
  jest.mocked(ScrollView.prototype.scrollTo).mockClear();

  await pressButton(/^Quarry block/);

  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 0, animated: false });
});

test('a unit whose response was lost shows as attached', async () => {
  const { api } = await openPicker({ records: [buildRecord()] });
  api.interceptRouteOnce(ATTACH_ROUTE, loseResponse);

  await pressButton(/^Quarry block/);

  expect(await screen.findByText('Attached to “Quarry block”')).toBeOnTheScreen();
});

test('"Attached to" is gone once the unit has been removed from the record', async () => {
  const context = await openPicker({ records: [buildRecord()] });
  await pressButton(/^Quarry block/);
  expect(await screen.findByText('Attached to “Quarry block”')).toBeOnTheScreen();
  updateServerRecord(context, { mapContexts: [] });

  await revisitExplore();

  expect(screen.queryByText(/^Attached to/)).toBeNull();
});

test('offline, a draft accepts the unit and a saved investigation does not', async () => {
  const { setOnline } = await openPicker({ drafts: [buildDraft()], records: [buildRecord()] });
  act(() => setOnline(false));
  expect(screen.getByRole('button', { name: 'Quarry block, Needs a connection' })).toBeDisabled();

  await pressButton(/^Creek bed boulder/);
  await pressButton('View investigation');

  expect(await screen.findByRole('button', { name: 'Remove Dakota Group' })).toBeOnTheScreen();
});

test('an investigation that has the unit cannot be chosen again', async () => {
  await openPicker({ records: [buildRecord({ mapContexts: [buildMapContext(DAKOTA_GROUP)] })] });

  expect(screen.getByRole('button', { name: 'Quarry block, Already attached' })).toBeDisabled();
});

test('a unit that a map reload removed is rejected with the reason', async () => {
  const { api } = await openPicker({ records: [buildRecord()] });
  api.setHandler(ATTACH_ROUTE, () => createErrorResponse(404, 'geo_unit_not_found'));

  await pressButton(/^Quarry block/);

  expect(await screen.findByText(/^This map has been updated/)).toBeOnTheScreen();
});

test('older investigations are listed on request', async () => {
  await openPicker({ records: Array.from({ length: 21 }, () => buildRecord({ images: [] })) });
  expect(screen.getAllByLabelText(/^Quarry block, Rock/)).toHaveLength(20);

  await pressButton('Show older investigations');

  expect(screen.getAllByLabelText(/^Quarry block, Rock/)).toHaveLength(21);
});

test('a new investigation opens with the unit attached', async () => {
  await openPicker();

  await pressButton('Start a new investigation');

  expect(await screen.findByRole('heading', { name: 'New investigation' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Remove Dakota Group' })).toBeOnTheScreen();
});

test('the second tap of a double tap on Attach does not reach the tab bar', async () => {
  await renderExplore();
  const captureButton = screen.getByRole('button', { name: 'Capture evidence' });
  await tapMap(39.65, -105.15);
  const tapEvent = createTapEvent();

  fireEvent.press(screen.getByRole('button', { name: 'Attach to investigation' }), tapEvent);
  fireEvent.press(captureButton, tapEvent);
  await flushQueries();

  expect(screen.getByText('Start a new investigation')).toBeOnTheScreen();
  expect(screen.queryByText('New investigation', { includeHiddenElements: true })).toBeNull();
});

test('a double tap starts one investigation', async () => {
  await openPicker();

  await doublePressButton('Start a new investigation');

  expect(screen.getAllByText('New investigation', { includeHiddenElements: true })).toHaveLength(1);
});

test('the unit that the form offers is submitted once it is attached', async () => {
  const { api } = await openFormWithLocation();
  await pressButton('Camera');

  await pressButton('Attach Morrison Formation');
  await pressButton('Submit · free');
  await flushQueries();

  expect(api.listRequests('POST /investigations')).toMatchObject([
    { body: { geoUnitIds: ['morrison-formation'] } },
  ]);
});

test('a unit that is removed in the form is offered again', async () => {
  await openFormWithLocation();
  await pressButton('Attach Morrison Formation');
  expect(screen.queryByText('Mapped here')).toBeNull();

  await pressButton('Remove Morrison Formation');
  await pressButton('Remove unit');

  expect(await screen.findByText('Mapped here')).toBeOnTheScreen();
});

test('removing the location withdraws the offer', async () => {
  await openFormWithLocation();

  await pressButton('Edit time and position');
  await pressButton('Remove location');
  await pressButton('Save');

  expect(screen.queryByText('Mapped here')).toBeNull();
});

test.each([
  ['Attach', 'Attach to investigation', () => renderExplore().then(() => tapMap(39.65, -105.15))],
  ['a row of the picker', /^Creek bed boulder/, () => openPicker({ drafts: [buildDraft()] })],
])(
  'the second tap of a double tap on %s does not press the tab bar',
  async (_title, name, openSheet) => {
    await openSheet();
    const tapEvent = createTapEvent();

    fireEvent.press(screen.getByRole('button', { name }), tapEvent);
    await advanceTime(0);
    fireEvent.press(
      screen.getByLabelText('Capture evidence', { includeHiddenElements: true }),
      tapEvent,
    );
    await flushQueries();

    expect(screen.queryByText('New investigation', { includeHiddenElements: true })).toBeNull();
  },
);
