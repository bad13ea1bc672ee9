import dayjs, { type Dayjs } from 'dayjs';

import { addDays, DAYS_PER_WEEK, getStartOfWeek, toLocalDate } from '@/domain/dates';
import type { IsoDate, Weekday } from '@/types/dates';

import type { DatePhraseOptions } from './types';

export const MONTHS_PER_YEAR = 12;
/** A month and day at most this many days before today is read as a past date. */
const MAX_PAST_DAYS = 31;
/** The longest gap in years between two occurrences of February 29. */
const MAX_LEAP_YEAR_GAP = 8;

/** Returns the number of days, 0 to 6, from `startWeekday` forward to `endWeekday`. */
export function countDaysBetweenWeekdays(startWeekday: Weekday, endWeekday: Weekday): number {
  return (endWeekday - startWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
}

export function findWeekdayOfNextWeek(weekday: Weekday, { now, weekStart }: DatePhraseOptions): IsoDate {
  const startOfWeek = getStartOfWeek(toLocalDate(now), weekStart);
  return addDays(startOfWeek, DAYS_PER_WEEK + countDaysBetweenWeekdays(weekStart, weekday));
}

/** Returns null when the date does not exist. `month` is 1-based. */
export function buildDate(year: number, month: number, day: number): IsoDate | null {
  const date = new Date(year, month - 1, day);
  return date.getMonth() === month - 1 && date.getDate() === day ? toLocalDate(date) : null;
}

/** Returns the first date with `month` and `day` that is at most `MAX_PAST_DAYS` before today, or null. */
export function findDateWithoutYear(month: number, day: number, now: Date): IsoDate | null {
  const earliestDate = addDays(toLocalDate(now), -MAX_PAST_DAYS);
  const firstYear = Number(earliestDate.slice(0, 4));
  for (let year = firstYear; year <= firstYear + MAX_LEAP_YEAR_GAP; year += 1) {
    const date = buildDate(year, month, day);
    if (date && date >= earliestDate) return date;
  }
  return null;
}

function buildDateInMonth(month: Dayjs, day: number): IsoDate | null {
  return buildDate(month.year(), month.month() + 1, day);
}

/** Returns the first date from today on whose day of the month is `day`, or null. */
export function findDateWithoutMonth(day: number, now: Date): IsoDate | null {
  const firstMonth = dayjs(now).add(day < now.getDate() ? 1 : 0, 'month');
  // Of two consecutive months, at least one has 31 days.
  return buildDateInMonth(firstMonth, day) ?? buildDateInMonth(firstMonth.add(1, 'month'), day);
}
