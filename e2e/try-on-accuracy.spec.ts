import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Page } from '@playwright/test';
import sharp from 'sharp';
import groundTruth from '../dev/portraits/ground-truth.json';
import { buildTestModel } from '../dev/testing/frameModels';
import type { MarkerName } from '../src/features/photos/markers/markers';
import { getMarkerCentre, startMarkerDrag } from './support/photoSteps';
import { expect, test } from './support/fixtures';
import { getButton, openCatalog } from './support/steps';
import { getSpan, isBlue, isGreen, isRed, readStagePixels, type Rgb } from './support/stagePixels';
import {
  leaveTryOn,
  openTryOn,
  preparePhotographedClient,
  showSidePhoto,
} from './support/tryOnSteps';

const { views } = groundTruth;
const SUBJECTS = [
  { person: 'woman', pd: '61.1', front: views.womanFront, side: views.womanSide },
  { person: 'man', pd: '62.5', front: views.manFront, side: views.manSide },
] as const;
const PIXELS_PER_MM = views.womanFront.focalLengthPx / (1000 * views.womanFront.cameraDistanceM);

const CATALOG_CSV = `code,model,type,gender,shape,material,rim,size,colour,colour_hex,model_file
T-1,Narrow,optical,unisex,square,acetate,half,44-16-135,Black,#000000,boxes.glb
T-2,Wide,optical,unisex,square,acetate,half,56-18-145,Black,#000000,boxes.glb
T-4,Untinted,optical,unisex,square,acetate,half,56-18-145,Black,#000000,untinted.glb
T-3,Printed,optical,unisex,square,acetate,half,50-20-145,Print,#000000,printed.glb
`;

/** The background, hair and lashes of the portraits are close to grey. */
const isSkin = ([red, , blue]: Rgb): boolean => red - blue > 28;

async function measureLensSpanMm(page: Page): Promise<number> {
  const lensPixels = (await readStagePixels(page)).filter(({ drawn }) => isGreen(drawn));
  return getSpan(lensPixels.map(({ x }) => x)) / PIXELS_PER_MM;
}

/** Returns the distance in points from a marker of the editor to a pixel of the photo. */
async function getMarkerOffset(
  page: Page,
  name: MarkerName,
  [x, y]: number[],
): Promise<[number, number]> {
  const photoBox = await page
    .locator('img:visible')
    .first()
    .evaluate(image => image.getBoundingClientRect().toJSON() as DOMRect);
  const scale = photoBox.width / groundTruth.width;
  const marker = await getMarkerCentre(page, name);
  return [photoBox.x + x * scale - marker.x, photoBox.y + y * scale - marker.y];
}

/** Starts and ends on Catalog. Drags the ear marker to the labelled top of the ear. */
async function moveEarMarker(
  page: Page,
  { pupils, nearEarTop }: typeof views.womanSide,
): Promise<void> {
  await getButton(page, 'Back').click();
  await getButton(page, 'Side photo: adjust markers').click();
  // The editor positions the photo and the markers a moment after it mounts.
  await expect
    .poll(async () => Math.hypot(...(await getMarkerOffset(page, 'leftPupil', pupils[1]))))
    .toBeLessThan(10);
  await startMarkerDrag(page, 'earTop', ...(await getMarkerOffset(page, 'earTop', nearEarTop)));
  await page.mouse.up();
  await getButton(page, 'Save markers').click();
  await openCatalog(page);
}

test.beforeEach(async ({ runFlask }, testInfo) => {
  const directory = testInfo.outputPath('catalog');
  const frontImage = await sharp({
    create: { width: 8, height: 8, channels: 3, background: 'red' },
  })
    .png()
    .toBuffer();
  await mkdir(directory, { recursive: true });
  await writeFile(join(directory, 'boxes.glb'), buildTestModel());
  // A tinted lens would hide the colour of the far temple.
  await writeFile(join(directory, 'untinted.glb'), buildTestModel({ lensOpacity: 0 }));
  await writeFile(
    join(directory, 'printed.glb'),
    buildTestModel({ unitMm: 25.4, translation: [3, -2, 9], hasNames: false, frontImage }),
  );
  await writeFile(join(directory, 'frames.csv'), CATALOG_CSV);
  await runFlask(['suppliers', 'create', 'Test Models']);
  await runFlask(['catalog', 'import', join(directory, 'frames.csv'), '--supplier', 'Test Models']);
});

for (const subject of SUBJECTS) {
  test(`the lens boxes of a 44–16 and a 56–18 frame span 104 and 130 mm on the ${subject.person}`, async ({
    page,
  }) => {
    await preparePhotographedClient(page, subject);

    await openTryOn(page, 'Narrow');
    const narrowSpanMm = await measureLensSpanMm(page);
    await leaveTryOn(page);
    await openTryOn(page, 'Wide');
    const wideSpanMm = await measureLensSpanMm(page);

    expect(Math.abs(narrowSpanMm / 104 - 1)).toBeLessThan(0.02);
    expect(Math.abs(wideSpanMm / 130 - 1)).toBeLessThan(0.02);
    expect(narrowSpanMm / wideSpanMm).toBeCloseTo(104 / 130, 2);
  });

  test(`the near temple reaches the ear marker and the far one stays off the ${subject.person}'s face`, async ({
    page,
  }) => {
    await preparePhotographedClient(page, subject);
    await moveEarMarker(page, subject.side);

    await openTryOn(page, 'Untinted');
    await showSidePhoto(page);

    const pixels = await readStagePixels(page);
    const [earX, earY] = subject.side.nearEarTop;
    const nearTemple = pixels.filter(({ drawn }) => isBlue(drawn));
    const farTemple = pixels.filter(({ drawn }) => isRed(drawn));
    expect(
      Math.min(...nearTemple.map(({ x, y }) => Math.hypot(x - earX, y - earY))) / PIXELS_PER_MM,
    ).toBeLessThan(3);
    expect(farTemple.length).toBeGreaterThan(100);
    expect(farTemple.filter(({ photo }) => isSkin(photo))).toEqual([]);
  });
}

test('an unnamed model in inches is drawn at true size with its embedded texture', async ({
  page,
}) => {
  await preparePhotographedClient(page);

  await openTryOn(page, 'Printed');

  const bridgePixels = (await readStagePixels(page)).filter(
    ({ x, drawn }) => Math.abs(x - 600) < 100 && isRed(drawn),
  );
  expect(bridgePixels.length).toBeGreaterThan(500);
  expect(Math.abs((await measureLensSpanMm(page)) / 120 - 1)).toBeLessThan(0.02);
});
