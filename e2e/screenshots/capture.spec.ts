import { grantConsent, setCreditBalance } from '../support/api';
import { API_URL } from '../support/environment';
import { expect, test } from '../support/fixtures';
import { forceProfile } from '../support/forcedStates';
import { addPhotos, getButton, getVisibleText, openForm, signIn } from '../support/pages';
import { captureScreen } from '../support/screenshots';

test('the form without scans or credits', async ({ page, user }) => {
  await forceProfile(page, user, { quickScansRemaining: 0 });
  await signIn(page);
  await openForm(page);
  await getVisibleText(page, 'None left this week').scrollIntoViewIfNeeded();
  await captureScreen(page, 'capture-locked');
});

test('a filled Deep form and its overlays', async ({ page, user }) => {
  await setCreditBalance(user, 2);
  await signIn(page);
  await openForm(page);
  await page.getByRole('radio', { name: 'Outcrop' }).click();
  await addPhotos(page, ['cross-bedding', 'ripple-marks', 'graded-bed']);
  await page.getByLabel('Note', { exact: true }).fill('North wall of the canyon. Feels gritty.');
  await getButton(page, 'Add current location').click();
  await expect(getButton(page, 'Remove location')).toBeVisible();
  await captureScreen(page, 'capture-filled');

  await page.getByRole('radio', { name: /^Quick Scan/ }).click();
  await expect(getButton(page, 'Use photo 3')).toBeVisible();
  await captureScreen(page, 'capture-choose-photo');
  await getButton(page, 'Keep all photos').click();

  await getButton(page, 'Close').click();
  await expect(getButton(page, 'Keep draft')).toBeVisible();
  await captureScreen(page, 'capture-leave');
});

test('the sheets of a Quick Scan, with Reduce Motion', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await signIn(page);
  await openForm(page);
  await addPhotos(page, ['granite']);
  await getButton(page, 'Add a photo').click();
  await expect(getButton(page, 'Library')).toBeInViewport();
  await captureScreen(page, 'capture-add-photo');
  await getButton(page, 'Close sheet').click();

  await getButton(page, 'Submit · free').click();
  await expect(getButton(page, 'Agree and submit')).toBeInViewport();
  await captureScreen(page, 'capture-consent');
});

test('six photos without a credit, and a note that is too long', async ({ page }) => {
  await signIn(page);
  await openForm(page);
  await addPhotos(page, ['granite', 'diorite', 'porphyry', 'gneiss', 'breccia', 'oolite']);
  await captureScreen(page, 'capture-six-photos');

  await page.getByLabel('Note', { exact: true }).fill('Loose block below the summit. '.repeat(34));
  await getVisibleText(page, 'Too long by 19 characters.').scrollIntoViewIfNeeded();
  await captureScreen(page, 'capture-long-note');
});

test('a rejected file and a denied location', async ({ page }) => {
  await page.addInitScript(() => localStorage.setItem('dev/location', 'denied'));
  await signIn(page);
  await openForm(page);
  await getButton(page, 'Add current location').click();
  await expect(getButton(page, 'Open Settings')).toBeVisible();
  await captureScreen(page, 'capture-location-denied');

  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Library').click();
  const file = { name: 'landslide.gif', mimeType: 'image/gif', buffer: Buffer.from('GIF89a') };
  await (await fileChooser).setFiles(file);
  await getVisibleText(page, /^This format is not supported/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'capture-rejected-file');
});

test('uploading', async ({ page, user }) => {
  await grantConsent(user);
  await page.route(`${API_URL}/investigations/*/images`, () => {});
  await signIn(page);
  await openForm(page);
  await addPhotos(page, ['conglomerate']);
  await getButton(page, 'Submit · free').click();
  await expect(page.getByRole('progressbar', { name: 'Upload' })).toBeVisible();
  await captureScreen(page, 'capture-uploading');
});
