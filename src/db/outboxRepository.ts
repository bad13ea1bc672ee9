import type { DataRecord, DeletionMarker } from '@/types/records';
import type { SqlConnection } from '@/types/sql';

/** Queues `records` for the next push. The outbox holds the latest revision of each id. */
export async function enqueueRecords(
  sql: SqlConnection,
  records: readonly (DataRecord | DeletionMarker)[],
): Promise<void> {
  await sql.runStatement(
    `INSERT INTO outbox (id, type, revisionId)
     SELECT value ->> 0, value ->> 1, value ->> 2 FROM json_each(?) WHERE true
     ON CONFLICT (id) DO UPDATE SET type = excluded.type, revisionId = excluded.revisionId`,
    [JSON.stringify(records.map((record) => [record.id, record.type, record.revisionId]))],
  );
}
