import { toDeletionMarker } from '@/domain/merge';
import { createMemoryServer } from '@dev/syncServer/memoryServer';
import {
  buildCategory,
  buildOccurrences,
  buildSubtask,
  buildSubtaskOccurrence,
  buildTask,
} from '@dev/testing/builders';
import { TEST_ACCOUNT } from '@dev/testing/memoryRelayAccess';
import { createSyncedDevice, createSyncedPair, readRecord, syncDevices } from '@dev/testing/syncedDevices';
import { createTestDevice, type TestDevice } from '@dev/testing/testDevice';

import { deleteCategory } from './categories';
import { eraseTasks } from './purge';
import { deleteTask } from './tasks';
import { undoChanges } from './writePath';

const DELETION_TIME = '2027-03-01T10:00Z';
const AFTER_30_DAYS = '2027-03-31T10:01Z';

const habit = buildTask({ recurrence: 'daily', dueDate: '2027-02-01' });
const subtask = buildSubtask(habit);
const children = [
  subtask,
  buildSubtaskOccurrence(subtask, '2027-02-01'),
  ...buildOccurrences(habit, { '2027-02-01': 'done' }),
];
const options = { now: DELETION_TIME, records: [habit, ...children] };

function readChildren(device: TestDevice) {
  return Promise.all(children.map((child) => readRecord(device, child)));
}

describe('eraseTasks', () => {
  it('replaces a deleted task and its children with markers on every device', async () => {
    const { phone, tablet } = await createSyncedPair(options);
    await deleteTask(phone, habit.id);

    await eraseTasks(phone, [habit.id]);
    await syncDevices(phone, tablet);

    expect(await readRecord(tablet, habit)).toMatchObject({ type: 'deletionMarker' });
    expect(await readChildren(tablet)).toEqual(children.map(toDeletionMarker));
  });

  it('ignores a task that is not deleted', async () => {
    const device = await createTestDevice(options);

    await eraseTasks(device, [habit.id]);

    expect(await readRecord(device, habit)).toEqual(habit);
  });
});

describe('the 30-day purge', () => {
  it.each([
    ['keeps a tombstone for 30 days', '2027-03-31T09:59Z', 'task'],
    ['runs on a device without a relay', AFTER_30_DAYS, 'deletionMarker'],
  ])('%s', async (_name, now, expectedType) => {
    const device = await createTestDevice(options);
    await deleteTask(device, habit.id);
    device.setNow(now);

    await syncDevices(device);

    expect(await readRecord(device, habit)).toMatchObject({ type: expectedType });
  });

  it('runs on a device that has never had an account', async () => {
    const device = await createSyncedDevice(createMemoryServer(), { ...options, account: null });
    await deleteTask(device, habit.id);
    device.setNow(AFTER_30_DAYS);

    await syncDevices(device);

    expect(await readChildren(device)).toEqual(children.map(toDeletionMarker));
  });

  it('keeps the tasks of a purged category', async () => {
    const category = buildCategory();
    const task = buildTask({ categoryId: category.id });
    const device = await createTestDevice({ now: DELETION_TIME, records: [category, task] });
    await deleteCategory(device, category.id, 'keep');
    device.setNow(AFTER_30_DAYS);

    await syncDevices(device);

    expect(await readRecord(device, category)).toMatchObject({ type: 'deletionMarker' });
    expect(await readRecord(device, task)).toEqual(task);
  });

  it('waits for a pull, so that a task restored on another device keeps its history', async () => {
    const { phone, tablet } = await createSyncedPair(options);
    const deletion = await deleteTask(phone, habit.id);
    await syncDevices(phone, tablet);
    await undoChanges(phone, deletion);
    tablet.setNow(AFTER_30_DAYS);
    tablet.relay.setConnected(false);
    await syncDevices(phone, tablet);

    tablet.relay.setConnected(true);
    await syncDevices(tablet);

    expect(await readRecord(tablet, habit)).toMatchObject({ deleted: false });
    expect(await readChildren(tablet)).toEqual(children);
  });

  it('removes from the cloud the children of a task that the relay purged first', async () => {
    const { server, phone } = await createSyncedPair(options);
    const account = server.getAccount(TEST_ACCOUNT);
    await deleteTask(phone, habit.id);
    await syncDevices(phone);
    account.compactBatches('2027-03-02T00:00:00.000Z');

    await syncDevices(await createSyncedDevice(server, { now: AFTER_30_DAYS }));
    account.compactBatches('2027-03-02T00:00:00.000Z');

    expect(account.listRecords().map((record) => record.type)).toEqual(Array(4).fill('deletionMarker'));
  });
});
