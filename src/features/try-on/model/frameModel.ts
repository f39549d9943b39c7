import { type Box3, BufferAttribute, type BufferGeometry, Matrix4, Vector3 } from 'three';
import { measureBounds, measureCrossSections } from './measureGeometry';
import { assignRoles, estimateFrontEnd, type PartRole } from './partRoles';
import type { SourcePart } from './readGlb';

export interface FramePart extends SourcePart {
  role: PartRole;
}

/**
 * A model in frame space: millimetres, +Y up and the front facing +Z, with the origin midway
 * between the lenses, at pupil height, on their front surface. Each geometry has a
 * `templeFraction` attribute that is 0 up to the hinge and 1 where the temple rests on the ear.
 */
export interface FrameModel {
  parts: FramePart[];
  /** 2 × lens width + bridge. */
  spanMm: number;
  /** The bounds of everything in front of the hinges. */
  frontBounds: Box3;
  /** Where the temples rest on the ears, negative X first. Null without open temples. */
  earRests: Vector3[] | null;
}

/** Rims and end pieces make a front this much wider than its lens boxes. */
const RIM_ALLOWANCE_MM = 10;
/** The pupils sit at this fraction of the lens height. */
const PUPIL_HEIGHT = 0.6;
/** Lenses that span less of the front than this are not a pair, and cannot give the scale. */
const MIN_LENS_COVERAGE = 0.7;
const MIN_HINGE_DEPTH_MM = 12;
const MIN_TEMPLE_DEPTH_MM = 50;
/** A temple starts to bend behind the ear at this fraction of its depth. */
const EAR_REST_DEPTH = 0.68;
/** One repeat of a variant's texture on a part that has no UVs. */
const TEXTURE_TILE_MM = 45;

function getWidth(bounds: Box3): number {
  return bounds.max.x - bounds.min.x;
}

function projectUvs(geometry: BufferGeometry): BufferAttribute {
  const positions = geometry.getAttribute('position');
  const uvs = new BufferAttribute(new Float32Array(2 * positions.count), 2);
  for (let index = 0; index < positions.count; index++) {
    const x = positions.getX(index);
    const u = x - Math.sign(x) * positions.getZ(index);
    uvs.setXY(index, u / TEXTURE_TILE_MM, positions.getY(index) / TEXTURE_TILE_MM);
  }
  return uvs;
}

/** Writes `templeFraction` and returns the ear rests. It needs no part names. */
function rigTemples(
  geometries: BufferGeometry[],
  hingeZ: number,
  tipZ: number,
): FrameModel['earRests'] {
  const restZ = hingeZ + EAR_REST_DEPTH * (tipZ - hingeZ);
  const sections = measureCrossSections(geometries, restZ);
  const hasTemples = hingeZ - tipZ >= MIN_TEMPLE_DEPTH_MM && sections.every(box => !box.isEmpty());
  for (const geometry of geometries) {
    const positions = geometry.getAttribute('position');
    const fractions = new Float32Array(positions.count);
    for (let index = 0; hasTemples && index < positions.count; index++) {
      fractions[index] = Math.max(0, (positions.getZ(index) - hingeZ) / (restZ - hingeZ));
    }
    geometry.setAttribute('templeFraction', new BufferAttribute(fractions, 1));
  }
  return hasTemples ? sections.map(box => box.getCenter(new Vector3())) : null;
}

/**
 * Moves and scales the geometries of `sourceParts` into frame space, whatever their unit and
 * origin. Throws when they have no measurable front.
 */
export function createFrameModel(sourceParts: SourcePart[], spanMm: number): FrameModel {
  const geometries = sourceParts.map(part => part.geometry);
  const bounds = measureBounds(geometries);
  const roles = assignRoles(sourceParts, bounds);
  const frontEnd = estimateFrontEnd(bounds);
  const front = measureBounds(geometries, vertex => vertex.z >= frontEnd);
  const lenses = measureBounds(geometries.filter((_, index) => roles[index] === 'lens'));

  const hasLensPair = getWidth(lenses) >= MIN_LENS_COVERAGE * getWidth(front);
  const [reference, widthMm] = hasLensPair ? [lenses, spanMm] : [front, spanMm + RIM_ALLOWANCE_MM];
  const scale = widthMm / getWidth(reference);
  if (!(scale > 0 && Number.isFinite(scale * bounds.getSize(new Vector3()).length()))) {
    throw new Error(`The model's front has no measurable width: ${getWidth(reference)}`);
  }

  const origin = reference.getCenter(new Vector3()).setZ(reference.max.z);
  origin.y = reference.min.y + PUPIL_HEIGHT * (reference.max.y - reference.min.y);
  const toFrameSpace = new Matrix4()
    .makeScale(scale, scale, scale)
    .multiply(new Matrix4().makeTranslation(origin.negate()));
  for (const geometry of geometries) {
    // A uniform scale and a translation leave the normals as they are.
    geometry.getAttribute('position').applyMatrix4(toFrameSpace);
    if (!geometry.hasAttribute('uv')) {
      geometry.setAttribute('uv', projectUvs(geometry));
    }
  }

  const hingeZ = Math.min(reference.clone().applyMatrix4(toFrameSpace).min.z, -MIN_HINGE_DEPTH_MM);
  return {
    parts: sourceParts.map((part, index) => ({ ...part, role: roles[index] })),
    spanMm,
    frontBounds: front.union(reference).applyMatrix4(toFrameSpace),
    earRests: rigTemples(geometries, hingeZ, bounds.applyMatrix4(toFrameSpace).min.z),
  };
}
