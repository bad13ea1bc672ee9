import { Mutex } from 'async-mutex';

import type { SqlConnection } from '@/types/sql';

import { migrateDatabase } from './migrations';
import { runTransaction } from './transaction';

type Operation<Result> = (sql: SqlConnection) => Promise<Result>;

/**
 * Runs one operation at a time, because a transaction on expo-sqlite includes every statement that runs on its
 * connection. An operation that calls `runRead` or `runWrite` deadlocks; it passes its `sql` on instead.
 */
export interface Database {
  runRead<Result>(operation: Operation<Result>): Promise<Result>;
  /** Runs `operation` in a transaction. */
  runWrite<Result>(operation: Operation<Result>): Promise<Result>;
}

export async function prepareDatabase(sql: SqlConnection): Promise<Database> {
  // A negative cache_size is in KiB. 32 MiB holds the task table of 20,000 to-dos, which a search scans.
  await sql.executeScript('PRAGMA journal_mode = WAL; PRAGMA cache_size = -32768');
  await migrateDatabase(sql);
  const mutex = new Mutex();
  return {
    runRead: (operation) => mutex.runExclusive(() => operation(sql)),
    runWrite: (operation) => mutex.runExclusive(() => runTransaction(sql, () => operation(sql))),
  };
}
