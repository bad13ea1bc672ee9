import { range } from 'es-toolkit/math';

import { addDays } from '@/domain/dates';
import { buildReminderId } from '@/domain/reminders';
import type { DataRecord } from '@/types/records';
import { buildCategory, buildTask, NOW, TODAY } from '@dev/testing/builders';
import { createReminderDevice, type ReminderDevice } from '@dev/testing/reminderDevice';
import { storeRecords } from '@dev/testing/storeRecords';

import { setCompletion, setOccurrenceSkipped } from '../completion';
import { savePreferences } from '../preferences';
import { deleteTask, rescheduleTask, stopRepeat } from '../tasks';
import { undoChanges } from '../writePath';
import { reconcileReminders } from './reconcileReminders';

const task = buildTask({ title: 'Pay rent', dueTime: '15:00' });
const habit = buildTask({ title: 'Stretch', dueTime: '15:00', recurrence: 'daily', dueDate: '2027-03-01' });

async function createReconciledDevice(...records: DataRecord[]) {
  const device = await createReminderDevice(records);
  await reconcileReminders(device);
  return device;
}

function listScheduledDates(device: ReminderDevice) {
  return device.getNotificationState().scheduled.map(({ date }) => date);
}

async function deliverAt(device: ReminderDevice, now: string) {
  device.setNow(now);
  await device.notifications.deliverDueNotifications(new Date(now));
}

describe('reconcileReminders', () => {
  it('schedules a notification with the title, time and category', async () => {
    const category = buildCategory({ name: 'Home' });
    const device = await createReconciledDevice(category, { ...task, categoryId: category.id });

    expect(device.getNotificationState().scheduled).toMatchObject([{ title: 'Pay rent', body: 'Due at 15:00 · Home' }]);
  });

  describe.each<[string, DataRecord, (device: ReminderDevice) => Promise<unknown>]>([
    ['completed', task, (device) => setCompletion(device, { taskId: task.id, occurrenceDate: null, done: true })],
    ['moved', task, (device) => rescheduleTask(device, task.id, '2027-03-11')],
    ['deleted', task, (device) => deleteTask(device, task.id)],
    ['done today', habit, (device) => setCompletion(device, { taskId: habit.id, occurrenceDate: TODAY, done: true })],
    ['skipped', habit, (device) => setOccurrenceSkipped(device, habit.id, TODAY, true)],
    ['paused', habit, (device) => rescheduleTask(device, habit.id, '2027-03-20')],
    ['stopped', habit, (device) => stopRepeat(device, habit.id)],
  ])('for a to-do that is %s', (_description, record, changeTodo) => {
    it('cancels the scheduled reminder', async () => {
      const device = await createReconciledDevice(record);
      expect(listScheduledDates(device)).toContain(TODAY);

      await changeTodo(device);
      await reconcileReminders(device);

      expect(listScheduledDates(device)).not.toContain(TODAY);
    });

    it('removes the delivered reminder', async () => {
      const device = await createReconciledDevice(record);
      await deliverAt(device, `${TODAY}T15:00`);
      expect(device.getNotificationState().delivered).toHaveLength(1);

      await changeTodo(device);
      await reconcileReminders(device);

      expect(device.getNotificationState().delivered).toEqual([]);
    });
  });

  it('resumes on the day that a pause ends', async () => {
    const device = await createReconciledDevice(habit);

    await rescheduleTask(device, habit.id, '2027-03-20');
    await reconcileReminders(device);

    expect(listScheduledDates(device)[0]).toBe('2027-03-20');
  });

  it('schedules the reminder again after Undo', async () => {
    const device = await createReconciledDevice(task);
    const changes = await deleteTask(device, task.id);
    await reconcileReminders(device);

    await undoChanges(device, changes);
    await reconcileReminders(device);

    expect(listScheduledDates(device)).toEqual([TODAY]);
  });

  it('replaces a reminder whose title changed', async () => {
    const device = await createReconciledDevice(task);

    await storeRecords(device, [{ ...task, title: 'Pay the deposit' }]);
    await reconcileReminders(device);

    expect(device.getNotificationState().scheduled).toMatchObject([{ title: 'Pay the deposit' }]);
  });

  it('leaves unchanged reminders alone', async () => {
    const device = await createReconciledDevice(task, habit);
    const { scheduled } = device.getNotificationState();

    await reconcileReminders(device);

    expect(device.getNotificationState().scheduled).toBe(scheduled);
  });

  it('schedules unchanged reminders again with shouldRescheduleAll', async () => {
    const device = await createReconciledDevice(task);
    const scheduleSpy = jest.spyOn(device.notifications, 'scheduleNotifications');

    await reconcileReminders(device, { shouldRescheduleAll: true });

    expect(scheduleSpy).toHaveBeenCalledWith([expect.objectContaining({ taskId: task.id })]);
  });

  it('does not count to-dos that were due earlier today against the limit', async () => {
    const earlierTasks = range(70).map(() => buildTask({ dueTime: '08:00' }));
    const laterTasks = range(70).map((index) => buildTask({ dueTime: '15:00', dueDate: addDays(TODAY, index) }));
    const device = await createReconciledDevice(...earlierTasks, ...laterTasks);

    expect(listScheduledDates(device)).toEqual(range(60).map((index) => addDays(TODAY, index)));
  });

  it('keeps a reminder that the system is delivering late', async () => {
    const device = await createReconciledDevice(task);

    device.setNow(`${TODAY}T15:10`);
    await reconcileReminders(device);

    expect(listScheduledDates(device)).toEqual([TODAY]);
  });

  it('does not restore a reminder that a widget cancelled while its intent is pending', async () => {
    const device = await createReconciledDevice(task);
    device.widgetContainer.recordTap({ taskId: task.id, date: TODAY }, new Date(NOW));
    await device.notifications.cancelNotifications([buildReminderId(task.id, TODAY)]);

    await reconcileReminders(device);

    expect(listScheduledDates(device)).toEqual([]);
  });

  it('cancels everything when reminders are turned off', async () => {
    const device = await createReconciledDevice(task, habit);

    await savePreferences(device, { areRemindersEnabled: false });
    await reconcileReminders(device);

    expect(listScheduledDates(device)).toEqual([]);
  });

  it.each(['undetermined', 'denied'] as const)('schedules nothing while the permission is %s', async (permission) => {
    const device = await createReminderDevice([task], { permission });

    await reconcileReminders(device);

    expect(listScheduledDates(device)).toEqual([]);
  });

  it('keeps the scheduled reminders when the database cannot be read', async () => {
    const device = await createReconciledDevice(task);
    device.setDatabaseFault('read');

    await expect(reconcileReminders(device)).rejects.toThrow('fault=read');

    expect(listScheduledDates(device)).toEqual([TODAY]);
  });
});
