import type { Page } from '@playwright/test';
import { setOffline } from './support/device';
import { test } from './support/fixtures';
import { getButton, openFrame } from './support/steps';
import {
  getRadio,
  leaveTryOn,
  pinchFrame,
  preparePhotographedClient,
  showSidePhoto,
  waitForPicture,
} from './try-on/steps';

async function captureSizes(page: Page, name: string): Promise<void> {
  for (const [width, height] of [
    [390, 844],
    [820, 1180],
    [1180, 820],
  ]) {
    await page.setViewportSize({ width, height });
    await page.waitForTimeout(1500);
    await page.screenshot({ path: `screenshots/try-on-${name}-${width}.png` });
  }
}

test('try-on with photos', async ({ page }) => {
  await preparePhotographedClient(page);
  await getButton(page, /^Camden,/).click();
  await getButton(page, 'Try on').click();
  await waitForPicture(page, /front photo/);
  await captureSizes(page, 'front');
  await showSidePhoto(page);
  await pinchFrame(page, 1.3);
  await getButton(page, 'Save snapshot').click();
  await captureSizes(page, 'side');
  await setOffline(page, true);
  await getRadio(page, 'Colette').click();
  await captureSizes(page, 'offline');
  await setOffline(page, false);
  await leaveTryOn(page);
  await openFrame(page, 'Ashby');
  await getButton(page, 'Try on').click();
  await captureSizes(page, 'no-model');
});
