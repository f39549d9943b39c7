import { join } from 'node:path';
import sharp, { type Sharp } from 'sharp';
import { PROJECT_DIRECTORY } from '../paths';
import type { PortraitName } from '../stand-ins/portraits';

export interface PortraitPlacement {
  name: PortraitName;
  /** Relative to the portrait's own 1200 × 1600 pixels. */
  scale: number;
  left: number;
  top: number;
}

const PORTRAIT_WIDTH_PX = 1200;

export function openPortrait(name: PortraitName): Sharp {
  return sharp(join(PROJECT_DIRECTORY, 'dev/portraits', `${name}.jpg`));
}

/** Returns a 1600 × 1200 JPEG of a plain wall with the given portraits on it. */
export async function composeScene(placements: PortraitPlacement[]): Promise<Buffer> {
  const layers = await Promise.all(
    placements.map(async ({ name, scale, left, top }) => ({
      input: await openPortrait(name)
        .resize(Math.round(PORTRAIT_WIDTH_PX * scale))
        .toBuffer(),
      left,
      top,
    })),
  );
  return sharp({ create: { width: 1600, height: 1200, channels: 3, background: '#DDD8D4' } })
    .composite(layers)
    .jpeg()
    .toBuffer();
}

export function composeTwoFaces(): Promise<Buffer> {
  return composeScene([
    { name: 'woman-front', scale: 0.65, left: 10, top: 160 },
    { name: 'man-front', scale: 0.65, left: 810, top: 160 },
  ]);
}

export function composeDistantFace(): Promise<Buffer> {
  return composeScene([{ name: 'woman-front', scale: 0.2, left: 1000, top: 300 }]);
}
