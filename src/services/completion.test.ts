import { buildSubtask, buildTask, TODAY } from '@dev/testing/builders';
import { listTodosOn } from '@dev/testing/plannerActions';
import { createTestDevice } from '@dev/testing/testDevice';

import { setCompletion, setOccurrenceSkipped } from './completion';

describe.each([
  { recurrence: 'none', occurrenceDate: null },
  { recurrence: 'daily', occurrenceDate: TODAY },
] as const)('a task with recurrence $recurrence', ({ recurrence, occurrenceDate }) => {
  const task = buildTask({ recurrence });
  const first = buildSubtask(task, { sortOrder: 0 });
  const second = buildSubtask(task, { sortOrder: 1 });

  async function applyRequests(...requests: { subtaskId?: string; done: boolean }[]) {
    const device = await createTestDevice({ records: [task, first, second] });
    for (const request of requests) await setCompletion(device, { taskId: task.id, occurrenceDate, ...request });
    return (await listTodosOn(device, TODAY))[0];
  }

  it('reopens when it is unchecked', async () => {
    expect(await applyRequests({ done: true }, { done: false })).toMatchObject({ status: 'open' });
  });

  it('stays open while a sub-task is open', async () => {
    expect(await applyRequests({ subtaskId: first.id, done: true })).toMatchObject({ status: 'open' });
  });

  it('completes with its last sub-task', async () => {
    const todo = await applyRequests({ subtaskId: first.id, done: true }, { subtaskId: second.id, done: true });

    expect(todo?.status).toBe('done');
  });

  it('reopens when a sub-task is unchecked', async () => {
    const subtaskId = first.id;

    const todo = await applyRequests({ subtaskId, done: true }, { done: true }, { subtaskId, done: false });

    expect(todo?.status).toBe('open');
  });

  it('leaves its sub-tasks open when it is checked', async () => {
    expect(await applyRequests({ done: true })).toMatchObject({
      status: 'done',
      subtasks: [{ done: false }, { done: false }],
    });
  });
});

describe('a daily task', () => {
  const task = buildTask({ recurrence: 'daily', dueDate: '2027-03-01' });

  it('starts its sub-tasks open each day', async () => {
    const subtasks = [buildSubtask(task), buildSubtask(task)];
    const device = await createTestDevice({ records: [task, ...subtasks] });

    for (const { id } of subtasks) {
      await setCompletion(device, { taskId: task.id, occurrenceDate: '2027-03-01', subtaskId: id, done: true });
    }

    expect(await listTodosOn(device, '2027-03-01')).toMatchObject([{ subtasks: [{ done: true }, { done: true }] }]);
    expect(await listTodosOn(device, '2027-03-02')).toMatchObject([{ subtasks: [{ done: false }, { done: false }] }]);
  });

  it('cannot be checked on a future date', async () => {
    const device = await createTestDevice({ records: [task] });

    expect(await setCompletion(device, { taskId: task.id, occurrenceDate: '2027-03-11', done: true })).toEqual([]);
  });

  it('can be skipped on a future date', async () => {
    const device = await createTestDevice({ records: [task] });

    await setOccurrenceSkipped(device, task.id, '2027-03-11', true);

    expect(await listTodosOn(device, '2027-03-11')).toMatchObject([{ status: 'skipped' }]);
  });
});
