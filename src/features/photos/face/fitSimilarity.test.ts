import fc from 'fast-check';
import { Euler, MathUtils, Quaternion, Vector3 } from 'three';
import { canonicalVertices } from './canonicalFace';
import { applySimilarity, fitSimilarity } from './fitSimilarity';
import { getHeadRotation } from './headPose';

const angles = fc.integer({ min: -180, max: 180 }).map(MathUtils.degToRad);
const offsets = fc.integer({ min: -2000, max: 2000 });
const similarities = fc.record({
  rotation: fc
    .tuple(angles, angles, angles)
    .map(xyz => new Quaternion().setFromEuler(new Euler(...xyz))),
  scale: fc.double({ min: 0.2, max: 20, noNaN: true }),
  translation: fc.tuple(offsets, offsets, offsets).map(xyz => new Vector3(...xyz)),
});

test('recovers any rotation, scale and translation', () => {
  fc.assert(
    fc.property(similarities, expected => {
      const target = canonicalVertices.map(vertex => applySimilarity(expected, vertex));

      const fit = fitSimilarity(canonicalVertices, target);

      expect(fit.rotation.angleTo(expected.rotation)).toBeCloseTo(0, 5);
      expect(fit.scale).toBeCloseTo(expected.scale, 5);
      expect(fit.translation.distanceTo(expected.translation)).toBeCloseTo(0, 3);
    }),
    { seed: 1, numRuns: 50 },
  );
});

test('yaw is positive when the nose points to image-left', () => {
  const noseDirection = new Vector3(-1, 0, 1).normalize();
  const rotation = new Quaternion().setFromUnitVectors(new Vector3(0, 0, 1), noseDirection);

  expect(getHeadRotation(rotation).yawDeg).toBeCloseTo(45);
});

test('rotating the photo changes the roll and leaves the yaw', () => {
  const turn = new Quaternion().setFromAxisAngle(new Vector3(0, 1, 0), MathUtils.degToRad(40));
  const roll = new Quaternion().setFromAxisAngle(new Vector3(0, 0, 1), MathUtils.degToRad(25));

  const rotation = getHeadRotation(roll.multiply(turn));

  expect(rotation).toMatchObject({ yawDeg: expect.closeTo(-40), rollDeg: expect.closeTo(25) });
});
