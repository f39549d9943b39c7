import { useEffect } from 'react';
import type { Account } from '../../../store/Account';
import { useAccountDispatch, useAccountSelector } from '../../../store/hooks';
import { localApi } from '../../../store/localApi';
import { createThrottle } from '../createThrottle';
import { syncSlice } from '../syncSlice';
import { getFailureReason } from '../TransferError';
import { downloadPinnedFrames } from './downloadPinnedFrames';
import type { FileCache } from './FileCache';
import { DOWNLOAD_PROGRESS_TAG, useGetDownloadTargetsQuery } from './fileEndpoints';

const PROGRESS_INTERVAL_MS = 400;

/**
 * Downloads the files of shortlisted frames and offline suppliers. The run starts over when the
 * targets change and after each successful sync; files that are already cached are skipped.
 */
export function usePinnedDownloads({ database, closeSignal }: Account, fileCache: FileCache): void {
  const dispatch = useAccountDispatch();
  const { data: targets } = useGetDownloadTargetsQuery();
  const completedSyncCount = useAccountSelector(state => state.sync.completedSyncCount);

  useEffect(() => {
    if (!targets) {
      return undefined;
    }
    const controller = new AbortController();
    const { signal } = controller;
    const progressReport = createThrottle(() => {
      if (!closeSignal.aborted) {
        dispatch(localApi.util.invalidateTags([DOWNLOAD_PROGRESS_TAG]));
      }
    }, PROGRESS_INTERVAL_MS);

    dispatch(syncSlice.actions.downloadFailureChanged(null));
    void downloadPinnedFrames(
      { database, fileCache, signal, onFrameDownloaded: progressReport.request },
      targets,
    )
      .catch(getFailureReason)
      .then(failure => {
        progressReport.flush();
        if (!signal.aborted) {
          dispatch(syncSlice.actions.downloadFailureChanged(failure));
        }
      });
    return () => controller.abort();
  }, [dispatch, database, closeSignal, fileCache, targets, completedSyncCount]);
}
