import { BoxGeometry, type BufferGeometry } from 'three';

type Triple = [number, number, number];

interface TestModelOptions {
  /** The model's unit, in millimetres. */
  unitMm?: number;
  /** The position of the model in its own unit. */
  translation?: Triple;
  /** Without names, the lenses can be told only by their transparency. */
  hasNames?: boolean;
  /** The parts that are left out. */
  omittedParts?: RegExp;
  /** Stores positions as normalised 16-bit integers. */
  isQuantised?: boolean;
  /** A PNG for the front's material. */
  frontImage?: Uint8Array;
  lensOpacity?: number;
  /** The model has 60 × `segmentCount`² triangles. */
  segmentCount?: number;
  /** Replaces top-level properties of the glTF definition. */
  definitionChanges?: object;
}

interface TestPart {
  name: string;
  material: string;
  colour: number[];
  box: BufferGeometry;
}

/** The size that the test model is built in: 50–20, with lenses 40 high. */
export const TEST_MODEL_SPAN_MM = 120;

const QUANTISATION_RANGE_MM = 150;
const INT16_MAX = 32767;
const COMPONENT_TYPES = { short: 5122, unsignedShort: 5123, float: 5126 };

/** The lenses are green, the temple at +X is blue and the other is red, so pixels name their part. */
function createParts(lensOpacity: number, segmentCount: number): TestPart[] {
  const createBox = (size: Triple, centre: Triple): BufferGeometry =>
    new BoxGeometry(...size, segmentCount, segmentCount, segmentCount).translate(...centre);
  const lens = { material: 'lens', colour: [0, 1, 0, lensOpacity] };
  return [
    {
      name: 'front',
      material: 'frame',
      colour: [0, 0, 0, 1],
      box: createBox([130, 4, 4], [0, 22, -4]),
    },
    { name: 'lens_left', ...lens, box: createBox([50, 40, 1], [35, 0, -4]) },
    { name: 'lens_right', ...lens, box: createBox([50, 40, 1], [-35, 0, -4]) },
    {
      name: 'temple_left',
      material: 'blue',
      colour: [0, 0, 1, 1],
      box: createBox([2, 3, 135], [64, 12, -73.5]),
    },
    {
      name: 'temple_right',
      material: 'red',
      colour: [1, 0, 0, 1],
      box: createBox([2, 3, 135], [-64, 12, -73.5]),
    },
  ];
}

function padToWord(bytes: Uint8Array, fill = 0): Buffer {
  return Buffer.concat([bytes, Buffer.alloc(-bytes.length & 3, fill)]);
}

function encodeWords(...words: number[]): Uint8Array {
  return new Uint8Array(Uint32Array.from(words).buffer);
}

function encodeGlb(definition: object, binary: Buffer): Buffer {
  const json = padToWord(Buffer.from(JSON.stringify(definition)), 0x20);
  const chunks = Buffer.concat([
    ...[encodeWords(json.length), Buffer.from('JSON'), json],
    ...[encodeWords(binary.length), Buffer.from('BIN\0'), binary],
  ]);
  return Buffer.concat([Buffer.from('glTF'), encodeWords(2, 12 + chunks.length), chunks]);
}

/** Returns a GLB of a frame made of boxes. It has no normals and no UVs. */
export function buildTestModel({
  unitMm = 1000,
  translation = [0, 0, 0],
  hasNames = true,
  omittedParts,
  isQuantised = false,
  frontImage,
  lensOpacity = 0.85,
  segmentCount = 1,
  definitionChanges,
}: TestModelOptions = {}): Buffer {
  const parts = createParts(lensOpacity, segmentCount).filter(
    ({ name }) => !omittedParts?.test(name),
  );
  const bufferViews: object[] = [];
  const accessors: object[] = [];
  let binary = Buffer.alloc(0);

  function addBufferView({ buffer, byteOffset, byteLength }: ArrayBufferView): number {
    const viewCount = bufferViews.push({ buffer: 0, byteOffset: binary.length, byteLength });
    binary = Buffer.concat([binary, padToWord(new Uint8Array(buffer, byteOffset, byteLength))]);
    return viewCount - 1;
  }

  function addAccessor(array: ArrayBufferView, properties: object): number {
    return accessors.push({ bufferView: addBufferView(array), ...properties }) - 1;
  }

  function addPositions(box: BufferGeometry): number {
    const { array, count } = box.getAttribute('position');
    const encode = (mm: number): number =>
      isQuantised ? Math.round((INT16_MAX * mm) / QUANTISATION_RANGE_MM) : mm;
    box.computeBoundingBox();
    return addAccessor(isQuantised ? Int16Array.from(array, encode) : array, {
      type: 'VEC3',
      count,
      componentType: isQuantised ? COMPONENT_TYPES.short : COMPONENT_TYPES.float,
      normalized: isQuantised,
      min: box.boundingBox?.min.toArray().map(encode),
      max: box.boundingBox?.max.toArray().map(encode),
    });
  }

  const meshes = parts.map(({ name, box }, material) => {
    const indexArray = Uint16Array.from(box.index?.array ?? []);
    const indices = addAccessor(indexArray, {
      type: 'SCALAR',
      count: indexArray.length,
      componentType: COMPONENT_TYPES.unsignedShort,
    });
    const primitive = { attributes: { POSITION: addPositions(box) }, indices, material };
    return { name: hasNames ? name : undefined, primitives: [primitive] };
  });
  const materials = parts.map(({ name, material, colour }) => ({
    name: hasNames ? material : undefined,
    alphaMode: colour[3] < 1 ? 'BLEND' : 'OPAQUE',
    pbrMetallicRoughness: {
      metallicFactor: 0,
      ...(frontImage && name === 'front'
        ? { baseColorTexture: { index: 0 } }
        : { baseColorFactor: colour }),
    },
  }));
  const textureDefinitions = frontImage && {
    textures: [{ source: 0 }],
    images: [{ mimeType: 'image/png', bufferView: addBufferView(frontImage) }],
  };
  const scale = (isQuantised ? QUANTISATION_RANGE_MM : 1) / unitMm;
  const root = { translation, scale: [scale, scale, scale], children: [...parts.keys()] };

  const definition = {
    asset: { version: '2.0' },
    scene: 0,
    scenes: [{ nodes: [parts.length] }],
    nodes: [...parts.map((_, mesh) => ({ mesh })), root],
    buffers: [{ byteLength: binary.length }],
    meshes,
    materials,
    accessors,
    bufferViews,
    ...textureDefinitions,
    ...definitionChanges,
  };
  return encodeGlb(definition, binary);
}
