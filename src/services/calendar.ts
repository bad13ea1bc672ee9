import { groupBy } from 'es-toolkit/array';

import { listTaskSummaries } from '@/db/calendarRepository';
import { listCategoryLabels } from '@/db/categoryRepository';
import { readHistories } from '@/db/occurrenceRepository';
import { listScheduledTasks } from '@/db/taskRepository';
import { listDates, toDayNumber } from '@/domain/dates';
import { listOccurrenceDays } from '@/domain/recurrence';
import { resolveCategory } from '@/domain/todos';
import type { DateRange, IsoDate } from '@/types/dates';
import type { CategoryLabel } from '@/types/todos';

import type { ServiceContext } from './context';

export interface DayMarks {
  /** The categories that have a to-do on the day, in display order. */
  categories: CategoryLabel[];
  /** The first to-dos of the day, for a grid that is wide enough to show titles. */
  previews: { title: string; colorHex: string }[];
  todoCount: number;
}

const MAX_PREVIEW_COUNT = 8;

/** Returns the marks of each date of `range`. Skipped occurrences leave no mark. */
export function loadCalendarMarks({ database }: ServiceContext, range: DateRange): Promise<Record<IsoDate, DayMarks>> {
  return database.runRead(async (sql) => {
    const [categories, dueTasks, scheduledTasks] = await Promise.all([
      listCategoryLabels(sql),
      listTaskSummaries(sql, range),
      listScheduledTasks(sql),
    ]);
    const getHistory = await readHistories(sql, scheduledTasks, range);
    const entries = [
      ...dueTasks.map((task) => ({ task, day: toDayNumber(task.dueDate) })),
      ...scheduledTasks.flatMap((task) =>
        listOccurrenceDays(task, range)
          .filter((day) => !getHistory(task.id).skippedDays.has(day))
          .map((day) => ({ task, day })),
      ),
    ].map(({ task, day }) => ({ day, title: task.title, category: resolveCategory(categories, task.categoryId) }));
    const entriesByDay = groupBy(entries, (entry) => entry.day);

    return Object.fromEntries(
      listDates(range).map((date) => {
        const dayEntries = entriesByDay[toDayNumber(date)] ?? [];
        const marks: DayMarks = {
          categories: categories.filter((category) => dayEntries.some((entry) => entry.category === category)),
          previews: dayEntries
            .slice(0, MAX_PREVIEW_COUNT)
            .map(({ title, category }) => ({ title, colorHex: category.colorHex })),
          todoCount: dayEntries.length,
        };
        return [date, marks];
      }),
    );
  });
}
