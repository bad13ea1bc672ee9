import type { DataRecord, Task } from '@/types/records';
import type { SqlConnection } from '@/types/sql';

import { JSON_LIST, selectRecords } from './recordRepository';
import { narrowCondition, type TaskSearch } from './searchRepository';

export type TrashFilter = Pick<TaskSearch, 'terms' | 'categoryFilter'>;

const IS_DELETED = { text: 'deleted = 1', parameters: [] };
const NO_FILTER: TrashFilter = { terms: [], categoryFilter: undefined };

/** Returns the deleted tasks that match `filter`, most recently deleted first. A negative `limit` returns all. */
export function listDeletedTasks(sql: SqlConnection, filter: TrashFilter, limit = -1): Promise<Task[]> {
  const { text, parameters } = narrowCondition(IS_DELETED, filter);
  return selectRecords(sql, 'task', `WHERE ${text} ORDER BY updatedAt DESC, rowid DESC LIMIT ?`, [
    ...parameters,
    limit,
  ]);
}

export async function countDeletedTasks(sql: SqlConnection, filter = NO_FILTER): Promise<number> {
  const { text, parameters } = narrowCondition(IS_DELETED, filter);
  const [row] = await sql.queryRows<{ count: number }>(`SELECT count(*) AS count FROM task WHERE ${text}`, parameters);
  return row?.count ?? 0;
}

/** Returns the sub-tasks and the history of `taskIds` that are not deleted themselves. */
export async function listChildRecords(sql: SqlConnection, taskIds: readonly string[]): Promise<DataRecord[]> {
  const ofTasks = `WHERE deleted = 0 AND taskId IN ${JSON_LIST}`;
  const ofSubtasks = `WHERE deleted = 0 AND subtaskId IN (SELECT id FROM subtask ${ofTasks})`;
  const parameters = [JSON.stringify(taskIds)];
  return [
    ...(await selectRecords(sql, 'subtask', ofTasks, parameters)),
    ...(await selectRecords(sql, 'occurrence', ofTasks, parameters)),
    ...(await selectRecords(sql, 'subtaskOccurrence', ofSubtasks, parameters)),
  ];
}
