import { findRecords } from '@/db/recordRepository';
import { listSubtasks } from '@/db/subtaskRepository';
import { findTask, listOverdueTasks } from '@/db/taskRepository';
import { changeSchedule, endSchedule, type ScheduleClock } from '@/domain/scheduleChange';
import {
  applySubtaskEdits,
  applyTaskEdit,
  buildEmptyTask,
  EMPTY_TASK_FORM,
  type TaskEdit,
  toTaskForm,
} from '@/domain/taskEdit';
import { type TaskForm, taskFormSchema } from '@/domain/validation';
import type { IsoDate } from '@/types/dates';
import type { RecordChange, Task } from '@/types/records';

import type { ServiceContext } from './context';
import { carryOverChecks } from './repeatToggle';
import { readTodoStatus } from './todoRows';
import { type RecordWriter, writeRecords } from './writePath';

async function readScheduleClock({ sql, today }: RecordWriter, task: Task | undefined): Promise<ScheduleClock> {
  const status = task ? await readTodoStatus(sql, { task, occurrenceDate: today }) : 'open';
  return { today, isTodayResolved: status !== 'open' };
}

function updateTask(
  context: ServiceContext,
  taskId: string,
  transformTask: (task: Task, clock: ScheduleClock) => Task,
): Promise<RecordChange[]> {
  return writeRecords(context, async (writer) => {
    const task = await findTask(writer.sql, taskId);
    if (task) await writer.saveRecords([transformTask(task, await readScheduleClock(writer, task))]);
  });
}

/** Returns `null` for a missing or deleted task. */
export function loadTaskForm({ database }: ServiceContext, taskId: string): Promise<TaskForm | null> {
  return database.runRead(async (sql) => {
    const [task, subtasks] = await Promise.all([findTask(sql, taskId), listSubtasks(sql, taskId)]);
    return task ? toTaskForm(task, subtasks) : null;
  });
}

/**
 * Creates or updates the task `taskId`. The caller chooses the id, so a repeated save creates one task.
 * A task that another device deleted during the edit is restored, so that the typed text is not lost.
 */
export function saveTask(context: ServiceContext, taskId: string, form: TaskEdit): Promise<RecordChange[]> {
  return writeRecords(context, async (writer) => {
    const record = (await findRecords(writer.sql, [{ type: 'task', id: taskId }])).get(taskId);
    const storedTask = record?.type === 'task' ? record : undefined;
    const edit = {
      initial: storedTask ? form.initial : EMPTY_TASK_FORM,
      submitted: taskFormSchema.parse(form.submitted),
    };
    const clock = await readScheduleClock(writer, storedTask);
    const task = applyTaskEdit(storedTask ?? buildEmptyTask(taskId, writer.now), edit, clock);
    const subtasks = applySubtaskEdits(taskId, await listSubtasks(writer.sql, taskId), edit);
    await writer.saveRecords([{ ...task, deleted: false }, ...subtasks]);
    if (storedTask) await carryOverChecks(writer, storedTask);
  });
}

/** Its sub-tasks and occurrences stay stored and hidden, so that a restore brings them back. */
export function deleteTask(context: ServiceContext, taskId: string): Promise<RecordChange[]> {
  return updateTask(context, taskId, (task) => ({ ...task, deleted: true }));
}

/** Moves a non-repeating task to `dueDate`. For a repeating task it pauses until, or resumes on, `dueDate`. */
export function rescheduleTask(context: ServiceContext, taskId: string, dueDate: IsoDate): Promise<RecordChange[]> {
  return updateTask(context, taskId, (task, clock) => changeSchedule(task, { dueDate }, clock));
}

export function stopRepeat(context: ServiceContext, taskId: string): Promise<RecordChange[]> {
  return updateTask(context, taskId, endSchedule);
}

export function moveOverdueTasksToToday(context: ServiceContext): Promise<RecordChange[]> {
  return writeRecords(context, async ({ sql, today, saveRecords }) => {
    const tasks = await listOverdueTasks(sql, today);
    await saveRecords(tasks.map((task) => ({ ...task, dueDate: today })));
  });
}
