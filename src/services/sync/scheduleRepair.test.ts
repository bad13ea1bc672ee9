import { buildOccurrences, buildTask, TODAY } from '@dev/testing/builders';
import { editTask, listTodosOn } from '@dev/testing/plannerActions';
import { createSyncedPair, syncDevices, type SyncedDevice } from '@dev/testing/syncedDevices';

import { setCompletion } from '../completion';
import { rescheduleTask, stopRepeat } from '../tasks';

const habit = buildTask({ recurrence: 'daily', dueDate: '2027-03-09' });

describe.each([
  ['a pause', (device: SyncedDevice) => rescheduleTask(device, habit.id, '2027-03-20')],
  ['a stop', (device: SyncedDevice) => stopRepeat(device, habit.id)],
  ['new weekdays', (device: SyncedDevice) => editTask(device, habit.id, { recurrence: 'weekly', weekdays: [1] })],
])('a check on one device and %s on another', (_name, changeSchedule) => {
  async function syncConflict() {
    const { phone, tablet } = await createSyncedPair({
      records: [habit, ...buildOccurrences(habit, { '2027-03-09': 'done' })],
    });
    await setCompletion(phone, { taskId: habit.id, occurrenceDate: TODAY, done: true });
    await changeSchedule(tablet);
    await syncDevices(phone, tablet, phone);
    return [phone, tablet];
  }

  it('keeps the check', async () => {
    for (const device of await syncConflict()) {
      expect(await listTodosOn(device, TODAY)).toMatchObject([{ status: 'done', streak: 2 }]);
    }
  });

  it('keeps the schedule change', async () => {
    for (const device of await syncConflict()) expect(await listTodosOn(device, '2027-03-11')).toEqual([]);
  });
});
