import type { UseQueryOptions } from '@tanstack/react-query';

import type { StatsPeriod } from '@/domain/stats';
import type { TaskForm } from '@/domain/validation';
import { type AgendaDay, loadAgenda, loadTodayAgenda, type TodayAgenda } from '@/services/agenda';
import { type DayMarks, loadCalendarMarks } from '@/services/calendar';
import { type CategorySummary, loadCategoryLabels, loadCategorySummaries } from '@/services/categories';
import type { ServiceContext } from '@/services/context';
import { type SearchRequest, type SearchResult, searchTodos } from '@/services/search';
import { loadStats, type Stats } from '@/services/stats';
import { loadTaskDetail, type TaskDetail } from '@/services/taskDetail';
import { loadTaskForm } from '@/services/tasks';
import { useToday } from '@/store/deviceState';
import type { DateRange, IsoDate } from '@/types/dates';
import type { CategoryLabel } from '@/types/todos';

import { buildLocalQuery, useLocalQuery } from './useLocalQuery';
import { useServices } from './useServices';

export function buildTodayQuery(context: ServiceContext, today: IsoDate): UseQueryOptions<TodayAgenda> {
  return buildLocalQuery(['today', today], () => loadTodayAgenda(context, today));
}

export function useTodayAgenda(): TodayAgenda | undefined {
  return useLocalQuery(buildTodayQuery(useServices(), useToday()));
}

export function useAgendaDay(date: IsoDate): AgendaDay | undefined {
  const context = useServices();
  const today = useToday();
  const range = { startDate: date, endDate: date };
  return useLocalQuery(buildLocalQuery(['agenda', date, today], () => loadAgenda(context, range, today)))?.[0];
}

export function useCalendarMarks(range: DateRange): Record<IsoDate, DayMarks> | undefined {
  const context = useServices();
  return useLocalQuery(buildLocalQuery(['calendarMarks', range], () => loadCalendarMarks(context, range)));
}

/** The last label is Uncategorized. */
export function useCategoryLabels(): CategoryLabel[] | undefined {
  const context = useServices();
  return useLocalQuery(buildLocalQuery(['categoryLabels'], () => loadCategoryLabels(context)));
}

export function useCategorySummaries(): CategorySummary[] | undefined {
  const context = useServices();
  return useLocalQuery(buildLocalQuery(['categorySummaries'], () => loadCategorySummaries(context)));
}

export function useSearchResult(search: Omit<SearchRequest, 'today'>): SearchResult | undefined {
  const context = useServices();
  const request = { ...search, today: useToday() };
  return useLocalQuery({ ...buildLocalQuery(['search', request], () => searchTodos(context, request)), gcTime: 0 });
}

export function useStats(period: StatsPeriod): Stats | undefined {
  const context = useServices();
  const today = useToday();
  return useLocalQuery(buildLocalQuery(['stats', period, today], () => loadStats(context, period, today)));
}

/** Returns `null` for a missing or deleted task. */
export function useTaskDetail(taskId: string, date: IsoDate | null): TaskDetail | null | undefined {
  const context = useServices();
  const today = useToday();
  return useLocalQuery(
    buildLocalQuery(['taskDetail', taskId, date, today], () => loadTaskDetail(context, taskId, date, today)),
  );
}

/** Returns `null` for a missing or deleted task. It is not cached, so that the Editor never opens on stale values. */
export function useTaskForm(taskId: string): TaskForm | null | undefined {
  const context = useServices();
  return useLocalQuery({ ...buildLocalQuery(['taskForm', taskId], () => loadTaskForm(context, taskId)), gcTime: 0 });
}
