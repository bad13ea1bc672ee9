import type { ClockTime, IsoDate } from '@/types/dates';
import type { Todo, TodoSubtask } from '@/types/todos';

/** The version of the snapshot and intent formats. The Swift and Kotlin cores accept only this value. */
export const WIDGET_FORMAT_VERSION = 1;

export interface WidgetItem {
  taskId: string;
  title: string;
  colorHex: string;
  dueTime: ClockTime | null;
  done: boolean;
  subtasks: TodoSubtask[];
}

export interface WidgetDay {
  date: IsoDate;
  items: WidgetItem[];
  overdueTaskIds: string[];
}

export interface WidgetSnapshot extends WidgetDay {
  formatVersion: typeof WIDGET_FORMAT_VERSION;
  upcomingDays: WidgetDay[];
}

export interface OpenTaskDate {
  id: string;
  dueDate: IsoDate;
}

/**
 * A task whose repeat was turned off can have its last occurrence on its own due date. An intent identifies an item by
 * task and date, so only the non-repeating row is kept.
 */
function removeShadowedOccurrences(todos: readonly Todo[]): Todo[] {
  const nonRepeatingIds = new Set(todos.filter((todo) => todo.occurrenceDate === null).map((todo) => todo.taskId));
  return todos.filter((todo) => todo.occurrenceDate === null || !nonRepeatingIds.has(todo.taskId));
}

function toWidgetItem({ taskId, title, category, dueTime, status, subtasks }: Todo): WidgetItem {
  return { taskId, title, colorHex: category.colorHex, dueTime, done: status === 'done', subtasks };
}

/** `todos` are the rows of `date` in Today's order. `openTasks` are the open non-repeating tasks. */
export function buildWidgetDay(date: IsoDate, todos: readonly Todo[], openTasks: readonly OpenTaskDate[]): WidgetDay {
  const listedTodos = removeShadowedOccurrences(todos).filter((todo) => todo.status !== 'skipped');
  return {
    date,
    items: listedTodos.map(toWidgetItem),
    overdueTaskIds: openTasks.filter((task) => task.dueDate < date).map((task) => task.id),
  };
}
