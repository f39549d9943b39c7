import { MathUtils } from 'three';

/** The user's adjustment of one frame on one photo. */
export interface Placement {
  /** Millimetres to the right in the photo. */
  offsetX: number;
  /** Millimetres up in the photo. */
  offsetY: number;
  scale: number;
  /** Clockwise roll on the front photo; added pantoscopic tilt on the side photo. */
  tiltDeg: number;
}

export const INITIAL_PLACEMENT: Placement = { offsetX: 0, offsetY: 0, scale: 1, tiltDeg: 0 };

export const MAX_TILT_DEG = 15;

/** With markers the frame needs only a correction. Without them it must reach the face. */
const LIMITS = {
  withMarkers: { maxOffsetMm: 30, minScale: 0.7, maxScale: 1.4 },
  withoutMarkers: { maxOffsetMm: 120, minScale: 0.3, maxScale: 2 },
};

/** Two fingers that drag also pinch a little, which must not end true size. */
const SCALE_SNAP = 0.015;

export function limitPlacement(placement: Placement, hasMarkers: boolean): Placement {
  const { maxOffsetMm, minScale, maxScale } = LIMITS[hasMarkers ? 'withMarkers' : 'withoutMarkers'];
  return {
    offsetX: MathUtils.clamp(placement.offsetX, -maxOffsetMm, maxOffsetMm),
    offsetY: MathUtils.clamp(placement.offsetY, -maxOffsetMm, maxOffsetMm),
    scale: MathUtils.clamp(placement.scale, minScale, maxScale),
    tiltDeg: MathUtils.clamp(placement.tiltDeg, -MAX_TILT_DEG, MAX_TILT_DEG),
  };
}

/** Rounds the scale to the whole percentage that the size label shows. */
export function roundPlacement(placement: Placement): Placement {
  const isTrueSize = Math.abs(placement.scale - 1) < SCALE_SNAP;
  return { ...placement, scale: isTrueSize ? 1 : Math.round(placement.scale * 100) / 100 };
}

export function isAdjusted({ offsetX, offsetY, scale, tiltDeg }: Placement): boolean {
  return offsetX !== 0 || offsetY !== 0 || scale !== 1 || tiltDeg !== 0;
}
