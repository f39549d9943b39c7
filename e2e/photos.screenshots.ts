import { composeScene, composeTwoFaces } from '../dev/testing/portraitImages';
import { setSwitch } from './support/device';
import { expect, test } from './support/fixtures';
import { importPhoto } from './support/photoSteps';
import { captureSizes } from './support/screenshots';
import { addClient, getButton, getHeading, signInAndSetUp } from './support/steps';

test.beforeEach(async ({ page }) => {
  await signInAndSetUp(page);
  await addClient(page);
});

test('photo capture and stored markers', async ({ page }) => {
  await getButton(page, 'Capture photos').click();
  await expect(getButton(page, 'Take photo')).toBeEnabled();
  await captureSizes(page, 'photos-camera-front');

  await getButton(page, 'Take photo').click();
  await expect(getButton(page, 'Confirm markers')).toBeVisible();
  await captureSizes(page, 'photos-markers-front');

  await getButton(page, 'Confirm markers').click();
  await expect(getButton(page, 'Take photo')).toBeEnabled();
  await captureSizes(page, 'photos-camera-side');

  await getButton(page, 'Take photo').click();
  await expect(getButton(page, 'Save photos')).toBeVisible();
  await captureSizes(page, 'photos-markers-side');

  await getButton(page, 'Save photos').click();
  await getButton(page, 'Front photo: adjust markers').click();
  await getButton(page, 'Move Right pupil left').click();
  await expect(page.getByText('Photos saved')).toBeHidden();
  await captureSizes(page, 'photos-stored-markers');

  await getButton(page, 'Close').click();
  await expect(getButton(page, 'Discard')).toBeVisible();
  await captureSizes(page, 'photos-discard');
});

test('photos that need a retake', async ({ page }) => {
  await getButton(page, 'Capture photos').click();
  await importPhoto(page, await composeTwoFaces());
  await expect(getButton(page, 'Retake')).toBeVisible();
  await captureSizes(page, 'photos-several-faces');

  await getButton(page, 'Retake').click();
  await importPhoto(page, await composeScene([]));
  await expect(getHeading(page, 'Place the markers')).toBeVisible();
  await captureSizes(page, 'photos-no-face');
});

test('photo capture without a camera', async ({ page }) => {
  await setSwitch(page, 'cameraFault', 'start');
  await getButton(page, 'Capture photos').click();
  await expect(getHeading(page, "The camera couldn't start")).toBeVisible();
  await captureSizes(page, 'photos-camera-failed');

  await getButton(page, 'Close').click();
  await setSwitch(page, 'cameraPermission', 'blocked');
  await getButton(page, 'Capture photos').click();
  await expect(getHeading(page, 'Camera access is off')).toBeVisible();
  await captureSizes(page, 'photos-permission-denied');
});
