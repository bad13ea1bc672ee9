import { orderBy } from 'es-toolkit/array';

import { listCategoryLabels } from '@/db/categoryRepository';
import { readHistories } from '@/db/occurrenceRepository';
import { countCompletionsByDate, countProgressByCategory, hasAnyCompletion } from '@/db/statsRepository';
import { listScheduledTasks } from '@/db/taskRepository';
import { toDayNumber, toIsoDate } from '@/domain/dates';
import {
  buildCompletionChart,
  calculateOccurrenceProgress,
  type CompletionChart,
  getPeriodRange,
  type Progress,
  type StatsPeriod,
  sumProgress,
} from '@/domain/stats';
import { calculateBestStreak, calculateCurrentStreak } from '@/domain/streaks';
import { resolveCategory } from '@/domain/todos';
import type { IsoDate } from '@/types/dates';
import type { CategoryLabel } from '@/types/todos';

import type { ServiceContext } from './context';

export interface CategoryProgress extends Progress {
  category: CategoryLabel;
}

export interface TaskStreaks {
  taskId: string;
  title: string;
  colorHex: string;
  currentStreak: number;
  bestStreak: number;
  hasEnded: boolean;
}

export interface Stats {
  hasCompletions: boolean;
  total: Progress;
  /** The categories that had something due, in display order. */
  categories: CategoryProgress[];
  chart: CompletionChart;
  /** Streaks cover all time in every period. */
  streaks: TaskStreaks[];
}

export async function loadStats({ database }: ServiceContext, period: StatsPeriod, today: IsoDate): Promise<Stats> {
  const range = getPeriodRange(period, today);
  const [tasks, getHistory, categories, taskProgress, completions, hasCompletions] = await database.runRead(
    async (sql) => {
      const scheduledTasks = await listScheduledTasks(sql);
      return Promise.all([
        scheduledTasks,
        readHistories(sql, scheduledTasks, getPeriodRange('all', today)),
        listCategoryLabels(sql),
        countProgressByCategory(sql, range),
        countCompletionsByDate(sql, range),
        hasAnyCompletion(sql),
      ]);
    },
  );

  const occurrenceProgress = tasks.map((task) => ({
    ...calculateOccurrenceProgress(task, getHistory(task.id), range),
    categoryId: task.categoryId,
  }));
  const allProgress = [...taskProgress, ...occurrenceProgress];
  const categoryProgress = categories.map((category) => ({
    ...sumProgress(allProgress.filter(({ categoryId }) => resolveCategory(categories, categoryId) === category)),
    category,
  }));

  const doneCountsByDay = new Map(Object.entries(completions).map(([date, count]) => [toDayNumber(date), count]));
  for (const { doneDays } of occurrenceProgress) {
    for (const day of doneDays) doneCountsByDay.set(day, (doneCountsByDay.get(day) ?? 0) + 1);
  }
  const firstCompletionDate = toIsoDate(Math.min(toDayNumber(today), ...doneCountsByDay.keys()));

  const streaks = tasks.map((task) => ({
    taskId: task.id,
    title: task.title,
    colorHex: resolveCategory(categories, task.categoryId).colorHex,
    currentStreak: calculateCurrentStreak(task, getHistory(task.id), today).length,
    bestStreak: calculateBestStreak(task, getHistory(task.id), today),
    hasEnded: task.recurrence === 'none' || task.repeatEndDate !== null,
  }));

  return {
    hasCompletions,
    total: sumProgress(allProgress),
    categories: categoryProgress.filter((progress) => progress.dueCount > 0),
    chart: buildCompletionChart(doneCountsByDay, period === 'all' ? firstCompletionDate : range.startDate, today),
    streaks: orderBy(streaks, ['hasEnded', 'currentStreak', 'bestStreak'], ['asc', 'desc', 'desc']),
  };
}
