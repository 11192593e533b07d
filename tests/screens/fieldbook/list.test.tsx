import { act, screen, within } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { buildDraft, buildRecord } from '../../support/builders';
import { createErrorResponse, hangRequest } from '../../support/fakeApi';
import { createUploadContext } from '../../support/uploadContext';
import {
  advanceTime,
  enterText,
  launchApp,
  pressButton,
  pressControl,
  renderApp,
} from '../../support/renderApp';
import { buildTestedRecord } from '../../support/resultBuilders';

function buildRecords() {
  return [
    buildRecord({
      title: 'Hole 3',
      evidenceType: 'core',
      capturedAt: new Date(2027, 0, 4, 8, 30).toISOString(),
    }),
    buildRecord({
      title: 'Grès d’Annot',
      evidenceType: 'outcrop',
      mode: 'deep',
      capturedAt: new Date(2027, 0, 6, 15, 47).toISOString(),
    }),
    buildRecord({
      title: 'Road cut',
      evidenceType: 'outcrop',
      capturedAt: new Date(2027, 0, 6, 13, 5).toISOString(),
    }),
  ];
}

function listRowTitles() {
  return screen
    .queryAllByTestId('entry-row')
    .map((row) => within(row).getAllByText(/./)[0].props.children);
}

test('entries are newest first, under one heading a day', async () => {
  await renderApp('/fieldbook', { records: buildRecords() });

  expect(listRowTitles()).toEqual(['Grès d’Annot', 'Road cut', 'Hole 3']);
  expect(
    screen.getAllByRole('heading', { name: /January/ }).map(({ props }) => props.children),
  ).toEqual(['Wednesday 6 January', 'Monday 4 January']);
});

test.each([
  ['complete', {}, /Granite.*Medium/],
  ['processing', { status: 'processing', result: null }, /Looking closely.*Analysing/],
  ['failed', { status: 'failed', result: null, failureCode: 'timeout' }, /didn’t finish.*Failed/],
] as const)('the row of a %s record shows its outcome', async (_status, fields, expectedText) => {
  await renderApp('/fieldbook', { records: [buildRecord(fields)] });

  expect(screen.getByTestId('entry-row')).toHaveTextContent(expectedText);
});

test.each([
  ['no finding', {}, /^Limestone.*Best fit · not tested.*Medium/],
  ['two candidates left', { choices: { 1: 0 } }, /^Limestone or dolostone.*Still possible.*1 test/],
  ['one candidate left', { choices: { 0: 2, 1: 1 } }, /^Chert.*Your tests favour this.*2 tests/],
  ['no candidate left', { choices: { 0: 0, 1: 1 } }, /^None of these fits.*After 2 tests/],
  ['a determination', { determination: 'Oolite' }, /^Oolite.*Your determination.*Yours/],
])(
  'the row of an untitled record with %s leads with its name',
  async (_name, fields, expectedText) => {
    await renderApp('/fieldbook', {
      records: [buildTestedRecord({ title: 'Rock, 9 Jan, 09:38', ...fields })],
    });

    expect(screen.getByTestId('entry-row')).toHaveTextContent(expectedText);
  },
);

test('the row of a saved record shows its note, and no mode', async () => {
  const record = buildRecord({ status: 'draft', result: null, note: 'Bedding 152/38 SW' });

  await renderApp('/fieldbook', { records: [record] });

  expect(screen.getByTestId('entry-row')).toHaveTextContent(/152\/38 SW.*Rock · 09:38.*Saved/);
});

test('stops from one day in another time zone keep their day and clock times', async () => {
  const records = ['2027-01-04T21:00:00Z', '2027-01-05T11:30:00Z'].map((capturedAt) =>
    buildRecord({ capturedAt, utcOffsetMinutes: 720 }),
  );

  await renderApp('/fieldbook', { records });

  expect(screen.getByRole('heading', { name: /January/ })).toHaveTextContent('Tuesday 5 January');
  expect(screen.getByTestId('entry-list')).toHaveTextContent(/23:30.*09:00/);
});

test('a layout event that arrives after its row was deleted is ignored', async () => {
  const { serverData } = await renderApp('/fieldbook', { records: buildRecords() });
  const { onLayout } = screen.getAllByTestId('list-cell')[2].props;
  serverData.records.length = 0;
  act(() => void screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
  await screen.findByText('Your Fieldbook is empty');

  expect(() => onLayout({ nativeEvent: { layout: { width: 0, height: 0 } } })).not.toThrow();
});

test('a search is kept while one of its matches is open', async () => {
  await renderApp('/fieldbook', { records: buildRecords() });
  await enterText('Search the Fieldbook', 'road');

  await pressButton(/Road cut/);
  await pressButton('Back');

  expect(listRowTitles()).toEqual(['Road cut']);
});

test('a draft is listed beside the records', async () => {
  await renderApp('/fieldbook', { records: buildRecords(), drafts: [buildDraft()] });

  expect(screen.getAllByTestId('entry-row')[0]).toHaveTextContent(
    /Creek bed boulder.*Not finished yet.*Draft/,
  );
});

test('typing searches without regard to case and accents', async () => {
  await renderApp('/fieldbook', { records: buildRecords() });

  await enterText('Search the Fieldbook', "gres d'annot");

  expect(listRowTitles()).toEqual(['Grès d’Annot']);
});

test('the mode and evidence filters combine', async () => {
  await renderApp('/fieldbook', { records: buildRecords() });

  await pressControl('radio', 'Quick');
  await pressButton('Evidence type: Any evidence');
  await pressControl('radio', 'Outcrop');

  expect(listRowTitles()).toEqual(['Road cut']);
});

test('"No matches" leads back to the whole list', async () => {
  await renderApp('/fieldbook', { records: buildRecords() });
  await pressControl('radio', 'Deep');
  await enterText('Search the Fieldbook', 'hole');
  expect(screen.getByText('No matches')).toBeOnTheScreen();

  await pressButton('Show everything');

  expect(listRowTitles()).toHaveLength(3);
});

test('an empty Fieldbook offers a new investigation', async () => {
  await renderApp('/fieldbook');

  expect(screen.getByText('Your Fieldbook is empty')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'New investigation' })).toBeOnTheScreen();
});

test('a Fieldbook that is still loading is not called empty', async () => {
  const context = await createUploadContext();
  context.api.setHandler('GET /investigations/versions', hangRequest);

  await launchApp(context, '/fieldbook');

  expect(screen.getByLabelText('Loading your Fieldbook')).toBeOnTheScreen();
  expect(screen.queryByText('Your Fieldbook is empty')).toBeNull();
});

test('Retry loads a Fieldbook that failed to load', async () => {
  const context = await createUploadContext({ records: buildRecords() });
  context.api.setHandler('GET /investigations', () => createErrorResponse(500, 'internal_error'));
  await launchApp(context, '/fieldbook');
  expect(screen.getByText('Your Fieldbook didn’t load')).toBeOnTheScreen();
  context.api.setHandler('GET /investigations', () => context.serverData.records);

  await pressButton('Retry');

  expect(listRowTitles()).toHaveLength(3);
});

test('pulling down fetches a record from another phone', async () => {
  const { serverData } = await renderApp('/fieldbook');
  serverData.records.push(buildRecord({ title: 'From the tablet' }));

  act(() => void screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
  await advanceTime(0);

  expect(listRowTitles()).toEqual(['From the tablet']);
});

test('the refresh indicator is active from the first render after the pull', async () => {
  await renderApp('/fieldbook');

  act(() => void screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
  expect(screen.UNSAFE_getByType(RefreshControl).props.refreshing).toBe(true);

  await advanceTime(0);
  expect(screen.UNSAFE_getByType(RefreshControl).props.refreshing).toBe(false);
});

test('opening the tab fetches a record from another phone', async () => {
  const { serverData } = await renderApp('/');
  serverData.records.push(buildRecord({ title: 'From the tablet' }));

  await pressControl('tab', 'Fieldbook');

  expect(listRowTitles()).toEqual(['From the tablet']);
});

test('a list of 200 records renders a screenful of rows and requests only thumbnails', async () => {
  const { api } = await renderApp('/fieldbook', {
    records: Array.from({ length: 200 }, () => buildRecord()),
  });

  expect(screen.getAllByTestId('entry-row').length).toBeLessThan(30);
  expect(new Set(api.listRequests('GET /images/:key').map(({ query }) => query.size))).toEqual(
    new Set(['thumbnail']),
  );
});
