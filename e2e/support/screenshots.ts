import type { Page } from '@playwright/test';
import { expect, test } from './fixtures';

/** Writes screenshots/<viewport>/<name>.png once two consecutive captures are identical. */
export async function captureScreen(page: Page, name: string) {
  const path = `screenshots/${test.info().project.name}/${name}.png`;
  let previous: Buffer | undefined;
  await expect
    .poll(
      async () => {
        const current = await page.screenshot({ path, animations: 'disabled' });
        const isStable = previous?.equals(current);
        previous = current;
        return isStable;
      },
      { intervals: [250] },
    )
    .toBe(true);
}

/** Scrolls the section with the heading `title` to just below the screen header. */
export async function scrollToSection(page: Page, title: string) {
  await page.getByRole('heading', { name: title, exact: true }).evaluate((heading) => {
    heading.style.scrollMarginTop = '60px';
    heading.scrollIntoView();
  });
}
