import type { DateRange, DayNumber, IsoDate, Weekday } from '@/types/dates';
import type { PreviousSchedule, Task } from '@/types/records';
import type { RepeatState } from '@/types/todos';

import { addDays, ALL_DATES, getWeekdayOfDay, toDayNumber, toIsoDate, toLocalDate } from './dates';

/** The fields of a task that decide on which dates it occurs. */
export type Scheduled = Pick<
  Task,
  'recurrence' | 'weekdays' | 'dueDate' | 'repeatEndDate' | 'previousSchedules' | 'createdAt'
>;

/** A schedule in day numbers, for loops over many days. */
export interface DaySchedule {
  startDay: DayNumber;
  endDay: DayNumber;
  weekdays: readonly Weekday[];
}

const EVERY_WEEKDAY = [1, 2, 3, 4, 5, 6, 7];

/** Returns the schedule in force, or `null` for a non-repeating task. */
export function getCurrentSchedule(task: Scheduled): PreviousSchedule | null {
  if (task.recurrence === 'none') return null;
  return {
    recurrence: task.recurrence,
    weekdays: task.weekdays,
    startDate: task.dueDate ?? toLocalDate(task.createdAt),
    endDate: task.repeatEndDate ?? ALL_DATES.endDate,
  };
}

/** Returns the previous and current schedules, oldest first. They do not overlap. */
export function listDaySchedules(task: Scheduled): DaySchedule[] {
  const current = getCurrentSchedule(task);
  return (current ? [...task.previousSchedules, current] : task.previousSchedules).map((schedule) => ({
    startDay: toDayNumber(schedule.startDate),
    endDay: toDayNumber(schedule.endDate),
    weekdays: schedule.recurrence === 'daily' ? EVERY_WEEKDAY : schedule.weekdays,
  }));
}

export function matchesWeekday(schedule: DaySchedule, day: DayNumber): boolean {
  return schedule.weekdays.includes(getWeekdayOfDay(day));
}

/** Returns the days in `range` on which `task` repeats, in ascending order. */
export function listOccurrenceDays(task: Scheduled, range: DateRange): DayNumber[] {
  const firstDay = toDayNumber(range.startDate);
  const lastDay = toDayNumber(range.endDate);
  const days: DayNumber[] = [];
  for (const schedule of listDaySchedules(task)) {
    const endDay = Math.min(schedule.endDay, lastDay);
    for (let day = Math.max(schedule.startDay, firstDay); day <= endDay; day++) {
      if (matchesWeekday(schedule, day)) days.push(day);
    }
  }
  return days;
}

export function hasOccurrenceOn(task: Scheduled, date: IsoDate): boolean {
  return listOccurrenceDays(task, { startDate: date, endDate: date }).length > 0;
}

/** Returns the first occurrence on or after `date`. */
export function findNextOccurrence(task: Scheduled, date: IsoDate): IsoDate | null {
  for (const schedule of listDaySchedules(task)) {
    const startDate = toIsoDate(Math.max(schedule.startDay, toDayNumber(date)));
    const [day] = listOccurrenceDays(task, { startDate, endDate: addDays(startDate, 6) });
    if (day !== undefined) return toIsoDate(day);
  }
  return null;
}

/** Returns the last occurrence on or before `date`. */
export function findLastOccurrence(task: Scheduled, date: IsoDate): IsoDate | null {
  const day = listOccurrenceDays(task, { ...ALL_DATES, endDate: date }).at(-1);
  return day === undefined ? null : toIsoDate(day);
}

/**
 * Returns the occurrence that a link to `task` on `requestedDate` refers to: that date if the task repeats on it,
 * otherwise the next or, for an ended repeat, the last occurrence. `null` refers to the non-repeating task itself.
 */
export function resolveOccurrenceDate(task: Scheduled, requestedDate: IsoDate | null, today: IsoDate): IsoDate | null {
  const isRepeating = task.recurrence !== 'none';
  const isOwnDueDate = !isRepeating && requestedDate === task.dueDate;
  if (requestedDate && !isOwnDueDate && hasOccurrenceOn(task, requestedDate)) return requestedDate;
  return isRepeating ? (findNextOccurrence(task, today) ?? findLastOccurrence(task, today)) : null;
}

export function getRepeatState(task: Scheduled, today: IsoDate): RepeatState {
  const current = getCurrentSchedule(task);
  if (!current) return 'none';
  if (task.repeatEndDate) return 'ended';
  if (current.startDate <= today) return 'active';
  const previous = task.previousSchedules.at(-1);
  if (!previous) return 'notStarted';
  return addDays(previous.endDate, 1) < current.startDate ? 'paused' : 'active';
}
