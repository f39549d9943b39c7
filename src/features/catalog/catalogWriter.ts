import type { Frame, Supplier } from '../../api/types';
import type { SqlExecutor } from '../../database/Database';
import { normalizeSearchText } from '../../database/searchText';
import type { SqlValue } from '../../platform/sqlite';
import { hasVaryingPrices, toMajorUnits } from './catalogFrame';
import { encodeAttributes, encodeColours } from './frameAttributes';

export type SyncedTable = 'suppliers' | 'frames';

type ColumnGetters<Item> = Record<string, (item: Item) => SqlValue>;

/**
 * One sync page, within SQLite's limit of 32,766 parameters. Each further statement in a
 * transaction would copy the index pages that it changes to a statement journal.
 */
const ROWS_PER_STATEMENT = 1000;

/**
 * The model name comes first and ends in a tab, which sorts before any other character, so the
 * text is also the sort key. The code is repeated without separators: "af204" finds AF-204.
 */
function getSearchText({ modelName, code }: Frame): string {
  const codeWords = normalizeSearchText(code);
  const compactCode = codeWords.replace(/[ ./_]/g, '');
  const codes = compactCode === codeWords ? codeWords : `${codeWords} ${compactCode}`;
  return `${normalizeSearchText(modelName)}\t${codes}`;
}

function getHighestPrice(frame: Frame): number | null {
  const pricesMinor = frame.variants.map(variant => variant.priceMinor ?? 0);
  return frame.priceMinor === null ? null : toMajorUnits(Math.max(...pricesMinor), frame);
}

/** SQLite reads the keys and values of a flat object several times faster than nested arrays. */
function getVariantPrices(frame: Frame): string | null {
  if (!hasVaryingPrices(frame)) {
    return null;
  }
  const entries = frame.variants.map(({ colourFamily, priceMinor }, index) => [
    `${encodeColours([colourFamily])}:${index}`,
    toMajorUnits(priceMinor, frame),
  ]);
  return JSON.stringify(Object.fromEntries(entries));
}

const SUPPLIER_COLUMNS: ColumnGetters<Supplier> = {
  id: supplier => supplier.id,
  name: supplier => supplier.name,
  searchName: supplier => normalizeSearchText(supplier.name),
  active: supplier => Number(supplier.active),
  frameCount: supplier => supplier.frameCount,
  updatedAt: supplier => supplier.updatedAt,
};

const FRAME_COLUMNS: ColumnGetters<Frame> = {
  id: frame => frame.id,
  supplierId: frame => frame.supplierId,
  searchText: getSearchText,
  attributeCode: encodeAttributes,
  colourMask: frame => encodeColours(frame.variants.map(variant => variant.colourFamily)),
  lowestPrice: frame => toMajorUnits(frame.priceMinor, frame),
  highestPrice: getHighestPrice,
  variantPrices: getVariantPrices,
  modelName: frame => frame.modelName,
  code: frame => frame.code,
  type: frame => frame.type,
  gender: frame => frame.gender,
  shape: frame => frame.shape,
  material: frame => frame.material,
  rimType: frame => frame.rimType,
  lensWidthMm: frame => frame.lensWidthMm,
  bridgeMm: frame => frame.bridgeMm,
  templeMm: frame => frame.templeMm,
  priceMinor: frame => frame.priceMinor,
  currency: frame => frame.currency,
  currencyExponent: frame => frame.currencyExponent,
  modelUrl: frame => frame.modelUrl,
  updatedAt: frame => frame.updatedAt,
  imageUrls: frame => JSON.stringify(frame.imageUrls),
  variants: frame => JSON.stringify(frame.variants),
};

async function upsertRows<Item>(
  executor: SqlExecutor,
  table: SyncedTable,
  columns: ColumnGetters<Item>,
  items: Item[],
): Promise<void> {
  const names = Object.keys(columns);
  const getters = Object.values(columns);
  const placeholders = `(${names.map(() => '?').join()})`;
  const assignments = names.filter(name => name !== 'id').map(name => `${name} = excluded.${name}`);
  for (let start = 0; start < items.length; start += ROWS_PER_STATEMENT) {
    const batch = items.slice(start, start + ROWS_PER_STATEMENT);
    const parameters: SqlValue[] = [];
    for (const item of batch) {
      parameters.push(...getters.map(getValue => getValue(item)));
    }
    await executor.execute(
      `INSERT INTO ${table} (${names.join()}) VALUES ${batch.map(() => placeholders).join()}
       ON CONFLICT (id) DO UPDATE SET ${assignments.join()}, isStale = 0`,
      parameters,
    );
  }
}

export function upsertSuppliers(executor: SqlExecutor, suppliers: Supplier[]): Promise<void> {
  return upsertRows(executor, 'suppliers', SUPPLIER_COLUMNS, suppliers);
}

export function upsertFrames(executor: SqlExecutor, frames: Frame[]): Promise<void> {
  return upsertRows(executor, 'frames', FRAME_COLUMNS, frames);
}

export function removeFrames(executor: SqlExecutor, frameIds: string[]): Promise<void> {
  return executor.execute('DELETE FROM frames WHERE id IN (SELECT value FROM json_each(?))', [
    JSON.stringify(frameIds),
  ]);
}

/** Marks every row of `table`. The rows stay readable, and an upsert clears the mark. */
export function markRowsStale(executor: SqlExecutor, table: SyncedTable): Promise<void> {
  return executor.execute(`UPDATE ${table} SET isStale = 1`);
}

export function deleteStaleRows(executor: SqlExecutor, table: SyncedTable): Promise<void> {
  return executor.execute(`DELETE FROM ${table} WHERE isStale`);
}
