import { Box2, Vector2 } from 'three';

interface OutlineTemplate {
  /** Value of the catalog's `shape` column. */
  shape: string;
  /** Lens height divided by lens width. */
  aspectRatio: number;
  /** Heights of the hinge and the bridge, from -1 (lens bottom) to 1 (lens top). */
  hingeLevel: number;
  bridgeLevel: number;
  /** Raises an acetate end piece above the hinge level, to continue the brow line. */
  endPieceLiftMm?: number;
  /** Counterclockwise x,y control points. Negative x is the nasal side. */
  controlPoints: string;
  /** Fraction of each edge that the first corner-cutting pass removes. */
  cornerRatio?: number;
}

export const OUTLINE_TEMPLATES = {
  round: {
    shape: 'round',
    aspectRatio: 0.95,
    hingeLevel: 0.22,
    bridgeLevel: 0.36,
    controlPoints: '1,.41 .41,1 -.41,1 -1,.41 -1,-.41 -.41,-1 .41,-1 1,-.41',
  },
  panto: {
    shape: 'round',
    aspectRatio: 0.9,
    hingeLevel: 0.5,
    bridgeLevel: 0.48,
    controlPoints:
      '1.04,.35 .72,.92 -.05,1.06 -.8,.85 -1.05,.2 -.82,-.56 -.3,-1.05 .45,-1.02 .96,-.42',
  },
  oval: {
    shape: 'oval',
    aspectRatio: 0.72,
    hingeLevel: 0.34,
    bridgeLevel: 0.42,
    controlPoints: '1.03,.52 .42,1.02 -.42,1 -1.02,.5 -.98,-.36 -.42,-1 .42,-1 .98,-.4',
  },
  square: {
    shape: 'square',
    aspectRatio: 0.84,
    hingeLevel: 0.68,
    endPieceLiftMm: 2.5,
    bridgeLevel: 0.56,
    controlPoints: '1.04,.9 .5,1.03 -.35,1.03 -1.04,.86 -1,.05 -.7,-.96 .08,-1.08 .9,-.92 1.01,.05',
  },
  trapezoid: {
    shape: 'square',
    aspectRatio: 0.77,
    hingeLevel: 0.76,
    endPieceLiftMm: 2.8,
    bridgeLevel: 0.52,
    controlPoints: '1.06,.92 .6,1.04 -.3,1.02 -1.05,.76 -.98,0 -.64,-1 .2,-1.06 .84,-.88 .99,.1',
  },
  rectangle: {
    shape: 'rectangle',
    aspectRatio: 0.65,
    hingeLevel: 0.64,
    endPieceLiftMm: 2.6,
    bridgeLevel: 0.54,
    controlPoints:
      '1.03,.9 .6,1.02 -.5,1.04 -1.03,.9 -.99,.1 -.8,-.95 -.2,-1.04 .4,-1.04 .93,-.92 1,.1',
  },
  cat_eye: {
    shape: 'cat_eye',
    aspectRatio: 0.76,
    hingeLevel: 0.8,
    endPieceLiftMm: 4.2,
    bridgeLevel: 0.34,
    controlPoints: '1.08,.95 .7,1.06 -.12,.94 -.88,.58 -1.05,-.05 -.7,-.9 .1,-1.1 .78,-.7 1.01,.25',
  },
  butterfly: {
    shape: 'cat_eye',
    aspectRatio: 0.85,
    hingeLevel: 0.78,
    endPieceLiftMm: 4,
    bridgeLevel: 0.42,
    controlPoints: '1.08,1.02 .6,1.04 -.3,.9 -1.04,.64 -1,-.05 -.6,-.95 .2,-1.08 .88,-.8 1.02,.25',
  },
  teardrop: {
    shape: 'aviator',
    aspectRatio: 0.85,
    hingeLevel: 0.46,
    bridgeLevel: 0.54,
    controlPoints: '1.05,.3 .84,.92 0,1.05 -.9,.95 -1.07,.38 -.74,-.38 -.08,-1 .58,-1.08 1.02,-.5',
  },
  navigator: {
    shape: 'aviator',
    aspectRatio: 0.79,
    hingeLevel: 0.6,
    bridgeLevel: 0.5,
    controlPoints: '1,.92 .3,1.02 -.5,1.02 -1.08,.94 -.96,.1 -.52,-.98 .3,-1.06 1,-.88 1.04,.2',
  },
  octagon: {
    shape: 'geometric',
    aspectRatio: 0.88,
    hingeLevel: 0.34,
    bridgeLevel: 0.4,
    cornerRatio: 0.1,
    controlPoints: '1,.5 .54,1 -.52,1 -1,.5 -.94,-.38 -.42,-1 .5,-1 1,-.4',
  },
  hexagon: {
    shape: 'geometric',
    aspectRatio: 0.88,
    hingeLevel: 0.3,
    bridgeLevel: 0.38,
    cornerRatio: 0.13,
    controlPoints: '1.04,.15 .68,1 -.66,1 -1.04,.2 -.5,-1 .56,-1',
  },
  crown: {
    shape: 'other',
    aspectRatio: 0.89,
    hingeLevel: 0.46,
    bridgeLevel: 0.42,
    controlPoints:
      '1.02,.46 .94,.62 .6,.96 .46,1 -.44,1 -.58,.96 -.93,.62 -1.02,.44 -.96,-.36 -.4,-1.05 .45,-1.05 1,-.4',
  },
  half_moon: {
    shape: 'other',
    aspectRatio: 0.62,
    hingeLevel: 0.72,
    bridgeLevel: 0.66,
    controlPoints: '1.03,.95 .7,1 -.7,1 -1.03,.95 -1,.3 -.6,-.9 .05,-1.1 .68,-.85 1.02,.3',
  },
} satisfies Record<string, OutlineTemplate>;

export type OutlineName = keyof typeof OUTLINE_TEMPLATES;

/** The wearer's left lens (positive x) in millimetres, centred on y = 0. */
export interface LensOutline {
  points: Vector2[];
  bounds: Box2;
  hingeY: number;
  endPieceY: number;
  bridgeY: number;
}

function cutCorners(points: Vector2[], ratio: number): Vector2[] {
  return points.flatMap((point, index) => {
    const next = points[(index + 1) % points.length];
    return [point.clone().lerp(next, ratio), next.clone().lerp(point, ratio)];
  });
}

export function createLensOutline(
  name: OutlineName,
  lensWidthMm: number,
  bridgeMm: number,
): LensOutline {
  const template: OutlineTemplate = OUTLINE_TEMPLATES[name];
  const controlPoints = template.controlPoints
    .split(' ')
    .map(pair => new Vector2().fromArray(pair.split(',').map(Number)));
  const points = [template.cornerRatio ?? 0.25, 0.25, 0.25].reduce(cutCorners, controlPoints);
  const halfHeight = (lensWidthMm * template.aspectRatio) / 2;
  const bounds = new Box2(
    new Vector2(bridgeMm / 2, -halfHeight),
    new Vector2(bridgeMm / 2 + lensWidthMm, halfHeight),
  );
  const templateBounds = new Box2().setFromPoints(points);
  const size = bounds.getSize(new Vector2());
  return {
    points: points.map(point =>
      templateBounds.getParameter(point, new Vector2()).multiply(size).add(bounds.min),
    ),
    bounds,
    hingeY: template.hingeLevel * halfHeight,
    endPieceY: template.hingeLevel * halfHeight + (template.endPieceLiftMm ?? 0),
    bridgeY: template.bridgeLevel * halfHeight,
  };
}

/** Returns the x coordinates at which the outline crosses height `y`. */
export function findLensEdges(
  { points }: LensOutline,
  y: number,
): { nasalX: number; temporalX: number } {
  const crossings = points.flatMap((start, index) => {
    const end = points[(index + 1) % points.length];
    return start.y > y === end.y > y
      ? []
      : [start.x + ((y - start.y) / (end.y - start.y)) * (end.x - start.x)];
  });
  return { nasalX: Math.min(...crossings), temporalX: Math.max(...crossings) };
}
