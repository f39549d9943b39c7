import { type ReactElement, type ReactNode, useEffect, useMemo } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'react-redux';
import { type Account, useAccount } from '../../store/Account';
import type { AccountState, AccountStore } from '../../store/createAccountStore';
import { createSyncRunner, type RequestSync } from './createSyncRunner';
import { FileCache } from './files/FileCache';
import { usePinnedDownloads } from './files/usePinnedDownloads';
import { restrictToSession } from './restrictToSession';
import { SyncContext, type SyncServices } from './SyncContext';
import { syncSlice } from './syncSlice';
import { type ThrottledInvalidation, useThrottledInvalidation } from './useThrottledInvalidation';

/** Open screens query the catalog again at most this often while pages arrive. */
const REFRESH_INTERVAL_MS = 2000;

function createSyncServices(
  account: Account,
  store: AccountStore,
  refreshCatalog: ThrottledInvalidation,
): SyncServices {
  return {
    requestSync: createSyncRunner(account, store, refreshCatalog),
    fileCache: new FileCache(account, {
      isConnected: () => store.getState().sync.isConnected,
      onStorageStateChanged: isStorageFull => {
        if (isStorageFull !== store.getState().sync.isStorageFull) {
          store.dispatch(syncSlice.actions.storageStateChanged(isStorageFull));
        }
      },
    }),
  };
}

/** Syncs now, on reconnection and on return to the foreground. Returns the unsubscriber. */
function subscribeToSyncTriggers(
  account: Account,
  store: AccountStore,
  requestSync: RequestSync,
): () => void {
  const unsubscribeFromNetwork = account.services.network.subscribe(isConnected => {
    const wasConnected = store.getState().sync.isConnected;
    store.dispatch(syncSlice.actions.connectionChanged(isConnected));
    if (isConnected && !wasConnected) {
      void requestSync();
    }
  });
  const appStateSubscription = AppState.addEventListener('change', appState => {
    if (appState === 'active') {
      void requestSync();
    }
  });
  void requestSync();
  return () => {
    unsubscribeFromNetwork();
    appStateSubscription.remove();
  };
}

/** Keeps the account's catalog and its pinned files current for as long as it is mounted. */
export function SyncProvider({ children }: { children: ReactNode }): ReactElement {
  const unrestrictedAccount = useAccount();
  const store = useStore<AccountState>() as AccountStore;
  const account = useMemo(() => restrictToSession(unrestrictedAccount), [unrestrictedAccount]);
  const refreshCatalog = useThrottledInvalidation(['Catalog'], REFRESH_INTERVAL_MS);
  const services = useMemo(
    () => createSyncServices(account, store, refreshCatalog),
    [account, store, refreshCatalog],
  );

  useEffect(
    () => subscribeToSyncTriggers(account, store, services.requestSync),
    [account, store, services],
  );
  usePinnedDownloads(account, services.fileCache);

  return <SyncContext value={services}>{children}</SyncContext>;
}
