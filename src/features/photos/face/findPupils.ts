import { MathUtils, Vector2 } from 'three';
import type { RgbaImage } from '../../../platform/media';
import type { PixelPoint } from '../clientPhoto';
import type { Similarity } from './fitSimilarity';
import { getEyeCentres, getHeadRotation } from './headPose';
import { getRegionPoint, sampleRegion, type SquareRegion } from './squareRegion';

// Each eye is resampled to a level patch of fixed scale, so the cost and the search do not depend
// on the photo's resolution or roll. The lengths below without a unit are in patch cells.
const CELLS_PER_MM = 3;
const MAX_SHIFT = 4 * CELLS_PER_MM;
/** Relative to an average adult's face, so a child's iris is at the top of the range. */
const IRIS_RADII_MM = [5, 5.33, 5.67, 6, 6.33, 6.67, 7, 7.33];
const PATCH_CENTRE = MAX_SHIFT + Math.ceil(Math.max(...IRIS_RADII_MM) * CELLS_PER_MM) + 1;
const PATCH_SIZE = 2 * PATCH_CENTRE + 1;
const SEARCH_SIZE = 2 * MAX_SHIFT + 1;

/** The part of the iris edge that the lids leave visible, in degrees below the horizontal. */
const ARC_ANGLES_DEG = [-15, -8, -1, 6, 13, 20, 27, 34, 41, 48];

interface Gradients {
  x: Float32Array;
  y: Float32Array;
}

interface ArcSample {
  /** From the index of the iris centre in the patch. */
  indexOffset: number;
  normalX: number;
  normalY: number;
}

/** The edge strength at each candidate centre of each eye, and the pair of centres that is best. */
interface IrisMatch {
  eyeScores: Float32Array[];
  peakIndices: number[];
  score: number;
}

/**
 * Sobel gradients of the brightness of `region`, shortened to the square root of their length so
 * that one bright reflection cannot outweigh a whole arc.
 */
function computeGradients(image: RgbaImage, region: SquareRegion): Gradients {
  const rgb = sampleRegion(image, region, PATCH_SIZE);
  const brightness = new Float32Array(PATCH_SIZE * PATCH_SIZE);
  for (let index = 0; index < brightness.length; index++) {
    brightness[index] = rgb[3 * index] + rgb[3 * index + 1] + rgb[3 * index + 2];
  }
  const x = new Float32Array(brightness.length);
  const y = new Float32Array(brightness.length);
  for (let index = PATCH_SIZE + 1; index < brightness.length - PATCH_SIZE - 1; index++) {
    const above = index - PATCH_SIZE;
    const below = index + PATCH_SIZE;
    const falling = brightness[below + 1] - brightness[above - 1];
    const rising = brightness[above + 1] - brightness[below - 1];
    const slopeX = 2 * (brightness[index + 1] - brightness[index - 1]) + falling + rising;
    const slopeY = 2 * (brightness[below] - brightness[above]) + falling - rising;
    const weight = (slopeX * slopeX + slopeY * slopeY + Number.EPSILON) ** -0.25;
    x[index] = slopeX * weight;
    y[index] = slopeY * weight;
  }
  return { x, y };
}

/** A negative `radiusX` gives the left arc. */
function createArc(radiusX: number, radiusY: number): ArcSample[] {
  return ARC_ANGLES_DEG.map(MathUtils.degToRad).map(angleRad => {
    const cos = Math.cos(angleRad);
    const sin = Math.sin(angleRad);
    const column = Math.sign(radiusX) * Math.round(Math.abs(radiusX) * cos);
    const normal = new Vector2(cos / radiusX, sin / radiusY).normalize();
    return {
      indexOffset: Math.round(radiusY * sin) * PATCH_SIZE + column,
      normalX: normal.x,
      normalY: normal.y,
    };
  });
}

/**
 * Scores `arc` at every candidate centre. It rewards edges that follow the arc and penalises those
 * that cross it, such as lids and lashes.
 */
function scoreArc({ x, y }: Gradients, arc: ArcSample[]): Float32Array {
  const scores = new Float32Array(SEARCH_SIZE * SEARCH_SIZE);
  const firstCell = PATCH_CENTRE - MAX_SHIFT;
  for (const { indexOffset, normalX, normalY } of arc) {
    for (let row = 0; row < SEARCH_SIZE; row++) {
      const rowStart = (firstCell + row) * PATCH_SIZE + firstCell + indexOffset;
      for (let column = 0; column < SEARCH_SIZE; column++) {
        const slopeX = x[rowStart + column];
        const slopeY = y[rowStart + column];
        const tangential = slopeX * normalY - slopeY * normalX;
        scores[row * SEARCH_SIZE + column] +=
          slopeX * normalX + slopeY * normalY - (tangential < 0 ? -tangential : tangential);
      }
    }
  }
  return scores;
}

/**
 * In a turned head the iris is an ellipse, or still a circle if the client looks at the camera.
 * Each centre therefore takes its best width between the two.
 */
function scoreCentres(gradients: Gradients, radius: number, yawDeg: number): Float32Array {
  const minRadiusX = radius * Math.cos(MathUtils.degToRad(yawDeg));
  const leftScores = scoreArc(gradients, createArc(-minRadiusX, radius));
  const rightScores = scoreArc(gradients, createArc(minRadiusX, radius));
  const scores = new Float32Array(leftScores.length).fill(-Infinity);
  for (let index = 0; index < scores.length; index++) {
    const column = index % SEARCH_SIZE;
    const maxWidening = Math.min(radius - minRadiusX, column, SEARCH_SIZE - 1 - column);
    for (let widening = 0; widening <= maxWidening; widening++) {
      const score = leftScores[index - widening] + rightScores[index + widening];
      scores[index] = Math.max(scores[index], score);
    }
  }
  return scores;
}

/** Returns the index of the highest score in each row. */
function findRowPeaks(scores: Float32Array): number[] {
  return Array.from({ length: SEARCH_SIZE }, (_, row) => {
    const rowScores = scores.subarray(row * SEARCH_SIZE, (row + 1) * SEARCH_SIZE);
    return row * SEARCH_SIZE + rowScores.indexOf(Math.max(...rowScores));
  });
}

/** The eyes look up and down together, so a pair loses score with its difference in height. */
function matchIrises(eyeScores: Float32Array[]): IrisMatch {
  const [leftScores, rightScores] = eyeScores;
  const [leftPeaks, rightPeaks] = eyeScores.map(findRowPeaks);
  let best: IrisMatch = { eyeScores, peakIndices: [], score: -Infinity };
  for (const [leftRow, leftIndex] of leftPeaks.entries()) {
    for (const [rightRow, rightIndex] of rightPeaks.entries()) {
      const edgeScore = leftScores[leftIndex] + rightScores[rightIndex];
      const penalty = ((leftRow - rightRow) / SEARCH_SIZE) ** 2;
      const score = edgeScore - penalty * Math.abs(edgeScore);
      if (score > best.score) {
        best = { eyeScores, peakIndices: [leftIndex, rightIndex], score };
      }
    }
  }
  return best;
}

/** The position of a parabola's vertex, from -0.5 to 0.5, relative to its middle sample. */
function interpolatePeak(before: number, peak: number, after: number): number {
  const curvature = before - 2 * peak + after;
  return curvature < 0 ? MathUtils.clamp((before - after) / (2 * curvature), -0.5, 0.5) : 0;
}

function locatePeak(scores: Float32Array, peakIndex: number, region: SquareRegion): PixelPoint {
  const cells = [peakIndex % SEARCH_SIZE, Math.floor(peakIndex / SEARCH_SIZE)];
  const [u, v] = [1, SEARCH_SIZE].map((stride, axis) => {
    const isInterior = cells[axis] > 0 && cells[axis] < SEARCH_SIZE - 1;
    const fraction = isInterior
      ? interpolatePeak(scores[peakIndex - stride], scores[peakIndex], scores[peakIndex + stride])
      : 0;
    return 0.5 + (cells[axis] + fraction - MAX_SHIFT) / PATCH_SIZE;
  });
  return getRegionPoint(region, u, v);
}

/**
 * Returns the pupil centres, image-left first. Near the middle of each eye's contour it finds the
 * iris outline with the strongest dark-to-light edge. Both irises are given the same size.
 */
export function findPupils(
  image: RgbaImage,
  landmarks: readonly number[],
  faceFit: Similarity,
): [PixelPoint, PixelPoint] {
  const { yawDeg, rollDeg } = getHeadRotation(faceFit.rotation);
  const regions = getEyeCentres(landmarks).map(centre => ({
    centre,
    sizePx: (PATCH_SIZE / CELLS_PER_MM) * faceFit.scale,
    angleRad: -MathUtils.degToRad(rollDeg),
  }));
  const eyeGradients = regions.map(region => computeGradients(image, region));

  const { eyeScores, peakIndices } = IRIS_RADII_MM.map(radiusMm =>
    matchIrises(
      eyeGradients.map(gradients => scoreCentres(gradients, radiusMm * CELLS_PER_MM, yawDeg)),
    ),
  ).reduce((best, match) => (match.score > best.score ? match : best));
  const [left, right] = regions.map((region, eye) =>
    locatePeak(eyeScores[eye], peakIndices[eye], region),
  );
  return [left, right];
}
