import { getInvestigation, runInvestigation } from '../support/api';
import { dragMap, GEO_UNITS_URL, openExplore, tapMap, waitForUnits } from '../support/explore';
import { expect, test } from '../support/fixtures';
import { getButton, getVisibleText } from '../support/pages';

test('check 8: with location denied, Explore explains, links to Settings and still pans', async ({
  page,
}) => {
  await openExplore(page, 'denied');
  await expect(getVisibleText(page, /uses your location to show the mapped geology/)).toBeVisible();
  await expect(getButton(page, 'Open Settings')).toBeVisible();
  await waitForUnits(page);

  const easternLookup = page.waitForResponse((response) => {
    const { pathname, searchParams } = new URL(response.url());
    return pathname === '/geounits' && Number(searchParams.get('lon')) > -105.17;
  });
  await dragMap(page, -300);

  expect(await (await easternLookup).json()).toContainEqual(
    expect.objectContaining({ name: 'Denver Formation' }),
  );
});

test('check 9: tapping a unit shows its name, age range and the regional-context banner', async ({
  page,
}) => {
  await openExplore(page);
  await expect(getButton(page, 'Mapped where you stand: Morrison Formation')).toBeVisible();
  await waitForUnits(page);

  await tapMap(page, -56);

  const sheet = page.getByTestId('unit-sheet');
  await expect(sheet.getByRole('heading', { name: 'Lykins Formation' })).toBeInViewport();
  await expect(sheet.getByText('260–247 Ma')).toBeInViewport();
  await expect(
    sheet.getByText('Regional context — not proof of specimen identity'),
  ).toBeInViewport();
});

test('a unit that is attached from the map shows on the record and can be removed', async ({
  page,
  user,
}) => {
  const { id } = await runInvestigation(user);
  await openExplore(page);
  await getButton(page, 'Mapped where you stand: Morrison Formation').click();
  await getButton(page, 'Attach to investigation').click();
  await getButton(page, /^Quarry block, Rock/).click();
  await getButton(page, 'View investigation').click();
  await expect(getVisibleText(page, 'Added after the analysis')).toBeVisible();
  expect((await getInvestigation(user, id)).mapContexts).toMatchObject([
    { name: 'Morrison Formation' },
  ]);

  await getButton(page, 'Remove Morrison Formation').click();
  await getButton(page, 'Remove unit').click();

  await expect(getVisibleText(page, 'Added after the analysis')).toBeHidden();
  expect((await getInvestigation(user, id)).mapContexts).toEqual([]);
});

test('a double tap on Attach only opens the picker', async ({ page, user }) => {
  await runInvestigation(user);
  await openExplore(page);
  await getButton(page, 'Mapped where you stand: Morrison Formation').click();

  await getButton(page, 'Attach to investigation').dblclick();

  await getButton(page, /^Quarry block, Rock/).click();
  await expect(page.getByTestId('unit-sheet')).toContainText(
    /Morrison Formation.*Attached to “Quarry block”/,
  );
});

test('a tap on a stop shows its card, which opens the record', async ({ page, user }) => {
  const { id } = await runInvestigation(user, { lat: 39.67, lon: -105.19 });
  await openExplore(page);
  await waitForUnits(page);

  await tapMap(page, 58);
  await getButton(page, /Quarry block/).click();

  await expect(page).toHaveURL(`/investigation/${id}`);
});

test('an area is drawn from storage after a restart without the server', async ({ page }) => {
  await openExplore(page);
  await waitForUnits(page);
  await page.route(GEO_UNITS_URL, (route) => route.abort());

  await page.reload();

  await expect(getVisibleText(page, /^Showing what you loaded on /)).toBeVisible();
  await expect(getButton(page, 'Mapped where you stand: Morrison Formation')).toBeVisible();
});
