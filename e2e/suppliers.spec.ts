import { expect, test } from './support/fixtures';
import { addClient, getButton, openCatalog, openFrame, signInAndSetUp } from './support/steps';
import { getSupplierToggle, openVendorSettings, toggleSupplier } from './support/supplierSteps';

test('acceptance 5: a disabled supplier leaves the catalog, and returns when enabled', async ({
  page,
}) => {
  const nordvikCards = getButton(page, /, Nordvik,/);
  await signInAndSetUp(page);

  await toggleSupplier(page, 'Nordvik');
  await openCatalog(page);
  await page.getByRole('searchbox').fill('Nordvik');
  await expect(page.getByText('No frames match these filters.')).toBeVisible();
  await expect(nordvikCards).toHaveCount(0);

  await getButton(page, 'Back').click();
  await toggleSupplier(page, 'Nordvik');
  await openCatalog(page);
  await page.getByRole('searchbox').fill('Nordvik');
  await expect(nordvikCards.first()).toBeVisible();
});

test('a shortlisted frame of a disabled supplier is kept and labelled', async ({ page }) => {
  await signInAndSetUp(page);
  await addClient(page);
  await openCatalog(page);
  await openFrame(page, 'Octavia');
  await getButton(page, 'Add to shortlist').click();
  await expect(getButton(page, 'On the shortlist')).toBeVisible();
  await page.reload();

  await toggleSupplier(page, 'Nordvik');
  await getButton(page, /Amara/).click();

  await expect(page.getByText('Supplier disabled')).toBeVisible();
});

test('a supplier that the server deactivates and reactivates keeps its setting', async ({
  page,
  runFlask,
}) => {
  await signInAndSetUp(page);
  await toggleSupplier(page, 'Solmar');
  await openVendorSettings(page);

  await runFlask(['suppliers', 'deactivate', 'Solmar']);
  await getButton(page, 'Sync now').click();
  await expect(page.getByText('No longer available')).toBeVisible();
  await runFlask(['suppliers', 'activate', 'Solmar']);
  await getButton(page, 'Sync now').click();

  await expect(getSupplierToggle(page, 'Solmar')).toBeEnabled();
  await expect(getSupplierToggle(page, 'Solmar')).not.toBeChecked();
});
