import { BufferGeometry, Vector3, Vector3Tuple } from 'three';
import { mergeGeometries } from 'three/addons/utils/BufferGeometryUtils.js';
import { offsetContour } from './contour';
import { findLensEdges, LensOutline } from './lensOutline';
import { getWrapDepth, MaterialName, mirrorGeometry, ModelPart, wrapGeometry } from './mesh';
import { createEllipsoid, createWire, SectionSize, sweepPath, Y_AXIS, Z_AXIS } from './sweep';
import { createMetalTemples } from './temples';

/** Distance from the lens edge to the screws of a rimless mount. */
const DRILL_INSET_MM = 3.6;

function createSymmetricPart(
  name: string,
  material: MaterialName,
  leftHalf: BufferGeometry,
): ModelPart {
  return {
    name,
    material,
    geometry: wrapGeometry(mergeGeometries([leftHalf, mirrorGeometry(leftHalf)])),
  };
}

/** A wire across the middle of the front, through `leftPoints` and their reflections. */
function createCrossbar(
  name: string,
  material: MaterialName,
  leftPoints: Vector3Tuple[],
  size: SectionSize,
): ModelPart {
  const rightPoints = leftPoints.map(([x, y, z]): Vector3Tuple => [-x, y, z]).reverse();
  return {
    name,
    material,
    geometry: wrapGeometry(createWire([...rightPoints, ...leftPoints], Z_AXIS, size)),
  };
}

function createRimPath(lens: LensOutline): Vector3[] {
  return offsetContour(lens.points, 0.25).map(({ x, y }) => new Vector3(x, y, 0));
}

export function createFullRims(
  name: string,
  lens: LensOutline,
  material: MaterialName,
  size: SectionSize,
): ModelPart {
  return createSymmetricPart(
    name,
    material,
    sweepPath(createRimPath(lens), { axis: Z_AXIS, getSize: () => size, isClosed: true }),
  );
}

export function createHalfRims(lens: LensOutline): ModelPart {
  const path = createRimPath(lens);
  const bottomIndex = path.findIndex(({ y }) => y < lens.bounds.min.y + 2);
  const upperPath = [...path.slice(bottomIndex), ...path.slice(0, bottomIndex)].filter(
    ({ y }) => y > Math.min(lens.hingeY, lens.bridgeY) - 9,
  );
  const rim = sweepPath(upperPath, {
    axis: Z_AXIS,
    isFlat: true,
    getSize: fraction => [2.3, 1.3 + 1.1 * Math.sin(Math.PI * fraction)],
  });
  return createSymmetricPart('front', 'frame', rim);
}

/** The straps and screws that hold the bridge and the end pieces of a rimless frame. */
export function createDrillMounts(lens: LensOutline): ModelPart {
  const createMount = (edgeX: number, y: number, direction: number): BufferGeometry[] => {
    const screwX = edgeX + direction * DRILL_INSET_MM;
    return [
      createWire(
        [
          [edgeX - direction, y, 0.3],
          [edgeX + direction, y, 1],
          [screwX + direction * 1.5, y, 1.1],
        ],
        Y_AXIS,
        [1.7, 1.1],
      ),
      createEllipsoid(1.3, 1.3, 2.2).translate(screwX, y, 0),
    ];
  };
  const nasalMount = createMount(findLensEdges(lens, lens.bridgeY).nasalX, lens.bridgeY, 1);
  const temporalMount = createMount(findLensEdges(lens, lens.hingeY).temporalX, lens.hingeY, -1);
  return createSymmetricPart('front', 'frame', mergeGeometries([...nasalMount, ...temporalMount]));
}

/** An arched bridge, with nose pads on their arms. */
export function createBridge(
  lens: LensOutline,
  material: MaterialName,
  heightMm: number,
): ModelPart[] {
  const y = lens.bridgeY;
  const x = findLensEdges(lens, y).nasalX - 0.3;
  const armY = y - 9;
  const armX = findLensEdges(lens, armY).nasalX - 0.4;
  const padCentre: Vector3Tuple = [armX - 2, armY - 4.5, -6.4];
  const arm = createWire(
    [
      [armX, armY, -0.5],
      [armX, armY + 1, -3.6],
      [armX + 0.2, armY - 1.4, -5.6],
      [armX - 1.4, armY - 4.5, -6.2],
    ],
    new Vector3(1, 0.1, 0),
    [0.9, 0.9],
  );
  const pad = createEllipsoid(0.9, 6, 3.2)
    .rotateY(-0.55)
    .rotateZ(0.26)
    .translate(...padCentre);
  return [
    createCrossbar(
      'bridge',
      material,
      [
        [x * 0.26, y + 2.2, 1.7],
        [x * 0.68, y + 1.1, 1.1],
        [x, y - 0.1, 0.2],
      ],
      [1.6, heightMm],
    ),
    createSymmetricPart('pad_arms', material, arm),
    createSymmetricPart('nose_pads', 'pad', pad),
  ];
}

export function createTopBar(lens: LensOutline, material: MaterialName): ModelPart {
  const y = lens.bounds.max.y - 1;
  const x = findLensEdges(lens, y).nasalX;
  return createCrossbar(
    'top_bar',
    material,
    [
      [x * 0.3, y + 1.3, 1],
      [x * 0.7, y + 1.1, 0.7],
      [x + 2, y + 0.8, 0.2],
    ],
    [1.5, 1.4],
  );
}

/** End pieces that bend back from the lenses, and the temples hinged to them. */
export function createMetalSides(
  lens: LensOutline,
  material: MaterialName,
  heightMm: number,
  templeMm: number,
): ModelPart[] {
  const y = lens.hingeY;
  const edgeX = findLensEdges(lens, y).temporalX + 0.5;
  const hingeX = lens.bounds.max.x + 5;
  const hingeZ = -7;
  const endPiece = createWire(
    [
      [edgeX, y, 0],
      [hingeX - 2.4, y, -0.1],
      [hingeX - 0.3, y, -2.2],
      [hingeX, y, hingeZ],
    ],
    Y_AXIS,
    [heightMm, 1.5],
  );
  const hinge = new Vector3(hingeX, y, getWrapDepth(hingeX, y) + hingeZ);
  return [
    createSymmetricPart('end_pieces', material, endPiece),
    ...createMetalTemples(hinge, templeMm, heightMm, material),
  ];
}
