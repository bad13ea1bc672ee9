import { chunk } from 'es-toolkit/array';

import type { DataRecord, RecordOfType, RecordType } from '@/types/records';
import type { SqlConnection, SqlValue } from '@/types/sql';

import { buildRecordExpression, encodeRow, listColumns } from './rowCodec';

export const RECORD_TYPES: readonly RecordType[] = ['category', 'task', 'subtask', 'occurrence', 'subtaskOccurrence'];

/** Follows `IN`, and takes one parameter: a JSON array of any length. */
export const JSON_LIST = '(SELECT value FROM json_each(?))';

const UPSERT_CHUNK_SIZE = 1000;

/** Returns the records of the table `type` that `clauses` (`WHERE …`, `ORDER BY …`) select. */
export async function selectRecords<Type extends RecordType>(
  sql: SqlConnection,
  type: Type,
  clauses: string,
  parameters: SqlValue[] = [],
): Promise<RecordOfType<Type>[]> {
  const query = `SELECT ${buildRecordExpression(type)} AS record FROM ${type} ${clauses}`;
  const rows = await sql.queryRows<{ record: string }>(query, parameters);
  return rows.map((row) => JSON.parse(row.record) as RecordOfType<Type>);
}

/** Returns the stored versions of `keys` by id, tombstones included. */
export async function findRecords(
  sql: SqlConnection,
  keys: readonly Pick<DataRecord, 'type' | 'id'>[],
): Promise<Map<string, DataRecord>> {
  const recordsById = new Map<string, DataRecord>();
  for (const type of RECORD_TYPES) {
    const ids = keys.filter((key) => key.type === type).map((key) => key.id);
    if (ids.length === 0) continue;
    const records = await selectRecords(sql, type, `WHERE id IN ${JSON_LIST}`, [JSON.stringify(ids)]);
    for (const record of records) recordsById.set(record.id, record);
  }
  return recordsById;
}

/** Stores `records` as they are. A local edit goes through `writeRecords`, which also stamps and queues them. */
export async function upsertRecords(sql: SqlConnection, records: readonly DataRecord[]): Promise<void> {
  for (const type of RECORD_TYPES) {
    const columns = listColumns(type);
    // "WHERE true" keeps SQLite from parsing ON CONFLICT as a join constraint.
    const statement = `
      INSERT INTO ${type} (${columns.join(', ')})
      SELECT ${columns.map((column) => `value ->> '${column}'`).join(', ')} FROM json_each(?) WHERE true
      ON CONFLICT (id) DO UPDATE SET ${columns.map((column) => `${column} = excluded.${column}`).join(', ')}`;
    const recordsOfType = records.filter((record) => record.type === type);
    for (const batch of chunk(recordsOfType, UPSERT_CHUNK_SIZE)) {
      await sql.runStatement(statement, [JSON.stringify(batch.map(encodeRow))]);
    }
  }
}
