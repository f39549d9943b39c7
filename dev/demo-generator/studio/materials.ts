import {
  CanvasTexture,
  Color,
  CustomBlending,
  OneFactor,
  OneMinusDstColorFactor,
  DoubleSide,
  Material,
  MeshBasicMaterial,
  MeshMatcapMaterial,
  MeshPhysicalMaterial,
  MeshStandardMaterial,
  MultiplyBlending,
  SRGBColorSpace,
  Texture,
} from 'three';
import type { FrameColour } from '../colours';

/** Transmittance by the sine of the viewing angle. The dark bands imitate internal reflection. */
const TRANSMITTANCE_STOPS: [number, string][] = [
  [0, '#FFFFFF'],
  [0.5, '#FCFCFC'],
  [0.72, '#C4C4C4'],
  [0.84, '#FFFFFF'],
  [1, '#787878'],
];

function createTransmittanceMatcap(): Texture {
  const radius = 64;
  const context = new OffscreenCanvas(2 * radius, 2 * radius).getContext('2d')!;
  const gradient = context.createRadialGradient(radius, radius, 0, radius, radius, radius);
  TRANSMITTANCE_STOPS.forEach(([offset, hex]) => gradient.addColorStop(offset, hex));
  context.fillStyle = gradient;
  context.fillRect(0, 0, 2 * radius, 2 * radius);
  const matcap = new CanvasTexture(context.canvas);
  matcap.colorSpace = SRGBColorSpace;
  return matcap;
}

const transmittanceMatcap = createTransmittanceMatcap();

/** Specular reflections only, screen-blended so that a pale background does not clip to white. */
function createReflectionLayer(): Material {
  return new MeshStandardMaterial({
    color: 'black',
    roughness: 0.08,
    transparent: true,
    blending: CustomBlending,
    blendSrc: OneMinusDstColorFactor,
    blendDst: OneFactor,
    depthWrite: false,
    opacity: 0.75,
    premultipliedAlpha: true,
  });
}

/** Filters the background once at the back surface and once at the front, then adds a diffuse haze. */
function createTranslucentLayers(hex: string): Material[] {
  const { r, g, b } = new Color(hex);
  const filter = new MeshMatcapMaterial({
    color: new Color(Math.sqrt(r), Math.sqrt(g), Math.sqrt(b)),
    matcap: transmittanceMatcap,
    side: DoubleSide,
    transparent: true,
    blending: MultiplyBlending,
    premultipliedAlpha: true,
    depthWrite: false,
  });
  const haze = new MeshStandardMaterial({
    color: hex,
    roughness: 0.1,
    transparent: true,
    opacity: 0.14,
    depthWrite: false,
  });
  return [filter, haze, createReflectionLayer()];
}

/** Returns the materials, in drawing order, that replace `source` in a product picture. */
export function createMaterialLayers(
  source: MeshStandardMaterial,
  colour: FrameColour,
  texture: Texture | null,
): Material[] {
  if (source.name === 'lens') {
    const tint = new MeshBasicMaterial({
      color: source.color,
      opacity: source.opacity,
      transparent: true,
      side: DoubleSide,
      depthWrite: false,
    });
    return [tint, createReflectionLayer()];
  }
  if (source.name === 'pad') {
    return createTranslucentLayers('#F0EEEA');
  }
  if (source.name === 'lens_edge') {
    return createTranslucentLayers(source.color.clone().lerp(new Color('white'), 0.25).getStyle());
  }
  if (source.name !== 'frame') {
    return [source];
  }
  if (colour.finish === 'translucent') {
    return createTranslucentLayers(colour.hex);
  }
  return [
    new MeshPhysicalMaterial({
      color: texture ? 'white' : colour.hex,
      ior: 1.6,
      map: texture,
      metalness: source.metalness,
      roughness: colour.finish === 'matte' ? 0.48 : source.roughness,
    }),
  ];
}
