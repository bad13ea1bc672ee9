import { sortBy } from 'es-toolkit/array';

import { UNCATEGORIZED } from '@/constants/palette';
import type { IsoDate } from '@/types/dates';
import type { CategoryLabel, Todo, TodoTarget } from '@/types/todos';

export interface TodoGroup {
  category: CategoryLabel;
  todos: Todo[];
}

/** Sorts after every `HH:mm` value. */
const NO_TIME_SORT_KEY = '24:00';

export function getTodoKey({ taskId, occurrenceDate }: TodoTarget): string {
  return occurrenceDate ? `${taskId}/${occurrenceDate}` : taskId;
}

/** A missing or deleted category resolves to Uncategorized. */
export function resolveCategory(categories: readonly CategoryLabel[], categoryId: string | null): CategoryLabel {
  return categories.find((category) => category.id === categoryId) ?? UNCATEGORIZED;
}

/** Only a non-repeating task can be overdue. A past open occurrence is missed. */
export function isOverdue(todo: Todo, today: IsoDate): boolean {
  return todo.status === 'open' && todo.occurrenceDate === null && todo.date !== null && todo.date < today;
}

export function isMissed(todo: Pick<Todo, 'status' | 'occurrenceDate'>, today: IsoDate): boolean {
  return todo.status === 'open' && todo.occurrenceDate !== null && todo.occurrenceDate < today;
}

export function countOpenTodos(todos: readonly Todo[]): number {
  return todos.filter((todo) => todo.status === 'open').length;
}

/** Orders open rows before resolved ones, then by date (overdue first), time and creation. */
export function sortTodos(todos: readonly Todo[]): Todo[] {
  return sortBy(todos, [
    (todo) => (todo.status === 'open' ? 0 : 1),
    'date',
    (todo) => todo.dueTime ?? NO_TIME_SORT_KEY,
    'createdAt',
    'key',
  ]);
}

/** Returns Today's order: the non-empty groups in the order of `categories`, each sorted by `sortTodos`. */
export function groupTodos(todos: readonly Todo[], categories: readonly CategoryLabel[]): TodoGroup[] {
  const sortedTodos = sortTodos(todos);
  return categories
    .map((category) => ({ category, todos: sortedTodos.filter((todo) => todo.category.id === category.id) }))
    .filter((group) => group.todos.length > 0);
}
