import {
  BufferGeometry,
  CatmullRomCurve3,
  SphereGeometry,
  Vector2,
  Vector3,
  Vector3Tuple,
} from 'three';
import { connectRings, createGeometry, MeshVertex } from './mesh';

export const X_AXIS = new Vector3(1, 0, 0);
export const Y_AXIS = new Vector3(0, 1, 0);
export const Z_AXIS = new Vector3(0, 0, 1);

/** Size of a cross-section in millimetres: along the sweep's `axis`, then across it. */
export type SectionSize = [number, number];

interface SweepOptions {
  /** Orients the cross-section. It must not be parallel to the path. */
  axis: Vector3;
  /** `fraction` is the distance along the path divided by its length. */
  getSize: (fraction: number) => SectionSize;
  /** A rectangle with rounded corners instead of an ellipse. */
  isFlat?: boolean;
  isClosed?: boolean;
}

/** Temples are seen foreshortened, so their pattern is stretched along the path. */
const PATTERN_STRETCH = 1.9;

function createSection(
  [width, height]: SectionSize,
  isFlat: boolean,
): { offset: Vector2; normal: Vector2 }[] {
  const radius = Math.min(width, height) * 0.3;
  const angles = isFlat
    ? [7, 45, 83, 97, 135, 173, 187, 225, 263, 277, 315, 353]
    : [0, 45, 90, 135, 180, 225, 270, 315];
  return angles.map(degrees => {
    const normal = new Vector2(1, 0).rotateAround(new Vector2(), (degrees * Math.PI) / 180);
    const offset = isFlat
      ? new Vector2(
          Math.sign(normal.x) * (width / 2 - radius),
          Math.sign(normal.y) * (height / 2 - radius),
        ).addScaledVector(normal, radius)
      : new Vector2((normal.x * width) / 2, (normal.y * height) / 2);
    return { offset, normal };
  });
}

/** Sweeps a cross-section along `path`. An open path gets rounded ends. */
export function sweepPath(
  path: Vector3[],
  { axis, getSize, isFlat = false, isClosed = false }: SweepOptions,
): BufferGeometry {
  const lastIndex = path.length - 1;
  const pathLength = path
    .slice(1)
    .reduce((total, point, index) => total + point.distanceTo(path[index]), 0);
  let distance = 0;
  const rings = path.flatMap((centre, index) => {
    const previous = path[index - 1] ?? path[isClosed ? lastIndex : 0];
    const next = path[index + 1] ?? path[isClosed ? 0 : lastIndex];
    const tangent = next
      .clone()
      .sub(centre)
      .normalize()
      .add(centre.clone().sub(previous).normalize())
      .normalize();
    const widthAxis = axis.clone().projectOnPlane(tangent).normalize();
    const heightAxis = tangent.clone().cross(widthAxis);
    const toModelSpace = ({ x, y }: Vector2): Vector3 =>
      widthAxis.clone().multiplyScalar(x).addScaledVector(heightAxis, y);
    distance += index === 0 ? 0 : centre.distanceTo(previous);
    const size = getSize(distance / pathLength);
    const createRing = (capAngle: number): MeshVertex[] =>
      createSection(size, isFlat).map(({ offset, normal }) => ({
        position: toModelSpace(offset)
          .multiplyScalar(Math.cos(capAngle))
          .add(centre)
          .addScaledVector(tangent, Math.sin(capAngle) * Math.min(...size) * 0.35),
        normal: toModelSpace(normal)
          .multiplyScalar(Math.cos(capAngle))
          .addScaledVector(tangent, Math.sin(capAngle)),
        uv: new Vector2(distance / PATTERN_STRETCH, offset.y + offset.x * 0.8),
      }));
    const startCap = !isClosed && index === 0 ? [-Math.PI / 2, -0.7] : [];
    const endCap = !isClosed && index === lastIndex ? [0.7, Math.PI / 2] : [];
    return [...startCap, 0, ...endCap].map(createRing);
  });
  if (isClosed) {
    rings.push(rings[0]);
  }
  return createGeometry(rings.flat(), connectRings(rings.length, rings[0].length));
}

/** A wire of constant cross-section along a spline through `points`. */
export function createWire(
  points: Vector3Tuple[],
  axis: Vector3,
  size: SectionSize,
): BufferGeometry {
  const curve = new CatmullRomCurve3(points.map(point => new Vector3(...point)));
  return sweepPath(curve.getPoints((points.length - 1) * 3), { axis, getSize: () => size });
}

export function createEllipsoid(...radii: Vector3Tuple): BufferGeometry {
  return new SphereGeometry(1, 10, Math.max(...radii) > 3 ? 10 : 4).scale(...radii);
}
