import { Vector3 } from 'three';
import mesh from '../../../../assets/face-models/canonical_face.json';

/**
 * MediaPipe's average face in millimetres: +X is the subject's left (image-right in a front view),
 * +Y is up and the face looks along +Z. Vertex `i` corresponds to landmark `i`.
 */
export const canonicalVertices: readonly Vector3[] = mesh.verticesMm.map(vertex =>
  new Vector3().fromArray(vertex),
);

/** Three vertex indices per triangle, counter-clockwise from the front. */
export const canonicalTriangles: readonly number[] = mesh.triangleIndices;

/** The landmarks that do not move with expression: eye corners, nose, brow and cheekbones. */
export const RIGID_LANDMARK_INDICES: readonly number[] = [
  33, 133, 362, 263, 168, 6, 197, 195, 5, 4, 1, 8, 9, 151, 10, 107, 336, 105, 334, 109, 338, 67,
  297, 116, 345, 117, 346, 118, 347, 129, 358, 98, 327, 2,
];

/** Each pair is ordered image-left first, which is the subject's right. */
export const EYE_CORNER_INDICES = [
  [33, 133],
  [362, 263],
] as const;
export const EYE_CONTOUR_INDICES = [
  [33, 7, 163, 144, 145, 153, 154, 155, 133, 173, 157, 158, 159, 160, 161, 246],
  [362, 382, 381, 380, 374, 373, 390, 249, 263, 466, 388, 387, 386, 385, 384, 398],
] as const;
export const TEMPLE_INDICES = [127, 356] as const;
export const NOSE_BRIDGE_INDEX = 168;

/** The adult average, used where a length in millimetres only sizes a search or a default. */
export const AVERAGE_PD_MM = 63;
