import type { SqlConnection, SqliteService } from '../platform/sqlite';
import { createDatabase, type Database, runAtomically } from './Database';
import { migrations as allMigrations } from './migrations';

const CONNECTION_PRAGMAS = `
  PRAGMA foreign_keys = ON;
  -- Overwrites the pages of a deleted client.
  PRAGMA secure_delete = ON;
  -- Keeps statement journals and sorted client rows out of temporary files.
  PRAGMA temp_store = MEMORY;
  -- 24 MiB, allocated on demand, holds the catalog indexes at 50,000 frames.
  PRAGMA cache_size = -24576;
`;

export class NewerDatabaseError extends Error {
  constructor(storedVersion: number, supportedVersion: number) {
    super(`Database version ${storedVersion} is newer than supported version ${supportedVersion}`);
    this.name = 'NewerDatabaseError';
  }
}

async function applyMigrations(connection: SqlConnection, migrations: string[]): Promise<void> {
  const [{ user_version: storedVersion }] = await connection.selectRows<{ user_version: number }>(
    'PRAGMA user_version',
    [],
  );
  if (storedVersion > migrations.length) {
    throw new NewerDatabaseError(storedVersion, migrations.length);
  }
  for (let index = storedVersion; index < migrations.length; index++) {
    await runAtomically(connection, () =>
      connection.executeScript(`${migrations[index]}; PRAGMA user_version = ${index + 1}`),
    );
  }
}

/** Opens and migrates the database at `path`. A file that cannot be opened is left untouched. */
export async function openDatabase(
  sqlite: SqliteService,
  path: string,
  migrations: string[] = allMigrations,
): Promise<Database> {
  const connection = await sqlite.openConnection(path);
  try {
    await connection.executeScript(CONNECTION_PRAGMAS);
    await applyMigrations(connection, migrations);
  } catch (error) {
    await connection.close();
    throw error;
  }
  return createDatabase(connection);
}
