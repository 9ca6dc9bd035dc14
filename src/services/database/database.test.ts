import { openTestConnection } from '../../../test/testDatabase';
import { Database } from './database';

const createNotes = 'CREATE TABLE notes (text TEXT)';
const insertNote = 'INSERT INTO notes (text) VALUES (?)';

test('a later migration keeps the rows of an earlier version', async () => {
  const connection = openTestConnection();
  await new Database(() => connection, [createNotes]).runAsync(insertNote, ['first']);
  const database = new Database(
    () => connection,
    [createNotes, 'ALTER TABLE notes ADD rank INTEGER'],
  );
  expect(await database.getAllAsync('SELECT * FROM notes', [])).toEqual([
    { text: 'first', rank: null },
  ]);
});

test("a failed transaction does not roll back another caller's write", async () => {
  const database = new Database(openTestConnection, [createNotes]);
  await Promise.allSettled([
    database.runTransaction(async (transaction) => {
      await transaction.runAsync(insertNote, ['rolled back']);
      throw new Error('Simulated failure.');
    }),
    database.runAsync(insertNote, ['committed']),
  ]);
  expect(await database.getAllAsync('SELECT * FROM notes', [])).toEqual([{ text: 'committed' }]);
});

test('a failed open is attempted again by the next operation', async () => {
  const openConnection = jest.fn(openTestConnection).mockRejectedValueOnce(new Error('Disk full.'));
  const database = new Database(openConnection, [createNotes]);
  await expect(database.runAsync(insertNote, ['first'])).rejects.toThrow('Disk full.');
  await expect(database.runAsync(insertNote, ['second'])).resolves.toEqual({ changes: 1 });
});

test('deleteAllRows empties tables that reference each other', async () => {
  const database = new Database(openTestConnection, [
    `CREATE TABLE parents (id PRIMARY KEY); CREATE TABLE children (parent_id REFERENCES parents);
     INSERT INTO parents VALUES (1); INSERT INTO children VALUES (1)`,
  ]);
  await database.deleteAllRows();
  expect(
    await database.getAllAsync('SELECT * FROM parents UNION SELECT * FROM children', []),
  ).toEqual([]);
});

test('writes are rejected between suspendWrites and resumeWrites', async () => {
  const database = new Database(openTestConnection, [createNotes]);
  database.suspendWrites();
  await expect(database.runAsync(insertNote, ['first'])).rejects.toThrow('suspended');
  await expect(database.runTransaction(() => Promise.resolve())).rejects.toThrow('suspended');
  database.resumeWrites();
  await expect(database.runAsync(insertNote, ['second'])).resolves.toEqual({ changes: 1 });
});
