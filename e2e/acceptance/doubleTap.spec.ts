import type { Locator } from '@playwright/test';
import { grantConsent, runInvestigation } from '../support/api';
import { expect, test } from '../support/fixtures';
import { getChallengeCard, selectAnswers } from '../support/learn';
import { getButton, signIn } from '../support/pages';

/** Holds each tap, so that the first has changed the screen before the second ends. */
function doubleTap(control: Locator) {
  return control.dblclick({ delay: 150 });
}

test('a double tap on Withdraw consent does not agree again', async ({ page, user }) => {
  await grantConsent(user);
  await signIn(page);
  await getButton(page, 'Profile').click();
  await getButton(page, 'Privacy and AI').click();

  await doubleTap(getButton(page, 'Withdraw consent'));

  await expect(getButton(page, 'Agree to AI analysis')).toBeEnabled();
  await expect
    .poll(async () => (await user.api.get('/account')).json())
    .toMatchObject({ hasAiConsent: false });
});

test('a double tap on Next does not send the attempt', async ({ page }) => {
  await signIn(page);
  await getChallengeCard(page).click();
  await selectAnswers(page, [0, 0, 0]);
  await getButton(page, 'Previous').click();

  await doubleTap(getButton(page, 'Next'));

  await expect(getButton(page, 'Check answers')).toBeEnabled();
});

test('a double tap on Check answers does not skip the score', async ({ page }) => {
  await signIn(page);
  await getChallengeCard(page).click();
  await selectAnswers(page, [0, 0, 0]);

  await doubleTap(getButton(page, 'Check answers'));

  await expect(getButton(page, 'Keep practising')).toBeVisible();
});

test.describe('the backdrop of a sheet', () => {
  test.beforeEach(async ({ page, user }) => {
    await runInvestigation(user);
    await signIn(page);
    await getButton(page, /Quarry block/).click();
  });

  test('ignores the second tap of the double tap that opened the sheet', async ({ page }) => {
    await doubleTap(getButton(page, 'More actions'));
    await getButton(page, 'Rename').click();

    await expect(page.getByTestId('dialog')).toBeVisible();
  });

  test('closes the sheet on a separate tap', async ({ page }) => {
    await getButton(page, 'More actions').click();
    await getButton(page, 'Rename').click({ trial: true });

    await page.mouse.click(100, 150);

    await expect(page.getByTestId('sheet')).toBeHidden();
  });
});
