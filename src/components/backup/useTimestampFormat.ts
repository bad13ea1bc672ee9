import { backupStrings } from '@/constants/strings/backup';
import { toLocalTime } from '@/domain/clockTime';
import { formatShortDate, formatTime } from '@/domain/dateFormat';
import { toLocalDate } from '@/domain/dates';
import { use24HourClock, useToday } from '@/store/deviceState';
import type { Timestamp } from '@/types/dates';

/** Returns a function that formats an instant as "Mar 10 at 09:41" in the device's time zone. */
export function useTimestampFormat(): (timestamp: Timestamp) => string {
  const today = useToday();
  const uses24HourClock = use24HourClock();
  return (timestamp) =>
    backupStrings.formatDateAndTime(
      formatShortDate(toLocalDate(timestamp), today),
      formatTime(toLocalTime(timestamp), uses24HourClock),
    );
}
