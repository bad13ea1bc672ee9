import dayjs from 'dayjs';

import type { ClockTime, IsoDate } from '@/types/dates';

import { buildClockTime, splitClockTime, toLocalTime } from './clockTime';

/**
 * Returns the instant of `time` on `date` in the device's time zone. A time that daylight saving skips resolves to
 * the next valid minute (02:30 to 03:00, where `Date` gives 03:30), and a repeated time to its first instant.
 */
export function resolveAlertTime(date: IsoDate, time: ClockTime): Date {
  const day = dayjs(date);
  const { hour, minute: dueMinute } = splitClockTime(time);
  for (let minute = dueMinute; ; minute++) {
    const instant = new Date(day.year(), day.month(), day.date(), hour, minute);
    if (toLocalTime(instant) === buildClockTime(hour, minute)) return instant;
  }
}
