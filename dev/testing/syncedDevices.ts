import { findSyncRecords } from '@/db/syncRecordRepository';
import type { ServiceContext } from '@/services/context';
import { syncOnce } from '@/services/sync/syncOnce';
import type { RecordKey, SyncRecord } from '@/types/sync';

import { createMemoryRelayAccess, type MemoryRelayAccess, type MemoryRelayOptions } from './memoryRelayAccess';
import { createTestDevice, type TestDevice, type TestDeviceOptions } from './testDevice';
import { createMemoryServer, type MemoryServer } from '../syncServer/memoryServer';

export interface SyncedDevice extends TestDevice {
  relay: MemoryRelayAccess;
}

interface SyncedPair {
  server: MemoryServer;
  phone: SyncedDevice;
  tablet: SyncedDevice;
}

/** Returns a device whose relay is `server`. It has not synced yet. */
export async function createSyncedDevice(
  server: MemoryServer,
  options: TestDeviceOptions & Pick<MemoryRelayOptions, 'account'> = {},
): Promise<SyncedDevice> {
  const relay = createMemoryRelayAccess({ server, account: options.account });
  return { ...(await createTestDevice({ ...options, adapters: { ...options.adapters, relay } })), relay };
}

/** Runs one sync on each of `devices`, in order. */
export async function syncDevices(...devices: ServiceContext[]): Promise<void> {
  for (const device of devices) await syncOnce(device);
}

/** Returns two devices of one account that both hold `records` and have nothing left to sync. */
export async function createSyncedPair({
  now,
  records,
}: Pick<TestDeviceOptions, 'now' | 'records'> = {}): Promise<SyncedPair> {
  const server = createMemoryServer();
  const phone = await createSyncedDevice(server, { now, records });
  const tablet = await createSyncedDevice(server, { now });
  await syncDevices(phone, tablet, phone);
  server.requestLog.length = 0;
  return { server, phone, tablet };
}

/** Returns the record, tombstone or deletion marker that `device` stores for `key`. */
export async function readRecord(device: ServiceContext, key: RecordKey): Promise<SyncRecord | undefined> {
  return (await device.database.runRead((sql) => findSyncRecords(sql, [key]))).get(key.id);
}
