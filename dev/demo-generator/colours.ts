export interface FrameColour {
  hex: string;
  finish?: 'matte' | 'translucent';
  /** Colour ramp of a mottled pattern, from its darkest to its lightest areas. */
  pattern?: string[];
}

export const FRAME_COLOURS = {
  Havana: { hex: '#5A3016', pattern: ['#170A05', '#231007', '#4D210B', '#8A4411', '#BC7422'] },
  'Dark Tortoise': {
    hex: '#38200F',
    pattern: ['#0E0705', '#140A06', '#261108', '#57260D', '#8C4815'],
  },
  'Tokyo Tortoise': {
    hex: '#8A5A1E',
    pattern: ['#140B06', '#2B1608', '#8A5316', '#C9922F', '#DDB356'],
  },
  'Blonde Havana': {
    hex: '#A8672A',
    pattern: ['#43200B', '#7A3C11', '#A85F1C', '#C8852F', '#DBA54E'],
  },
  Black: { hex: '#121214' },
  'Matte Black': { hex: '#1F1F22', finish: 'matte' },
  Honey: { hex: '#C27C1E', finish: 'translucent' },
  Chestnut: { hex: '#55301C' },
  Bronze: { hex: '#8C6542' },
  Gold: { hex: '#D4B070' },
  'Rose Gold': { hex: '#DDA78E' },
  Silver: { hex: '#C5C8CC' },
  Gunmetal: { hex: '#62666D' },
  'Smoke Grey': { hex: '#7C8087', finish: 'translucent' },
  'Slate Grey': { hex: '#4B525B', finish: 'matte' },
  Merlot: { hex: '#5E1226' },
  Burgundy: { hex: '#6E2232' },
  'Cherry Red': { hex: '#AD1A24' },
  'Blush Pink': { hex: '#DFA9A4', finish: 'translucent' },
  'Rose Pink': { hex: '#D2708A' },
  Plum: { hex: '#4B2248' },
  Lilac: { hex: '#A993C6', finish: 'translucent' },
  Navy: { hex: '#17294B' },
  'Cobalt Blue': { hex: '#1F4DA0' },
  'Ice Blue': { hex: '#8FB2CC', finish: 'translucent' },
  Olive: { hex: '#6B7038', finish: 'translucent' },
  'Forest Green': { hex: '#1C3D2F' },
  Ivory: { hex: '#E6DBC4' },
  White: { hex: '#ECEAE5' },
  Crystal: { hex: '#E9EBEB', finish: 'translucent' },
  Tangerine: { hex: '#DD6620' },
  Yellow: { hex: '#E2B024' },
} satisfies Record<string, FrameColour>;

export type ColourName = keyof typeof FRAME_COLOURS;

export const LENS_TINTS = {
  clear: { hex: '#DCE6EA', opacity: 0.1 },
  green: { hex: '#16261E', opacity: 0.88 },
  grey: { hex: '#17191E', opacity: 0.88 },
  brown: { hex: '#33190C', opacity: 0.85 },
  blue: { hex: '#1B3552', opacity: 0.76 },
  rose: { hex: '#6B3230', opacity: 0.62 },
};
