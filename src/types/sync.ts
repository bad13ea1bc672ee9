import type { Timestamp } from './dates';
import type { DataRecord } from './records';

export type { SyncRecord } from '@/api/generated/types.gen';

/** For a deletion marker, `type` is that of the record that it replaces. */
export type RecordKey = Pick<DataRecord, 'type' | 'id'>;

export type CloudProvider = 'icloud' | 'drive';

export type SyncState = 'idle' | 'syncing' | 'offline' | 'unavailable' | 'error';

/** The causes for which nothing is merged or uploaded until the user confirms. */
export type ConfirmationCause = 'accountChanged' | 'cloudEmptied';

export type FailureCause =
  | ConfirmationCause
  | 'offline'
  | 'noAccount'
  | 'timeout'
  | 'serviceFailure'
  | 'storageFull'
  | 'invalidRecord'
  | 'newerFormat'
  | 'deviceFailure';

export interface SyncStatus {
  syncState: SyncState;
  /** Why the last sync failed. It remains set while the next one runs. */
  failureCause: FailureCause | null;
  /** The epoch to pass to `confirmUpload` when `failureCause` is a `ConfirmationCause`. */
  unconfirmedEpoch: string | null;
  lastSyncAt: Timestamp | null;
  /** The number of records in the outbox. */
  pendingCount: number;
}

/** The position of this device in the change log of one cloud account. */
export interface SyncCursor {
  accountKey: string;
  epoch: string;
  since: Timestamp | null;
  /** Set from the first sight of an emptied cloud until the user confirms, even if another device refills it. */
  wasCloudEmptied?: boolean;
}
