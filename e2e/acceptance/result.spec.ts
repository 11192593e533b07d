import type { Locator, Page } from '@playwright/test';
import { getInvestigation, runInvestigation, setCreditBalance } from '../support/api';
import { expect, test } from '../support/fixtures';
import { getButton, getVisibleText } from '../support/pages';
import {
  addMarks,
  buildFullLengthRecord,
  getSummary,
  openForcedRecord,
  openRecord,
  saveOutcome,
} from '../support/result';

test('the tests of a Quick Scan overturn its best fit', async ({ page, user }) => {
  await openRecord(page, await runInvestigation(user));
  await expect(getSummary(page)).toContainText(/Best fit · not tested.*Granite/);

  await saveOutcome(page, 'Check it: hand lens', 'Glassy, with curved breaks');
  await expect(getSummary(page)).toContainText(/Still possible.*Granite or arkose/);
  await saveOutcome(page, 'Check it: scratch hardness', 'Whole grains break away');

  await expect(getSummary(page)).toContainText(
    /Your tests favour.*Fits 2 of 2 tests.*Arkose.*The photo alone suggested granite\./,
  );
  await getButton(page, 'Back').click();
  await expect(getButton(page, /Quarry block.*Arkose/)).toBeVisible();
});

test('no candidate of a Deep Analysis fits until it is reassessed', async ({ page, user }) => {
  await setCreditBalance(user, 1);
  await openRecord(page, await runInvestigation(user, { mode: 'deep' }));
  await saveOutcome(page, /Dilute acid/, 'The grains themselves fizz');
  await expect(getSummary(page)).toContainText('None of these fits');

  await getSummary(page).getByRole('button', { name: 'Reassess · 1 follow-up' }).click();

  await expect(getSummary(page)).toContainText(/Best fit after 1 test.*Marble/);
  await expect(getVisibleText(page, '4 of 5 left')).toBeVisible();
  await getButton(page, /^Granite, \d/).click();
  await expect(page.getByTestId('sheet')).toContainText('The grains themselves fizz');
});

test('a finding is corrected in the sheet of an earlier result', async ({ page, user }) => {
  await setCreditBalance(user, 1);
  await openRecord(page, await runInvestigation(user, { mode: 'deep' }));
  await saveOutcome(page, /Dilute acid/, 'The grains themselves fizz');
  await getSummary(page).getByRole('button', { name: 'Reassess · 1 follow-up' }).click();
  await getButton(page, /^Granite, \d/).click();
  const sheet = page.getByTestId('sheet');

  await sheet.getByRole('button', { name: /Dilute acid/ }).click();
  await page.getByRole('radio', { name: 'I couldn’t tell' }).click();
  await getButton(page, 'Save finding').click();

  await expect(sheet).toHaveText([/^Best fit on .*Dilute acidI couldn’t tell/]);
});

test('a finding recorded offline counts at once and is sent later', async ({ page, user }) => {
  const record = await runInvestigation(user);
  await openRecord(page, record);
  await page.context().setOffline(true);

  await saveOutcome(page, 'Check it: hand lens', 'Flat faces that flash');
  await expect(getSummary(page)).toContainText(/Your tests favour.*Syenite.*Queued/);
  await page.context().setOffline(false);

  await expect
    .poll(async () => (await getInvestigation(user, record.id)).findings)
    .toMatchObject([{ stepIndex: 0, outcomeIndex: 1 }]);
});

test.describe('a full-length Deep result with portrait photos', () => {
  test.beforeEach(async ({ page, user }) => {
    const record = await buildFullLengthRecord(user);
    const images = record.images.map((image) => ({ ...image, width: 1536, height: 2048 }));
    await openForcedRecord(page, { ...record, images });
  });

  test('has its whole summary on the first screen', async ({ page }) => {
    await expect(getSummary(page)).toBeInViewport({ ratio: 1 });
  });

  test('is under 2,500 px while it is folded', async ({ page }) => {
    const scrollView = page.getByTestId('record-scroll-view');

    expect(await scrollView.evaluate(({ scrollHeight }) => scrollHeight)).toBeLessThan(2500);
  });

  test('moves to the next photo and its marks on a swipe in the viewer', async ({ page }) => {
    await getButton(page, 'Show photo 1').click();
    const viewer = page.getByTestId('photo-viewer');
    await expect(viewer.getByRole('button', { name: 'Mark 9' })).toBeVisible();

    await viewer.hover({ position: { x: 300, y: 500 } });
    await page.mouse.down();
    await page.mouse.move(60, 500, { steps: 10 });
    await page.mouse.up();

    await expect(viewer.getByRole('button', { name: /^Mark/ })).toHaveText(['10']);
  });

  test('keeps the stage bar in view after it has scrolled to a stage', async ({ page }) => {
    await page.getByRole('tab', { name: 'Verification' }).click();

    await expect(getVisibleText(page, 'Suggested verification steps')).toBeInViewport();
    await expect(page.getByRole('tab', { name: 'Verification', selected: true })).toBeInViewport();
  });
});

test('a full-length summary with a determination is on the first screen', async ({
  page,
  user,
}) => {
  const record = await buildFullLengthRecord(user);
  const images = record.images.map((image) => ({ ...image, width: 1536, height: 2048 }));

  await openForcedRecord(page, { ...record, images, determination: 'Cross-bedded quartz arenite' });

  await expect(getSummary(page)).toBeInViewport({ ratio: 1 });
});

test('the header shows the whole time on a screen of 320 px', async ({ page, user }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openRecord(page, await runInvestigation(user, { evidenceType: 'field_note' }));

  const overflow = await getVisibleText(page, /^Field note · Quick/).evaluate((element) => [
    element.scrollWidth - element.clientWidth,
    element.scrollHeight - element.clientHeight,
  ]);

  expect(overflow).toEqual([0, 0]);
});

test.describe('a mark at 32% across and 67% down', () => {
  test.beforeEach(async ({ page, user }) => {
    await openForcedRecord(page, addMarks(await runInvestigation(user), [[320, 670]]));
  });

  /** Returns the centre of `mark` in percent of the last photo in `container`, and its zoom. */
  async function measureMark(container: Locator, mark: string) {
    const photo = await container.locator('img').last().boundingBox();
    // The full-size image replaces the thumbnail's element.
    if (!photo) return null;
    const { x, y, width, height } = (await container.getByTestId(mark).boundingBox())!;
    return {
      x: Math.round((100 * (x + width / 2 - photo.x)) / photo.width),
      y: Math.round((100 * (y + height / 2 - photo.y)) / photo.height),
      isZoomed: photo.width > 2 * 390,
    };
  }

  function getViewer(page: Page) {
    return page.getByTestId('photo-viewer');
  }

  test('has its ring there', async ({ page }) => {
    await expect
      .poll(() => measureMark(page.getByTestId('photo-pager'), 'mark-ring-1'))
      .toEqual({ x: 32, y: 67, isZoomed: false });
  });

  test('opens zoomed, with the spotlight there', async ({ page }) => {
    await getButton(page, 'Mark 1').click();

    await expect
      .poll(() => measureMark(getViewer(page), 'spotlight'))
      .toEqual({ x: 32, y: 67, isZoomed: true });
  });

  test('keeps its ring there after a zoom gesture', async ({ page }) => {
    await getButton(page, 'Open photo 1 of 1').click();

    // On a busy machine, two clicks can be too far apart to count as a double tap.
    await expect(async () => {
      await getViewer(page).dblclick();
      await expect
        .poll(() => measureMark(getViewer(page), 'mark-ring-1'), { timeout: 3000 })
        .toEqual({ x: 32, y: 67, isZoomed: true });
    }).toPass({ timeout: 30_000 });
  });
});
