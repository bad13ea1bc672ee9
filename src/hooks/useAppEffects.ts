import { useDayChange } from './useDayChange';
import { useEditorPreload } from './useEditorPreload';
import { useReminderEffects } from './useReminderEffects';
import { useSyncAnnouncements } from './useSyncAnnouncements';
import { useSyncTriggers } from './useSyncTriggers';
import { useWidgetRefresh } from './useWidgetRefresh';

/** The effects that run once for the whole app. */
export function useAppEffects(): void {
  useDayChange();
  useWidgetRefresh();
  useSyncTriggers();
  useSyncAnnouncements();
  useReminderEffects();
  useEditorPreload();
}
