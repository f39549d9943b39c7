import { i18n } from '../../../locales/i18n';
import {
  type CatalogFilter,
  isRangeBounded,
  type NumberRange,
  OPEN_RANGE,
  RANGE_FIELDS,
  type RangeField,
  toggleOption,
} from '../catalogFilter';
import { ATTRIBUTE_FIELDS } from '../frameAttributes';

export interface FilterCondition {
  label: string;
  /** The filter that results from removing this condition. */
  remainingFilter: CatalogFilter;
}

type FormatPriceBound = (amount: number) => string;

function describeRange(
  rangeField: RangeField,
  { min, max }: NumberRange,
  formatPriceBound: FormatPriceBound,
): string {
  const field = i18n.t(`catalog.fields.${rangeField}`);
  const isPrice = rangeField === 'price';
  const formatBound = (value: number): string =>
    isPrice ? formatPriceBound(value) : i18n.t('catalog.range.millimetres', { value });
  if (max === null) {
    return i18n.t('catalog.range.atLeast', { field, min: formatBound(min ?? 0) });
  }
  if (min === null || min === max) {
    const key = min === null ? 'catalog.range.atMost' : 'catalog.range.exactly';
    return i18n.t(key, { field, max: formatBound(max) });
  }
  return i18n.t('catalog.range.between', {
    field,
    min: isPrice ? formatPriceBound(min) : min.toLocaleString(),
    max: formatBound(max),
  });
}

/** Lists each condition of `filter` except its suppliers, which have their own row of chips. */
export function listFilterConditions(
  filter: CatalogFilter,
  formatPriceBound: FormatPriceBound,
): FilterCondition[] {
  const options = [...ATTRIBUTE_FIELDS, 'colourFamily' as const].flatMap(field =>
    filter[field].map(value => ({
      label:
        value === 'other'
          ? i18n.t('catalog.filter.otherValue', {
              field: i18n.t(`catalog.fields.${field}`),
              value: i18n.t('catalog.values.other'),
            })
          : i18n.t(`catalog.values.${value}`),
      remainingFilter: toggleOption(filter, field, value),
    })),
  );
  const ranges = RANGE_FIELDS.filter(field => isRangeBounded(filter[field])).map(field => ({
    label: describeRange(field, filter[field], formatPriceBound),
    remainingFilter: { ...filter, [field]: OPEN_RANGE },
  }));
  const stock = filter.isInStore
    ? [{ label: i18n.t('catalog.inStore'), remainingFilter: { ...filter, isInStore: false } }]
    : [];
  return [...options, ...ranges, ...stock];
}
