import type { SqlConnection, SqlValue } from '../platform/sqlite';

export interface SqlExecutor {
  execute(sql: string, parameters?: SqlValue[]): Promise<void>;
  selectRows<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
  selectRow<Row>(sql: string, parameters?: SqlValue[]): Promise<Row | null>;
}

export interface Database extends SqlExecutor {
  /**
   * Commits when `work` resolves and rolls back when it rejects. `work` must use only
   * `transaction`: a call on the database itself waits for `work` to end.
   */
  runTransaction<Result>(work: (transaction: SqlExecutor) => Promise<Result>): Promise<Result>;
  close(): Promise<void>;
}

/** Runs `work` between BEGIN and COMMIT on a connection that nothing else is using. */
export async function runAtomically<Result>(
  connection: SqlConnection,
  work: () => Promise<Result>,
): Promise<Result> {
  await connection.executeScript('BEGIN IMMEDIATE');
  try {
    const result = await work();
    await connection.executeScript('COMMIT');
    return result;
  } catch (error) {
    // After a full disk SQLite has already rolled back, and ROLLBACK itself fails.
    await connection.executeScript('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

/**
 * Serialises all access to `connection`, so that no statement lands inside another caller's
 * transaction and is rolled back with it.
 */
export function createDatabase(connection: SqlConnection): Database {
  const executor: SqlExecutor = {
    execute: (sql, parameters = []) => connection.execute(sql, parameters),
    selectRows: (sql, parameters = []) => connection.selectRows(sql, parameters),
    selectRow: async <Row>(sql: string, parameters: SqlValue[] = []) =>
      (await connection.selectRows<Row>(sql, parameters))[0] ?? null,
  };

  let queueTail: Promise<unknown> = Promise.resolve();
  function enqueueTask<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = queueTail.then(task);
    queueTail = result.catch(() => undefined);
    return result;
  }

  return {
    execute: (sql, parameters) => enqueueTask(() => executor.execute(sql, parameters)),
    selectRows: (sql, parameters) => enqueueTask(() => executor.selectRows(sql, parameters)),
    selectRow: (sql, parameters) => enqueueTask(() => executor.selectRow(sql, parameters)),
    runTransaction: work => enqueueTask(() => runAtomically(connection, () => work(executor))),
    close: () => enqueueTask(() => connection.close()),
  };
}
