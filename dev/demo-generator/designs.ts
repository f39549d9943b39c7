import { readFileSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';
import { ColourName, FRAME_COLOURS, LENS_TINTS } from './colours';
import { CONSTRUCTIONS } from './geometry/constructions';
import { OUTLINE_TEMPLATES } from './geometry/lensOutline';

export const DEMO_SUPPLIERS = [
  { name: 'Alder & Finch', codePrefix: 'AF', currency: 'USD' },
  { name: 'Brightwater Optical', codePrefix: 'BW', currency: 'USD' },
  { name: 'Maison Clair', codePrefix: 'MC', currency: 'USD' },
  { name: 'Nordvik', codePrefix: 'NV', currency: 'USD' },
  { name: 'Solmar', codePrefix: 'SM', currency: 'USD' },
  { name: 'Tessin Works', codePrefix: 'TW', currency: 'EUR' },
];

function createKeySchema<Key extends string>(record: Record<Key, unknown>): z.ZodType<Key> {
  return z.literal(Object.keys(record) as Key[]);
}

/** Parses `Havana`, or `Havana+20` for a colour that costs 20 more than the frame's price. */
function parseVariant(text: string): { colourName: ColourName; surcharge: number } {
  const [colourName, surcharge = '0'] = text.split('+');
  return {
    colourName: createKeySchema(FRAME_COLOURS).parse(colourName),
    surcharge: Number(surcharge),
  };
}

const designSchema = z.object({
  code: z.string(),
  model: z.string(),
  gender: z.enum(['women', 'men', 'unisex', 'kids']),
  outline: createKeySchema(OUTLINE_TEMPLATES),
  construction: createKeySchema(CONSTRUCTIONS),
  material: z.enum(['acetate', 'metal', 'titanium', 'mixed', 'other']),
  size: z.string().regex(/^\d+-\d+-\d+$/),
  tint: createKeySchema(LENS_TINTS),
  price: z.string().transform(text => (text === '' ? null : Number(text))),
  hasModel: z.stringbool(),
  colours: z.string().transform(text => text.split('|').map(parseVariant)),
});

export type FrameDesign = z.infer<typeof designSchema>;

/** Reads designs.csv, whose cells contain no commas or quotes. */
export function readDesigns(): FrameDesign[] {
  const [header, ...rows] = readFileSync(path.join(__dirname, 'designs.csv'), 'utf8')
    .trim()
    .split(/\r?\n/)
    .map(line => line.split(','));
  return rows.map(cells =>
    designSchema.parse(Object.fromEntries(header.map((column, index) => [column, cells[index]]))),
  );
}
