import { readFileSync } from 'node:fs';

import initSqlJs from 'sql.js';

import type { SqlConnection, SqlValue } from '@/types/sql';

const wasmBinary = new Uint8Array(readFileSync(require.resolve('sql.js/dist/sql-wasm.wasm'))).buffer;
const sqlJs = initSqlJs({ wasmBinary });

/** Opens an empty in-memory SQLite database. */
export async function openMemoryDatabase(): Promise<SqlConnection> {
  const database = new (await sqlJs).Database();
  return {
    executeScript: async (script) => void database.exec(script),
    runStatement: async (statement, parameters = []) => void database.run(statement, parameters),
    queryRows: async <Row>(query: string, parameters: SqlValue[] = []) => {
      const statement = database.prepare(query, parameters);
      const rows: Row[] = [];
      while (statement.step()) rows.push(statement.getAsObject() as Row);
      statement.free();
      return rows;
    },
  };
}
