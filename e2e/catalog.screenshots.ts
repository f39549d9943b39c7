import type { Page } from '@playwright/test';
import { generateCatalog } from '../benchmarks/support/generateCatalog';
import type { FramePage, SupplierPage } from '../src/api/types';
import { setOffline, setSwitch } from './support/device';
import { expect, test } from './support/fixtures';
import { captureSizes } from './support/screenshots';
import {
  addClient,
  fillField,
  getButton,
  openCatalog,
  openFrame,
  signInAndSetUp,
} from './support/steps';

const LONG_NAME = 'Featherstonehaugh Limited Edition Hand-Polished Anniversary';
const FRAMES_URL = /\/frames(\?|$)/;

/** Waits until `text` is on screen, then captures the state. */
async function captureState(page: Page, name: string, text: string | RegExp): Promise<void> {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  await captureSizes(page, `catalog-${name}`);
}

test('catalog for staff with a client', async ({ page }) => {
  await signInAndSetUp(page);
  await addClient(page);
  await openCatalog(page);
  await openFrame(page, 'Marlow');
  await page.getByRole('switch', { name: 'In store' }).click();
  await captureState(page, 'detail', 'per eye');
  await getButton(page, 'Try on').click();
  await captureState(page, 'needs-photos', 'Take photos first');
  await getButton(page, 'Cancel').click();
  await getButton(page, 'Back').click();
  await getButton(page, 'Clear search').click();
  await getButton(page, /^Sort by/).click();
  await captureState(page, 'sort', 'A to Z');
  await page.getByRole('radio', { name: /Best fit/ }).click();
  await captureState(page, 'grid', '60 frames');
});

test('filter sheet', async ({ page }) => {
  await signInAndSetUp(page);
  await openCatalog(page);
  await getButton(page, 'Filters').click();
  await page.getByRole('checkbox', { name: /^Sunglasses/ }).click();
  await fillField(page, 'Lens width, minimum', '50');
  await fillField(page, 'Price, maximum', '300');
  await captureState(page, 'filter', /^Apply · \d/);
  await fillField(page, 'Lens width, maximum', '45');
  await captureState(page, 'filter-invalid', 'to apply these filters');
  await fillField(page, 'Lens width, maximum', '58');
  await getButton(page, /^Apply/).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await captureState(page, 'filtered', 'Lens width 50–58 mm');
  await page.getByRole('searchbox').fill('zzz');
  await captureState(page, 'no-match', 'No frames match these filters.');
});

test('catalog in client mode and offline', async ({ page }) => {
  await signInAndSetUp(page);
  await addClient(page);
  await getButton(page, 'Start client mode').click();
  await captureState(page, 'client', '60 frames');
  await setOffline(page, true);
  await captureState(page, 'offline', 'Offline — catalog from');
  await openFrame(page, 'Aksel');
  await captureState(page, 'client-detail', 'ask a member of staff');
});

test('catalog without frames to show', async ({ page }) => {
  await page.route(FRAMES_URL, route => route.abort());
  await signInAndSetUp(page);
  await openCatalog(page);
  await captureState(page, 'never-synced', "isn't on this tablet yet");
  await page.unroute(FRAMES_URL);
  await getButton(page, 'Sync now').click();
  await expect(page.getByText('60 frames')).toBeVisible();
  await getButton(page, 'Back').click();
  await getButton(page, 'Vendors').click();
  await getButton(page, 'Disable all').click();
  await getButton(page, 'Back').click();
  await openCatalog(page);
  await captureState(page, 'no-suppliers', 'No suppliers are enabled');
});

test('catalog while loading and after a failure', async ({ page }) => {
  await signInAndSetUp(page);
  await setSwitch(page, 'databaseFault', 'stall');
  await openCatalog(page);
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await captureSizes(page, 'catalog-loading');
  await setSwitch(page, 'databaseFault', 'none');
  await expect(getButton(page, /^Aksel,/)).toBeVisible();
  await setSwitch(page, 'databaseFault', 'fail');
  await page.getByRole('searchbox').fill('a');
  await captureState(page, 'error', "This couldn't be loaded");
  await setSwitch(page, 'databaseFault', 'none');
  await getButton(page, 'Try again').click();
  await expect(getButton(page, /^Aksel,/)).toBeVisible();
  await setSwitch(page, 'databaseFault', 'stall');
  await getButton(page, /^Aksel,/).click();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await captureSizes(page, 'catalog-detail-loading');
});

test('catalog with long names and 200 suppliers', async ({ page }) => {
  await page.route(/\/suppliers(\?|$)/, async route => {
    const body = (await (await route.fetch()).json()) as SupplierPage;
    const suppliers = body.suppliers.map(supplier => ({
      ...supplier,
      name: `${supplier.name} ${LONG_NAME}`.slice(0, 60),
    }));
    const { suppliers: generated } = generateCatalog({ frameCount: 200 });
    await route.fulfill({ json: { ...body, suppliers: [...suppliers, ...generated] } });
  });
  await page.route(FRAMES_URL, async route => {
    const body = (await (await route.fetch()).json()) as FramePage;
    const frames = body.frames.map(frame =>
      frame.modelName.startsWith('B')
        ? { ...frame, modelName: `Air ${LONG_NAME}`.slice(0, 60) }
        : frame,
    );
    await route.fulfill({ json: { ...body, frames } });
  });
  await signInAndSetUp(page);
  await addClient(page, { firstName: LONG_NAME, lastName: LONG_NAME, pd: '61' });
  await openCatalog(page);
  await captureState(page, 'long-names', '60 frames');
  await getButton(page, 'Find a supplier').click();
  await captureState(page, 'suppliers', 'Apply · 60 frames');
  await getButton(page, 'Close filters').click();
  await getButton(page, /^Air Feather/)
    .first()
    .click();
  await captureState(page, 'long-detail', 'per eye');
});
