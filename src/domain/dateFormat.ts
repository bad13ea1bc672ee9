import dayjs from 'dayjs';

import { dateStrings } from '@/constants/strings/dates';
import type { ClockTime, IsoDate, Weekday } from '@/types/dates';
import type { Task } from '@/types/records';

import { countDaysBetween, DAYS_PER_WEEK, listWeekdays } from './dates';

/** Formats `date` with a dayjs template. */
export function formatDate(date: IsoDate, template: string): string {
  return dayjs(date).format(template);
}

function formatWithYearIfNeeded(date: IsoDate, today: IsoDate, template: string): string {
  const isCurrentYear = date.slice(0, 4) === today.slice(0, 4);
  return formatDate(date, isCurrentYear ? template : `${template}, YYYY`);
}

/** Returns "Wednesday, January 13". */
export function formatLongDate(date: IsoDate, today: IsoDate): string {
  return formatWithYearIfNeeded(date, today, 'dddd, MMMM D');
}

/** Returns "Jan 13". */
export function formatShortDate(date: IsoDate, today: IsoDate): string {
  return formatWithYearIfNeeded(date, today, 'MMM D');
}

/** Whether `date` is one of the six days after `today`, which a weekday name identifies. */
export function isInComingWeek(date: IsoDate, today: IsoDate): boolean {
  return date > today && countDaysBetween(today, date) < DAYS_PER_WEEK;
}

/** Returns "Yesterday", "Today", "Tomorrow", a weekday of the coming week, or the short date. */
export function formatRelativeDate(date: IsoDate, today: IsoDate): string {
  const dayOffset = countDaysBetween(today, date);
  if (dayOffset === -1) return dateStrings.yesterday;
  if (dayOffset === 0) return dateStrings.today;
  if (dayOffset === 1) return dateStrings.tomorrow;
  return isInComingWeek(date, today) ? formatDate(date, 'dddd') : formatShortDate(date, today);
}

/** Returns "15:00" or "3:00 PM". */
export function formatTime(time: ClockTime, uses24HourClock: boolean): string {
  return uses24HourClock ? time : dayjs(`2001-01-01T${time}`).format('h:mm A');
}

/** Returns "Monday" or "Mon". */
export function formatWeekday(weekday: Weekday, length: 'long' | 'short'): string {
  // 2001-01-01 is a Monday.
  return formatDate(`2001-01-0${weekday}`, length === 'long' ? 'dddd' : 'ddd');
}

/** Returns "Daily", "Weekdays", "Every Monday" or "Mon, Wed, Fri" for a repeating task. */
export function formatRepeat(
  { recurrence, weekdays }: Pick<Task, 'recurrence' | 'weekdays'>,
  weekStart: Weekday,
): string {
  if (recurrence === 'daily' || weekdays.length === DAYS_PER_WEEK) return dateStrings.daily;
  if (weekdays.length === 5 && weekdays.every((weekday) => weekday <= 5)) return dateStrings.weekdays;
  const isSingleDay = weekdays.length === 1;
  const names = listWeekdays(weekStart)
    .filter((weekday) => weekdays.includes(weekday))
    .map((weekday) => formatWeekday(weekday, isSingleDay ? 'long' : 'short'))
    .join(', ');
  return isSingleDay ? dateStrings.formatEvery(names) : names;
}
