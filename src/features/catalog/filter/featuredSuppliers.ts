import type { VisibleSupplier } from '../catalogRepository';

/**
 * Returns the `limit` suppliers with the most frames, in the order of `suppliers`. Any other
 * selected supplier comes before them.
 */
export function getFeaturedSuppliers(
  suppliers: VisibleSupplier[],
  selectedIds: string[],
  limit: number,
): VisibleSupplier[] {
  const largestSuppliers = [...suppliers]
    .sort((a, b) => b.frameCount - a.frameCount)
    .slice(0, limit);
  return [
    ...suppliers.filter(
      supplier => !largestSuppliers.includes(supplier) && selectedIds.includes(supplier.id),
    ),
    ...suppliers.filter(supplier => largestSuppliers.includes(supplier)),
  ];
}
