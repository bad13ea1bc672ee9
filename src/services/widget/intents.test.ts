import type { Task } from '@/types/records';
import { buildSubtask, buildTask, TODAY } from '@dev/testing/builders';
import { createWidgetDevice, type WidgetDevice } from '@dev/testing/widgetDevice';
import { readWidgetFixtures } from '@dev/testing/widgetFixtures';

import { type CompletionRequest, setCompletion, setOccurrenceSkipped } from '../completion';
import { loadTaskDetail } from '../taskDetail';
import { applyIntentFiles } from './intents';

const TAP_TIME = new Date(`${TODAY}T08:00`);

async function readDetail(device: WidgetDevice, task: Task, date = TODAY) {
  return (await loadTaskDetail(device, task.id, date, date))!;
}

async function checkAndUncheck(device: WidgetDevice, target: Omit<CompletionRequest, 'done'>) {
  await setCompletion(device, { ...target, done: true });
  await setCompletion(device, { ...target, done: false });
}

describe.each([
  { recurrence: 'none', occurrenceDate: null },
  { recurrence: 'daily', occurrenceDate: TODAY },
] as const)('an intent for a task with recurrence=$recurrence', ({ recurrence, occurrenceDate }) => {
  const task = buildTask({ recurrence });
  const firstSubtask = buildSubtask(task, { sortOrder: 0 });
  const secondSubtask = buildSubtask(task, { sortOrder: 1 });
  let device: WidgetDevice;

  function recordTap(subtaskId?: string) {
    device.widgetContainer.recordTap({ taskId: task.id, subtaskId, date: TODAY }, TAP_TIME);
  }

  async function applyAndReadState() {
    await applyIntentFiles(device);
    const { todo } = await readDetail(device, task);
    return { status: todo.status, subtasksDone: todo.subtasks.map((subtask) => subtask.done) };
  }

  beforeEach(async () => {
    device = await createWidgetDevice({ records: [task, firstSubtask, secondSubtask] });
  });

  it('completes the task and leaves its sub-tasks open', async () => {
    recordTap();

    expect(await applyAndReadState()).toEqual({ status: 'done', subtasksDone: [false, false] });
  });

  it('completes the parent with its last sub-task', async () => {
    recordTap(firstSubtask.id);
    recordTap(secondSubtask.id);

    expect(await applyAndReadState()).toEqual({ status: 'done', subtasksDone: [true, true] });
  });

  it('does not toggle on a duplicate tap', async () => {
    recordTap(firstSubtask.id);
    recordTap(firstSubtask.id);

    expect(await applyAndReadState()).toEqual({ status: 'open', subtasksDone: [true, false] });
  });

  it('is ignored when the task was unchecked after the tap', async () => {
    recordTap();
    await checkAndUncheck(device, { taskId: task.id, occurrenceDate });

    expect((await applyAndReadState()).status).toBe('open');
  });

  it('is ignored when the sub-task was unchecked after the tap', async () => {
    recordTap(firstSubtask.id);
    await checkAndUncheck(device, { taskId: task.id, occurrenceDate, subtaskId: firstSubtask.id });

    expect((await applyAndReadState()).subtasksDone).toEqual([false, false]);
  });

  it('checks the sub-tasks but not a parent that was unchecked after the taps', async () => {
    recordTap(firstSubtask.id);
    recordTap(secondSubtask.id);
    await checkAndUncheck(device, { taskId: task.id, occurrenceDate });

    expect(await applyAndReadState()).toEqual({ status: 'open', subtasksDone: [true, true] });
  });

  it('is ignored for an unknown sub-task', async () => {
    recordTap('unknown');

    expect(await applyAndReadState()).toEqual({ status: 'open', subtasksDone: [false, false] });
  });
});

describe('the time of an intent', () => {
  async function applyTap(task: Task, { date = TODAY, tapTime = TAP_TIME, now = `${TODAY}T09:00` } = {}) {
    const device = await createWidgetDevice({ now, records: [task] });
    device.widgetContainer.recordTap({ taskId: task.id, date }, tapTime);
    await applyIntentFiles(device);
    return device;
  }

  it('becomes the completion time', async () => {
    const task = buildTask();

    const device = await applyTap(task);

    expect((await readDetail(device, task)).task.completedAt).toBe(TAP_TIME.toISOString());
  });

  it('completes 2 March and not 3 March for a tap at 23:58 that is applied on 3 March', async () => {
    const task = buildTask({ recurrence: 'daily', dueDate: '2027-03-01' });

    const device = await applyTap(task, {
      date: '2027-03-02',
      tapTime: new Date('2027-03-02T23:58'),
      now: '2027-03-03T08:00',
    });

    expect((await readDetail(device, task, '2027-03-02')).todo.status).toBe('done');
    expect((await readDetail(device, task, '2027-03-03')).todo.status).toBe('open');
  });

  it('completes the displayed date after travel to a time zone where that date has not begun', async () => {
    const task = buildTask({ recurrence: 'daily' });

    const device = await applyTap(task, { date: '2027-03-11' });

    expect((await readDetail(device, task, '2027-03-11')).todo.status).toBe('done');
  });

  it('is limited to the current time after the clock was set back', async () => {
    const task = buildTask();
    const now = `${TODAY}T07:00`;

    const device = await applyTap(task, { now });

    expect((await readDetail(device, task)).task.completedAt).toBe(new Date(now).toISOString());
  });

  it('is not stale for a task from a device whose clock is ahead', async () => {
    const task = buildTask({ createdAt: '2027-04-01T00:00:00.000Z' });

    const device = await applyTap(task);

    expect((await readDetail(device, task)).todo.status).toBe('done');
  });

  it('is not stale after an edit that left the completion unchanged', async () => {
    const editedAt = new Date(`${TODAY}T08:30`).toISOString();
    const task = buildTask({ editedAt, updatedAt: editedAt });

    const device = await applyTap(task);

    expect((await readDetail(device, task)).todo.status).toBe('done');
  });

  it('is stale after the occurrence was skipped', async () => {
    const task = buildTask({ recurrence: 'daily' });
    const device = await createWidgetDevice({ records: [task] });
    device.widgetContainer.recordTap({ taskId: task.id, date: TODAY }, TAP_TIME);
    await setOccurrenceSkipped(device, task.id, TODAY, true);

    await applyIntentFiles(device);

    expect((await readDetail(device, task)).todo.status).toBe('skipped');
  });
});

describe('an unusable intent', () => {
  it.each([
    { cause: 'is unknown', records: [] },
    { cause: 'is deleted', records: [buildTask({ id: 'gym', deleted: true })] },
    { cause: 'no longer occurs on its date', records: [buildTask({ id: 'gym', recurrence: 'weekly', weekdays: [1] })] },
  ])('changes nothing when its task $cause', async ({ records }) => {
    const device = await createWidgetDevice({ now: '2027-03-15T09:00', records });
    const changeListener = jest.fn();
    device.changes.subscribe(changeListener);
    device.widgetContainer.recordTap({ taskId: 'gym', date: TODAY }, TAP_TIME);

    await applyIntentFiles(device);

    expect(changeListener).not.toHaveBeenCalled();
  });

  // No stored task matches the valid fixtures, so they are orphaned.
  it.each([...readWidgetFixtures('invalid-intents'), ...readWidgetFixtures('intents')])(
    'does not block the others: $fileName',
    async ({ text }) => {
      const task = buildTask();
      const device = await createWidgetDevice({ records: [task] });
      device.widgetContainer.writeIntentFile('0-unusable.json', text);
      device.widgetContainer.recordTap({ taskId: task.id, date: TODAY }, TAP_TIME);

      await applyIntentFiles(device);

      expect((await readDetail(device, task)).todo.status).toBe('done');
    },
  );
});
