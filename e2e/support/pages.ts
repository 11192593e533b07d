import type { Page } from '@playwright/test';
import { expect } from './fixtures';
import { getPhotoPath } from './photos';

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

/** Screens below the top one stay in the page, hidden. */
export function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

export async function signIn(page: Page) {
  await page.goto('/');
  await getButton(page, 'Use an empty account').click();
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
}

export async function openTab(page: Page, name: string) {
  await page.getByRole('tab', { name }).click();
}

export async function openForm(page: Page) {
  await getButton(page, 'Capture evidence').click();
}

/** Adds illustrations to a form that has no photo yet. */
export async function addPhotos(page: Page, photoNames: string[], sourceName = 'Library') {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, sourceName).click();
  await (await fileChooser).setFiles(photoNames.map(getPhotoPath));
  await expect(getButton(page, `View photo ${photoNames.length}`)).toBeVisible();
}

export async function askFollowUp(page: Page, question: string) {
  await page.getByLabel('Follow-up question').fill(question);
  await getButton(page, 'Send follow-up').click();
}
