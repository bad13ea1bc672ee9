import { formatCount } from './common';
import { TOMBSTONE_RETENTION_DAYS } from '../limits';

export const trashStrings = {
  title: 'Recently deleted',
  search: 'Search deleted to-dos',
  retention: `Kept for ${TOMBSTONE_RETENTION_DAYS} days`,
  emptyTitle: 'Nothing deleted lately',
  emptyMessage: `A to-do you delete waits here for ${TOMBSTONE_RETENTION_DAYS} days, with its sub-tasks and history.`,
  menu: 'Restore or erase all',
  eraseNow: 'Erase now',
  eraseAll: 'Erase all',
  restoreAll: 'Restore all',
  eraseMessage: 'Sub-tasks and history are erased too, on all your devices. This can’t be undone.',
  formatMenuTitle: (count: number): string => `${formatCount(count, 'to-do')} in this list`,
  formatDaysLeft: (dayCount: number): string =>
    dayCount > 0 ? `${formatCount(dayCount, 'day')} left` : 'About to be erased',
  formatRestore: (title: string): string => `Restore ${title}`,
  formatErase: (title: string): string => `Erase ${title} now`,
  formatEraseTitle: (title: string): string => `Erase “${title}”?`,
  formatEraseAllTitle: (count: number): string => `Erase ${formatCount(count, 'to-do')}?`,
  formatRestored: (count: number): string => `${formatCount(count, 'to-do')} restored`,
} as const;
