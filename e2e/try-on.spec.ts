import sharp from 'sharp';
import groundTruth from '../dev/portraits/ground-truth.json';
import { setOffline } from './support/device';
import { expect, test } from './support/fixtures';
import { getButton, openCatalog, openFrame } from './support/steps';
import {
  getDifference,
  getMean,
  getSpan,
  isBlack,
  readFramePixels,
  readStagePixels,
} from './support/stagePixels';
import {
  dragFrame,
  getRadio,
  getStage,
  leaveTryOn,
  openTryOn,
  pinchFrame,
  preparePhotographedClient,
  showSidePhoto,
  waitForPicture,
} from './support/tryOnSteps';

const { womanFront, womanSide } = groundTruth.views;

test.beforeEach(async ({ page }) => {
  await preparePhotographedClient(page);
  // A toast that ends between the two screenshots of `readStagePixels` would count as frame pixels.
  await expect(page.getByText('Photos saved')).toBeHidden();
});

test('acceptance 8: a frame shows on both photos and its snapshot is on the shortlist after a restart', async ({
  page,
}) => {
  await openTryOn(page, 'Marlow');
  const frontPixels = await readFramePixels(page);
  await showSidePhoto(page);
  const sidePixels = await readFramePixels(page);
  await getButton(page, 'Save snapshot').click();
  await expect(page.getByText('Snapshot saved to the shortlist')).toBeVisible();
  await page.reload();
  await getButton(page, /Amara Okafor/).click();

  expect(frontPixels.length).toBeGreaterThan(5000);
  expect(Math.abs(getMean(frontPixels.map(({ x }) => x)) - womanFront.noseBridge[0])).toBeLessThan(
    15,
  );
  expect(Math.abs(getMean(frontPixels.map(({ y }) => y)) - womanFront.pupils[0][1])).toBeLessThan(
    45,
  );
  expect(sidePixels.some(({ x }) => x < womanSide.pupils[0][0] - 80)).toBe(true);
  expect(sidePixels.some(({ x }) => x > womanSide.pupils[1][0] + 200)).toBe(true);
  await expect(
    getButton(page, /Marlow/)
      .first()
      .locator('img'),
  ).toBeVisible();
});

test('a snapshot is the picture on screen at the resolution of the photo', async ({ page }) => {
  await openTryOn(page, 'Marlow');
  await showSidePhoto(page);
  const screenPng = await getStage(page).screenshot();
  await getButton(page, 'Save snapshot').click();
  await expect(page.getByText('Snapshot saved to the shortlist')).toBeVisible();
  await leaveTryOn(page);
  await getButton(page, 'Back').click();

  const snapshotBytes = await getButton(page, /Marlow/)
    .first()
    .locator('img')
    .evaluate(async (image: HTMLImageElement) => [
      ...new Uint8Array(await (await fetch(image.src)).arrayBuffer()),
    ]);
  const snapshotJpeg = Buffer.from(snapshotBytes);
  const eyeBand = { left: 0, top: 60, width: 200, height: 60 };
  const [screenBand, snapshotBand] = await Promise.all(
    [screenPng, snapshotJpeg].map(image =>
      sharp(image)
        .resize(200, 205, { fit: 'fill' })
        .extract(eyeBand)
        .removeAlpha()
        .raw()
        .toBuffer(),
    ),
  );
  expect((await sharp(snapshotJpeg).metadata()).width).toBeGreaterThan(1050);
  expect(
    getMean([...screenBand].map((value, index) => Math.abs(value - snapshotBand[index]))),
  ).toBeLessThan(4);
});

test('the photo keeps its colours away from the frame', async ({ page }) => {
  await openTryOn(page, 'Marlow');

  const pixels = (await readStagePixels(page)).filter(({ y }) => y > womanFront.pupils[0][1] + 250);

  expect(getMean(pixels.map(getDifference))).toBeLessThan(1.5);
});

test('choosing a colour redraws the frame in it', async ({ page }) => {
  await openTryOn(page, 'Ellis');
  const navyPixels = await readFramePixels(page);

  await getRadio(page, 'Black').click();
  await waitForPicture(page, /^Ellis in Black/);

  const blackPixels = await readFramePixels(page);
  expect(getMean(navyPixels.map(({ drawn }) => drawn[2] - drawn[0]))).toBeGreaterThan(20);
  expect(getMean(blackPixels.map(({ drawn }) => drawn[2] - drawn[0]))).toBeLessThan(5);
  expect(blackPixels.filter(({ drawn }) => isBlack(drawn)).length).toBeGreaterThan(5000);
});

test('a dragged frame is in the same position after a restart', async ({ page }) => {
  await openTryOn(page, 'Marlow');
  const initialY = getMean((await readFramePixels(page)).map(({ y }) => y));

  await dragFrame(page, 40);
  await expect(getButton(page, 'Reset')).toBeEnabled();
  const draggedY = getMean((await readFramePixels(page)).map(({ y }) => y));
  await page.reload();
  await getButton(page, /Amara Okafor/).click();
  await openCatalog(page);
  await openTryOn(page, 'Marlow');

  expect(draggedY - initialY).toBeGreaterThan(40);
  expect(getMean((await readFramePixels(page)).map(({ y }) => y))).toBeCloseTo(draggedY, 0);
});

test('a pinch resizes the frame and relabels it until it is reset', async ({ page }) => {
  await openTryOn(page, 'Marlow');
  const initialHeight = getSpan((await readFramePixels(page)).map(({ y }) => y));

  await pinchFrame(page, 1.5);
  await expect(page.getByText(/^Resized 1\d\d%$/)).toBeVisible();
  const pinchedHeight = getSpan((await readFramePixels(page)).map(({ y }) => y));
  await getButton(page, 'Reset').click();

  expect(pinchedHeight / initialHeight).toBeGreaterThan(1.1);
  await expect(page.getByText('True size · PD 61 mm')).toBeVisible();
});

test('the tilt slider rolls the frame on the front photo', async ({ page }) => {
  await openTryOn(page, 'Marlow');

  await page.getByRole('slider', { name: 'Tilt' }).click({ position: { x: 320, y: 22 } });

  await expect(page.getByText('Tilt · 15°')).toBeVisible();
  const pixels = await readFramePixels(page);
  const [leftY, rightY] = [-1, 1].map(side =>
    getMean(pixels.filter(({ x }) => side * (x - womanFront.noseBridge[0]) > 0).map(({ y }) => y)),
  );
  expect(rightY - leftY).toBeGreaterThan(50);
});

test('GL is released in the background and the frame returns with the app', async ({ page }) => {
  const setVisibility = (state: string): Promise<void> =>
    page.evaluate(value => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }, state);
  await openTryOn(page, 'Marlow');

  await setVisibility('hidden');
  await expect(getStage(page).locator('canvas')).toHaveCount(0);
  await setVisibility('visible');
  await waitForPicture(page, /^Marlow in Havana/);

  expect((await readFramePixels(page)).length).toBeGreaterThan(5000);
});

test('offline, a frame that was tried before is still drawn', async ({ page }) => {
  await openTryOn(page, 'Marlow');
  await leaveTryOn(page);
  await setOffline(page, true);

  await openFrame(page, 'Marlow');
  await getButton(page, 'Try on').click();
  await waitForPicture(page, /^Marlow in Havana/);

  expect((await readFramePixels(page)).length).toBeGreaterThan(5000);
});

test('the frame is drawn again after the tablet is rotated', async ({ page }) => {
  await openTryOn(page, 'Marlow');

  await page.setViewportSize({ width: 820, height: 1180 });
  await expect(getStage(page).locator('canvas')).toHaveAttribute('width', '820');
  await waitForPicture(page, /^Marlow in Havana/);

  expect((await readFramePixels(page)).length).toBeGreaterThan(3000);
});
