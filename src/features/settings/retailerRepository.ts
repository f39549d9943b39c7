import type { SqlExecutor } from '../../database/Database';
import type { Account } from '../../store/Account';
import type { StoreDetails } from './storeDetails';

export interface Retailer extends StoreDetails {
  failedPinCount: number;
}

/** Returns null until setup has saved the store details. */
export function getRetailer(database: SqlExecutor): Promise<Retailer | null> {
  return database.selectRow('SELECT storeName, currency, failedPinCount FROM retailer');
}

export function saveStoreDetails(
  { database, userId }: Account,
  { storeName, currency }: StoreDetails,
): Promise<void> {
  return database.execute(
    `INSERT INTO retailer (authUserId, storeName, currency, createdAt) VALUES (?, ?, ?, ?)
     ON CONFLICT (authUserId) DO UPDATE
     SET storeName = excluded.storeName, currency = excluded.currency`,
    [userId, storeName, currency, new Date().toISOString()],
  );
}

export function setFailedPinCount(database: SqlExecutor, failedPinCount: number): Promise<void> {
  return database.execute('UPDATE retailer SET failedPinCount = ?', [failedPinCount]);
}
