import type { Page } from '@playwright/test';
import { expect } from './fixtures';
import { addPhotos, getButton, getVisibleText, openForm } from './pages';

export function getEntryRows(page: Page) {
  return page.getByRole('button').and(page.getByTestId('entry-row'));
}

export function getSearchField(page: Page) {
  return page.getByRole('searchbox', { name: 'Search the Fieldbook' });
}

/** Submits illustrations while offline, and ends on the queued draft's detail screen. */
export async function queueInvestigation(page: Page, photoNames: string[]) {
  await openForm(page);
  await addPhotos(page, photoNames);
  if (photoNames.length > 1) await page.getByRole('radio', { name: /^Deep Analysis/ }).click();
  await getButton(page, /^Submit/).click();
  await expect(getVisibleText(page, /^On this phone only/)).toBeVisible();
}
