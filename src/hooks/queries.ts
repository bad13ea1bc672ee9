import type { StatsPeriod } from '@/domain/stats';
import type { TaskForm } from '@/domain/validation';
import { type AgendaDay, type TodayAgenda } from '@/services/agenda';
import { type DayMarks } from '@/services/calendar';
import { type CategorySummary, loadCategorySummaries } from '@/services/categories';
import { type SearchRequest, type SearchResult } from '@/services/search';
import { type Stats } from '@/services/stats';
import { type TaskDetail } from '@/services/taskDetail';
import { loadTaskForm } from '@/services/tasks';
import { useToday } from '@/store/deviceState';
import type { DateRange, IsoDate } from '@/types/dates';
import type { CategoryLabel } from '@/types/todos';

import {
  buildAgendaQuery,
  buildCategoryLabelsQuery,
  buildDetailQuery,
  buildMarksQuery,
  buildSearchQuery,
  buildStatsQuery,
  buildTodayQuery,
} from './queryOptions';
import { buildLocalQuery, useLocalQuery } from './useLocalQuery';
import { useServices } from './useServices';

export function useTodayAgenda(): TodayAgenda | undefined {
  return useLocalQuery(buildTodayQuery(useServices(), useToday()));
}

export function useAgendaDay(date: IsoDate): AgendaDay | undefined {
  return useLocalQuery(buildAgendaQuery(useServices(), date, useToday()))?.[0];
}

export function useCalendarMarks(range: DateRange): Record<IsoDate, DayMarks> | undefined {
  return useLocalQuery(buildMarksQuery(useServices(), range));
}

/** The last label is Uncategorized. */
export function useCategoryLabels(): CategoryLabel[] | undefined {
  return useLocalQuery(buildCategoryLabelsQuery(useServices()));
}

export function useCategorySummaries(): CategorySummary[] | undefined {
  const context = useServices();
  return useLocalQuery(buildLocalQuery(['categorySummaries'], () => loadCategorySummaries(context)));
}

export function useSearchResult(search: Omit<SearchRequest, 'today'>): SearchResult | undefined {
  return useLocalQuery(buildSearchQuery(useServices(), { ...search, today: useToday() }));
}

export function useStats(period: StatsPeriod): Stats | undefined {
  return useLocalQuery(buildStatsQuery(useServices(), period, useToday()));
}

/** Returns `null` for a missing or deleted task. */
export function useTaskDetail(taskId: string, date: IsoDate | null): TaskDetail | null | undefined {
  return useLocalQuery(buildDetailQuery(useServices(), taskId, date, useToday()));
}

/** Returns `null` for a missing or deleted task. It is not cached, so that the Editor never opens on stale values. */
export function useTaskForm(taskId: string): TaskForm | null | undefined {
  const context = useServices();
  return useLocalQuery({ ...buildLocalQuery(['taskForm', taskId], () => loadTaskForm(context, taskId)), gcTime: 0 });
}
