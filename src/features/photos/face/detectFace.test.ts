import sharp, { type Sharp } from 'sharp';
import groundTruth from '../../../../dev/portraits/ground-truth.json';
import { nodeFaceModelService } from '../../../../dev/stand-ins/faceModelsNode';
import type { PortraitName } from '../../../../dev/stand-ins/portraits';
import {
  composeDistantFace,
  composeScene,
  composeTwoFaces,
  openPortrait,
} from '../../../../dev/testing/portraitImages';
import type { PixelPoint } from '../clientPhoto';
import { findPhotoProblem } from '../photoProblem';
import { detectFace } from './detectFace';
import { getDistance } from './squareRegion';

const { womanFront, womanSide, manFront, manSide } = groundTruth.views;

async function detectIn(image: Sharp) {
  const { data, info } = await image.ensureAlpha().raw().toBuffer({ resolveWithObject: true });
  return detectFace(nodeFaceModelService, {
    widthPx: info.width,
    heightPx: info.height,
    pixels: data,
  });
}

function openView(view: { file: string }) {
  return openPortrait(view.file.replace('.jpg', '') as PortraitName);
}

/** The larger of the two pupil errors, as a percentage of the eye distance. */
async function measurePupilError(image: Sharp, pupils: number[][]) {
  const [left, right] = (pupils as PixelPoint[]).slice().sort((a, b) => a[0] - b[0]);
  const face = (await detectIn(image))!;
  const errorPx = Math.max(getDistance(face.pupils[0], left), getDistance(face.pupils[1], right));
  return (100 * errorPx) / getDistance(left, right);
}

describe.each([womanFront, manFront])('the pupils of $file', view => {
  test('are within 1% of the eye distance', async () => {
    expect(await measurePupilError(openView(view), view.pupils)).toBeLessThan(1);
  });

  test('are found in a mirrored photo', async () => {
    const expected = view.pupils.map(([x, y]) => [groundTruth.width - x, y]);

    expect(await measurePupilError(openView(view).flop(), expected)).toBeLessThan(1.5);
  });

  test('are found in an underexposed photo', async () => {
    expect(await measurePupilError(openView(view).linear(0.3, 0), view.pupils)).toBeLessThan(1.5);
  });

  test('are found when the head leans by 30°', async () => {
    const rotated = await openView(view).rotate(30).toBuffer({ resolveWithObject: true });
    const [cos, sin] = [Math.cos(Math.PI / 6), Math.sin(Math.PI / 6)];
    const expected = view.pupils
      .map(([x, y]) => [x - groundTruth.width / 2, y - groundTruth.height / 2])
      .map(([x, y]) => [
        rotated.info.width / 2 + x * cos - y * sin,
        rotated.info.height / 2 + x * sin + y * cos,
      ]);

    expect(await measurePupilError(sharp(rotated.data), expected)).toBeLessThan(1.5);
  });
});

test('finds the pupils of a modest face in the corner of a landscape photo', async () => {
  const scene = await composeScene([{ name: 'man-front', scale: 0.3, left: 1200, top: 680 }]);
  const expected = manFront.pupils.map(([x, y]) => [1200 + 0.3 * x, 680 + 0.3 * y]);

  expect(await measurePupilError(sharp(scene), expected)).toBeLessThan(2);
});

describe.each([womanSide, manSide])('$file', view => {
  test('has a yaw within 5° of the true one', async () => {
    const face = await detectIn(openView(view));

    expect(Math.abs(face!.yawDeg - view.yawDegrees)).toBeLessThan(5);
  });

  test('has the opposite yaw when mirrored', async () => {
    const face = await detectIn(openView(view).flop());

    expect(Math.abs(face!.yawDeg + view.yawDegrees)).toBeLessThan(5);
  });

  test.each([false, true])('has its ear marker within 15 mm (mirrored: %s)', async isMirrored => {
    const [x, y] = view.nearEarTop;

    const face = (await detectIn(openView(view).flop(isMirrored)))!;

    const errorPx = getDistance(face.earTop, [isMirrored ? groundTruth.width - x : x, y]);
    expect(errorPx / face.pixelsPerMm).toBeLessThan(15);
  });
});

test('finds no face on a plain wall', async () => {
  expect(await detectIn(sharp(await composeScene([])))).toBeNull();
});

test('finds no face in a photo of one pixel', async () => {
  expect(await detectIn(openPortrait('man-front').resize(1, 1))).toBeNull();
});

test('reports two people side by side', async () => {
  const face = await detectIn(sharp(await composeTwoFaces()));

  expect(findPhotoProblem(face, 'front')).toBe('severalFaces');
});

test('ignores someone far behind the client', async () => {
  const scene = await composeScene([
    { name: 'woman-front', scale: 0.75, left: 0, top: 0 },
    { name: 'man-front', scale: 0.25, left: 1100, top: 200 },
  ]);

  const face = await detectIn(sharp(scene));

  expect(findPhotoProblem(face, 'front')).toBeNull();
});

test('reports a distant face as too small, not as missing', async () => {
  const face = await detectIn(sharp(await composeDistantFace()));

  expect(findPhotoProblem(face, 'front')).toBe('faceTooSmall');
});
