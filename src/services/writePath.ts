import { removeDeletionMarkers } from '@/db/deletionMarkerRepository';
import { enqueueRecords } from '@/db/outboxRepository';
import { findRecords, upsertRecords } from '@/db/recordRepository';
import { toLocalDate } from '@/domain/dates';
import { advanceTimestamp, listChangedFields, revertChange, stampRecord, type WriteTimes } from '@/domain/versions';
import type { IsoDate, Timestamp } from '@/types/dates';
import type { Draft, RecordChange } from '@/types/records';
import type { SqlConnection } from '@/types/sql';

import type { ServiceContext } from './context';

export interface RecordWriter {
  /** For reads inside the transaction. */
  sql: SqlConnection;
  now: Timestamp;
  today: IsoDate;
  /** Stamps, stores and queues the `drafts` that differ from their stored version. `completionTime` defaults to `now`. */
  saveRecords: (drafts: readonly Draft[], completionTime?: Timestamp) => Promise<void>;
}

async function saveDrafts(sql: SqlConnection, drafts: readonly Draft[], times: WriteTimes): Promise<RecordChange[]> {
  const storedRecords = await findRecords(sql, drafts);
  const changedDrafts = drafts.filter((draft) => listChangedFields(storedRecords.get(draft.id), draft).length > 0);
  if (changedDrafts.length === 0) return [];

  // A record that replaces a deletion marker must supersede the marker's version.
  const changedIds = changedDrafts.map((draft) => draft.id);
  const markers = await removeDeletionMarkers(sql, changedIds);
  const markerTimes = new Map(markers.map((marker) => [marker.id, marker.updatedAt]));

  const changes = changedDrafts.map((draft) => {
    const before = storedRecords.get(draft.id);
    const now = advanceTimestamp(markerTimes.get(draft.id), times.now);
    return { before, after: stampRecord(draft, before, { ...times, now }) };
  });
  const records = changes.map((change) => change.after);
  await upsertRecords(sql, records);
  await enqueueRecords(sql, records);
  return changes;
}

/** The path of every local edit: one transaction, then one notification. The result can be passed to `undoChanges`. */
export async function writeRecords(
  context: ServiceContext,
  operation: (writer: RecordWriter) => Promise<void>,
): Promise<RecordChange[]> {
  let changes: RecordChange[] = [];
  await context.database.runWrite((sql) => {
    const now = context.adapters.clock.getNow().toISOString();
    return operation({
      sql,
      now,
      today: toLocalDate(now),
      saveRecords: async (drafts, completionTime = now) => {
        changes = changes.concat(await saveDrafts(sql, drafts, { now, completionTime }));
      },
    });
  });
  if (changes.length > 0) context.changes.notifyListeners('local');
  return changes;
}

/** Writes back only the fields that `changes` modified, so that later edits of other fields are kept. */
export function undoChanges(context: ServiceContext, changes: readonly RecordChange[]): Promise<RecordChange[]> {
  return writeRecords(context, async ({ sql, saveRecords }) => {
    const keys = changes.map((change) => change.after);
    const storedRecords = await findRecords(sql, keys);
    await saveRecords(
      changes.flatMap((change) => {
        const current = storedRecords.get(change.after.id);
        return current ? [revertChange(current, change)] : [];
      }),
    );
  });
}
