import type { SqlExecutor } from '../../database/Database';
import type { Account } from '../../store/Account';

/**
 * Removes the files that deleted rows named. A file that cannot be removed stays listed, and the
 * next call or launch tries again.
 */
export async function removeUnreferencedFiles({ database, services }: Account): Promise<void> {
  try {
    const rows = await database.selectRows<{ path: string }>(
      'SELECT path FROM unreferenced_files WHERE isStaged = 0',
    );
    for (const { path } of rows) {
      await services.files.remove(path);
      await database.execute('DELETE FROM unreferenced_files WHERE path = ?', [path]);
    }
  } catch {
    // The caller's change is already committed, so it must not be reported as failed.
  }
}

/** Completes the saves and deletes that a kill interrupted. Call it before any save starts. */
export async function recoverClientFiles(account: Account): Promise<void> {
  await account.database.execute('UPDATE unreferenced_files SET isStaged = 0 WHERE isStaged = 1');
  await removeUnreferencedFiles(account);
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
