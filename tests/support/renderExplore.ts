import { act, fireEvent, screen, within } from '@testing-library/react-native';
import type { GeoUnit } from '@/src/lib/api/generated/types.gen';
import type { GeologyMapProps } from '@/src/services/geologyMap';
import { setAppState } from './flows';
import { buildGeoUnit, DAKOTA_GROUP } from './geoUnits';
import { advanceTime, launchApp, pressControl } from './renderApp';
import { createTestContext, type TestContext, type TestOptions } from './testContext';

interface ExploreOptions extends TestOptions {
  units?: GeoUnit[];
  /** Runs before the launch. */
  configure?: (context: TestContext) => void;
}

export async function renderExplore({
  units = [buildGeoUnit(), DAKOTA_GROUP],
  configure,
  ...options
}: ExploreOptions = {}) {
  const context = await createTestContext(options);
  context.serverData.geoUnits = units;
  configure?.(context);
  await launchApp(context, '/explore');
  await flushQueries();
  return context;
}

/** The first pass renders the position or the viewport; the second, the lookup that it starts. */
export async function flushQueries() {
  await advanceTime(300);
  await advanceTime(300);
}

export function getMapProps() {
  return screen.getByTestId('geology-map').props as GeologyMapProps;
}

export function listDrawnUnitIds() {
  return getMapProps().unitFeatures.features.map(({ properties }) => properties.unitId);
}

export function getUnitSheet() {
  return within(screen.getByTestId('unit-sheet'));
}

export async function tapMap(lat: number, lon: number) {
  fireEvent.press(screen.getByTestId('geology-map'), { lat, lon });
  await flushQueries();
}

export async function panMap(lat: number, lon: number, zoom = 12) {
  act(() => getMapProps().onViewportChange({ center: { lat, lon }, zoom }));
  await flushQueries();
}

export async function returnFromSettings() {
  await setAppState('background');
  await setAppState('active');
  await flushQueries();
}

export async function revisitExplore() {
  await pressControl('tab', 'Learn');
  await pressControl('tab', 'Explore');
  await flushQueries();
}
