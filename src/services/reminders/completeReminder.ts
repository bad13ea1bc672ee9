import { findTask } from '@/db/taskRepository';
import { resolveOccurrenceDate } from '@/domain/recurrence';
import type { RecordChange } from '@/types/records';
import type { Reminder } from '@/types/reminders';

import { applyCompletion } from '../completion';
import type { ServiceContext } from '../context';
import { writeRecords } from '../writePath';

/** Checks the to-do of a reminder. A deleted task, or a repeat that no longer occurs on `date`, is ignored. */
export function completeReminder(
  context: ServiceContext,
  { taskId, date }: Pick<Reminder, 'taskId' | 'date'>,
): Promise<RecordChange[]> {
  return writeRecords(context, async (writer) => {
    const task = await findTask(writer.sql, taskId);
    if (!task) return;
    const occurrenceDate = resolveOccurrenceDate(task, date, writer.today);
    if (task.recurrence !== 'none' && occurrenceDate !== date) return;
    await applyCompletion(writer, { taskId, occurrenceDate, done: true });
  });
}
