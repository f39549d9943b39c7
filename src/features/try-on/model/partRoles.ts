import type { Box3 } from 'three';
import { measureBounds, measureFrontArea } from './measureGeometry';
import type { SourcePart } from './readGlb';

/** `frame` takes the variant's colour or texture. `detail` keeps its own. */
export type PartRole = 'lens' | 'frame' | 'detail';

const LENS_PATTERN = /lens|lente|verre|(^|[^a-z])glass?([^a-z]|$)/i;
/** Parts that are named after the lens they surround. */
const LENS_SURROUND_PATTERN = /edge|rim|frame|holder|screw|logo/i;
const FRAME_PATTERN = /frame|front|acetate/i;
/** A lens is at least this high, as a fraction of the model's width. A nose pad is not. */
const MIN_LENS_HEIGHT = 0.14;
/** The depth of a frame's front, as a fraction of the model's width. */
const FRONT_DEPTH = 0.12;

/** Returns the Z behind which a model with these bounds has only temples. */
export function estimateFrontEnd(bounds: Box3): number {
  return bounds.max.z - FRONT_DEPTH * (bounds.max.x - bounds.min.x);
}

function isTransparent({ opacity, transmission }: SourcePart): boolean {
  return opacity < 1 || transmission > 0;
}

function isNamedLens({ meshName, materialName }: SourcePart): boolean {
  return [meshName, materialName].some(
    name => LENS_PATTERN.test(name) && !LENS_SURROUND_PATTERN.test(name),
  );
}

function findLenses(parts: SourcePart[], bounds: Box3): SourcePart[] {
  const namedLenses = parts.filter(isNamedLens);
  if (namedLenses.length > 0) {
    return namedLenses;
  }
  const width = bounds.max.x - bounds.min.x;
  return parts.filter(isTransparent).filter(({ geometry }) => {
    const { min, max } = measureBounds([geometry]);
    const isInFront = min.z > bounds.max.z - 0.25 * width;
    return isInFront && max.y - min.y >= MIN_LENS_HEIGHT * width;
  });
}

/** Returns the parts of the frame's main material: the named one, or the largest on the front. */
function findFrameParts(parts: SourcePart[], bounds: Box3): SourcePart[] {
  const namedParts = parts.filter(part => FRAME_PATTERN.test(part.materialName));
  if (namedParts.length > 0) {
    return namedParts;
  }
  const areas = new Map<string, number>();
  for (const { materialId, geometry } of parts) {
    const area = measureFrontArea(geometry, estimateFrontEnd(bounds));
    areas.set(materialId, (areas.get(materialId) ?? 0) + area);
  }
  const largestArea = Math.max(...areas.values());
  return parts.filter(part => areas.get(part.materialId) === largestArea);
}

/** Returns the role of each part, from its names where they say it and otherwise from its shape. */
export function assignRoles(parts: SourcePart[], bounds: Box3): PartRole[] {
  const lenses = findLenses(parts, bounds);
  const frameParts = findFrameParts(
    parts.filter(part => !lenses.includes(part)),
    bounds,
  );
  return parts.map(part => {
    if (lenses.includes(part)) {
      return 'lens';
    }
    return frameParts.includes(part) ? 'frame' : 'detail';
  });
}
