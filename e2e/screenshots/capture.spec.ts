import { setCreditBalance } from '../support/api';
import { expect, test } from '../support/fixtures';
import { forceProfile } from '../support/forcedStates';
import { addPhotos, getButton, getVisibleText, openForm, signIn } from '../support/pages';
import { captureScreen } from '../support/screenshots';

test('the form without scans or credits', async ({ page, user }) => {
  await forceProfile(page, user, { quickScansRemaining: 0 });
  await signIn(page);
  await openForm(page);
  await expect(getVisibleText(page, /^Free scans return/)).toBeVisible();
  await captureScreen(page, 'capture-locked');
});

test('a filled form and its dialogs', async ({ page, user }) => {
  await setCreditBalance(user, 2);
  await signIn(page);
  await openForm(page);
  await captureScreen(page, 'capture-empty');

  await page.getByRole('radio', { name: 'Structure' }).click();
  await addPhotos(page, ['en-echelon-veins'], 'Camera');
  await page.getByLabel('Title').fill('Stop 6, by the bridge');
  await page.getByLabel('Note', { exact: true }).fill('Bedding 152/38 SW. Fizzes in acid.');
  await getButton(page, 'Add current location').click();
  await expect(getVisibleText(page, '39.6700° N, 105.2000° W')).toBeVisible();
  await captureScreen(page, 'capture-filled');

  await getButton(page, 'Edit time and position').click();
  await page.getByLabel('Coordinates').fill('50°37’30”N 115°15’W');
  await captureScreen(page, 'capture-time-and-position');
  await getButton(page, 'Save').click();

  await getButton(page, 'Close').click();
  await expect(getButton(page, 'Keep draft')).toBeVisible();
  await captureScreen(page, 'capture-leave');
});

test('the sheets of a Quick Scan, with Reduce Motion', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await signIn(page);
  await openForm(page);
  await addPhotos(page, ['granite']);
  await getButton(page, 'Add photo').click();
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

  await getButton(page, 'Submit · free').click();
  await expect(getButton(page, 'Scan photo 6')).toBeInViewport();
  await captureScreen(page, 'capture-choose-photo');
  await getButton(page, 'Close sheet').click();

  await page.getByLabel('Note', { exact: true }).fill('Loose block below the summit. '.repeat(34));
  await getVisibleText(page, 'Too long by 19 characters.').scrollIntoViewIfNeeded();
  await captureScreen(page, 'capture-long-note');
});

test('a rejected file and a denied location', async ({ page }) => {
  await page.addInitScript(() => localStorage.setItem('dev/location', 'denied'));
  await signIn(page);
  await openForm(page);
  await getButton(page, 'Add current location').click();
  await expect(getVisibleText(page, /^Handlens can’t use your location/)).toBeInViewport();
  await captureScreen(page, 'capture-location-denied');

  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Library').click();
  const file = { name: 'landslide.gif', mimeType: 'image/gif', buffer: Buffer.from('GIF89a') };
  await (await fileChooser).setFiles(file);
  await getVisibleText(page, /^This format is not supported/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'capture-rejected-file');
});

test('saving while the position is being found', async ({ page }) => {
  await page.addInitScript(() => localStorage.setItem('dev/location', 'slow_fix'));
  await signIn(page);
  await openForm(page);
  await addPhotos(page, ['conglomerate', 'breccia']);
  await getButton(page, 'Add current location').click();
  await captureScreen(page, 'capture-locating');

  await getButton(page, 'Save only').click();
  await expect(getButton(page, 'Go without location')).toBeVisible();
  await captureScreen(page, 'capture-position-wait');
});

test('saving a correction while the position is being found', async ({ page }) => {
  await page.addInitScript(() => localStorage.setItem('dev/location', 'slow_fix'));
  await signIn(page);
  await openForm(page);
  await getButton(page, 'Edit time and position').click();
  await getButton(page, 'Use current location').click();

  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Save without waiting')).toBeVisible();
  await captureScreen(page, 'capture-correction-wait');
});
