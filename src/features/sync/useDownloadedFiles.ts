import { useAccountDispatch } from '../../store/hooks';
import { localApi } from '../../store/localApi';
import { useClearOfflineSuppliersMutation, useGetCacheSizeQuery } from './files/fileEndpoints';
import { useFileCache } from './useFileCache';

export interface DownloadedFiles {
  sizeBytes: number;
  /** Ends every offline download and removes all files but those of shortlisted frames. */
  clear(): Promise<void>;
}

export function useDownloadedFiles(): DownloadedFiles {
  const dispatch = useAccountDispatch();
  const fileCache = useFileCache();
  // Viewing a picture invalidates nothing, so a cached size would be out of date.
  const { data } = useGetCacheSizeQuery(undefined, { refetchOnMountOrArgChange: true });
  const [clearOfflineSuppliers] = useClearOfflineSuppliersMutation();

  async function clear(): Promise<void> {
    await clearOfflineSuppliers().unwrap();
    await fileCache.evictFiles(0);
    dispatch(localApi.util.invalidateTags(['CatalogFiles']));
  }

  return { sizeBytes: data?.totalBytes ?? 0, clear };
}
