import type { FramePage, SupplierPage } from '../../../api/types';
import type { Database, SqlExecutor } from '../../../database/Database';
import {
  deleteStaleRows,
  markRowsStale,
  removeFrames,
  upsertFrames,
  upsertSuppliers,
} from '../../catalog/catalogWriter';
import { createDeferredIndexes } from '../../catalog/frameIndexes';
import type { FullPullProgress } from '../syncSlice';

export interface SyncPosition {
  suppliersUpdatedSince: string | null;
  framesUpdatedSince: string | null;
  framesCursor: string | null;
  lastCatalogSyncAt: string | null;
}

export async function getSyncPosition(executor: SqlExecutor): Promise<SyncPosition> {
  const [position] = await executor.selectRows<SyncPosition>(
    `SELECT suppliersUpdatedSince, framesUpdatedSince, framesCursor, lastCatalogSyncAt
     FROM sync_state`,
  );
  return position;
}

/** Returns null unless a pull of the whole catalog is unfinished. */
export function getFullPullProgress(executor: SqlExecutor): Promise<FullPullProgress | null> {
  return executor.selectRow(
    `SELECT pulledFrameCount AS storedFrameCount,
       max(pulledFrameCount, (SELECT total(frameCount) FROM suppliers)) AS totalFrameCount
     FROM sync_state WHERE framesUpdatedSince IS NULL`,
  );
}

export function saveLastSyncTime(executor: SqlExecutor, lastSyncAt: string): Promise<void> {
  return executor.execute('UPDATE sync_state SET lastCatalogSyncAt = ?', [lastSyncAt]);
}

export function commitSupplierPage(database: Database, page: SupplierPage): Promise<void> {
  return database.runTransaction(async transaction => {
    if (page.resetRequired) {
      await markRowsStale(transaction, 'suppliers');
    }
    await upsertSuppliers(transaction, page.suppliers);
    await deleteStaleRows(transaction, 'suppliers');
    await transaction.execute('UPDATE sync_state SET suppliersUpdatedSince = ?', [
      page.nextUpdatedSince,
    ]);
  });
}

/** Stores the page together with the position behind it, so that an interrupted sync resumes. */
export function commitFramePage(database: Database, page: FramePage): Promise<void> {
  return database.runTransaction(async transaction => {
    if (page.resetRequired) {
      await markRowsStale(transaction, 'frames');
      await transaction.execute(
        'UPDATE sync_state SET framesUpdatedSince = NULL, pulledFrameCount = 0',
      );
    }
    await upsertFrames(transaction, page.frames);
    await removeFrames(transaction, page.removedIds);

    if (page.nextCursor === null) {
      await deleteStaleRows(transaction, 'frames');
      await createDeferredIndexes(transaction);
      await transaction.execute(
        'UPDATE sync_state SET framesUpdatedSince = ?, framesCursor = NULL, pulledFrameCount = 0',
        [page.nextUpdatedSince],
      );
    } else {
      await transaction.execute(
        'UPDATE sync_state SET framesCursor = ?, pulledFrameCount = pulledFrameCount + ?',
        [page.nextCursor, page.frames.length],
      );
    }
  });
}
