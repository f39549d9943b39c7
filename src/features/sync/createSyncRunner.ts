import type { Account } from '../../store/Account';
import type { AccountStore } from '../../store/createAccountStore';
import { localApi } from '../../store/localApi';
import { createSerialRunner } from './createSerialRunner';
import { createThrottle } from './createThrottle';
import { syncCatalog } from './protocol/syncCatalog';
import { getSyncPosition } from './protocol/syncRepository';
import { type FailureReason, syncSlice } from './syncSlice';
import { getFailureReason, TransferError } from './TransferError';

/** Open screens query the catalog again at most this often while pages arrive. */
const REFRESH_INTERVAL_MS = 2000;

/** Resolves, after a sync that started after the call, with its failure or null. */
export type RequestSync = () => Promise<FailureReason | null>;

export function createSyncRunner(account: Account, store: AccountStore): RequestSync {
  const { actions } = syncSlice;

  function refreshCatalog(): void {
    if (!account.closeSignal.aborted) {
      store.dispatch(localApi.util.invalidateTags(['Catalog']));
    }
  }

  async function runSync(): Promise<string> {
    const { lastCatalogSyncAt } = await getSyncPosition(account.database);
    store.dispatch(actions.lastSyncTimeLoaded(lastCatalogSyncAt));
    if (!store.getState().sync.isConnected) {
      throw new TransferError('offline', 'The device has no network connection');
    }

    const throttledRefresh = createThrottle(refreshCatalog, REFRESH_INTERVAL_MS);
    try {
      return await syncCatalog(account, {
        onSuppliersChanged: refreshCatalog,
        onFramesChanged: progress => {
          store.dispatch(actions.syncProgressed(progress));
          throttledRefresh.request();
        },
      });
    } finally {
      throttledRefresh.flush();
    }
  }

  return createSerialRunner(async () => {
    store.dispatch(actions.syncStarted());
    try {
      store.dispatch(actions.syncSucceeded(await runSync()));
      return null;
    } catch (error) {
      const failure = getFailureReason(error);
      store.dispatch(actions.syncFailed(failure));
      return failure;
    }
  });
}
