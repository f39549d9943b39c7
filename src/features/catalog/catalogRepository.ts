import type { SqlExecutor } from '../../database/Database';
import type { CatalogCriteria, CatalogQuery } from './catalogFilter';
import type { CatalogFrame } from './catalogFrame';
import { getIndexedSource } from './frameIndexes';
import {
  getMatchCondition,
  getMatchOrder,
  getMatchSource,
  INDEXED_COLUMNS,
  needsFullScan,
} from './frameMatchSql';
import { getVisibilitySql } from './visibility';

export interface CatalogPageRequest {
  query: CatalogQuery;
  offset: number;
  limit: number;
}

export interface CatalogPage {
  /** The query that this page answers. */
  query: CatalogQuery;
  frames: CatalogFrame[];
  /** The number of matches on all pages. */
  total: number;
}

export interface VisibleSupplier {
  id: string;
  name: string;
  searchName: string;
  frameCount: number;
}

export interface CatalogOverview {
  /** In name order. */
  suppliers: VisibleSupplier[];
  /** Whether the tablet holds any frame, visible or not. */
  hasFrames: boolean;
  hasVisibleFrames: boolean;
}

interface FrameRow extends Omit<CatalogFrame, 'imageUrls' | 'variants' | 'isInStore'> {
  imageUrls: string;
  variants: string;
  isInStore: number;
}

interface PageKeys {
  rowIds: number[];
  total: number;
}

/** A multiple of every column count, so that no grid row spans two pages. */
export const PAGE_SIZE = 24;

/** Below this many matches, one pass over an index can both count and sort them. */
const SINGLE_PASS_LIMIT = 1000;
/** Comparing text makes each further pass cost more than holding this many matches. */
const SINGLE_PASS_SEARCH_LIMIT = 10_000;

const FRAME_COLUMNS = `id, supplierId, modelName, code, type, gender, shape, material, rimType,
  lensWidthMm, bridgeMm, templeMm, priceMinor, currency, currencyExponent, modelUrl, updatedAt,
  imageUrls, variants,
  (SELECT name FROM suppliers WHERE suppliers.id = frames.supplierId) AS supplierName,
  id IN (SELECT frameId FROM stock_flags) AS isInStore`;

function parseFrameRow(row: FrameRow): CatalogFrame {
  return {
    ...row,
    imageUrls: JSON.parse(row.imageUrls) as CatalogFrame['imageUrls'],
    variants: JSON.parse(row.variants) as CatalogFrame['variants'],
    isInStore: Boolean(row.isInStore),
  };
}

export async function countMatches(
  executor: SqlExecutor,
  criteria: CatalogCriteria,
): Promise<number> {
  const { sql, parameters } = getMatchCondition(criteria);
  const source = await getMatchSource(executor, criteria.filter);
  const [{ total }] = await executor.selectRows<{ total: number }>(
    `SELECT count(*) AS total FROM ${source} WHERE ${sql}`,
    parameters,
  );
  return total;
}

/** Spares the first page a second full scan. Returns null if there are too many matches. */
async function findSinglePassKeys(
  executor: SqlExecutor,
  { query, limit }: CatalogPageRequest,
): Promise<PageKeys | null> {
  const condition = getMatchCondition(query);
  const order = getMatchOrder(query);
  const source = await getMatchSource(executor, query.filter, 'frames_by_attributes');
  const matchLimit = query.searchText ? SINGLE_PASS_SEARCH_LIMIT : SINGLE_PASS_LIMIT;
  // With no matches or too many, the left join yields one row that holds only the total.
  const rows = await executor.selectRows<{ rowid: number | null; total: number }>(
    `WITH matches AS MATERIALIZED (
       SELECT ${INDEXED_COLUMNS} FROM ${source} WHERE ${condition.sql} LIMIT ${matchLimit}
     )
     SELECT rowid, total FROM (SELECT count(*) AS total FROM matches)
     LEFT JOIN matches ON total < ${matchLimit}
     ORDER BY ${order.sql} LIMIT ?`,
    [...condition.parameters, ...order.parameters, limit],
  );
  const [{ total }] = rows;
  const rowIds = rows.map(row => row.rowid).filter(rowId => rowId !== null);
  return total < matchLimit ? { rowIds, total } : null;
}

async function getTwoPassKeys(
  executor: SqlExecutor,
  { query, offset, limit }: CatalogPageRequest,
): Promise<PageKeys> {
  const total = await countMatches(executor, query);
  // With many matches, walking the name index fills a page sooner than sorting them does.
  const source =
    query.sort.order === 'name' && total >= SINGLE_PASS_LIMIT
      ? await getIndexedSource(executor, 'frames_by_name')
      : await getMatchSource(executor, query.filter);
  const condition = getMatchCondition(query);
  const order = getMatchOrder(query);
  const rows = await executor.selectRows<{ rowid: number }>(
    `SELECT rowid FROM ${source} WHERE ${condition.sql} ORDER BY ${order.sql} LIMIT ? OFFSET ?`,
    [...condition.parameters, ...order.parameters, limit, offset],
  );
  return { rowIds: rows.map(row => row.rowid), total };
}

export async function getCatalogPage(
  executor: SqlExecutor,
  request: CatalogPageRequest,
): Promise<CatalogPage> {
  const triesSinglePass = request.offset === 0 && needsFullScan(request.query.filter);
  const { rowIds, total } =
    (triesSinglePass ? await findSinglePassKeys(executor, request) : null) ??
    (await getTwoPassKeys(executor, request));
  // A sync or a toggle can run between the statements, so this one checks visibility again.
  const rows = await executor.selectRows<FrameRow>(
    `SELECT ${FRAME_COLUMNS}
     FROM (SELECT key AS position, value AS frameRowId FROM json_each(?))
     CROSS JOIN frames ON frames.rowid = frameRowId
     WHERE ${getVisibilitySql('+supplierId')} ORDER BY position`,
    [JSON.stringify(rowIds)],
  );
  return { query: request.query, frames: rows.map(parseFrameRow), total };
}

/** Returns null unless the frame exists and is visible. */
export async function getVisibleFrame(
  executor: SqlExecutor,
  frameId: string,
): Promise<CatalogFrame | null> {
  const row = await executor.selectRow<FrameRow>(
    `SELECT ${FRAME_COLUMNS} FROM frames WHERE id = ? AND ${getVisibilitySql('supplierId')}`,
    [frameId],
  );
  return row && parseFrameRow(row);
}

export async function getCatalogOverview(executor: SqlExecutor): Promise<CatalogOverview> {
  const suppliers = await executor.selectRows<VisibleSupplier>(
    `SELECT id, name, searchName, frameCount FROM suppliers
     WHERE ${getVisibilitySql('id')} ORDER BY searchName, id`,
  );
  const [row] = await executor.selectRows<{ hasFrames: number; hasVisibleFrames: number }>(
    `SELECT EXISTS (SELECT 1 FROM frames) AS hasFrames,
       EXISTS (SELECT 1 FROM frames WHERE ${getVisibilitySql('supplierId')}) AS hasVisibleFrames`,
  );
  return {
    suppliers,
    hasFrames: Boolean(row.hasFrames),
    hasVisibleFrames: Boolean(row.hasVisibleFrames),
  };
}

/** Lists the ISO 4217 codes of the visible frames, most frequent first. */
export async function listCurrencies(executor: SqlExecutor): Promise<string[]> {
  const rows = await executor.selectRows<{ currency: string }>(
    `SELECT currency FROM frames WHERE currency IS NOT NULL AND ${getVisibilitySql('supplierId')}
     GROUP BY currency ORDER BY count(*) DESC, currency`,
  );
  return rows.map(row => row.currency);
}

/** Returns the number of decimals that frames use for `currency`, or null if none is in it. */
export async function getCurrencyExponent(
  executor: SqlExecutor,
  currency: string,
): Promise<number | null> {
  const row = await executor.selectRow<{ currencyExponent: number }>(
    `SELECT currencyExponent FROM frames
     WHERE rowid = (SELECT rowid FROM frames WHERE currency = ? LIMIT 1)`,
    [currency],
  );
  return row?.currencyExponent ?? null;
}

export function setStockFlag(
  executor: SqlExecutor,
  frameId: string,
  isInStore: boolean,
): Promise<void> {
  return executor.execute(
    isInStore
      ? 'INSERT OR IGNORE INTO stock_flags (frameId) VALUES (?)'
      : 'DELETE FROM stock_flags WHERE frameId = ?',
    [frameId],
  );
}
