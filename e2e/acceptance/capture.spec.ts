import { grantConsent, listRecords, runInvestigation, setCreditBalance } from '../support/api';
import { queryDatabase } from '../support/database';
import { API_URL } from '../support/environment';
import { queueInvestigation } from '../support/fieldbook';
import { expect, test } from '../support/fixtures';
import { forceProfile } from '../support/forcedStates';
import { addPhotos, getButton, getVisibleText, openForm, signIn } from '../support/pages';

test('a repeat stop takes three taps, and has the type and a location', async ({ page, user }) => {
  await signIn(page);
  await openForm(page);
  await page.getByRole('radio', { name: 'Outcrop' }).click();
  await getButton(page, 'Add current location').click();
  await getButton(page, 'Save only').click();

  await openForm(page);
  await addPhotos(page, ['dike'], 'Camera');
  await getButton(page, 'Save only').click();

  const expectedStop = { status: 'draft', evidenceType: 'outcrop', lat: 39.67, accuracyMeters: 6 };
  await expect.poll(() => listRecords(user)).toMatchObject([expectedStop, expectedStop]);
});

test('a Quick Scan analyses one of three photos and keeps them all', async ({ page, user }) => {
  await grantConsent(user);
  await signIn(page);
  await openForm(page);
  await addPhotos(page, ['granite', 'diorite', 'gneiss']);

  await getButton(page, 'Submit · free').click();
  await getButton(page, 'Scan photo 2').click();

  await expect.poll(() => listRecords(user)).toMatchObject([{ status: 'complete' }]);
  const [{ images, analyzedImageIds }] = await listRecords(user);
  expect(images).toHaveLength(3);
  expect(analyzedImageIds).toEqual([images[1].id]);
});

test('a submit without a credit is saved, and analysed later with a tap', async ({
  page,
  context,
  user,
}) => {
  await grantConsent(user);
  await setCreditBalance(user, 1);
  await signIn(page);
  await context.setOffline(true);
  await queueInvestigation(page, ['dike', 'xenolith']);
  await runInvestigation(user, { mode: 'deep' });
  await context.setOffline(false);
  await expect(getVisibleText(page, 'A Deep Analysis needs 1 credit.')).toBeVisible();
  await setCreditBalance(user, 3);
  await page.reload();

  await getButton(page, 'Analyse · 1 credit').click();

  await expect(page.getByRole('heading', { name: 'Comparison' })).toBeVisible();
});

test('a draft that is deleted during its upload is deleted on the server', async ({
  page,
  user,
}) => {
  const listStoredRows = () =>
    queryDatabase('SELECT id FROM investigations WHERE user_id = $1', [user.id]);
  await grantConsent(user);
  await page.route(`${API_URL}/investigations/*/images`, (route) => route.abort());
  await signIn(page);
  await openForm(page);
  await addPhotos(page, ['granite']);
  await getButton(page, 'Submit · free').click();
  await expect.poll(listStoredRows).toHaveLength(1);

  await getButton(page, 'Delete draft').click();
  await getButton(page, 'Delete').click();

  await expect.poll(listStoredRows).toHaveLength(0);
});

test.describe('at 375×667 in Auckland', () => {
  test.use({ viewport: { width: 375, height: 667 }, timezoneId: 'Pacific/Auckland' });

  test('the modes and the local time of the reset are in view with the buttons', async ({
    page,
    user,
  }) => {
    await forceProfile(page, user, {
      quickScansRemaining: 0,
      quickScansResetAt: '2099-01-05T00:00:00Z',
    });
    await signIn(page);

    await openForm(page);

    await expect(getVisibleText(page, /^Free scans return Mon 13:00/)).toBeInViewport({ ratio: 1 });
    await expect(page.getByRole('radio', { name: /^Quick Scan/ })).toBeInViewport({ ratio: 1 });
    await expect(getButton(page, 'Save only')).toBeInViewport({ ratio: 1 });
  });
});
