import { setOffline } from './support/device';
import { expect, test } from './support/fixtures';
import { addClient, capturePhotos, getButton, getHeading, signInAndSetUp } from './support/steps';

test('the preview keeps a client and their photos across an offline reload', async ({ page }) => {
  await signInAndSetUp(page);
  await addClient(page);
  await capturePhotos(page);
  await setOffline(page, true);

  await page.reload();

  await getButton(page, /Amara Okafor/).click();
  const sidePhoto = getButton(page, 'Side photo: adjust markers').locator('img');
  await expect(sidePhoto).toHaveJSProperty('naturalHeight', 1600);
});

test('a second tab of the preview starts only after the first is closed', async ({
  page,
  context,
}) => {
  await page.goto('/');
  await expect(getHeading(page, 'Sign in')).toBeVisible();
  const secondPage = await context.newPage();
  await secondPage.goto('/');
  await expect(secondPage.getByText('Panto is open in another tab')).toBeVisible();

  await page.close();

  await expect(getHeading(secondPage, 'Sign in')).toBeVisible();
});
