import { Matrix4, Quaternion, Vector3, Vector4 } from 'three';

/** Maps a point `p` to `translation + scale * rotation(p)`. */
export interface Similarity {
  rotation: Quaternion;
  scale: number;
  translation: Vector3;
}

/** Equivalent to 2^20 steps of power iteration. */
const SQUARING_COUNT = 20;

export function computeCentroid(points: readonly Vector3[]): Vector3 {
  return points.reduce((sum, point) => sum.add(point), new Vector3()).divideScalar(points.length);
}

/** Returns the unit eigenvector of the largest eigenvalue of the symmetric `matrix`. */
function findDominantEigenvector(matrix: Matrix4): Vector4 {
  const power = matrix.clone();
  // The shift makes every eigenvalue positive, so the largest also has the largest magnitude.
  const shift = Math.hypot(...power.elements);
  for (const diagonalIndex of [0, 5, 10, 15]) {
    power.elements[diagonalIndex] += shift;
  }
  for (let step = 0; step < SQUARING_COUNT; step++) {
    power.multiplyScalar(1 / Math.hypot(...power.elements)).multiply(power);
  }
  return [0, 4, 8, 12]
    .map(offset => new Vector4().fromArray(power.elements, offset))
    .reduce((longest, column) => (column.lengthSq() > longest.lengthSq() ? column : longest))
    .normalize();
}

/** Horn's closed-form rotation between two point sets that are centred on the origin. */
function fitRotation(source: Vector3[], target: Vector3[]): Quaternion {
  const [sx, sy, sz] = [0, 1, 2].map(axis =>
    source.reduce(
      (sum, point, index) => sum.addScaledVector(target[index], point.getComponent(axis)),
      new Vector3(),
    ),
  );
  const { x, y, z, w } = findDominantEigenvector(
    new Matrix4().fromArray(
      [
        [sx.x - sy.y - sz.z, sx.y + sy.x, sz.x + sx.z, sy.z - sz.y],
        [sx.y + sy.x, sy.y - sx.x - sz.z, sy.z + sz.y, sz.x - sx.z],
        [sz.x + sx.z, sy.z + sz.y, sz.z - sx.x - sy.y, sx.y - sy.x],
        [sy.z - sz.y, sz.x - sx.z, sx.y - sy.x, sx.x + sy.y + sz.z],
      ].flat(),
    ),
  );
  return new Quaternion(x, y, z, w);
}

/** The least-squares similarity that maps `source[i]` to `target[i]`. It never reflects. */
export function fitSimilarity(source: readonly Vector3[], target: readonly Vector3[]): Similarity {
  const sourceCentroid = computeCentroid(source);
  const targetCentroid = computeCentroid(target);
  const centredSource = source.map(point => point.clone().sub(sourceCentroid));
  const centredTarget = target.map(point => point.clone().sub(targetCentroid));
  const rotation = fitRotation(centredSource, centredTarget);

  let correlation = 0;
  let sourceVariance = 0;
  centredSource.forEach((point, index) => {
    sourceVariance += point.lengthSq();
    correlation += point.applyQuaternion(rotation).dot(centredTarget[index]);
  });
  const scale = correlation / sourceVariance;
  const translation = targetCentroid.addScaledVector(
    sourceCentroid.applyQuaternion(rotation),
    -scale,
  );
  return { rotation, scale, translation };
}

export function applySimilarity(
  { rotation, scale, translation }: Similarity,
  point: Vector3,
): Vector3 {
  return point.clone().applyQuaternion(rotation).multiplyScalar(scale).add(translation);
}
