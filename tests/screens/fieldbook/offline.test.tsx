import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';
import { buildDraft, buildImage, buildProfile, buildRecord, USER_ID } from '../../support/builders';
import { FakeResponse, hangRequest } from '../../support/fakeApi';
import { buildQueuedStops, createUploadContext } from '../../support/uploadContext';
import { pressDialogButton } from '../../support/flows';
import { advanceTime, launchApp, pressButton, pressControl } from '../../support/renderApp';
import { simulateFullDisk } from '../../support/storageFaults';

const SERVER_NOTICE = /Handlens can’t be reached right now/;

/** Syncs one record without opening it, then cold-starts on the Fieldbook with no signal. */
async function restartOffline() {
  const record = buildRecord({
    title: 'Quarry block',
    mode: 'deep',
    images: [buildImage(), buildImage()],
  });
  const context = await createUploadContext({ records: [record] });
  await launchApp(context, '/fieldbook');
  await advanceTime(100);
  screen.unmount();
  context.setOnline(false);
  await launchApp(context, '/fieldbook');
  return context;
}

test('a record that was never opened reads offline after a cold start, with each photo', async () => {
  await restartOffline();

  await pressButton(/Quarry block/);
  await advanceTime(100);

  expect(screen.getByText('It cooled slowly.', { exact: false })).toBeOnTheScreen();
  expect(screen.getAllByTestId('photo')).toHaveLength(2);
});

test('offline, editing is disabled and says why', async () => {
  await restartOffline();
  expect(screen.getByText('Offline · this phone’s copy')).toBeOnTheScreen();

  await pressButton(/Quarry block/);

  expect(screen.getByRole('button', { name: 'Add observation note' })).toBeDisabled();
  expect(screen.getByText(/edits need a connection/)).toBeOnTheScreen();
});

test.each([
  ['timeouts', hangRequest],
  ['a captive portal’s HTML', () => '<html>Log in</html>'],
  ['503s', () => new FakeResponse(503, 'Service Unavailable')],
])(
  'after a cold start with no signal and then %s, the Fieldbook reads and capture works',
  async (_name, handler) => {
    const { api, setOnline } = await restartOffline();
    for (const route of ['GET /account', 'GET /investigations/versions', 'POST /investigations'])
      api.setHandler(route, handler);

    act(() => setOnline(true));
    await advanceTime(16_000);
    expect(screen.getByText('Quarry block')).toBeOnTheScreen();
    expect(screen.getByText(SERVER_NOTICE)).toBeOnTheScreen();

    await pressButton('Capture evidence');
    await pressButton('Camera');
    await pressButton('Submit · free');
    await advanceTime(16_000);
    expect(screen.getByText('Queued')).toBeOnTheScreen();
  },
);

test('a sync that failed offline does not report an outage when the signal returns', async () => {
  const { api, setOnline } = await restartOffline();
  api.setHandler('GET /investigations/versions', hangRequest);

  act(() => setOnline(true));
  await advanceTime(1000);

  expect(screen.queryByText(SERVER_NOTICE)).toBeNull();
});

test('when the signal returns far away on another tab, the draft goes with its own location and time', async () => {
  const context = await createUploadContext({ isOnline: false });
  await launchApp(context, '/fieldbook');
  await pressButton('Capture evidence');
  await pressButton('Add current location');
  await pressButton('Camera');
  await pressButton('Submit · free');
  await pressButton('Back');
  await pressControl('tab', 'Home');
  jest.setSystemTime(new Date('2027-01-10T18:00:00Z'));
  context.services.location.getPosition.mockResolvedValue({
    lat: 40.39,
    lon: -105.08,
    accuracyMeters: 6,
  });

  act(() => context.setOnline(true));
  await advanceTime(0);

  expect(context.serverData.records).toMatchObject([
    { lat: 39.67, lon: -105.2, capturedAt: expect.stringContaining('2027-01-09T09:38') },
  ]);
});

test('nothing of the first account shows when another person signs in', async () => {
  const context = await createUploadContext({ records: [buildRecord()], drafts: [buildDraft()] });
  await launchApp(context);
  await pressButton('Profile');
  await pressButton('Sign out');
  await pressDialogButton('Sign out');
  context.serverData.profile = buildProfile({ id: '22222222-2222-4222-8222-222222222222' });
  context.api.setHandler('GET /investigations/versions', hangRequest);

  await pressButton('Sign in');
  await pressControl('tab', 'Fieldbook');

  expect(screen.getByLabelText('Loading your Fieldbook')).toBeOnTheScreen();
  expect(screen.queryAllByTestId('entry-row', { includeHiddenElements: true })).toEqual([]);
});

test.each([
  ['Home', () => '/'],
  ['the Fieldbook', () => '/fieldbook'],
  ['a queued draft', (id: string) => `/investigation/${id}`],
])('%s warns when the queue costs more than the scans left', async (_name, getUrl) => {
  const drafts = buildQueuedStops(3);
  const context = await createUploadContext({
    drafts,
    profile: { quickScansRemaining: 2 },
    isOnline: false,
  });

  await launchApp(context, getUrl(drafts[0].id));

  expect(screen.getByText(/Your queue needs 3 free scans and you have 2 left/)).toBeOnTheScreen();
});

test('a draft that cannot be parsed is reported', async () => {
  const context = await createUploadContext();
  await AsyncStorage.setItem(`handlens/v1/${USER_ID}/drafts/damaged`, '{"title":');

  await launchApp(context, '/fieldbook');

  expect(screen.getByText(/1 draft can’t be opened. Nothing has been deleted/)).toBeOnTheScreen();
});

test('on a full disk, records show with a warning that they are not on the phone', async () => {
  const context = await createUploadContext({ records: [buildRecord()] });
  simulateFullDisk();

  await launchApp(context, '/fieldbook');

  expect(screen.getByText('Quarry block')).toBeOnTheScreen();
  expect(screen.getByText(/Free up some storage to read them offline/)).toBeOnTheScreen();
});
