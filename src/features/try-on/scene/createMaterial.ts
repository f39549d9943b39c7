import { ShaderMaterial, type ShaderMaterialParameters } from 'three';

/** A material for a shader that writes sRGB with premultiplied alpha. */
export function createBlendedMaterial(parameters: ShaderMaterialParameters): ShaderMaterial {
  return new ShaderMaterial({ transparent: true, premultipliedAlpha: true, ...parameters });
}
