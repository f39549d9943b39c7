import type { Page } from '@playwright/test';
import { API_PATH } from '../dev/preview/apiPath';
import { getSupplierToggle, openVendorSettings } from './support/supplierSteps';
import { setOffline, setSwitch } from './support/device';
import { expect, test } from './support/fixtures';
import { getButton, openCatalog, signInAndSetUp } from './support/steps';
import { captureSizes } from './support/screenshots';

const LONG_NAME = 'Lunetterie Internationale des Hautes-Alpes et du Pays Basque';

/** Lets `allowedCount` downloads through and leaves the later ones unanswered. */
async function stallDownloads(page: Page, allowedCount: number): Promise<void> {
  let requestCount = 0;
  await page.route(`**${API_PATH}/files/*`, async route => {
    if (++requestCount <= allowedCount) {
      await route.fallback();
    }
  });
}

test('Vendor Settings with suppliers', async ({ page, runFlask }) => {
  await runFlask(['suppliers', 'deactivate', 'Tessin Works']);
  await signInAndSetUp(page);
  await openVendorSettings(page);
  await getButton(page, 'Download for offline: Alder & Finch').click();
  await expect(page.getByText('Ready offline')).toBeVisible();
  await getSupplierToggle(page, 'Brightwater Optical').click();
  await getButton(page, 'Back').click();
  await runFlask(['suppliers', 'create', LONG_NAME]);
  await openVendorSettings(page);
  await getButton(page, 'Sync now').click();
  await expect(page.getByText(LONG_NAME)).toBeVisible();
  await expect(getButton(page, 'Undo')).toBeHidden();
  await stallDownloads(page, 30);
  await getButton(page, 'Download for offline: Maison Clair').click();
  await expect(getButton(page, 'Cancel download: Maison Clair')).toBeVisible();
  await captureSizes(page, 'vendor-settings');

  await setOffline(page, true);
  await expect(page.getByText(/^Paused offline/)).toBeVisible();
  await captureSizes(page, 'vendor-settings-offline');

  await getButton(page, 'Ready offline: Alder & Finch').click();
  await expect(getButton(page, 'Stop keeping')).toBeVisible();
  await captureSizes(page, 'vendor-settings-end-download');
  await getButton(page, 'Cancel').click();

  await page.getByRole('searchbox').fill('zzz');
  await getButton(page, 'Disable all').click();
  await captureSizes(page, 'vendor-settings-no-match');
});

test('Vendor Settings loading and failing to load', async ({ page }) => {
  await signInAndSetUp(page);
  await setSwitch(page, 'databaseFault', 'fail');
  await getButton(page, 'Vendors').click();
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureSizes(page, 'vendor-settings-error');

  await setSwitch(page, 'databaseFault', 'stall');
  await getButton(page, 'Try again').click();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await captureSizes(page, 'vendor-settings-loading');
});

test('Vendor Settings before the first sync', async ({ page }) => {
  await page.route(`**${API_PATH}/suppliers*`, route => route.abort());
  await signInAndSetUp(page);
  await getButton(page, 'Vendors').click();
  await expect(page.getByText(/^No suppliers available/)).toBeVisible();
  await captureSizes(page, 'vendor-settings-empty');
});

test('Catalog offline without cached pictures', async ({ page }) => {
  await signInAndSetUp(page);
  await openVendorSettings(page);
  await setOffline(page, true);
  await getButton(page, 'Back').click();
  await openCatalog(page);
  await expect(page.getByText('60 frames')).toBeVisible();
  await captureSizes(page, 'catalog-offline-uncached');
});
