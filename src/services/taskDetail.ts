import { listCategoryLabels } from '@/db/categoryRepository';
import { readHistories } from '@/db/occurrenceRepository';
import { findTask } from '@/db/taskRepository';
import { ALL_DATES } from '@/domain/dates';
import { listOccurrenceDays, resolveOccurrenceDate } from '@/domain/recurrence';
import { calculateCompletionRate, calculateOccurrenceProgress } from '@/domain/stats';
import { calculateBestStreak, calculateCurrentStreak, getDayStatus } from '@/domain/streaks';
import type { DayNumber, IsoDate } from '@/types/dates';
import type { Task } from '@/types/records';
import type { SqlConnection } from '@/types/sql';
import type { Todo, TodoStatus } from '@/types/todos';

import type { ServiceContext } from './context';
import { readTodoRows } from './todoRows';

export interface HistoryEntry {
  day: DayNumber;
  status: TodoStatus;
}

export interface HistorySummary {
  /** Every occurrence up to today, newest first. */
  entries: HistoryEntry[];
  currentStreak: number;
  bestStreak: number;
  completionRate: number | null;
}

export interface TaskDetail {
  task: Task;
  todo: Todo;
  /** `null` until the task has had an occurrence. */
  history: HistorySummary | null;
}

async function readHistorySummary(sql: SqlConnection, task: Task, today: IsoDate): Promise<HistorySummary | null> {
  const range = { ...ALL_DATES, endDate: today };
  const days = listOccurrenceDays(task, range);
  if (days.length === 0) return null;
  const history = (await readHistories(sql, [task], range))(task.id);
  return {
    entries: days.reverse().map((day) => ({ day, status: getDayStatus(history, day) })),
    currentStreak: calculateCurrentStreak(task, history, today).length,
    bestStreak: calculateBestStreak(task, history, today),
    completionRate: calculateCompletionRate(calculateOccurrenceProgress(task, history, range)),
  };
}

/** Returns the task on the date that `resolveOccurrenceDate` selects, or `null` for a missing or deleted task. */
export function loadTaskDetail(
  { database }: ServiceContext,
  taskId: string,
  requestedDate: IsoDate | null,
  today: IsoDate,
): Promise<TaskDetail | null> {
  return database.runRead(async (sql) => {
    const [task, categories] = await Promise.all([findTask(sql, taskId), listCategoryLabels(sql)]);
    if (!task) return null;
    const source = { task, occurrenceDate: resolveOccurrenceDate(task, requestedDate, today) };
    const [[todo], history] = await Promise.all([
      readTodoRows(sql, [source], { today, categories, hasStreakOnEveryDate: true }),
      readHistorySummary(sql, task, today),
    ]);
    return todo ? { task, todo, history } : null;
  });
}
