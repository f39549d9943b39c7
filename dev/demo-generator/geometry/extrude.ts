import { BufferGeometry, ShapeUtils, Vector2, Vector3 } from 'three';
import { getContourNormals } from './contour';
import { connectRings, createGeometry, MeshVertex } from './mesh';

const BEVEL_RADIUS_MM = 0.95;
/** Angles between the surface normal and +z, from the back face to the front face. */
const PROFILE_DEGREES = [180, 135, 94, 86, 52, 22, 2];

function getCornerAngle(corner: Vector2, first: Vector2, second: Vector2): number {
  return first.clone().sub(corner).angleTo(second.clone().sub(corner));
}

/** Delaunay triangulation by edge flipping. Its short edges follow the face-form curve. */
function triangulateFace(contours: Vector2[][]): number[] {
  const points = contours.flat();
  const triangles = ShapeUtils.triangulateShape(contours[0], contours.slice(1));
  let hasFlipped = true;
  while (hasFlipped) {
    hasFlipped = false;
    const edges = new Map<string, { triangle: number[]; apex: number }>();
    const flippedTriangles = new Set<number[]>();
    for (const triangle of triangles) {
      for (const offset of [0, 1, 2]) {
        const [start, end, apex] = [0, 1, 2].map(index => triangle[(index + offset) % 3]);
        const neighbour = edges.get(`${end},${start}`);
        edges.set(`${start},${end}`, { triangle, apex });
        if (
          !neighbour ||
          flippedTriangles.has(neighbour.triangle) ||
          flippedTriangles.has(triangle)
        ) {
          continue;
        }
        const angleSum =
          getCornerAngle(points[apex], points[start], points[end]) +
          getCornerAngle(points[neighbour.apex], points[start], points[end]);
        if (angleSum > Math.PI + 1e-6) {
          triangle.splice(0, 3, apex, start, neighbour.apex);
          neighbour.triangle.splice(0, 3, neighbour.apex, end, apex);
          flippedTriangles.add(triangle).add(neighbour.triangle);
          hasFlipped = true;
        }
      }
    }
  }
  return triangles.flat();
}

function createProfileRing(contour: Vector2[], degrees: number, thickness: number): MeshVertex[] {
  const sine = Math.sin((degrees * Math.PI) / 180);
  const cosine = Math.cos((degrees * Math.PI) / 180);
  const z = Math.sign(cosine) * (thickness / 2 - BEVEL_RADIUS_MM) + cosine * BEVEL_RADIUS_MM;
  return getContourNormals(contour).map((normal, index) => {
    const point = contour[index].clone().addScaledVector(normal, (sine - 1) * BEVEL_RADIUS_MM);
    return {
      position: new Vector3(point.x, point.y, z),
      normal: new Vector3(normal.x * sine, normal.y * sine, cosine),
      // Unfolding the wall outward keeps the pattern from stretching into stripes.
      uv: point.clone().addScaledVector(normal, thickness / 2 - z),
    };
  });
}

/** A slab with rounded edges, from a counterclockwise outer contour followed by clockwise holes. */
export function extrudeContours(contours: Vector2[][], thickness: number): BufferGeometry {
  const vertices: MeshVertex[] = [];
  const indices: number[] = [];
  const backIndices: number[] = [];
  const frontIndices: number[] = [];
  const faceContours = contours.map(contour => {
    const rings = PROFILE_DEGREES.map(degrees => createProfileRing(contour, degrees, thickness));
    indices.push(...connectRings(rings.length, contour.length, vertices.length));
    backIndices.push(...contour.map((_, index) => vertices.length + index));
    vertices.push(...rings.flat());
    frontIndices.push(...contour.map((_, index) => vertices.length - contour.length + index));
    return rings[0].map(({ position }) => new Vector2(position.x, position.y));
  });
  const faceIndices = triangulateFace(faceContours);
  indices.push(
    ...faceIndices.map(index => frontIndices[index]),
    ...faceIndices.map(index => backIndices[index]).reverse(),
  );
  return createGeometry(vertices, indices);
}
