import { CanvasTexture, Mesh, MeshBasicMaterial, PlaneGeometry, Vector3 } from 'three';

const GROUND_SIZE_MM = 320;
const GROUND_CENTRE_Z_MM = -60;
/** Geometry nearer to the ground casts a sharper shadow. */
const LAYERS = [
  { maxHeightMm: 1.5, blurMm: 2, opacity: 0.42 },
  { maxHeightMm: 7, blurMm: 4.5, opacity: 0.26 },
  { maxHeightMm: 20, blurMm: 6.5, opacity: 0.17 },
  { maxHeightMm: 80, blurMm: 8, opacity: 0.15 },
];
const FOOTPRINT_MM = 4;

function createContext(): OffscreenCanvasRenderingContext2D {
  return new OffscreenCanvas(GROUND_SIZE_MM, GROUND_SIZE_MM).getContext('2d', {
    willReadFrequently: true,
  })!;
}

/** A soft shadow under `points`, which are in metres. Its texture has one pixel per millimetre. */
export function createGroundShadow(points: Vector3[]): Mesh<PlaneGeometry, MeshBasicMaterial> {
  const groundY = Math.min(...points.map(({ y }) => y));
  const shadow = createContext();
  shadow.fillRect(0, 0, GROUND_SIZE_MM, GROUND_SIZE_MM);
  for (const { maxHeightMm, blurMm, opacity } of LAYERS) {
    const mask = createContext();
    mask.fillStyle = 'white';
    const origin = (GROUND_SIZE_MM - FOOTPRINT_MM) / 2;
    for (const { x, z } of points.filter(({ y }) => (y - groundY) * 1000 < maxHeightMm)) {
      mask.fillRect(
        origin + x * 1000,
        origin + z * 1000 - GROUND_CENTRE_Z_MM,
        FOOTPRINT_MM,
        FOOTPRINT_MM,
      );
    }
    shadow.filter = `blur(${blurMm}px)`;
    shadow.globalAlpha = opacity;
    shadow.drawImage(mask.canvas, 0, 0);
  }
  const geometry = new PlaneGeometry(GROUND_SIZE_MM / 1000, GROUND_SIZE_MM / 1000)
    .rotateX(-Math.PI / 2)
    .translate(0, groundY, GROUND_CENTRE_Z_MM / 1000);
  const mesh = new Mesh(
    geometry,
    new MeshBasicMaterial({
      color: '#3C2C24',
      alphaMap: new CanvasTexture(shadow.canvas),
      transparent: true,
      depthWrite: false,
    }),
  );
  mesh.renderOrder = -1;
  return mesh;
}
