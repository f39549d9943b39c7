import { Texture, Vector3 } from 'three';
import { buildTestModel, TEST_MODEL_SPAN_MM } from '../../../../dev/testing/frameModels';
import type { EncodedImage } from '../../../platform/graphics';
import type { FrameModel } from './frameModel';
import { loadFrameModel, UnreadableModelError } from './loadFrameModel';
import { measureBounds } from './measureGeometry';

const PNG_SIGNATURE = Uint8Array.of(0x89, 0x50, 0x4e, 0x47);

function loadGlb(
  glb: Uint8Array,
  spanMm = TEST_MODEL_SPAN_MM,
  decodeTexture = async (_: EncodedImage) => new Texture(),
) {
  return loadFrameModel(
    { decodeTexture },
    { name: 'model', bytes: new Uint8Array(glb).buffer },
    spanMm,
  );
}

function measureLenses({ parts }: FrameModel) {
  const { min, max } = measureBounds(
    parts.filter(({ role }) => role === 'lens').map(part => part.geometry),
  );
  return [min.x, max.x, min.y, max.y, max.z];
}

test.each([
  ['metres', {}],
  ['millimetres', { unitMm: 1 }],
  [
    'inches, away from the origin',
    { unitMm: 25.4, translation: [30, -12, 7] as [number, number, number] },
  ],
  ['quantised positions', { isQuantised: true }],
  ['unnamed parts', { hasNames: false }],
])('a model with %s has its lens boxes centred on the pupils', async (_, options) => {
  const { model } = await loadGlb(buildTestModel(options));

  expect(measureLenses(model)).toEqual([-60, 60, -24, 16, 0].map(mm => expect.closeTo(mm, 1)));
});

test("the catalog's size overrides the size that the model was built in", async () => {
  const { model } = await loadGlb(buildTestModel(), 104);

  const [left, right] = measureLenses(model);
  expect(right - left).toBeCloseTo(104);
});

test.each([
  ['no lenses', /lens/],
  ['a single lens', /lens_left/],
])('a model with %s is scaled by its front, which is 10 mm wider', async (_, omittedParts) => {
  const { model } = await loadGlb(buildTestModel({ omittedParts }), 110);

  expect(model.frontBounds.getSize(new Vector3()).x).toBeCloseTo(120);
});

test('without names, the largest material on the front is the one that takes the colour', async () => {
  const { model } = await loadGlb(buildTestModel({ hasNames: false }));

  expect(model.parts.map(part => part.role)).toEqual(['frame', 'lens', 'lens', 'detail', 'detail']);
});

test('the ear rests lie on the temples, and only the temples bend', async () => {
  const { model } = await loadGlb(buildTestModel({ hasNames: false }));

  const isBent = model.parts.map(part =>
    part.geometry.getAttribute('templeFraction').array.some(value => value > 0),
  );
  expect(model.earRests?.map(({ x, y }) => [x, y].map(Math.round))).toEqual([
    [-64, 8],
    [64, 8],
  ]);
  expect(isBent).toEqual([false, false, false, true, true]);
});

test('a front without temples has no ear rests', async () => {
  const { model } = await loadGlb(buildTestModel({ omittedParts: /temple/ }));

  expect(model.earRests).toBeNull();
});

test.each([
  ['a buffer view', {}],
  [
    'a data URI',
    { images: [{ uri: `data:image/png;base64,${Buffer.from(PNG_SIGNATURE).toString('base64')}` }] },
  ],
])('an image in %s is decoded from its own bytes, unflipped', async (_, definitionChanges) => {
  const glb = buildTestModel({ frontImage: PNG_SIGNATURE, definitionChanges });
  const decodeTexture = jest.fn(async () => new Texture());

  const { partTextures } = await loadGlb(glb, TEST_MODEL_SPAN_MM, decodeTexture);

  expect(decodeTexture.mock.calls).toEqual([[{ fileName: 'model-0.png', bytes: PNG_SIGNATURE }]]);
  expect(partTextures.map(texture => texture?.flipY)).toEqual([
    false,
    undefined,
    undefined,
    undefined,
    undefined,
  ]);
});

test('a model whose image cannot be decoded is drawn without it', async () => {
  const glb = buildTestModel({ frontImage: PNG_SIGNATURE });

  const { partTextures } = await loadGlb(glb, TEST_MODEL_SPAN_MM, () =>
    Promise.reject(new Error('Corrupt PNG')),
  );

  expect(partTextures[0]).toBeNull();
});

test.each([
  ['is empty', Buffer.alloc(0)],
  ['is an HTML page', Buffer.from('<html>Not found</html>')],
  ['is truncated', buildTestModel().subarray(0, -400)],
  ['has no meshes', buildTestModel({ definitionChanges: { scenes: [{ nodes: [] }] } })],
  [
    'needs Draco',
    buildTestModel({ definitionChanges: { extensionsRequired: ['KHR_draco_mesh_compression'] } }),
  ],
  [
    'names an external buffer',
    buildTestModel({ definitionChanges: { buffers: [{ uri: 'frame.bin', byteLength: 4 }] } }),
  ],
])('a file that %s is refused as unreadable', async (_, bytes) => {
  await expect(loadGlb(bytes)).rejects.toBeInstanceOf(UnreadableModelError);
});
