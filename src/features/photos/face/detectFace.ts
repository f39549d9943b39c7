import { Vector3 } from 'three';
import type { FaceModelService, TensorModel } from '../../../platform/faceModels';
import type { RgbaImage } from '../../../platform/media';
import type { FaceAnchors, PhotoAngle, PixelPoint } from '../clientPhoto';
import { NOSE_BRIDGE_INDEX, TEMPLE_INDICES } from './canonicalFace';
import { findFaceRegions, isSameFace } from './findFaceRegions';
import {
  findLandmarks,
  getLandmarkPixel,
  getLandmarkRegion,
  refineLandmarks,
} from './findLandmarks';
import { findPupils } from './findPupils';
import type { Similarity } from './fitSimilarity';
import { fitCanonicalFace, getHeadRotation, getLandmark, projectToPixel } from './headPose';
import type { SquareRegion } from './squareRegion';

/** The detector misses a face under about a sixth of its input, so a second pass uses tiles. */
const TILE_FRACTIONS = [1, 0.5];
/** A face under this fraction of the largest belongs to someone in the background. */
const MIN_RELATIVE_FACE_SIZE = 0.4;
/** Bounds the work on a photo of a crowd. */
const MAX_CANDIDATE_COUNT = 4;
/** From the temple landmark to the top of the ear: outward, upward and forward. */
const EAR_OFFSET_MM = new Vector3(4, 5, -23);

export interface DetectedFace {
  pupils: [PixelPoint, PixelPoint];
  noseBridge: PixelPoint;
  /** An estimate for the ear that is nearer to the camera. */
  earTop: PixelPoint;
  landmarks: number[];
  /** Positive when the face turns toward image-left. */
  yawDeg: number;
  pixelsPerMm: number;
  /** Whether another face of comparable size is in the photo. */
  hasOtherFaces: boolean;
}

/** Keeps the candidates in which the landmark model also sees a face, the largest first. */
async function confirmFaces(
  model: TensorModel,
  image: RgbaImage,
  candidates: SquareRegion[],
): Promise<SquareRegion[]> {
  const faces: SquareRegion[] = [];
  for (const candidate of candidates.slice(0, MAX_CANDIDATE_COUNT)) {
    const landmarks = await findLandmarks(model, image, candidate);
    const region = landmarks && getLandmarkRegion(landmarks);
    if (region && !faces.some(face => isSameFace(face, region))) {
      faces.push(region);
    }
  }
  return faces.sort((a, b) => b.sizePx - a.sizePx);
}

function estimateEarTop(landmarks: number[], faceFit: Similarity, yawDeg: number): PixelPoint {
  const isImageRight = yawDeg > 0;
  const offset = EAR_OFFSET_MM.clone()
    .setX(isImageRight ? EAR_OFFSET_MM.x : -EAR_OFFSET_MM.x)
    .applyQuaternion(faceFit.rotation);
  const temple = getLandmark(landmarks, TEMPLE_INDICES[isImageRight ? 1 : 0]);
  return projectToPixel(temple.addScaledVector(offset, faceFit.scale));
}

function createDetectedFace(
  image: RgbaImage,
  landmarks: number[],
  hasOtherFaces: boolean,
): DetectedFace {
  const faceFit = fitCanonicalFace(landmarks);
  const { yawDeg } = getHeadRotation(faceFit.rotation);
  return {
    pupils: findPupils(image, landmarks, faceFit),
    noseBridge: getLandmarkPixel(landmarks, NOSE_BRIDGE_INDEX),
    earTop: estimateEarTop(landmarks, faceFit, yawDeg),
    // A tenth of a pixel is below the model's noise, and it keeps the stored JSON small.
    landmarks: landmarks.map(coordinate => Math.round(10 * coordinate) / 10),
    yawDeg,
    pixelsPerMm: faceFit.scale,
    hasOtherFaces,
  };
}

/** Starts loading before the first photo. `detectFace` repeats a failed load and reports it. */
export function preloadFaceModels(faceModels: FaceModelService): void {
  void Promise.allSettled([faceModels.loadModel('detector'), faceModels.loadModel('landmarks')]);
}

/** Measures the largest face in `image`. Returns null when there is none. */
export async function detectFace(
  faceModels: FaceModelService,
  image: RgbaImage,
): Promise<DetectedFace | null> {
  const detector = await faceModels.loadModel('detector');
  const landmarkModel = await faceModels.loadModel('landmarks');

  for (const tileFraction of TILE_FRACTIONS) {
    const candidates = await findFaceRegions(detector, image, tileFraction);
    const [largest, ...others] = await confirmFaces(landmarkModel, image, candidates);
    const landmarks = largest && (await refineLandmarks(landmarkModel, image, largest));
    if (landmarks) {
      const minSizePx = MIN_RELATIVE_FACE_SIZE * largest.sizePx;
      const hasOtherFaces = others.some(face => face.sizePx >= minSizePx);
      return createDetectedFace(image, landmarks, hasOtherFaces);
    }
  }
  return null;
}

export function getDetectedAnchors(face: DetectedFace, angle: PhotoAngle): FaceAnchors {
  const { pupils, noseBridge, earTop, landmarks } = face;
  return { pupils, noseBridge, earTop: angle === 'side' ? earTop : null, landmarks };
}
