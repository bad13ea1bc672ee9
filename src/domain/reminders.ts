import { minBy } from 'es-toolkit/array';

import type { ClockTime, IsoDate } from '@/types/dates';
import type { Task } from '@/types/records';
import type { Reminder } from '@/types/reminders';
import type { CategoryLabel, History } from '@/types/todos';

import { resolveAlertTime } from './alertTime';
import { addDays, toDayNumber, toLocalDate } from './dates';
import { findNextOccurrence } from './recurrence';
import { getDayStatus } from './streaks';
import { resolveCategory } from './todos';

/** iOS keeps at most 64 pending notifications per app. */
export const MAX_PENDING_REMINDERS = 60;

export interface ReminderSource {
  task: Task;
  history: History;
}

interface Candidate {
  source: ReminderSource;
  date: IsoDate;
  dueTime: ClockTime;
  alertTime: Date;
}

export function buildReminderId(taskId: string, date: IsoDate): string {
  return `reminder-${taskId}-${date}`;
}

/** Returns the first date from `startDate` on which the task is due, and neither done nor skipped. */
function findOpenDate({ task, history }: ReminderSource, startDate: IsoDate): IsoDate | null {
  if (task.deleted) return null;
  if (task.recurrence === 'none') {
    const isUpcoming = task.dueDate !== null && toDayNumber(task.dueDate) >= toDayNumber(startDate);
    return isUpcoming && !task.completedAt ? task.dueDate : null;
  }
  let date = findNextOccurrence(task, startDate);
  while (date && getDayStatus(history, toDayNumber(date)) !== 'open') date = findNextOccurrence(task, addDays(date, 1));
  return date;
}

/** Returns the task's first alert that is on or after `startDate` and later than `now`. */
function findCandidate(source: ReminderSource, startDate: IsoDate, now: Date): Candidate | null {
  const { dueTime } = source.task;
  const date = dueTime && findOpenDate(source, startDate);
  if (!date) return null;
  const alertTime = resolveAlertTime(date, dueTime);
  if (alertTime <= now) return findCandidate(source, addDays(date, 1), now);
  return { source, date, dueTime, alertTime };
}

function buildReminder(
  { source: { task }, date, dueTime, alertTime }: Candidate,
  categories: readonly CategoryLabel[],
): Reminder {
  const category = resolveCategory(categories, task.categoryId);
  return {
    id: buildReminderId(task.id, date),
    taskId: task.id,
    date,
    dueTime,
    alertAt: alertTime.toISOString(),
    title: task.title,
    categoryName: category.id === null ? null : category.name,
    colorHex: category.colorHex,
  };
}

/** Returns the nearest `MAX_PENDING_REMINDERS` reminders after `now`, soonest first. Ties keep the order of `sources`. */
export function derivePendingReminders(
  sources: readonly ReminderSource[],
  categories: readonly CategoryLabel[],
  now: Date,
): Reminder[] {
  const today = toLocalDate(now);
  const reminders: Reminder[] = [];
  // Holds only the next alert of each task, so that no repeat is expanded beyond the limit.
  let candidates = sources.flatMap((source) => findCandidate(source, today, now) ?? []);
  while (reminders.length < MAX_PENDING_REMINDERS) {
    const nearest = minBy(candidates, (candidate) => candidate.alertTime.getTime());
    if (!nearest) break;
    reminders.push(buildReminder(nearest, categories));
    const successor = findCandidate(nearest.source, addDays(nearest.date, 1), now);
    candidates = candidates.flatMap((candidate) => (candidate === nearest ? (successor ?? []) : candidate));
  }
  return reminders;
}

/** Whether the task is still open and due at the date and time of `reminder`, which may have passed. */
export function isReminderValid(reminder: Pick<Reminder, 'date' | 'dueTime'>, source: ReminderSource): boolean {
  return source.task.dueTime === reminder.dueTime && findOpenDate(source, reminder.date) === reminder.date;
}
