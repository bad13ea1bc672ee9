import type { UseQueryOptions } from '@tanstack/react-query';

import type { StatsPeriod } from '@/domain/stats';
import { type AgendaDay, loadAgenda, loadTodayAgenda, type TodayAgenda } from '@/services/agenda';
import { type DayMarks, loadCalendarMarks } from '@/services/calendar';
import { loadCategoryLabels } from '@/services/categories';
import type { ServiceContext } from '@/services/context';
import { type SearchRequest, type SearchResult, searchTodos } from '@/services/search';
import { loadStats, type Stats } from '@/services/stats';
import { loadTaskDetail, type TaskDetail } from '@/services/taskDetail';
import type { DateRange, IsoDate } from '@/types/dates';
import type { CategoryLabel } from '@/types/todos';

import { buildLocalQuery } from './useLocalQuery';

export function buildTodayQuery(context: ServiceContext, today: IsoDate): UseQueryOptions<TodayAgenda> {
  return buildLocalQuery(['today', today], () => loadTodayAgenda(context, today));
}

export function buildAgendaQuery(context: ServiceContext, date: IsoDate, today: IsoDate): UseQueryOptions<AgendaDay[]> {
  return buildLocalQuery(['agenda', date, today], () => loadAgenda(context, { startDate: date, endDate: date }, today));
}

export function buildMarksQuery(context: ServiceContext, range: DateRange): UseQueryOptions<Record<IsoDate, DayMarks>> {
  return buildLocalQuery(['calendarMarks', range], () => loadCalendarMarks(context, range));
}

export function buildCategoryLabelsQuery(context: ServiceContext): UseQueryOptions<CategoryLabel[]> {
  return buildLocalQuery(['categoryLabels'], () => loadCategoryLabels(context));
}

export function buildSearchQuery(context: ServiceContext, request: SearchRequest): UseQueryOptions<SearchResult> {
  return buildLocalQuery(['search', request], () => searchTodos(context, request));
}

export function buildStatsQuery(context: ServiceContext, period: StatsPeriod, today: IsoDate): UseQueryOptions<Stats> {
  return buildLocalQuery(['stats', period, today], () => loadStats(context, period, today));
}

export function buildDetailQuery(
  context: ServiceContext,
  taskId: string,
  date: IsoDate | null,
  today: IsoDate,
): UseQueryOptions<TaskDetail | null> {
  return buildLocalQuery(['taskDetail', taskId, date, today], () => loadTaskDetail(context, taskId, date, today));
}
