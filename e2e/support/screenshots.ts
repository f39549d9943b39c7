import { expect, type Page, test } from '@playwright/test';
import { listAccessibilityProblems } from './accessibility';
import { scaleText } from './textScale';

const PHONE = { width: 390, height: 844 };
const PORTRAIT_TABLET = { width: 820, height: 1180 };
const LANDSCAPE_TABLET = { width: 1180, height: 820 };
const LARGE_TEXT_SCALE = 1.3;
const LAYOUT_DELAY_MS = 700;

async function checkAccessibility(page: Page, name: string): Promise<void> {
  let problems = await listAccessibilityProblems(page);
  if (problems.length > 0) {
    // Text that is fading in has a low contrast for a moment.
    await page.waitForTimeout(LAYOUT_DELAY_MS);
    problems = await listAccessibilityProblems(page);
  }
  expect.soft(problems, `accessibility of ${name} at ${page.viewportSize()?.width}`).toEqual([]);
}

async function saveScreenshot(page: Page, fileName: string): Promise<void> {
  await page.screenshot({ path: `screenshots/${fileName}.png` });
}

/**
 * Checks the accessibility of the current screen. In the `screenshots` project it also writes
 * `screenshots/<name>-<width>.png` for each size, and `<name>-<width>-large-text.png` for two.
 * `waitUntilDrawn` runs after each change of size, for content that is slower than the layout.
 */
export async function captureSizes(
  page: Page,
  name: string,
  waitUntilDrawn?: () => Promise<void>,
): Promise<void> {
  if (test.info().project.name === 'screenshots') {
    // The last one is the default viewport, at which the test continues.
    for (const viewport of [PHONE, PORTRAIT_TABLET, LANDSCAPE_TABLET]) {
      await page.setViewportSize(viewport);
      await page.waitForTimeout(LAYOUT_DELAY_MS);
      await waitUntilDrawn?.();
      await saveScreenshot(page, `${name}-${viewport.width}`);
      if (viewport !== PORTRAIT_TABLET) {
        const restoreText = await scaleText(page, LARGE_TEXT_SCALE);
        await page.waitForTimeout(LAYOUT_DELAY_MS);
        await saveScreenshot(page, `${name}-${viewport.width}-large-text`);
        await restoreText();
      }
      if (viewport === PHONE) {
        await checkAccessibility(page, name);
      }
    }
  }
  await checkAccessibility(page, name);
}
