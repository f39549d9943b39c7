import type { PhotoAngle } from './clientPhoto';
import type { DetectedFace } from './face/detectFace';

export type PhotoProblem =
  | 'noFace'
  | 'severalFaces'
  | 'faceTooSmall'
  | 'frontTurned'
  | 'sideNotTurned'
  | 'sideTurnedTooFar'
  | 'detectionFailed';

/** About 80 px between the pupils. Below it, one pixel changes the frame's size by over 1%. */
const MIN_PIXELS_PER_MM = 1.3;
const MAX_FRONT_YAW_DEG = 12;
/** Wider than the 35–45° that staff are asked for, so that a usable photo gets no hint. */
const SIDE_YAW_RANGE_DEG = { min: 22, max: 55 };

/** Returns the first reason to retake a photo, or null when there is none. */
export function findPhotoProblem(
  face: Pick<DetectedFace, 'hasOtherFaces' | 'pixelsPerMm' | 'yawDeg'> | null,
  angle: PhotoAngle,
): PhotoProblem | null {
  if (!face) {
    return 'noFace';
  }
  if (face.hasOtherFaces) {
    return 'severalFaces';
  }
  if (face.pixelsPerMm < MIN_PIXELS_PER_MM) {
    return 'faceTooSmall';
  }
  const turnDeg = Math.abs(face.yawDeg);
  if (angle === 'front') {
    return turnDeg > MAX_FRONT_YAW_DEG ? 'frontTurned' : null;
  }
  if (turnDeg < SIDE_YAW_RANGE_DEG.min) {
    return 'sideNotTurned';
  }
  return turnDeg > SIDE_YAW_RANGE_DEG.max ? 'sideTurnedTooFar' : null;
}
