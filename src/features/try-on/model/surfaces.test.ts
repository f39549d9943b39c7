import { BufferGeometry, Color, Texture } from 'three';
import type { FramePart } from './frameModel';
import { type FrameFinish, getSurface } from './surfaces';

const NAVY: FrameFinish = {
  material: 'acetate',
  variant: { colourName: 'Navy', colourHex: '#17294B', colourFamily: 'blue' },
  variantTexture: null,
  isModelColour: false,
};

function buildPart(overrides: Partial<FramePart> = {}): FramePart {
  return {
    role: 'frame',
    meshName: '',
    materialName: '',
    materialId: '',
    geometry: new BufferGeometry(),
    colour: new Color('#FFFFFF'),
    opacity: 1,
    transmission: 0,
    metalness: 1,
    roughness: 1,
    isDoubleSided: false,
    image: null,
    ...overrides,
  };
}

test("the frame takes the variant's colour and a detail keeps its own", () => {
  const surfaces = [buildPart(), buildPart({ role: 'detail' })].map(part =>
    getSurface(part, null, NAVY),
  );

  expect(surfaces.map(({ colour }) => colour.getHexString())).toEqual(['17294b', 'ffffff']);
});

test("a variant's texture is drawn untinted", () => {
  const variantTexture = new Texture();

  const surface = getSurface(buildPart(), null, { ...NAVY, variantTexture });

  expect(surface.texture).toBe(variantTexture);
  expect(surface.colour.getHexString()).toBe('ffffff');
});

test("the model's own texture is kept only for the colour that it was made in", () => {
  const texture = new Texture();

  const surfaces = [true, false].map(isModelColour =>
    getSurface(buildPart(), texture, { ...NAVY, isModelColour }),
  );

  expect(surfaces.map(surface => surface.texture)).toEqual([texture, null]);
});

test("an acetate frame is not metallic, though that is glTF's default", () => {
  expect(getSurface(buildPart(), null, NAVY).metalness).toBe(0);
});

test('a clear variant is translucent', () => {
  const finish: FrameFinish = { ...NAVY, variant: { ...NAVY.variant, colourFamily: 'clear' } };

  expect(getSurface(buildPart(), null, finish).opacity).toBeLessThan(0.5);
});

test.each([
  ['clear transmissive', '#FFFFFF', 1, 0.08],
  ['dark transmissive', '#101010', 1, 0.88],
  ['white opaque', '#FFFFFF', 0, 0.08],
  ['dark opaque', '#101010', 0, 0.88],
])('a %s lens is drawn with opacity in place of transmission', (_, hex, transmission, expected) => {
  const part = buildPart({ role: 'lens', colour: new Color(hex), transmission });

  expect(getSurface(part, null, NAVY).opacity).toBeCloseTo(expected);
});
