import { MathUtils, type Matrix4, Plane, Quaternion, type Ray, Vector3 } from 'three';
import type { ClientPhoto, FaceAnchors, PhotoAngle } from '../../photos/clientPhoto';
import { AVERAGE_PD_MM } from '../../photos/face/canonicalFace';
import { fitCanonicalFace, getHeadRotation } from '../../photos/face/headPose';
import {
  createAverageMesh,
  createHeadMatrix,
  estimateEar,
  type FaceMesh,
  fitLandmarks,
  fitPupils,
  fitSideMarkers,
  getUsableLandmarks,
  type HeadFit,
  unprojectLandmarks,
} from './headFit';
import { createPixelRay, type PhotoCamera } from './photoCamera';

/**
 * `measured`: the scale follows from the PD. `estimated`: the PD is known, but the photo does not
 * fix the scale. `eyeDistance`: there is no PD, so the frame is sized against the eyes.
 */
export type ScaleSource = 'measured' | 'estimated' | 'eyeDistance';

/** Where the head is in one photo. Head space is described at `FaceMesh`. */
export interface FacePose {
  angle: PhotoAngle;
  camera: PhotoCamera;
  /** Maps head space to camera space. */
  headMatrix: Matrix4;
  /** Positive when the face turns toward image-left. */
  yawDeg: number;
  mesh: FaceMesh;
  /** The head-space position of the frame's origin. */
  frameOrigin: Vector3;
  /** The tops of the ears in head space, the one at negative X first. */
  ears: [Vector3, Vector3];
  hasMarkers: boolean;
  /** Whether `mesh` was detected in this photo and so follows its outline. */
  hasLandmarks: boolean;
  scaleSource: ScaleSource;
}

export type PosePhoto = Pick<ClientPhoto, 'angle' | 'widthPx' | 'heightPx' | 'faceAnchors'>;

const VERTEX_DISTANCE_MM = 13;
/** Allows for a high bridge, and for eyes that look at the camera from a turned head. */
const MAX_VERTEX_DISTANCE_MM = 24;
const MAX_BRIDGE_OFFSET_MM = 3;
const DEFAULT_SIDE_YAW_DEG = 40;
/** Without markers, the photo's short edge is taken to span this much. */
const DEFAULT_PHOTO_SPAN_MM = 270;
/** Below this yaw, a marker's position says too little about its depth. */
const MIN_PROFILE_YAW_DEG = 15;

function fitDefaultHead({ angle, widthPx, heightPx }: PosePhoto): HeadFit {
  const yaw = MathUtils.degToRad(angle === 'side' ? DEFAULT_SIDE_YAW_DEG : 0);
  return {
    camera: {
      principalPoint: [widthPx / 2, heightPx / 2],
      pixelsPerMm: Math.min(widthPx, heightPx) / DEFAULT_PHOTO_SPAN_MM,
    },
    rotation: new Quaternion().setFromAxisAngle(new Vector3(0, 1, 0), -yaw),
  };
}

function fitHead(photo: PosePhoto, mesh: FaceMesh, pdMm: number): HeadFit {
  const anchors = photo.faceAnchors;
  if (!anchors) {
    return fitDefaultHead(photo);
  }
  const landmarks = getUsableLandmarks(anchors);
  if (photo.angle === 'front') {
    return fitPupils(
      anchors.pupils,
      pdMm,
      landmarks ? fitCanonicalFace(landmarks).rotation : undefined,
    );
  }
  return landmarks
    ? fitLandmarks(mesh, landmarks, anchors.pupils)
    : fitSideMarkers(mesh, anchors, pdMm);
}

/** Puts the frame's bridge on the nose: sideways in a front view, forward in a turned one. */
function locateFrameOrigin(noseRay: Ray, isProfile: boolean): Vector3 {
  const plane = isProfile
    ? new Plane(new Vector3(1, 0, 0), 0)
    : new Plane(new Vector3(0, 0, 1), -VERTEX_DISTANCE_MM);
  const { x, z } = noseRay.intersectPlane(plane, new Vector3()) ?? new Vector3();
  return new Vector3(
    MathUtils.clamp(x, -MAX_BRIDGE_OFFSET_MM, MAX_BRIDGE_OFFSET_MM),
    0,
    MathUtils.clamp(z, VERTEX_DISTANCE_MM, MAX_VERTEX_DISTANCE_MM),
  );
}

/** Moves the near ear onto the marker's ray, and the far ear to its mirror image. */
function locateEars(earRay: Ray, mesh: FaceMesh, yawDeg: number): FacePose['ears'] {
  const nearSide = yawDeg < 0 ? -1 : 1;
  const nearEar = earRay.closestPointToPoint(estimateEar(mesh, nearSide), new Vector3());
  const farEar = nearEar.clone().setX(-nearEar.x);
  return nearSide < 0 ? [nearEar, farEar] : [farEar, nearEar];
}

function getScaleSource(pdMm: number | null, isMeasured: boolean): ScaleSource {
  if (pdMm === null) {
    return 'eyeDistance';
  }
  return isMeasured ? 'measured' : 'estimated';
}

/**
 * Estimates the pose from the photo's confirmed markers. A side photo takes its scale from the
 * face mesh of `frontPose`; without that mesh it uses an average face.
 */
export function estimateFacePose(
  photo: PosePhoto,
  pdMm: number | null,
  frontPose: FacePose | null = null,
): FacePose {
  const anchors: FaceAnchors | null = photo.faceAnchors;
  const assumedPdMm = pdMm ?? AVERAGE_PD_MM;
  const referenceMesh = frontPose?.hasLandmarks ? frontPose.mesh : createAverageMesh(assumedPdMm);
  const { camera, rotation } = fitHead(photo, referenceMesh, assumedPdMm);
  const { yawDeg } = getHeadRotation(rotation);
  const headMatrix = createHeadMatrix(rotation);
  const cameraToHead = headMatrix.clone().invert();

  const landmarks = anchors && getUsableLandmarks(anchors);
  const mesh = landmarks
    ? unprojectLandmarks(camera, landmarks).map(vertex => vertex.applyMatrix4(cameraToHead))
    : referenceMesh;
  const noseRay = anchors && createPixelRay(camera, anchors.noseBridge).applyMatrix4(cameraToHead);
  const earRay =
    anchors?.earTop && createPixelRay(camera, anchors.earTop).applyMatrix4(cameraToHead);
  const isMeasured = photo.angle === 'front' ? anchors : landmarks && frontPose?.hasLandmarks;

  return {
    angle: photo.angle,
    camera,
    headMatrix,
    yawDeg,
    mesh,
    frameOrigin: noseRay
      ? locateFrameOrigin(noseRay, Math.abs(yawDeg) >= MIN_PROFILE_YAW_DEG)
      : new Vector3(0, 0, VERTEX_DISTANCE_MM),
    ears: earRay ? locateEars(earRay, mesh, yawDeg) : [estimateEar(mesh, -1), estimateEar(mesh, 1)],
    hasMarkers: anchors !== null,
    hasLandmarks: landmarks !== null,
    scaleSource: getScaleSource(pdMm, Boolean(isMeasured)),
  };
}
