import type { Page } from '@playwright/test';
import { runInvestigation } from '../support/api';
import {
  GEO_UNITS_URL,
  getUnitListButton,
  openExplore,
  tapMap,
  waitForMapIdle,
  waitForUnits,
} from '../support/explore';
import { expect, test } from '../support/fixtures';
import { getButton, getVisibleText, openForm, signIn } from '../support/pages';
import { captureScreen } from '../support/screenshots';

const LONG_TEXT_FIELDS = {
  name: 'Cathedral Peak Formation, upper member, rusty-weathering calcareous siltstone subunit',
  lithology: 'siltstone, dolostone, chert, grainstone, limestone, mudstone, packstone, shale',
  ageName: 'Mesoproterozoic to Middle Devonian, undivided',
  ageTop_Ma: 382.7667,
  ageBottom_Ma: 1400,
  description: 'Thin-bedded dolomitic siltstone with chert nodules and shale partings. '.repeat(18),
};

async function overrideUnderfootUnit(page: Page, fields: object) {
  await page.route(GEO_UNITS_URL, async (route) => {
    const response = await route.fetch();
    const [underfootUnit, ...otherUnits] = await response.json();
    await route.fulfill({ response, json: [{ ...underfootUnit, ...fields }, ...otherUnits] });
  });
}

async function captureMapState(page: Page, name: string, expectedText: string | RegExp) {
  await expect(getVisibleText(page, expectedText)).toBeInViewport();
  await waitForMapIdle(page);
  await captureScreen(page, `explore-${name}`);
}

test('the map, its list and a unit', async ({ page }) => {
  await openExplore(page);
  await captureMapState(page, 'map', 'Mapped where you stand');
  await tapMap(page);
  await captureMapState(page, 'unit', '152–145 Ma');
  await getButton(page, 'Close unit').click();
  await getUnitListButton(page).click();
  await captureMapState(page, 'list', 'Youngest first');
  await getButton(page, /^Silver Plume Granite/).click();
  await captureMapState(page, 'unit-precambrian', 'Mesoproterozoic');
});

test('stops on the map', async ({ page, user }) => {
  for (const [title, lat, lon] of [
    ['Stop 3, ridge crest', 39.68, -105.215],
    ['Stop 4, road cut on the north side of the hogback, lower bed', 39.67, -105.21],
    ['Stop 5, road cut on the north side of the hogback, upper bed', 39.67, -105.21],
    ['Stop 6, by the bridge', 39.67, -105.19],
  ]) {
    await runInvestigation(user, { title, lat, lon });
  }
  await openExplore(page);
  await waitForUnits(page);
  await tapMap(page, 58);
  await captureMapState(page, 'stop', /^Rock · Quick/);
  await tapMap(page, -116, -70);
  await captureMapState(page, 'stops-overlapping', '1 of 2 here');
});

test('standing outside the map', async ({ page }) => {
  await page.addInitScript(() => localStorage.setItem('dev/position', '{"lat":40.018}'));
  await openExplore(page);
  await captureMapState(page, 'unmapped', 'Nothing is mapped where you stand');
});

test('a unit with long texts and a wide age range', async ({ page }) => {
  await overrideUnderfootUnit(page, LONG_TEXT_FIELDS);
  await openExplore(page);
  await captureMapState(page, 'map-long', 'Mapped where you stand');
  await tapMap(page);
  await captureMapState(page, 'unit-long', 'Attach to investigation');
  await page.getByTestId('unit-sheet').evaluate((sheet) => (sheet.scrollTop = sheet.scrollHeight));
  await captureMapState(page, 'unit-long-end', /^Handlens supports investigation/);
});

test('a unit with only a name', async ({ page }) => {
  await overrideUnderfootUnit(page, {
    lithology: null,
    ageName: null,
    ageTop_Ma: null,
    ageBottom_Ma: null,
    description: null,
  });
  await openExplore(page);
  await waitForUnits(page);
  await tapMap(page);
  await captureMapState(page, 'unit-no-age', 'This map gives no age in years.');
});

test('attaching a unit', async ({ page, user }) => {
  await runInvestigation(user, {
    title: 'Road cut on the north side of the hogback, below the second marker bed',
  });
  await openExplore(page);
  await getButton(page, /^Mapped where you stand/).click();
  await getButton(page, 'Attach to investigation').click();
  await getButton(page, 'Start a new investigation').click();
  await getButton(page, 'Remove Morrison Formation').scrollIntoViewIfNeeded();
  await captureScreen(page, 'capture-map-context');
  await getButton(page, 'Close').click();
  await getButton(page, 'Keep draft').click();
  await getButton(page, /^Mapped where you stand/).click();
  await getButton(page, 'Attach to investigation').click();
  await captureMapState(page, 'attach', 'Already attached');
  await getButton(page, /^Road cut.*, Rock/).click();
  await captureMapState(page, 'attached', 'View investigation');
  await getButton(page, 'View investigation').click();
  await getButton(page, /^Morrison Formation, /).scrollIntoViewIfNeeded();
  await captureScreen(page, 'result-map-context');
  await getButton(page, /^Morrison Formation, /).click();
  await captureScreen(page, 'result-map-context-unit');
  await getButton(page, 'Close sheet').click();
  await getButton(page, 'Remove Morrison Formation').click();
  await captureScreen(page, 'result-map-context-removal');
});

test('the form offers the unit at its location', async ({ page }) => {
  await signIn(page);
  await openForm(page);
  await getButton(page, 'Add current location').click();
  await getButton(page, 'Attach Morrison Formation').scrollIntoViewIfNeeded();
  await expect(getVisibleText(page, 'Mapped here')).toBeInViewport();
  await captureScreen(page, 'capture-map-suggestion');
});

for (const [scenario, title] of [
  ['undetermined', 'See what’s underfoot'],
  ['denied', 'Location access is off'],
  ['disabled', 'Location services are off'],
  ['no_fix', 'Position not found'],
]) {
  test(`location scenario ${scenario}`, async ({ page }) => {
    await openExplore(page, scenario);
    await waitForUnits(page);
    await captureMapState(page, `location-${scenario.replace('_', '-')}`, title);
  });
}

test('loading', async ({ page }) => {
  await page.route(GEO_UNITS_URL, () => {});
  await openExplore(page);
  await captureMapState(page, 'loading', 'Loading map units…');
});

test('no mapped units', async ({ page }) => {
  await page.route(GEO_UNITS_URL, (route) => route.fulfill({ json: [] }));
  await openExplore(page);
  await captureMapState(page, 'empty', 'No mapped units here');
});

test('a server error', async ({ page }) => {
  const json = { code: 'internal_error', message: 'Internal error.' };
  await page.route(GEO_UNITS_URL, (route) => route.fulfill({ status: 500, json }));
  await openExplore(page);
  await captureMapState(page, 'error', 'The map units didn’t load');
});

test('offline', async ({ page, context }) => {
  await openExplore(page);
  await waitForUnits(page);
  await context.setOffline(true);
  await captureMapState(page, 'offline', 'Map data unavailable offline');
});

test('zoomed far out', async ({ page }) => {
  await openExplore(page);
  await waitForUnits(page);
  await expect(async () => {
    await page.getByRole('region', { name: 'Map' }).press('Shift+Minus');
    expect(await getVisibleText(page, 'Zoom in to see map units').isVisible()).toBe(true);
  }).toPass();
  await captureMapState(page, 'zoomed-out', 'Zoom in to see map units');
});

test('a build without a map view', async ({ page }) => {
  await page.addInitScript(() => localStorage.setItem('dev/map', 'none'));
  await openExplore(page);
  await expect(getVisibleText(page, 'Youngest first')).toBeVisible();
  await captureScreen(page, 'explore-without-map');
});
