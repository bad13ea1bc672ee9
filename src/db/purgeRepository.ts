import type { Timestamp } from '@/types/dates';
import type { DataRecord, Task } from '@/types/records';
import type { SqlConnection } from '@/types/sql';

import { JSON_LIST, RECORD_TYPES, selectRecords } from './recordRepository';

/** The record types that belong to another record. A type precedes the types that belong to it. */
export const CHILD_TABLES = [
  { type: 'subtask', parentType: 'task' },
  { type: 'occurrence', parentType: 'task' },
  { type: 'subtaskOccurrence', parentType: 'subtask' },
] as const;

export function findTaskTombstones(sql: SqlConnection, ids: readonly string[]): Promise<Task[]> {
  return selectRecords(sql, 'task', `WHERE id IN ${JSON_LIST} AND deleted = 1`, [JSON.stringify(ids)]);
}

export async function listTombstonesBefore(sql: SqlConnection, cutoff: Timestamp): Promise<DataRecord[]> {
  let tombstones: DataRecord[] = [];
  for (const type of RECORD_TYPES) {
    tombstones = tombstones.concat(await selectRecords(sql, type, 'WHERE deleted = 1 AND updatedAt < ?', [cutoff]));
  }
  return tombstones;
}

/** Returns the records whose parent has been replaced by a deletion marker. */
export function listOrphans(
  sql: SqlConnection,
  { type, parentType }: (typeof CHILD_TABLES)[number],
): Promise<DataRecord[]> {
  const clauses = `WHERE ${parentType}Id IN (SELECT id FROM deletionMarker WHERE recordType = ?)`;
  return selectRecords(sql, type, clauses, [parentType]);
}
