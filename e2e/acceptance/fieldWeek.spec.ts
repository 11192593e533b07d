import type { Page } from '@playwright/test';
import { parse } from 'papaparse';
import { grantConsent, listRecords } from '../support/api';
import { exportFile, exportNotebook, getEntryRows, getSearchField } from '../support/fieldbook';
import { expect, test, type TestUser } from '../support/fixtures';
import { addPhotos, getButton, getVisibleText, openForm, openTab, signIn } from '../support/pages';

const SCANNED_PHOTOS = ['granite', 'diorite', 'porphyry', 'gneiss', 'breccia'];
const SAVED_PHOTOS = ['oolite', 'dike', 'xenolith', 'boudinage', null];
const TITLES = Array.from({ length: 10 }, (_, index) => `Stop ${index + 1}`);
const CORRECTED_NOTE = '=1+1 <script>alert("dip")</script>\nBedding 152/38 SW 🪨';

test.use({ timezoneId: 'Pacific/Fiji' });
test.setTimeout(240_000);

async function fillForm(page: Page, title: string, photoName: string | null) {
  await openForm(page);
  if (photoName) await addPhotos(page, [photoName]);
  await page.getByLabel('Title', { exact: true }).fill(title);
  await page.getByLabel('Note', { exact: true }).fill('Bedding 152/83 SW');
  // Later forms add the location by themselves.
  if (title === TITLES[0]) await getButton(page, 'Add current location').click();
  await expect(getVisibleText(page, '39.6700° N, 105.2000° W')).toBeVisible();
}

async function listStatuses(user: TestUser) {
  return (await listRecords(user)).map(({ status }) => status).sort();
}

test('a student records ten stops offline, then corrects and exports them on a second phone', async ({
  page,
  context,
  browser,
  user,
}) => {
  await test.step('five scans and five saved stops are queued offline', async () => {
    await grantConsent(user);
    await signIn(page);
    await context.setOffline(true);
    for (const [index, photoName] of SCANNED_PHOTOS.entries()) {
      await fillForm(page, TITLES[index], photoName);
      await getButton(page, 'Submit · free').click();
      await getButton(page, 'Back').click();
    }
    for (const [index, photoName] of SAVED_PHOTOS.entries()) {
      await fillForm(page, TITLES[index + 5], photoName);
      await getButton(page, 'Save only').click();
    }
    await expect(getEntryRows(page).first()).toContainText(/Queued.*Stop 10/);
  });

  await test.step('all ten reach the account', async () => {
    await context.setOffline(false);
    await expect
      .poll(() => listStatuses(user), { timeout: 60_000 })
      .toEqual([...Array(5).fill('complete'), ...Array(5).fill('draft')]);
  });

  const secondPhone = await (await browser.newContext({ timezoneId: 'America/Phoenix' })).newPage();

  await test.step('a second phone lists all ten', async () => {
    await user.routeSignIn(secondPhone.context());
    await signIn(secondPhone);
    await openTab(secondPhone, 'Fieldbook');
    await expect(getEntryRows(secondPhone)).toHaveCount(10);
  });

  await test.step('the note and position of one stop are corrected', async () => {
    await getSearchField(secondPhone).fill('"Stop 6"');
    await getEntryRows(secondPhone).click();
    await getButton(secondPhone, 'Edit note').click();
    await secondPhone.getByRole('textbox', { name: 'Note', exact: true }).fill(CORRECTED_NOTE);
    await getButton(secondPhone, 'Save').click();
    await getButton(secondPhone, 'Edit time and position').click();
    await secondPhone.getByRole('textbox', { name: 'Coordinates' }).fill('50°37′30″N 115°15′0″W');
    await getButton(secondPhone, 'Save').click();
    await getButton(secondPhone, 'Back').click();
    await getButton(secondPhone, 'Clear search').click();
  });

  await test.step('the CSV has every stop, and the note stays text', async () => {
    const csv = await exportFile(secondPhone, 'CSV');
    const rows = parse(csv, { header: true, skipEmptyLines: true }).data;
    expect(rows.map(({ title }) => title)).toEqual(TITLES);
    expect(rows[5]).toMatchObject({
      notes: `'${CORRECTED_NOTE}`,
      local_time: expect.stringMatching(/\+12:00$/),
      longitude: '-115.25',
    });
  });

  await test.step('the GeoJSON has the corrected point', async () => {
    const { features } = JSON.parse(await exportFile(secondPhone, 'GeoJSON'));
    expect(features[0].geometry.coordinates).toEqual([-105.2, 39.67]);
    expect(features[5]).toMatchObject({
      geometry: { coordinates: [-115.25, 50.625] },
      properties: { notes: CORRECTED_NOTE },
    });
  });

  await test.step('the notebook has every stop and photo', async () => {
    const notebook = await exportNotebook(secondPhone);
    await expect(notebook.locator('h1')).toHaveText(['Fieldbook', ...TITLES]);
    await expect(notebook.locator('image')).toHaveCount(9);
    await expect(notebook.getByText(CORRECTED_NOTE)).toBeVisible();
  });

  await secondPhone.context().close();
});
