import type { Frame, FrameVariant, Supplier } from '../../src/api/types';

const FIXTURE_TIMESTAMP = '2026-01-01T00:00:00.000000Z';

export interface FrameOverrides extends Partial<Omit<Frame, 'variants'>> {
  variants?: Partial<FrameVariant>[];
}

export function buildSupplier(overrides: Partial<Supplier> = {}): Supplier {
  return {
    id: 'supplier-1',
    name: 'Alder & Finch',
    active: true,
    frameCount: 0,
    updatedAt: FIXTURE_TIMESTAMP,
    ...overrides,
  };
}

/** Defaults to a frame of `buildSupplier()` with one black variant, `<id>-0`, and no files. */
export function buildFrame({ variants = [{}], ...overrides }: FrameOverrides = {}): Frame {
  const { id = 'frame-1', priceMinor = 18900 } = overrides;
  return {
    id,
    supplierId: 'supplier-1',
    modelName: 'Marlow',
    code: 'AF-204',
    type: 'optical',
    gender: 'unisex',
    shape: 'round',
    material: 'acetate',
    rimType: 'full',
    lensWidthMm: 48,
    bridgeMm: 21,
    templeMm: 145,
    priceMinor,
    currency: priceMinor === null ? null : 'GBP',
    currencyExponent: priceMinor === null ? null : 2,
    imageUrls: [],
    modelUrl: null,
    updatedAt: FIXTURE_TIMESTAMP,
    ...overrides,
    variants: variants.map((variant, index) => ({
      id: `${id}-${index}`,
      frameId: id,
      colourName: 'Black',
      colourHex: '#1B1B1D',
      colourFamily: 'black',
      priceMinor,
      imageUrl: null,
      thumbnailUrl: null,
      textureUrl: null,
      ...variant,
    })),
  };
}
