import type { Page } from '@playwright/test';
import { DEMO_LOGIN } from '../dev/server/settings';
import { setSwitch } from './support/device';
import { expect, test } from './support/fixtures';
import { captureSizes } from './support/screenshots';
import {
  addClient,
  capturePhotos,
  enterPin,
  fillField,
  getButton,
  getHeading,
  openCatalog,
  openFrame,
  signInAndSetUp,
} from './support/steps';

const LONG_NAME = 'Maximiliana Wilhelmina Featherstonehaugh-Cholmondeley-Warner';

async function saveSnapshot(page: Page, modelName: string, angle: string): Promise<void> {
  await openFrame(page, modelName);
  await getButton(page, 'Try on').click();
  await page.getByRole('radio', { name: angle }).click();
  await getButton(page, 'Save snapshot').click();
  await expect(page.getByRole('alert').filter({ hasText: /saved/i })).toBeVisible();
  await getButton(page, 'Close').click();
  await getButton(page, 'Back').click();
}

test('client list and form', async ({ page }) => {
  await signInAndSetUp(page);
  await captureSizes(page, 'client-list-empty');

  await getButton(page, 'New client').click();
  await captureSizes(page, 'client-form-empty');
  await fillField(page, 'First name', LONG_NAME);
  await fillField(page, 'Phone', '12');
  await fillField(page, 'Pupillary distance', '95');
  await getButton(page, 'Save').click();
  await captureSizes(page, 'client-form-invalid');
  await getButton(page, 'Back').click();
  await captureSizes(page, 'client-form-discard');
  await getButton(page, 'Discard').click();

  await addClient(page, { firstName: LONG_NAME, lastName: LONG_NAME });
  await captureSizes(page, 'client-detail-empty');
  await getButton(page, 'Back').click();
  await addClient(page, { firstName: 'José', lastName: 'García' });
  await getButton(page, 'Back').click();
  await addClient(page, { firstName: 'Daniel', lastName: 'Mensah', pd: '62.5' });
  await capturePhotos(page, 'man');
  await getButton(page, 'Back').click();
  await captureSizes(page, 'client-list-filled');
  await page.getByRole('searchbox').fill('nobody');
  await captureSizes(page, 'client-list-no-match');
});

test('client detail and client mode', async ({ page }) => {
  await signInAndSetUp(page);
  await addClient(page);
  await getButton(page, 'Edit').click();
  await fillField(page, 'Phone', '020 7946 0102');
  await fillField(page, 'E-mail', 'amara@client.example');
  await fillField(page, 'Notes', 'Prefers light frames.');
  await page.getByRole('radio', { name: 'Oval' }).click();
  await captureSizes(page, 'client-form-filled');
  await getButton(page, 'Save').click();
  await capturePhotos(page);

  await getButton(page, 'Start client mode').click();
  await getButton(page, 'Favourites').click();
  await captureSizes(page, 'favourites-empty');
  await getButton(page, 'Back').click();
  await saveSnapshot(page, 'Marlow', 'Front');
  await saveSnapshot(page, 'Vivienne', 'Side');
  await page.getByRole('searchbox').fill('');
  await getButton(page, 'Favourites').click();
  await captureSizes(page, 'favourites-filled');

  await getButton(page, 'Leave client mode').click();
  await enterPin(page, '11');
  await captureSizes(page, 'pin-pad');
  await enterPin(page, '1'.repeat(18));
  await expect(page.getByText(/Try again in/)).toBeVisible();
  await captureSizes(page, 'pin-pad-locked');
  await getButton(page, 'Forgot PIN').click();
  await captureSizes(page, 'pin-forgotten');
  await fillField(page, 'Password', DEMO_LOGIN.password);
  await getButton(page, 'Continue').click();
  await enterPin(page);
  await enterPin(page);

  await openCatalog(page);
  await saveSnapshot(page, 'Octavia', 'Front');
  await saveSnapshot(page, 'Harbour', 'Front');
  await page.getByRole('searchbox').fill('Ellis');
  await getButton(page, 'Add Ellis to shortlist').click();
  await getButton(page, 'Back').click();
  await getButton(page, 'Back').click();
  await getButton(page, 'Vendors').click();
  await page.getByRole('switch', { name: 'Solmar' }).click();
  await getButton(page, 'Back').click();
  await getButton(page, /Amara Okafor/).click();
  await expect(getHeading(page, 'Amara Okafor')).toBeVisible();
  await expect(page.getByRole('alert')).toHaveCount(0);
  await captureSizes(page, 'client-detail-filled');
  await getButton(page, /^Vivienne,/).click();
  await captureSizes(page, 'shortlist-item');
});

test('client screens while the database is slow, failing or full', async ({ page }) => {
  await signInAndSetUp(page);
  await addClient(page);
  await page.reload();
  const clientRow = getButton(page, /Amara Okafor/);
  await expect(clientRow).toBeVisible();

  await setSwitch(page, 'databaseFault', 'stall');
  await clientRow.click();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await captureSizes(page, 'client-detail-loading');
  await setSwitch(page, 'databaseFault', 'fail');
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureSizes(page, 'client-detail-error');
  await getButton(page, 'Back').click();
  await page.getByRole('searchbox').fill('amara');
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureSizes(page, 'client-list-error');

  // Leaving client mode mounts the list afresh.
  await setSwitch(page, 'databaseFault', 'none');
  await openCatalog(page);
  await getButton(page, 'Start client mode').click();
  await getButton(page, 'Leave client mode').click();
  await setSwitch(page, 'databaseFault', 'stall');
  await enterPin(page);
  await expect(getHeading(page, 'Clients')).toBeVisible();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await captureSizes(page, 'client-list-loading');

  await setSwitch(page, 'databaseFault', 'full');
  await getButton(page, 'New client').click();
  await fillField(page, 'First name', 'José');
  await fillField(page, 'Last name', 'García');
  await getButton(page, 'Save').click();
  await expect(page.getByText(/out of space/)).toBeVisible();
  await captureSizes(page, 'client-form-storage-full');

  await setSwitch(page, 'databaseFault', 'fail');
  await page.reload();
  await expect(page.getByText("Panto can't open its records")).toBeVisible();
  await captureSizes(page, 'launch-error');
});
