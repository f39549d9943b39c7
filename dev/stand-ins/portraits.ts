/** The files in dev/portraits, without their `.jpg` extension. */
export const PORTRAIT_NAMES = ['woman-front', 'woman-side', 'man-front', 'man-side'] as const;

export type PortraitName = (typeof PORTRAIT_NAMES)[number];

/** The same person from the other angle: what a camera stand-in shows after each photo. */
export const OTHER_ANGLE: Record<PortraitName, PortraitName> = {
  'woman-front': 'woman-side',
  'woman-side': 'woman-front',
  'man-front': 'man-side',
  'man-side': 'man-front',
};
