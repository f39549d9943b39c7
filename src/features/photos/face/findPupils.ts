import { MathUtils } from 'three';
import type { RgbaImage } from '../../../platform/media';
import type { PixelPoint } from '../clientPhoto';
import { EYE_CONTOUR_INDICES } from './canonicalFace';
import { computeCentroid, type Similarity } from './fitSimilarity';
import { getHeadRotation, getLandmark, projectToPixel } from './headPose';
import { getRegionPoint, sampleRegion, type SquareRegion } from './squareRegion';

// Each eye is resampled to a level patch of fixed scale, so the cost and the search do not depend
// on the photo's resolution or roll. The lengths below without a unit are in patch cells.
const CELLS_PER_MM = 3;
const MAX_SHIFT = 4 * CELLS_PER_MM;
const IRIS_RADII_MM = [5, 5.33, 5.67, 6, 6.33, 6.67];
const PATCH_CENTRE = MAX_SHIFT + 7 * CELLS_PER_MM + 1;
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

/** The edge strength at each candidate centre for one iris size, and the index of the highest. */
interface ScoreMap {
  scores: Float32Array;
  peakIndex: number;
}

/** Sobel gradients of the brightness of `region`. */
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
    x[index] = 2 * (brightness[index + 1] - brightness[index - 1]) + falling + rising;
    y[index] = 2 * (brightness[below] - brightness[above]) + falling - rising;
  }
  return { x, y };
}

/** A negative `radiusX` gives the left arc. */
function createArc(radiusX: number, radiusY: number): ArcSample[] {
  return ARC_ANGLES_DEG.map(MathUtils.degToRad).map(angleRad => {
    const cos = Math.cos(angleRad);
    const sin = Math.sin(angleRad);
    const column = Math.sign(radiusX) * Math.round(Math.abs(radiusX) * cos);
    return {
      indexOffset: Math.round(radiusY * sin) * PATCH_SIZE + column,
      normalX: Math.sign(radiusX) * cos,
      normalY: sin,
    };
  });
}

function scoreArc({ x, y }: Gradients, centreIndex: number, arc: ArcSample[]): number {
  let score = 0;
  for (let sampleIndex = 0; sampleIndex < arc.length; sampleIndex++) {
    const { indexOffset, normalX, normalY } = arc[sampleIndex];
    const index = centreIndex + indexOffset;
    score += x[index] * normalX + y[index] * normalY;
  }
  return score;
}

function scoreCentres(gradients: Gradients, radiusX: number, radiusY: number): ScoreMap {
  const leftArc = createArc(-radiusX, radiusY);
  const rightArc = createArc(radiusX, radiusY);
  const scores = new Float32Array(SEARCH_SIZE * SEARCH_SIZE);
  let peakIndex = MAX_SHIFT * SEARCH_SIZE + MAX_SHIFT;
  const firstCell = PATCH_CENTRE - MAX_SHIFT;
  for (let row = 0; row < SEARCH_SIZE; row++) {
    for (let column = 0; column < SEARCH_SIZE; column++) {
      const centreIndex = (firstCell + row) * PATCH_SIZE + firstCell + column;
      const scoreIndex = row * SEARCH_SIZE + column;
      scores[scoreIndex] =
        scoreArc(gradients, centreIndex, leftArc) + scoreArc(gradients, centreIndex, rightArc);
      if (scores[scoreIndex] > scores[peakIndex]) {
        peakIndex = scoreIndex;
      }
    }
  }
  return { scores, peakIndex };
}

/** The position of a parabola's vertex, from -0.5 to 0.5, relative to the highest of its samples. */
function interpolatePeak(before: number, peak: number, after: number): number {
  const curvature = before - 2 * peak + after;
  return curvature < 0 ? (before - after) / (2 * curvature) : 0;
}

function locatePeak({ scores, peakIndex }: ScoreMap, region: SquareRegion): PixelPoint {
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

function sumPeakScores(scoreMaps: ScoreMap[]): number {
  return scoreMaps.reduce((sum, { scores, peakIndex }) => sum + scores[peakIndex], 0);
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
  const regions = EYE_CONTOUR_INDICES.map(indices => ({
    centre: projectToPixel(computeCentroid(indices.map(index => getLandmark(landmarks, index)))),
    sizePx: (PATCH_SIZE / CELLS_PER_MM) * faceFit.scale,
    angleRad: -MathUtils.degToRad(rollDeg),
  }));
  const eyeGradients = regions.map(region => computeGradients(image, region));
  const foreshortening = Math.cos(MathUtils.degToRad(yawDeg));

  const [leftScores, rightScores] = IRIS_RADII_MM.map(radiusMm => {
    const radius = radiusMm * CELLS_PER_MM;
    return eyeGradients.map(gradients => scoreCentres(gradients, radius * foreshortening, radius));
  }).reduce((best, candidate) =>
    sumPeakScores(candidate) > sumPeakScores(best) ? candidate : best,
  );
  return [locatePeak(leftScores, regions[0]), locatePeak(rightScores, regions[1])];
}
