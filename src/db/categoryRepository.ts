import { UNCATEGORIZED } from '@/constants/palette';
import type { Category } from '@/types/records';
import type { SqlConnection } from '@/types/sql';
import type { CategoryLabel } from '@/types/todos';

import { selectRecords } from './recordRepository';

export function listCategories(sql: SqlConnection): Promise<Category[]> {
  return selectRecords(sql, 'category', 'WHERE deleted = 0 ORDER BY sortOrder, createdAt, id');
}

/** Returns the categories in display order, followed by Uncategorized. */
export async function listCategoryLabels(sql: SqlConnection): Promise<CategoryLabel[]> {
  const categories = await listCategories(sql);
  return [...categories.map(({ id, name, colorHex }) => ({ id, name, colorHex })), UNCATEGORIZED];
}
