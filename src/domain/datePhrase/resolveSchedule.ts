import { addToDate, countDaysBetweenWeekdays, getIsoWeekday } from './calendar';
import { applyMeridiem } from './matchers/time';
import type { DatePhrase, ScheduleFields } from './types';

type Schedule = Omit<DatePhrase, 'title'>;

/** A night lasts until this hour of the following day. */
const NIGHT_END_HOUR = 5;

function formatTime(hour: number, minute: number): string {
  return `${String(hour).padStart(2, '0')}:${String(minute).padStart(2, '0')}`;
}

function resolveTime({ time, dayPart, date, weekday, repeat }: ScheduleFields): string | null {
  if (!time) return null;
  if (time.hour === 24) return date || weekday || repeat ? '23:59' : '00:00';
  if (!time.isMeridiemInferred || !dayPart) return formatTime(time.hour, time.minute);

  const isAm = dayPart === 'morning' || (dayPart === 'night' && time.hour % 12 < NIGHT_END_HOUR);
  return formatTime(applyMeridiem(time.hour, isAm ? 'am' : 'pm'), time.minute);
}

/** Returns the next date on `weekday`. Today counts unless `time` has passed. */
function findUpcomingWeekday(weekday: number, time: string | null, now: Date): string {
  const dayCount = countDaysBetweenWeekdays(getIsoWeekday(now), weekday);
  const hasPassed = dayCount === 0 && time !== null && time < formatTime(now.getHours(), now.getMinutes());
  return hasPassed ? addToDate(now, 1, 'week') : addToDate(now, dayCount, 'day');
}

function resolveDate({ date, weekday, dayPart }: ScheduleFields, time: string | null, now: Date): string | null {
  const isAfterMidnight = dayPart === 'night' && time !== null && time < formatTime(NIGHT_END_HOUR, 0);
  const namedDate = date ?? (weekday ? findUpcomingWeekday(weekday, isAfterMidnight ? null : time, now) : null);
  return namedDate && isAfterMidnight ? addToDate(namedDate, 1, 'day') : namedDate;
}

/** Returns null when `fields` names an impossible date, or a weekday that its date does not fall on. */
export function resolveSchedule(fields: ScheduleFields, now: Date): Schedule | null {
  if (fields.isImpossible) return null;
  if (fields.date && fields.weekday && getIsoWeekday(fields.date) !== fields.weekday) return null;

  const time = resolveTime(fields);
  const date = resolveDate(fields, time, now);
  if (!fields.repeat) return { date, time, recurrence: 'none', weekdays: [] };

  const { recurrence, weekdays } = fields.repeat;
  const needsWeekday = recurrence === 'weekly' && weekdays.length === 0;
  return { date, time, recurrence, weekdays: needsWeekday ? [getIsoWeekday(date ?? now)] : weekdays };
}
