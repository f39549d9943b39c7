export type SqlValue = string | number | null;

export interface SqlConnection {
  /** Runs one or more statements that take no parameters. */
  executeScript(sql: string): Promise<void>;
  execute(sql: string, parameters: SqlValue[]): Promise<void>;
  selectRows<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]>;
  close(): Promise<void>;
}

export interface SqliteService {
  /** Opens or creates the database file at a `FileService` path whose directory exists. */
  openConnection(path: string): Promise<SqlConnection>;
}
