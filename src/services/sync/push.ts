import { chunk } from 'es-toolkit/array';

import { pushBatch } from '@/api/relayClient';
import { MAX_PUSH_RECORDS } from '@/constants/sync';
import { dequeueRecords, listQueuedKeys } from '@/db/outboxRepository';
import { findSyncRecords } from '@/db/syncRecordRepository';
import { splitByBodySize } from '@/domain/pushBatches';

import type { ServiceContext } from '../context';

/** Sends the outbox in batches within the relay's limits. The database is free while a request is in flight. */
export async function pushChanges({ adapters, database }: ServiceContext, epoch: string): Promise<void> {
  for (const keys of chunk(await database.runRead(listQueuedKeys), MAX_PUSH_RECORDS)) {
    const recordsById = await database.runRead((sql) => findSyncRecords(sql, keys));
    for (const records of splitByBodySize([...recordsById.values()])) {
      await pushBatch(adapters.relay, epoch, records);
      await database.runWrite((sql) => dequeueRecords(sql, records));
    }
  }
}
