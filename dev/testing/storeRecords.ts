import { enqueueRecords } from '@/db/outboxRepository';
import { upsertRecords } from '@/db/recordRepository';
import type { ServiceContext } from '@/services/context';
import type { DataRecord } from '@/types/records';

/** Stores and queues `records` with the versions that they have, as if earlier local writes had made them. */
export async function storeRecords(context: ServiceContext, records: readonly DataRecord[]): Promise<void> {
  await context.database.runWrite(async (sql) => {
    await upsertRecords(sql, records);
    await enqueueRecords(sql, records);
  });
  context.changes.notifyListeners('local');
}
