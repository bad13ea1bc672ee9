import { readSyncCursor } from '@/db/syncSettingRepository';
import { SyncError } from '@/domain/syncFailure';
import type { SyncRecord } from '@/types/sync';
import { createMemoryServer, type Fault } from '@dev/syncServer/memoryServer';
import { buildTask } from '@dev/testing/builders';
import { TEST_ACCOUNT } from '@dev/testing/memoryRelayAccess';
import { storeRecords } from '@dev/testing/storeRecords';
import { createSyncedDevice, createSyncedPair, readRecord, syncDevices } from '@dev/testing/syncedDevices';

import { syncOnce } from './syncOnce';
import { loadSyncStatus } from './syncStatus';

jest.useFakeTimers();
afterEach(() => jest.restoreAllMocks());

const task = buildTask();

async function createDeviceWithChange() {
  const server = createMemoryServer();
  return { server, device: await createSyncedDevice(server, { records: [task] }) };
}

describe.each(['pull', 'push'] as const)('a failed %s', (endpoint) => {
  describe.each<[Fault, string, string]>([
    [{ drop: 'request' }, 'offline', 'offline'],
    [{ drop: 'response' }, 'offline', 'offline'],
    [{ status: 401 }, 'unavailable', 'noAccount'],
    [{ status: 403 }, 'unavailable', 'noAccount'],
    [{ status: 429, retryAfterSeconds: 30 }, 'error', 'serviceFailure'],
    [{ status: 502 }, 'error', 'serviceFailure'],
    [{ status: 503, retryAfterSeconds: 30 }, 'error', 'serviceFailure'],
    [{ status: 507 }, 'error', 'storageFull'],
  ])('with %j', (fault, syncState, failureCause) => {
    it(`sets syncState to ${syncState} and keeps the change queued`, async () => {
      const { server, device } = await createDeviceWithChange();
      server.setFault({ ...fault, endpoint });

      await syncOnce(device);

      expect(await loadSyncStatus(device)).toMatchObject({
        syncState,
        failureCause,
        pendingCount: 1,
        lastSyncAt: null,
      });
    });

    it('leads to one copy in the cloud after the next sync', async () => {
      const { server, device } = await createDeviceWithChange();
      server.setFault({ ...fault, endpoint });
      await syncOnce(device);

      server.setFault({});
      await syncOnce(device);

      expect(server.getAccount(TEST_ACCOUNT).listRecords()).toEqual([task]);
    });
  });
});

it('times out after 15 seconds', async () => {
  const { server, device } = await createDeviceWithChange();
  server.setFault({ delayMs: 60_000 });
  void syncOnce(device);

  await jest.advanceTimersByTimeAsync(14_999);
  expect(await loadSyncStatus(device)).toMatchObject({ syncState: 'syncing' });
  await jest.advanceTimersByTimeAsync(1);
  expect(await loadSyncStatus(device)).toMatchObject({ syncState: 'error', failureCause: 'timeout', pendingCount: 1 });
});

it('is offline when the account service is unreachable', async () => {
  const { device } = await createDeviceWithChange();
  jest.spyOn(device.relay.identity, 'fetchToken').mockRejectedValue(new SyncError('offline'));

  await syncOnce(device);

  expect(await loadSyncStatus(device)).toMatchObject({ syncState: 'offline', pendingCount: 1 });
});

it('sends no request without an account', async () => {
  const { server, device } = await createDeviceWithChange();
  device.relay.setAccount(null);

  await syncOnce(device);

  expect(await loadSyncStatus(device)).toMatchObject({ syncState: 'unavailable' });
  expect(server.requestLog).toEqual([]);
});

it('replaces a refused token and continues', async () => {
  const { device } = await createDeviceWithChange();
  jest.spyOn(device.relay.identity, 'fetchToken').mockResolvedValueOnce('drive.expired');

  await syncOnce(device);

  expect(device.relay.invalidatedTokens).toEqual(['drive.expired']);
  expect(await loadSyncStatus(device)).toMatchObject({ syncState: 'idle', pendingCount: 0 });
});

it('retries a refused request only once', async () => {
  const { server, device } = await createDeviceWithChange();
  server.setFault({ status: 401 });

  await syncOnce(device);

  expect(server.requestLog).toEqual(['pull', 'pull']);
});

it('drops nothing when the relay refuses a record', async () => {
  const device = await createSyncedDevice(createMemoryServer(), { records: [task, buildTask({ title: '' })] });

  await syncOnce(device);

  expect(await loadSyncStatus(device)).toMatchObject({
    syncState: 'error',
    failureCause: 'invalidRecord',
    pendingCount: 2,
  });
});

it.each(['GET', 'POST'])('does not take a proxy’s HTML page for the response to a %s', async (method) => {
  const { server, device } = await createDeviceWithChange();
  const { handleRequest } = server;
  server.handleRequest = async (request) =>
    request.method === method ? { status: 200, body: '<html>' } : handleRequest(request);

  await syncOnce(device);

  expect(await loadSyncStatus(device)).toMatchObject({ failureCause: 'serviceFailure', pendingCount: 1 });
});

it.each([
  ['a newer formatVersion', { formatVersion: 2, records: [task] }],
  [
    'an unknown record type',
    { formatVersion: 1, records: [task, { ...buildTask(), type: 'tag' } as unknown as SyncRecord] },
  ],
])('merges nothing and keeps the cursor when a page has %s', async (_name, batch) => {
  const { server, phone } = await createSyncedPair({ records: [buildTask()] });
  const cursor = await phone.database.runRead(readSyncCursor);
  server.getAccount(TEST_ACCOUNT).appendBatch(batch);

  await syncOnce(phone);

  expect(await loadSyncStatus(phone)).toMatchObject({ syncState: 'error', failureCause: 'newerFormat' });
  expect(await readRecord(phone, task)).toBeUndefined();
  expect(await phone.database.runRead(readSyncCursor)).toEqual(cursor);
});

it('pulls a page again after it could not be stored', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  const { phone, tablet } = await createSyncedPair();
  await storeRecords(phone, [task]);
  tablet.setDatabaseFault('write');
  await syncDevices(phone, tablet);
  expect(await loadSyncStatus(tablet)).toMatchObject({ failureCause: 'deviceFailure' });

  tablet.setDatabaseFault(null);
  await syncOnce(tablet);

  expect(await readRecord(tablet, task)).toEqual(task);
});
