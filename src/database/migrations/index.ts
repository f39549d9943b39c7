import { createClientRecords } from './001-client-records';
import { createCatalog } from './002-catalog';
import { createSyncState } from './003-sync-state';

/** The schema version is the length of this list. Append to it; never edit a released entry. */
export const migrations: string[] = [createClientRecords, createCatalog, createSyncState];
