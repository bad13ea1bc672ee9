import type { SqlConnection } from '@/types/sql';

export type DatabaseFault = 'open' | 'read' | 'write' | null;

/** Wraps `openDatabase` so that the kind of operation that `getFault` names fails. */
export function injectDatabaseFaults(
  openDatabase: () => Promise<SqlConnection>,
  getFault: () => DatabaseFault,
): () => Promise<SqlConnection> {
  function runUnlessFaulty<Result>(fault: DatabaseFault, operation: () => Promise<Result>): Promise<Result> {
    return getFault() === fault ? Promise.reject(new Error(`Injected database fault=${fault}`)) : operation();
  }

  return async () => {
    const sql = await runUnlessFaulty('open', openDatabase);
    return {
      executeScript: (script) => sql.executeScript(script),
      runStatement: (statement, parameters) => runUnlessFaulty('write', () => sql.runStatement(statement, parameters)),
      queryRows: (query, parameters) => runUnlessFaulty('read', () => sql.queryRows(query, parameters)),
    };
  };
}
