import { MathUtils, Matrix4, Quaternion, Vector2, Vector3 } from 'three';
import type { FaceAnchors, PixelPoint } from '../../photos/clientPhoto';
import {
  canonicalVertices,
  EYE_CONTOUR_INDICES,
  NOSE_BRIDGE_INDEX,
  TEMPLE_INDICES,
} from '../../photos/face/canonicalFace';
import { applySimilarity, computeCentroid, fitSimilarity } from '../../photos/face/fitSimilarity';
import { getLandmark } from '../../photos/face/headPose';
import { CAMERA_DISTANCE_MM, type PhotoCamera, projectPoint, unprojectPixel } from './photoCamera';

/**
 * The 468 face vertices in head space: millimetres from the midpoint of the pupils, with +X to the
 * subject's left, +Y up and +Z forward.
 */
export type FaceMesh = readonly Vector3[];

export interface HeadFit {
  camera: PhotoCamera;
  rotation: Quaternion;
}

const Y_AXIS = new Vector3(0, 1, 0);
const Z_AXIS = new Vector3(0, 0, 1);
/** From the temple landmark on the +X side to the top of the ear. */
const EAR_OFFSET_MM = new Vector3(4, 5, -23);
const NOSE_BASE_INDEX = 2;
/** The mouth and jaw are left out, because expression moves them. */
const UPPER_FACE_INDICES = [...canonicalVertices.keys()].filter(
  index => canonicalVertices[index].y >= canonicalVertices[NOSE_BASE_INDEX].y,
);
const DEPTH_REFINEMENT_COUNT = 8;
const MAX_MARKER_YAW_DEG = 70;
/** A pupil marker this far from the detected eye, in eye distances, overrules the detection. */
const MAX_PUPIL_CORRECTION = 0.25;

function getEyeCentres(getVertex: (index: number) => Vector3): Vector3[] {
  return EYE_CONTOUR_INDICES.map(indices => computeCentroid(indices.map(getVertex)));
}

function getMidpoint([left, right]: FaceAnchors['pupils']): PixelPoint {
  return [(left[0] + right[0]) / 2, (left[1] + right[1]) / 2];
}

function getPupilVector([left, right]: FaceAnchors['pupils']): Vector2 {
  return new Vector2(right[0] - left[0], left[1] - right[1]);
}

/** Maps head space to camera space. */
export function createHeadMatrix(rotation: Quaternion): Matrix4 {
  return new Matrix4().makeRotationFromQuaternion(rotation).setPosition(0, 0, -CAMERA_DISTANCE_MM);
}

export function createAverageMesh(pdMm: number): FaceMesh {
  const eyes = getEyeCentres(index => canonicalVertices[index]);
  const origin = computeCentroid(eyes);
  const scale = pdMm / eyes[0].distanceTo(eyes[1]);
  return canonicalVertices.map(vertex => vertex.clone().sub(origin).multiplyScalar(scale));
}

/** Returns the estimated top of the ear on the side of head space whose X has the sign `side`. */
export function estimateEar(mesh: FaceMesh, side: number): Vector3 {
  const offset = EAR_OFFSET_MM.clone().setX(side * EAR_OFFSET_MM.x);
  return offset.add(mesh[TEMPLE_INDICES[side < 0 ? 0 : 1]]);
}

/** Returns the landmarks, or null if there are none or staff marked the pupils elsewhere. */
export function getUsableLandmarks({ landmarks, pupils }: FaceAnchors): number[] | null {
  if (!landmarks) {
    return null;
  }
  const limitPx = MAX_PUPIL_CORRECTION * getPupilVector(pupils).length();
  const isConfirmed = getEyeCentres(index => getLandmark(landmarks, index)).every(
    (eye, index) => Math.hypot(eye.x - pupils[index][0], -eye.y - pupils[index][1]) <= limitPx,
  );
  return isConfirmed ? landmarks : null;
}

/** Returns every landmark in camera space, with the eyes at `CAMERA_DISTANCE_MM`. */
export function unprojectLandmarks(camera: PhotoCamera, landmarks: number[]): Vector3[] {
  const eyeZ = computeCentroid(getEyeCentres(index => getLandmark(landmarks, index))).z;
  return canonicalVertices.map((_, index) => {
    const { x, y, z } = getLandmark(landmarks, index);
    return unprojectPixel(camera, [x, -y], CAMERA_DISTANCE_MM - (z - eyeZ) / camera.pixelsPerMm);
  });
}

/** Rotates the head about the view axis until its eye line is parallel to the pupil markers. */
function alignRoll(rotation: Quaternion, pupils: FaceAnchors['pupils']): Quaternion {
  const eyeLine = new Vector3(1, 0, 0).applyQuaternion(rotation);
  const correction = getPupilVector(pupils).angle() - Math.atan2(eyeLine.y, eyeLine.x);
  return new Quaternion().setFromAxisAngle(Z_AXIS, correction).multiply(rotation);
}

/** Takes the scale from the pupil markers, which is accurate only while the face is frontal. */
export function fitPupils(
  pupils: FaceAnchors['pupils'],
  pdMm: number,
  estimatedRotation = new Quaternion(),
): HeadFit {
  const rotation = alignRoll(estimatedRotation, pupils);
  const { x, y } = new Vector3(pdMm, 0, 0).applyQuaternion(rotation);
  const pixelsPerMm = Math.max(getPupilVector(pupils).length(), 1) / Math.hypot(x, y);
  return { camera: { principalPoint: getMidpoint(pupils), pixelsPerMm }, rotation };
}

/**
 * Takes scale, yaw and pitch from a fit of `mesh` to the upper face. Landmark depths are less
 * accurate than their pixels, so after the first fit each landmark slides along its view ray to the
 * depth of its fitted vertex.
 */
export function fitLandmarks(
  mesh: FaceMesh,
  landmarks: number[],
  pupils: FaceAnchors['pupils'],
): HeadFit {
  const source = UPPER_FACE_INDICES.map(index => mesh[index]);
  const { scale } = fitSimilarity(
    source,
    UPPER_FACE_INDICES.map(index => getLandmark(landmarks, index)),
  );
  const camera = { principalPoint: getMidpoint(pupils), pixelsPerMm: scale };
  const points = unprojectLandmarks(camera, landmarks);
  const targets = UPPER_FACE_INDICES.map(index => points[index]);

  let fit = fitSimilarity(source, targets);
  for (let step = 0; step < DEPTH_REFINEMENT_COUNT; step++) {
    for (const [index, target] of targets.entries()) {
      target.multiplyScalar(applySimilarity(fit, source[index]).z / target.z);
    }
    fit = fitSimilarity(source, targets);
  }
  return {
    camera: { ...camera, pixelsPerMm: scale * fit.scale },
    rotation: alignRoll(fit.rotation, pupils),
  };
}

/** Searches for the yaw and scale at which `mesh` best reproduces the markers of a side photo. */
export function fitSideMarkers(mesh: FaceMesh, anchors: FaceAnchors, pdMm: number): HeadFit {
  const { pupils, noseBridge, earTop } = anchors;
  const principalPoint = getMidpoint(pupils);
  const unitCamera: PhotoCamera = { principalPoint: [0, 0], pixelsPerMm: 1 };
  const targets = [...pupils, noseBridge, ...(earTop ? [earTop] : [])].flatMap(([x, y]) => [
    x - principalPoint[0],
    y - principalPoint[1],
  ]);

  function fitScale(yawDeg: number): HeadFit & { residual: number } {
    const turn = new Quaternion().setFromAxisAngle(Y_AXIS, -MathUtils.degToRad(yawDeg));
    const rotation = alignRoll(turn, pupils);
    const headMatrix = createHeadMatrix(rotation);
    const projections = [
      new Vector3(-pdMm / 2, 0, 0),
      new Vector3(pdMm / 2, 0, 0),
      mesh[NOSE_BRIDGE_INDEX].clone(),
      ...(earTop ? [estimateEar(mesh, yawDeg < 0 ? -1 : 1)] : []),
    ].flatMap(point => projectPoint(unitCamera, point.applyMatrix4(headMatrix)));
    const correlation = projections.reduce((sum, value, index) => sum + value * targets[index], 0);
    const pixelsPerMm = Math.max(correlation, 1) / Math.hypot(...projections) ** 2;
    const errors = projections.map((value, index) => value * pixelsPerMm - targets[index]);
    return { camera: { principalPoint, pixelsPerMm }, rotation, residual: Math.hypot(...errors) };
  }

  return Array.from({ length: 2 * MAX_MARKER_YAW_DEG + 1 }, (_, index) =>
    fitScale(index - MAX_MARKER_YAW_DEG),
  ).reduce((best, fit) => (fit.residual < best.residual ? fit : best));
}
