import { expect, test } from './support/fixtures';
import { addClient, enterPin, getButton, getHeading, signInAndSetUp } from './support/steps';

const WRONG_PIN = '1111';

test('acceptance 10: client mode hides staff screens, locks the pad for 60 s, then unlocks', async ({
  page,
}) => {
  await page.clock.install();
  await signInAndSetUp(page);
  await addClient(page);

  await getButton(page, 'Start client mode').click();
  await expect(getHeading(page, 'Catalog')).toBeVisible();
  await expect(getButton(page, /^(Back|Vendors|Settings)$/)).toHaveCount(0);

  await getButton(page, 'Leave client mode').click();
  await enterPin(page, WRONG_PIN.repeat(5));
  await expect(page.getByText(/Try again in (60|5\d) seconds/)).toBeVisible();
  await page.clock.fastForward(40_000);
  await expect(getButton(page, '1')).toBeDisabled();
  await page.clock.fastForward(20_000);
  await enterPin(page);

  await expect(getHeading(page, 'Amara Okafor')).toBeVisible();
});

test('a restart with the clock a day ahead stays in client mode and locked', async ({ page }) => {
  await signInAndSetUp(page);
  await addClient(page);
  await getButton(page, 'Start client mode').click();
  await getButton(page, 'Leave client mode').click();
  await enterPin(page, WRONG_PIN.repeat(5));
  await expect(page.getByText(/Try again in/)).toBeVisible();

  await page.clock.setSystemTime(Date.now() + 24 * 60 * 60 * 1000);
  await page.reload();
  await getButton(page, 'Leave client mode').click();

  await expect(page.getByText(/Try again in (60|5\d) seconds/)).toBeVisible();
});
