/** The files in dev/portraits, without their `.jpg` extension. */
export type PortraitName = 'woman-front' | 'woman-side' | 'man-front' | 'man-side';

/** The same person from the other angle: what a camera stand-in shows after each photo. */
export const OTHER_ANGLE: Record<PortraitName, PortraitName> = {
  'woman-front': 'woman-side',
  'woman-side': 'woman-front',
  'man-front': 'man-side',
  'man-side': 'man-front',
};
