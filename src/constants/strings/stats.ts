import { formatInteger } from './common';
export const statsStrings = {
  title: 'Stats',
  period: 'Period',
  periods: { week: '7 days', month: '30 days', all: 'All' },
  completionRate: 'Completion rate',
  nothingDue: 'Nothing was due',
  chartTitles: { day: 'Done per day', month: 'Done per month', year: 'Done per year' },
  categories: 'Categories',
  streaks: 'Streaks',
  noStreaksTitle: 'No streaks yet',
  noStreaksMessage: 'Make a to-do repeat to start one.',
  emptyTitle: 'Complete a task to see stats',
  emptyMessage: 'Your completion rate, streaks and progress by category will appear here.',
  formatRate: (rate: number | null): string => (rate === null ? '—' : `${rate}%`),
  formatDone: (portion: string): string => `${portion} done`,
  formatBest: (count: number): string => `Best ${formatInteger(count)}`,
} as const;
