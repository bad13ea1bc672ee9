import type { IsoDate } from '@/types/dates';
import type { Subtask } from '@/types/records';
import type { SqlConnection } from '@/types/sql';
import type { TodoSubtask, TodoTarget } from '@/types/todos';

import { selectRecords } from './recordRepository';

interface SubtaskStateRow {
  taskId: string;
  occurrenceDate: IsoDate | null;
  id: string;
  title: string;
  done: number;
}

export function listSubtasks(sql: SqlConnection, taskId: string): Promise<Subtask[]> {
  return selectRecords(sql, 'subtask', 'WHERE taskId = ? AND deleted = 0 ORDER BY sortOrder, id', [taskId]);
}

/** Returns the sub-tasks of each target in display order, with their completion on the target's date. */
export async function listSubtaskStates(
  sql: SqlConnection,
  targets: readonly TodoTarget[],
): Promise<{ target: TodoTarget; subtask: TodoSubtask }[]> {
  const rows = await sql.queryRows<SubtaskStateRow>(
    `WITH target AS (SELECT value ->> 0 AS taskId, value ->> 1 AS occurrenceDate FROM json_each(?))
     SELECT target.taskId, target.occurrenceDate, subtask.id, subtask.title,
       iif(target.occurrenceDate IS NULL, subtask.done, EXISTS (
         SELECT 1 FROM subtaskOccurrence WHERE subtaskId = subtask.id AND date = target.occurrenceDate AND deleted = 0
       )) AS done
     FROM target CROSS JOIN subtask ON subtask.taskId = target.taskId
     WHERE subtask.deleted = 0
     ORDER BY subtask.sortOrder, subtask.id`,
    [JSON.stringify(targets.map((target) => [target.taskId, target.occurrenceDate]))],
  );
  return rows.map(({ taskId, occurrenceDate, id, title, done }) => ({
    target: { taskId, occurrenceDate },
    subtask: { id, title, done: done === 1 },
  }));
}
