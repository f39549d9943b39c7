import type { SqlExecutor } from '../../database/Database';

export interface SupplierSummary {
  id: string;
  name: string;
  searchName: string;
  isActive: boolean;
  /** The store's choice. It is kept while the supplier is inactive. */
  isEnabled: boolean;
  isNew: boolean;
  frameCount: number;
  tryOnFrameCount: number;
  shortlistItemCount: number;
  thumbnailUrl: string | null;
}

/** Whether each supplier is enabled, by supplier id. */
export type SupplierChoices = Record<string, boolean>;

type FlagName = 'isActive' | 'isEnabled' | 'isNew';
type SupplierRow = Omit<SupplierSummary, FlagName> & Record<FlagName, number>;

/** Returns every supplier by name, with the inactive ones last. */
export async function listSuppliers(executor: SqlExecutor): Promise<SupplierSummary[]> {
  const rows = await executor.selectRows<SupplierRow>(
    `SELECT id, name, searchName, frameCount, active AS isActive,
       coalesce(enabled, 1) AS isEnabled,
       active AND NOT coalesce(isSeen, 0) AS isNew,
       (SELECT count(*) FROM frames WHERE frames.supplierId = suppliers.id AND modelUrl IS NOT NULL)
         AS tryOnFrameCount,
       (SELECT count(*) FROM shortlist_items WHERE shortlist_items.supplierId = suppliers.id)
         AS shortlistItemCount,
       (SELECT json_extract(variants, '$[0].thumbnailUrl') FROM frames
        WHERE frames.supplierId = suppliers.id ORDER BY lensWidthMm DESC LIMIT 1) AS thumbnailUrl
     FROM suppliers LEFT JOIN supplier_settings ON supplier_settings.supplierId = suppliers.id
     ORDER BY active DESC, searchName`,
  );
  return rows.map(row => ({
    ...row,
    isActive: Boolean(row.isActive),
    isEnabled: Boolean(row.isEnabled),
    isNew: Boolean(row.isNew),
  }));
}

/** Saves all of `choices` or none. */
export function saveSupplierChoices(
  executor: SqlExecutor,
  choices: SupplierChoices,
): Promise<void> {
  // SQLite needs a WHERE clause to tell ON CONFLICT from a join's ON.
  return executor.execute(
    `INSERT INTO supplier_settings (supplierId, enabled, changedAt)
     SELECT key, value, ? FROM json_each(?) WHERE true
     ON CONFLICT DO UPDATE SET enabled = excluded.enabled, changedAt = excluded.changedAt`,
    [new Date().toISOString(), JSON.stringify(choices)],
  );
}

export function markSuppliersSeen(executor: SqlExecutor, supplierIds: string[]): Promise<void> {
  return executor.execute(
    `INSERT INTO supplier_settings (supplierId, isSeen) SELECT value, 1 FROM json_each(?) WHERE true
     ON CONFLICT DO UPDATE SET isSeen = 1`,
    [JSON.stringify(supplierIds)],
  );
}
