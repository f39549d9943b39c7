import {
  Box2,
  Color,
  Group,
  MathUtils,
  Matrix4,
  Mesh,
  MeshStandardMaterial,
  PerspectiveCamera,
  RepeatWrapping,
  Scene,
  SRGBColorSpace,
  Texture,
  TextureLoader,
  Vector2,
  Vector3,
  WebGLRenderer,
} from 'three';
import { GLTFLoader } from 'three/addons/loaders/GLTFLoader.js';
import { createEnvironment } from './environment';
import { createGroundShadow } from './groundShadow';
import { createMaterialLayers } from './materials';
import type { PictureRequest, ViewName } from './pictureRequest';

const BACKGROUND_HEX = '#F6F3F0';
const FRAME_WIDTH_FRACTION = 0.78;
const SUPERSAMPLING = 1.5;
const CAMERA_DISTANCE_METRES = 0.6;
const PANTOSCOPIC_SHEAR = new Matrix4().makeShear(0, 0, 0, 0.09, 0, 0);
const VIEW_DEGREES: Record<ViewName, { azimuth: number; elevation: number; lightAzimuth: number }> =
  {
    'three-quarter': { azimuth: 28, elevation: 10, lightAzimuth: 28 },
    front: { azimuth: 0, elevation: 4, lightAzimuth: 0 },
    side: { azimuth: 82, elevation: 6, lightAzimuth: 130 },
  };

const renderer = new WebGLRenderer({ antialias: true });
const scene = new Scene();
scene.background = new Color(BACKGROUND_HEX);
scene.environment = createEnvironment();

async function loadTexture(url: string): Promise<Texture> {
  const texture = await new TextureLoader().loadAsync(url);
  texture.colorSpace = SRGBColorSpace;
  texture.wrapS = RepeatWrapping;
  texture.wrapT = RepeatWrapping;
  texture.flipY = false;
  return texture;
}

function listPoints({ geometry }: Mesh): Vector3[] {
  const positions = geometry.getAttribute('position');
  return Array.from({ length: positions.count }, (_, index) =>
    new Vector3().fromBufferAttribute(positions, index),
  );
}

/** A camera whose view is centred on `points`, which span FRAME_WIDTH_FRACTION of its width. */
function createCamera(
  points: Vector3[],
  { view, width, height }: PictureRequest,
): PerspectiveCamera {
  const { azimuth, elevation } = VIEW_DEGREES[view];
  const target = new Vector3(0, 0, -0.04);
  const camera = new PerspectiveCamera(30, 1, 0.2, 1.2);
  camera.position
    .setFromSphericalCoords(
      CAMERA_DISTANCE_METRES,
      MathUtils.degToRad(90 - elevation),
      MathUtils.degToRad(azimuth),
    )
    .add(target);
  camera.lookAt(target);
  camera.updateMatrixWorld();
  const bounds = new Box2().setFromPoints(
    points.map(point => point.clone().project(camera)).map(({ x, y }) => new Vector2(1 + x, 1 - y)),
  );
  const centre = bounds.getCenter(new Vector2());
  const viewWidth = (bounds.max.x - bounds.min.x) / FRAME_WIDTH_FRACTION;
  const viewHeight = (viewWidth * height) / width;
  camera.setViewOffset(
    2,
    2,
    centre.x - viewWidth / 2,
    centre.y - viewHeight / 2,
    viewWidth,
    viewHeight,
  );
  return camera;
}

async function renderPicture(request: PictureRequest): Promise<string> {
  const model = await new GLTFLoader().loadAsync(request.modelDataUrl);
  const texture = request.textureDataUrl ? await loadTexture(request.textureDataUrl) : null;
  const meshes = model.scene.children.filter(child => child instanceof Mesh);
  meshes.forEach(({ geometry }) => geometry.applyMatrix4(PANTOSCOPIC_SHEAR));
  const points = meshes.flatMap(listPoints);
  const layers = meshes.flatMap(({ geometry, material }) =>
    createMaterialLayers(material as MeshStandardMaterial, request.colour, texture).map(
      layer => new Mesh(geometry, layer),
    ),
  );
  const shadow = createGroundShadow(points);

  scene.clear().add(new Group().add(shadow, ...layers));
  scene.environmentRotation.y = MathUtils.degToRad(VIEW_DEGREES[request.view].lightAzimuth);
  renderer.setSize(request.width * SUPERSAMPLING, request.height * SUPERSAMPLING);
  renderer.render(scene, createCamera(points, request));
  const dataUrl = renderer.domElement.toDataURL('image/png');

  [shadow, ...meshes].forEach(({ geometry }) => geometry.dispose());
  shadow.material.alphaMap?.dispose();
  texture?.dispose();
  return dataUrl;
}

globalThis.renderProductPicture = renderPicture;
