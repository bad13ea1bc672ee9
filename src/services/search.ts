import { uniq } from 'es-toolkit/array';

import { listCategoryLabels } from '@/db/categoryRepository';
import { countMatchingTasks, listMatchingTasks } from '@/db/searchRepository';
import { resolveOccurrenceDate } from '@/domain/recurrence';
import { parseSearchTerms } from '@/domain/searchText';
import type { IsoDate } from '@/types/dates';
import type { CategoryFilter, Todo, TodoSection } from '@/types/todos';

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
  sections: { section: TodoSection; matchCount: number; todos: Todo[] }[];
  /** Whether `limit` was reached. */
  hasMore: boolean;
}

/** Returns the first to-dos whose title, notes and sub-tasks together contain every word of `query`. */
export function searchTodos({ database }: ServiceContext, request: SearchRequest): Promise<SearchResult> {
  const { query, categoryFilter, today, limit } = request;
  const search = { terms: parseSearchTerms(query), categoryFilter, today };
  return database.runRead(async (sql) => {
    const [categories, matches] = await Promise.all([listCategoryLabels(sql), listMatchingTasks(sql, search, limit)]);
    const truncatedSection = matches[limit - 1]?.section;
    const sources = matches.map(({ task }) => ({ task, occurrenceDate: resolveOccurrenceDate(task, null, today) }));
    const [allTodos, truncatedCount] = await Promise.all([
      readTodoRows(sql, sources, { today, categories, hasStreakOnEveryDate: true }),
      truncatedSection ? countMatchingTasks(sql, truncatedSection, search) : 0,
    ]);
    const sections = uniq(matches.map((match) => match.section)).map((section) => {
      const todos = allTodos.filter((_todo, index) => matches[index]?.section === section);
      return { section, todos, matchCount: section === truncatedSection ? truncatedCount : todos.length };
    });
    return { request, sections, hasMore: truncatedSection !== undefined };
  });
}
