import { BufferGeometry, Float32BufferAttribute, Vector2, Vector3 } from 'three';

export type MaterialName = 'frame' | 'lens' | 'lens_edge' | 'hardware' | 'tip' | 'pad';

/** One mesh of a model, in millimetres. */
export interface ModelPart {
  name: string;
  material: MaterialName;
  geometry: BufferGeometry;
}

export interface MeshVertex {
  position: Vector3;
  normal: Vector3;
  /** Texture coordinates in millimetres. */
  uv: Vector2;
}

const TEXTURE_TILE_MM = 64;
const HORIZONTAL_WRAP_MM = 620;
const VERTICAL_WRAP_MM = 560;

export function createGeometry(vertices: MeshVertex[], indices: number[]): BufferGeometry {
  return new BufferGeometry()
    .setAttribute(
      'position',
      new Float32BufferAttribute(
        vertices.flatMap(({ position }) => position.toArray()),
        3,
      ),
    )
    .setAttribute(
      'normal',
      new Float32BufferAttribute(
        vertices.flatMap(({ normal }) => normal.toArray()),
        3,
      ),
    )
    .setAttribute(
      'uv',
      new Float32BufferAttribute(
        vertices.flatMap(({ uv }) => [uv.x / TEXTURE_TILE_MM, uv.y / TEXTURE_TILE_MM]),
        2,
      ),
    )
    .setIndex(indices);
}

/** Triangle indices that join each closed ring of `ringSize` vertices to the next. */
export function connectRings(ringCount: number, ringSize: number, firstIndex = 0): number[] {
  const indices: number[] = [];
  for (let ringIndex = 0; ringIndex < ringCount - 1; ringIndex++) {
    const ringStart = firstIndex + ringIndex * ringSize;
    for (let index = 0; index < ringSize; index++) {
      const current = ringStart + index;
      const next = ringStart + ((index + 1) % ringSize);
      indices.push(current, next, next + ringSize, current, next + ringSize, current + ringSize);
    }
  }
  return indices;
}

/** Returns a copy reflected across x = 0. */
export function mirrorGeometry(geometry: BufferGeometry): BufferGeometry {
  const mirrored = geometry.clone().scale(-1, 1, 1);
  mirrored.getIndex()?.array.reverse();
  return mirrored;
}

/** Returns the part as `<name>_left` and its reflection as `<name>_right`. */
export function createPair(
  name: string,
  material: MaterialName,
  geometry: BufferGeometry,
): ModelPart[] {
  return [
    { name: `${name}_left`, material, geometry },
    { name: `${name}_right`, material, geometry: mirrorGeometry(geometry) },
  ];
}

/** The z offset that the face-form curve gives to point (x, y) of the front. */
export function getWrapDepth(x: number, y: number): number {
  return -(x ** 2) / HORIZONTAL_WRAP_MM - y ** 2 / VERTICAL_WRAP_MM;
}

/** Bends a flat part of the front to the face-form curve, in place. */
export function wrapGeometry(geometry: BufferGeometry): BufferGeometry {
  const positions = geometry.getAttribute('position');
  const normals = geometry.getAttribute('normal');
  for (let index = 0; index < positions.count; index++) {
    const { x, y, z } = new Vector3().fromBufferAttribute(positions, index);
    const normal = new Vector3().fromBufferAttribute(normals, index);
    normal.x += (2 * x * normal.z) / HORIZONTAL_WRAP_MM;
    normal.y += (2 * y * normal.z) / VERTICAL_WRAP_MM;
    positions.setZ(index, z + getWrapDepth(x, y));
    normals.setXYZ(index, ...normal.normalize().toArray());
  }
  return geometry;
}
