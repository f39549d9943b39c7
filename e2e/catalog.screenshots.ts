import { generateCatalog } from '../benchmarks/support/generateCatalog';
import type { FramePage, SupplierPage } from '../src/api/types';
import { setOffline } from './support/device';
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

test('catalog for staff with a client', async ({ page }) => {
  await signInAndSetUp(page);
  await addClient(page);
  await openCatalog(page);
  await openFrame(page, 'Marlow');
  await page.getByRole('switch', { name: 'In store' }).click();
  await captureSizes(page, 'catalog-detail');
  await getButton(page, 'Try on').click();
  await captureSizes(page, 'catalog-needs-photos');
  await getButton(page, 'Cancel').click();
  await getButton(page, 'Back').click();
  await getButton(page, 'Clear search').click();
  await getButton(page, /^Sort by/).click();
  await captureSizes(page, 'catalog-sort');
  await page.getByRole('radio', { name: /Best fit/ }).click();
  await captureSizes(page, 'catalog-grid');
});

test('filter sheet', async ({ page }) => {
  await signInAndSetUp(page);
  await openCatalog(page);
  await getButton(page, 'Filters').click();
  await page.getByRole('checkbox', { name: /^Sunglasses/ }).click();
  await fillField(page, 'Lens width, minimum', '50');
  await fillField(page, 'Price, maximum', '300');
  await captureSizes(page, 'catalog-filter');
  await fillField(page, 'Lens width, maximum', '45');
  await captureSizes(page, 'catalog-filter-invalid');
  await fillField(page, 'Lens width, maximum', '58');
  await getButton(page, /^Apply/).click();
  await captureSizes(page, 'catalog-filtered');
  await page.getByRole('searchbox').fill('zzz');
  await captureSizes(page, 'catalog-no-match');
});

test('catalog in client mode and offline', async ({ page }) => {
  await signInAndSetUp(page);
  await addClient(page);
  await getButton(page, 'Start client mode').click();
  await expect(getButton(page, /^Aksel,/)).toBeVisible();
  await captureSizes(page, 'catalog-client');
  await setOffline(page, true);
  await captureSizes(page, 'catalog-offline');
  await openFrame(page, 'Marlow');
  await captureSizes(page, 'catalog-client-detail');
});

test('catalog before the first sync', async ({ page }) => {
  await page.route('**/frames?*', () => undefined);
  await page.route('**/frames', () => undefined);
  await signInAndSetUp(page);
  await openCatalog(page);
  await captureSizes(page, 'catalog-loading');
  await expect(getButton(page, 'Sync now').first()).toBeVisible({ timeout: 15_000 });
  await captureSizes(page, 'catalog-never-synced');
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
  await page.route(/\/frames(\?|$)/, async route => {
    const body = (await (await route.fetch()).json()) as FramePage;
    const frames = body.frames.map((frame, index) =>
      index % 2 ? frame : { ...frame, modelName: `A ${LONG_NAME}`, currency: 'CHF' },
    );
    await route.fulfill({ json: { ...body, frames } });
  });
  await signInAndSetUp(page);
  await addClient(page, { firstName: LONG_NAME, lastName: LONG_NAME, pd: '61' });
  await openCatalog(page);
  await captureSizes(page, 'catalog-long-names');
  await getButton(page, 'Find a supplier').click();
  await captureSizes(page, 'catalog-suppliers');
  await getButton(page, 'Close filters').click();
  await getButton(page, /^A Feather/)
    .first()
    .click();
  await captureSizes(page, 'catalog-long-detail');
});
