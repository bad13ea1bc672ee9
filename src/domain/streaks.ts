import type { DayNumber, IsoDate } from '@/types/dates';
import type { History, TodoStatus } from '@/types/todos';

import { ALL_DATES, toDayNumber } from './dates';
import { listDaySchedules, listOccurrenceDays, matchesWeekday, type Scheduled } from './recurrence';

export const EMPTY_HISTORY: History = { doneDays: new Set(), skippedDays: new Set() };

export interface CurrentStreak {
  length: number;
  /** The missed occurrence that precedes the streak, or `null` if none was ever missed. */
  missedDay: DayNumber | null;
}

export function getDayStatus(history: History, day: DayNumber): TodoStatus {
  if (history.doneDays.has(day)) return 'done';
  return history.skippedDays.has(day) ? 'skipped' : 'open';
}

/** Counts done occurrences back from `today` to the first missed one. Skips and an open `today` are ignored. */
export function calculateCurrentStreak(task: Scheduled, history: History, today: IsoDate): CurrentStreak {
  const currentDay = toDayNumber(today);
  let length = 0;
  for (const schedule of listDaySchedules(task).reverse()) {
    for (let day = Math.min(schedule.endDay, currentDay); day >= schedule.startDay; day--) {
      if (!matchesWeekday(schedule, day)) continue;
      const status = getDayStatus(history, day);
      if (status === 'done') length++;
      else if (status === 'open' && day < currentDay) return { length, missedDay: day };
    }
  }
  return { length, missedDay: null };
}

/** Returns the longest run of done occurrences up to `today`. Skips are ignored. */
export function calculateBestStreak(task: Scheduled, history: History, today: IsoDate): number {
  let bestLength = 0;
  let length = 0;
  for (const day of listOccurrenceDays(task, { ...ALL_DATES, endDate: today })) {
    const status = getDayStatus(history, day);
    if (status === 'done') length++;
    else if (status === 'open') length = 0;
    bestLength = Math.max(bestLength, length);
  }
  return bestLength;
}
