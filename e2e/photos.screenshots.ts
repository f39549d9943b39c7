import { composeScene, composeTwoFaces } from '../dev/testing/portraitImages';
import { importPhoto, startMarkerDrag } from './photos/steps';
import { setSwitch } from './support/device';
import { expect, test } from './support/fixtures';
import { addClient, getButton, getHeading, signInAndSetUp } from './support/steps';

const VIEWPORTS = [
  { width: 1180, height: 820 },
  { width: 820, height: 1180 },
  { width: 390, height: 844 },
];

for (const viewport of VIEWPORTS) {
  test(`photos at ${viewport.width}`, async ({ page }) => {
    const capture = async (name: string) => {
      await page.waitForTimeout(500);
      await page.screenshot({ path: `screenshots/photos-${name}-${viewport.width}.png` });
    };
    await page.setViewportSize(viewport);
    await signInAndSetUp(page);
    await addClient(page);

    await getButton(page, 'Capture photos').click();
    await capture('camera-front');
    await importPhoto(page, await composeTwoFaces());
    await expect(getButton(page, 'Retake')).toBeVisible();
    await capture('several-faces');
    await getButton(page, 'Retake').click();
    await importPhoto(page, await composeScene([]));
    await expect(getButton(page, 'Retake')).toBeVisible();
    await capture('no-face');
    await getButton(page, 'Retake').click();
    await getButton(page, 'Take photo').click();
    await expect(getButton(page, 'Retake')).toBeVisible();
    await capture('markers-front');
    await getButton(page, 'Confirm markers').click();
    await capture('camera-side');
    await getButton(page, 'Take photo').click();
    await expect(getButton(page, 'Retake')).toBeVisible();
    await startMarkerDrag(page, 'earTop', 8, 6);
    await capture('markers-side-drag');
    await page.mouse.up();
    await getButton(page, 'Save photos').click();

    await getButton(page, 'Front photo: adjust markers').click();
    await getButton(page, 'Move Right pupil left').click();
    await capture('stored-markers');
    await getButton(page, 'Close').click();
    await capture('discard');
    await getButton(page, 'Discard').click();

    await setSwitch(page, 'cameraPermission', 'blocked');
    await getButton(page, 'Capture photos').click();
    await expect(getHeading(page, 'Camera access is off')).toBeVisible();
    await capture('permission-denied');
    await getButton(page, 'Close').click();
    await setSwitch(page, 'cameraPermission', 'granted');
    await setSwitch(page, 'cameraFault', 'start');
    await getButton(page, 'Capture photos').click();
    await expect(getHeading(page, "The camera couldn't start")).toBeVisible();
    await capture('camera-failed');
  });
}
