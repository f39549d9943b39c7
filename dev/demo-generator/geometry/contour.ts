import { Vector2 } from 'three';

/** Signed distance to a 2D region in millimetres; negative inside. */
export type DistanceField = (x: number, y: number) => number;

const TRACE_STEP_MM = 0.15;
const MAX_STEP_COUNT = 10_000;
const MAX_SEGMENT_MM = 4;
const MAX_SEGMENT_TURN_RADIANS = 0.2;

export function getPolygonDistance(polygon: Vector2[], x: number, y: number): number {
  let minDistanceSquared = Infinity;
  let isInside = false;
  polygon.forEach((start, index) => {
    const end = polygon[(index + 1) % polygon.length];
    const edgeX = end.x - start.x;
    const edgeY = end.y - start.y;
    const projection = ((x - start.x) * edgeX + (y - start.y) * edgeY) / (edgeX ** 2 + edgeY ** 2);
    const fraction = Math.min(1, Math.max(0, projection));
    minDistanceSquared = Math.min(
      minDistanceSquared,
      (x - start.x - fraction * edgeX) ** 2 + (y - start.y - fraction * edgeY) ** 2,
    );
    if (start.y > y !== end.y > y && x < start.x + ((y - start.y) / edgeY) * edgeX) {
      isInside = !isInside;
    }
  });
  return Math.sqrt(minDistanceSquared) * (isInside ? -1 : 1);
}

/** Union of two distances, with a fillet of about `radius` where they meet. */
export function blendUnion(first: number, second: number, radius: number): number {
  const overlap = Math.max(radius - Math.abs(first - second), 0);
  return Math.min(first, second) - overlap ** 2 / (4 * radius);
}

export function blendIntersection(first: number, second: number, radius: number): number {
  return -blendUnion(-first, -second, radius);
}

function getGradient(field: DistanceField, { x, y }: Vector2): Vector2 {
  const delta = 0.2;
  return new Vector2(
    field(x + delta, y) - field(x - delta, y),
    field(x, y + delta) - field(x, y - delta),
  ).divideScalar(2 * delta);
}

/** Traces the field's zero contour counterclockwise, from the contour point nearest to `seed`. */
export function traceContour(field: DistanceField, seed: Vector2): Vector2[] {
  const position = seed.clone();
  const projectToContour = (): Vector2 => {
    const gradient = getGradient(field, position);
    position.addScaledVector(gradient, -field(position.x, position.y) / gradient.lengthSq());
    return new Vector2(-gradient.y, gradient.x).normalize();
  };
  projectToContour();
  projectToContour();
  let segmentTangent = projectToContour();
  let tangent = segmentTangent;
  const contour = [position.clone()];
  for (let stepCount = 0; stepCount < MAX_STEP_COUNT; stepCount++) {
    position.addScaledVector(tangent, TRACE_STEP_MM);
    tangent = projectToContour();
    if (contour.length > 2 && position.distanceTo(contour[0]) < 4 * TRACE_STEP_MM) {
      return contour;
    }
    const segmentLength = position.distanceTo(contour[contour.length - 1]);
    const turnAngle = tangent.angleTo(segmentTangent);
    if (
      segmentLength > MAX_SEGMENT_MM ||
      turnAngle * Math.max(1, segmentLength * 0.7) > MAX_SEGMENT_TURN_RADIANS
    ) {
      contour.push(position.clone());
      segmentTangent = tangent;
    }
  }
  throw new Error(
    `Contour from seed (${seed.x}, ${seed.y}) did not close in ${MAX_STEP_COUNT} steps`,
  );
}

/** Unit normals on the right of the direction of travel: outward for a counterclockwise contour. */
export function getContourNormals(contour: Vector2[]): Vector2[] {
  return contour.map((point, index) => {
    const previous = contour[(index + contour.length - 1) % contour.length];
    const next = contour[(index + 1) % contour.length];
    const tangent = point
      .clone()
      .sub(previous)
      .normalize()
      .add(next.clone().sub(point).normalize());
    return new Vector2(tangent.y, -tangent.x).normalize();
  });
}

export function offsetContour(contour: Vector2[], distance: number): Vector2[] {
  return getContourNormals(contour).map((normal, index) =>
    normal.multiplyScalar(distance).add(contour[index]),
  );
}
