import type { Frame, FrameVariant, Supplier } from '../../src/api/types';
import { normalizeSearchText, splitSearchTerms } from '../../src/database/searchText';
import type { CatalogQuery, NumberRange } from '../../src/features/catalog/catalogFilter';

interface Entry {
  frame: Frame;
  sortName: string;
  searchText: string;
}

/** A catalog held as arrays, with its search text prepared once. */
export interface MemoryCatalog {
  entries: Entry[];
  visibleSupplierIds: Set<string>;
  stockFrameIds: Set<string>;
}

export interface MemoryMatch extends Entry {
  /** The lowest price among the matching variants. Infinity if none has a price. */
  price: number;
}

export function createMemoryCatalog(
  suppliers: Supplier[],
  frames: Frame[],
  disabledSupplierIds: string[],
  stockFrameIds: string[],
): MemoryCatalog {
  const supplierNames = new Map(suppliers.map(({ id, name }) => [id, name]));
  const visibleSuppliers = suppliers.filter(
    ({ id, active }) => active && !disabledSupplierIds.includes(id),
  );
  return {
    entries: frames.map(frame => ({
      frame,
      sortName: normalizeSearchText(frame.modelName),
      searchText: normalizeSearchText(
        `${frame.modelName} ${frame.code} ${frame.code.replace(/-/g, '')} ${supplierNames.get(frame.supplierId) ?? ''}`,
      ),
    })),
    visibleSupplierIds: new Set(visibleSuppliers.map(({ id }) => id)),
    stockFrameIds: new Set(stockFrameIds),
  };
}

function acceptsValue(values: string[], value: string): boolean {
  return values.length === 0 || values.includes(value);
}

function isInRange(value: number, { min, max }: NumberRange): boolean {
  return (min === null || value >= min) && (max === null || value <= max);
}

function getPrice({ priceMinor }: FrameVariant, frame: Frame): number {
  return priceMinor === null ? Infinity : priceMinor / 10 ** (frame.currencyExponent ?? 0);
}

function compareValues<Value extends string | number>(a: Value, b: Value): number {
  return a === b ? 0 : a < b ? -1 : 1;
}

function getComparator({
  sort,
  storeCurrency,
}: CatalogQuery): (a: MemoryMatch, b: MemoryMatch) => number {
  const compareNames = (a: Entry, b: Entry): number => compareValues(a.sortName, b.sortName);
  if (sort.order === 'bestFit') {
    const getDistance = ({ frame }: Entry): number =>
      Math.abs(frame.lensWidthMm + frame.bridgeMm - sort.pdMm);
    return (a, b) => getDistance(a) - getDistance(b) || compareNames(a, b);
  }
  if (sort.order === 'price') {
    // The store's currency sorts first, and frames without a currency last.
    const getGroup = ({ frame }: Entry): string =>
      frame.currency === storeCurrency ? '' : (frame.currency ?? '~');
    return (a, b) =>
      compareValues(getGroup(a), getGroup(b)) ||
      compareValues(a.price, b.price) ||
      compareNames(a, b);
  }
  return compareNames;
}

/**
 * The catalog's rules as `Array.filter` and `sort`: the oracle of the property tests and the
 * baseline of the benchmark. The order of frames with equal model names is unspecified.
 */
export function searchInMemory(catalog: MemoryCatalog, query: CatalogQuery): MemoryMatch[] {
  const { filter, storeCurrency } = query;
  const terms = splitSearchTerms(query.searchText);
  const hasPriceRange = filter.price.min !== null || filter.price.max !== null;
  const hasVariantCondition = hasPriceRange || filter.colourFamily.length > 0;
  const acceptsVariant = (variant: FrameVariant, frame: Frame): boolean =>
    acceptsValue(filter.colourFamily, variant.colourFamily) &&
    (!hasPriceRange ||
      (variant.priceMinor !== null && isInRange(getPrice(variant, frame), filter.price)));
  const getLowestPrice = (frame: Frame): number =>
    Math.min(
      ...frame.variants
        .filter(variant => acceptsVariant(variant, frame))
        .map(variant => getPrice(variant, frame)),
    );

  return catalog.entries
    .filter(
      ({ frame, searchText }) =>
        catalog.visibleSupplierIds.has(frame.supplierId) &&
        acceptsValue(filter.supplierId, frame.supplierId) &&
        acceptsValue(filter.type, frame.type) &&
        acceptsValue(filter.gender, frame.gender) &&
        acceptsValue(filter.shape, frame.shape) &&
        acceptsValue(filter.material, frame.material) &&
        acceptsValue(filter.rimType, frame.rimType) &&
        (!filter.isInStore || catalog.stockFrameIds.has(frame.id)) &&
        isInRange(frame.lensWidthMm, filter.lensWidthMm) &&
        isInRange(frame.bridgeMm, filter.bridgeMm) &&
        isInRange(frame.templeMm, filter.templeMm) &&
        (!hasPriceRange || frame.currency === storeCurrency) &&
        (!hasVariantCondition || frame.variants.some(variant => acceptsVariant(variant, frame))) &&
        (terms.length === 0 || terms.every(term => searchText.includes(term))),
    )
    .map(({ frame, sortName, searchText }) => ({
      frame,
      sortName,
      searchText,
      price: query.sort.order === 'price' ? getLowestPrice(frame) : Infinity,
    }))
    .sort(getComparator(query));
}
