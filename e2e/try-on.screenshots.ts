import { setOffline } from './support/device';
import { expect, test } from './support/fixtures';
import { captureSizes } from './support/screenshots';
import { addClient, getButton, openCatalog, openFrame, signInAndSetUp } from './support/steps';
import {
  getRadio,
  pinchFrame,
  preparePhotographedClient,
  showSidePhoto,
  waitForPicture,
} from './support/tryOnSteps';

test('Try-On for a client with photos', async ({ page }) => {
  test.slow();
  await preparePhotographedClient(page);
  await getButton(page, /^Camden,/).click();
  await getButton(page, 'Try on').click();
  await waitForPicture(page, /on the front photo$/);
  await captureSizes(page, 'try-on-front');

  await showSidePhoto(page);
  await pinchFrame(page, 1.3);
  await expect(page.getByText(/^Resized/)).toBeVisible();
  await captureSizes(page, 'try-on-side-resized');

  await setOffline(page, true);
  await getRadio(page, 'Colette').click();
  await expect(page.getByText('Connect to try on this frame')).toBeVisible();
  await captureSizes(page, 'try-on-offline');
});

test('Try-On for a frame without a model', async ({ page }) => {
  await signInAndSetUp(page);
  await addClient(page);
  await openCatalog(page);
  await openFrame(page, 'Ashby');
  await getButton(page, 'Try on').click();
  await expect(page.getByText('Choose another frame to try on.')).toBeVisible();
  await captureSizes(page, 'try-on-no-model');
});
