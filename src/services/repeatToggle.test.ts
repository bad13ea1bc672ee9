import {
  buildOccurrences,
  buildSubtask,
  buildSubtaskOccurrence,
  buildTask,
  buildTimestamp,
  TODAY,
} from '@dev/testing/builders';
import { editTask, listTodosOn } from '@dev/testing/plannerActions';
import { createTestDevice } from '@dev/testing/testDevice';

describe('turning repeat on', () => {
  it.each([
    { dueDate: TODAY, doneDate: TODAY },
    { dueDate: '2027-03-08', doneDate: '2027-03-08' },
    { dueDate: null, doneDate: '2027-03-08' },
  ])('keeps the completion of a task due $dueDate on $doneDate', async ({ dueDate, doneDate }) => {
    const task = buildTask({ dueDate, completedAt: buildTimestamp(doneDate) });
    const device = await createTestDevice({ records: [task] });

    await editTask(device, task.id, { recurrence: 'daily' });

    expect(await listTodosOn(device, doneDate)).toMatchObject([{ status: 'done' }]);
  });

  it('keeps the checked sub-tasks', async () => {
    const task = buildTask();
    const device = await createTestDevice({ records: [task, buildSubtask(task, { done: true })] });

    await editTask(device, task.id, { recurrence: 'daily' });

    expect(await listTodosOn(device, TODAY)).toMatchObject([{ subtasks: [{ done: true }] }]);
  });
});

describe('turning repeat off', () => {
  const habit = buildTask({ recurrence: 'daily', dueDate: '2027-03-01' });

  it.each([
    { status: 'done', expected: 'done' },
    { status: 'skipped', expected: 'open' },
  ] as const)('leaves one $expected row when today was $status', async ({ status, expected }) => {
    const device = await createTestDevice({ records: [habit, ...buildOccurrences(habit, { [TODAY]: status })] });

    await editTask(device, habit.id, { recurrence: 'none', dueDate: TODAY });

    expect(await listTodosOn(device, TODAY)).toMatchObject([{ occurrenceDate: null, status: expected }]);
  });

  it('takes the sub-task checks of today, not those from before the repeat', async () => {
    const checkedToday = buildSubtask(habit, { sortOrder: 0 });
    const checkedEarlier = buildSubtask(habit, { sortOrder: 1, done: true });
    const records = [habit, checkedToday, checkedEarlier, buildSubtaskOccurrence(checkedToday, TODAY)];
    const device = await createTestDevice({ records });

    await editTask(device, habit.id, { recurrence: 'none', dueDate: TODAY });

    expect(await listTodosOn(device, TODAY)).toMatchObject([{ subtasks: [{ done: true }, { done: false }] }]);
  });
});
