import type { DeletionMarker } from '@/types/records';
import type { SqlConnection } from '@/types/sql';

import { JSON_LIST } from './recordRepository';

const MARKER_COLUMNS = `'deletionMarker' AS type, id, recordType, updatedAt, revisionId`;

/** Removes the markers of `ids` and returns them. An id has either a record or a marker, never both. */
export function removeDeletionMarkers(sql: SqlConnection, ids: readonly string[]): Promise<DeletionMarker[]> {
  return sql.queryRows(`DELETE FROM deletionMarker WHERE id IN ${JSON_LIST} RETURNING ${MARKER_COLUMNS}`, [
    JSON.stringify(ids),
  ]);
}
