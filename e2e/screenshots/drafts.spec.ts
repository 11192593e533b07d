import { grantConsent, runInvestigation, setCreditBalance } from '../support/api';
import { API_URL } from '../support/environment';
import { queueInvestigation } from '../support/fieldbook';
import { expect, test } from '../support/fixtures';
import { getButton, getVisibleText, signIn } from '../support/pages';
import { captureScreen } from '../support/screenshots';

test.beforeEach(async ({ page, context, user }) => {
  await grantConsent(user);
  await setCreditBalance(user, 1);
  await signIn(page);
  await context.setOffline(true);
});

test('queued, edited and unqueued', async ({ page }) => {
  await queueInvestigation(page, ['dike', 'xenolith']);
  await captureScreen(page, 'draft-queued');

  await getButton(page, 'Edit draft').click();
  await page.getByLabel('Note', { exact: true }).fill('Chilled margin on the east side.');
  await getButton(page, 'Close').click();
  await captureScreen(page, 'draft-keep-changes');
  await getButton(page, 'Keep changes').click();

  await getButton(page, 'Remove from queue').click();
  await expect(page.getByRole('heading', { name: 'Not finished yet' })).toBeVisible();
  await captureScreen(page, 'draft');
  await getButton(page, 'Delete draft').click();
  await expect(getVisibleText(page, 'Delete this draft?')).toBeVisible();
  await captureScreen(page, 'draft-delete');
});

test('uploading, then a submit without a response', async ({ page, context }) => {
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
  await captureScreen(page, 'draft-locked');
});

test('saved for lack of credit, then with a credit', async ({ page, context, user }) => {
  await queueInvestigation(page, ['dike', 'xenolith']);
  await runInvestigation(user, { mode: 'deep' });

  await context.setOffline(false);
  await expect(getVisibleText(page, 'A Deep Analysis needs 1 credit.')).toBeVisible();
  await captureScreen(page, 'saved-needs-credit');

  await setCreditBalance(user, 3);
  await page.reload();
  await expect(getButton(page, 'Analyse · 1 credit')).toBeEnabled();
  await captureScreen(page, 'saved');
});

test('rejected by a limit of the account', async ({ page, context }) => {
  await queueInvestigation(page, ['porphyry']);
  await page.route(`${API_URL}/investigations/*/images`, (route) =>
    route.fulfill({
      status: 409,
      json: { code: 'account_image_limit', message: 'Limit reached.' },
    }),
  );

  await context.setOffline(false);

  await expect(page.getByRole('heading', { name: 'Your account is full' })).toBeVisible();
  await captureScreen(page, 'draft-rejected');
});

test('delayed by a busy model', async ({ page, context }) => {
  await queueInvestigation(page, ['gneiss']);
  await page.route(`${API_URL}/investigations/*/submit`, (route) =>
    route.fulfill({
      status: 503,
      headers: { 'Retry-After': '60', 'Access-Control-Expose-Headers': 'Retry-After' },
      json: { code: 'model_busy', message: 'The run queue is full.' },
    }),
  );

  await context.setOffline(false);

  await expect(page.getByRole('heading', { name: 'Waiting for the AI model' })).toBeVisible();
  await captureScreen(page, 'draft-model-busy');
});
