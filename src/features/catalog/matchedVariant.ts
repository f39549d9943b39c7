import type { Frame, FrameVariant } from '../../api/types';
import { type CatalogFilter, isRangeBounded } from './catalogFilter';
import { toMajorUnits } from './catalogFrame';

/**
 * Returns the cheapest variant that passes the colour and price conditions, or undefined if
 * `filter` has neither.
 */
export function findMatchedVariant(frame: Frame, filter: CatalogFilter): FrameVariant | undefined {
  const { colourFamily, price } = filter;
  if (colourFamily.length === 0 && !isRangeBounded(price)) {
    return undefined;
  }
  const getPrice = (variant: FrameVariant): number =>
    toMajorUnits(variant.priceMinor, frame) ?? Infinity;
  const matches = frame.variants.filter(
    variant =>
      (colourFamily.length === 0 || colourFamily.includes(variant.colourFamily)) &&
      getPrice(variant) >= (price.min ?? 0) &&
      getPrice(variant) <= (price.max ?? Infinity),
  );
  const lowestPrice = Math.min(...matches.map(getPrice));
  return matches.find(variant => getPrice(variant) === lowestPrice);
}
