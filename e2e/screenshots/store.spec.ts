import { setCreditBalance } from '../support/api';
import { queryDatabase } from '../support/database';
import { API_URL } from '../support/environment';
import { expect, test } from '../support/fixtures';
import { getButton, getVisibleText, signIn } from '../support/pages';
import { captureScreen, scrollToSection } from '../support/screenshots';
import {
  expectBalance,
  getBuyButton,
  openStore,
  setBillingScenario,
  VERIFY_URL,
} from '../support/store';

test.beforeEach(({ page }) => signIn(page));

test('loading', async ({ page }) => {
  await page.route(`${API_URL}/store/*`, () => {});
  await openStore(page);
  await expect(page.getByLabel('Loading packs')).toBeVisible();
  await captureScreen(page, 'store-loading');
});

test('no history, then a purchase', async ({ page }) => {
  await openStore(page);
  await expect(getVisibleText(page, 'No history yet')).toBeVisible();
  await captureScreen(page, 'store-empty');
  await getBuyButton(page, 10).click();
  await expect(getVisibleText(page, 'Bought 10 credits')).toBeVisible();
  await captureScreen(page, 'store-success');
});

test('history, then Restore after a refund', async ({ page, user }) => {
  await setCreditBalance(user, 2);
  await openStore(page);
  await expectBalance(page, 2);
  await expect(getVisibleText(page, 'Bought 3 credits')).toBeVisible();
  await captureScreen(page, 'store');
  await queryDatabase(
    `INSERT INTO credit_ledger (user_id, delta, reason) VALUES ($1, -2, 'refund')`,
    [user.id],
  );
  await getButton(page, 'Restore').click();
  await expect(getVisibleText(page, 'Purchase refunded')).toBeVisible();
  await expect(getVisibleText(page, 'Restore finished')).toBeInViewport();
  await captureScreen(page, 'store-restored');
  await scrollToSection(page, 'Purchase history');
  await captureScreen(page, 'store-history');
});

test('a cancelled checkout, then an open one', async ({ page }) => {
  await setBillingScenario(page, 'cancelled');
  await openStore(page);
  await getBuyButton(page, 30).click();
  await expect(getBuyButton(page, 30)).toBeEnabled();
  await captureScreen(page, 'store-cancelled');
  await setBillingScenario(page, 'open_sheet');
  await getBuyButton(page, 30).click();
  await expect(getBuyButton(page, 3)).toBeDisabled();
  await captureScreen(page, 'store-buying');
});

for (const { scenario, title } of [
  { scenario: 'deferred', title: 'Waiting for approval' },
  { scenario: 'declined', title: 'The purchase didn’t go through' },
]) {
  test(`a ${scenario} checkout on a scrolled screen`, async ({ page }) => {
    await setBillingScenario(page, scenario);
    await openStore(page);
    await getVisibleText(page, 'No history yet').scrollIntoViewIfNeeded();
    await getBuyButton(page, 30).click();
    await expect(getVisibleText(page, title)).toBeInViewport();
    await captureScreen(page, `store-${scenario}`);
  });
}

test('verifying', async ({ page }) => {
  await page.route(VERIFY_URL, () => {});
  await openStore(page);
  await getBuyButton(page, 10).click();
  await expect(getVisibleText(page, 'Payment received')).toBeVisible();
  await captureScreen(page, 'store-verifying');
});

for (const { name, status, code, title } of [
  { name: 'unverified', status: 503, code: 'store_unavailable', title: 'Paid, not yet confirmed' },
  { name: 'other-account', status: 403, code: 'account_mismatch', title: 'Credits not added' },
]) {
  test(`verification fails with ${code}`, async ({ page }) => {
    await page.route(VERIFY_URL, (route) =>
      route.fulfill({ status, json: { code, message: code } }),
    );
    await openStore(page);
    await getBuyButton(page, 10).click();
    await expect(getVisibleText(page, title)).toBeVisible();
    await captureScreen(page, `store-${name}`);
  });
}

test('store unavailable', async ({ page }) => {
  await setBillingScenario(page, 'unavailable');
  await openStore(page);
  await expect(getVisibleText(page, 'Packs are unavailable')).toBeVisible();
  await captureScreen(page, 'store-unavailable');
});

test('server unreachable', async ({ page }) => {
  await page.route(`${API_URL}/store/*`, (route) => route.abort());
  await openStore(page);
  await expect(getVisibleText(page, 'Your history didn’t load')).toBeVisible();
  await captureScreen(page, 'store-failed');
});

test('offline, before and after the packs have loaded', async ({ page, context }) => {
  await context.setOffline(true);
  await openStore(page);
  await expect(getVisibleText(page, 'You’re offline')).toBeVisible();
  await captureScreen(page, 'store-offline');
  await context.setOffline(false);
  await expect(getBuyButton(page, 3)).toBeEnabled();
  await context.setOffline(true);
  await expect(getBuyButton(page, 3)).toBeDisabled();
  await captureScreen(page, 'store-offline-loaded');
});

test('long localised prices', async ({ page }) => {
  await setBillingScenario(page, 'long_prices');
  await openStore(page);
  await expect(getButton(page, 'Buy 30 credits for Rp 1.199.000,00')).toBeVisible();
  await captureScreen(page, 'store-long-prices');
});
