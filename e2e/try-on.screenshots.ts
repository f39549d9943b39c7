import { createHash } from 'node:crypto';
import type { Frame, FramePage } from '../src/api/types';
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

const LONG_NAME = 'Air Featherstonehaugh Limited Edition Hand-Polished Jubilees';
const CORRUPT_MODEL = 'not a model';
const CORRUPT_MODEL_URL = `/files/${createHash('sha256').update(CORRUPT_MODEL).digest('hex')}.glb`;
const FRAME_OVERRIDES: Record<string, Partial<Frame>> = {
  Bramley: { modelName: LONG_NAME },
  Breaker: { modelUrl: CORRUPT_MODEL_URL },
};

test('Try-On for a client with photos', async ({ page }) => {
  test.slow();
  await preparePhotographedClient(page);
  await getButton(page, /^Camden,/).click();
  await getButton(page, 'Try on').click();
  await waitForPicture(page, /on the front photo$/);
  await captureSizes(page, 'try-on-front', () => waitForPicture(page, /photo$/));

  await showSidePhoto(page);
  await pinchFrame(page, 1.3);
  await expect(page.getByText(/^Resized/)).toBeVisible();
  await captureSizes(page, 'try-on-side-resized', () => waitForPicture(page, /photo$/));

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

test('Try-On in client mode with one photo, a long name and a corrupt model', async ({ page }) => {
  test.slow();
  await page.route(/\/frames(\?|$)/, async route => {
    const body = (await (await route.fetch()).json()) as FramePage;
    const frames = body.frames.map(frame => ({ ...frame, ...FRAME_OVERRIDES[frame.modelName] }));
    await route.fulfill({ json: { ...body, frames } });
  });
  await signInAndSetUp(page);
  await addClient(page);
  for (const name of ['Capture photos', 'Take photo', 'Confirm markers', 'Skip side photo']) {
    await getButton(page, name).click();
  }
  await getButton(page, 'Start client mode').click();
  await getButton(page, /^Air Feather/).click();
  await getButton(page, 'Try on').click();
  await waitForPicture(page, /on the front photo$/);
  await captureSizes(page, 'try-on-client-front-only-long-name', () =>
    waitForPicture(page, /photo$/),
  );

  await page.route(`**${CORRUPT_MODEL_URL}`, route => route.fulfill({ body: CORRUPT_MODEL }));
  await getRadio(page, 'Breaker').click();
  await expect(page.getByText("This frame's 3D model can't be shown")).toBeVisible();
  await captureSizes(page, 'try-on-unreadable-model');

  // The request gets no reply.
  await page.route('**/*.glb', () => undefined);
  await getRadio(page, 'Brissago').click();
  await expect(page.getByRole('progressbar', { name: 'Loading frame…' })).toBeVisible();
  await captureSizes(page, 'try-on-loading');
});
