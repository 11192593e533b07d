import { grantConsent, runInvestigation, setCreditBalance } from '../support/api';
import { API_URL } from '../support/environment';
import { exportNotebook, getEntryRows, queueInvestigation } from '../support/fieldbook';
import { expect, test } from '../support/fixtures';
import { getButton, getVisibleText, openForm, openTab, signIn } from '../support/pages';
import { getSummary } from '../support/result';

test('check 10: an offline investigation is queued, and processes when the connection returns', async ({
  page,
  context,
  user,
}) => {
  await grantConsent(user);
  await signIn(page);
  await context.setOffline(true);

  await queueInvestigation(page, ['granite']);
  await expect(getVisibleText(page, 'Queued')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getEntryRows(page)).toContainText('Queued');
  await openTab(page, 'Fieldbook');
  await expect(getEntryRows(page)).toContainText('Queued');

  await context.setOffline(false);

  await expect(getEntryRows(page)).toContainText('Granite');
  expect(await (await user.api.get('/investigations/versions')).json()).toHaveLength(1);
  expect(await (await user.api.get('/account')).json()).toMatchObject({ quickScansRemaining: 4 });
});

test('check 12: a deleted investigation leaves the list, and its image is not found', async ({
  page,
  user,
}) => {
  const { images } = await runInvestigation(user);
  async function getImageStatus(size: string) {
    const url = `/images/${images[0].storageKey}?size=${size}`;
    return (await user.api.get(url, { failOnStatusCode: false })).status();
  }
  expect(await getImageStatus('full')).toBe(200);
  await signIn(page);
  await openTab(page, 'Fieldbook');
  await getEntryRows(page).click();

  await getButton(page, 'More actions').click();
  await getButton(page, 'Delete investigation').click();
  await getButton(page, 'Delete').click();

  await expect(getVisibleText(page, 'Your Fieldbook is empty')).toBeVisible();
  expect(await getImageStatus('full')).toBe(404);
  expect(await getImageStatus('thumbnail')).toBe(404);
});

test('after a restart, a sync with no change is answered 304', async ({ page, user }) => {
  await runInvestigation(user);
  await signIn(page);
  await expect(getEntryRows(page)).toContainText('Granite');

  const response = page.waitForResponse(`${API_URL}/investigations/versions`);
  await page.reload();

  expect((await response).status()).toBe(304);
});

test('a submit whose response is lost is charged once', async ({ page, context, user }) => {
  await grantConsent(user);
  await signIn(page);
  await context.setOffline(true);
  await queueInvestigation(page, ['granite']);
  await page.route(`${API_URL}/investigations/*/submit`, async (route) => {
    await route.fetch();
    await route.abort();
  });

  await context.setOffline(false);

  await expect(getVisibleText(page, 'Best fit · not tested')).toBeVisible();
  expect(await (await user.api.get('/account')).json()).toMatchObject({ quickScansRemaining: 4 });
});

test('a Deep Analysis of three tall photos takes two pages of the PDF', async ({ page, user }) => {
  await grantConsent(user);
  await setCreditBalance(user, 1);
  await signIn(page);
  await openForm(page);
  const buffer = await page.screenshot({ clip: { x: 0, y: 0, width: 300, height: 800 } });
  const chooser = page.waitForEvent('filechooser');
  await getButton(page, 'Library').click();
  await (
    await chooser
  ).setFiles(Array(3).fill({ name: 'core.png', mimeType: 'image/png', buffer }));
  await expect(getButton(page, 'View photo 3')).toBeVisible();
  await page.getByRole('radio', { name: /^Deep Analysis/ }).click();
  await getButton(page, /^Submit/).click();
  await expect(getSummary(page)).toBeVisible();
  await getButton(page, 'Back').click();
  await openTab(page, 'Fieldbook');

  const pdf = await (await exportNotebook(page)).pdf({ preferCSSPageSize: true });

  expect(pdf.toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(2);
});
