import { readHistories } from '@/db/occurrenceRepository';
import { storeSyncRecords } from '@/db/syncRecordRepository';
import { listScheduledTasks } from '@/db/taskRepository';
import { ALL_DATES, toIsoDate, toLocalDate } from '@/domain/dates';
import { listOccurrenceDays } from '@/domain/recurrence';
import { addOccurrenceDate } from '@/domain/scheduleChange';
import { stampRecord } from '@/domain/versions';

import type { ServiceContext } from '../context';

/**
 * A schedule change on one device can remove a day that another device checked. Adds such days back to the schedule,
 * as the earliest version after the stored one, so that the repair supersedes no later edit.
 */
export async function restoreCheckedDays({ adapters, database, changes }: ServiceContext): Promise<void> {
  const range = { ...ALL_DATES, endDate: toLocalDate(adapters.clock.getNow()) };
  const repairedCount = await database.runWrite(async (sql) => {
    const tasks = await listScheduledTasks(sql);
    const getHistory = await readHistories(sql, tasks, range);
    const repairedTasks = tasks.flatMap((task) => {
      const dueDays = new Set(listOccurrenceDays(task, range));
      const removedDates = [...getHistory(task.id).doneDays].filter((day) => !dueDays.has(day)).map(toIsoDate);
      if (removedDates.length === 0) return [];
      const times = { now: task.updatedAt, completionTime: task.updatedAt };
      return [stampRecord(removedDates.reduce(addOccurrenceDate, task), task, times)];
    });
    await storeSyncRecords(sql, repairedTasks);
    return repairedTasks.length;
  });
  if (repairedCount > 0) changes.notifyListeners('remote');
}
