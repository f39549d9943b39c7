import type { NumberRange, RangeField } from '../catalogFilter';

export interface RangeTexts {
  min: string;
  max: string;
}

export type RangeErrorCode = 'notNumber' | 'outsideLimits' | 'reversed';

export type ParsedRange =
  { range: NumberRange; error?: never } | { range?: never; error: RangeErrorCode };

/** Limits on typed bounds. Catalog data can lie outside them. */
export const RANGE_LIMITS: Record<RangeField, { min: number; max: number }> = {
  lensWidthMm: { min: 30, max: 70 },
  bridgeMm: { min: 10, max: 26 },
  templeMm: { min: 120, max: 160 },
  price: { min: 0, max: Infinity },
};

const UNITS_AND_SPACES = /mm$|^[$€£¥₹]|[$€£¥₹]$|[\s'’]/gi;
const PLAIN_NUMBER = /^(\d+[.,]?\d*|[.,]\d+)$/;
/** Groups of three digits, then decimals after the other separator. */
const GROUPED_NUMBER = /^([1-9]\d{0,2}([.,])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;
const GROUP_SIZE = 3;

/**
 * Reads a non-negative number with a decimal point or comma, or returns NaN. "1,200" is 1200,
 * unless the unit has three decimals (`decimalCount`), as the Kuwaiti dinar does.
 */
export function parseNumber(text: string, decimalCount: number): number {
  const digits = text.normalize('NFKC').trim().replace(UNITS_AND_SPACES, '');
  const isPlain = PLAIN_NUMBER.test(digits);
  const groups = GROUPED_NUMBER.exec(digits);
  if (groups && !(isPlain && decimalCount === GROUP_SIZE)) {
    return Number(`${groups[1].replace(/[.,]/g, '')}.${groups[3] ?? ''}`);
  }
  return isPlain ? Number(digits.replace(',', '.')) : NaN;
}

/** `currencyExponent` is the number of decimals of the store's currency. */
export function parseRange(
  field: RangeField,
  texts: RangeTexts,
  currencyExponent: number,
): ParsedRange {
  const decimalCount = field === 'price' ? currencyExponent : GROUP_SIZE;
  const [min, max] = [texts.min, texts.max].map(text =>
    text.trim() === '' ? null : parseNumber(text, decimalCount),
  );
  const bounds = [min, max].filter(bound => bound !== null);
  const limits = RANGE_LIMITS[field];
  if (bounds.some(Number.isNaN)) {
    return { error: 'notNumber' };
  }
  if (bounds.some(bound => bound < limits.min || bound > limits.max)) {
    return { error: 'outsideLimits' };
  }
  return min !== null && max !== null && min > max
    ? { error: 'reversed' }
    : { range: { min, max } };
}

export function formatRangeTexts({ min, max }: NumberRange): RangeTexts {
  return { min: String(min ?? ''), max: String(max ?? '') };
}
