import type { SqlConnection } from '@/types/sql';

import { INITIAL_SCHEMA } from './migrations/001-initial-schema';
import { runTransaction } from './transaction';

/** The script at index N upgrades `PRAGMA user_version` from N to N + 1. A released script never changes. */
const MIGRATIONS: readonly string[] = [INITIAL_SCHEMA];

export class NewerDatabaseError extends Error {
  constructor(storedVersion: number, supportedVersion: number) {
    super(`user_version=${storedVersion} exceeds supportedVersion=${supportedVersion}`);
  }
}

/** Runs the pending `migrations`, each in its own transaction. */
export async function migrateDatabase(sql: SqlConnection, migrations = MIGRATIONS): Promise<void> {
  const [row] = await sql.queryRows<{ user_version: number }>('PRAGMA user_version');
  const storedVersion = row?.user_version ?? 0;
  if (storedVersion > migrations.length) throw new NewerDatabaseError(storedVersion, migrations.length);
  for (const [index, script] of migrations.entries()) {
    if (index < storedVersion) continue;
    await runTransaction(sql, () => sql.executeScript(`${script}; PRAGMA user_version = ${index + 1}`));
  }
}
