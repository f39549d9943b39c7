import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures';
import { fillField, getButton, getHeading, signInAndSetUp } from './support/steps';
import { getSupplierToggle, openVendorSettings } from './support/supplierSteps';

const TAP_INTERVAL_SECONDS = 0.2;

/**
 * Taps near the left edge of button `name`, and again once `nextName` has appeared there. The
 * events carry their own timestamps, so the interval does not depend on the machine's speed.
 */
async function doubleTap(page: Page, name: string, nextName: string): Promise<void> {
  const session = await page.context().newCDPSession(page);
  const point = await getButton(page, name).evaluate(element => {
    const { x, y } = element.getBoundingClientRect();
    return { x: x + 20, y: y + 20 };
  });
  const sendTap = async (timestamp: number): Promise<void> => {
    for (const type of ['mousePressed', 'mouseReleased'] as const) {
      const event = { ...point, type, timestamp, button: 'left', clickCount: 1 } as const;
      await session.send('Input.dispatchMouseEvent', event);
    }
  };
  const startSeconds = Date.now() / 1000;
  await sendTap(startSeconds);
  await expect(getButton(page, nextName)).toBeEnabled();
  await sendTap(startSeconds + TAP_INTERVAL_SECONDS);
}

test('a double tap on "Save" does not start client mode', async ({ page }) => {
  await signInAndSetUp(page);
  await getButton(page, 'New client').click();
  await fillField(page, 'First name', 'Amara');
  await fillField(page, 'Last name', 'Okafor');

  await doubleTap(page, 'Save', 'Start client mode');
  await getButton(page, 'Back').click();

  await expect(getHeading(page, 'Clients')).toBeVisible();
});

test('a double tap on "Vendors" does not disable the suppliers', async ({ page }) => {
  await signInAndSetUp(page);
  await openVendorSettings(page);
  await getButton(page, 'Back').click();

  await doubleTap(page, 'Vendors', 'Disable all');
  await getButton(page, 'Back').click();
  await openVendorSettings(page);

  await expect(getSupplierToggle(page, 'Solmar')).toBeChecked();
});
