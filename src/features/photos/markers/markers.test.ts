import { canonicalVertices } from '../face/canonicalFace';
import { getEyeCentres } from '../face/headPose';
import {
  convertToAnchors,
  getNudgedPosition,
  hasOverlappingPupils,
  type MarkedPhoto,
} from './markers';

const landmarks = canonicalVertices.flatMap(({ x, y, z }) => [600 + 4 * x, 800 - 4 * y, -4 * z]);
const [rightPupil, leftPupil] = getEyeCentres(landmarks);
const photo: MarkedPhoto = {
  uri: 'file:///photo.jpg',
  widthPx: 1200,
  heightPx: 1600,
  angle: 'front',
  markers: { rightPupil, leftPupil, noseBridge: [600, 670] },
  landmarks,
};

test('a front photo without its bridge marker has no anchors', () => {
  expect(convertToAnchors({ ...photo, markers: { rightPupil, leftPupil } })).toBeNull();
});

test('a side photo without its ear marker has no anchors', () => {
  expect(convertToAnchors({ ...photo, angle: 'side' })).toBeNull();
});

test('swapped pupils are stored image-left first', () => {
  const markers = { ...photo.markers, rightPupil: leftPupil, leftPupil: rightPupil };

  expect(convertToAnchors({ ...photo, markers })?.pupils).toEqual([rightPupil, leftPupil]);
});

test.each([
  ['kept after a correction', 15, landmarks],
  ['dropped when a pupil leaves the detected eye', 300, null],
])('the landmarks are %s', (_description, offsetPx, expected) => {
  const markers = {
    ...photo.markers,
    leftPupil: getNudgedPosition(photo, 'leftPupil', [offsetPx, 0]),
  };

  expect(convertToAnchors({ ...photo, markers })?.landmarks).toBe(expected);
});

test('a nudge stops at the edge of the photo', () => {
  expect(getNudgedPosition(photo, 'noseBridge', [5000, -5000])).toEqual([1200, 0]);
});

test('two pupil markers on one point overlap', () => {
  expect(hasOverlappingPupils({ rightPupil, leftPupil: rightPupil })).toBe(true);
});
