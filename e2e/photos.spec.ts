import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { composeTwoFaces, openPortrait } from '../dev/testing/portraitImages';
import { getMarkerCentre, importPhoto, startMarkerDrag } from './support/photoSteps';
import { expect, test } from './support/fixtures';
import { addClient, capturePhotos, getButton, signInAndSetUp } from './support/steps';

async function readStoredFrontPhoto(page: Page) {
  const image = getButton(page, 'Front photo: adjust markers').locator('img');
  const bytes = await image.evaluate(async (element: HTMLImageElement) => [
    ...new Uint8Array(await (await fetch(element.src)).arrayBuffer()),
  ]);
  return sharp(Buffer.from(bytes));
}

test.beforeEach(async ({ page }) => {
  await signInAndSetUp(page);
  await addClient(page);
});

test('an imported sideways JPEG is stored upright, at 1600 px and without EXIF', async ({
  page,
}) => {
  const sideways = await openPortrait('woman-front')
    .rotate(-90)
    .resize(3200)
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } })
    .toBuffer();
  await getButton(page, 'Capture photos').click();

  await importPhoto(page, sideways);
  await getButton(page, 'Confirm markers').click();
  await getButton(page, 'Skip side photo').click();

  const stored = await readStoredFrontPhoto(page);
  const { format, width, height, exif } = await stored.metadata();
  expect({ format, width, height, exif }).toEqual({
    format: 'jpeg',
    width: 1200,
    height: 1600,
    exif: undefined,
  });
  const [actual, expected] = await Promise.all(
    [stored, openPortrait('woman-front')].map(image =>
      image.resize(6, 8).greyscale().raw().toBuffer(),
    ),
  );
  expect(Math.max(...actual.map((value, index) => Math.abs(value - expected[index])))).toBeLessThan(
    8,
  );
});

test('a marker is dragged under the magnifier and stays there after a restart', async ({
  page,
}) => {
  await capturePhotos(page);
  await getButton(page, 'Front photo: adjust markers').click();
  const start = await getMarkerCentre(page, 'noseBridge');

  await startMarkerDrag(page, 'noseBridge', 20, 0);
  await expect(page.getByTestId('drag-magnifier')).toHaveCSS('opacity', '1');
  await page.mouse.up();
  await getButton(page, 'Save markers').click();
  await expect(page.getByText('Markers saved')).toBeVisible();
  await page.reload();
  await getButton(page, /^Amara Okafor/).click();
  await getButton(page, 'Front photo: adjust markers').click();

  await expect
    .poll(async () => (await getMarkerCentre(page, 'noseBridge')).x)
    .toBeCloseTo(start.x + 20, 0);
});

test('two faces get a hint and a retake', async ({ page }) => {
  await getButton(page, 'Capture photos').click();

  await importPhoto(page, await composeTwoFaces());

  await expect(page.getByRole('alert')).toContainText('more than one face');
  await getButton(page, 'Retake').click();
  await expect(getButton(page, 'Take photo')).toBeEnabled();
});
