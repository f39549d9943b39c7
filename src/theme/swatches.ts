import type { FrameVariant } from '../api/types';

/** The typical colour of each family, for the colour filter. */
export const swatchColours: Record<FrameVariant['colourFamily'], string> = {
  black: '#111113',
  tortoise: '#331A0B',
  brown: '#7A4A26',
  gold: '#C69C50',
  silver: '#B9BCC2',
  grey: '#75777C',
  red: '#8C1C2B',
  pink: '#E3A5B0',
  purple: '#623C7D',
  blue: '#23457E',
  green: '#3F4E2A',
  white: '#FFFFFF',
  clear: '#E6ECEE',
  other: '#D9822B',
};

export const tortoiseAmber = '#A8621D';

/** Keeps a white or clear swatch visible on a white card. */
export const swatchOutline = 'rgba(26, 18, 8, 0.16)';
