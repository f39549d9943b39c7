import {
  DataTexture,
  EquirectangularReflectionMapping,
  FloatType,
  LinearFilter,
  MathUtils,
  RGBAFormat,
} from 'three';

const { lerp, smoothstep } = MathUtils;
const MAP_WIDTH = 1024;
const MAP_HEIGHT = 512;

/** Angles in degrees. Azimuth 0 is behind the camera, and positive is to its right. */
const SOFTBOXES = [
  { azimuth: -50, elevation: 36, width: 34, height: 20, radiance: 17 },
  { azimuth: 0, elevation: 62, width: 200, height: 12, radiance: 6 },
  { azimuth: 72, elevation: 15, width: 14, height: 60, radiance: 8 },
  { azimuth: -92, elevation: 4, width: 12, height: 46, radiance: 4 },
  { azimuth: -38, elevation: -6, width: 16, height: 36, radiance: 1.1 },
  { azimuth: 22, elevation: 24, width: 26, height: 16, radiance: 3 },
];

/** A bright floor, a dark wall behind the camera, and softboxes: polished metal needs contrast to reflect. */
function getRadiance(azimuth: number, elevation: number): number {
  const wall = 0.06 + 0.36 * smoothstep(Math.abs(azimuth), 85, 125);
  const ambient = lerp(0.6, wall, smoothstep(elevation, -40, -22));
  return SOFTBOXES.reduce((total, softbox) => {
    const horizontal =
      1 - smoothstep(Math.abs(azimuth - softbox.azimuth) / softbox.width, 0.35, 0.55);
    const vertical =
      1 - smoothstep(Math.abs(elevation - softbox.elevation) / softbox.height, 0.35, 0.55);
    return total + softbox.radiance * horizontal * vertical;
  }, ambient);
}

export function createEnvironment(): DataTexture {
  const pixels = new Float32Array(MAP_WIDTH * MAP_HEIGHT * 4);
  for (let index = 0; index < MAP_WIDTH * MAP_HEIGHT; index++) {
    // three maps u = 0.75 to +z, where the camera is.
    const azimuth =
      MathUtils.euclideanModulo(90 - ((index % MAP_WIDTH) / MAP_WIDTH) * 360, 360) - 180;
    const elevation = (Math.floor(index / MAP_WIDTH) / MAP_HEIGHT) * 180 - 90;
    pixels.fill(getRadiance(azimuth, elevation), index * 4, index * 4 + 4);
  }
  const texture = new DataTexture(pixels, MAP_WIDTH, MAP_HEIGHT, RGBAFormat, FloatType);
  texture.mapping = EquirectangularReflectionMapping;
  texture.magFilter = LinearFilter;
  texture.needsUpdate = true;
  return texture;
}
