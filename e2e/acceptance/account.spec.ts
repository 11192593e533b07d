import type { Page } from '@playwright/test';
import { grantConsent, listRecords, runInvestigation } from '../support/api';
import { queueInvestigation } from '../support/fieldbook';
import { expect, test, type TestUser } from '../support/fixtures';
import { addPhotos, getButton, getVisibleText, openForm, signIn } from '../support/pages';

async function getProfile({ api }: TestUser) {
  return (await api.get('/account')).json();
}

async function withdrawConsent(page: Page) {
  await getButton(page, 'Profile').click();
  await getButton(page, 'Privacy and AI').click();
  await getButton(page, 'Withdraw consent').click();
  await expect(getVisibleText(page, /^You have withdrawn/)).toBeVisible();
}

/** Returns the storage keys and photo paths that contain `userId`. */
async function listStoredPaths(page: Page, userId: string) {
  const paths = await page.evaluate(async () => {
    const getResult = <T>(request: IDBRequest<T>) =>
      new Promise<T>((resolve) => (request.onsuccess = () => resolve(request.result)));
    const keys = Object.keys(localStorage);
    for (const { name } of await indexedDB.databases()) {
      const database = await getResult(indexedDB.open(name!));
      const photoStore = database.transaction('photos').objectStore('photos');
      keys.push(...(await getResult(photoStore.getAllKeys())).map(String));
    }
    return keys;
  });
  return paths.filter((path) => path.includes(userId));
}

test('a withdrawal made offline reaches the server on reconnection', async ({ page, user }) => {
  await grantConsent(user);
  await signIn(page);
  await page.context().setOffline(true);
  await withdrawConsent(page);

  await page.context().setOffline(false);

  await expect.poll(() => getProfile(user)).toMatchObject({ hasAiConsent: false });
});

test('a scan queued before an offline withdrawal is saved, not analysed', async ({
  page,
  user,
}) => {
  await signIn(page);
  await page.context().setOffline(true);
  await openForm(page);
  await addPhotos(page, ['granite']);
  await getButton(page, 'Submit · free').click();
  await getButton(page, 'Agree and submit').click();
  await getButton(page, 'Back').click();
  await withdrawConsent(page);

  await page.context().setOffline(false);

  await expect.poll(() => listRecords(user)).toMatchObject([{ status: 'draft', result: null }]);
  expect(await getProfile(user)).toMatchObject({ hasAiConsent: false, quickScansRemaining: 5 });
});

test('deleting the account on one phone erases its data on a second phone', async ({
  page,
  browser,
  user,
}) => {
  await runInvestigation(user);
  await signIn(page);
  await expect(getButton(page, /Quarry block/)).toBeVisible();
  await page.context().setOffline(true);
  await queueInvestigation(page, ['gneiss']);
  expect(await listStoredPaths(page, user.id)).toContainEqual(expect.stringMatching(/\.jpg$/));
  const otherPhone = await browser.newPage();
  await user.routeSignIn(otherPhone.context());
  await signIn(otherPhone);
  await getButton(otherPhone, 'Profile').click();
  await getButton(otherPhone, 'Delete account').click();
  await getButton(otherPhone, 'Delete everything').click();
  await expect(getVisibleText(otherPhone, /^Your account has been deleted/)).toBeVisible();
  await otherPhone.close();

  await page.context().setOffline(false);

  await expect(getVisibleText(page, 'Your account has been deleted.')).toBeVisible();
  await expect.poll(() => listStoredPaths(page, user.id)).toEqual([]);
});
