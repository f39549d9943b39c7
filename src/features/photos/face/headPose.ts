import { Euler, MathUtils, type Quaternion, Vector3 } from 'three';
import type { PixelPoint } from '../clientPhoto';
import { canonicalVertices, EYE_CONTOUR_INDICES, RIGID_LANDMARK_INDICES } from './canonicalFace';
import { computeCentroid, fitSimilarity, type Similarity } from './fitSimilarity';

export interface HeadRotation {
  /** Positive when the face turns toward image-left. */
  yawDeg: number;
  /** Positive when the face tips down. */
  pitchDeg: number;
  /** Positive when the head leans counter-clockwise in the image. */
  rollDeg: number;
}

/** Returns a landmark in view space: photo pixels with +X right, +Y up and +Z toward the camera. */
export function getLandmark(landmarks: readonly number[], index: number): Vector3 {
  return new Vector3(landmarks[3 * index], -landmarks[3 * index + 1], -landmarks[3 * index + 2]);
}

export function projectToPixel(viewPoint: Vector3): PixelPoint {
  return [viewPoint.x, -viewPoint.y];
}

/** The middle of each eye's contour, image-left first. It is about 2 mm from the pupil. */
export function getEyeCentres(landmarks: readonly number[]): PixelPoint[] {
  return EYE_CONTOUR_INDICES.map(indices =>
    projectToPixel(computeCentroid(indices.map(index => getLandmark(landmarks, index)))),
  );
}

/** Maps the canonical face to view space, so `scale` is in pixels per canonical millimetre. */
export function fitCanonicalFace(landmarks: readonly number[]): Similarity {
  return fitSimilarity(
    RIGID_LANDMARK_INDICES.map(index => canonicalVertices[index]),
    RIGID_LANDMARK_INDICES.map(index => getLandmark(landmarks, index)),
  );
}

/** Roll is applied last, so rotating a photo changes neither yaw nor pitch. */
export function getHeadRotation(rotation: Quaternion): HeadRotation {
  const angles = new Euler().setFromQuaternion(rotation, 'ZYX');
  return {
    yawDeg: -MathUtils.radToDeg(angles.y),
    pitchDeg: MathUtils.radToDeg(angles.x),
    rollDeg: MathUtils.radToDeg(angles.z),
  };
}
