import { Box2, Vector2 } from 'three';
import type { TensorModel } from '../../../platform/faceModels';
import type { RgbaImage } from '../../../platform/media';
import type { PixelPoint } from '../clientPhoto';
import { EYE_CORNER_INDICES } from './canonicalFace';
import {
  getDistance,
  getLineAngle,
  getRegionPoint,
  sampleRegion,
  type SquareRegion,
} from './squareRegion';

const INPUT_SIZE = 192;
/** The model expects a margin of a quarter of the face on each side. */
const CROP_SCALE = 1.5;
/** A logit of 0 is a probability of 0.5. */
const MIN_PRESENCE_LOGIT = 0;
const MAX_REFINEMENT_COUNT = 3;
/** The change in position or size, as a fraction of the face, below which a crop is final. */
const CONVERGENCE_TOLERANCE = 0.05;

export function getLandmarkPixel(landmarks: readonly number[], index: number): PixelPoint {
  return [landmarks[3 * index], landmarks[3 * index + 1]];
}

/** The smallest square around `landmarks` that is rotated to the eye line. */
export function getLandmarkRegion(landmarks: readonly number[]): SquareRegion {
  const [[leftCornerIndex], [, rightCornerIndex]] = EYE_CORNER_INDICES;
  const angleRad = getLineAngle(
    getLandmarkPixel(landmarks, leftCornerIndex),
    getLandmarkPixel(landmarks, rightCornerIndex),
  );
  const origin = new Vector2();
  const point = new Vector2();
  const bounds = new Box2();
  for (let offset = 0; offset < landmarks.length; offset += 3) {
    bounds.expandByPoint(point.fromArray(landmarks, offset).rotateAround(origin, -angleRad));
  }
  const centre = bounds.getCenter(new Vector2()).rotateAround(origin, angleRad);
  const size = bounds.getSize(new Vector2());
  return { centre: [centre.x, centre.y], sizePx: Math.max(size.x, size.y), angleRad };
}

/**
 * Returns the 468 landmarks of the face in `faceRegion` as flat x, y, z in photo pixels, or null
 * when the model sees no face there.
 */
export async function findLandmarks(
  model: TensorModel,
  image: RgbaImage,
  faceRegion: SquareRegion,
): Promise<number[] | null> {
  const crop = { ...faceRegion, sizePx: faceRegion.sizePx * CROP_SCALE };
  const [points, [presenceLogit]] = await model.run(sampleRegion(image, crop, INPUT_SIZE));
  if (presenceLogit < MIN_PRESENCE_LOGIT) {
    return null;
  }
  const landmarks: number[] = [];
  for (let offset = 0; offset < points.length; offset += 3) {
    landmarks.push(
      ...getRegionPoint(crop, points[offset] / INPUT_SIZE, points[offset + 1] / INPUT_SIZE),
      (points[offset + 2] / INPUT_SIZE) * crop.sizePx,
    );
  }
  return landmarks;
}

/**
 * Repeats `findLandmarks` on a crop around its last result until the crop stops moving. The model
 * is most accurate on a centred face, and the detector's box is coarse for a small one.
 */
export async function refineLandmarks(
  model: TensorModel,
  image: RgbaImage,
  faceRegion: SquareRegion,
  remainingCount = MAX_REFINEMENT_COUNT,
): Promise<number[] | null> {
  const landmarks = await findLandmarks(model, image, faceRegion);
  if (!landmarks || remainingCount === 1) {
    return landmarks;
  }
  const nextRegion = getLandmarkRegion(landmarks);
  const changePx = Math.max(
    getDistance(faceRegion.centre, nextRegion.centre),
    Math.abs(faceRegion.sizePx - nextRegion.sizePx),
  );
  return changePx < CONVERGENCE_TOLERANCE * faceRegion.sizePx
    ? landmarks
    : refineLandmarks(model, image, nextRegion, remainingCount - 1);
}
