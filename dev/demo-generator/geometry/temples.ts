import { BoxGeometry, CylinderGeometry, MathUtils, Vector3 } from 'three';
import { mergeGeometries } from 'three/addons/utils/BufferGeometryUtils.js';
import { createPair, MaterialName, ModelPart } from './mesh';
import { createEllipsoid, sweepPath, X_AXIS } from './sweep';

const { lerp, smoothstep } = MathUtils;
const SEGMENT_COUNT = 60;
/** The nearly straight section before the bend keeps one point in four. */
const STRAIGHT_SEGMENT_COUNT = 36;
const TIP_START_INDEX = STRAIGHT_SEGMENT_COUNT / 4;

/** A centre line of arc length `lengthMm` that bows around the head and bends down behind the ear. */
function createTemplePath(hinge: Vector3, lengthMm: number): Vector3[] {
  const path = [hinge];
  for (let index = 0; index < SEGMENT_COUNT; index++) {
    const fraction = (index + 0.5) / SEGMENT_COUNT;
    const dropAngle = 0.82 * smoothstep(fraction, 0.6, 0.86);
    const splay = lerp(0.06, -0.24, smoothstep(fraction, 0.15, 0.95));
    const step = new Vector3(splay, -Math.sin(dropAngle), -Math.cos(dropAngle)).setLength(
      lengthMm / SEGMENT_COUNT,
    );
    path.push(step.add(path[index]));
  }
  return path.filter((_, index) => index >= STRAIGHT_SEGMENT_COUNT || index % 4 === 0);
}

/** Tapered temples with a wire core, a hinge plate and two rivets. */
export function createAcetateTemples(
  hinge: Vector3,
  lengthMm: number,
  heightMm: number,
): ModelPart[] {
  const path = createTemplePath(hinge, lengthMm);
  const temple = sweepPath(path, {
    axis: X_AXIS,
    isFlat: true,
    getSize: fraction => [
      lerp(3.6, 2.9, smoothstep(fraction, 0, 0.4)),
      lerp(heightMm, 4.2, smoothstep(fraction, 0.05, 0.64)) +
        2.6 * smoothstep(fraction, 0.7, 0.95) -
        2.6 * smoothstep(fraction, 0.965, 1.005),
    ],
  });
  const core = sweepPath(
    path.slice(0, -1).filter((_, index) => index % 2 === 0),
    {
      axis: X_AXIS,
      getSize: fraction => [0.9, lerp(2.4, 1.1, smoothstep(fraction, 0.1, 0.5))],
    },
  );
  const fittings = mergeGeometries([
    new BoxGeometry(1, 3.6, 9).translate(-1.6, 0, -4),
    new CylinderGeometry(1.2, 1.2, 4.2, 8).translate(-2.6, 0, 0),
    ...[5, 8.4].map(offset =>
      createEllipsoid(0.7, 0.7, 0.35)
        .rotateY(Math.PI / 2)
        .translate(1.75 + offset * 0.055, 0, -offset),
    ),
  ]).translate(hinge.x, hinge.y, hinge.z);
  return [
    ...createPair('temple', 'frame', temple),
    ...createPair('temple_hardware', 'hardware', mergeGeometries([core, fittings])),
  ];
}

/** Wire temples with a hinge barrel and an acetate tip. */
export function createMetalTemples(
  hinge: Vector3,
  lengthMm: number,
  heightMm: number,
  material: MaterialName,
): ModelPart[] {
  const path = createTemplePath(hinge, lengthMm);
  const wire = sweepPath(path.slice(0, TIP_START_INDEX + 2), {
    axis: X_AXIS,
    isFlat: true,
    getSize: fraction => [1.2, lerp(heightMm, 1.4, smoothstep(fraction, 0.1, 0.9))],
  });
  const barrel = new CylinderGeometry(1.15, 1.15, heightMm + 0.5, 10).translate(
    hinge.x - 0.6,
    hinge.y,
    hinge.z,
  );
  const tip = sweepPath(path.slice(TIP_START_INDEX), {
    axis: X_AXIS,
    isFlat: true,
    getSize: fraction => [
      lerp(2.1, 2.9, fraction),
      lerp(2.3, 5, smoothstep(fraction, 0, 0.95)) - 1.8 * smoothstep(fraction, 0.91, 1.01),
    ],
  });
  return [
    ...createPair('temple', material, mergeGeometries([wire, barrel])),
    ...createPair('temple_tip', 'tip', tip),
  ];
}
