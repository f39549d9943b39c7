// Extracts the MediaPipe face models (Apache-2.0) from their npm package into assets/face-models.
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';

const OUTPUT_DIRECTORY = new URL('../assets/face-models/', import.meta.url);
const MODEL_FILE_NAMES = ['face_detection_short_range.tflite', 'face_landmark.tflite'];
const GEOMETRY_FILE_NAME = 'geometry_pipeline_metadata_landmarks.binarypb';

const WIRE_TYPES = { varint: 0, lengthDelimited: 2, float: 5 };
const FIELD_NUMBERS = { canonicalMesh: 1, vertexBuffer: 3, indexBuffer: 4 };
/** x, y and z in centimetres, then u and v. */
const VERTEX_STRIDE = 5;

function readPackageFile(fileName) {
  return readFileSync(createRequire(import.meta.url).resolve(`@mediapipe/face_mesh/${fileName}`));
}

const archive = readPackageFile('face_mesh_solution_packed_assets.data');
const loaderSource = readPackageFile('face_mesh_solution_packed_assets_loader.js').toString();
const archiveEntries = JSON.parse(/loadPackage\((\{.*\})\);/.exec(loaderSource)[1]).files;

function readArchiveEntry(fileName) {
  const { start, end } = archiveEntries.find(entry => entry.filename.endsWith(`/${fileName}`));
  return archive.subarray(start, end);
}

/** Returns every value of field `fieldNumber` in the Protocol Buffers `message`. */
function readFieldValues(message, fieldNumber) {
  let offset = 0;
  function readVarint() {
    const byte = message[offset++];
    return byte < 128 ? byte : byte - 128 + 128 * readVarint();
  }
  function readBytes(byteCount) {
    offset += byteCount;
    return message.subarray(offset - byteCount, offset);
  }
  const readers = {
    [WIRE_TYPES.varint]: readVarint,
    [WIRE_TYPES.lengthDelimited]: () => readBytes(readVarint()),
    [WIRE_TYPES.float]: () => readBytes(4).readFloatLE(),
  };

  const values = [];
  while (offset < message.length) {
    const tag = readVarint();
    const value = readers[tag % 8]();
    if (Math.floor(tag / 8) === fieldNumber) {
      values.push(value);
    }
  }
  return values;
}

function decodeCanonicalFace(geometry) {
  const [mesh] = readFieldValues(geometry, FIELD_NUMBERS.canonicalMesh);
  const vertexBuffer = readFieldValues(mesh, FIELD_NUMBERS.vertexBuffer);
  const verticesMm = [];
  for (let offset = 0; offset < vertexBuffer.length; offset += VERTEX_STRIDE) {
    const vertexCm = vertexBuffer.slice(offset, offset + 3);
    verticesMm.push(vertexCm.map(coordinate => Number((10 * coordinate).toFixed(3))));
  }
  return { verticesMm, triangleIndices: readFieldValues(mesh, FIELD_NUMBERS.indexBuffer) };
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const fileName of MODEL_FILE_NAMES) {
  writeFileSync(new URL(fileName, OUTPUT_DIRECTORY), readArchiveEntry(fileName));
}
writeFileSync(
  new URL('canonical_face.json', OUTPUT_DIRECTORY),
  JSON.stringify(decodeCanonicalFace(readArchiveEntry(GEOMETRY_FILE_NAME))),
);
