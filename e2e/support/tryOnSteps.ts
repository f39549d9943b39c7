import { expect, type Locator, type Page } from '@playwright/test';
import {
  addClient,
  capturePhotos,
  getButton,
  openCatalog,
  openFrame,
  signInAndSetUp,
} from './steps';

interface PortraitClient {
  person?: 'woman' | 'man';
  pd?: string;
}

export function getStage(page: Page): Locator {
  return page.getByTestId('try-on-stage');
}

export function getRadio(page: Page, name: string | RegExp): Locator {
  return page.getByRole('radio', { name, exact: true });
}

/** Starts on a new tablet and ends on Catalog, serving a client who has both photos. */
export async function preparePhotographedClient(
  page: Page,
  { person, pd = '61' }: PortraitClient = {},
): Promise<void> {
  await signInAndSetUp(page);
  await addClient(page, { firstName: 'Amara', lastName: 'Okafor', pd });
  await capturePhotos(page, person);
  await openCatalog(page);
}

/** Waits until the stage is labelled `name` and the canvas has drawn that picture. */
export async function waitForPicture(page: Page, name: string | RegExp): Promise<void> {
  await expect(page.getByRole('img', { name })).toBeVisible();
  // fiber marks the canvas once its renderer exists.
  await expect(getStage(page).locator('canvas[data-engine]')).toBeVisible();
  await page.evaluate(async () => {
    for (let frameIndex = 0; frameIndex < 3; frameIndex++) {
      await new Promise(requestAnimationFrame);
    }
  });
}

/** Starts on Catalog. */
export async function openTryOn(page: Page, modelName: string): Promise<void> {
  await openFrame(page, modelName);
  await getButton(page, 'Try on').click();
  await waitForPicture(page, new RegExp(`^${modelName} in .* on the front photo$`));
}

/** Ends on Catalog. */
export async function leaveTryOn(page: Page): Promise<void> {
  await getButton(page, 'Close').click();
  await getButton(page, 'Back').click();
}

export async function showSidePhoto(page: Page): Promise<void> {
  await getRadio(page, 'Side').click();
  await waitForPicture(page, /on the side photo$/);
}

export async function dragFrame(page: Page, distanceY: number, eventCount = 10): Promise<void> {
  await page.mouse.move(400, 300);
  await page.mouse.down();
  await page.mouse.move(400, 300 + distanceY, { steps: eventCount });
  await page.mouse.up();
}

/** Spreads two fingers from 200 points apart to `factor` times that. */
export async function pinchFrame(page: Page, factor: number): Promise<void> {
  const session = await page.context().newCDPSession(page);
  const stepCount = 10;
  for (let step = 0; step <= stepCount; step++) {
    const offset = 100 * (1 + ((factor - 1) * step) / stepCount);
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [-offset, offset].map((x, id) => ({ x: 400 + x, y: 300, id })),
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}
