import { BufferGeometry, MathUtils, Vector2, Vector3 } from 'three';
import { mergeGeometries } from 'three/addons/utils/BufferGeometryUtils.js';
import {
  blendIntersection,
  blendUnion,
  DistanceField,
  getPolygonDistance,
  offsetContour,
  traceContour,
} from './contour';
import { extrudeContours } from './extrude';
import { findLensEdges, LensOutline } from './lensOutline';
import { createPair, getWrapDepth, mirrorGeometry, ModelPart, wrapGeometry } from './mesh';
import { createEllipsoid } from './sweep';
import { createAcetateTemples } from './temples';

/** Dimensions in millimetres. */
export interface AcetateProfile {
  lowerRimWidth: number;
  browWidth: number;
  thickness: number;
  endPieceHeight: number;
}

const { lerp, mapLinear, smoothstep } = MathUtils;
const END_PIECE_WIDTH_MM = 6.4;
const MIN_RIM_WIDTH_MM = 2.3;
/** Rims narrow towards the bridge to leave room for the nose. */
const NASAL_WIDTH_RATIO = 0.72;
/** The lens edge is seated in a groove of this depth. */
const GROOVE_DEPTH_MM = 0.4;

function createRimField(lens: LensOutline, profile: AcetateProfile): DistanceField {
  const { min, max } = lens.bounds;
  const innerX = findLensEdges(lens, lens.hingeY).temporalX - 4;
  return (x, y) => {
    const width = lerp(
      profile.lowerRimWidth,
      profile.browWidth,
      smoothstep(y, -0.3 * max.y, max.y),
    );
    const nasalTaper = lerp(NASAL_WIDTH_RATIO, 1, smoothstep(x, min.x, min.x + 14));
    const rim =
      getPolygonDistance(lens.points, x, y) +
      GROOVE_DEPTH_MM -
      Math.max(width * nasalTaper, MIN_RIM_WIDTH_MM);
    const endPiece = blendIntersection(
      Math.max(innerX - x, x - max.x - END_PIECE_WIDTH_MM),
      Math.abs(y - lens.endPieceY) - profile.endPieceHeight / 2,
      2.2,
    );
    // A wide fillet would bulge where the end piece is level with the brow.
    const filletRadius = lerp(4.5, 0.6, smoothstep(y, max.y - 3, max.y + 2));
    return blendUnion(rim, endPiece, filletRadius);
  };
}

function createBridgeField(
  lens: LensOutline,
  profile: AcetateProfile,
  hasKeyhole: boolean,
): DistanceField {
  const halfWidth = findLensEdges(lens, lens.bridgeY).nasalX + 1;
  const halfHeight = profile.browWidth * (hasKeyhole ? 0.55 : 0.68);
  const archRadius = lens.bounds.min.x - profile.lowerRimWidth * NASAL_WIDTH_RATIO + 0.3;
  const archY = lens.bridgeY - halfHeight - archRadius;
  return (x, y) => {
    const top = y - (lens.bridgeY + halfHeight - x ** 2 / (hasKeyhole ? 70 : 400));
    const arch = archRadius - Math.hypot(x * 0.9, Math.max(y - archY, 0));
    return Math.max(blendIntersection(top, x - halfWidth, 1), arch, archY + 1 - y);
  };
}

/** Extra rim width beside the nose, which starts abruptly under the keyhole and tapers downward. */
function getKeyholeNotchWidth(lens: LensOutline, x: number, y: number): number {
  const depth = lens.bridgeY - y;
  const isNasal = x < lens.bounds.min.x + 15;
  return isNasal ? 1.4 * (smoothstep(depth, 8, 11.5) - smoothstep(depth, 11.5, 26)) : 0;
}

/** A pad on the back of the rim, parallel to the nasal lens edge. */
function createNosePad(lens: LensOutline, profile: AcetateProfile): BufferGeometry {
  const halfLength = lens.bounds.max.y * 0.3;
  const y = lens.bridgeY - 5 - halfLength;
  const [lowerX, middleX, upperX] = [-halfLength, 0, halfLength].map(
    offset => findLensEdges(lens, y + offset).nasalX,
  );
  return createEllipsoid(0.9, halfLength, 3.2)
    .rotateY(0.2)
    .rotateZ(Math.atan2(lowerX - upperX, 2 * halfLength))
    .translate(middleX - 0.9, y, -profile.thickness / 2);
}

/** The rivets on the end pieces, and the temples behind them. */
function createSides(lens: LensOutline, profile: AcetateProfile, templeMm: number): ModelPart[] {
  const outerX = lens.bounds.max.x + END_PIECE_WIDTH_MM;
  const rivets = mergeGeometries(
    [2.1, 4.3].map(inset =>
      createEllipsoid(0.7, 0.7, 0.35).translate(
        outerX - inset,
        lens.endPieceY,
        profile.thickness / 2,
      ),
    ),
  );
  const hingeX = outerX - 1.9;
  const hinge = new Vector3(
    hingeX,
    lens.endPieceY,
    getWrapDepth(hingeX, lens.endPieceY) - profile.thickness / 2 - 0.5,
  );
  return [
    ...createPair('rivets', 'hardware', wrapGeometry(rivets)),
    ...createAcetateTemples(hinge, templeMm, profile.endPieceHeight),
  ];
}

/** A front cut from one sheet, with integral nose pads, and its temples. */
export function createAcetateFrame(
  lens: LensOutline,
  profile: AcetateProfile,
  hasKeyhole: boolean,
  templeMm: number,
): ModelPart[] {
  const rimField = createRimField(lens, profile);
  const bridgeField = createBridgeField(lens, profile, hasKeyhole);
  const frontField: DistanceField = (signedX, y) => {
    const x = Math.abs(signedX);
    const notchWidth = hasKeyhole ? getKeyholeNotchWidth(lens, x, y) : 0;
    return blendUnion(rimField(x, y) - notchWidth, bridgeField(x, y), 2.4);
  };
  const outerContour = traceContour(
    frontField,
    new Vector2(lens.bounds.getCenter(new Vector2()).x, lens.bounds.min.y - profile.lowerRimWidth),
  );
  const opening = offsetContour(lens.points, -GROOVE_DEPTH_MM);
  const holes = [[...opening].reverse(), opening.map(({ x, y }) => new Vector2(-x, y))];
  const pad = createNosePad(lens, profile);
  const front = mergeGeometries([
    extrudeContours([outerContour, ...holes], profile.thickness),
    pad,
    mirrorGeometry(pad),
  ]);
  return [
    { name: 'front', material: 'frame', geometry: wrapGeometry(front) },
    ...createSides(lens, profile, templeMm),
  ];
}

/** The two acetate brows of a browline frame, and its temples. */
export function createBrows(
  lens: LensOutline,
  profile: AcetateProfile,
  templeMm: number,
): ModelPart[] {
  const rimField = createRimField(lens, profile);
  const { min, max } = lens.bounds;
  const browField: DistanceField = (x, y) => {
    const lowerY = mapLinear(x, min.x, max.x, lens.bridgeY - 4, lens.hingeY - 10);
    const ring = blendIntersection(
      rimField(x, y),
      -getPolygonDistance(lens.points, x, y) - 2 * GROOVE_DEPTH_MM,
      0.5,
    );
    return blendIntersection(ring, lowerY - y, 1.8);
  };
  const contour = traceContour(
    browField,
    new Vector2((min.x + max.x) / 2, max.y + profile.browWidth),
  );
  const brow = wrapGeometry(extrudeContours([contour], profile.thickness));
  return [
    { name: 'front', material: 'frame', geometry: mergeGeometries([brow, mirrorGeometry(brow)]) },
    ...createSides(lens, profile, templeMm),
  ];
}
