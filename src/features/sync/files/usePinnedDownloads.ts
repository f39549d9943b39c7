import { useEffect } from 'react';
import type { Account } from '../../../store/Account';
import { useAccountDispatch, useAccountSelector } from '../../../store/hooks';
import { syncSlice } from '../syncSlice';
import { getFailureReason } from '../TransferError';
import { useThrottledInvalidation } from '../useThrottledInvalidation';
import { downloadPinnedFrames } from './downloadPinnedFrames';
import type { FileCache } from './FileCache';
import { DOWNLOAD_PROGRESS_TAG, useGetDownloadTargetsQuery } from './fileEndpoints';

const PROGRESS_INTERVAL_MS = 400;

/**
 * Downloads the files of shortlisted frames and offline suppliers. The run starts over when the
 * targets change and after each successful sync; files that are already cached are skipped.
 */
export function usePinnedDownloads({ database }: Account, fileCache: FileCache): void {
  const dispatch = useAccountDispatch();
  const { data: targets } = useGetDownloadTargetsQuery();
  const completedSyncCount = useAccountSelector(state => state.sync.completedSyncCount);
  const refreshProgress = useThrottledInvalidation([DOWNLOAD_PROGRESS_TAG], PROGRESS_INTERVAL_MS);

  useEffect(() => {
    if (!targets) {
      return undefined;
    }
    const controller = new AbortController();
    const { signal } = controller;

    dispatch(syncSlice.actions.downloadFailureChanged(null));
    void downloadPinnedFrames(
      { database, fileCache, signal, onFrameDownloaded: refreshProgress },
      targets,
    )
      .catch(getFailureReason)
      .then(failure => {
        if (!signal.aborted) {
          dispatch(syncSlice.actions.downloadFailureChanged(failure));
        }
      });
    return () => controller.abort();
  }, [dispatch, database, fileCache, refreshProgress, targets, completedSyncCount]);
}
