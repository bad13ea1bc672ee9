import type { SqlConnection } from '@/types/sql';

/** Returns the JSON value stored under `key`. Settings belong to one device and do not sync. */
export async function readSetting<Value>(sql: SqlConnection, key: string): Promise<Value | undefined> {
  const [row] = await sql.queryRows<{ value: string }>('SELECT value FROM setting WHERE key = ?', [key]);
  return row && (JSON.parse(row.value) as Value);
}

export async function writeSetting(sql: SqlConnection, key: string, value: unknown): Promise<void> {
  await sql.runStatement(
    'INSERT INTO setting (key, value) VALUES (?, ?) ON CONFLICT (key) DO UPDATE SET value = excluded.value',
    [key, JSON.stringify(value)],
  );
}
