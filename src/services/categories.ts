import { sumBy } from 'es-toolkit/math';

import { listCategories, listCategoryLabels } from '@/db/categoryRepository';
import { countTasksByCategory } from '@/db/statsRepository';
import { listTasksInCategory } from '@/db/taskRepository';
import { resolveCategory } from '@/domain/todos';
import type { CategoryForm } from '@/domain/validation';
import type { Category, Draft, RecordChange } from '@/types/records';
import type { CategoryLabel } from '@/types/todos';

import type { ServiceContext } from './context';
import { writeRecords } from './writePath';

export interface CategorySummary extends CategoryLabel {
  taskCount: number;
  openCount: number;
}

export function loadCategoryLabels({ database }: ServiceContext): Promise<CategoryLabel[]> {
  return database.runRead(listCategoryLabels);
}

export function loadCategorySummaries({ database }: ServiceContext): Promise<CategorySummary[]> {
  return database.runRead(async (sql) => {
    const [categories, counts] = await Promise.all([listCategoryLabels(sql), countTasksByCategory(sql)]);
    return categories.map((category) => {
      const rows = counts.filter((row) => resolveCategory(categories, row.categoryId) === category);
      return {
        ...category,
        taskCount: sumBy(rows, (row) => row.taskCount),
        openCount: sumBy(rows, (row) => row.openCount),
      };
    });
  });
}

/** Updates the category `id`, or creates it at the end of the list. */
export function saveCategory(context: ServiceContext, id: string, form: CategoryForm): Promise<RecordChange[]> {
  return writeRecords(context, async ({ sql, now, saveRecords }) => {
    const categories = await listCategories(sql);
    const stored = categories.find((category) => category.id === id);
    const sortOrder = (categories.at(-1)?.sortOrder ?? -1) + 1;
    const created: Draft<Category> = { ...form, type: 'category', id, sortOrder, createdAt: now, deleted: false };
    await saveRecords([stored ? { ...stored, ...form } : created]);
  });
}

export function reorderCategories(context: ServiceContext, orderedIds: readonly string[]): Promise<RecordChange[]> {
  return writeRecords(context, async ({ sql, saveRecords }) => {
    const categories = (await listCategories(sql)).filter((category) => orderedIds.includes(category.id));
    await saveRecords(categories.map((category) => ({ ...category, sortOrder: orderedIds.indexOf(category.id) })));
  });
}

/** Tasks that are kept show as Uncategorized without being rewritten. */
export function deleteCategory(
  context: ServiceContext,
  id: string,
  taskAction: 'keep' | 'delete',
): Promise<RecordChange[]> {
  return writeRecords(context, async ({ sql, saveRecords }) => {
    const categories = (await listCategories(sql)).filter((category) => category.id === id);
    const tasks = taskAction === 'delete' ? await listTasksInCategory(sql, id) : [];
    await saveRecords([...categories, ...tasks].map((record) => ({ ...record, deleted: true })));
  });
}
