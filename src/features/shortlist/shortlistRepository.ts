import type { SqlExecutor } from '../../database/Database';
import type { Account } from '../../store/Account';
import { formatSizeLabel } from '../catalog/catalogFrame';
import { getUnavailableReasonSql } from '../catalog/visibility';
import { removeUnreferencedFiles, saveClientFiles } from '../clients/clientFiles';
import { recordVisit } from '../clients/clientRepository';
import type {
  ShortlistAddition,
  ShortlistItem,
  SnapshotAddition,
  SnapshotDetails,
} from './shortlistItem';

interface ShortlistColumns extends Omit<ShortlistItem, 'snapshot' | 'favourite'> {
  snapshotPath: string | null;
  snapshotDetails: string | null;
  favourite: number;
}

const ID_LIST_SQL = 'id IN (SELECT value FROM json_each(?))';

function toItem({
  snapshotPath,
  snapshotDetails,
  favourite,
  ...item
}: ShortlistColumns): ShortlistItem {
  const snapshot =
    snapshotPath === null || snapshotDetails === null
      ? null
      : { ...(JSON.parse(snapshotDetails) as SnapshotDetails), filePath: snapshotPath };
  return { ...item, snapshot, favourite: favourite === 1 };
}

/** Returns the items in the order they were added. A withdrawn colour counts as discontinued. */
export async function getShortlist(
  database: SqlExecutor,
  clientId: string,
): Promise<ShortlistItem[]> {
  const rows = await database.selectRows<ShortlistColumns>(
    `SELECT items.id, frameId, variantId, supplierName, items.modelName, items.code, colourName,
       sizeLabel, snapshotPath, snapshotDetails, favourite,
       coalesce(variant.value ->> 'thumbnailUrl', items.thumbnailUrl) AS thumbnailUrl,
       coalesce(
         ${getUnavailableReasonSql('items.frameId', 'items.supplierId')},
         iif(variant.value IS NULL, 'discontinued', NULL)
       ) AS unavailableReason
     FROM shortlist_items AS items
     LEFT JOIN frames ON frames.id = items.frameId
     LEFT JOIN json_each(frames.variants) AS variant ON variant.value ->> 'id' = items.variantId
     WHERE clientId = ?
     ORDER BY items.rowid`,
    [clientId],
  );
  return rows.map(toItem);
}

function insertItem(
  transaction: SqlExecutor,
  itemId: string,
  { clientId, frame, variant, source }: ShortlistAddition,
): Promise<void> {
  return transaction.execute(
    `INSERT INTO shortlist_items (id, clientId, frameId, variantId, supplierId, supplierName,
       modelName, code, colourName, sizeLabel, thumbnailUrl, source, favourite, createdAt)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, 0, ?)`,
    [
      itemId,
      clientId,
      frame.id,
      variant.id,
      frame.supplierId,
      frame.supplierName,
      frame.modelName,
      frame.code,
      variant.colourName,
      formatSizeLabel(frame),
      variant.thumbnailUrl,
      source,
      new Date().toISOString(),
    ],
  );
}

/** Returns the id of the item that takes `addition`, which is inserted if none qualifies. */
async function findOrInsertItem(
  { services }: Account,
  transaction: SqlExecutor,
  addition: ShortlistAddition,
  reuse: 'anyItem' | 'itemWithoutSnapshot',
): Promise<string> {
  const { clientId, variant, source } = addition;
  const existingItem = await transaction.selectRow<{ id: string }>(
    `SELECT id FROM shortlist_items
     WHERE clientId = ? AND variantId = ? AND (? OR snapshotPath IS NULL) ORDER BY rowid`,
    [clientId, variant.id, Number(reuse === 'anyItem')],
  );
  const itemId = existingItem?.id ?? services.crypto.createUuid();
  if (!existingItem) {
    await insertItem(transaction, itemId, addition);
  }
  if (source === 'client') {
    await transaction.execute('UPDATE shortlist_items SET favourite = 1 WHERE id = ?', [itemId]);
  }
  await recordVisit(transaction, clientId);
  return itemId;
}

/** Adding the same frame and colour twice makes one item. */
export async function addToShortlist(account: Account, addition: ShortlistAddition): Promise<void> {
  await account.database.runTransaction(transaction =>
    findOrInsertItem(account, transaction, addition, 'anyItem'),
  );
}

/** Fills the item for this frame and colour if it has no snapshot, and otherwise adds another. */
export function saveSnapshot(account: Account, addition: SnapshotAddition): Promise<void> {
  return saveClientFiles(account, [addition.snapshotUri], async (transaction, [path]) => {
    const itemId = await findOrInsertItem(account, transaction, addition, 'itemWithoutSnapshot');
    await transaction.execute(
      'UPDATE shortlist_items SET snapshotPath = ?, snapshotDetails = ? WHERE id = ?',
      [path, JSON.stringify(addition.details), itemId],
    );
  });
}

export async function removeShortlistItems(account: Account, itemIds: string[]): Promise<void> {
  await account.database.execute(`DELETE FROM shortlist_items WHERE ${ID_LIST_SQL}`, [
    JSON.stringify(itemIds),
  ]);
  await removeUnreferencedFiles(account);
}

/**
 * Drops the client's snapshots and merges the items of each frame and colour into the first. It is
 * a favourite if any of them was, and a staff item if any of them was.
 */
export async function clearSnapshots(transaction: SqlExecutor, clientId: string): Promise<void> {
  await transaction.execute(
    `UPDATE shortlist_items AS items
     SET snapshotPath = NULL, snapshotDetails = NULL, (favourite, source) = (
       SELECT max(favourite), iif(max(source = 'retailer'), 'retailer', 'client')
       FROM shortlist_items WHERE clientId = items.clientId AND variantId = items.variantId
     )
     WHERE clientId = ?`,
    [clientId],
  );
  await transaction.execute(
    `DELETE FROM shortlist_items WHERE clientId = ? AND rowid NOT IN (
       SELECT min(rowid) FROM shortlist_items WHERE clientId = ? GROUP BY variantId
     )`,
    [clientId, clientId],
  );
}

/** Deletes only the items that the client added and that have no snapshot. */
export function removeFavourites({ database }: Account, itemIds: string[]): Promise<void> {
  const parameters = [JSON.stringify(itemIds)];
  return database.runTransaction(async transaction => {
    await transaction.execute(
      `DELETE FROM shortlist_items
       WHERE ${ID_LIST_SQL} AND source = 'client' AND snapshotPath IS NULL`,
      parameters,
    );
    await transaction.execute(
      `UPDATE shortlist_items SET favourite = 0 WHERE ${ID_LIST_SQL}`,
      parameters,
    );
  });
}
