import { BufferAttribute, BufferGeometry } from 'three';
import { canonicalTriangles, canonicalVertices } from '../../photos/face/canonicalFace';
import type { FaceMesh } from '../pose/headFit';

/** Returns 0 for each vertex on the mesh's border and 1 for the others. */
function getShadowWeights(): Float32Array {
  const edges = canonicalTriangles.map((start, offset) => {
    const end = canonicalTriangles[offset % 3 === 2 ? offset - 2 : offset + 1];
    return [start, end];
  });
  const edgeKeys = new Set(edges.map(([start, end]) => `${start} ${end}`));
  const weights = new Float32Array(canonicalVertices.length).fill(1);
  // An inner edge is shared with a second triangle, which runs along it in the other direction.
  for (const [start, end] of edges) {
    if (!edgeKeys.has(`${end} ${start}`)) {
      weights[start] = 0;
    }
  }
  return weights;
}

export function createFaceGeometry(): BufferGeometry {
  return new BufferGeometry()
    .setIndex([...canonicalTriangles])
    .setFromPoints([...canonicalVertices])
    .setAttribute('shadowWeight', new BufferAttribute(getShadowWeights(), 1));
}

export function updateFaceGeometry(geometry: BufferGeometry, mesh: FaceMesh): void {
  geometry.setFromPoints([...mesh]).computeVertexNormals();
}
