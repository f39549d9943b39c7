import { DEMO_LOGIN } from '../dev/server/settings';
import { setOffline } from './support/device';
import { expect, test } from './support/fixtures';
import { captureSizes } from './support/screenshots';
import {
  enterPin,
  fillField,
  getButton,
  getHeading,
  signIn,
  signInAndSetUp,
} from './support/steps';

test('sign-in and setup', async ({ page }) => {
  await page.goto('/');
  await expect(getHeading(page, 'Sign in')).toBeVisible();
  await captureSizes(page, 'sign-in-empty');
  await signIn(page, { ...DEMO_LOGIN, password: 'wrong-password' });
  await expect(page.getByText('Wrong e-mail or password.')).toBeVisible();
  await captureSizes(page, 'sign-in-error');
  await setOffline(page, true);
  await captureSizes(page, 'sign-in-offline');
  await setOffline(page, false);

  await signIn(page);
  await expect(getHeading(page, 'Welcome to Panto')).toBeVisible();
  await captureSizes(page, 'setup-store');
  await fillField(page, 'Store name', 'Harbour Opticians');
  await getButton(page, 'Continue').click();
  await enterPin(page, '48');
  await captureSizes(page, 'setup-pin');
});

test('settings', async ({ page }) => {
  await signInAndSetUp(page);
  await getButton(page, 'Settings').click();
  await expect(page.getByText('Up to date')).toBeVisible();
  await captureSizes(page, 'settings-filled');

  await getButton(page, /^Store currency/).click();
  await captureSizes(page, 'settings-currency');
  await getButton(page, 'Cancel').click();

  await getButton(page, /^Delete all local data/).click();
  await enterPin(page);
  await expect(getHeading(page, 'Delete all local data?')).toBeVisible();
  await captureSizes(page, 'settings-delete');
  await getButton(page, 'Cancel').click();

  await setOffline(page, true);
  await getButton(page, /^Sign out,/).click();
  await captureSizes(page, 'settings-sign-out-offline');
});
