import type { SqlExecutor } from '../../database/Database';

/** Each index covers every filter and sort column, so only the rows of one page are read. */
export type FrameIndex = 'frames_by_supplier' | 'frames_by_attributes' | 'frames_by_name';

const RANGE_COLUMNS =
  'lensWidthMm, bridgeMm, templeMm, colourMask, lowestPrice, highestPrice, currency';

/** The columns of `frames_by_name`, in its order. */
export const NAME_INDEX_COLUMNS = `searchText, ${RANGE_COLUMNS}, attributeCode, supplierId,
  variantPrices`;

/**
 * Frames arrive grouped by supplier, so each sync page would rewrite most of these two indexes.
 * The first sync builds them once, after its last page, and later syncs find them present.
 */
export async function createDeferredIndexes(executor: SqlExecutor): Promise<void> {
  await executor.execute(
    `CREATE INDEX IF NOT EXISTS frames_by_attributes
     ON frames (attributeCode, ${RANGE_COLUMNS}, supplierId, variantPrices, searchText)`,
  );
  await executor.execute(
    `CREATE INDEX IF NOT EXISTS frames_by_name ON frames (${NAME_INDEX_COLUMNS})`,
  );
}

/** Returns a FROM clause that reads `index`, or `frames_by_supplier` until `index` is built. */
export async function getIndexedSource(executor: SqlExecutor, index: FrameIndex): Promise<string> {
  const isBuilt = await executor.selectRow('SELECT 1 FROM sqlite_schema WHERE name = ?', [index]);
  return `frames INDEXED BY ${isBuilt ? index : 'frames_by_supplier'}`;
}
