import { useDayChange } from './useDayChange';
import { useQueryInvalidation } from './useQueryInvalidation';
import { useReminderEffects } from './useReminderEffects';
import { useSyncTriggers } from './useSyncTriggers';
import { useWidgetRefresh } from './useWidgetRefresh';

/** The effects that run once for the whole app. */
export function useAppEffects(): void {
  useDayChange();
  useQueryInvalidation();
  useWidgetRefresh();
  useSyncTriggers();
  useReminderEffects();
}
