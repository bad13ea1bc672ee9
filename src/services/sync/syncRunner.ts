import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { EpochMismatchError } from '@/api/relayClient';
import type { Database } from '@/db/database';
import { readSyncCursor, writeLastSyncTime } from '@/db/syncSettingRepository';
import { toLocalDate } from '@/domain/dates';
import { SyncError } from '@/domain/syncFailure';
import type { IsoDate } from '@/types/dates';

import { restoreCheckedDays } from './scheduleRepair';
import type { ServiceContext } from '../context';
import { purgeExpiredTombstones } from '../purge';
import { pullChanges } from './pull';
import { pushChanges } from './push';

export interface SyncActivity {
  isSyncing: boolean;
  /** The outcome of the last sync that finished. */
  failure: SyncError | null;
}

/** Runs one sync at a time. */
interface SyncRunner {
  activity: StoreApi<SyncActivity>;
  /** Resolves after a sync that starts after this call. Calls during a sync share one follow-up. Never rejects. */
  runSync(): Promise<void>;
  /** Allows later syncs to merge with and upload to the cloud copy of `epoch`. */
  confirmEpoch(epoch: string): void;
}

function toSyncError(error: unknown): SyncError {
  if (error instanceof SyncError) return error;
  console.warn(error);
  return new SyncError('deviceFailure');
}

function createSyncRunner(context: ServiceContext): SyncRunner {
  const { adapters, database } = context;
  const activity = createStore<SyncActivity>(() => ({ isSyncing: false, failure: null }));
  const mutex = new Mutex();
  let queuedSync: Promise<void> | null = null;
  let confirmedEpoch: string | null = null;
  let lastRepairedSince: string | null = null;
  let lastPurgeDate: IsoDate | null = null;

  async function purgeOncePerDay(): Promise<void> {
    const today = toLocalDate(adapters.clock.getNow());
    if (lastPurgeDate !== today) await purgeExpiredTombstones(context);
    lastPurgeDate = today;
  }

  async function repairOncePerCursor(): Promise<void> {
    const since = (await database.runRead(readSyncCursor))?.since ?? null;
    if (since !== lastRepairedSince) await restoreCheckedDays(context);
    lastRepairedSince = since;
  }

  async function exchangeChanges(): Promise<void> {
    const epoch = await pullChanges(context, confirmedEpoch);
    await repairOncePerCursor();
    await purgeOncePerDay();
    await pushChanges(context, epoch);
    await database.runWrite((sql) => writeLastSyncTime(sql, adapters.clock.getNow().toISOString()));
  }

  async function syncWithRelay(): Promise<void> {
    try {
      await exchangeChanges();
    } catch (error) {
      if (error instanceof EpochMismatchError) return exchangeChanges();
      // No other device can have restored a task of a device that has never pulled.
      if (!(await database.runRead(readSyncCursor))) await purgeOncePerDay();
      throw error;
    }
  }

  async function runQueuedSync(): Promise<void> {
    queuedSync = null;
    if (adapters.relay.url === undefined) return purgeOncePerDay().catch(console.warn);
    activity.setState({ isSyncing: true });
    const failure = await syncWithRelay().then(() => null, toSyncError);
    activity.setState({ isSyncing: false, failure });
  }

  return {
    activity,
    runSync: () => (queuedSync ??= mutex.runExclusive(runQueuedSync)),
    confirmEpoch: (epoch) => {
      confirmedEpoch = epoch;
    },
  };
}

const runners = new WeakMap<Database, SyncRunner>();

/** Returns the one runner of the context's database, which screens and background handlers share. */
export function getSyncRunner(context: ServiceContext): SyncRunner {
  const runner = runners.get(context.database) ?? createSyncRunner(context);
  runners.set(context.database, runner);
  return runner;
}
