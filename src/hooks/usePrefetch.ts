import { useQueryClient, type UseQueryOptions } from '@tanstack/react-query';

import { INITIAL_SEARCH } from '@/constants/search';
import { getMonthGridRange } from '@/domain/dates';
import type { StatsPeriod } from '@/domain/stats';
import { useToday } from '@/store/deviceState';
import { useWeekStart } from '@/store/preferences';
import type { IsoDate } from '@/types/dates';

import {
  buildAgendaQuery,
  buildCategoryLabelsQuery,
  buildDetailQuery,
  buildMarksQuery,
  buildSearchQuery,
  buildStatsQuery,
} from './queryOptions';
import { useServices } from './useServices';

interface Prefetchers {
  prefetchCalendar: (date: IsoDate) => void;
  prefetchDetail: (taskId: string, date: IsoDate | null) => void;
  prefetchEditor: () => void;
  prefetchSearch: () => void;
  prefetchStats: (period: StatsPeriod) => void;
}

/** For `onPressIn`: a screen whose data is read while the finger is down renders once, complete. */
export function usePrefetch(): Prefetchers {
  const context = useServices();
  const queryClient = useQueryClient();
  const today = useToday();
  const weekStart = useWeekStart();
  const prefetchQuery = <Data>(options: UseQueryOptions<Data>): void => void queryClient.prefetchQuery(options);
  return {
    prefetchCalendar: (date) => {
      prefetchQuery(buildMarksQuery(context, getMonthGridRange(date, weekStart)));
      prefetchQuery(buildAgendaQuery(context, date, today));
    },
    prefetchDetail: (taskId, date) => prefetchQuery(buildDetailQuery(context, taskId, date, today)),
    prefetchEditor: () => prefetchQuery(buildCategoryLabelsQuery(context)),
    prefetchSearch: () => {
      prefetchQuery(buildCategoryLabelsQuery(context));
      prefetchQuery(buildSearchQuery(context, { ...INITIAL_SEARCH, today }));
    },
    prefetchStats: (period) => prefetchQuery(buildStatsQuery(context, period, today)),
  };
}
