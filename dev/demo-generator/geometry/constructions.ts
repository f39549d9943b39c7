import { AcetateProfile, createAcetateFrame, createBrows } from './acetateParts';
import { createLensEdges } from './lenses';
import { LensOutline } from './lensOutline';
import { ModelPart } from './mesh';
import {
  createBridge,
  createDrillMounts,
  createFullRims,
  createHalfRims,
  createMetalSides,
  createTopBar,
} from './metalParts';

interface Construction {
  /** Value of the catalog's `rim` column. */
  rim: 'full' | 'half' | 'rimless';
  /** Creates every part except the lenses. */
  createParts: (lens: LensOutline, templeMm: number) => ModelPart[];
}

const SLIM: AcetateProfile = {
  lowerRimWidth: 2.3,
  browWidth: 3,
  thickness: 3.6,
  endPieceHeight: 5.4,
};
const REGULAR: AcetateProfile = {
  lowerRimWidth: 3,
  browWidth: 4.3,
  thickness: 4.2,
  endPieceHeight: 7.2,
};
const BOLD: AcetateProfile = {
  lowerRimWidth: 4.2,
  browWidth: 6,
  thickness: 5.4,
  endPieceHeight: 10,
};
const BROW: AcetateProfile = {
  lowerRimWidth: 1.6,
  browWidth: 5.2,
  thickness: 4.2,
  endPieceHeight: 7.4,
};

function defineAcetate(profile: AcetateProfile, bridge: 'keyhole' | 'saddle'): Construction {
  return {
    rim: 'full',
    createParts: (lens, templeMm) =>
      createAcetateFrame(lens, profile, bridge === 'keyhole', templeMm),
  };
}

function defineMetal(
  rim: Construction['rim'],
  sideHeightMm: number,
  createFront: (lens: LensOutline) => ModelPart[],
): Construction {
  return {
    rim,
    createParts: (lens, templeMm) => [
      ...createFront(lens),
      ...createBridge(lens, 'frame', 1.7),
      ...createMetalSides(lens, 'frame', sideHeightMm, templeMm),
      ...(rim === 'full' ? [] : createLensEdges(lens)),
    ],
  };
}

export const CONSTRUCTIONS = {
  slim_keyhole: defineAcetate(SLIM, 'keyhole'),
  slim_saddle: defineAcetate(SLIM, 'saddle'),
  keyhole: defineAcetate(REGULAR, 'keyhole'),
  saddle: defineAcetate(REGULAR, 'saddle'),
  bold_keyhole: defineAcetate(BOLD, 'keyhole'),
  bold_saddle: defineAcetate(BOLD, 'saddle'),
  wire: defineMetal('full', 2.2, lens => [createFullRims('front', lens, 'frame', [2.1, 1.4])]),
  heavy_wire: defineMetal('full', 3.8, lens => [
    createFullRims('front', lens, 'frame', [2.5, 2.1]),
  ]),
  double_bridge: defineMetal('full', 2.6, lens => [
    createFullRims('front', lens, 'frame', [2.1, 1.5]),
    createTopBar(lens, 'frame'),
  ]),
  half_rim: defineMetal('half', 3.4, lens => [createHalfRims(lens)]),
  rimless: defineMetal('rimless', 1.9, lens => [createDrillMounts(lens)]),
  browline: {
    rim: 'full',
    createParts: (lens, templeMm) => [
      ...createBrows(lens, BROW, templeMm),
      createFullRims('rims', lens, 'hardware', [2, 1.4]),
      ...createBridge(lens, 'hardware', 2.6),
    ],
  },
  windsor: {
    rim: 'full',
    createParts: (lens, templeMm) => [
      createFullRims('front', lens, 'frame', [3.2, 2.7]),
      ...createBridge(lens, 'hardware', 1.9),
      ...createMetalSides(lens, 'hardware', 2.4, templeMm),
    ],
  },
} satisfies Record<string, Construction>;
