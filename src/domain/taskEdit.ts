import { pick } from 'es-toolkit/object';
import { isEqual } from 'es-toolkit/predicate';

import type { Timestamp } from '@/types/dates';
import type { Draft, Subtask, Task } from '@/types/records';

import { changeSchedule, type ScheduleClock } from './scheduleChange';
import type { TaskForm } from './validation';

/** The Editor's values when it opened and when the user saved. Only the differences are written. */
export interface TaskEdit {
  initial: TaskForm;
  submitted: TaskForm;
}

export const EMPTY_TASK_FORM: TaskForm = {
  title: '',
  notes: '',
  categoryId: null,
  dueDate: null,
  dueTime: null,
  recurrence: 'none',
  weekdays: [],
  subtasks: [],
};

export function toTaskForm(task: Task, subtasks: readonly Subtask[]): TaskForm {
  return {
    ...pick(task, ['title', 'categoryId', 'dueDate', 'dueTime', 'recurrence', 'weekdays']),
    notes: task.notes ?? '',
    subtasks: subtasks.map(({ id, title }) => ({ id, title })),
  };
}

/** Returns the task that `EMPTY_TASK_FORM` describes. A new task is an edit of it. */
export function buildEmptyTask(id: string, createdAt: Timestamp): Draft<Task> {
  return {
    ...pick(EMPTY_TASK_FORM, ['title', 'categoryId', 'dueDate', 'dueTime', 'recurrence', 'weekdays']),
    type: 'task',
    id,
    notes: null,
    previousSchedules: [],
    repeatEndDate: null,
    completedAt: null,
    createdAt,
    deleted: false,
  };
}

function pickChanges<Field extends keyof TaskForm>(edit: TaskEdit, fields: Field[]): Partial<Pick<TaskForm, Field>> {
  const changedFields = fields.filter((field) => !isEqual(edit.initial[field], edit.submitted[field]));
  return pick(edit.submitted, changedFields);
}

/** Applies the fields that the user changed to the stored `task`, which may be newer than `edit.initial`. */
export function applyTaskEdit(task: Draft<Task>, edit: TaskEdit, clock: ScheduleClock): Draft<Task> {
  const scheduleChanges = pickChanges(edit, ['recurrence', 'weekdays', 'dueDate']);
  const scheduledTask = Object.keys(scheduleChanges).length > 0 ? changeSchedule(task, scheduleChanges, clock) : task;
  const editedTask = { ...scheduledTask, ...pickChanges(edit, ['title', 'notes', 'categoryId', 'dueTime']) };
  return {
    ...editedTask,
    notes: editedTask.notes || null,
    dueTime: editedTask.dueDate ? editedTask.dueTime : null,
    completedAt: editedTask.recurrence === task.recurrence ? task.completedAt : null,
  };
}

/** Applies the user's additions, renames, deletions and order to the stored `subtasks`. Completion is unchanged. */
export function applySubtaskEdits(taskId: string, subtasks: readonly Subtask[], edit: TaskEdit): Draft<Subtask>[] {
  const entries = edit.submitted.subtasks.filter((entry) => entry.title !== '');
  const initialTitles = new Map(edit.initial.subtasks.map((entry) => [entry.id, entry.title]));
  const entryIds = entries.map((entry) => entry.id);
  const isOrderChanged = !isEqual(entryIds, [...initialTitles.keys()]);

  const added = entries.flatMap((entry, sortOrder): Draft<Subtask>[] =>
    initialTitles.has(entry.id) ? [] : [{ ...entry, type: 'subtask', taskId, sortOrder, done: false, deleted: false }],
  );
  const edited = subtasks
    .filter((subtask) => initialTitles.has(subtask.id))
    .map((subtask) => {
      const index = entryIds.indexOf(subtask.id);
      const entry = entries[index];
      if (!entry) return { ...subtask, deleted: true };
      return {
        ...subtask,
        title: entry.title === initialTitles.get(subtask.id) ? subtask.title : entry.title,
        sortOrder: isOrderChanged ? index : subtask.sortOrder,
      };
    });
  return [...edited, ...added];
}
