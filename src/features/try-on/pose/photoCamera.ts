import { Ray, Vector3 } from 'three';
import type { PixelPoint } from '../../photos/clientPhoto';

/**
 * A cropped or imported photo has no usable focal length, so the camera is assumed to stand this
 * far from the pupils. The scale at the pupils does not depend on it.
 */
export const CAMERA_DISTANCE_MM = 700;

/**
 * A pinhole camera aimed at the midpoint of the pupils. Camera space is in millimetres, with the
 * camera at the origin, +X right, +Y up and the face at negative Z.
 */
export interface PhotoCamera {
  principalPoint: PixelPoint;
  /** The scale at `CAMERA_DISTANCE_MM`. */
  pixelsPerMm: number;
}

export function projectPoint(camera: PhotoCamera, point: Vector3): PixelPoint {
  const scale = (camera.pixelsPerMm * CAMERA_DISTANCE_MM) / -point.z;
  return [camera.principalPoint[0] + point.x * scale, camera.principalPoint[1] - point.y * scale];
}

export function unprojectPixel(
  camera: PhotoCamera,
  [x, y]: PixelPoint,
  depthMm = CAMERA_DISTANCE_MM,
): Vector3 {
  const scale = depthMm / (camera.pixelsPerMm * CAMERA_DISTANCE_MM);
  const [centreX, centreY] = camera.principalPoint;
  return new Vector3((x - centreX) * scale, (centreY - y) * scale, -depthMm);
}

export function createPixelRay(camera: PhotoCamera, pixel: PixelPoint): Ray {
  return new Ray(new Vector3(), unprojectPixel(camera, pixel).normalize());
}
