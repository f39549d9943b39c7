import {
  BufferAttribute,
  BufferGeometry,
  type Color,
  DoubleSide,
  type InterleavedBufferAttribute,
  type Matrix3,
  type Mesh,
  type MeshPhysicalMaterial,
  Texture,
} from 'three';
import {
  GLTFLoader,
  type GLTFLoaderPlugin,
  type GLTFParser,
} from 'three/addons/loaders/GLTFLoader.js';

export interface EmbeddedImage {
  imageIndex: number;
  extension: string;
  bytes: Uint8Array<ArrayBuffer>;
}

/** One primitive, with plain float attributes in the space of the model's root. */
export interface SourcePart {
  meshName: string;
  materialName: string;
  /** Equal for the parts that share a material. */
  materialId: string;
  geometry: BufferGeometry;
  colour: Color;
  opacity: number;
  transmission: number;
  metalness: number;
  roughness: number;
  isDoubleSided: boolean;
  image: EmbeddedImage | null;
}

interface GltfDefinition {
  extensionsRequired?: string[];
  buffers?: { uri?: string }[];
  textures?: { source?: number; extensions?: unknown }[];
  images?: { bufferView?: number; uri?: string; mimeType?: string }[];
}

/** Draco, Meshopt and KTX2 need WebAssembly, and expo-gl decodes only JPEG and PNG. */
const SUPPORTED_EXTENSION_PATTERN = /^KHR_(materials_|mesh_quantization|texture_transform|lights_)/;
const DATA_URI_PATTERN = /^data:([^;,]*);base64,(.*)$/;
const IMAGE_EXTENSIONS: Record<string, string> = { 'image/jpeg': 'jpg', 'image/png': 'png' };

async function readImage(parser: GLTFParser, textureIndex: number): Promise<EmbeddedImage | null> {
  const { textures = [], images = [] } = parser.json as GltfDefinition;
  const imageIndex = textures[textureIndex].source ?? -1;
  const { bufferView, uri = '', mimeType: declaredType = '' } = images[imageIndex] ?? {};
  const [, mimeType = declaredType, base64] = DATA_URI_PATTERN.exec(uri) ?? [];
  const extension = IMAGE_EXTENSIONS[mimeType];
  if (extension && base64) {
    const bytes = Uint8Array.from(atob(base64), character => character.charCodeAt(0));
    return { imageIndex, extension, bytes };
  }
  if (extension && bufferView !== undefined) {
    const buffer = (await parser.getDependency('bufferView', bufferView)) as ArrayBuffer;
    return { imageIndex, extension, bytes: new Uint8Array(buffer) };
  }
  return null;
}

/**
 * Keeps the loader inside the file. Its own image loading needs `Blob` URLs, which React Native
 * lacks, and would decode maps that are not drawn, so textures only record their bytes in `images`.
 */
function createOfflinePlugin(
  parser: GLTFParser,
  images: Map<string, EmbeddedImage | null>,
): GLTFLoaderPlugin {
  const { extensionsRequired = [], buffers = [], textures = [] } = parser.json as GltfDefinition;
  const unsupported = extensionsRequired.find(name => !SUPPORTED_EXTENSION_PATTERN.test(name));
  if (unsupported) {
    throw new Error(`The model requires the unsupported extension ${unsupported}`);
  }
  if (buffers.some(({ uri }) => uri !== undefined && !DATA_URI_PATTERN.test(uri))) {
    throw new Error('The model has a buffer outside the GLB');
  }
  // The loader's WebP, AVIF and KTX2 plugins would otherwise take these textures first.
  textures.forEach(texture => delete texture.extensions);

  return {
    name: 'PANTO_offline_textures',
    async loadTexture(textureIndex) {
      // The loader may clone the texture, and a clone keeps its name.
      const texture = Object.assign(new Texture(), { name: String(textureIndex) });
      images.set(texture.name, await readImage(parser, textureIndex));
      return texture;
    },
  };
}

/** Undoes quantisation and interleaving. */
function copyAsFloats(source: BufferAttribute | InterleavedBufferAttribute): BufferAttribute {
  const { array, count, itemSize } = source;
  if (source instanceof BufferAttribute && array instanceof Float32Array) {
    return new BufferAttribute(array.slice(), itemSize);
  }
  const values = Float32Array.from({ length: count * itemSize }, (_, index) =>
    source.getComponent(Math.floor(index / itemSize), index % itemSize),
  );
  return new BufferAttribute(values, itemSize);
}

function copyGeometry({ geometry: source, matrixWorld }: Mesh, uvMatrix?: Matrix3): BufferGeometry {
  const geometry = new BufferGeometry();
  for (const name of ['position', 'normal', 'uv'].filter(key => source.hasAttribute(key))) {
    geometry.setAttribute(name, copyAsFloats(source.getAttribute(name)));
  }
  const vertexCount = geometry.getAttribute('position').count;
  const indices = source.index
    ? new Uint32Array(source.index.array)
    : Uint32Array.from({ length: vertexCount }, (_, index) => index);
  if (indices.some(index => index >= vertexCount)) {
    throw new Error(`A triangle index exceeds the vertex count ${vertexCount}`);
  }
  // A mirroring transform reverses the winding of every triangle.
  const isMirrored = matrixWorld.determinant() < 0;
  geometry.setIndex(new BufferAttribute(isMirrored ? indices.reverse() : indices, 1));
  geometry.applyMatrix4(matrixWorld);
  if (!geometry.hasAttribute('normal')) {
    geometry.computeVertexNormals();
  }
  if (uvMatrix && geometry.hasAttribute('uv')) {
    (geometry.getAttribute('uv') as BufferAttribute).applyMatrix3(uvMatrix);
  }
  return geometry;
}

function readPart(mesh: Mesh, images: Map<string, EmbeddedImage | null>): SourcePart {
  const material = mesh.material as MeshPhysicalMaterial;
  // An unlit material has only the properties of `MeshBasicMaterial`.
  const { map, metalness = 0, roughness = 0.5, transmission = 0 } = material;
  map?.updateMatrix();
  return {
    meshName: mesh.name,
    materialName: material.name,
    materialId: material.name || material.uuid,
    geometry: copyGeometry(mesh, map?.matrix),
    colour: material.color,
    opacity: material.transparent ? material.opacity : 1,
    transmission,
    metalness,
    roughness,
    isDoubleSided: material.side === DoubleSide,
    image: (map && images.get(map.name)) ?? null,
  };
}

/** Rejects when `bytes` is not a self-contained GLB that the tablet can decode. */
export async function readGlb(bytes: ArrayBuffer): Promise<SourcePart[]> {
  const images = new Map<string, EmbeddedImage | null>();
  const loader = new GLTFLoader().register(parser => createOfflinePlugin(parser, images));
  const { scene } = await loader.parseAsync(bytes, '');
  scene.updateMatrixWorld(true);
  return (scene.getObjectsByProperty('isMesh', true) as Mesh[])
    .filter(mesh => mesh.geometry.hasAttribute('position'))
    .map(mesh => readPart(mesh, images));
}
