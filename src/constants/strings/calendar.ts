export const calendarStrings = {
  goToToday: 'Go to today',
  emptyTitle: 'Nothing planned',
  emptyMessage: 'Tap + to add a to-do for this day.',
  formatMore: (count: number): string => `+${count} more`,
} as const;
