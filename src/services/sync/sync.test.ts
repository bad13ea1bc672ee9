import { MAX_NOTES_LENGTH, MAX_TITLE_LENGTH } from '@/constants/limits';
import { selectRecords } from '@/db/recordRepository';
import { createMemoryServer } from '@dev/syncServer/memoryServer';
import { buildSubtask, buildTask, NOW, TODAY } from '@dev/testing/builders';
import { TEST_ACCOUNT } from '@dev/testing/memoryRelayAccess';
import { editTask, listTodosOn } from '@dev/testing/plannerActions';
import { createSyncedDevice, createSyncedPair, readRecord, syncDevices } from '@dev/testing/syncedDevices';
import type { TestDevice } from '@dev/testing/testDevice';

import { setCompletion } from '../completion';
import { eraseTasks } from '../purge';
import { deleteTask } from '../tasks';
import { syncOnce } from './syncOnce';
import { loadSyncStatus } from './syncStatus';

jest.useFakeTimers();

const task = buildTask();

function listTasks(device: TestDevice) {
  return device.database.runRead((sql) => selectRecords(sql, 'task', 'WHERE deleted = 0'));
}

describe('two devices', () => {
  it('merge their existing to-dos into their first account', async () => {
    const server = createMemoryServer();
    const phone = await createSyncedDevice(server, { records: [buildTask()] });
    const tablet = await createSyncedDevice(server, { records: [buildTask()] });

    await syncDevices(phone, tablet, phone);

    expect(await listTasks(phone)).toHaveLength(2);
    expect(await listTasks(tablet)).toHaveLength(2);
  });

  it('keep a check on one and an edit on the other', async () => {
    const { phone, tablet } = await createSyncedPair({ records: [task] });
    await setCompletion(phone, { taskId: task.id, occurrenceDate: null, done: true });
    await editTask(tablet, task.id, { title: 'Buy envelopes' });

    await syncDevices(phone, tablet, phone);

    expect(await readRecord(phone, task)).toMatchObject({ title: 'Buy envelopes', completedAt: expect.any(String) });
    expect(await readRecord(tablet, task)).toEqual(await readRecord(phone, task));
  });

  it('store one occurrence after both checked it offline', async () => {
    const habit = buildTask({ recurrence: 'daily' });
    const { phone, tablet } = await createSyncedPair({ records: [habit] });
    for (const device of [phone, tablet])
      await setCompletion(device, { taskId: habit.id, occurrenceDate: TODAY, done: true });

    await syncDevices(phone, tablet, phone);

    for (const device of [phone, tablet]) {
      expect(await device.database.runRead((sql) => selectRecords(sql, 'occurrence', ''))).toHaveLength(1);
      expect(await listTodosOn(device, TODAY)).toMatchObject([{ status: 'done', streak: 1 }]);
    }
  });

  it('both lack a task deleted on 1 March when the other device is offline until 5 April', async () => {
    const { server, phone, tablet } = await createSyncedPair({ now: '2027-03-01T09:00', records: [task] });
    await deleteTask(phone, task.id);
    for (const device of [phone, tablet]) device.setNow('2027-04-05T09:00');
    await syncDevices(phone);
    server.getAccount(TEST_ACCOUNT).compactBatches('2027-03-06T00:00:00.000Z');
    server.getAccount(TEST_ACCOUNT).rebuildIndex();

    await syncDevices(tablet, phone);

    expect([await listTasks(phone), await listTasks(tablet)]).toEqual([[], []]);
  });

  it('keep the later edit even if its device has a slow clock', async () => {
    const { phone, tablet } = await createSyncedPair({ records: [task] });
    await editTask(phone, task.id, { title: 'First' });
    await syncDevices(phone, tablet);
    tablet.setNow('2027-02-01T09:00');
    await editTask(tablet, task.id, { title: 'Second' });

    await syncDevices(tablet, phone);

    expect(await readRecord(phone, task)).toMatchObject({ title: 'Second' });
  });
});

describe('a sync', () => {
  it('empties the outbox and records its time', async () => {
    const device = await createSyncedDevice(createMemoryServer(), { records: [task] });

    await syncOnce(device);

    expect(await loadSyncStatus(device)).toMatchObject({
      syncState: 'idle',
      pendingCount: 0,
      lastSyncAt: new Date(NOW).toISOString(),
    });
  });

  it('announces a change from another device but not its own push', async () => {
    const { phone, tablet } = await createSyncedPair({ records: [task] });
    await editTask(phone, task.id, { title: 'Edited' });
    const [phoneListener, tabletListener] = [jest.fn(), jest.fn()];
    phone.changes.subscribe(phoneListener);
    tablet.changes.subscribe(tabletListener);

    await syncDevices(phone, tablet, phone);

    expect(tabletListener.mock.calls).toEqual([['remote']]);
    expect(phoneListener).not.toHaveBeenCalled();
  });

  it('does not push the records that it pulled', async () => {
    const { server } = await createSyncedPair({ records: [task] });

    await syncOnce(await createSyncedDevice(server));

    expect(server.requestLog).toEqual(['pull']);
  });

  it('is followed by one more, however many are requested while it runs', async () => {
    const { server, phone } = await createSyncedPair();
    server.setFault({ delayMs: 1000 });
    const syncs = [syncOnce(phone)];
    await jest.advanceTimersByTimeAsync(500);

    syncs.push(syncOnce(phone), syncOnce(phone), syncOnce(phone));
    await Promise.all([...syncs, jest.advanceTimersByTimeAsync(5000)]);

    expect(server.requestLog).toEqual(['pull', 'pull']);
  });

  it.each([
    ['an edit', task, (device: TestDevice) => editTask(device, task.id, { title: 'Edited' })],
    [
      'an erasure',
      { ...task, deleted: true, updatedAt: `${TODAY}T00:00:00.000Z` },
      (device: TestDevice) => eraseTasks(device, [task.id]),
    ],
  ])('leaves %s made during its push queued', async (_name, record, changeRecord) => {
    const server = createMemoryServer();
    const device = await createSyncedDevice(server, { records: [record] });
    server.setFault({ endpoint: 'push', delayMs: 1000 });
    const sync = syncOnce(device);
    await jest.advanceTimersByTimeAsync(500);

    await changeRecord(device);
    await Promise.all([sync, jest.advanceTimersByTimeAsync(500)]);

    expect(await loadSyncStatus(device)).toMatchObject({ syncState: 'idle', pendingCount: 1 });
  });

  it('pushes a task before its sub-tasks', async () => {
    const { server } = await createSyncedPair({ records: [buildSubtask(task), task] });

    expect(server.getAccount(TEST_ACCOUNT).listRecords()).toMatchObject([{ type: 'task' }, { type: 'subtask' }]);
  });

  it('splits an outbox of more than 1,000 records', async () => {
    const server = createMemoryServer();
    const records = Array.from({ length: 1001 }, () => buildSubtask(task));

    await syncOnce(await createSyncedDevice(server, { records }));

    expect(server.requestLog).toEqual(['pull', 'push', 'push']);
    expect(server.getAccount(TEST_ACCOUNT).listRecords()).toHaveLength(1001);
  });

  it('splits an outbox by its size in bytes, and pulls every page', async () => {
    const fields = { title: '😀'.repeat(MAX_TITLE_LENGTH), notes: '😀'.repeat(MAX_NOTES_LENGTH) };

    const { tablet } = await createSyncedPair({ records: Array.from({ length: 150 }, () => buildTask(fields)) });

    expect(await listTasks(tablet)).toMatchObject(Array(150).fill(fields));
  });
});
