import type { DataRecord } from '@/types/records';
import { createMemoryServer } from '@dev/syncServer/memoryServer';
import { buildTask, NOW, TODAY } from '@dev/testing/builders';
import { ignoreNextWarning } from '@dev/testing/console';
import { createMemoryRelayAccess } from '@dev/testing/memoryRelayAccess';
import { createReminderDevice, type ReminderDevice } from '@dev/testing/reminderDevice';
import { createSyncedDevice, syncDevices } from '@dev/testing/syncedDevices';

import { loadAgenda } from './agenda';
import type { ServiceContext } from './context';
import { completeReminder } from './reminders/completeReminder';
import { rescheduleTask } from './tasks';

const task = buildTask({ title: 'Pay rent', dueTime: '15:00' });
const habit = buildTask({ title: 'Stretch', dueTime: '15:00', recurrence: 'daily' });

async function createRefreshedDevice(...records: DataRecord[]) {
  const device = await createReminderDevice(records);
  await device.backgroundTasks.runPeriodicTask();
  return device;
}

function pressDone(device: ReminderDevice) {
  return device.notifications.sendResponse('done', device.getNotificationState().scheduled[0]!);
}

async function listStatuses(device: ServiceContext, endDate = TODAY) {
  const days = await loadAgenda(device, { startDate: TODAY, endDate }, endDate);
  return days.flatMap((day) => day.todos.map((todo) => todo.status));
}

function readSnapshot(device: ReminderDevice) {
  return JSON.parse(device.widgetContainer.getFiles().snapshotText!);
}

describe('the Done action without React', () => {
  it('completes a non-repeating to-do', async () => {
    const device = await createRefreshedDevice(task);

    await pressDone(device);

    expect(await listStatuses(device)).toEqual(['done']);
  });

  it('completes the date of the reminder when it is pressed after midnight', async () => {
    const device = await createRefreshedDevice(habit);
    device.setNow('2027-03-11T00:05');

    await pressDone(device);

    expect(await listStatuses(device, '2027-03-11')).toEqual(['done', 'open']);
  });

  it('updates the widget snapshot', async () => {
    const device = await createRefreshedDevice(task);
    const openItem = expect.objectContaining({ taskId: task.id, done: false });
    expect(readSnapshot(device).items).toContainEqual(openItem);

    await pressDone(device);

    expect(readSnapshot(device).items).not.toContainEqual(openItem);
  });

  it('shows the notification again when the write fails', async () => {
    ignoreNextWarning();
    const device = await createRefreshedDevice(task);
    device.setDatabaseFault('write');

    await pressDone(device);

    expect(device.getNotificationState().delivered).toMatchObject([
      { title: 'Pay rent', body: 'Couldn’t mark this as done. Please try again.' },
    ]);
  });

  it.each([
    ['a deleted to-do', { ...task, deleted: true }],
    ['a repeat that ended before the date', { ...habit, dueDate: '2027-03-01', repeatEndDate: '2027-03-09' }],
  ])('ignores %s', async (_description, record) => {
    const device = await createReminderDevice([record]);

    expect(await completeReminder(device, { taskId: record.id, date: TODAY })).toEqual([]);
  });
});

describe('a delivery', () => {
  it('refills the scheduled reminders', async () => {
    const device = await createRefreshedDevice(habit);
    device.setNow(`${TODAY}T15:00`);

    await device.notifications.deliverDueNotifications(new Date(`${TODAY}T15:00`));

    expect(device.getNotificationState().scheduled.at(-1)).toMatchObject({ date: '2027-05-09' });
  });
});

describe('the periodic task', () => {
  it('moves the widget snapshot to the current date', async () => {
    const device = await createRefreshedDevice(habit);
    device.setNow('2027-03-20T03:00');

    await device.backgroundTasks.runPeriodicTask();

    expect(readSnapshot(device).date).toBe('2027-03-20');
  });

  it('refills the scheduled reminders', async () => {
    const device = await createRefreshedDevice(habit);
    device.setNow('2027-03-20T03:00');

    await device.backgroundTasks.runPeriodicTask();

    expect(device.getNotificationState().scheduled.at(-1)).toMatchObject({ date: '2027-05-18' });
  });

  it('applies a pending widget intent', async () => {
    const device = await createRefreshedDevice(task);
    device.widgetContainer.recordTap({ taskId: task.id, date: TODAY }, new Date(NOW));

    await device.backgroundTasks.runPeriodicTask();

    expect(await listStatuses(device)).toEqual(['done']);
  });
});

describe('with a second device', () => {
  async function createDevicePair() {
    const server = createMemoryServer();
    const phone = await createReminderDevice([task], {}, { relay: createMemoryRelayAccess({ server }) });
    const tablet = await createSyncedDevice(server);
    await phone.backgroundTasks.runPeriodicTask();
    await syncDevices(tablet);
    return { phone, tablet };
  }

  it('uploads a Done action', async () => {
    const { phone, tablet } = await createDevicePair();

    await pressDone(phone);
    await syncDevices(tablet);

    expect(await listStatuses(tablet)).toEqual(['done']);
  });

  it('moves the reminder of a to-do that the other device moved', async () => {
    const { phone, tablet } = await createDevicePair();
    await rescheduleTask(tablet, task.id, '2027-03-12');
    await syncDevices(tablet);

    await phone.backgroundTasks.runPeriodicTask();

    expect(phone.getNotificationState().scheduled).toMatchObject([{ date: '2027-03-12' }]);
  });
});
