import { openDatabaseAsync } from 'expo-sqlite';
import type { SqliteService } from '../sqlite';
import { fileService } from './files';

export const sqliteService: SqliteService = {
  async openConnection(path) {
    // expo-sqlite appends `path` to the directory and parses the result as a URL. By default it
    // shares one connection, and so its open transaction, between callers that name the same file.
    const database = await openDatabaseAsync(
      path,
      { useNewConnection: true },
      fileService.getUri(''),
    );
    return {
      executeScript: sql => database.execAsync(sql),
      async execute(sql, parameters) {
        await database.runAsync(sql, parameters);
      },
      selectRows: (sql, parameters) => database.getAllAsync(sql, parameters),
      close: () => database.closeAsync(),
    };
  },
};
