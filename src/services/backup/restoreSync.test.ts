import { exportToFile, restoreFromFile } from '@dev/testing/backupActions';
import { buildOccurrences, buildSubtask, buildTask, TODAY } from '@dev/testing/builders';
import { editTask, listTodosOn } from '@dev/testing/plannerActions';
import { createSyncedDevice, createSyncedPair, syncDevices } from '@dev/testing/syncedDevices';

import { readBackup } from './readBackup';
import { restoreBackup } from './restoreBackup';
import { eraseTasks } from '../purge';
import { deleteTask } from '../tasks';
import { restoreTasks } from '../trash';

const habit = buildTask({ recurrence: 'daily' });
const habitRecords = [habit, buildSubtask(habit, { title: 'Neck' }), ...buildOccurrences(habit, { [TODAY]: 'done' })];
const HABIT_ROW = { status: 'done', subtasks: [{ title: 'Neck' }] };

describe('a restored backup', () => {
  it('brings 3 deleted tasks back on every device', async () => {
    const tasks = [buildTask(), buildTask(), buildTask()];
    const { phone, tablet } = await createSyncedPair({ records: tasks });
    const file = await exportToFile(phone);
    for (const task of tasks) await deleteTask(phone, task.id);
    await syncDevices(phone, tablet);

    await restoreFromFile(phone, file);
    await syncDevices(phone, tablet);

    expect(await listTodosOn(phone, TODAY)).toHaveLength(3);
    expect(await listTodosOn(tablet, TODAY)).toHaveLength(3);
  });

  it('revives a task that is erased in the cloud, on a device that has not synced yet', async () => {
    const { server, phone } = await createSyncedPair({ records: habitRecords });
    const file = await exportToFile(phone);
    await deleteTask(phone, habit.id);
    await eraseTasks(phone, [habit.id]);
    await syncDevices(phone);
    const newPhone = await createSyncedDevice(server);

    await restoreFromFile(newPhone, file);
    await syncDevices(newPhone, phone);

    expect(await listTodosOn(phone, TODAY)).toMatchObject([HABIT_ROW]);
  });

  it('does not overwrite a newer copy in the cloud when no sync precedes it', async () => {
    const { server, phone } = await createSyncedPair({ records: habitRecords });
    const backup = await readBackup(await exportToFile(phone));
    await editTask(phone, habit.id, { title: 'Yoga' });
    await syncDevices(phone);
    const newPhone = await createSyncedDevice(server, { now: `${TODAY}T18:00` });

    await restoreBackup(newPhone, backup);
    await syncDevices(newPhone, phone);

    expect(await listTodosOn(phone, TODAY)).toMatchObject([{ title: 'Yoga' }]);
  });
});

describe('a to-do restored from Recently deleted', () => {
  it('keeps its sub-tasks and history when another device purges it before the restore arrives', async () => {
    const { phone, tablet } = await createSyncedPair({ records: habitRecords });
    await deleteTask(phone, habit.id);
    await syncDevices(phone, tablet);
    phone.setNow('2027-04-08T12:00');
    await restoreTasks(phone, [habit.id]);

    tablet.setNow('2027-04-11T12:00');
    await syncDevices(tablet, phone, tablet);

    expect(await listTodosOn(phone, TODAY)).toMatchObject([HABIT_ROW]);
    expect(await listTodosOn(tablet, TODAY)).toMatchObject([HABIT_ROW]);
  });
});
