import type { RgbaImage } from '../../../platform/media';
import type { PixelPoint } from '../clientPhoto';

/** A square of a photo that may be rotated and may extend past the photo's edges. */
export interface SquareRegion {
  centre: PixelPoint;
  sizePx: number;
  /** Clockwise in the photo. */
  angleRad: number;
}

export function getDistance([x1, y1]: PixelPoint, [x2, y2]: PixelPoint): number {
  return Math.hypot(x2 - x1, y2 - y1);
}

/** The clockwise angle of the line from the first point to the second, in radians. */
export function getLineAngle([x1, y1]: PixelPoint, [x2, y2]: PixelPoint): number {
  return Math.atan2(y2 - y1, x2 - x1);
}

/** Maps `u` and `v`, which run from 0 to 1 across `region`, to photo pixels. */
export function getRegionPoint(region: SquareRegion, u: number, v: number): PixelPoint {
  const cos = Math.cos(region.angleRad) * region.sizePx;
  const sin = Math.sin(region.angleRad) * region.sizePx;
  return [
    region.centre[0] + (u - 0.5) * cos - (v - 0.5) * sin,
    region.centre[1] + (u - 0.5) * sin + (v - 0.5) * cos,
  ];
}

/**
 * Resamples `region` bilinearly to `size` × `size` RGB values from 0 to 1, black outside `image`.
 * The cost depends only on `size`. The loop makes no calls, because Hermes does not inline them.
 */
export function sampleRegion(
  image: RgbaImage,
  region: SquareRegion,
  size: number,
): Float32Array<ArrayBuffer> {
  const { pixels, widthPx, heightPx } = image;
  const output = new Float32Array(3 * size * size);
  const rowStride = 4 * widthPx;
  const stepX = (Math.cos(region.angleRad) * region.sizePx) / size;
  const stepY = (Math.sin(region.angleRad) * region.sizePx) / size;

  for (let row = 0; row < size; row++) {
    const [rowX, rowY] = getRegionPoint(region, 0.5 / size, (row + 0.5) / size);
    // The centre of the pixel at index 0 is at coordinate 0.5.
    let x = rowX - 0.5;
    let y = rowY - 0.5;
    const rowEnd = 3 * size * (row + 1);
    for (let target = 3 * size * row; target < rowEnd; target += 3, x += stepX, y += stepY) {
      if (x < 0 || y < 0 || x >= widthPx - 1 || y >= heightPx - 1) {
        continue;
      }
      const fractionX = x % 1;
      const fractionY = y % 1;
      const upperOffset = (y - fractionY) * rowStride + 4 * (x - fractionX);
      for (let channel = 0; channel < 3; channel++) {
        const upper = upperOffset + channel;
        const lower = upper + rowStride;
        const left = pixels[upper] * (1 - fractionY) + pixels[lower] * fractionY;
        const right = pixels[upper + 4] * (1 - fractionY) + pixels[lower + 4] * fractionY;
        output[target + channel] = (left + (right - left) * fractionX) / 255;
      }
    }
  }
  return output;
}
