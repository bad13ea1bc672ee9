import { openMemoryDatabase } from '@dev/testing/memoryDatabase';

import { migrateDatabase, NewerDatabaseError } from './migrations';

const FIRST = `CREATE TABLE note (text TEXT); INSERT INTO note VALUES ('kept')`;

it('runs only the pending migrations', async () => {
  const sql = await openMemoryDatabase();
  await migrateDatabase(sql, [FIRST]);

  await migrateDatabase(sql, [FIRST, 'ALTER TABLE note ADD COLUMN size INTEGER DEFAULT 1']);

  expect(await sql.queryRows('SELECT * FROM note')).toEqual([{ text: 'kept', size: 1 }]);
});

it('leaves the database unchanged when a migration fails', async () => {
  const sql = await openMemoryDatabase();

  await expect(migrateDatabase(sql, [FIRST, 'DELETE FROM note; NOT SQL'])).rejects.toThrow('syntax error');

  expect(await sql.queryRows('SELECT * FROM note, pragma_user_version')).toEqual([{ text: 'kept', user_version: 1 }]);
});

it('refuses a database from a newer version', async () => {
  const sql = await openMemoryDatabase();
  await sql.executeScript('PRAGMA user_version = 999');

  await expect(migrateDatabase(sql)).rejects.toBeInstanceOf(NewerDatabaseError);
});
