import { listCategoryLabels } from '@/db/categoryRepository';
import { readHistories } from '@/db/occurrenceRepository';
import { listTasksById, listTimedRepeatingTasks, listTimedTasksAfter } from '@/db/reminderRepository';
import { toLocalTime } from '@/domain/clockTime';
import { ALL_DATES, getEarlierDate, toLocalDate } from '@/domain/dates';
import {
  derivePendingReminders,
  isReminderValid,
  MAX_PENDING_REMINDERS,
  type ReminderSource,
} from '@/domain/reminders';
import type { IsoDate } from '@/types/dates';
import type { Task } from '@/types/records';
import type { Reminder, ReminderNotification } from '@/types/reminders';
import type { SqlConnection } from '@/types/sql';

import type { ServiceContext } from '../context';

async function readSources(sql: SqlConnection, tasks: readonly Task[], startDate: IsoDate): Promise<ReminderSource[]> {
  const getHistory = await readHistories(sql, tasks, { ...ALL_DATES, startDate });
  return tasks.map((task) => ({ task, history: getHistory(task.id) }));
}

/** Returns the nearest reminders after `now`, whether or not the device may show them. */
export function loadPendingReminders({ database }: ServiceContext, now: Date): Promise<Reminder[]> {
  const today = toLocalDate(now);
  return database.runRead(async (sql) => {
    const [categories, dueTasks, repeatingTasks] = await Promise.all([
      listCategoryLabels(sql),
      listTimedTasksAfter(sql, today, toLocalTime(now), MAX_PENDING_REMINDERS),
      listTimedRepeatingTasks(sql),
    ]);
    return derivePendingReminders(await readSources(sql, [...dueTasks, ...repeatingTasks], today), categories, now);
  });
}

/** Returns the `notifications` whose to-do is still open and due at their date and time. */
export async function filterValidNotifications(
  { database }: ServiceContext,
  notifications: readonly ReminderNotification[],
): Promise<ReminderNotification[]> {
  if (notifications.length === 0) return [];
  const taskIds = notifications.map(({ taskId }) => taskId);
  const startDate = notifications.map(({ date }) => date).reduce(getEarlierDate);
  const sources = await database.runRead(async (sql) => readSources(sql, await listTasksById(sql, taskIds), startDate));
  return notifications.filter((notification) =>
    sources.some((source) => source.task.id === notification.taskId && isReminderValid(notification, source)),
  );
}
