import { grantConsent, runInvestigation, setCreditBalance } from '../support/api';
import { API_URL } from '../support/environment';
import { getEntryRows, queueInvestigation } from '../support/fieldbook';
import { expect, test } from '../support/fixtures';
import { getButton, getVisibleText, openTab, signIn } from '../support/pages';
import { captureScreen } from '../support/screenshots';

test.beforeEach(async ({ page, context, user }) => {
  await grantConsent(user);
  await setCreditBalance(user, 1);
  await signIn(page);
  await context.setOffline(true);
});

test('queued, over the balance, and unqueued', async ({ page }) => {
  await queueInvestigation(page, ['dike', 'xenolith']);
  await captureScreen(page, 'draft-queued');
  await getButton(page, 'Back').click();
  await queueInvestigation(page, ['gneiss', 'augen-gneiss']);
  await expect(getVisibleText(page, /^Your queue needs 2 credits/)).toBeVisible();
  await captureScreen(page, 'draft-over-balance');

  await getButton(page, 'Back').click();
  await expect(getEntryRows(page)).toHaveCount(2);
  await captureScreen(page, 'home-queued');
  await openTab(page, 'Fieldbook');
  await expect(getVisibleText(page, 'Offline · read-only')).toBeVisible();
  await captureScreen(page, 'fieldbook-over-balance');

  await getEntryRows(page).first().click();
  await getButton(page, 'Remove from queue').click();
  await expect(getButton(page, 'Edit and submit')).toBeVisible();
  await captureScreen(page, 'draft');
  await getButton(page, 'More actions').click();
  await getButton(page, 'Delete draft').click();
  await expect(getVisibleText(page, 'Delete this draft?')).toBeVisible();
  await captureScreen(page, 'draft-delete');
});

test('uploading, then a submit without an answer', async ({ page, context }) => {
  await queueInvestigation(page, ['conglomerate']);
  let resumeUpload!: () => void;
  const resumption = new Promise<void>((resolve) => (resumeUpload = resolve));
  await page.route(`${API_URL}/investigations/*/images`, (route) =>
    resumption.then(() => route.continue()),
  );
  await page.route(`${API_URL}/investigations/*/submit`, (route) => route.abort());

  await context.setOffline(false);
  await expect(page.getByRole('progressbar', { name: 'Upload' })).toBeVisible();
  await captureScreen(page, 'draft-uploading');

  resumeUpload();
  await expect(getVisibleText(page, /until Handlens confirms it/)).toBeVisible();
  await captureScreen(page, 'draft-unanswered');
});

test('rejected for lack of credit, then with a credit', async ({ page, context, user }) => {
  await queueInvestigation(page, ['dike', 'xenolith']);
  await runInvestigation(user, { mode: 'deep' });

  await context.setOffline(false);
  await expect(getVisibleText(page, /A Deep Analysis needs 1 credit/)).toBeVisible();
  await captureScreen(page, 'draft-rejected-credit');

  await setCreditBalance(user, 3);
  await page.reload();
  await expect(getButton(page, 'Submit · 1 credit')).toBeVisible();
  await captureScreen(page, 'draft-rejected-ready');
});

test('rejected for lack of scans', async ({ page, context, user }) => {
  await queueInvestigation(page, ['oolite']);
  await Promise.all(Array.from({ length: 5 }, () => runInvestigation(user)));

  await context.setOffline(false);
  await expect(getVisibleText(page, /or make it a Deep Analysis/)).toBeVisible();
  await captureScreen(page, 'draft-rejected-scans');

  await getButton(page, 'Back').click();
  await openTab(page, 'Fieldbook');
  await getEntryRows(page).filter({ hasText: 'Needs a free scan' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'fieldbook-rejected');
});

test('rejected for lack of consent', async ({ page, context, user }) => {
  await queueInvestigation(page, ['porphyry']);
  await user.api.patch('/account', { data: { hasAiConsent: false } });

  await context.setOffline(false);

  await expect(getButton(page, 'Review and submit')).toBeVisible();
  await captureScreen(page, 'draft-rejected-consent');
});
