import { grantConsent, setCreditBalance } from '../support/api';
import { API_URL } from '../support/environment';
import { expect, test } from '../support/fixtures';
import { forceProfile } from '../support/forcedStates';
import { getButton, getVisibleText, signIn } from '../support/pages';
import { captureScreen, scrollToSection } from '../support/screenshots';

test('sign-in, pending and failed', async ({ page }) => {
  const abortRequest = new Promise<() => Promise<void>>((resolve) =>
    page.route(`${API_URL}/auth/session`, (route) => resolve(() => route.abort())),
  );
  await page.goto('/');
  await expect(getButton(page, 'Use an empty account')).toBeVisible();
  await captureScreen(page, 'sign-in');
  await getButton(page, 'Privacy policy').scrollIntoViewIfNeeded();
  await captureScreen(page, 'sign-in-privacy-link');

  await getButton(page, 'Use an empty account').click();
  await expect(page.getByLabel('Signing in')).toBeVisible();
  await captureScreen(page, 'sign-in-pending');

  await (
    await abortRequest
  )();
  await expect(getVisibleText(page, 'Sign-in failed, try again')).toBeInViewport();
  await captureScreen(page, 'sign-in-failed');
});

test('Home of a new account', async ({ page }) => {
  await signIn(page);
  await expect(getVisibleText(page, 'No investigations yet — start one')).toBeVisible();
  await captureScreen(page, 'home-empty');
});

test('Home while loading, without scans', async ({ page, user }) => {
  await forceProfile(page, user, { quickScansRemaining: 0, creditBalance: 120 });
  await page.route(`${API_URL}/investigations/versions`, () => {});
  await signIn(page);
  await expect(getVisibleText(page, /^Resets Mon/)).toBeVisible();
  await captureScreen(page, 'home-loading');
});

test('Home offline before its first sync', async ({ page, context }) => {
  await page.route(`${API_URL}/investigations/versions`, (route) => route.abort());
  await signIn(page);
  await expect(getVisibleText(page, 'Your Fieldbook didn’t load')).toBeVisible();
  await context.setOffline(true);
  await expect(getVisibleText(page, 'Offline')).toBeVisible();
  await captureScreen(page, 'home-unreachable');
});

test('Profile and its dialogs', async ({ page, user }) => {
  await setCreditBalance(user, 2);
  await signIn(page);
  await getButton(page, 'Profile').click();
  await expect(getVisibleText(page, 'Signed in with Apple')).toBeVisible();
  await captureScreen(page, 'profile');

  for (const [label, name] of [
    ['Name, Field Geologist', 'profile-name'],
    ['Sign out', 'profile-sign-out'],
    ['Delete account', 'profile-delete'],
  ]) {
    await getButton(page, label).click();
    await expect(getButton(page, 'Cancel')).toBeVisible();
    await captureScreen(page, name);
    await getButton(page, 'Cancel').click();
  }
});

test('Profile with the longest name and a long e-mail', async ({ page, user }) => {
  const email = 'maria.wolfeschlegelsteinhausen@geowissenschaften.uni-example.org';
  const displayName =
    'María de los Ángeles Wolfeschlegelsteinhausenbergerdorff-Featherstonehaugh y Paz';
  await forceProfile(page, user, { email, displayName });
  await signIn(page);
  await getButton(page, 'Profile').click();
  await expect(getVisibleText(page, email)).toBeVisible();
  await captureScreen(page, 'profile-long');
});

test('Privacy and AI', async ({ page, user }) => {
  await grantConsent(user);
  await signIn(page);
  await getButton(page, 'Profile').click();
  await getButton(page, 'Privacy and AI').click();
  await expect(getButton(page, 'Withdraw consent')).toBeVisible();
  await captureScreen(page, 'privacy');

  await getButton(page, 'Withdraw consent').click();
  await expect(getButton(page, 'Agree to AI analysis')).toBeEnabled();
  await captureScreen(page, 'privacy-withdrawn');
  await scrollToSection(page, 'Your data');
  await captureScreen(page, 'privacy-data');
});

test('Privacy and AI with an unsent withdrawal', async ({ page, context, user }) => {
  await grantConsent(user);
  await signIn(page);
  await context.setOffline(true);
  await getButton(page, 'Profile').click();
  await getButton(page, 'Privacy and AI').click();
  await getButton(page, 'Withdraw consent').click();
  await expect(getVisibleText(page, /^You have withdrawn/)).toBeVisible();
  await captureScreen(page, 'privacy-withdrawal-unsent');
});

test('sign-in after deleting the account', async ({ page }) => {
  await signIn(page);
  await getButton(page, 'Profile').click();
  await getButton(page, 'Delete account').click();
  await getButton(page, 'Delete everything').click();
  await expect(getVisibleText(page, /^Your account has been deleted/)).toBeVisible();
  await captureScreen(page, 'sign-in-deleted');
});
