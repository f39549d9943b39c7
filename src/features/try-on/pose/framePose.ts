import { MathUtils, Matrix4, type Vector3 } from 'three';
import { AVERAGE_PD_MM } from '../../photos/face/canonicalFace';
import type { Placement } from '../placement';
import type { FacePose } from './facePose';
import { CAMERA_DISTANCE_MM } from './photoCamera';

/** Where a frame is in one photo. Frame space is described at `FrameModel`. */
export interface FramePose {
  /** Maps frame space to camera space. */
  frameMatrix: Matrix4;
  /** The head's matrix, which follows the placement when the photo has no markers. */
  headMatrix: Matrix4;
  /** Where the temples must end, in frame space and in the order of `FacePose.ears`. */
  ears: Vector3[];
  /** How far the placement moves the frame from its seat on the nose. */
  displacementMm: number;
}

/** The pantoscopic tilt of a frame as it is usually worn. */
const WEARING_TILT_DEG = 8;
/** Without a PD, the lens boxes span this many eye distances. */
const EYE_DISTANCES_PER_FRAME = 2.1;
/**
 * The outer edges of the lenses are about 10 mm nearer to the camera than the pupils. This cancels
 * their enlargement, which depends on an assumed distance, so the PD alone converts mm to pixels.
 */
const PERSPECTIVE_CORRECTION = (CAMERA_DISTANCE_MM - 10) / CAMERA_DISTANCE_MM;

function createScaleMatrix(scale: number): Matrix4 {
  return new Matrix4().makeScale(scale, scale, scale);
}

/** `spanMm` is 2 × lens width + bridge. */
export function placeFrame(pose: FacePose, spanMm: number, placement: Placement): FramePose {
  const isFront = pose.angle === 'front';
  const baseScale =
    pose.scaleSource === 'eyeDistance' ? (EYE_DISTANCES_PER_FRAME * AVERAGE_PD_MM) / spanMm : 1;
  const roll = MathUtils.degToRad(isFront ? -placement.tiltDeg : 0);
  const tilt = MathUtils.degToRad(WEARING_TILT_DEG + (isFront ? 0 : placement.tiltDeg));

  // Without markers nothing is known about the head, so it is moved and resized with the frame.
  const [headScale, frameScale] = pose.hasMarkers ? [1, placement.scale] : [placement.scale, 1];
  const movedHeadMatrix = pose.headMatrix
    .clone()
    .setPosition(placement.offsetX, placement.offsetY, -CAMERA_DISTANCE_MM)
    .multiply(createScaleMatrix(headScale));
  const headMatrix = pose.hasMarkers ? pose.headMatrix : movedHeadMatrix;

  const frameMatrix = movedHeadMatrix
    .clone()
    .multiply(new Matrix4().makeTranslation(pose.frameOrigin))
    .multiply(new Matrix4().makeRotationZ(roll))
    .multiply(new Matrix4().makeRotationX(tilt))
    .multiply(createScaleMatrix(PERSPECTIVE_CORRECTION * baseScale * frameScale));
  const headToFrame = frameMatrix.clone().invert().multiply(headMatrix);
  return {
    frameMatrix,
    headMatrix,
    ears: pose.ears.map(ear => ear.clone().applyMatrix4(headToFrame)),
    displacementMm: pose.hasMarkers ? Math.hypot(placement.offsetX, placement.offsetY) : 0,
  };
}
