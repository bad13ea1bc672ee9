import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlConnection } from '@/types/sql';

export async function openSqliteDatabase(): Promise<SqlConnection> {
  const database = await openDatabaseAsync('dayhue.db');
  return {
    executeScript: (script) => database.execAsync(script),
    runStatement: async (statement, parameters = []) => {
      await database.runAsync(statement, parameters);
    },
    queryRows: (query, parameters = []) => database.getAllAsync(query, parameters),
  };
}
