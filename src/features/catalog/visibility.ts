export type UnavailableReason = 'supplierDisabled' | 'supplierInactive' | 'discontinued';

/** Selects the ids of the suppliers that are active and enabled. */
const VISIBLE_SUPPLIER_IDS = `
  SELECT suppliers.id FROM suppliers
  LEFT JOIN supplier_settings ON supplier_settings.supplierId = suppliers.id
  WHERE suppliers.active AND coalesce(supplier_settings.enabled, 1)`;

/** The visibility rule, as an SQL condition. A supplier that has not synced yet is hidden. */
export function getVisibilitySql(supplierIdColumn: string): string {
  return `${supplierIdColumn} IN (${VISIBLE_SUPPLIER_IDS})`;
}

/**
 * Returns an SQL expression that is NULL for a visible frame and otherwise an
 * `UnavailableReason`. Both columns must be qualified with their table.
 */
export function getUnavailableReasonSql(frameIdColumn: string, supplierIdColumn: string): string {
  return `CASE
    WHEN ${supplierIdColumn} NOT IN (SELECT id FROM suppliers WHERE active) THEN 'supplierInactive'
    WHEN NOT EXISTS (SELECT 1 FROM frames AS listed WHERE listed.id = ${frameIdColumn})
      THEN 'discontinued'
    WHEN NOT ${getVisibilitySql(supplierIdColumn)} THEN 'supplierDisabled'
  END`;
}
