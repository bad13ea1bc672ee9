import type { PullResponse, PushRequest } from '@/api/generated/types.gen';
import { SYNC_FORMAT_VERSION } from '@/constants/sync';
import { createId } from '@/domain/ids';
import { isNewerVersion, toDeletionMarker } from '@/domain/merge';
import { advanceTimestamp } from '@/domain/versions';
import type { Timestamp } from '@/types/dates';
import type { SyncRecord } from '@/types/sync';

type BatchContent = Omit<PushRequest, 'epoch'>;

/** Small, so that ordinary tests page. */
const MAX_PAGE_BATCHES = 2;

/** The cloud storage of one account together with the relay's index of it. */
export interface MemoryAccount {
  readonly accountKey: string;
  getEpoch(): string;
  /** Returns the commit time. */
  appendBatch(content: BatchContent): Timestamp;
  readPage(since: Timestamp | null): PullResponse;
  /** Returns every stored version in commit order. */
  listRecords(): SyncRecord[];
  /** Starts a new epoch, as the relay does after it loses its index. */
  rebuildIndex(): void;
  /** Deletes every batch, as a user can in the storage settings of the cloud account. */
  emptyCloud(): void;
  /** Drops superseded versions and replaces tombstones older than `cutoff` with markers. */
  compactBatches(cutoff: Timestamp): void;
}

export function createMemoryAccount(accountKey: string): MemoryAccount {
  let epoch = createId();
  let batches: (BatchContent & { committedAt: Timestamp })[] = [];
  let lastCommittedAt: Timestamp | undefined;

  const account: MemoryAccount = {
    accountKey,
    getEpoch: () => epoch,
    appendBatch: ({ formatVersion, records }) => {
      lastCommittedAt = advanceTimestamp(lastCommittedAt, new Date().toISOString());
      batches.push({ formatVersion, records, committedAt: lastCommittedAt });
      return lastCommittedAt;
    },
    readPage: (since) => {
      const unreadBatches = batches.filter((batch) => since === null || batch.committedAt > since);
      const pageBatches = unreadBatches.slice(0, MAX_PAGE_BATCHES);
      return {
        formatVersion: Math.max(SYNC_FORMAT_VERSION, ...pageBatches.map((batch) => batch.formatVersion)),
        records: pageBatches.flatMap((batch) => batch.records),
        since: pageBatches.at(-1)?.committedAt ?? since,
        hasMore: pageBatches.length < unreadBatches.length,
        epoch,
        accountKey,
      };
    },
    listRecords: () => batches.flatMap((batch) => batch.records),
    rebuildIndex: () => {
      epoch = createId();
    },
    emptyCloud: () => {
      batches = [];
      account.rebuildIndex();
    },
    compactBatches: (cutoff) => {
      const newestRecords = new Map<string, SyncRecord>();
      for (const record of account.listRecords()) {
        const newest = newestRecords.get(record.id);
        if (!newest || isNewerVersion(record, newest)) newestRecords.set(record.id, record);
      }
      for (const batch of batches) {
        batch.records = batch.records
          .filter((record) => record === newestRecords.get(record.id))
          .map((record) => {
            const isExpired = record.type !== 'deletionMarker' && record.deleted && record.updatedAt < cutoff;
            return isExpired ? toDeletionMarker(record) : record;
          });
      }
      batches = batches.filter((batch) => batch.records.length > 0);
    },
  };
  return account;
}
