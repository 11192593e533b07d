import { screen } from '@testing-library/react-native';
import type { LocationPermission } from '@/src/services/location';
import { setAppState } from '../../support/flows';
import { advanceTime, pressButton, pressControl } from '../../support/renderApp';
import {
  flushQueries,
  getMapProps,
  panMap,
  renderExplore,
  returnFromSettings,
} from '../../support/renderExplore';

const USER_CAMERA_TARGET = { center: { lat: 39.67, lon: -105.2 }, zoom: 12 };

function renderWithPermission(permission: LocationPermission) {
  return renderExplore({
    configure: ({ services }) => services.location.getPermission.mockResolvedValue(permission),
  });
}

test('the reason is shown before the system asks for the permission', async () => {
  const { services } = await renderWithPermission('undetermined');

  expect(screen.getByText(/uses your location to show the mapped geology/)).toBeOnTheScreen();
  expect(services.location.requestPermission).not.toHaveBeenCalled();
});

test('granting the permission centres the map on the user', async () => {
  const { location } = (await renderWithPermission('undetermined')).services;
  location.requestPermission.mockImplementation(async () => {
    location.getPermission.mockResolvedValue('granted');
    return 'granted';
  });

  await pressButton('Use my location');
  await flushQueries();

  expect(getMapProps().cameraTarget).toMatchObject(USER_CAMERA_TARGET);
});

test('a denied permission offers Settings', async () => {
  const { services } = await renderWithPermission('denied');

  await pressButton('Open Settings');

  expect(services.openSettings).toHaveBeenCalledTimes(1);
});

test('with the permission denied, a pan still loads units', async () => {
  await renderWithPermission('denied');

  await panMap(39.67, -105.2);

  expect(screen.getByText('2 units within 10 km')).toBeOnTheScreen();
  expect(screen.queryByText('Mapped where you stand')).toBeNull();
});

test('a permission granted in Settings takes effect on return, without a request', async () => {
  const { services } = await renderWithPermission('denied');
  services.location.getPermission.mockResolvedValue('granted');

  await returnFromSettings();

  expect(screen.queryByText('Location access is off')).toBeNull();
  expect(getMapProps().cameraTarget).toMatchObject(USER_CAMERA_TARGET);
  expect(services.location.requestPermission).not.toHaveBeenCalled();
});

test('after a grant in Settings, the denial is not shown while the fix is pending', async () => {
  const { location } = (await renderWithPermission('denied')).services;
  location.getPermission.mockResolvedValue('granted');
  location.getPosition.mockReturnValue(new Promise(() => {}));

  await returnFromSettings();

  expect(screen.getByText('Finding your position…')).toBeOnTheScreen();
  expect(screen.queryByText('Location access is off')).toBeNull();
});

test('a dismissed explanation returns when the user tries to recentre', async () => {
  await renderWithPermission('denied');
  await pressButton('Dismiss');
  expect(screen.queryByText('Location access is off')).toBeNull();

  await pressButton('Centre on my location');

  expect(screen.getByText('Location access is off')).toBeOnTheScreen();
});

test('disabled location services have their own explanation', async () => {
  await renderExplore({
    configure: ({ services }) => services.location.isEnabled.mockResolvedValue(false),
  });

  expect(screen.getByText('Location services are off')).toBeOnTheScreen();
});

test('a position that never arrives times out and can be retried', async () => {
  await renderExplore({
    configure: ({ services }) =>
      services.location.getPosition.mockReturnValueOnce(new Promise(() => {})),
  });
  expect(screen.getByText('Finding your position…')).toBeOnTheScreen();
  await advanceTime(20_000);
  expect(screen.getByText('Position not found')).toBeOnTheScreen();

  await pressButton('Retry');

  expect(await screen.findByText('Mapped where you stand')).toBeOnTheScreen();
});

test('the recentre button moves the camera back to an unchanged position', async () => {
  await renderExplore();
  const initialTarget = getMapProps().cameraTarget;
  await panMap(40, -104);

  await pressButton('Centre on my location');

  expect(getMapProps().cameraTarget).not.toBe(initialTarget);
  expect(getMapProps().cameraTarget).toMatchObject(USER_CAMERA_TARGET);
});

test.each([
  ['follows a user who has only zoomed', -105.2, { center: { lon: -105.18 }, zoom: 14 }],
  ['stays after a pan', -105.1, USER_CAMERA_TARGET],
])(
  'on a walk into another unit the card changes, and the camera %s',
  async (_description, viewportLon, expectedTarget) => {
    const { services } = await renderExplore();
    await panMap(39.67, viewportLon, 14);
    services.location.getPosition.mockResolvedValue({
      lat: 39.67,
      lon: -105.18,
      accuracyMeters: 6,
    });

    await advanceTime(15_000);

    expect(await screen.findByLabelText('Mapped where you stand: Dakota Group')).toBeOnTheScreen();
    expect(getMapProps().cameraTarget).toMatchObject(expectedTarget);
  },
);

test('an approximate position does not claim the unit underfoot', async () => {
  const position = { lat: 39.67, lon: -105.2, accuracyMeters: 2000 };
  await renderExplore({
    configure: ({ services }) => services.location.getPosition.mockResolvedValue(position),
  });

  expect(screen.getByLabelText('Mapped near you: Morrison Formation')).toBeOnTheScreen();
});

test('the position is not read while another tab has focus', async () => {
  const { services } = await renderExplore();
  await pressControl('tab', 'Home');

  await advanceTime(60_000);

  expect(services.location.getPosition).toHaveBeenCalledTimes(1);
});

test('the position is not read while the app is in the background', async () => {
  const { services } = await renderExplore();
  await setAppState('background');

  await advanceTime(60_000);

  expect(services.location.getPosition).toHaveBeenCalledTimes(1);
});

test.each([
  ['in the background', () => setAppState('background'), () => setAppState('active')],
  ['on another tab', () => pressControl('tab', 'Home'), () => pressControl('tab', 'Explore')],
])(
  'after an hour %s, the expired position names no unit underfoot',
  async (_description, leaveScreen, returnToScreen) => {
    const { services } = await renderExplore();
    await leaveScreen();
    await advanceTime(3_600_000);
    services.location.getPosition.mockReturnValue(new Promise(() => {}));

    await returnToScreen();

    expect(screen.getByText('Finding your position…')).toBeOnTheScreen();
    expect(screen.queryByText('Mapped where you stand')).toBeNull();
  },
);

test('a reading that times out in the background shows no failure on return', async () => {
  const { services } = await renderExplore();
  services.location.getPosition.mockReturnValue(new Promise(() => {}));
  await advanceTime(15_000);
  await setAppState('background');
  await advanceTime(30_000);

  await setAppState('active');

  expect(screen.getByText('Mapped where you stand')).toBeOnTheScreen();
  expect(screen.queryByText('Position not found')).toBeNull();
});
