import { readFileSync } from 'node:fs';

import { loadPreferences } from '@/services/preferences';
import { searchTodos } from '@/services/search';
import { dumpDatabase } from '@dev/testing/backupActions';
import { TODAY } from '@dev/testing/builders';
import { openMemoryDatabase } from '@dev/testing/memoryDatabase';
import { listTodosOn } from '@dev/testing/plannerActions';
import { createTestDevice } from '@dev/testing/testDevice';

import backup from '../../fixtures/backup/version-1.json';

async function openVersion1Device() {
  const sql = await openMemoryDatabase();
  await sql.executeScript(readFileSync('fixtures/sqlite/version-1.sql', 'utf8'));
  return createTestDevice({ adapters: { openDatabase: async () => sql } });
}

describe('a version 1 database', () => {
  it('keeps every record', async () => {
    const { records } = await dumpDatabase(await openVersion1Device());

    expect(new Set(records)).toEqual(new Set(backup.records));
  });

  it('keeps the changes that wait for sync', async () => {
    const { outbox } = await dumpDatabase(await openVersion1Device());

    expect(outbox).toHaveLength(backup.records.length);
  });

  it('keeps the preferences', async () => {
    expect(await loadPreferences(await openVersion1Device())).toMatchObject({ weekStart: 7, appearance: 'dark' });
  });

  it('lists a checked occurrence on its date', async () => {
    const todos = await listTodosOn(await openVersion1Device(), '2027-03-08');

    expect(todos).toMatchObject([{ title: 'Morning stretch', status: 'done', subtasks: [{ done: true }] }]);
  });

  it('matches a search with accents', async () => {
    const request = { query: 'Zoë', categoryFilter: undefined, today: TODAY, limit: 10 };

    const { sections } = await searchTodos(await openVersion1Device(), request);

    expect(sections).toMatchObject([{ todos: [{ title: 'Book the café' }] }]);
  });
});
