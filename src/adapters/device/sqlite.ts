import { openDatabaseAsync, type SQLiteStatement } from 'expo-sqlite';

import type { SqlConnection, SqlValue } from '@/types/sql';

export async function openSqliteDatabase(): Promise<SqlConnection> {
  const database = await openDatabaseAsync('dayhue.db');
  const idleStatements = new Map<string, SQLiteStatement[]>();

  /** Reuses a prepared statement, which saves compiling `source` and two of the five native calls of a query. */
  async function runPrepared<Result>(
    source: string,
    operation: (statement: SQLiteStatement) => Promise<Result>,
  ): Promise<Result> {
    const statement = idleStatements.get(source)?.pop() ?? (await database.prepareAsync(source));
    try {
      const result = await operation(statement);
      idleStatements.set(source, [...(idleStatements.get(source) ?? []), statement]);
      return result;
    } catch (error) {
      await statement.finalizeAsync();
      throw error;
    }
  }

  return {
    executeScript: (script) => database.execAsync(script),
    runStatement: async (source, parameters = []) => {
      await runPrepared(source, (statement) => statement.executeAsync(parameters));
    },
    queryRows: <Row>(source: string, parameters: SqlValue[] = []) =>
      runPrepared(source, async (statement) => (await statement.executeAsync<Row>(parameters)).getAllAsync()),
  };
}
