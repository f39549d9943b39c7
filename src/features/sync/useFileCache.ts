import type { FileCache } from './files/FileCache';
import { useSyncServices } from './SyncContext';

export function useFileCache(): FileCache {
  return useSyncServices().fileCache;
}
