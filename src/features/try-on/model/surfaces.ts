import { Color, type Texture } from 'three';
import type { Frame, FrameVariant } from '../../../api/types';
import type { FramePart } from './frameModel';

/** How one part is shaded. */
export interface Surface {
  /** Linear. It multiplies `texture`. */
  colour: Color;
  texture: Texture | null;
  opacity: number;
  metalness: number;
  roughness: number;
  isLens: boolean;
}

export interface FrameFinish {
  material: Frame['material'];
  variant: Pick<FrameVariant, 'colourName' | 'colourHex' | 'colourFamily'>;
  variantTexture: Texture | null;
  /** Whether `variant` is the first one, which is the colour that the model was made in. */
  isModelColour: boolean;
}

/** glTF defaults to fully metallic, so the catalog's material is the better source. */
const METALNESS: Partial<Record<Frame['material'], number>> = { acetate: 0, metal: 1, titanium: 1 };
const CRYSTAL_OPACITY = 0.3;
const CLEAR_OPACITY = 0.08;
/** The eyes stay faintly visible through the darkest sun lens. */
const MAX_LENS_OPACITY = 0.88;
const MIN_CLEAR_LENS_BRIGHTNESS = 0.7;
const MATTE_PATTERN = /\bmatte?\b/i;
const MATTE_ROUGHNESS = 0.75;
const MAX_POLISHED_ROUGHNESS = 0.35;

/** Transmission needs a multisampled render target, so the light it absorbs becomes opacity. */
function getOpacity({ role, colour, opacity, transmission }: FramePart): number {
  const { r, g, b } = colour.clone().convertLinearToSRGB();
  const absorption = Math.max(1 - transmission * ((r + g + b) / 3), CLEAR_OPACITY);
  const partOpacity = opacity * absorption;
  if (role !== 'lens' || partOpacity <= MAX_LENS_OPACITY) {
    return partOpacity;
  }
  // An opaque lens that is nearly white is a clear one that was exported without its transparency.
  return Math.min(r, g, b) > MIN_CLEAR_LENS_BRIGHTNESS ? CLEAR_OPACITY : MAX_LENS_OPACITY;
}

export function getSurface(
  part: FramePart,
  partTexture: Texture | null,
  { material, variant, variantTexture, isModelColour }: FrameFinish,
): Surface {
  const ownSurface: Surface = {
    colour: part.colour,
    texture: partTexture,
    opacity: getOpacity(part),
    metalness: part.role === 'lens' ? 0 : part.metalness,
    roughness: part.roughness,
    isLens: part.role === 'lens',
  };
  if (part.role !== 'frame') {
    return ownSurface;
  }

  const surface: Surface = {
    ...ownSurface,
    opacity: variant.colourFamily === 'clear' ? CRYSTAL_OPACITY : 1,
    metalness: METALNESS[material] ?? part.metalness,
    roughness: MATTE_PATTERN.test(variant.colourName)
      ? MATTE_ROUGHNESS
      : Math.min(part.roughness, MAX_POLISHED_ROUGHNESS),
  };
  if (variantTexture) {
    return { ...surface, colour: new Color(1, 1, 1), texture: variantTexture, metalness: 0 };
  }
  const keepsOwnTexture = partTexture !== null && isModelColour;
  return keepsOwnTexture
    ? surface
    : { ...surface, colour: new Color(variant.colourHex), texture: null };
}
