import type { Page } from '@playwright/test';
import { expect } from './fixtures';
import { getButton, openTab, signIn } from './pages';

export const GEO_UNITS_URL = '**/geounits?*';

/** `locationScenario` is one of those in dev/browser/location.ts. */
export async function openExplore(page: Page, locationScenario = 'granted') {
  await signIn(page);
  await page.evaluate((value) => localStorage.setItem('dev/location', value), locationScenario);
  await openTab(page, 'Explore');
}

export function getUnitListButton(page: Page) {
  return getButton(page, /^List .*\d+ units/);
}

export async function waitForMapIdle(page: Page) {
  await expect(page.getByTestId('geology-map')).toHaveAttribute('aria-busy', 'false');
}

export async function waitForUnits(page: Page) {
  await expect(getUnitListButton(page)).toBeVisible();
  await waitForMapIdle(page);
}

/** Taps at an offset in pixels from the centre of the map. */
export async function tapMap(page: Page, offsetX = 0, offsetY = 0) {
  const { width, height } = page.viewportSize()!;
  await page.mouse.click(width / 2 + offsetX, height / 2 + offsetY);
}

/** Drags horizontally, between the controls at the top and the cards at the bottom. */
export async function dragMap(page: Page, distanceX: number) {
  const { width, height } = page.viewportSize()!;
  await page.mouse.move((width - distanceX) / 2, height * 0.4);
  await page.mouse.down();
  await page.mouse.move((width + distanceX) / 2, height * 0.4, { steps: 8 });
  await page.mouse.up();
}
