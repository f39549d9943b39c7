import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { getStage } from './tryOnSteps';

export type Rgb = [red: number, green: number, blue: number];

/** One screen pixel of the stage, located in pixels of the photo. */
export interface StagePixel {
  x: number;
  y: number;
  /** What the GL canvas drew. */
  drawn: Rgb;
  /** What the browser shows of the photo alone. */
  photo: Rgb;
}

const PORTRAIT_WIDTH_PX = 1200;
/** The close button, the size label and the angle toggle lie in these rows. */
const CONTROL_BAND_POINTS = 100;

export const isGreen = ([red, green, blue]: Rgb): boolean => green > 60 + Math.max(red, blue);
export const isBlue = ([red, green, blue]: Rgb): boolean => blue > 60 + Math.max(red, green);
export const isRed = ([red, green, blue]: Rgb): boolean => red > 110 + Math.max(green, blue);
export const isBlack = (colour: Rgb): boolean => Math.max(...colour) < 60;

export function getDifference({ drawn, photo }: StagePixel): number {
  return Math.max(...drawn.map((channel, index) => Math.abs(channel - photo[index])));
}

export function getMean(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

export function getSpan(values: number[]): number {
  const distinctValues = [...new Set(values)];
  return Math.max(...distinctValues) - Math.min(...distinctValues);
}

/** Compares screenshots of the stage with and without its canvas. */
export async function readStagePixels(page: Page): Promise<StagePixel[]> {
  const stage = getStage(page);
  const [drawn, photo] = [
    await stage.screenshot(),
    await stage.screenshot({ style: 'canvas { visibility: hidden }' }),
  ].map(png => sharp(png).removeAlpha().raw().toBuffer({ resolveWithObject: true }));
  const [{ data: drawnBytes, info }, { data: photoBytes }] = await Promise.all([drawn, photo]);
  // The stage is at the page's origin, and its image element spans the whole photo.
  const photoBox = await stage
    .locator('img')
    .evaluate(image => image.getBoundingClientRect().toJSON() as DOMRect);
  const scale = PORTRAIT_WIDTH_PX / photoBox.width;

  const pixels: StagePixel[] = [];
  for (let row = CONTROL_BAND_POINTS; row < info.height - CONTROL_BAND_POINTS; row++) {
    for (let column = 0; column < info.width; column++) {
      const offset = 3 * (row * info.width + column);
      pixels.push({
        x: (column + 0.5 - photoBox.x) * scale,
        y: (row + 0.5 - photoBox.y) * scale,
        drawn: [drawnBytes[offset], drawnBytes[offset + 1], drawnBytes[offset + 2]],
        photo: [photoBytes[offset], photoBytes[offset + 1], photoBytes[offset + 2]],
      });
    }
  }
  return pixels;
}

/** Returns the pixels that the frame covers, without its shadow. */
export async function readFramePixels(page: Page): Promise<StagePixel[]> {
  return (await readStagePixels(page)).filter(pixel => getDifference(pixel) > 90);
}
