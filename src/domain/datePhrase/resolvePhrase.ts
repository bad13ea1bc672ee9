import { buildClockTime, toLocalTime } from '@/domain/clockTime';
import { addDays, DAYS_PER_WEEK, getWeekday, toLocalDate } from '@/domain/dates';
import type { ClockTime, IsoDate, Weekday } from '@/types/dates';

import { countDaysBetweenWeekdays } from './calendar';
import { applyMeridiem } from './matchers/time';
import type { DatePhrase, ScheduleFields } from './types';

/** A night lasts until this hour of the following day. */
const NIGHT_END_HOUR = 5;

function resolveTime({ time, dayPart, date, weekday, repeat }: ScheduleFields): ClockTime | null {
  if (!time) return null;
  if (time.hour === 24) return date || weekday || repeat ? '23:59' : '00:00';
  if (!time.isMeridiemInferred || !dayPart) return buildClockTime(time.hour, time.minute);

  const isAm = dayPart === 'morning' || (dayPart === 'night' && time.hour % 12 < NIGHT_END_HOUR);
  return buildClockTime(applyMeridiem(time.hour, isAm ? 'am' : 'pm'), time.minute);
}

/** Returns the next date on `weekday`. Today counts unless `time` has passed. */
function findUpcomingWeekday(weekday: Weekday, time: ClockTime | null, now: Date): IsoDate {
  const today = toLocalDate(now);
  const dayCount = countDaysBetweenWeekdays(getWeekday(today), weekday);
  const hasPassed = dayCount === 0 && time !== null && time < toLocalTime(now);
  return addDays(today, hasPassed ? DAYS_PER_WEEK : dayCount);
}

function resolveDate({ date, weekday, dayPart }: ScheduleFields, time: ClockTime | null, now: Date): IsoDate | null {
  const isAfterMidnight = dayPart === 'night' && time !== null && time < buildClockTime(NIGHT_END_HOUR, 0);
  const namedDate = date ?? (weekday ? findUpcomingWeekday(weekday, isAfterMidnight ? null : time, now) : null);
  return namedDate && isAfterMidnight ? addDays(namedDate, 1) : namedDate;
}

/** Returns null when `fields` names an impossible date, or a weekday that its date does not fall on. */
export function resolvePhrase(fields: ScheduleFields, title: string, now: Date): DatePhrase | null {
  if (fields.isImpossible) return null;
  if (fields.date && fields.weekday && getWeekday(fields.date) !== fields.weekday) return null;

  const time = resolveTime(fields);
  const date = resolveDate(fields, time, now);
  if (!fields.repeat) return { date, time, title, recurrence: 'none', weekdays: [] };

  const { recurrence, weekdays } = fields.repeat;
  const needsWeekday = recurrence === 'weekly' && weekdays.length === 0;
  return { date, time, title, recurrence, weekdays: needsWeekday ? [getWeekday(date ?? toLocalDate(now))] : weekdays };
}
