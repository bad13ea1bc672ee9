import { findTask } from '@/db/taskRepository';
import { buildTask, NOW, TODAY } from '@dev/testing/builders';
import { editTask, listTodosOn } from '@dev/testing/plannerActions';
import { createTestDevice, type TestDevice } from '@dev/testing/testDevice';

import { setCompletion, setOccurrenceSkipped } from './completion';
import { moveOverdueTasksToToday, rescheduleTask, stopRepeat } from './tasks';
import { undoChanges, writeRecords } from './writePath';

const task = buildTask();

function readTask(device: TestDevice) {
  return device.database.runRead((sql) => findTask(sql, task.id));
}

describe('writeRecords', () => {
  it('queues the new revision', async () => {
    const device = await createTestDevice({ records: [task] });

    await editTask(device, task.id, { title: 'Changed' });

    const outbox = await device.database.runRead((sql) => sql.queryRows('SELECT * FROM outbox'));
    expect(outbox).toEqual([{ id: task.id, type: 'task', revisionId: (await readTask(device))?.revisionId }]);
  });

  it('advances updatedAt when the clock is behind the stored version', async () => {
    const device = await createTestDevice({ records: [{ ...task, updatedAt: '2030-01-01T00:00:00.000Z' }] });

    await editTask(device, task.id, { title: 'Changed' });

    expect((await readTask(device))?.updatedAt).toBe('2030-01-01T00:00:00.001Z');
  });

  it('stamps only editedAt for an edit', async () => {
    const device = await createTestDevice({ records: [task] });

    await editTask(device, task.id, { title: 'Changed' });

    const editedAt = new Date(NOW).toISOString();
    expect(await readTask(device)).toMatchObject({ editedAt, completionUpdatedAt: task.completionUpdatedAt });
  });

  it('stamps only completionUpdatedAt for a check-off', async () => {
    const device = await createTestDevice({ records: [task] });

    await setCompletion(device, { taskId: task.id, occurrenceDate: null, done: true });

    const completionUpdatedAt = new Date(NOW).toISOString();
    expect(await readTask(device)).toMatchObject({ editedAt: task.editedAt, completionUpdatedAt });
  });

  it.each([
    { drafts: [buildTask(), buildTask()], expectedCount: 1 },
    { drafts: [task], expectedCount: 0 },
  ])('notifies $expectedCount times, depending on whether anything changed', async ({ drafts, expectedCount }) => {
    const device = await createTestDevice({ records: [task] });
    const listener = jest.fn();
    device.changes.subscribe(listener);

    await writeRecords(device, ({ saveRecords }) => saveRecords(drafts));

    expect(listener).toHaveBeenCalledTimes(expectedCount);
  });

  it('stores nothing when the operation fails', async () => {
    const device = await createTestDevice();

    const write = writeRecords(device, async ({ saveRecords }) => {
      await saveRecords([task]);
      throw new Error('Injected failure');
    });

    await expect(write).rejects.toThrow('Injected failure');
    expect(await readTask(device)).toBeUndefined();
  });
});

describe('undoChanges', () => {
  it('keeps a later edit of another field', async () => {
    const device = await createTestDevice({ records: [task] });
    const changes = await rescheduleTask(device, task.id, '2027-03-11');
    await editTask(device, task.id, { title: 'Changed' });

    await undoChanges(device, changes);

    expect(await readTask(device)).toMatchObject({ title: 'Changed', dueDate: TODAY });
  });

  it('keeps a check that followed the skip', async () => {
    const device = await createTestDevice({ records: [{ ...task, recurrence: 'daily' }] });
    const changes = await setOccurrenceSkipped(device, task.id, TODAY, true);
    await setCompletion(device, { taskId: task.id, occurrenceDate: TODAY, done: true });

    await undoChanges(device, changes);

    expect(await listTodosOn(device, TODAY)).toMatchObject([{ status: 'done' }]);
  });

  it.each([
    ['moving overdue tasks', 'none', moveOverdueTasksToToday],
    ['a pause', 'daily', (device: TestDevice) => rescheduleTask(device, task.id, '2027-03-20')],
    ['a stop', 'daily', (device: TestDevice) => stopRepeat(device, task.id)],
  ] as const)('restores the schedule after %s', async (_name, recurrence, runAction) => {
    const schedule = { recurrence, dueDate: '2027-03-01', previousSchedules: [], repeatEndDate: null };
    const device = await createTestDevice({ records: [{ ...task, ...schedule }] });

    await undoChanges(device, await runAction(device));

    expect(await readTask(device)).toMatchObject(schedule);
  });

  it('reopens an occurrence that the action created', async () => {
    const device = await createTestDevice({ records: [{ ...task, recurrence: 'daily' }] });

    await undoChanges(device, await setOccurrenceSkipped(device, task.id, TODAY, true));

    expect(await listTodosOn(device, TODAY)).toMatchObject([{ status: 'open' }]);
  });
});
