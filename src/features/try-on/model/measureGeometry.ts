import { Box3, type BufferGeometry, Triangle, Vector3 } from 'three';

/** Returns the bounds of the vertices that pass `isIncluded`, or of all vertices. */
export function measureBounds(
  geometries: BufferGeometry[],
  isIncluded?: (vertex: Vector3) => boolean,
): Box3 {
  const bounds = new Box3();
  const vertex = new Vector3();
  for (const geometry of geometries) {
    const positions = geometry.getAttribute('position');
    for (let index = 0; index < positions.count; index++) {
      vertex.fromBufferAttribute(positions, index);
      if (!isIncluded || isIncluded(vertex)) {
        bounds.expandByPoint(vertex);
      }
    }
  }
  return bounds;
}

/** Calls `visit` with one reused `Triangle`. */
function visitTriangles(geometry: BufferGeometry, visit: (triangle: Triangle) => void): void {
  const positions = geometry.getAttribute('position');
  const indices = geometry.index?.array ?? [];
  const triangle = new Triangle();
  for (let offset = 0; offset + 2 < indices.length; offset += 3) {
    triangle.a.fromBufferAttribute(positions, indices[offset]);
    triangle.b.fromBufferAttribute(positions, indices[offset + 1]);
    triangle.c.fromBufferAttribute(positions, indices[offset + 2]);
    visit(triangle);
  }
}

/** Returns the area of the triangles that lie in front of `minZ`. */
export function measureFrontArea(geometry: BufferGeometry, minZ: number): number {
  let area = 0;
  visitTriangles(geometry, triangle => {
    if (Math.min(triangle.a.z, triangle.b.z, triangle.c.z) >= minZ) {
      area += triangle.getArea();
    }
  });
  return area;
}

/** Returns the bounds of the cross-section at `z`, for negative X and then for positive X. */
export function measureCrossSections(geometries: BufferGeometry[], z: number): [Box3, Box3] {
  const sections: [Box3, Box3] = [new Box3(), new Box3()];
  function cutEdge(start: Vector3, end: Vector3): void {
    if (start.z > z !== end.z > z) {
      const point = new Vector3().lerpVectors(start, end, (z - start.z) / (end.z - start.z));
      sections[point.x < 0 ? 0 : 1].expandByPoint(point);
    }
  }
  for (const geometry of geometries) {
    visitTriangles(geometry, ({ a, b, c }) => {
      cutEdge(a, b);
      cutEdge(b, c);
      cutEdge(c, a);
    });
  }
  return sections;
}
