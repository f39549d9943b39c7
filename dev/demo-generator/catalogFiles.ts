import { ColourName, FRAME_COLOURS, FrameColour } from './colours';
import { FrameDesign } from './designs';
import { CONSTRUCTIONS } from './geometry/constructions';
import { OUTLINE_TEMPLATES } from './geometry/lensOutline';
import { ViewName } from './studio/pictureRequest';

export const GALLERY_VIEWS: ViewName[] = ['front', 'side'];

export function createSlug(text: string): string {
  return text.toLowerCase().replace(/[^a-z0-9]+/g, '-');
}

export function getModelPath(design: FrameDesign): string {
  return `models/${createSlug(design.code)}.glb`;
}

export function getPicturePath(
  design: FrameDesign,
  colourName: ColourName,
  view: ViewName,
): string {
  const suffix = view === 'three-quarter' ? '' : `-${view}`;
  return `images/${createSlug(`${design.code} ${colourName}`)}${suffix}.jpg`;
}

export function getTexturePath(colourName: ColourName): string | null {
  const colour: FrameColour = FRAME_COLOURS[colourName];
  return colour.pattern ? `textures/${createSlug(colourName)}.jpg` : null;
}

function createRows(design: FrameDesign, currency: string): Record<string, string>[] {
  return design.colours.map(({ colourName, surcharge }) => ({
    code: design.code,
    model: design.model,
    type: design.tint === 'clear' ? 'optical' : 'sunglasses',
    gender: design.gender,
    shape: OUTLINE_TEMPLATES[design.outline].shape,
    material: design.material,
    rim: CONSTRUCTIONS[design.construction].rim,
    size: design.size,
    colour: colourName,
    colour_hex: FRAME_COLOURS[colourName].hex,
    price: design.price === null ? '' : (design.price + surcharge).toFixed(2),
    currency: design.price === null ? '' : currency,
    image: getPicturePath(design, colourName, 'three-quarter'),
    gallery: GALLERY_VIEWS.map(view =>
      getPicturePath(design, design.colours[0].colourName, view),
    ).join('|'),
    texture: getTexturePath(colourName) ?? '',
    model_file: design.hasModel ? getModelPath(design) : '',
  }));
}

/** Returns one supplier's import file, with a row per colour. */
export function formatSupplierCsv(designs: FrameDesign[], currency: string): string {
  const rows = designs.flatMap(design => createRows(design, currency));
  return [Object.keys(rows[0]), ...rows.map(row => Object.values(row))]
    .map(cells => `${cells.join(',')}\n`)
    .join('');
}
