import type { Page } from '@playwright/test';
import { API_URL } from './environment';
import { expect, type TestUser } from './fixtures';
import { getButton } from './pages';

export const VERIFY_URL = `${API_URL}/store/verify`;

/** `scenario` is one of those in dev/fakeBilling.ts. */
export async function setBillingScenario(page: Page, scenario: string) {
  await page.evaluate((value) => localStorage.setItem('dev/billingScenario', value), scenario);
}

export function countUnfinishedPurchases(page: Page) {
  return page.evaluate(
    () => Object.keys(localStorage).filter((key) => key.includes('dev/purchases/')).length,
  );
}

export async function openStore(page: Page) {
  await getButton(page, /Open the Store$/).click();
  await expect(page.getByRole('heading', { name: 'Store' })).toBeVisible();
}

export function getBuyButton(page: Page, creditCount: number) {
  return getButton(page, new RegExp(`^Buy ${creditCount} credits`));
}

export async function expectBalance(page: Page, creditBalance: number) {
  await expect(page.getByLabel(`Balance: ${creditBalance} Deep Analysis credit`)).toBeVisible();
}

export async function listLedgerDeltas(user: TestUser) {
  const entries: { delta: number }[] = await (await user.api.get('/store/history')).json();
  return entries.map(({ delta }) => delta);
}
