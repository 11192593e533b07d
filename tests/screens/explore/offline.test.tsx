import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { hangRequest } from '../../support/fakeApi';
import { pressDialogButton } from '../../support/flows';
import { DAKOTA_GROUP } from '../../support/geoUnits';
import { launchApp, pressButton } from '../../support/renderApp';
import { flushQueries, listDrawnUnitIds, panMap, renderExplore } from '../../support/renderExplore';
import type { TestContext } from '../../support/testContext';

async function restartApp(context: TestContext, { isOnline = false, url = '/explore' } = {}) {
  screen.unmount();
  context.setOnline(isOnline);
  jest.setSystemTime(new Date('2027-01-12T09:00:00Z'));
  await launchApp(context, url);
  await flushQueries();
}

async function listAreaKeys() {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.includes('mapAreas'));
}

test('after an offline restart, the stored area is drawn with its date', async () => {
  await restartApp(await renderExplore());

  expect(listDrawnUnitIds()).toEqual(['dakota-group', 'morrison-formation']);
  expect(screen.getByText('Map data unavailable offline')).toBeOnTheScreen();
  expect(screen.getByText('Showing what you loaded on 9 Jan')).toBeOnTheScreen();
});

test('a stored area names the unit underfoot', async () => {
  await restartApp(await renderExplore());

  expect(screen.getByLabelText('Mapped where you stand: Morrison Formation')).toBeOnTheScreen();
});

test('an offline pan draws the stored area where it ends', async () => {
  const context = await renderExplore();
  context.serverData.geoUnits = [DAKOTA_GROUP];
  await panMap(41, -105);
  await restartApp(context);

  await panMap(41.05, -105);

  expect(listDrawnUnitIds()).toEqual(['dakota-group']);
});

test('away from every stored area, the offline notice names no date', async () => {
  await restartApp(await renderExplore());

  await panMap(41, -105);

  expect(screen.getByText('Map data unavailable offline')).toBeOnTheScreen();
  expect(screen.queryByText(/loaded/)).toBeNull();
});

test('the stored area is drawn while a lookup hangs', async () => {
  const context = await renderExplore();
  context.api.setHandler('GET /geounits', hangRequest);

  await restartApp(context, { isOnline: true });

  expect(listDrawnUnitIds()).toEqual(['dakota-group', 'morrison-formation']);
});

test('sign-out erases the stored areas', async () => {
  await restartApp(await renderExplore(), { url: '/profile' });
  expect(await listAreaKeys()).toHaveLength(2);

  await pressButton('Sign out');
  await pressDialogButton('Sign out');

  expect(await listAreaKeys()).toEqual([]);
});
