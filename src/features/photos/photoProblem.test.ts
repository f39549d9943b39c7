import { findPhotoProblem } from './photoProblem';

test.each([
  ['front', 0, null],
  ['front', -12, null],
  ['front', 20, 'frontTurned'],
  ['front', -20, 'frontTurned'],
  ['side', 40, null],
  ['side', -40, null],
  ['side', 10, 'sideNotTurned'],
  ['side', -70, 'sideTurnedTooFar'],
] as const)('a %s photo at a yaw of %d° gives %s', (angle, yawDeg, expected) => {
  const face = { yawDeg, pixelsPerMm: 4, hasOtherFaces: false };

  expect(findPhotoProblem(face, angle)).toBe(expected);
});

test('a second face is reported before a turned head', () => {
  const face = { yawDeg: 40, pixelsPerMm: 4, hasOtherFaces: true };

  expect(findPhotoProblem(face, 'front')).toBe('severalFaces');
});
