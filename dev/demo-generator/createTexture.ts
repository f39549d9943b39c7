import sharp from 'sharp';
import { Color, MathUtils } from 'three';

const { euclideanModulo, lerp, smootherstep } = MathUtils;
const TEXTURE_SIZE = 512;

/** Gradient noise with `cellCount` cells and a period of 1 in `u` and `v`. */
function sampleNoise(u: number, v: number, cellCount: number, seed: number): number {
  const x = u * cellCount;
  const y = v * cellCount;
  const left = Math.floor(x);
  const top = Math.floor(y);
  const sampleCorner = (column: number, row: number): number => {
    const angle =
      Math.sin(
        euclideanModulo(column, cellCount) * 127.1 + euclideanModulo(row, cellCount) * 311.7 + seed,
      ) * 43758.5453;
    return Math.cos(angle) * (x - column) + Math.sin(angle) * (y - row);
  };
  const sampleRow = (row: number): number =>
    lerp(sampleCorner(left, row), sampleCorner(left + 1, row), smootherstep(x - left, 0, 1));
  return lerp(sampleRow(top), sampleRow(top + 1), smootherstep(y - top, 0, 1));
}

/** Returns a seamless tortoiseshell JPEG: domain-warped noise mapped to the colours of `pattern`. */
export function createTexture(pattern: string[]): Promise<Buffer> {
  const ramp = pattern.map(hex => new Color(hex));
  const pixels = Buffer.alloc(TEXTURE_SIZE ** 2 * 3);
  for (let index = 0; index < TEXTURE_SIZE ** 2; index++) {
    const x = (index % TEXTURE_SIZE) / TEXTURE_SIZE;
    const y = Math.floor(index / TEXTURE_SIZE) / TEXTURE_SIZE;
    const u = x + 0.05 * sampleNoise(x, y, 9, 1);
    const v = y + 0.05 * sampleNoise(x, y, 9, 2);
    const noise =
      0.5 * sampleNoise(u, v, 4, 3) +
      sampleNoise(u, v, 9, 4) +
      0.42 * sampleNoise(u, v, 21, 5) +
      0.14 * sampleNoise(u, v, 48, 6);
    const rampPosition = MathUtils.clamp(0.47 + noise * 0.85, 0, 0.999) * (ramp.length - 1);
    const rampIndex = Math.floor(rampPosition);
    const colour = ramp[rampIndex].clone().lerp(ramp[rampIndex + 1], rampPosition - rampIndex);
    pixels.writeUIntBE(colour.getHex(), index * 3, 3);
  }
  return sharp(pixels, { raw: { width: TEXTURE_SIZE, height: TEXTURE_SIZE, channels: 3 } })
    .jpeg({ quality: 88 })
    .toBuffer();
}
