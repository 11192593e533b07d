import { readFile } from 'node:fs/promises';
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
  await expect(getVisibleText(page, /On this phone only/)).toBeVisible();
}

async function startExport(page: Page, formatName: string) {
  await getButton(page, 'Export the Fieldbook').click();
  await page.getByRole('radio', { name: formatName }).click();
  await getButton(page, 'Export').click();
}

/** Exports the Fieldbook, and returns the text of the downloaded file. */
export async function exportFile(page: Page, formatName: 'CSV' | 'GeoJSON') {
  const download = page.waitForEvent('download');
  await startExport(page, formatName);
  return readFile(await (await download).path(), 'utf8');
}

/** Exports the Fieldbook, and returns a page with the document that the preview prints. */
export async function exportNotebook(page: Page) {
  await startExport(page, 'PDF');
  const frame = page.locator('#print-frame');
  await expect(frame).toBeAttached();
  const notebookPage = await page.context().newPage();
  await notebookPage.setContent((await frame.getAttribute('srcdoc')) ?? '');
  return notebookPage;
}
