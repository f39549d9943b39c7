import type { TensorModel } from '../../../platform/faceModels';
import type { RgbaImage } from '../../../platform/media';
import {
  getDistance,
  getLineAngle,
  getRegionPoint,
  sampleRegion,
  type SquareRegion,
} from './squareRegion';

const INPUT_SIZE = 128;
/** Box centre, box size and six keypoints, of which the first two are the eyes. */
const VALUES_PER_ANCHOR = 16;
/** A logit of 0 is a probability of 0.5. */
const MIN_SCORE_LOGIT = 0;

const ANCHOR_LAYERS = [
  { gridSize: 16, anchorsPerCell: 2 },
  { gridSize: 8, anchorsPerCell: 6 },
];

/** The centres of the detector's 896 anchors, from 0 to 1. */
const anchorCentres = ANCHOR_LAYERS.flatMap(({ gridSize, anchorsPerCell }) =>
  Array.from({ length: gridSize * gridSize * anchorsPerCell }, (_, index) => {
    const cellIndex = Math.floor(index / anchorsPerCell);
    const column = cellIndex % gridSize;
    const row = Math.floor(cellIndex / gridSize);
    return [(column + 0.5) / gridSize, (row + 0.5) / gridSize];
  }),
);

interface Detection {
  region: SquareRegion;
  scoreLogit: number;
}

function decodeRegion(boxes: Float32Array, anchorIndex: number, tile: SquareRegion): SquareRegion {
  const [anchorU, anchorV] = anchorCentres[anchorIndex];
  const offset = anchorIndex * VALUES_PER_ANCHOR;
  const [centre, leftEye, rightEye] = [offset, offset + 4, offset + 6].map(index =>
    getRegionPoint(
      tile,
      anchorU + boxes[index] / INPUT_SIZE,
      anchorV + boxes[index + 1] / INPUT_SIZE,
    ),
  );
  return {
    centre,
    sizePx: (boxes[offset + 2] / INPUT_SIZE) * tile.sizePx,
    angleRad: getLineAngle(leftEye, rightEye),
  };
}

async function detectInTile(
  detector: TensorModel,
  image: RgbaImage,
  tile: SquareRegion,
): Promise<Detection[]> {
  const input = sampleRegion(image, tile, INPUT_SIZE);
  for (let index = 0; index < input.length; index++) {
    input[index] = 2 * input[index] - 1;
  }
  const [boxes, scoreLogits] = await detector.run(input);
  return Array.from(scoreLogits).flatMap((scoreLogit, anchorIndex) =>
    scoreLogit > MIN_SCORE_LOGIT
      ? { region: decodeRegion(boxes, anchorIndex, tile), scoreLogit }
      : [],
  );
}

export function isSameFace(first: SquareRegion, second: SquareRegion): boolean {
  return getDistance(first.centre, second.centre) < Math.max(first.sizePx, second.sizePx) / 2;
}

/** Returns the centres of tiles that cover `lengthPx` and overlap by at least half. */
function listTileCentres(lengthPx: number, tileSizePx: number): number[] {
  const stepCount = Math.ceil((2 * (lengthPx - tileSizePx)) / tileSizePx);
  if (stepCount <= 0) {
    return [lengthPx / 2];
  }
  const stepPx = (lengthPx - tileSizePx) / stepCount;
  return Array.from({ length: stepCount + 1 }, (_, index) => tileSizePx / 2 + index * stepPx);
}

/**
 * Runs the detector on tiles whose edge is `tileFraction` of the long edge of `image`.
 * Returns one box per face, rotated to its eye line, the most confident first.
 */
export async function findFaceRegions(
  detector: TensorModel,
  image: RgbaImage,
  tileFraction: number,
): Promise<SquareRegion[]> {
  const sizePx = tileFraction * Math.max(image.widthPx, image.heightPx);
  const detections: Detection[] = [];
  for (const y of listTileCentres(image.heightPx, sizePx)) {
    for (const x of listTileCentres(image.widthPx, sizePx)) {
      const tile: SquareRegion = { centre: [x, y], sizePx, angleRad: 0 };
      detections.push(...(await detectInTile(detector, image, tile)));
    }
  }

  const regions: SquareRegion[] = [];
  for (const { region } of detections.sort((a, b) => b.scoreLogit - a.scoreLogit)) {
    if (!regions.some(keptRegion => isSameFace(keptRegion, region))) {
      regions.push(region);
    }
  }
  return regions;
}
