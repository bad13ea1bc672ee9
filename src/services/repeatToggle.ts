import { listSubtasks, listSubtaskStates } from '@/db/subtaskRepository';
import { findTask } from '@/db/taskRepository';
import { moveChecksToOccurrence, moveChecksToTask } from '@/domain/repeatToggle';
import type { Task } from '@/types/records';

import { readTodoStatus } from './todoRows';
import type { RecordWriter } from './writePath';

/** Repeating and non-repeating tasks store their checks in different records. Moves them if an edit switched `before`. */
export async function carryOverChecks({ sql, now, today, saveRecords }: RecordWriter, before: Task): Promise<void> {
  const after = await findTask(sql, before.id);
  if (!after || (before.recurrence === 'none') === (after.recurrence === 'none')) return;

  const subtasks = await listSubtasks(sql, after.id);
  if (before.recurrence === 'none') return saveRecords(moveChecksToOccurrence(before, after, subtasks, today));

  const status = await readTodoStatus(sql, { task: before, occurrenceDate: today });
  const states = await listSubtaskStates(sql, [{ taskId: after.id, occurrenceDate: today }]);
  return saveRecords(
    moveChecksToTask(after, subtasks, { status, subtasks: states.map((state) => state.subtask) }, now),
  );
}
