import type { SupplierSummary } from './supplierRepository';

/** An inactive supplier is neither enabled nor disabled, so only "All" lists it. */
const VIEW_PREDICATES = {
  all: () => true,
  enabled: supplier => supplier.isActive && supplier.isEnabled,
  disabled: supplier => supplier.isActive && !supplier.isEnabled,
} satisfies Record<string, (supplier: SupplierSummary) => boolean>;

export type SupplierView = keyof typeof VIEW_PREDICATES;

export const SUPPLIER_VIEWS = Object.keys(VIEW_PREDICATES) as SupplierView[];

export function isInView(supplier: SupplierSummary, view: SupplierView): boolean {
  return VIEW_PREDICATES[view](supplier);
}

export function filterByView(suppliers: SupplierSummary[], view: SupplierView): SupplierSummary[] {
  return suppliers.filter(supplier => isInView(supplier, view));
}

/**
 * Returns the suppliers that "Enable all" or "Disable all" changes. Only "Disable all" reaches
 * inactive ones, so that none of them returns enabled against the store's last choice.
 */
export function selectBulkTargets(
  suppliers: SupplierSummary[],
  isEnabled: boolean,
): SupplierSummary[] {
  return isEnabled
    ? filterByView(suppliers, 'disabled')
    : suppliers.filter(supplier => supplier.isEnabled);
}
