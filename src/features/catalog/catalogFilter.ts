import { ATTRIBUTE_FIELDS, type AttributeSelection, type ColourFamily } from './frameAttributes';

/** Both bounds are inclusive. A null bound is open. */
export interface NumberRange {
  min: number | null;
  max: number | null;
}

export const MEASUREMENT_FIELDS = ['lensWidthMm', 'bridgeMm', 'templeMm'] as const;
export const RANGE_FIELDS = [...MEASUREMENT_FIELDS, 'price'] as const;
export const OPTION_FIELDS = ['supplierId', ...ATTRIBUTE_FIELDS, 'colourFamily'] as const;

export type RangeField = (typeof RANGE_FIELDS)[number];
export type OptionField = (typeof OPTION_FIELDS)[number];

/**
 * Fields combine with AND, and the values of one field with OR. An empty list accepts any value.
 * `price` is in major units of the store's currency.
 */
export interface CatalogFilter extends AttributeSelection, Record<RangeField, NumberRange> {
  supplierId: string[];
  colourFamily: ColourFamily[];
  isInStore: boolean;
}

export type SortOrder = 'name' | 'price' | 'bestFit';

/** Everything that decides which frames match. */
export interface CatalogCriteria {
  filter: CatalogFilter;
  searchText: string;
  storeCurrency: string;
}

export interface CatalogQuery extends CatalogCriteria {
  sort: { order: 'name' | 'price' } | { order: 'bestFit'; pdMm: number };
}

export const OPEN_RANGE: NumberRange = { min: null, max: null };

export const EMPTY_FILTER: CatalogFilter = {
  supplierId: [],
  type: [],
  gender: [],
  shape: [],
  material: [],
  rimType: [],
  colourFamily: [],
  lensWidthMm: OPEN_RANGE,
  bridgeMm: OPEN_RANGE,
  templeMm: OPEN_RANGE,
  price: OPEN_RANGE,
  isInStore: false,
};

export function isRangeBounded({ min, max }: NumberRange): boolean {
  return min !== null || max !== null;
}

export function isOptionSelected(
  filter: CatalogFilter,
  field: OptionField,
  value: string,
): boolean {
  const values: string[] = filter[field];
  return values.includes(value);
}

export function toggleOption(
  filter: CatalogFilter,
  field: OptionField,
  value: string,
): CatalogFilter {
  const values: string[] = filter[field];
  return {
    ...filter,
    [field]: values.includes(value) ? values.filter(other => other !== value) : [...values, value],
  };
}

/** Counts the selected options, the bounded ranges and the stock condition. */
export function countFilterConditions(filter: CatalogFilter): number {
  const optionCount = OPTION_FIELDS.reduce((count, field) => count + filter[field].length, 0);
  const rangeCount = RANGE_FIELDS.filter(field => isRangeBounded(filter[field])).length;
  return optionCount + rangeCount + Number(filter.isInStore);
}
