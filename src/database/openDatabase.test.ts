import { createNodeServices } from '../../dev/stand-ins/createNodeServices';
import { NewerDatabaseError, openDatabase } from './openDatabase';

const PATH = 'test.db';
const CREATE_NOTES = 'CREATE TABLE notes (text TEXT)';
const ADD_COLUMN = 'ALTER TABLE notes ADD COLUMN author TEXT';

async function createDatabaseWithNote(sqlite, migrations) {
  const database = await openDatabase(sqlite, PATH, migrations);
  await database.execute("INSERT INTO notes (text) VALUES ('kept')");
  await database.close();
}

test('only the migrations that are new run, and rows are kept', async () => {
  const { sqlite } = createNodeServices();
  await createDatabaseWithNote(sqlite, [CREATE_NOTES]);

  const database = await openDatabase(sqlite, PATH, [CREATE_NOTES, ADD_COLUMN]);

  expect(await database.selectRows('SELECT * FROM notes')).toEqual([
    { text: 'kept', author: null },
  ]);
});

test('a migration that fails halfway changes nothing', async () => {
  const { sqlite } = createNodeServices();
  await createDatabaseWithNote(sqlite, [CREATE_NOTES]);

  const opening = openDatabase(sqlite, PATH, [CREATE_NOTES, 'DELETE FROM notes; NOT SQL']);

  await expect(opening).rejects.toThrow('syntax error');
  const database = await openDatabase(sqlite, PATH, [CREATE_NOTES]);
  expect(await database.selectRows('SELECT * FROM notes')).toEqual([{ text: 'kept' }]);
});

test('a database from a newer version is refused', async () => {
  const { sqlite } = createNodeServices();
  await createDatabaseWithNote(sqlite, [CREATE_NOTES, ADD_COLUMN]);

  await expect(openDatabase(sqlite, PATH, [CREATE_NOTES])).rejects.toThrow(NewerDatabaseError);
});

test("a write made during another caller's failing transaction is kept", async () => {
  const database = await openDatabase(createNodeServices().sqlite, PATH, [CREATE_NOTES]);

  await Promise.allSettled([
    database.runTransaction(async transaction => {
      await transaction.execute("INSERT INTO notes VALUES ('rolled back')");
      throw new Error('failed');
    }),
    database.execute("INSERT INTO notes VALUES ('kept')"),
  ]);

  expect(await database.selectRows('SELECT * FROM notes')).toEqual([{ text: 'kept' }]);
});
