import type { Page } from '@playwright/test';
import { getInvestigation, grantConsent, runInvestigation, setCreditBalance } from '../support/api';
import { expect, test, type TestUser } from '../support/fixtures';
import {
  addPhotos,
  askFollowUp,
  getButton,
  getVisibleText,
  openForm,
  signIn,
} from '../support/pages';

async function getCreditBalance(user: TestUser) {
  return (await (await user.api.get('/account')).json()).creditBalance;
}

/** Returns the next Monday in UTC, such as "Mon 11 Jan". */
function formatNextMonday() {
  const date = new Date();
  date.setUTCDate(date.getUTCDate() + 7 - ((date.getUTCDay() + 6) % 7));
  return `Mon ${date.getUTCDate()} ${date.toLocaleString('en', { month: 'short', timeZone: 'UTC' })}`;
}

async function expectCreditsOnHome(page: Page, expectedLabel: string) {
  await getButton(page, 'Back').click();
  await expect(getButton(page, `${expectedLabel}. Open the Store`)).toBeVisible();
}

test('check 1: a Quick Scan shows every section and leaves 4 scans', async ({ page }) => {
  await signIn(page);
  await openForm(page);
  await addPhotos(page, ['granite']);

  await getButton(page, 'Submit · free').click();
  await getButton(page, 'Agree and submit').click();

  await expect(page.getByRole('heading')).toContainText([
    'Observations',
    'Interpretation',
    'Alternatives',
    'Limitations',
    'Suggested verification steps',
  ]);
  await expect(
    getVisibleText(page, /^Handlens supports investigation and learning only/),
  ).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(page.getByLabel('4 free Quick Scans left this week')).toBeVisible();
});

test('check 2: after 5 scans Quick is disabled and shows next Monday', async ({ page, user }) => {
  await Promise.all(Array.from({ length: 5 }, () => runInvestigation(user)));
  await signIn(page);

  await openForm(page);

  const quickMode = page.getByRole('radio', { name: /^Quick Scan/ });
  await expect(quickMode).toBeDisabled();
  await expect(quickMode).toContainText(`Resets ${formatNextMonday()}`);
});

test('check 3: without credits Deep is disabled and links to the Store', async ({ page }) => {
  await signIn(page);
  await openForm(page);
  const deepMode = page.getByRole('radio', { name: /^Deep Analysis/ });

  await deepMode.click({ force: true });

  await expect(deepMode).toBeDisabled();
  await expect(deepMode).not.toBeChecked();
  await expect(page.getByRole('link', { name: 'Go to Store' })).toBeVisible();
});

test('check 4: a Deep run of 3 photos has a comparison and takes 1 credit', async ({
  page,
  user,
}) => {
  await setCreditBalance(user, 2);
  await grantConsent(user);
  await signIn(page);
  await openForm(page);
  await addPhotos(page, ['cross-bedding', 'ripple-marks', 'graded-bed']);
  await page.getByRole('radio', { name: /^Deep Analysis/ }).click();

  await getButton(page, 'Submit · 1 credit').click();

  await expect(page.getByRole('heading', { name: 'Comparison' })).toBeVisible();
  await expect(getVisibleText(page, 'Across 3 photos')).toBeVisible();
  await expectCreditsOnHome(page, '1 Deep Analysis credit');
});

test('check 5: after 5 follow-ups the box is disabled and says why', async ({ page, user }) => {
  await setCreditBalance(user, 1);
  await runInvestigation(user, { mode: 'deep' });
  await signIn(page);
  await getButton(page, /Quarry block/).click();

  for (const remainingCount of [4, 3, 2, 1, 0]) {
    await askFollowUp(page, 'Is the grey mineral quartz?');
    await expect(getVisibleText(page, `${remainingCount} of 5 left`)).toBeVisible();
    await expect(page.getByText(/A real answer says/).last()).toBeInViewport();
  }

  await expect(page.getByLabel('Follow-up question')).not.toBeEditable();
  await expect(getVisibleText(page, /reached the limit of 5 follow-ups/)).toBeVisible();
});

test('check 6: a timed-out Deep run is free, and its retry takes 1 credit', async ({
  page,
  user,
}) => {
  await setCreditBalance(user, 2);
  await grantConsent(user);
  await signIn(page);
  await openForm(page);
  await addPhotos(page, ['gneiss', 'augen-gneiss']);
  await page.getByRole('radio', { name: /^Deep Analysis/ }).click();
  // The fake model hangs once for each distinct note.
  await page.getByLabel('Note', { exact: true }).fill(`#timeout ${user.id}`);
  await getButton(page, 'Submit · 1 credit').click();

  await expect(getVisibleText(page, 'The analysis took too long')).toBeVisible({ timeout: 40_000 });
  const [{ id }] = await (await user.api.get('/investigations/versions')).json();
  expect((await getInvestigation(user, id)).status).toBe('failed');
  expect(await getCreditBalance(user)).toBe(2);

  await getButton(page, 'Retry').click();

  await expect(getVisibleText(page, 'Best fit · not tested')).toBeVisible();
  await expectCreditsOnHome(page, '1 Deep Analysis credit');
});
