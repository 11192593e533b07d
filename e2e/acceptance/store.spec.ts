import { expect, test } from '../support/fixtures';
import { addPhotos, getButton, getVisibleText, openForm, signIn } from '../support/pages';
import {
  countUnfinishedPurchases,
  expectBalance,
  getBuyButton,
  listLedgerDeltas,
  openStore,
  setBillingScenario,
  VERIFY_URL,
} from '../support/store';

test('check 3: the locked Deep mode links to the Store, and a purchase enables it', async ({
  page,
}) => {
  const deepMode = page.getByRole('radio', { name: /^Deep Analysis/ });
  const noteField = page.getByLabel('Note', { exact: true });
  await signIn(page);
  await openForm(page);
  await page.getByRole('radio', { name: 'Outcrop' }).click();
  await addPhotos(page, ['cross-bedding']);
  await noteField.fill('North wall of the canyon.');
  await expect(deepMode).toBeDisabled();

  await page.getByRole('link', { name: 'Go to Store' }).click();
  await getBuyButton(page, 3).click();
  await expectBalance(page, 3);
  await getButton(page, 'Back').click();

  await expect(noteField).toHaveValue('North wall of the canyon.');
  await expect(page.getByRole('radio', { name: 'Outcrop' })).toBeChecked();
  await expect(getButton(page, 'View photo 1')).toBeVisible();
  await deepMode.click();
  await expect(getButton(page, 'Submit · 1 credit')).toBeEnabled();
});

test('check 7: a transaction that is sent twice adds its credits once', async ({ page, user }) => {
  await signIn(page);
  await openStore(page);
  const firstRequest = page.waitForRequest(VERIFY_URL);
  await getBuyButton(page, 10).click();
  await expectBalance(page, 10);

  const data = (await firstRequest).postDataJSON();
  const response = await user.api.post('/store/verify', { data, failOnStatusCode: false });
  await getButton(page, 'Restore').click();

  expect(response.status()).toBe(409);
  expect(await response.json()).toMatchObject({ creditsAdded: 10, creditBalance: 10 });
  await expect(getVisibleText(page, 'Your balance and history are up to date.')).toBeVisible();
  await expectBalance(page, 10);
  await expect(getVisibleText(page, 'Bought 10 credits')).toHaveCount(1);
  expect(await listLedgerDeltas(user)).toEqual([10]);
});

test('closing the app between payment and verification loses nothing', async ({ page, user }) => {
  await signIn(page);
  await openStore(page);
  await page.route(VERIFY_URL, (route) => route.abort());
  await getBuyButton(page, 10).click();
  await expect(getVisibleText(page, 'Paid, not yet confirmed')).toBeVisible();

  await page.goto('about:blank');
  expect(await listLedgerDeltas(user)).toEqual([]);
  await page.unroute(VERIFY_URL);
  await page.goto('/');

  await expect(getButton(page, /^10 Deep Analysis credits/)).toBeVisible();
  await expect.poll(() => countUnfinishedPurchases(page)).toBe(0);
  expect(await listLedgerDeltas(user)).toEqual([10]);
});

test('a purchase whose response is lost is retried and credited once', async ({ page, user }) => {
  await signIn(page);
  await openStore(page);
  await page.route(VERIFY_URL, (route) => route.fetch().then(() => route.abort()), { times: 1 });
  const retryResponse = page.waitForResponse(VERIFY_URL);

  await getBuyButton(page, 3).click();

  expect((await retryResponse).status()).toBe(409);
  await expect(getVisibleText(page, /^3 credits added/)).toBeVisible();
  await expect.poll(() => countUnfinishedPurchases(page)).toBe(0);
  expect(await listLedgerDeltas(user)).toEqual([3]);
});

test('a purchase that is approved later is credited on another screen', async ({ page }) => {
  await page.clock.install();
  await signIn(page);
  await setBillingScenario(page, 'deferred');
  await openStore(page);
  await getBuyButton(page, 30).click();
  await expect(getVisibleText(page, 'Waiting for approval')).toBeVisible();
  await getButton(page, 'Back').click();

  await page.clock.fastForward(15_000);

  await expect(getButton(page, /^30 Deep Analysis credits/)).toBeVisible();
});
