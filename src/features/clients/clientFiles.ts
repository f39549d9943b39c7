import type { SqlExecutor } from '../../database/Database';
import type { Account } from '../../store/Account';

/**
 * Never rejects, since the caller's change is already committed. A file that cannot be removed or
 * unlisted stays listed, and the next call or launch tries again.
 */
async function removeListedFiles(
  { database, services }: Account,
  includesStaged: boolean,
): Promise<void> {
  const rows = await database
    .selectRows<{ path: string }>('SELECT path FROM unreferenced_files WHERE ? OR isStaged = 0', [
      Number(includesStaged),
    ])
    .catch(() => []);
  await Promise.allSettled(
    rows.map(async ({ path }) => {
      await services.files.remove(path);
      await database.execute('DELETE FROM unreferenced_files WHERE path = ?', [path]);
    }),
  );
}

/** Removes the files that deleted rows named. */
export function removeUnreferencedFiles(account: Account): Promise<void> {
  return removeListedFiles(account, false);
}

/**
 * Completes the saves and deletes that a kill interrupted. Call it before any save starts. It
 * depends on no write, so the app still opens on a full disk.
 */
export function recoverClientFiles(account: Account): Promise<void> {
  return removeListedFiles(account, true);
}

/**
 * Copies JPEG files into the account's directory, then runs `writeRows` with their paths in one
 * transaction. A failure or a kill at any step leaves the old state or the new one, and leaves
 * `sourceUris` in place for another attempt.
 */
export async function saveClientFiles(
  account: Account,
  sourceUris: string[],
  writeRows: (transaction: SqlExecutor, paths: string[]) => Promise<void>,
): Promise<void> {
  const { database, directory, services } = account;
  const paths = sourceUris.map(() => `${directory}/photos/${services.crypto.createUuid()}.jpg`);
  const pathList = JSON.stringify(paths);

  await database.execute(
    'INSERT INTO unreferenced_files (path, isStaged) SELECT value, 1 FROM json_each(?)',
    [pathList],
  );
  try {
    for (const [index, sourceUri] of sourceUris.entries()) {
      await services.files.copyFromUri(sourceUri, paths[index]);
    }
    await database.runTransaction(async transaction => {
      await writeRows(transaction, paths);
      await transaction.execute(
        'DELETE FROM unreferenced_files WHERE path IN (SELECT value FROM json_each(?))',
        [pathList],
      );
    });
  } catch (error) {
    await Promise.allSettled(paths.map(path => services.files.remove(path)));
    throw error;
  }
  await removeUnreferencedFiles(account);
}
