import type { FramePage } from '../../../api/types';
import type { Account } from '../../../store/Account';
import type { FullPullProgress } from '../syncSlice';
import { fetchPage, type PagePosition } from './fetchPage';
import { framePageSchema, supplierPageSchema } from './pageSchemas';
import {
  commitFramePage,
  commitSupplierPage,
  getFullPullProgress,
  getSyncPosition,
  saveLastSyncTime,
} from './syncRepository';

export interface SyncListener {
  onSuppliersChanged?(): void;
  /** Called after each committed page that changed frames. */
  onFramesChanged?(progress: FullPullProgress | null): void;
}

function hasFrameChanges(page: FramePage): boolean {
  return page.resetRequired || page.frames.length > 0 || page.removedIds.length > 0;
}

/** Downloads each page while the one before it is stored, so two pages are in memory at most. */
async function pullFrames(
  account: Account,
  startPosition: PagePosition,
  listener: SyncListener,
): Promise<void> {
  const fetchFrames = (position: PagePosition): Promise<FramePage> =>
    fetchPage(account, '/frames', framePageSchema, position);

  let pendingPage: Promise<FramePage> | null = fetchFrames(startPosition);
  while (pendingPage) {
    const page: FramePage = await pendingPage;
    pendingPage = page.nextCursor === null ? null : fetchFrames({ cursor: page.nextCursor });
    // The next iteration reports a rejection; if the commit fails first, nothing awaits it.
    pendingPage?.catch(() => undefined);
    await commitFramePage(account.database, page);
    if (hasFrameChanges(page)) {
      listener.onFramesChanged?.(await getFullPullProgress(account.database));
    }
  }
}

/**
 * Brings the cached catalog up to date and returns the time at which it finished. After a failure
 * the committed pages stay, and the next call continues behind them.
 */
export async function syncCatalog(account: Account, listener: SyncListener = {}): Promise<string> {
  const { suppliersUpdatedSince, framesUpdatedSince, framesCursor } = await getSyncPosition(
    account.database,
  );

  const supplierPage = await fetchPage(account, '/suppliers', supplierPageSchema, {
    updatedSince: suppliersUpdatedSince,
  });
  await commitSupplierPage(account.database, supplierPage);
  if (supplierPage.resetRequired || supplierPage.suppliers.length > 0) {
    listener.onSuppliersChanged?.();
  }

  await pullFrames(account, { updatedSince: framesUpdatedSince, cursor: framesCursor }, listener);

  const finishedAt = new Date().toISOString();
  await saveLastSyncTime(account.database, finishedAt);
  return finishedAt;
}
