import { formatCount } from './common';

export const todoStrings = {
  add: 'Add a to-do',
  missed: 'Missed',
  skipped: 'Skipped',
  skip: 'Skip',
  undoSkip: 'Undo skip',
  paused: 'Paused',
  ended: 'Ended',
  moveToTomorrow: 'Move to tomorrow',
  deleted: 'To-do deleted',
  occurrenceSkipped: 'Skipped for this day',
  skipRemoved: 'No longer skipped',
  repeatResumed: 'Repeating again',
  repeatStopped: 'Stopped repeating',
  formatOverdue: (date: string): string => `Overdue · ${date}`,
  formatStreak: (length: number): string => `Day ${length}`,
  formatSubtaskProgress: (doneCount: number, count: number): string => `${doneCount} of ${count} sub-tasks done`,
  formatMoved: (date: string): string => `Moved to ${date}`,
  formatMovedToToday: (count: number): string => `${formatCount(count, 'to-do')} moved to Today`,
  formatPausedUntil: (date: string): string => `Paused until ${date}`,
  formatTodoCount: (count: number): string => formatCount(count, 'to-do'),
} as const;
