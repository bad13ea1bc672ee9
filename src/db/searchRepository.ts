import type { IsoDate } from '@/types/dates';
import type { Task } from '@/types/records';
import type { SqlConnection, SqlValue } from '@/types/sql';
import type { CategoryFilter, TodoSection } from '@/types/todos';

import { buildRecordExpression } from './rowCodec';
import { HAS_SCHEDULE, IS_NON_REPEATING, IS_OPEN_NON_REPEATING } from './taskRepository';

export interface TaskSearch {
  /** Output of `parseSearchTerms`. */
  terms: readonly string[];
  categoryFilter: CategoryFilter | undefined;
  today: IsoDate;
}

export interface Condition {
  text: string;
  parameters: SqlValue[];
}

const BY_DUE_DATE = 'dueDate, dueTime NULLS LAST, createdAt';

const SECTION_ORDERS: Record<TodoSection, string> = {
  noDate: 'createdAt DESC',
  overdue: BY_DUE_DATE,
  upcoming: BY_DUE_DATE,
  repeating: 'repeatEndDate IS NOT NULL, createdAt',
  completed: 'completedAt DESC',
};

function buildSectionCondition(section: TodoSection, today: IsoDate): Condition {
  switch (section) {
    case 'noDate':
      return { text: `${IS_OPEN_NON_REPEATING} AND dueDate IS NULL`, parameters: [] };
    case 'overdue':
      return { text: `${IS_OPEN_NON_REPEATING} AND dueDate < ?`, parameters: [today] };
    case 'upcoming':
      return { text: `${IS_OPEN_NON_REPEATING} AND dueDate >= ?`, parameters: [today] };
    case 'repeating':
      return { text: `${HAS_SCHEDULE} AND recurrence <> 'none'`, parameters: [] };
    case 'completed':
      return { text: `${IS_NON_REPEATING} AND completedAt IS NOT NULL`, parameters: [] };
  }
}

/** A task whose category is missing or deleted matches `categoryId: null`. */
function buildCategoryCondition({ categoryId }: CategoryFilter): Condition {
  if (categoryId !== null) return { text: 'categoryId = ?', parameters: [categoryId] };
  return { text: `coalesce(categoryId, '') NOT IN (SELECT id FROM category WHERE deleted = 0)`, parameters: [] };
}

/** `instr` has no wildcards, so `%`, `_` and quotes in `term` are plain text. */
function buildTermCondition(term: string): Condition {
  return {
    text: '(instr(searchText, ?) OR id IN (SELECT taskId FROM subtask WHERE deleted = 0 AND instr(searchText, ?)))',
    parameters: [term, term],
  };
}

/** Adds the category and the search terms to `base`. */
export function narrowCondition(base: Condition, { terms, categoryFilter }: Omit<TaskSearch, 'today'>): Condition {
  const conditions = [
    base,
    ...(categoryFilter ? [buildCategoryCondition(categoryFilter)] : []),
    ...terms.map(buildTermCondition),
  ];
  return {
    text: conditions.map((condition) => condition.text).join(' AND '),
    parameters: conditions.flatMap((condition) => condition.parameters),
  };
}

/** Returns the first `limit` matches in the order of the sections. SQLite skips the sections after the limit. */
export async function listMatchingTasks(
  sql: SqlConnection,
  search: TaskSearch,
  limit: number,
): Promise<{ section: TodoSection; task: Task }[]> {
  const selects = (Object.keys(SECTION_ORDERS) as TodoSection[]).map((section) => {
    const { text, parameters } = narrowCondition(buildSectionCondition(section, search.today), search);
    return {
      text: `SELECT '${section}' AS section, ${buildRecordExpression('task')} AS record
             FROM (SELECT * FROM task WHERE ${text} ORDER BY ${SECTION_ORDERS[section]}, id LIMIT ?) AS task`,
      parameters: [...parameters, limit],
    };
  });
  const rows = await sql.queryRows<{ section: TodoSection; record: string }>(
    `${selects.map((select) => select.text).join(' UNION ALL ')} LIMIT ?`,
    [...selects.flatMap((select) => select.parameters), limit],
  );
  return rows.map(({ section, record }) => ({ section, task: JSON.parse(record) as Task }));
}

export async function countMatchingTasks(
  sql: SqlConnection,
  section: TodoSection,
  search: TaskSearch,
): Promise<number> {
  const { text, parameters } = narrowCondition(buildSectionCondition(section, search.today), search);
  const [row] = await sql.queryRows<{ count: number }>(`SELECT count(*) AS count FROM task WHERE ${text}`, parameters);
  return row?.count ?? 0;
}
