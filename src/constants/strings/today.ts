import { formatCount } from './common';

export const todayStrings = {
  title: 'Today',
  search: 'Search all to-dos',
  menu: 'More',
  allTodos: 'All to-dos',
  editCategories: 'Edit categories',
  makeWallpaper: 'Make a wallpaper',
  progress: 'Today’s progress',
  emptyTitle: 'Nothing due today',
  emptyMessage: 'Add a to-do. You can type the date:\n“tomorrow 3pm meeting”.',
  allDoneTitle: 'All done for today',
  allDoneMessage: 'Enjoy the rest of your day.',
  groupDone: 'Done',
  noMatchesMessage: 'Tap + to add a to-do to this category.',
  showAll: 'Show all',
  formatNoMatches: (category: string): string => `Nothing in ${category} today`,
  formatRemaining: (count: number): string => `${count} left`,
  formatUndated: (count: number): string => `${formatCount(count, 'to-do')} without a date`,
  formatOlderOverdue: (count: number): string => formatCount(count, 'older overdue to-do'),
  formatMoveOverdue: (count: number): string => `Move ${formatCount(count, 'overdue to-do')} to today`,
} as const;
