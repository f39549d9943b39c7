import { createContext, useContext } from 'react';
import type { RequestSync } from './createSyncRunner';
import type { FileCache } from './files/FileCache';

export interface SyncServices {
  requestSync: RequestSync;
  fileCache: FileCache;
}

export const SyncContext = createContext<SyncServices | null>(null);

export function useSyncServices(): SyncServices {
  const services = useContext(SyncContext);
  if (!services) {
    throw new Error('useSyncServices requires a SyncProvider');
  }
  return services;
}
