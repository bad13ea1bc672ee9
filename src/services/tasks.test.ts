import { createId } from '@/domain/ids';
import { EMPTY_TASK_FORM } from '@/domain/taskEdit';
import { buildOccurrences, buildSubtask, buildSubtasks, buildTask, buildTimestamp, TODAY } from '@dev/testing/builders';
import { createTask, editTask, listTodosOn, readTaskForm } from '@dev/testing/plannerActions';
import { createTestDevice } from '@dev/testing/testDevice';

import { setCompletion } from './completion';
import { loadStats } from './stats';
import { loadTaskDetail } from './taskDetail';
import { deleteTask, moveOverdueTasksToToday, rescheduleTask, saveTask, stopRepeat } from './tasks';

describe('saveTask', () => {
  const task = buildTask();

  it('creates one task when it is called twice', async () => {
    const device = await createTestDevice();
    const submitted = { ...EMPTY_TASK_FORM, title: 'Read', dueDate: TODAY, subtasks: [{ id: createId(), title: 'A' }] };
    const edit = { initial: EMPTY_TASK_FORM, submitted };

    await Promise.all([saveTask(device, task.id, edit), saveTask(device, task.id, edit)]);

    expect(await listTodosOn(device, TODAY)).toMatchObject([{ title: 'Read', subtasks: [{ title: 'A' }] }]);
  });

  it('starts an undated repeating task today', async () => {
    const device = await createTestDevice();

    const taskId = await createTask(device, { title: 'Read', recurrence: 'daily' });

    expect((await readTaskForm(device, taskId)).dueDate).toBe(TODAY);
  });

  it('keeps an edit and a check-off that arrived while the Editor was open', async () => {
    const device = await createTestDevice({ records: [task] });
    const initial = await readTaskForm(device, task.id);
    await editTask(device, task.id, { dueTime: '18:00' });
    await setCompletion(device, { taskId: task.id, occurrenceDate: null, done: true });

    await saveTask(device, task.id, { initial, submitted: { ...initial, title: 'Changed' } });

    expect(await listTodosOn(device, TODAY)).toMatchObject([{ title: 'Changed', dueTime: '18:00', status: 'done' }]);
  });

  it('keeps a sub-task that arrived while the Editor was open', async () => {
    const device = await createTestDevice({ records: [task] });
    const initial = await readTaskForm(device, task.id);
    await editTask(device, task.id, { subtasks: [{ id: createId(), title: 'Remote' }] });

    const subtasks = [{ id: createId(), title: 'Local' }];
    await saveTask(device, task.id, { initial, submitted: { ...initial, subtasks } });

    expect((await readTaskForm(device, task.id)).subtasks).toHaveLength(2);
  });

  it('restores a task that was deleted while the Editor was open', async () => {
    const device = await createTestDevice({ records: [task] });
    const initial = await readTaskForm(device, task.id);
    await deleteTask(device, task.id);

    await saveTask(device, task.id, { initial, submitted: { ...initial, notes: 'Typed' } });

    expect((await readTaskForm(device, task.id)).notes).toBe('Typed');
  });

  it('stores the edited sub-task list without its empty rows', async () => {
    const [first, second, third] = buildSubtasks(task, ['A', 'B', 'C']);
    const device = await createTestDevice({ records: [task, first!, second!, third!] });
    const added = [
      { id: createId(), title: ' ' },
      { id: createId(), title: 'D' },
    ];

    await editTask(device, task.id, { subtasks: [third!, ...added, { ...first!, title: 'A2' }] });

    expect((await readTaskForm(device, task.id)).subtasks.map(({ title }) => title)).toEqual(['C', 'D', 'A2']);
  });

  it('does not complete a task whose last open sub-task is removed', async () => {
    const doneSubtask = buildSubtask(task, { done: true });
    const device = await createTestDevice({ records: [task, doneSubtask, buildSubtask(task)] });

    await editTask(device, task.id, { subtasks: [doneSubtask] });

    expect(await listTodosOn(device, TODAY)).toMatchObject([{ status: 'open' }]);
  });
});

describe('a Mon/Wed/Fri task done on 1, 3 and 5 March', () => {
  const task = buildTask({ recurrence: 'weekly', weekdays: [1, 3, 5], dueDate: '2027-03-01' });
  const occurrences = buildOccurrences(task, { '2027-03-01': 'done', '2027-03-03': 'done', '2027-03-05': 'done' });
  const createDevice = () => createTestDevice({ now: '2027-03-08T10:00', records: [task, ...occurrences] });

  it('continues its streak after a change to Tue/Thu', async () => {
    const device = await createDevice();
    await editTask(device, task.id, { weekdays: [2, 4] });

    device.setNow('2027-03-09T10:00');
    await setCompletion(device, { taskId: task.id, occurrenceDate: '2027-03-09', done: true });

    const detail = await loadTaskDetail(device, task.id, null, '2027-03-09');
    expect(detail?.history).toMatchObject({ currentStreak: 4, completionRate: 100 });
  });

  it('keeps its streak and counts no miss through a pause', async () => {
    const device = await createDevice();

    await rescheduleTask(device, task.id, '2027-03-22');

    const detail = await loadTaskDetail(device, task.id, null, '2027-03-22');
    expect(detail?.history).toMatchObject({ currentStreak: 3, entries: { length: 4 } });
  });

  it('can resume before the pause ends', async () => {
    const device = await createDevice();
    await rescheduleTask(device, task.id, '2027-03-22');

    device.setNow('2027-03-12T10:00');
    await rescheduleTask(device, task.id, '2027-03-12');

    expect(await listTodosOn(device, '2027-03-12')).toMatchObject([{ status: 'open', streak: 3 }]);
  });

  it('keeps its history in Stats after it stops repeating', async () => {
    const device = await createDevice();

    await stopRepeat(device, task.id);

    expect((await loadStats(device, 'all', '2027-04-01')).total).toEqual({ doneCount: 3, dueCount: 3 });
  });
});

it('moves overdue tasks to today and keeps their time', async () => {
  const overdue = buildTask({ dueDate: '2027-03-01', dueTime: '15:00' });
  const completed = buildTask({ dueDate: '2027-03-01', completedAt: buildTimestamp('2027-03-01') });
  const device = await createTestDevice({ records: [overdue, completed] });

  await moveOverdueTasksToToday(device);

  expect(await listTodosOn(device, TODAY)).toMatchObject([{ taskId: overdue.id, dueTime: '15:00' }]);
});
