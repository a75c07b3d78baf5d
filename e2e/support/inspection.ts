import { join } from 'node:path';
import { expect, type Page, test } from '@playwright/test';
import { expectAccessible } from './pages';

/** The browser's own text size setting. */
async function setTextSize(page: Page, percent: number) {
  await page.evaluate((size) => void (document.documentElement.style.fontSize = size), `${percent}%`);
}

/** Text that reaches past the screen's sides, or is wider than its own box. */
function spilledText(page: Page) {
  return page.evaluate(() =>
    [...document.querySelectorAll<HTMLElement>('[dir="auto"], input, select, textarea')]
      .filter((element) => element.checkVisibility() && !element.closest('[aria-hidden="true"]'))
      .filter((element) => {
        const { left, right } = element.getBoundingClientRect();
        const isClipped =
          element.matches('[dir="auto"]:not(input)') && element.scrollWidth > element.clientWidth + 1;
        const isShortened = getComputedStyle(element).textOverflow === 'ellipsis';
        return left < -1 || right > innerWidth + 1 || (isClipped && !isShortened);
      })
      .map((element) => element.textContent || element.ariaLabel),
  );
}

/** Set `E2E_SCREENSHOT_DIR` to keep a picture of every screen in each look. */
async function keepPicture(page: Page, name: string) {
  const folder = process.env.E2E_SCREENSHOT_DIR;
  if (folder) await page.screenshot({ path: join(folder, `${name}.png`) });
}

/** Checks the screen that is showing: with axe in dark and light, and for text that does not fit at 200%. */
export const inspect = (page: Page, name: string) =>
  test.step(name, async () => {
    await expect(page.getByText('That screen could not be shown')).toHaveCount(0);
    await expect(page.getByRole('progressbar')).toHaveCount(0);
    for (const [colorScheme, ground] of [
      ['dark', 'rgb(19, 31, 36)'],
      ['light', 'rgb(255, 255, 255)'],
    ] as const) {
      await page.emulateMedia({ colorScheme });
      await expect(page.locator('[role="main"], main').last()).toHaveCSS('background-color', ground);
      await keepPicture(page, `${name}-${colorScheme}`);
      await expectAccessible(page);
    }
    await setTextSize(page, 200);
    await expect.soft
      .poll(() => spilledText(page), { message: `${name} at 200%`, timeout: 2000 })
      .toEqual([]);
    await keepPicture(page, `${name}-large`);
    await setTextSize(page, 100);
  });
