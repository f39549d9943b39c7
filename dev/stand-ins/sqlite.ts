import initSqlJs, { type Database, type SqlJsConfig } from 'sql.js';
import type { SqlConnection, SqliteService, SqlValue } from '../../src/platform/sqlite';
import type { VirtualDisk } from './VirtualDisk';

function selectRows<Row>(database: Database, sql: string, parameters: SqlValue[] = []): Row[] {
  const statement = database.prepare(sql);
  try {
    statement.bind(parameters);
    const rows: Row[] = [];
    while (statement.step()) {
      rows.push(statement.getAsObject() as Row);
    }
    return rows;
  } finally {
    statement.free();
  }
}

/** sql.js does not expose sqlite3_get_autocommit(), and BEGIN fails only inside a transaction. */
function isInTransaction(database: Database): boolean {
  try {
    database.exec('BEGIN; COMMIT');
    return false;
  } catch {
    return true;
  }
}

function createConnection(database: Database): SqlConnection {
  return {
    async executeScript(sql) {
      database.exec(sql);
    },
    async execute(sql, parameters) {
      selectRows(database, sql, parameters);
    },
    selectRows: async (sql, parameters) => selectRows(database, sql, parameters),
    close: async () => database.close(),
  };
}

/** Calls `save` after each commit and each write outside a transaction, before it resolves. */
function createSavingConnection(
  database: Database,
  save: (bytes: Uint8Array) => Promise<void>,
): SqlConnection {
  let isOpen = true;
  let savedChangeCount = 0;

  async function runAndSave<Result>(isWrite: boolean, run: () => Result): Promise<Result> {
    if (!isOpen) {
      throw new Error('The database connection is closed');
    }
    const result = run();
    // total_changes() detects a write made through `selectRows`, with a RETURNING clause.
    const changeCount = Number(database.exec('SELECT total_changes()')[0].values[0][0]);
    if ((isWrite || changeCount !== savedChangeCount) && !isInTransaction(database)) {
      savedChangeCount = changeCount;
      await save(database.export());
    }
    return result;
  }

  return {
    async executeScript(sql) {
      await runAndSave(true, () => database.exec(sql));
    },
    async execute(sql, parameters) {
      await runAndSave(true, () => selectRows(database, sql, parameters));
    },
    selectRows: (sql, parameters) => runAndSave(false, () => selectRows(database, sql, parameters)),
    async close() {
      isOpen = false;
      database.close();
    },
  };
}

/** Keeps each database as a file on `disk`. */
export function createSqliteService(disk: VirtualDisk, config?: SqlJsConfig): SqliteService {
  return {
    async openConnection(path) {
      const directory = path.split('/').slice(0, -1).join('/');
      if (directory && !disk.hasEntry(directory)) {
        throw new Error(`Unable to open database file: no directory ${directory}`);
      }
      const engine = await initSqlJs(config);
      if (!disk.hasEntry(path)) {
        await disk.writeEntry(path, new Uint8Array());
      }
      // sql.js writes into the array that it is given.
      const database = new engine.Database(new Uint8Array(disk.readFile(path)));
      return createSavingConnection(database, async bytes => {
        // A write to a file that was removed while open does not bring it back.
        if (disk.hasEntry(path)) {
          await disk.writeEntry(path, bytes);
        }
      });
    },
  };
}

/** Opens a new, empty database on each call and never saves it, which keeps property tests quick. */
export function createUnsavedSqliteService(): SqliteService {
  return {
    async openConnection() {
      const engine = await initSqlJs();
      return createConnection(new engine.Database());
    },
  };
}
