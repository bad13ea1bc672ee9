import { BACKUP_BATCH_SIZE } from '@/constants/backup';
import type { DataRecord } from '@/types/records';
import { dumpDatabase, exportToFile, restoreFromFile } from '@dev/testing/backupActions';
import { buildBackupText } from '@dev/testing/backupFiles';
import {
  buildCategory,
  buildOccurrences,
  buildSubtask,
  buildSubtaskOccurrence,
  buildTask,
  buildTimestamp,
  TODAY,
} from '@dev/testing/builders';
import { buildPickedFile } from '@dev/testing/memoryFileSharing';
import { editTask, listTodosOn } from '@dev/testing/plannerActions';
import { createTestDevice } from '@dev/testing/testDevice';

import { readBackup } from './readBackup';
import { previewRestore, restoreBackup } from './restoreBackup';
import { deleteCategory } from '../categories';
import { setCompletion } from '../completion';
import { eraseTasks } from '../purge';
import { deleteTask } from '../tasks';

const YESTERDAY_AT = buildTimestamp('2027-03-09');

const category = buildCategory({ name: 'Health' });
const habit = buildTask({ title: 'Stretch', recurrence: 'daily', categoryId: category.id });
const subtask = buildSubtask(habit, { title: 'Neck' });
const history = [...buildOccurrences(habit, { [TODAY]: 'done' }), buildSubtaskOccurrence(subtask, TODAY)];
const records = [category, habit, subtask, ...history];
const file = buildFile(records);
const RESTORED_ROW = { title: 'Stretch', status: 'done', category: { name: 'Health' }, subtasks: [{ done: true }] };

function buildFile(fileRecords: DataRecord[]) {
  return buildPickedFile(buildBackupText(fileRecords));
}

describe('restoring a backup', () => {
  it('stores a missing record with the version of the file', async () => {
    const device = await createTestDevice();

    const summary = await restoreFromFile(device, file);

    expect((await dumpDatabase(device)).records).toEqual(records);
    expect(summary).toEqual({ added: { category: 1, task: 1, subtask: 1, history: 2 } });
  });

  it('revives a deleted category, task and sub-task', async () => {
    const device = await createTestDevice({ records });
    await editTask(device, habit.id, { subtasks: [] });
    await deleteCategory(device, category.id, 'delete');

    const summary = await restoreFromFile(device, file);

    expect(await listTodosOn(device, TODAY)).toMatchObject([RESTORED_ROW]);
    expect(summary).toEqual({ revived: { category: 1, task: 1, subtask: 1, history: 2 } });
  });

  it('revives an erased task with the history that was purged with it', async () => {
    const device = await createTestDevice({ records });
    await deleteTask(device, habit.id);
    await eraseTasks(device, [habit.id]);

    await restoreFromFile(device, file);

    expect(await listTodosOn(device, TODAY)).toMatchObject([RESTORED_ROW]);
  });

  it('revives the history of a task that was restored and erased again', async () => {
    const device = await createTestDevice({ records });

    for (let round = 0; round < 2; round++) {
      await deleteTask(device, habit.id);
      await eraseTasks(device, [habit.id]);
      await restoreFromFile(device, file);
    }

    expect(await listTodosOn(device, TODAY)).toMatchObject([RESTORED_ROW]);
  });

  it('keeps a newer edit', async () => {
    const device = await createTestDevice({ records });
    await editTask(device, habit.id, { title: 'Yoga' });

    const summary = await restoreFromFile(device, file);

    expect(await listTodosOn(device, TODAY)).toMatchObject([{ title: 'Yoga' }]);
    expect(Object.keys(summary)).toEqual(['kept']);
  });

  it('keeps a newer edit of a task that it revives', async () => {
    const device = await createTestDevice({ records });
    await editTask(device, habit.id, { title: 'Yoga' });
    await deleteTask(device, habit.id);

    await restoreFromFile(device, file);

    expect(await listTodosOn(device, TODAY)).toMatchObject([{ title: 'Yoga' }]);
  });

  it('combines an edit in the file with a later check on the device', async () => {
    const task = buildTask();
    const device = await createTestDevice({ records: [task] });
    await setCompletion(device, { taskId: task.id, occurrenceDate: null, done: true });
    const editedTask = { ...task, title: 'Buy envelopes', editedAt: YESTERDAY_AT, updatedAt: YESTERDAY_AT };

    await restoreFromFile(device, buildFile([editedTask]));

    expect(await listTodosOn(device, TODAY)).toMatchObject([{ title: 'Buy envelopes', status: 'done' }]);
  });

  it('leaves an unchecked occurrence unchecked', async () => {
    const device = await createTestDevice({ records });
    await setCompletion(device, { taskId: habit.id, occurrenceDate: TODAY, done: false });

    await restoreFromFile(device, file);

    expect(await listTodosOn(device, TODAY)).toMatchObject([{ status: 'open' }]);
  });

  it('leaves an unchecked occurrence unchecked after its task was erased', async () => {
    const device = await createTestDevice({ records });
    await setCompletion(device, { taskId: habit.id, occurrenceDate: TODAY, done: false });
    await deleteTask(device, habit.id);
    await eraseTasks(device, [habit.id]);

    await restoreFromFile(device, file);

    expect(await listTodosOn(device, TODAY)).toMatchObject([{ status: 'open' }]);
  });

  it('applies a deletion that is newer than the stored task', async () => {
    const device = await createTestDevice({ records });
    const tombstone = { ...habit, deleted: true, editedAt: YESTERDAY_AT, updatedAt: YESTERDAY_AT };

    const summary = await restoreFromFile(device, buildFile([tombstone]));

    expect(await listTodosOn(device, TODAY)).toEqual([]);
    expect(summary).toMatchObject({ deleted: { task: 1 } });
  });

  it('stores no children of an erased task that the file has as deleted', async () => {
    const device = await createTestDevice({ records });
    await deleteTask(device, habit.id);
    const fileWithTombstone = await exportToFile(device);
    await eraseTasks(device, [habit.id]);

    await restoreFromFile(device, fileWithTombstone);

    expect((await dumpDatabase(device)).records).toEqual([category]);
  });

  it('stores nothing for a preview', async () => {
    const device = await createTestDevice();

    await previewRestore(device, await readBackup(file));

    expect((await dumpDatabase(device)).records).toEqual([]);
  });
});

describe('restoring several batches', () => {
  const tasks = Array.from({ length: 2 * BACKUP_BATCH_SIZE }, () => buildTask());
  const backup = { exportedAt: YESTERDAY_AT, records: tasks };

  it('reports the progress after each batch', async () => {
    const fractions: unknown[] = [];

    await restoreBackup(await createTestDevice(), backup, ({ fraction }) => fractions.push(fraction));

    expect(fractions).toEqual([0, 0.5, 1]);
  });

  it('changes nothing when a write fails midway', async () => {
    const device = await createTestDevice({ records });
    const dumpBefore = await dumpDatabase(device);

    const restore = restoreBackup(device, backup, ({ fraction }) => fraction && device.setDatabaseFault('write'));

    await expect(restore).rejects.toThrow('fault=write');
    expect(await dumpDatabase(device)).toEqual(dumpBefore);
  });
});
