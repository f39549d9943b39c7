import { useState } from 'react';
import {
  type CatalogFilter,
  EMPTY_FILTER,
  OPEN_RANGE,
  type OptionField,
  RANGE_FIELDS,
  type RangeField,
  toggleOption,
} from '../catalogFilter';
import { formatRangeTexts, parseRange, type RangeErrorCode, type RangeTexts } from './rangeInput';
import { useStoreExponent } from './useStoreExponent';

export interface FilterDraft {
  /** An invalid range is open here. */
  filter: CatalogFilter;
  rangeTexts: Record<RangeField, RangeTexts>;
  rangeErrors: Partial<Record<RangeField, RangeErrorCode>>;
  toggleOption(field: OptionField, value: string): void;
  toggleInStore(): void;
  setRangeTexts(field: RangeField, texts: RangeTexts): void;
  clearFilter(): void;
}

function getRangeTexts(filter: CatalogFilter): FilterDraft['rangeTexts'] {
  return {
    lensWidthMm: formatRangeTexts(filter.lensWidthMm),
    bridgeMm: formatRangeTexts(filter.bridgeMm),
    templeMm: formatRangeTexts(filter.templeMm),
    price: formatRangeTexts(filter.price),
  };
}

/** Edits a copy of `appliedFilter`. Ranges are kept as typed. */
export function useFilterDraft(appliedFilter: CatalogFilter): FilterDraft {
  const currencyExponent = useStoreExponent();
  const [options, setOptions] = useState(appliedFilter);
  const [rangeTexts, setAllRangeTexts] = useState(() => getRangeTexts(appliedFilter));

  const filter = { ...options };
  const rangeErrors: FilterDraft['rangeErrors'] = {};
  for (const field of RANGE_FIELDS) {
    const { range, error } = parseRange(field, rangeTexts[field], currencyExponent);
    filter[field] = range ?? OPEN_RANGE;
    rangeErrors[field] = error;
  }

  return {
    filter,
    rangeTexts,
    rangeErrors,
    toggleOption: (field, value) => setOptions(current => toggleOption(current, field, value)),
    toggleInStore: () => setOptions(current => ({ ...current, isInStore: !current.isInStore })),
    setRangeTexts: (field, texts) => setAllRangeTexts(current => ({ ...current, [field]: texts })),
    clearFilter() {
      setOptions(EMPTY_FILTER);
      setAllRangeTexts(getRangeTexts(EMPTY_FILTER));
    },
  };
}
