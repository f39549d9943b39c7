import type { Database, SqlExecutor } from '../../../database/Database';
import { IS_PINNED_FRAME, PINNED_FILE_URLS } from './pinnedFrameRepository';

export interface CacheSize {
  totalBytes: number;
  /** Includes pinned files that were downloaded after the last eviction. */
  unpinnedBytes: number;
}

export interface EvictionPlan {
  evictedUrls: string[];
  /** The size of the unpinned files that stay. */
  remainingBytes: number;
}

export async function getCacheSize(executor: SqlExecutor): Promise<CacheSize> {
  const [size] = await executor.selectRows<CacheSize>(
    `SELECT total(sizeBytes) AS totalBytes,
       total(sizeBytes) FILTER (WHERE NOT isPinned) AS unpinnedBytes
     FROM cached_files`,
  );
  return size;
}

export function insertCachedFile(
  executor: SqlExecutor,
  url: string,
  sizeBytes: number,
): Promise<void> {
  return executor.execute(
    'INSERT OR REPLACE INTO cached_files (url, sizeBytes, lastViewedAt) VALUES (?, ?, ?)',
    [url, sizeBytes, Date.now()],
  );
}

export function deleteCachedFile(executor: SqlExecutor, url: string): Promise<void> {
  return executor.execute('DELETE FROM cached_files WHERE url = ?', [url]);
}

export function recordViews(
  executor: SqlExecutor,
  urls: string[],
  viewedAt: number,
): Promise<void> {
  return executor.execute(
    'UPDATE cached_files SET lastViewedAt = ? WHERE url IN (SELECT value FROM json_each(?))',
    [viewedAt, JSON.stringify(urls)],
  );
}

/** Selects the least recently viewed unpinned files, leaving at most `targetBytes` of them. */
export function planEviction(database: Database, targetBytes: number): Promise<EvictionPlan> {
  return database.runTransaction(async transaction => {
    await transaction.execute(
      `UPDATE cached_files SET isPinned = NOT isPinned
       WHERE isPinned != (url IN (${PINNED_FILE_URLS}))`,
    );
    // Unpinned frames may lose files now, so they are checked again if they are pinned later.
    await transaction.execute(
      `DELETE FROM downloaded_frames
       WHERE frameId NOT IN (SELECT id FROM frames WHERE ${IS_PINNED_FRAME})`,
    );
    const evictedFiles = await transaction.selectRows<{ url: string; sizeBytes: number }>(
      `SELECT url, sizeBytes FROM (
         SELECT url, sizeBytes, sum(sizeBytes) OVER (ORDER BY lastViewedAt DESC, url) AS runningBytes
         FROM cached_files WHERE NOT isPinned
       ) WHERE runningBytes > ?`,
      [targetBytes],
    );
    const { unpinnedBytes } = await getCacheSize(transaction);
    return {
      evictedUrls: evictedFiles.map(file => file.url),
      remainingBytes: evictedFiles.reduce((bytes, file) => bytes - file.sizeBytes, unpinnedBytes),
    };
  });
}
