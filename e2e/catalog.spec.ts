import type { Locator, Page } from '@playwright/test';
import { expect, test } from './support/fixtures';
import { fillField, getButton, openCatalog, signInAndSetUp } from './support/steps';

const DEMO_FRAME_COUNT = '60 frames';

function getCards(page: Page): Locator {
  return page.getByRole('button', { name: /, \d+–\d+–\d+, / });
}

/** Scrolls until the card of `modelName`, which is not on the first page, is on screen. */
async function scrollToCard(page: Page, modelName: string): Promise<Locator> {
  const card = getButton(page, new RegExp(`^${modelName},`));
  await page.mouse.move(600, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 280);
    await expect(card).toBeInViewport({ ratio: 1, timeout: 300 });
  }).toPass({ intervals: [0] });
  return card;
}

test.beforeEach(async ({ page }) => {
  await signInAndSetUp(page);
  await openCatalog(page);
  await expect(page.getByText(DEMO_FRAME_COUNT, { exact: true })).toBeVisible();
});

test('acceptance 6: sunglasses with a 50–54 mm lens are the only results, and the count matches', async ({
  page,
}) => {
  await getButton(page, 'Filters').click();
  await page.getByRole('checkbox', { name: /^Sunglasses/ }).click();
  await fillField(page, 'Lens width, minimum', '50');
  await fillField(page, 'Lens width, maximum', '54');
  await getButton(page, /^Apply/).click();

  const total = page.getByRole('status').filter({ hasText: /^\d+ frames$/ });
  await expect(total).not.toHaveText(DEMO_FRAME_COUNT);
  const frameCount = parseInt(await total.innerText(), 10);
  await expect(getCards(page)).toHaveCount(frameCount);
  for (let index = 0; index < frameCount; index++) {
    await getCards(page).nth(index).click();
    await expect(page.getByText(/ · Sunglasses · /)).toBeVisible();
    await expect(page.getByText(/^Size · 5[0-4]–/)).toBeVisible();
    await getButton(page, 'Back').click();
  }
});

test('acceptance 7: a lens minimum of 60 and maximum of 50 disables Apply with a message', async ({
  page,
}) => {
  await getButton(page, 'Filters').click();

  await fillField(page, 'Lens width, minimum', '60');
  await fillField(page, 'Lens width, maximum', '50');

  await expect(getButton(page, 'Apply')).toBeDisabled();
  await expect(page.getByRole('alert')).toContainText("minimum can't be more than the maximum");
});

test('Apply stays on screen when the space for the sheet shrinks', async ({ page }) => {
  await getButton(page, 'Filters').click();
  await expect(getButton(page, /^Apply/)).toBeInViewport({ ratio: 1 });

  await page.setViewportSize({ width: 1180, height: 420 });

  await expect(getButton(page, /^Apply/)).toBeInViewport({ ratio: 1 });
});

test('dragging the sheet down closes it', async ({ page }) => {
  await getButton(page, 'Filters').click();
  await getButton(page, 'Close filters').hover();
  const title = await page.getByRole('heading', { name: 'Filters' }).boundingBox();

  await page.mouse.move(590, (title?.y ?? 0) - 20);
  await page.mouse.down();
  await page.mouse.move(590, 780, { steps: 12 });
  await page.mouse.up();

  await expect(page.getByRole('dialog')).toBeHidden();
});

test('the grid keeps its scroll position after a change on Frame Detail', async ({ page }) => {
  const card = await scrollToCard(page, 'Octavia');

  await card.click();
  await page.getByRole('switch', { name: 'In store' }).click();
  await getButton(page, 'Back').click();

  await expect(card).toHaveAccessibleName(/In store$/);
  await expect(card).toBeInViewport({ ratio: 1 });
});

test('the grid keeps its position when the tablet rotates', async ({ page }) => {
  const card = await scrollToCard(page, 'Octavia');

  await page.setViewportSize({ width: 820, height: 1180 });

  await expect.poll(async () => (await card.boundingBox())?.width).toBeLessThan(250);
  await expect(card).toBeInViewport();
});
