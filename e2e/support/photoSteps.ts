import type { Page } from '@playwright/test';
import type { MarkerName } from '../../src/features/photos/markers/markers';
import { getButton } from './steps';

/** Starts on a camera step and picks `buffer` from the photo library. */
export async function importPhoto(page: Page, buffer: Buffer): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose from library').click();
  await (await fileChooser).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
}

export async function getMarkerCentre(
  page: Page,
  name: MarkerName,
): Promise<{ x: number; y: number }> {
  return page.getByTestId(`marker-${name}`).evaluate(element => {
    const { x, y, width, height } = element.getBoundingClientRect();
    return { x: x + width / 2, y: y + height / 2 };
  });
}

/** Leaves the pointer down, with the marker moved by `deltaX` and `deltaY` view points. */
export async function startMarkerDrag(
  page: Page,
  name: MarkerName,
  deltaX: number,
  deltaY: number,
): Promise<void> {
  const { x, y } = await getMarkerCentre(page, name);
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x + deltaX, y + deltaY, { steps: 5 });
}
