import type { PixelPoint } from '../clientPhoto';
import type { MarkerName, Markers, PhotoSize } from './markers';

export interface ViewSize {
  width: number;
  height: number;
}

/** Maps a photo pixel `p` to the view point `offset + scale * p`. */
export interface Viewport {
  scale: number;
  offsetX: number;
  offsetY: number;
}

/** The view's short edge, as a multiple of the distance between the outermost markers. */
const ZOOMED_SPANS = { pupilsOnly: 2.9, withEar: 1.5 };
/** In view points. It makes each marker a target of 64. */
const GRAB_RADIUS = 32;

/** Centres `focusPx`, except that no gap opens beside a photo that is larger than the view. */
function getOffset(viewLength: number, lengthPx: number, focusPx: number, scale: number): number {
  const spareLength = viewLength - lengthPx * scale;
  return spareLength >= 0
    ? spareLength / 2
    : Math.min(0, Math.max(spareLength, viewLength / 2 - focusPx * scale));
}

/** Zooms to `markers`. Without both pupils it shows the whole photo. */
export function fitViewport(view: ViewSize, photo: PhotoSize, markers: Markers): Viewport {
  let scale = Math.min(view.width / photo.widthPx, view.height / photo.heightPx);
  let focus: PixelPoint = [photo.widthPx / 2, photo.heightPx / 2];
  if (markers.rightPupil && markers.leftPupil) {
    const points = Object.values(markers).filter(Boolean);
    const [xs, ys] = [0, 1].map(axis => points.map(point => point[axis]));
    const [left, right] = [Math.min(...xs), Math.max(...xs)];
    const [top, bottom] = [Math.min(...ys), Math.max(...ys)];
    const span = markers.earTop ? ZOOMED_SPANS.withEar : ZOOMED_SPANS.pupilsOnly;
    const extentPx = Math.max(1, right - left, bottom - top);
    scale = Math.max(scale, Math.min(view.width, view.height) / (span * extentPx));
    focus = [(left + right) / 2, (top + bottom) / 2];
  }
  return {
    scale,
    offsetX: getOffset(view.width, photo.widthPx, focus[0], scale),
    offsetY: getOffset(view.height, photo.heightPx, focus[1], scale),
  };
}

export function convertToView([x, y]: PixelPoint, viewport: Viewport): PixelPoint {
  'worklet';
  return [viewport.offsetX + x * viewport.scale, viewport.offsetY + y * viewport.scale];
}

export function convertToPhoto([x, y]: PixelPoint, viewport: Viewport): PixelPoint {
  'worklet';
  return [(x - viewport.offsetX) / viewport.scale, (y - viewport.offsetY) / viewport.scale];
}

/** Returns the nearest marker within a finger's reach of `touch`, which is in photo pixels. */
export function findTouchedMarker(
  markers: Markers,
  touch: PixelPoint,
  viewport: Viewport,
): MarkerName | null {
  'worklet';
  let nearestName: MarkerName | null = null;
  let nearestDistancePx = GRAB_RADIUS / viewport.scale;
  for (const name of Object.keys(markers) as MarkerName[]) {
    const point = markers[name];
    const distancePx = point ? Math.hypot(point[0] - touch[0], point[1] - touch[1]) : Infinity;
    if (distancePx < nearestDistancePx) {
      nearestName = name;
      nearestDistancePx = distancePx;
    }
  }
  return nearestName;
}
