import type { Page } from '@playwright/test';
import type { Investigation, Profile } from '@/src/lib/api/generated/types.gen';
import { API_URL } from './environment';
import type { TestUser } from './fixtures';

/** Makes the app read the user's profile with `fields` replaced. */
export async function forceProfile(page: Page, user: TestUser, fields: Partial<Profile>) {
  const profile = await (await user.api.get('/account')).json();
  await page.route(`${API_URL}/account`, (route) =>
    route.fulfill({ json: { ...profile, ...fields } }),
  );
}

/** Makes the app read `record` as the user's only investigation. */
export async function forceRecord(page: Page, record: Investigation) {
  await page.route(
    (url) => url.pathname === '/investigations' && url.searchParams.has('ids'),
    (route) => route.fulfill({ json: [record] }),
  );
}
