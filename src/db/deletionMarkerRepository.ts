import type { DeletionMarker } from '@/types/records';
import type { SqlConnection } from '@/types/sql';

import { JSON_LIST, RECORD_TYPES } from './recordRepository';

const MARKER_COLUMNS = `'deletionMarker' AS type, id, recordType, updatedAt, revisionId`;

export function findDeletionMarkers(sql: SqlConnection, ids: readonly string[]): Promise<DeletionMarker[]> {
  return sql.queryRows(`SELECT ${MARKER_COLUMNS} FROM deletionMarker WHERE id IN ${JSON_LIST}`, [JSON.stringify(ids)]);
}

/** Removes the markers of `ids` and returns them. An id has either a record or a marker, never both. */
export function removeDeletionMarkers(sql: SqlConnection, ids: readonly string[]): Promise<DeletionMarker[]> {
  return sql.queryRows(`DELETE FROM deletionMarker WHERE id IN ${JSON_LIST} RETURNING ${MARKER_COLUMNS}`, [
    JSON.stringify(ids),
  ]);
}

/** Stores `markers` and deletes the records that they replace. */
export async function upsertDeletionMarkers(sql: SqlConnection, markers: readonly DeletionMarker[]): Promise<void> {
  for (const type of RECORD_TYPES) {
    const rows = markers
      .filter((marker) => marker.recordType === type)
      .map((marker) => [marker.id, marker.updatedAt, marker.revisionId]);
    if (rows.length === 0) continue;
    const parameters = [JSON.stringify(rows)];
    await sql.runStatement(`DELETE FROM ${type} WHERE id IN (SELECT value ->> 0 FROM json_each(?))`, parameters);
    await sql.runStatement(
      `INSERT INTO deletionMarker (id, recordType, updatedAt, revisionId)
       SELECT value ->> 0, '${type}', value ->> 1, value ->> 2 FROM json_each(?) WHERE true
       ON CONFLICT (id) DO UPDATE SET updatedAt = excluded.updatedAt, revisionId = excluded.revisionId`,
      parameters,
    );
  }
}
