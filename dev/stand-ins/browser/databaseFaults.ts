import type { SqliteService, SqlValue } from '../../../src/platform/sqlite';
import { readSwitch } from './switches';

const POLL_INTERVAL_MS = 50;
const WRITE_STATEMENT = /^\s*(INSERT|UPDATE|DELETE)\b/i;

async function applyFault(sql: string): Promise<void> {
  if (WRITE_STATEMENT.test(sql)) {
    if (readSwitch('databaseFault') === 'full') {
      throw new Error('database or disk is full');
    }
    return;
  }
  while (readSwitch('databaseFault') === 'stall') {
    await new Promise(resolve => setTimeout(resolve, POLL_INTERVAL_MS));
  }
  if (readSwitch('databaseFault') === 'fail') {
    throw new Error('disk I/O error');
  }
}

/** Makes `sqlite` obey the `databaseFault` switch. */
export function addDatabaseFaults(sqlite: SqliteService): SqliteService {
  return {
    async openConnection(path) {
      const connection = await sqlite.openConnection(path);
      return {
        ...connection,
        async execute(sql, parameters) {
          await applyFault(sql);
          await connection.execute(sql, parameters);
        },
        async selectRows<Row>(sql: string, parameters: SqlValue[]) {
          await applyFault(sql);
          return connection.selectRows<Row>(sql, parameters);
        },
      };
    },
  };
}
