import { createQueryFn, localApi } from '../../../store/localApi';
import { type CacheSize, getCacheSize } from './cachedFileRepository';
import {
  addOfflineSupplier,
  clearOfflineSuppliers,
  type DownloadTargets,
  getDownloadTargets,
  getOfflineDownloads,
  type OfflineDownload,
  removeOfflineSupplier,
} from './pinnedFrameRepository';

/** Progress has its own id, so that reporting it does not restart the download. */
export const DOWNLOAD_PROGRESS_TAG = { type: 'CatalogFiles', id: 'progress' } as const;

export const {
  useGetDownloadTargetsQuery,
  useGetOfflineDownloadsQuery,
  useGetCacheSizeQuery,
  useSetSupplierOfflineMutation,
  useClearOfflineSuppliersMutation,
} = localApi.injectEndpoints({
  endpoints: build => ({
    getDownloadTargets: build.query<DownloadTargets, void>({
      queryFn: createQueryFn(({ database }) => getDownloadTargets(database)),
      providesTags: ['Catalog', 'Shortlist', 'CatalogFiles'],
    }),
    getOfflineDownloads: build.query<Partial<Record<string, OfflineDownload>>, void>({
      queryFn: createQueryFn(({ database }) => getOfflineDownloads(database)),
      providesTags: ['Catalog', DOWNLOAD_PROGRESS_TAG],
    }),
    getCacheSize: build.query<CacheSize, void>({
      queryFn: createQueryFn(({ database }) => getCacheSize(database)),
      providesTags: [DOWNLOAD_PROGRESS_TAG],
    }),
    setSupplierOffline: build.mutation<void, { supplierId: string; isOffline: boolean }>({
      queryFn: createQueryFn(({ database }, { supplierId, isOffline }) =>
        (isOffline ? addOfflineSupplier : removeOfflineSupplier)(database, supplierId),
      ),
      invalidatesTags: ['CatalogFiles'],
    }),
    clearOfflineSuppliers: build.mutation<void, void>({
      queryFn: createQueryFn(({ database }) => clearOfflineSuppliers(database)),
      invalidatesTags: ['CatalogFiles'],
    }),
  }),
});
