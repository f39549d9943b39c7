import type { Account } from '../../store/Account';
import type { AccountStore } from '../../store/createAccountStore';
import { localApi } from '../../store/localApi';
import { createSerialRunner } from './createSerialRunner';
import { syncCatalog } from './protocol/syncCatalog';
import { getSyncPosition } from './protocol/syncRepository';
import { type FailureReason, syncSlice } from './syncSlice';
import { getFailureReason, TransferError } from './TransferError';
import type { ThrottledInvalidation } from './useThrottledInvalidation';

/** Resolves, after a sync that started after the call, with its failure or null. */
export type RequestSync = () => Promise<FailureReason | null>;

export function createSyncRunner(
  account: Account,
  store: AccountStore,
  refreshCatalog: ThrottledInvalidation,
): RequestSync {
  const { actions } = syncSlice;

  async function runSync(): Promise<string> {
    const { lastCatalogSyncAt } = await getSyncPosition(account.database);
    store.dispatch(actions.lastSyncTimeLoaded(lastCatalogSyncAt));
    if (!store.getState().sync.isConnected) {
      throw new TransferError('offline', 'The device has no network connection');
    }

    try {
      return await syncCatalog(account, {
        // Not throttled: an inactive supplier must leave open screens at once.
        onSuppliersChanged: () => {
          if (!account.closeSignal.aborted) {
            store.dispatch(localApi.util.invalidateTags(['Catalog']));
          }
        },
        onFramesChanged: progress => {
          store.dispatch(actions.syncProgressed(progress));
          refreshCatalog();
        },
      });
    } finally {
      refreshCatalog.flush();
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
