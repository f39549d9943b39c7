import type { Locator, Page } from '@playwright/test';
import { openVendorSettings } from './support/supplierSteps';
import { setOffline } from './support/device';
import { expect, test } from './support/fixtures';
import { getButton, openCatalog, openFrame, signInAndSetUp } from './support/steps';

function getOfflineBanner(page: Page): Locator {
  return page.getByText(/^Offline — catalog from .+ \d{4}$/);
}

function getCardPicture(page: Page, modelName: string): Locator {
  return getButton(page, new RegExp(`^${modelName},`)).locator('img');
}

/** Ends on Client List. */
async function restartOffline(page: Page): Promise<void> {
  await setOffline(page, true);
  await page.reload();
}

test('acceptance 11: in airplane mode the catalog opens with the banner and cached frames', async ({
  page,
}) => {
  await signInAndSetUp(page);
  await openVendorSettings(page);
  await getButton(page, 'Back').click();
  await openCatalog(page);
  await expect(getCardPicture(page, 'Aksel')).toBeAttached();

  await restartOffline(page);
  await openCatalog(page);

  await expect(getOfflineBanner(page)).toBeVisible();
  await expect(page.getByText('60 frames')).toBeVisible();
  await expect(getCardPicture(page, 'Aksel')).toBeAttached();
});

test('reconnecting removes the banner and loads the missing pictures', async ({ page }) => {
  await signInAndSetUp(page);
  await openVendorSettings(page);
  await restartOffline(page);
  await openCatalog(page);
  await page.getByRole('searchbox').fill('Octavia');
  await expect(getButton(page, /^Octavia,/)).toBeVisible();
  await expect(getCardPicture(page, 'Octavia')).toHaveCount(0);
  await expect(getOfflineBanner(page)).toBeVisible();

  await setOffline(page, false);

  await expect(getOfflineBanner(page)).toBeHidden();
  await expect(getCardPicture(page, 'Octavia')).toBeAttached();
});

test('a supplier downloaded for offline shows pictures that were never viewed', async ({
  page,
}) => {
  await signInAndSetUp(page);
  await openVendorSettings(page);
  await getButton(page, 'Download for offline: Nordvik').click();
  await expect(page.getByText('Ready offline')).toBeVisible();

  await restartOffline(page);
  await openCatalog(page);
  await openFrame(page, 'Octavia');

  const picture = page.getByRole('img', { name: /^Octavia in/ }).first();
  await expect(picture.locator('img')).toBeAttached();
});
