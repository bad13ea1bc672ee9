import dayjs from 'dayjs';
import { clamp } from 'es-toolkit/math';

import { TOMBSTONE_RETENTION_DAYS } from '@/constants/limits';
import type { Timestamp } from '@/types/dates';
import type { DataRecord } from '@/types/records';

import { stampRecord } from './versions';

const HOURS_PER_DAY = 24;

/** Returns the number of started days until `tombstone` is purged, or 0 when the purge is due. */
export function countDaysUntilPurge(tombstone: DataRecord, now: Timestamp): number {
  const elapsedDayCount = Math.floor(dayjs(now).diff(tombstone.updatedAt, 'hour') / HOURS_PER_DAY);
  return clamp(TOMBSTONE_RETENTION_DAYS - elapsedDayCount, 0, TOMBSTONE_RETENTION_DAYS);
}

/** Returns `record` as a write at `now` that undoes a deletion at `deletedAt`. Its completion times are kept. */
export function reviveRecord(record: DataRecord, deletedAt: Timestamp, now: Timestamp): DataRecord {
  const tombstone = { ...record, deleted: true, updatedAt: deletedAt };
  const completionTime = 'at' in record ? record.at : now;
  return stampRecord({ ...record, deleted: false }, tombstone, { now, completionTime });
}

/** Each renewal adds 1 ms. No user changes a record again within this time. */
const MAX_RENEWAL_MS = 100;

/** Whether `version` is `record` or derives from it through `renewRecord` alone. */
export function isRenewalOf(version: Pick<DataRecord, 'updatedAt'>, record: DataRecord): boolean {
  return Date.parse(version.updatedAt) - Date.parse(record.updatedAt) <= MAX_RENEWAL_MS;
}

/** Returns the earliest version after `record`. It supersedes the deletion marker of `record`, and no later edit. */
export function renewRecord(record: DataRecord): DataRecord {
  return reviveRecord(record, record.updatedAt, record.updatedAt);
}
