import type { Frame, FrameVariant } from '../../api/types';

export type ColourFamily = FrameVariant['colourFamily'];

// The indexes of these values are stored in `attributeCode` and `colourMask`: only append.
export const ATTRIBUTE_VALUES = {
  type: ['optical', 'sunglasses'],
  gender: ['women', 'men', 'unisex', 'kids'],
  shape: ['round', 'square', 'rectangle', 'cat_eye', 'aviator', 'oval', 'geometric', 'other'],
  material: ['acetate', 'metal', 'titanium', 'mixed', 'other'],
  rimType: ['full', 'half', 'rimless'],
} as const satisfies { [Field in keyof Frame]?: readonly Frame[Field][] };

export const COLOUR_FAMILIES = [
  'black',
  'tortoise',
  'brown',
  'gold',
  'silver',
  'grey',
  'red',
  'pink',
  'purple',
  'blue',
  'green',
  'white',
  'clear',
  'other',
] as const satisfies readonly ColourFamily[];

export type AttributeField = keyof typeof ATTRIBUTE_VALUES;
export type AttributeSelection = { [Field in AttributeField]: Frame[Field][] };

export const ATTRIBUTE_FIELDS = Object.keys(ATTRIBUTE_VALUES) as AttributeField[];

/** An attribute code has one digit in this base for each of `ATTRIBUTE_FIELDS`. */
const CODE_BASE = 16;

function getValues(field: AttributeField): readonly string[] {
  return ATTRIBUTE_VALUES[field];
}

/** A value that only a newer server knows gets the index of `other`, or else an unused one. */
function getValueIndex(values: readonly string[], value: string): number {
  const index = values.indexOf(values.includes(value) ? value : 'other');
  return index >= 0 ? index : CODE_BASE - 1;
}

function appendDigit(code: number, field: AttributeField, value: string): number {
  return code * CODE_BASE + getValueIndex(getValues(field), value);
}

/** Packs the five attributes into one integer, so that one index serves any mix of them. */
export function encodeAttributes(frame: Pick<Frame, AttributeField>): number {
  return ATTRIBUTE_FIELDS.reduce((code, field) => appendDigit(code, field, frame[field]), 0);
}

export function decodeAttribute(code: number, field: AttributeField): string {
  const digitIndex = ATTRIBUTE_FIELDS.length - 1 - ATTRIBUTE_FIELDS.indexOf(field);
  return getValues(field)[Math.floor(code / CODE_BASE ** digitIndex) % CODE_BASE];
}

/** Lists every code that `selection` accepts. An empty field accepts all of its values. */
export function listAttributeCodes(selection: AttributeSelection): number[] {
  return ATTRIBUTE_FIELDS.reduce(
    (codes, field) => {
      const values: readonly string[] = selection[field].length
        ? selection[field]
        : getValues(field);
      return codes.flatMap(code => values.map(value => appendDigit(code, field, value)));
    },
    [0],
  );
}

/** Returns an integer with one bit set for each distinct value of `families`. */
export function encodeColours(families: readonly ColourFamily[]): number {
  const bits = families.map(family => 2 ** getValueIndex(COLOUR_FAMILIES, family));
  return [...new Set(bits)].reduce((mask, bit) => mask + bit, 0);
}
