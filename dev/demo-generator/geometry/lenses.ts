import { Vector2, Vector3 } from 'three';
import { offsetContour } from './contour';
import { LensOutline } from './lensOutline';
import { connectRings, createGeometry, createPair, ModelPart, wrapGeometry } from './mesh';
import { sweepPath, Z_AXIS } from './sweep';

const RING_SCALES = [1, 0.6, 0];
const BULGE_MM = 1.2;
const BASE_CURVE_RADIUS_MM = 150;

export function createLenses({ points, bounds }: LensOutline): ModelPart[] {
  const centre = bounds.getCenter(new Vector2());
  const vertices = RING_SCALES.flatMap(scale =>
    points.map(point => {
      const uv = centre.clone().lerp(point, scale);
      return {
        position: new Vector3(uv.x, uv.y, BULGE_MM * (1 - scale ** 2)),
        normal: new Vector3(uv.x - centre.x, uv.y, BASE_CURVE_RADIUS_MM).normalize(),
        uv,
      };
    }),
  );
  return createPair(
    'lens',
    'lens',
    wrapGeometry(createGeometry(vertices, connectRings(RING_SCALES.length, points.length))),
  );
}

/** The polished edge that makes an unrimmed lens visible. It stays inside the lens box. */
export function createLensEdges({ points }: LensOutline): ModelPart[] {
  const path = offsetContour(points, -0.35).map(({ x, y }) => new Vector3(x, y, -0.6));
  const edge = sweepPath(path, { axis: Z_AXIS, getSize: () => [2, 0.6], isClosed: true });
  return createPair('lens_edge', 'lens_edge', wrapGeometry(edge));
}
