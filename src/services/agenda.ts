import { groupBy } from 'es-toolkit/array';

import { MAX_OVERDUE_ROWS } from '@/constants/limits';
import { listCategoryLabels } from '@/db/categoryRepository';
import {
  type BacklogCounts,
  countBacklog,
  listOverdueTasks,
  listScheduledTasks,
  listTasksCompletedLate,
  listTasksDueIn,
} from '@/db/taskRepository';
import { getStartOfDay, listDates, toIsoDate } from '@/domain/dates';
import { listOccurrenceDays } from '@/domain/recurrence';
import { groupTodos, type TodoGroup } from '@/domain/todos';
import type { DateRange, IsoDate } from '@/types/dates';
import type { SqlConnection } from '@/types/sql';
import type { CategoryLabel, Todo } from '@/types/todos';

import type { ServiceContext } from './context';
import { readTodoRows, type TodoSource } from './todoRows';

export interface AgendaDay {
  date: IsoDate;
  /** In Today's order, done and skipped rows included. */
  todos: Todo[];
}

export interface TodayAgenda extends BacklogCounts {
  categories: CategoryLabel[];
  groups: TodoGroup[];
}

async function listSourcesDueIn(sql: SqlConnection, range: DateRange): Promise<TodoSource[]> {
  const [dueTasks, scheduledTasks] = await Promise.all([listTasksDueIn(sql, range), listScheduledTasks(sql)]);
  return [
    ...dueTasks.map((task) => ({ task, occurrenceDate: null })),
    ...scheduledTasks.flatMap((task) =>
      listOccurrenceDays(task, range).map((day) => ({ task, occurrenceDate: toIsoDate(day) })),
    ),
  ];
}

/** Returns the to-dos due on each date of `range`. */
export function loadAgenda({ database }: ServiceContext, range: DateRange, today: IsoDate): Promise<AgendaDay[]> {
  return database.runRead(async (sql) => {
    const [categories, sources] = await Promise.all([listCategoryLabels(sql), listSourcesDueIn(sql, range)]);
    const todosByDate = groupBy(await readTodoRows(sql, sources, { today, categories }), (todo) => todo.date ?? '');
    return listDates(range).map((date) => ({
      date,
      todos: groupTodos(todosByDate[date] ?? [], categories).flatMap((group) => group.todos),
    }));
  });
}

/** Returns what is due on `today` and not skipped, what is overdue, and what was overdue until it was checked today. */
export function loadTodayAgenda({ database }: ServiceContext, today: IsoDate): Promise<TodayAgenda> {
  return database.runRead(async (sql) => {
    const [categories, dueSources, overdueTasks, lateTasks, counts] = await Promise.all([
      listCategoryLabels(sql),
      listSourcesDueIn(sql, { startDate: today, endDate: today }),
      listOverdueTasks(sql, today, MAX_OVERDUE_ROWS),
      listTasksCompletedLate(sql, today, getStartOfDay(today).toISOString()),
      countBacklog(sql, today),
    ]);
    const pastSources = [...overdueTasks, ...lateTasks].map((task) => ({ task, occurrenceDate: null }));
    const todos = await readTodoRows(sql, [...pastSources, ...dueSources], { today, categories });
    const unskippedTodos = todos.filter((todo) => todo.status !== 'skipped');
    return { ...counts, categories, groups: groupTodos(unskippedTodos, categories) };
  });
}
