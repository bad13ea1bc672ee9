import type { SqlConnection } from '@/types/sql';

export async function runTransaction<Result>(sql: SqlConnection, operation: () => Promise<Result>): Promise<Result> {
  await sql.executeScript('BEGIN IMMEDIATE');
  try {
    const result = await operation();
    await sql.executeScript('COMMIT');
    return result;
  } catch (error) {
    // After SQLITE_FULL or SQLITE_IOERR, SQLite has already rolled back and ROLLBACK fails. The first error is the cause.
    await sql.executeScript('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
