import { expect, type Locator, type Page } from '@playwright/test';
import { getButton } from './steps';

export function getSupplierToggle(page: Page, name: string): Locator {
  return page.getByRole('switch', { name, exact: true });
}

/** Starts on Client List and waits for the running sync to end. */
export async function openVendorSettings(page: Page): Promise<void> {
  await getButton(page, 'Vendors').click();
  await expect(page.getByText('Up to date')).toBeVisible();
}

/** Starts and ends on Client List. */
export async function toggleSupplier(page: Page, name: string): Promise<void> {
  await openVendorSettings(page);
  const toggle = getSupplierToggle(page, name);
  const nextState = (await toggle.isChecked()) ? 'disabled' : 'enabled';
  await toggle.click();
  await expect(page.getByText(`${name} ${nextState}`)).toBeVisible();
  await getButton(page, 'Back').click();
}
