import type { ClockTime, Timestamp } from '@/types/dates';

const MINUTES_PER_HOUR = 60;
const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;

export function padTwoDigits(value: number): string {
  return value < 10 ? `0${value}` : `${value}`;
}

export function splitClockTime(time: ClockTime): { hour: number; minute: number } {
  return { hour: Number(time.slice(0, 2)), minute: Number(time.slice(3)) };
}

/** A `minute` of -1 or 60 carries into the hour, and the result wraps at midnight. */
export function buildClockTime(hour: number, minute: number): ClockTime {
  const minuteOfDay = (hour * MINUTES_PER_HOUR + minute + MINUTES_PER_DAY) % MINUTES_PER_DAY;
  return `${padTwoDigits(Math.floor(minuteOfDay / MINUTES_PER_HOUR))}:${padTwoDigits(minuteOfDay % MINUTES_PER_HOUR)}`;
}

/** Returns the wall-clock time of `instant` in the device's time zone. */
export function toLocalTime(instant: Date | Timestamp): ClockTime {
  const date = new Date(instant);
  return buildClockTime(date.getHours(), date.getMinutes());
}
