import { toLocalDate } from '@/domain/dates';
import { createId } from '@/domain/ids';
import { EMPTY_TASK_FORM } from '@/domain/taskEdit';
import type { TaskForm } from '@/domain/validation';
import { loadAgenda } from '@/services/agenda';
import type { ServiceContext } from '@/services/context';
import { loadTaskForm, saveTask } from '@/services/tasks';
import type { IsoDate } from '@/types/dates';
import type { Todo } from '@/types/todos';

/** Saves a new to-do as the Editor does, and returns its id. */
export async function createTask(context: ServiceContext, fields: Partial<TaskForm>): Promise<string> {
  const taskId = createId();
  await saveTask(context, taskId, { initial: EMPTY_TASK_FORM, submitted: { ...EMPTY_TASK_FORM, ...fields } });
  return taskId;
}

export async function readTaskForm(context: ServiceContext, taskId: string): Promise<TaskForm> {
  const form = await loadTaskForm(context, taskId);
  if (!form) throw new Error(`No task has taskId=${taskId}`);
  return form;
}

/** Opens a to-do, applies `changes` and saves, as the Editor does. */
export async function editTask(context: ServiceContext, taskId: string, changes: Partial<TaskForm>): Promise<void> {
  const initial = await readTaskForm(context, taskId);
  await saveTask(context, taskId, { initial, submitted: { ...initial, ...changes } });
}

/** Returns the rows that Calendar lists for `date`. */
export async function listTodosOn(context: ServiceContext, date: IsoDate): Promise<Todo[]> {
  const today = toLocalDate(context.adapters.clock.getNow());
  const days = await loadAgenda(context, { startDate: date, endDate: date }, today);
  return days.flatMap((day) => day.todos);
}
