import type { VisibleSupplier } from '../catalogRepository';

/**
 * Returns the `limit` suppliers with the most frames and every selected one, in the order of
 * `suppliers`.
 */
export function getFeaturedSuppliers(
  suppliers: VisibleSupplier[],
  selectedIds: string[],
  limit: number,
): VisibleSupplier[] {
  const largest = [...suppliers].sort((a, b) => b.frameCount - a.frameCount).slice(0, limit);
  return suppliers.filter(
    supplier => largest.includes(supplier) || selectedIds.includes(supplier.id),
  );
}
