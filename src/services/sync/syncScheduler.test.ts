import { MAX_RETRY_DELAY_MS, MIN_RETRY_DELAY_MS, SYNC_DEBOUNCE_MS } from '@/constants/sync';
import { buildTask } from '@dev/testing/builders';
import { editTask } from '@dev/testing/plannerActions';
import { createSyncedPair, readRecord } from '@dev/testing/syncedDevices';

import { syncOnce } from './syncOnce';
import { startSyncScheduler } from './syncScheduler';
import { loadSyncStatus } from './syncStatus';

jest.useFakeTimers();
afterEach(() => {
  jest.clearAllTimers();
  jest.restoreAllMocks();
});

const task = buildTask();

/** Starts the scheduler on the phone and waits for its first sync. */
async function launchPhone() {
  const pair = await createSyncedPair({ records: [task] });
  const scheduler = startSyncScheduler(pair.phone);
  await jest.advanceTimersByTimeAsync(SYNC_DEBOUNCE_MS);
  pair.server.requestLog.length = 0;
  return { ...pair, scheduler };
}

it('syncs shortly after it starts', async () => {
  const { phone, tablet } = await createSyncedPair({ records: [task] });
  await editTask(tablet, task.id, { title: 'Edited' });
  await syncOnce(tablet);

  startSyncScheduler(phone);
  await jest.advanceTimersByTimeAsync(SYNC_DEBOUNCE_MS);

  expect(await readRecord(phone, task)).toMatchObject({ title: 'Edited' });
});

it('sends no request while nothing changes', async () => {
  const { server } = await launchPhone();

  await jest.advanceTimersByTimeAsync(3_600_000);

  expect(server.requestLog).toEqual([]);
});

it('pushes writes in quick succession together', async () => {
  const { server, phone } = await launchPhone();

  for (const title of ['First', 'Second', 'Third']) {
    await editTask(phone, task.id, { title });
    await jest.advanceTimersByTimeAsync(SYNC_DEBOUNCE_MS - 1);
  }
  await jest.advanceTimersByTimeAsync(1);

  expect(server.requestLog.filter((endpoint) => endpoint === 'push')).toHaveLength(1);
});

it('pulls when another device pushes', async () => {
  const { phone, tablet } = await launchPhone();
  await editTask(tablet, task.id, { title: 'Edited' });

  await syncOnce(tablet);
  await jest.advanceTimersByTimeAsync(0);

  expect(await readRecord(phone, task)).toMatchObject({ title: 'Edited' });
});

it('syncs as soon as the network returns', async () => {
  const { phone } = await launchPhone();
  phone.relay.setConnected(false);
  await editTask(phone, task.id, { title: 'Edited' });
  await jest.advanceTimersByTimeAsync(600_000);

  phone.relay.setConnected(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(await loadSyncStatus(phone)).toMatchObject({ syncState: 'idle', pendingCount: 0 });
});

it('doubles the delay between retries up to 5 minutes', async () => {
  const { server, phone } = await launchPhone();
  jest.spyOn(Math, 'random').mockReturnValue(0);
  server.setFault({ status: 502 });
  await syncOnce(phone);

  const delaysInSeconds = [];
  while (server.requestLog.length <= 10) {
    const startTime = Date.now();
    await jest.runOnlyPendingTimersAsync();
    delaysInSeconds.push((Date.now() - startTime) / 1000);
  }

  expect(delaysInSeconds).toEqual([2, 4, 8, 16, 32, 64, 128, 256, 300, 300]);
});

it('waits for Retry-After, even after a local write', async () => {
  const { server, phone } = await launchPhone();
  server.setFault({ status: 429, retryAfterSeconds: 30 });
  await syncOnce(phone);
  server.setFault({});
  await editTask(phone, task.id, { title: 'Edited' });

  await jest.advanceTimersByTimeAsync(29_999);
  expect(server.requestLog).toEqual(['pull']);
  await jest.advanceTimersByTimeAsync(1);
  expect(server.requestLog).toContain('push');
});

it('does not retry on a timer while the account is refused', async () => {
  const { server, phone } = await launchPhone();
  server.setFault({ status: 401 });
  await syncOnce(phone);

  await jest.advanceTimersByTimeAsync(MAX_RETRY_DELAY_MS);

  expect(server.requestLog).toEqual(['pull', 'pull']);
});

it('reopens a closed socket and pulls what it missed', async () => {
  const { phone, tablet } = await launchPhone();
  phone.relay.openSockets.forEach((socket) => socket.close());
  await editTask(tablet, task.id, { title: 'Edited' });
  await syncOnce(tablet);

  await jest.advanceTimersByTimeAsync(MIN_RETRY_DELAY_MS);

  expect(phone.relay.openSockets.size).toBe(1);
  expect(await readRecord(phone, task)).toMatchObject({ title: 'Edited' });
});

it('pushes a pending write on a flush without reopening the socket after it stops', async () => {
  const { server, phone, scheduler } = await launchPhone();
  await editTask(phone, task.id, { title: 'Edited' });

  scheduler.flushPendingSync();
  scheduler.stopScheduler();
  await jest.advanceTimersByTimeAsync(0);

  expect(server.requestLog).toEqual(['pull', 'push']);
  expect(phone.relay.openSockets.size).toBe(0);
});

it('ignores writes and network changes after it stops', async () => {
  const { server, phone, scheduler } = await launchPhone();

  scheduler.stopScheduler();
  await editTask(phone, task.id, { title: 'Edited' });
  phone.relay.setConnected(true);
  await jest.advanceTimersByTimeAsync(MAX_RETRY_DELAY_MS);

  expect(server.requestLog).toEqual([]);
});
