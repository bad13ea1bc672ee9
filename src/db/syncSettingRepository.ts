import type { Timestamp } from '@/types/dates';
import type { SqlConnection } from '@/types/sql';
import type { SyncCursor } from '@/types/sync';

import { readSetting, writeSetting } from './settingRepository';

const CURSOR_KEY = 'syncCursor';
const LAST_SYNC_KEY = 'lastSyncAt';

/** Returns `undefined` on a device that has never pulled. */
export function readSyncCursor(sql: SqlConnection): Promise<SyncCursor | undefined> {
  return readSetting(sql, CURSOR_KEY);
}

export function writeSyncCursor(sql: SqlConnection, cursor: SyncCursor): Promise<void> {
  return writeSetting(sql, CURSOR_KEY, cursor);
}

export function readLastSyncTime(sql: SqlConnection): Promise<Timestamp | undefined> {
  return readSetting(sql, LAST_SYNC_KEY);
}

export function writeLastSyncTime(sql: SqlConnection, lastSyncAt: Timestamp): Promise<void> {
  return writeSetting(sql, LAST_SYNC_KEY, lastSyncAt);
}
