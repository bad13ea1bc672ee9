import dayjs, { type Dayjs } from 'dayjs';

import type { DatePhraseOptions } from './types';

export type DateUnit = 'day' | 'week' | 'month' | 'year';

const DAYS_PER_WEEK = 7;
/** A month and day at most this many days before today is read as a past date. */
const MAX_PAST_DAYS = 31;
/** The longest gap between two occurrences of February 29. */
const MAX_LEAP_YEAR_GAP = 8;

function formatDate(date: Dayjs): string {
  return date.format('YYYY-MM-DD');
}

export function getIsoWeekday(date: Date | string): number {
  return dayjs(date).day() || DAYS_PER_WEEK;
}

/** Returns the number of days, 0 to 6, from `startWeekday` forward to `endWeekday`. */
export function countDaysBetweenWeekdays(startWeekday: number, endWeekday: number): number {
  return (endWeekday - startWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
}

export function addToDate(date: Date | string, count: number, unit: DateUnit): string {
  return formatDate(dayjs(date).add(count, unit));
}

export function findWeekdayOfNextWeek(weekday: number, { now, weekStart }: DatePhraseOptions): string {
  const daysToNextWeek = DAYS_PER_WEEK - countDaysBetweenWeekdays(weekStart, getIsoWeekday(now));
  return addToDate(now, daysToNextWeek + countDaysBetweenWeekdays(weekStart, weekday), 'day');
}

/** Returns null when the date does not exist. `month` is 1-based. */
export function buildDate(year: number, month: number, day: number): string | null {
  const date = dayjs(new Date(year, month - 1, day));
  return date.month() === month - 1 && date.date() === day ? formatDate(date) : null;
}

/** Returns the first date with `month` and `day` that is at most `MAX_PAST_DAYS` before today, or null. */
export function findDateWithoutYear(month: number, day: number, now: Date): string | null {
  const earliest = dayjs(now).subtract(MAX_PAST_DAYS, 'day');
  const earliestMonth = earliest.month() + 1;
  const hasPassed = month < earliestMonth || (month === earliestMonth && day < earliest.date());
  const firstYear = earliest.year() + (hasPassed ? 1 : 0);

  for (let year = firstYear; year < firstYear + MAX_LEAP_YEAR_GAP; year += 1) {
    const date = buildDate(year, month, day);
    if (date) return date;
  }
  return null;
}

/** Returns the first date from today on whose day of the month is `day`, or null. */
export function findDateWithoutMonth(day: number, now: Date): string | null {
  const firstMonth = dayjs(now).add(day < now.getDate() ? 1 : 0, 'month');
  // Of two consecutive months, at least one has 31 days.
  const secondMonth = firstMonth.add(1, 'month');
  return (
    buildDate(firstMonth.year(), firstMonth.month() + 1, day) ??
    buildDate(secondMonth.year(), secondMonth.month() + 1, day)
  );
}
