import { loadPendingReminders } from '@/services/reminders/pendingReminders';
import { useToday } from '@/store/deviceState';
import type { Reminder } from '@/types/reminders';

import { buildLocalQuery, useLocalQuery } from './useLocalQuery';
import { useServices } from './useServices';

/** A reminder leaves the list when its time passes, which no change of records announces. */
const REFETCH_INTERVAL_MS = 15_000;

export function usePendingReminders(): Reminder[] | undefined {
  const context = useServices();
  const query = buildLocalQuery(['pendingReminders', useToday()], () =>
    loadPendingReminders(context, context.adapters.clock.getNow()),
  );
  return useLocalQuery({ ...query, staleTime: 0, refetchInterval: REFETCH_INTERVAL_MS });
}
