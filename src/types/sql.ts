export type SqlValue = string | number | null;

/** An open SQLite connection. */
export interface SqlConnection {
  /** Runs one or more statements without parameters. */
  executeScript(script: string): Promise<void>;
  runStatement(statement: string, parameters?: SqlValue[]): Promise<void>;
  queryRows<Row>(query: string, parameters?: SqlValue[]): Promise<Row[]>;
}
