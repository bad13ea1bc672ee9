import dayjs from 'dayjs';

import type { DateRange, DayNumber, IsoDate, Timestamp, Weekday } from '@/types/dates';

import { padTwoDigits } from './clockTime';

const MS_PER_DAY = 86_400_000;
export const DAYS_PER_WEEK = 7;

/** Contains every date that a record can hold. */
export const ALL_DATES: DateRange = { startDate: '0000-01-01', endDate: '9999-12-31' };

/** `Dayjs.format` and `toISOString` are several times slower, and date phrases are parsed on each keystroke. */
function buildIsoDate(year: number, monthIndex: number, day: number): IsoDate {
  return `${String(year).padStart(4, '0')}-${padTwoDigits(monthIndex + 1)}-${padTwoDigits(day)}`;
}

/** Returns the calendar date of `instant` in the device's time zone. */
export function toLocalDate(instant: Date | Timestamp): IsoDate {
  const date = new Date(instant);
  return buildIsoDate(date.getFullYear(), date.getMonth(), date.getDate());
}

/** Returns the first instant of `date` in the device's time zone. */
export function getStartOfDay(date: IsoDate): Date {
  return dayjs(date).toDate();
}

export function toDayNumber(date: IsoDate): DayNumber {
  // ECMAScript parses a date-only string as UTC, so the result does not depend on the time zone.
  return Date.parse(date) / MS_PER_DAY;
}

export function toIsoDate(day: DayNumber): IsoDate {
  const date = new Date(day * MS_PER_DAY);
  return buildIsoDate(date.getUTCFullYear(), date.getUTCMonth(), date.getUTCDate());
}

export function getWeekdayOfDay(day: DayNumber): Weekday {
  // Day 0 is a Thursday. The second modulo handles dates before 1970.
  return ((((day + 3) % DAYS_PER_WEEK) + DAYS_PER_WEEK) % DAYS_PER_WEEK) + 1;
}

export function getWeekday(date: IsoDate): Weekday {
  return getWeekdayOfDay(toDayNumber(date));
}

export function addDays(date: IsoDate, dayCount: number): IsoDate {
  return toIsoDate(toDayNumber(date) + dayCount);
}

/** Returns a negative number when `endDate` is before `startDate`. */
export function countDaysBetween(startDate: IsoDate, endDate: IsoDate): number {
  return toDayNumber(endDate) - toDayNumber(startDate);
}

export function getEarlierDate(first: IsoDate, second: IsoDate): IsoDate {
  return first < second ? first : second;
}

export function getLaterDate(first: IsoDate, second: IsoDate): IsoDate {
  return first > second ? first : second;
}

export function listDates({ startDate, endDate }: DateRange): IsoDate[] {
  return Array.from({ length: countDaysBetween(startDate, endDate) + 1 }, (_, index) => addDays(startDate, index));
}

export function getStartOfWeek(date: IsoDate, weekStart: Weekday): IsoDate {
  return addDays(date, -((getWeekday(date) - weekStart + DAYS_PER_WEEK) % DAYS_PER_WEEK));
}

/** Returns the seven weekdays in display order. */
export function listWeekdays(weekStart: Weekday): Weekday[] {
  return Array.from({ length: DAYS_PER_WEEK }, (_, index) => ((weekStart - 1 + index) % DAYS_PER_WEEK) + 1);
}

/** Returns the same day of another month, or that month's last day if it is shorter. */
export function addMonths(date: IsoDate, monthCount: number): IsoDate {
  return dayjs(date).add(monthCount, 'month').format('YYYY-MM-DD');
}

/** Returns the month that contains `date`. */
export function getMonthRange(date: IsoDate): DateRange {
  const yearAndMonth = date.slice(0, 7);
  return { startDate: `${yearAndMonth}-01`, endDate: `${yearAndMonth}-${dayjs(date).daysInMonth()}` };
}

/** Returns the whole weeks that cover the month of `date`. */
export function getMonthGridRange(date: IsoDate, weekStart: Weekday): DateRange {
  const month = getMonthRange(date);
  return {
    startDate: getStartOfWeek(month.startDate, weekStart),
    endDate: addDays(getStartOfWeek(month.endDate, weekStart), DAYS_PER_WEEK - 1),
  };
}
