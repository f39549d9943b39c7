import fc from 'fast-check';
import { estimateFacePose } from './facePose';
import { getSnapshotRegion, getViewRegion, type Size } from './viewRegion';

const PORTRAIT = { width: 1200, height: 1600 };
const LANDSCAPE = { width: 1600, height: 1200 };

function createPose({ width, height }: Size, [x, y]: number[], eyeDistancePx: number) {
  const offset = eyeDistancePx / 2;
  return estimateFacePose(
    {
      angle: 'front',
      widthPx: width,
      heightPx: height,
      faceAnchors: {
        pupils: [
          [x - offset, y],
          [x + offset, y],
        ],
        noseBridge: [x, y],
        earTop: null,
        landmarks: null,
      },
    },
    63,
  );
}

test('a small face anywhere in the photo is shown undistorted, with no empty edge', () => {
  const fraction = fc.double({ min: 0.15, max: 0.85, noNaN: true });
  const paneLength = fc.integer({ min: 390, max: 820 });
  fc.assert(
    fc.property(
      fc.constantFrom(PORTRAIT, LANDSCAPE),
      fraction,
      fraction,
      paneLength,
      paneLength,
      (photo, u, v, width, height) => {
        const [x, y] = [u * photo.width, v * photo.height];

        const region = getViewRegion(createPose(photo, [x, y], 150), photo, { width, height });

        expect(region.width / region.height).toBeCloseTo(width / height);
        expect(Math.min(region.left, region.top)).toBeGreaterThan(-0.01);
        expect(region.left + region.width).toBeLessThan(photo.width + 0.01);
        expect(region.top + region.height).toBeLessThan(photo.height + 0.01);
        expect(Math.abs(x - region.left - region.width / 2)).toBeLessThan(region.width / 2 - 150);
        expect(Math.abs(y - region.top - region.height / 2)).toBeLessThan(region.height / 2);
      },
    ),
    { seed: 1 },
  );
});

test('a close-up in a narrow pane keeps the whole frame in view, centred between bars', () => {
  const region = getViewRegion(createPose(LANDSCAPE, [800, 600], 500), LANDSCAPE, {
    width: 400,
    height: 800,
  });

  expect(region.width).toBeGreaterThan(2.3 * 500);
  expect(region.top + region.height / 2).toBeCloseTo(LANDSCAPE.height / 2);
});

test('a snapshot leaves out the bars and has whole pixels', () => {
  const viewRegion = { left: 200.4, top: -600, width: 1202.5, height: 2400 };

  expect(getSnapshotRegion(viewRegion, LANDSCAPE)).toEqual({
    left: 202,
    top: 0,
    width: 1200,
    height: 1200,
  });
});
