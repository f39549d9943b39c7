import type { SqlExecutor } from '../../../database/Database';
import { getVisibilitySql } from '../../catalog/visibility';

/** What to download in the background. It names visible suppliers and their frames only. */
export interface DownloadTargets {
  /** Shortlisted frames that still lack a file. */
  shortlistedFrameIds: string[];
  offlineSupplierIds: string[];
}

export interface OfflineDownload {
  frameCount: number;
  downloadedFrameCount: number;
}

export interface FrameFiles {
  updatedAt: string;
  urls: string[];
}

const VISIBLE_OFFLINE_SUPPLIER_IDS = `
  SELECT supplierId FROM offline_suppliers WHERE ${getVisibilitySql('offline_suppliers.supplierId')}`;

/** A pinned frame's files are never evicted. A shortlist pins a frame even while it is hidden. */
export const IS_PINNED_FRAME = `(
  frames.id IN (SELECT frameId FROM shortlist_items)
  OR frames.supplierId IN (${VISIBLE_OFFLINE_SUPPLIER_IDS}))`;

const IS_DOWNLOADED_FRAME = `EXISTS (
  SELECT 1 FROM downloaded_frames WHERE frameId = frames.id AND frameUpdatedAt = frames.updatedAt)`;

/** Returns a query for the `url` of each file of the frames that match `frameCondition`. */
export function getFileUrlsSql(frameCondition: string): string {
  return `
    WITH selected AS (SELECT modelUrl, imageUrls, variants FROM frames WHERE ${frameCondition})
    SELECT url FROM (
      SELECT atom AS url FROM selected, json_tree(selected.variants)
        WHERE key IN ('thumbnailUrl', 'imageUrl', 'textureUrl')
      UNION ALL SELECT atom FROM selected, json_each(selected.imageUrls)
      UNION ALL SELECT modelUrl FROM selected
    ) WHERE url IS NOT NULL`;
}

/** A shortlist item's own thumbnail is pinned too, since it outlives a discontinued frame. */
export const PINNED_FILE_URLS = `${getFileUrlsSql(IS_PINNED_FRAME)}
  UNION ALL SELECT thumbnailUrl FROM shortlist_items WHERE thumbnailUrl IS NOT NULL`;

async function selectIds(
  executor: SqlExecutor,
  sql: string,
  parameters?: string[],
): Promise<string[]> {
  return (await executor.selectRows<{ id: string }>(sql, parameters)).map(row => row.id);
}

export async function getDownloadTargets(executor: SqlExecutor): Promise<DownloadTargets> {
  return {
    shortlistedFrameIds: await selectIds(
      executor,
      `SELECT frames.id
       FROM (
         SELECT DISTINCT supplierId, frameId FROM shortlist_items
         WHERE ${getVisibilitySql('shortlist_items.supplierId')}
       ) AS shortlisted
       JOIN frames ON frames.id = shortlisted.frameId
       WHERE NOT ${IS_DOWNLOADED_FRAME}`,
    ),
    offlineSupplierIds: await selectIds(
      executor,
      `SELECT supplierId AS id FROM (${VISIBLE_OFFLINE_SUPPLIER_IDS})`,
    ),
  };
}

export function listPendingFrameIds(executor: SqlExecutor, supplierId: string): Promise<string[]> {
  return selectIds(
    executor,
    `SELECT id FROM frames WHERE supplierId = ? AND NOT ${IS_DOWNLOADED_FRAME}`,
    [supplierId],
  );
}

/** Returns null if the frame has been removed or hidden. */
export async function getFrameFiles(
  executor: SqlExecutor,
  frameId: string,
): Promise<FrameFiles | null> {
  const row = await executor.selectRow<{ updatedAt: string; urls: string }>(
    `SELECT updatedAt,
       (SELECT json_group_array(DISTINCT url) FROM (${getFileUrlsSql('frames.id = ?')})) AS urls
     FROM frames WHERE id = ? AND ${getVisibilitySql('frames.supplierId')}`,
    [frameId, frameId],
  );
  return row && { updatedAt: row.updatedAt, urls: JSON.parse(row.urls) as string[] };
}

export function markFrameDownloaded(
  executor: SqlExecutor,
  frameId: string,
  frameUpdatedAt: string,
): Promise<void> {
  return executor.execute(
    `INSERT INTO downloaded_frames (frameId, frameUpdatedAt) VALUES (?, ?)
     ON CONFLICT DO UPDATE SET frameUpdatedAt = excluded.frameUpdatedAt`,
    [frameId, frameUpdatedAt],
  );
}

/** Returns the progress of each offline download, by supplier id. */
export async function getOfflineDownloads(
  executor: SqlExecutor,
): Promise<Partial<Record<string, OfflineDownload>>> {
  // During a sync the server's frameCount is ahead of the stored frames.
  const rows = await executor.selectRows<OfflineDownload & { supplierId: string }>(
    `SELECT suppliers.id AS supplierId,
       max(suppliers.frameCount, count(frames.id)) AS frameCount,
       total(${IS_DOWNLOADED_FRAME}) AS downloadedFrameCount
     FROM suppliers LEFT JOIN frames ON frames.supplierId = suppliers.id
     WHERE suppliers.id IN (${VISIBLE_OFFLINE_SUPPLIER_IDS})
     GROUP BY suppliers.id`,
  );
  return Object.fromEntries(rows.map(({ supplierId, ...download }) => [supplierId, download]));
}

export function addOfflineSupplier(executor: SqlExecutor, supplierId: string): Promise<void> {
  return executor.execute(
    'INSERT INTO offline_suppliers (supplierId) VALUES (?) ON CONFLICT DO NOTHING',
    [supplierId],
  );
}

export function removeOfflineSupplier(executor: SqlExecutor, supplierId: string): Promise<void> {
  return executor.execute('DELETE FROM offline_suppliers WHERE supplierId = ?', [supplierId]);
}

export function clearOfflineSuppliers(executor: SqlExecutor): Promise<void> {
  return executor.execute('DELETE FROM offline_suppliers');
}
