import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** `offline` covers every failure of the network or the server. */
export type FailureReason = 'offline' | 'storageFull' | 'failed';

export interface FullPullProgress {
  storedFrameCount: number;
  totalFrameCount: number;
}

export interface SyncState {
  isConnected: boolean;
  isSyncing: boolean;
  /** Null unless the running sync pulls the whole catalog. */
  progress: FullPullProgress | null;
  /** Why the last sync failed. Null after a success. */
  failure: FailureReason | null;
  lastSyncAt: string | null;
  /** Successful syncs of this session. Failed downloads are retried when it changes. */
  completedSyncCount: number;
  /** Whether the last download found the disk full. */
  isStorageFull: boolean;
  /** Why shortlist and offline downloads stopped early. Null while they run or are complete. */
  downloadFailure: FailureReason | null;
}

const initialState: SyncState = {
  isConnected: true,
  // A sync starts at launch; until it ends, "never synced" would be a guess.
  isSyncing: true,
  progress: null,
  failure: null,
  lastSyncAt: null,
  completedSyncCount: 0,
  isStorageFull: false,
  downloadFailure: null,
};

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    connectionChanged(state, { payload }: PayloadAction<boolean>) {
      state.isConnected = payload;
    },
    lastSyncTimeLoaded(state, { payload }: PayloadAction<string | null>) {
      state.lastSyncAt = payload;
    },
    syncStarted(state) {
      state.isSyncing = true;
    },
    syncProgressed(state, { payload }: PayloadAction<FullPullProgress | null>) {
      state.progress = payload;
    },
    syncSucceeded(state, { payload }: PayloadAction<string>) {
      state.isSyncing = false;
      state.progress = null;
      state.failure = null;
      state.lastSyncAt = payload;
      state.completedSyncCount += 1;
      state.isStorageFull = false;
    },
    syncFailed(state, { payload }: PayloadAction<FailureReason>) {
      state.isSyncing = false;
      state.progress = null;
      state.failure = payload;
    },
    storageStateChanged(state, { payload }: PayloadAction<boolean>) {
      state.isStorageFull = payload;
    },
    downloadFailureChanged(state, { payload }: PayloadAction<FailureReason | null>) {
      state.downloadFailure = payload;
    },
  },
});
