import { runInvestigation, saveInvestigation } from '../support/api';
import { API_URL } from '../support/environment';
import { getEntryRows, getSearchField, queueInvestigation } from '../support/fieldbook';
import { expect, test } from '../support/fixtures';
import { getButton, getVisibleText, openTab, signIn } from '../support/pages';
import { captureScreen } from '../support/screenshots';

const VERSIONS_URL = `${API_URL}/investigations/versions`;

test('the sample account: list, search, filter and offline', async ({ page, context }) => {
  await context.unroute(`${API_URL}/auth/session`);
  await page.goto('/');
  await getButton(page, 'Sign in with the sample account').click();
  await expect(getEntryRows(page)).toHaveCount(3);
  await captureScreen(page, 'home-sample');
  await openTab(page, 'Fieldbook');
  await expect(getSearchField(page)).toBeVisible();
  await captureScreen(page, 'fieldbook');

  await getButton(page, 'Evidence type: Any evidence').click();
  await expect(page.getByRole('radio', { name: 'Field note' })).toBeInViewport();
  await captureScreen(page, 'fieldbook-evidence-filter');
  await page.getByRole('radio', { name: 'Outcrop' }).click();
  await getSearchField(page).fill('canyon');
  await expect(getEntryRows(page)).toHaveCount(1);
  await captureScreen(page, 'fieldbook-search');
  await getSearchField(page).fill('kimberlite');
  await expect(getVisibleText(page, 'No matches')).toBeVisible();
  await captureScreen(page, 'fieldbook-no-matches');
  await getButton(page, 'Show everything').click();

  await context.setOffline(true);
  await queueInvestigation(page, ['conglomerate']);
  await getButton(page, 'Back').click();
  await expect(getVisibleText(page, 'Offline · this phone’s copy')).toBeVisible();
  await captureScreen(page, 'fieldbook-offline');
});

test('loading, failed and empty', async ({ page }) => {
  let failRequests!: () => void;
  const failure = new Promise<void>((resolve) => (failRequests = resolve));
  await page.route(VERSIONS_URL, (route) => failure.then(() => route.abort()));
  await signIn(page);
  await openTab(page, 'Fieldbook');
  await expect(page.getByLabel('Loading your Fieldbook')).toBeVisible();
  await captureScreen(page, 'fieldbook-loading');

  failRequests();
  await expect(page.getByRole('heading', { name: 'Your Fieldbook didn’t load' })).toBeVisible();
  await captureScreen(page, 'fieldbook-failed');

  await page.unroute(VERSIONS_URL);
  await page.reload();
  await expect(getVisibleText(page, 'Your Fieldbook is empty')).toBeVisible();
  await captureScreen(page, 'fieldbook-empty');
});

test('an unreachable server, an unreadable draft and the longest title', async ({ page, user }) => {
  await runInvestigation(user, {
    title: 'Grès d’Annot onlap onto the Marnes Bleues above the old railway cutting, stop 14',
    evidenceType: 'field_note',
    photoNames: ['graded-bed'],
  });
  await signIn(page);
  await expect(getEntryRows(page).getByTestId('photo')).toBeVisible();
  await page.evaluate(
    (key) => localStorage.setItem(key, '{'),
    `handlens/v1/${user.id}/drafts/damaged`,
  );
  await page.route(`${API_URL}/**`, (route) => route.abort());

  await page.goto('/fieldbook');

  await expect(getButton(page, 'Try now')).toBeVisible();
  await captureScreen(page, 'fieldbook-unreachable');
});

test('export and share', async ({ page, context, user }) => {
  await saveInvestigation(user, { title: 'Stop 1', capturedAt: '2026-12-28T10:00:00Z' });
  for (const title of ['Stop 2', 'Stop 3', 'Stop 4']) {
    await saveInvestigation(user, { title, photoNames: [], note: 'Bedding 152/38 SW' });
  }
  await signIn(page);
  await expect(getEntryRows(page)).toHaveCount(3);
  await captureScreen(page, 'home-without-photos');
  await openTab(page, 'Fieldbook');
  await getButton(page, 'Export the Fieldbook').click();
  await expect(getVisibleText(page, 'Export 4 records')).toBeInViewport();
  await captureScreen(page, 'export');

  await getButton(page, /^Dates/).click();
  await captureScreen(page, 'export-dates');

  await context.setOffline(true);
  await getButton(page, 'Export').click();
  await expect(getButton(page, 'Continue anyway')).toBeInViewport();
  await captureScreen(page, 'export-previews');
  await getButton(page, 'Continue anyway').click();

  await getEntryRows(page).first().click();
  await getButton(page, 'Share').click();
  await expect(page.getByRole('radio', { name: 'Short text' })).toBeInViewport();
  await captureScreen(page, 'share');
});
