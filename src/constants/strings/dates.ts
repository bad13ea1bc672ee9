export const dateStrings = {
  yesterday: 'Yesterday',
  today: 'Today',
  tomorrow: 'Tomorrow',
  nextWeek: 'Next week',
  noDate: 'No date',
  daily: 'Daily',
  weekdays: 'Weekdays',
  previousMonth: 'Previous month',
  nextMonth: 'Next month',
  formatEvery: (weekday: string): string => `Every ${weekday}`,
} as const;
