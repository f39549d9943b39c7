import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import { useToast } from '../../components/Toast';
import { useAccount } from '../../store/Account';
import { useAccountSelector } from '../../store/hooks';
import { useSyncServices } from './SyncContext';
import type { FailureReason, SyncState } from './syncSlice';

export interface SyncStatus {
  isSyncing: boolean;
  /** The device has no connection, or the last sync did not reach the server. */
  isOffline: boolean;
  /** What keeps the catalog or its files from being current. */
  failure: FailureReason | null;
  /** Whether a sync has ever finished. Frames can be readable before that. */
  hasSynced: boolean;
  lastSyncAt: string | null;
  /** Starts a sync, and shows a toast if it fails. */
  syncNow(): void;
}

function getCurrentFailure({
  isConnected,
  failure,
  isStorageFull,
}: SyncState): FailureReason | null {
  if (!isConnected) {
    return 'offline';
  }
  return failure ?? (isStorageFull ? 'storageFull' : null);
}

export function useSyncStatus(): SyncStatus {
  const { t } = useTranslation();
  const showToast = useToast();
  const { closeSignal } = useAccount();
  const { requestSync } = useSyncServices();
  const { isSyncing, failure, lastSyncAt } = useAccountSelector(
    ({ sync }) => ({
      isSyncing: sync.isSyncing,
      failure: getCurrentFailure(sync),
      lastSyncAt: sync.lastSyncAt,
    }),
    shallowEqual,
  );

  async function syncNow(): Promise<void> {
    const syncFailure = await requestSync();
    if (syncFailure && !closeSignal.aborted) {
      showToast({ message: t(`sync.failure.${syncFailure}`), isError: true });
    }
  }

  return {
    isSyncing,
    isOffline: failure === 'offline',
    failure,
    hasSynced: lastSyncAt !== null,
    lastSyncAt,
    syncNow: () => void syncNow(),
  };
}
