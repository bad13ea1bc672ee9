import { getCalendars, Weekday } from 'expo-localization';

import type { RegionalSettings } from '../types';

export function getRegionalSettings(): RegionalSettings {
  const [calendar] = getCalendars();
  // expo-localization numbers weekdays from Sunday = 1.
  const firstWeekday = calendar.firstWeekday ?? Weekday.MONDAY;
  return {
    weekStart: firstWeekday === Weekday.SUNDAY ? 7 : firstWeekday - 1,
    uses24HourClock: calendar.uses24hourClock ?? true,
  };
}
