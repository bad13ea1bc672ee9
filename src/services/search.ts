import { listCategoryLabels } from '@/db/categoryRepository';
import { countMatchingTasks, listMatchingTasks } from '@/db/searchRepository';
import { resolveOccurrenceDate } from '@/domain/recurrence';
import { parseSearchTerms } from '@/domain/searchText';
import type { IsoDate } from '@/types/dates';
import type { CategoryFilter, CategoryLabel, Todo, TodoSection } from '@/types/todos';

import type { ServiceContext } from './context';
import { readTodoRows } from './todoRows';

export interface SearchRequest {
  /** An empty query matches every to-do. */
  query: string;
  categoryFilter: CategoryFilter | undefined;
  today: IsoDate;
  /** The maximum number of rows over all sections. */
  limit: number;
}

export interface SearchResult {
  request: SearchRequest;
  categories: CategoryLabel[];
  sections: { section: TodoSection; matchCount: number; todos: Todo[] }[];
  /** Whether `limit` was reached. */
  hasMore: boolean;
}

const SECTIONS: TodoSection[] = ['noDate', 'overdue', 'upcoming', 'repeating', 'completed'];

/** Returns the first to-dos whose title, notes and sub-tasks together contain every word of `query`. */
export function searchTodos({ database }: ServiceContext, request: SearchRequest): Promise<SearchResult> {
  const { query, categoryFilter, today, limit } = request;
  return database.runRead(async (sql) => {
    const search = { terms: parseSearchTerms(query), categoryFilter, today };
    const categories = await listCategoryLabels(sql);
    const sections: SearchResult['sections'] = [];
    let remainingCount = limit;
    for (const section of SECTIONS) {
      const tasks = await listMatchingTasks(sql, section, search, remainingCount);
      if (tasks.length === 0) continue;
      remainingCount -= tasks.length;
      const sources = tasks.map((task) => ({ task, occurrenceDate: resolveOccurrenceDate(task, null, today) }));
      const [matchCount, todos] = await Promise.all([
        remainingCount > 0 ? tasks.length : countMatchingTasks(sql, section, search),
        readTodoRows(sql, sources, { today, categories, hasStreakOnEveryDate: true }),
      ]);
      sections.push({ section, matchCount, todos });
      if (remainingCount === 0) break;
    }
    return { request, categories, sections, hasMore: remainingCount === 0 };
  });
}
