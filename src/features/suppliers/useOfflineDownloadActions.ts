import { useSaveFeedback } from '../../store/useSaveFeedback';
import { useSetSupplierOfflineMutation } from '../sync/files/fileEndpoints';
import { useFileCache } from '../sync/useFileCache';

interface OfflineDownloadActions {
  startDownload(supplierId: string): void;
  /** Cancels a running download or ends a finished one. Its files become evictable. */
  endDownload(supplierId: string): void;
}

export function useOfflineDownloadActions(): OfflineDownloadActions {
  const reportSave = useSaveFeedback();
  const fileCache = useFileCache();
  const [setSupplierOffline] = useSetSupplierOfflineMutation();

  async function endDownload(supplierId: string): Promise<void> {
    if (await reportSave(setSupplierOffline({ supplierId, isOffline: false }))) {
      fileCache.startEviction();
    }
  }

  return {
    startDownload: supplierId =>
      void reportSave(setSupplierOffline({ supplierId, isOffline: true })),
    endDownload: supplierId => void endDownload(supplierId),
  };
}
