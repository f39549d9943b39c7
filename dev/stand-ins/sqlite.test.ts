import { createNodeDisk } from './node/disk';
import { createSqliteService } from './sqlite';

async function openWithTable() {
  const disk = createNodeDisk();
  const sqlite = createSqliteService(disk);
  const connection = await sqlite.openConnection('test.db');
  await connection.executeScript('CREATE TABLE notes (id INTEGER PRIMARY KEY)');
  const readSavedRows = async () =>
    (await sqlite.openConnection('test.db')).selectRows('SELECT id FROM notes', []);
  return { disk, connection, readSavedRows };
}

test('a write is on the disk when it resolves', async () => {
  const { connection, readSavedRows } = await openWithTable();

  await connection.execute('INSERT INTO notes VALUES (?)', [1]);

  expect(await readSavedRows()).toEqual([{ id: 1 }]);
});

test('a write that returns rows is on the disk when it resolves', async () => {
  const { connection, readSavedRows } = await openWithTable();

  await connection.selectRows('INSERT INTO notes VALUES (1) RETURNING id', []);

  expect(await readSavedRows()).toEqual([{ id: 1 }]);
});

test('an uncommitted write is not on the disk', async () => {
  const { connection, readSavedRows } = await openWithTable();
  await connection.executeScript('BEGIN');

  await connection.execute('INSERT INTO notes VALUES (1)', []);

  expect(await readSavedRows()).toEqual([]);
});

test('a transaction saves the database once', async () => {
  const { disk, connection } = await openWithTable();
  const writeEntry = jest.spyOn(disk, 'writeEntry');

  await connection.executeScript('BEGIN');
  await connection.execute('INSERT INTO notes VALUES (1)', []);
  await connection.execute('INSERT INTO notes VALUES (2)', []);
  await connection.executeScript('COMMIT');
  await connection.selectRows('SELECT id FROM notes', []);

  expect(writeEntry).toHaveBeenCalledTimes(1);
});

test('foreign keys stay enforced after a save', async () => {
  const { connection } = await openWithTable();
  await connection.executeScript('PRAGMA foreign_keys = ON');

  await connection.executeScript('CREATE TABLE links (noteId REFERENCES notes (id))');

  await expect(connection.execute('INSERT INTO links VALUES (7)', [])).rejects.toThrow(
    'FOREIGN KEY',
  );
});
