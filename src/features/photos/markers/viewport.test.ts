import fc from 'fast-check';
import { convertToView, findTouchedMarker, fitViewport } from './viewport';

const photo = { widthPx: 1200, heightPx: 1600 };

test('without pupils the whole photo is shown, centred', () => {
  const viewport = fitViewport({ width: 1000, height: 800 }, photo, {});

  expect(viewport).toEqual({ scale: 0.5, offsetX: 200, offsetY: 0 });
});

test('every marker is in view, wherever it is in the photo', () => {
  const points = fc.tuple(fc.nat(photo.widthPx), fc.nat(photo.heightPx));
  const markerSets = fc.record({
    rightPupil: points,
    leftPupil: points,
    noseBridge: points,
    earTop: points,
  });
  const lengths = fc.integer({ min: 200, max: 1200 });

  fc.assert(
    fc.property(markerSets, lengths, lengths, (markers, width, height) => {
      const viewport = fitViewport({ width, height }, photo, markers);

      for (const marker of Object.values(markers)) {
        const [x, y] = convertToView(marker, viewport);
        expect(Math.min(x, y, width - x, height - y)).toBeGreaterThan(-0.001);
      }
    }),
    { seed: 1 },
  );
});

test.each([
  ['the nearer of two markers', 125, 'noseBridge'],
  ['nothing beyond the reach of a finger', 300, null],
])('a touch grabs %s', (_description, x, expected) => {
  const viewport = { scale: 1, offsetX: 0, offsetY: 0 };

  const name = findTouchedMarker(
    { rightPupil: [100, 100], noseBridge: [140, 100] },
    [x, 100],
    viewport,
  );

  expect(name).toBe(expected);
});
