import { groupBy } from 'es-toolkit/array';
import { pick } from 'es-toolkit/object';

import { readHistories } from '@/db/occurrenceRepository';
import { listSubtaskStates } from '@/db/subtaskRepository';
import { addDays, ALL_DATES, getEarlierDate, getLaterDate, toDayNumber } from '@/domain/dates';
import { getRepeatState } from '@/domain/recurrence';
import { calculateCurrentStreak, getDayStatus } from '@/domain/streaks';
import { getTodoKey, resolveCategory } from '@/domain/todos';
import type { IsoDate } from '@/types/dates';
import type { Task } from '@/types/records';
import type { SqlConnection } from '@/types/sql';
import type { CategoryLabel, History, Todo, TodoStatus } from '@/types/todos';

export interface TodoSource {
  task: Task;
  occurrenceDate: IsoDate | null;
}

/** Most streaks are shorter than this, so their tasks need no more history. */
const RECENT_HISTORY_DAYS = 90;

function getTodoStatus({ task, occurrenceDate }: TodoSource, history: History): TodoStatus {
  if (occurrenceDate) return getDayStatus(history, toDayNumber(occurrenceDate));
  return task.completedAt ? 'done' : 'open';
}

export async function readTodoStatus(sql: SqlConnection, source: TodoSource): Promise<TodoStatus> {
  const { task, occurrenceDate } = source;
  const range = occurrenceDate ? { startDate: occurrenceDate, endDate: occurrenceDate } : ALL_DATES;
  const getHistory = await readHistories(sql, occurrenceDate ? [task] : [], range);
  return getTodoStatus(source, getHistory(task.id));
}

/** Returns the current streak of each task by id. Only a streak that outlasts the recent history reads all of it. */
async function readCurrentStreaks(
  sql: SqlConnection,
  tasks: readonly Task[],
  today: IsoDate,
): Promise<Map<string, number>> {
  const streaks = new Map<string, number>();
  for (const startDate of [addDays(today, -RECENT_HISTORY_DAYS), ALL_DATES.startDate]) {
    const remainingTasks = tasks.filter((task) => !streaks.has(task.id));
    const getHistory = await readHistories(sql, remainingTasks, { startDate, endDate: today });
    for (const task of remainingTasks) {
      const { length, missedDay } = calculateCurrentStreak(task, getHistory(task.id), today);
      if (missedDay === null || missedDay >= toDayNumber(startDate)) streaks.set(task.id, length);
    }
  }
  return streaks;
}

export interface TodoRowOptions {
  today: IsoDate;
  categories: readonly CategoryLabel[];
  /** By default only today's occurrence carries the current streak. */
  hasStreakOnEveryDate?: boolean;
}

/** Reads the status, sub-tasks and streak of each source. Every list builds its rows here. */
export async function readTodoRows(
  sql: SqlConnection,
  sources: readonly TodoSource[],
  { today, categories, hasStreakOnEveryDate = false }: TodoRowOptions,
): Promise<Todo[]> {
  if (sources.length === 0) return [];
  const hasStreak = ({ occurrenceDate }: TodoSource): boolean =>
    hasStreakOnEveryDate ? occurrenceDate !== null : occurrenceDate === today;
  const occurrenceDates = sources.flatMap((source) => source.occurrenceDate ?? []);
  const repeatingTasks = sources.filter((source) => source.occurrenceDate).map((source) => source.task);
  const streakTasks = sources.filter(hasStreak).map((source) => source.task);
  const targets = sources.map(({ task, occurrenceDate }) => ({ taskId: task.id, occurrenceDate }));

  const [getHistory, streaks, subtaskStates] = await Promise.all([
    readHistories(sql, repeatingTasks, {
      startDate: occurrenceDates.reduce(getEarlierDate, ALL_DATES.endDate),
      endDate: occurrenceDates.reduce(getLaterDate, ALL_DATES.startDate),
    }),
    readCurrentStreaks(sql, streakTasks, today),
    listSubtaskStates(sql, targets),
  ]);
  const subtaskStatesByKey = groupBy(subtaskStates, (state) => getTodoKey(state.target));

  return sources.map((source) => {
    const { task, occurrenceDate } = source;
    const key = getTodoKey({ taskId: task.id, occurrenceDate });
    return {
      ...pick(task, ['title', 'dueTime', 'recurrence', 'weekdays', 'createdAt']),
      key,
      taskId: task.id,
      occurrenceDate,
      date: occurrenceDate ?? task.dueDate,
      category: resolveCategory(categories, task.categoryId),
      status: getTodoStatus(source, getHistory(task.id)),
      subtasks: subtaskStatesByKey[key]?.map((state) => state.subtask) ?? [],
      streak: hasStreak(source) ? (streaks.get(task.id) ?? 0) : 0,
      repeatState: getRepeatState(task, today),
    };
  });
}
