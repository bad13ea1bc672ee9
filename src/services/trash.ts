import { listCategoryLabels } from '@/db/categoryRepository';
import { findTaskTombstones } from '@/db/purgeRepository';
import { storeSyncRecords } from '@/db/syncRecordRepository';
import { countDeletedTasks, listChildRecords, listDeletedTasks, type TrashFilter } from '@/db/trashRepository';
import { parseSearchTerms } from '@/domain/searchText';
import { resolveCategory } from '@/domain/todos';
import { countDaysUntilPurge, renewRecord } from '@/domain/trash';
import type { RecordChange } from '@/types/records';
import type { CategoryFilter, CategoryLabel } from '@/types/todos';

import type { ServiceContext } from './context';
import { writeRecords } from './writePath';

export interface TrashSearch {
  query: string;
  categoryFilter: CategoryFilter | undefined;
}

export interface DeletedTodo {
  taskId: string;
  title: string;
  category: CategoryLabel;
  remainingDayCount: number;
}

export interface TrashPage {
  search: TrashSearch;
  todos: DeletedTodo[];
  matchCount: number;
  /** The number of deleted to-dos, whether or not they match `search`. */
  totalCount: number;
  categories: CategoryLabel[];
}

function toFilter({ query, categoryFilter }: TrashSearch): TrashFilter {
  return { terms: parseSearchTerms(query), categoryFilter };
}

export function loadTrashCount({ database }: ServiceContext): Promise<number> {
  return database.runRead(countDeletedTasks);
}

/** Returns the first `limit` deleted to-dos that match `search`, most recently deleted first. */
export function loadTrashPage(context: ServiceContext, search: TrashSearch, limit: number): Promise<TrashPage> {
  const now = context.adapters.clock.getNow().toISOString();
  const filter = toFilter(search);
  return context.database.runRead(async (sql) => {
    const [categories, tasks, matchCount, totalCount] = await Promise.all([
      listCategoryLabels(sql),
      listDeletedTasks(sql, filter, limit),
      countDeletedTasks(sql, filter),
      countDeletedTasks(sql),
    ]);
    const todos = tasks.map((task) => ({
      taskId: task.id,
      title: task.title,
      category: resolveCategory(categories, task.categoryId),
      remainingDayCount: countDaysUntilPurge(task, now),
    }));
    return { search, todos, matchCount, totalCount, categories };
  });
}

export async function listDeletedTaskIds({ database }: ServiceContext, search: TrashSearch): Promise<string[]> {
  const tasks = await database.runRead((sql) => listDeletedTasks(sql, toFilter(search)));
  return tasks.map((task) => task.id);
}

/** Restores the deleted tasks among `taskIds`, with their sub-tasks and history. */
export function restoreTasks(context: ServiceContext, taskIds: readonly string[]): Promise<RecordChange[]> {
  return writeRecords(context, async ({ sql, saveRecords }) => {
    const tasks = await findTaskTombstones(sql, taskIds);
    await saveRecords(tasks.map((task) => ({ ...task, deleted: false })));

    // Another device may purge the children before this restore reaches it. Their new versions supersede its markers.
    const restoredIds = tasks.map((task) => task.id);
    const children = await listChildRecords(sql, restoredIds);
    await storeSyncRecords(sql, children.map(renewRecord));
  });
}
