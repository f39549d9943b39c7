import type { Frame, Supplier } from '../../src/api/types';
import type { Database } from '../../src/database/Database';
import { openDatabase } from '../../src/database/openDatabase';
import {
  type CatalogFilter,
  type CatalogQuery,
  EMPTY_FILTER,
} from '../../src/features/catalog/catalogFilter';
import { upsertFrames, upsertSuppliers } from '../../src/features/catalog/catalogWriter';
import { createUnsavedSqliteService } from '../stand-ins/sqlite';

/** Returns a migrated in-memory database that holds `suppliers` and `frames`. */
export async function openCatalogDatabase(
  suppliers: Supplier[],
  frames: Frame[],
): Promise<Database> {
  const database = await openDatabase(createUnsavedSqliteService(), 'catalog.db');
  await database.runTransaction(async transaction => {
    await upsertSuppliers(transaction, suppliers);
    await upsertFrames(transaction, frames);
  });
  return database;
}

/** Returns a query of a store whose currency is USD. */
export function createQuery(
  filter: Partial<CatalogFilter>,
  searchText = '',
  sort: CatalogQuery['sort'] = { order: 'name' },
): CatalogQuery {
  return { filter: { ...EMPTY_FILTER, ...filter }, searchText, storeCurrency: 'USD', sort };
}
