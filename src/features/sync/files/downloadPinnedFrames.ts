import type { Database } from '../../../database/Database';
import type { FailureReason } from '../syncSlice';
import { getFailureReason } from '../TransferError';
import type { FileCache } from './FileCache';
import {
  type DownloadTargets,
  getFrameFiles,
  listPendingFrameIds,
  markFrameDownloaded,
} from './pinnedFrameRepository';

/** One damaged file looks like a lost connection, so a single such frame does not end the run. */
const MAX_CONSECUTIVE_OFFLINE_FRAMES = 3;

export interface DownloadRun {
  database: Database;
  fileCache: FileCache;
  signal: AbortSignal;
  onFrameDownloaded(): void;
}

/** Rejects with the first failure, after every file of the frame has been tried. */
async function downloadFrame(run: DownloadRun, frameId: string): Promise<void> {
  const frame = await getFrameFiles(run.database, frameId);
  if (!frame) {
    return;
  }
  const downloads = frame.urls.map(url => run.fileCache.ensureFile(url, 'background', run.signal));
  await Promise.allSettled(downloads);
  await Promise.all(downloads);
  await markFrameDownloaded(run.database, frameId, frame.updatedAt);
  run.onFrameDownloaded();
}

/**
 * Downloads the missing files of `targets`, shortlisted frames first. Returns the last failure, or
 * null if nothing is missing.
 */
export async function downloadPinnedFrames(
  run: DownloadRun,
  targets: DownloadTargets,
): Promise<FailureReason | null> {
  const frameIdGroups = [
    async () => targets.shortlistedFrameIds,
    ...targets.offlineSupplierIds.map(id => () => listPendingFrameIds(run.database, id)),
  ];
  let failure: FailureReason | null = null;
  let offlineFrameCount = 0;

  for (const listFrameIds of frameIdGroups) {
    for (const frameId of await listFrameIds()) {
      try {
        await downloadFrame(run, frameId);
        offlineFrameCount = 0;
      } catch (error) {
        failure = getFailureReason(error);
        offlineFrameCount = failure === 'offline' ? offlineFrameCount + 1 : 0;
      }
      const isBlocked =
        failure === 'storageFull' || offlineFrameCount === MAX_CONSECUTIVE_OFFLINE_FRAMES;
      if (isBlocked || run.signal.aborted) {
        return failure;
      }
    }
  }
  return failure;
}
